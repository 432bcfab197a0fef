import { useEffect, useState } from 'react';

/** Returns Date.now(), and renders again every intervalMs. */
export const useCurrentTime = intervalMs => {
  const [, setTickCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(
      () => setTickCount(tickCount => tickCount + 1),
      intervalMs,
    );
    return () => clearInterval(timer);
  }, [intervalMs]);
  return Date.now();
};
