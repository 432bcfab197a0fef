import { MINUTE_MS } from '../../Utils/durations';

const FIRST_BACKOFF_MS = 5000;
const MAX_BACKOFF_MS = 5 * MINUTE_MS;
const FIRST_STALL_TIMEOUT_MS = MINUTE_MS;
const MAX_STALL_TIMEOUT_MS = 5 * MINUTE_MS;

/** Returns the delay after the given number of failures, with jitter so that phones do not retry together. */
const getBackoffMs = failureCount =>
  Math.min(FIRST_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS) *
  (1 - Math.random() / 4);

/**
 * Returns how long an attempt may go without progress. It grows with each failure, because progress
 * counts bytes that entered the socket's buffer, and a weak signal may take minutes to drain it.
 */
export const getStallTimeoutMs = failureCount =>
  Math.min(FIRST_STALL_TIMEOUT_MS * (failureCount + 1), MAX_STALL_TIMEOUT_MS);

/** Returns the time of an item's next automatic attempt, or Infinity if it has none. */
export const getDueTime = ({ status, error, backoffUntil }) => {
  if (status === 'queued') {
    return 0;
  }
  if (status === 'failed' && error.isTransient) {
    return Math.max(
      backoffUntil,
      error.retryAt ? Date.parse(error.retryAt) : 0,
    );
  }
  return Infinity;
};

/** Returns the fields of an item after a failed attempt. item is its state before that attempt. */
export const describeFailure = (item, error) => {
  const { code = 'unexpected', status, fields = {}, retryAt } = error;
  const isOutcomeUnknown = Boolean(error.isUnreachable) || status >= 500;
  const mayBeStored = item.mayBeStored || isOutcomeUnknown;
  if (status === 401 && !error.isUnreachable) {
    return { status: 'queued', mayBeStored };
  }
  const failureCount = item.failureCount + 1;
  return {
    status: 'failed',
    error: { code, fields, retryAt, isTransient: Boolean(error.isTransient) },
    mayBeStored,
    failureCount,
    backoffUntil: Date.now() + getBackoffMs(failureCount),
  };
};
