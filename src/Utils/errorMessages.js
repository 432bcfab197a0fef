import { i18n } from '../Locales/i18n';
import { formatRetryTime } from './dates';

/** Translates the code of an ApiError or a device error. */
export const getErrorMessage = error => {
  const retryTime = error.lockedUntil ?? error.retryAt;
  return i18n.t([`errors.${error.code}`, 'errors.unexpected'], {
    when: retryTime && formatRetryTime(retryTime),
  });
};

export const getFieldErrorMessage = code =>
  i18n.t([`fieldErrors.${code}`, 'fieldErrors.invalid']);
