import { DAY_MS } from '../../Utils/durations';

const OFFLINE_ACCESS_MS = 30 * DAY_MS;

/** Whether a credential that the server last accepted at acceptedAt may still sign in offline. */
export const isValidOffline = acceptedAt =>
  Date.now() - acceptedAt < OFFLINE_ACCESS_MS;

/** The server matches user names regardless of case and surrounding spaces. */
export const normalizeUsername = username => username.trim().toLowerCase();
