import { useEffect, useState } from 'react';

import { MINUTE_MS } from '../utils/duration';

/** Returns the current time in epoch milliseconds, refreshed every `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
