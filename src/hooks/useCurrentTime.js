import { useEffect, useState } from 'react';

const DEFAULT_INTERVAL_MS = 30_000;

/** Returns the current time in epoch milliseconds, and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs = DEFAULT_INTERVAL_MS) {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return currentTime;
}
