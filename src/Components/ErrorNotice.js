import { getErrorMessage } from '../Utils/errorMessages';
import { Notice } from './Notice';

/** Shows why an action failed, or nothing without an error. */
export const ErrorNotice = ({ error, children }) =>
  error ? (
    <Notice tone="error" message={getErrorMessage(error)} isAnnounced>
      {children}
    </Notice>
  ) : null;
