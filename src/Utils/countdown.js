import moment from 'moment';

/** Formats a duration under an hour as m:ss, rounded up to a second. */
export const formatCountdown = remainingMs =>
  moment.utc(Math.max(0, remainingMs) + 999).format('m:ss');
