import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 60_000;

/** Milliseconds since the epoch, updated once a minute. */
export function useCurrentTime(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
