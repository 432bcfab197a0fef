import moment from 'moment';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Formats a duration under an hour as m:ss, rounded up to a second. */
export const formatCountdown = remainingMs =>
  moment.utc(Math.max(0, remainingMs) + SECOND_MS - 1).format('m:ss');
