const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Doubles with each failure. The random half keeps phones from reconnecting together after a server restart. */
export const getReconnectDelayMs = failureCount =>
  Math.min(FIRST_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS) *
  (0.5 + Math.random() / 2);
