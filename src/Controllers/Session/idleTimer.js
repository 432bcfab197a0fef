import { MINUTE_MS } from '../../Utils/durations';

const IDLE_TIMEOUT_MS = 15 * MINUTE_MS;
const IDLE_WARNING_MS = 13 * MINUTE_MS;
const KEEP_ALIVE_INTERVAL_MS = MINUTE_MS;
const MAX_CLOCK_CORRECTION_MS = MINUTE_MS;
const CHECK_INTERVAL_MS = 1000;

/** A clock that was set back counts as a timeout, since the idle time is then unknown. */
export const hasTimedOut = lastActivityAt => {
  const idleMs = Date.now() - lastActivityAt;
  return idleMs >= IDLE_TIMEOUT_MS || idleMs < -MAX_CLOCK_CORRECTION_MS;
};

/**
 * Measures idle time by the wall clock, because timers stop while the app is in the background.
 *
 * @param {object} options
 * @param {(lastActivityAt: number) => void} options.onActivity Called at most once per check interval.
 * @param {() => void} options.onKeepAlive Called after activity, at most once a minute.
 * @param {(timeoutAt: number | null) => void} options.onWarningChange Receives null when the warning ends.
 * @param {() => void} options.onTimeout
 */
export const startIdleTimer = ({
  initialActivityAt,
  onActivity,
  onKeepAlive,
  onWarningChange,
  onTimeout,
}) => {
  let lastActivityAt = initialActivityAt;
  let reportedActivityAt = initialActivityAt;
  let lastKeepAliveAt = initialActivityAt;
  let isWarning = false;
  let isStopped = false;

  const stop = () => {
    isStopped = true;
    clearInterval(intervalId);
  };

  const checkIdleTime = () => {
    if (isStopped) {
      return;
    }
    if (hasTimedOut(lastActivityAt)) {
      stop();
      onTimeout();
      return;
    }
    const now = Date.now();
    const shouldWarn = now - lastActivityAt >= IDLE_WARNING_MS;
    if (shouldWarn !== isWarning) {
      isWarning = shouldWarn;
      onWarningChange(isWarning ? lastActivityAt + IDLE_TIMEOUT_MS : null);
    }
    if (lastActivityAt !== reportedActivityAt) {
      reportedActivityAt = lastActivityAt;
      onActivity(lastActivityAt);
    }
    if (
      lastActivityAt > lastKeepAliveAt &&
      now - lastKeepAliveAt >= KEEP_ALIVE_INTERVAL_MS
    ) {
      lastKeepAliveAt = now;
      onKeepAlive();
    }
  };

  const recordActivity = () => {
    const isOverdue = hasTimedOut(lastActivityAt);
    if (!isOverdue) {
      lastActivityAt = Date.now();
    }
    if (isOverdue || isWarning) {
      checkIdleTime();
    }
  };

  const intervalId = setInterval(checkIdleTime, CHECK_INTERVAL_MS);
  return { checkIdleTime, recordActivity, stop };
};
