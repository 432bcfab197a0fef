import moment from 'moment';
import { i18n } from '../Locales/i18n';
import { formatDate, isToday } from './dates';

/** Returns "at 3:15 PM", with the date when it is not today. The time is rounded up to a minute. */
export const formatRetryTime = time => {
  const retryTime = moment(time).add(59, 'seconds');
  return formatDate(retryTime, isToday(retryTime) ? 'atTime' : 'onDateAtTime');
};

/** Translates the code of an ApiError or a device error. */
export const getErrorMessage = error => {
  const retryTime = error.lockedUntil ?? error.retryAt;
  return i18n.t([`errors.${error.code}`, 'errors.unexpected'], {
    when: retryTime && formatRetryTime(retryTime),
  });
};

export const getFieldErrorMessage = code =>
  i18n.t([`fieldErrors.${code}`, 'fieldErrors.invalid']);
