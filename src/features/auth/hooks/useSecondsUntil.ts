import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

function getSecondsUntil(deadlineMs: number): number {
  return Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));
}

/** Reads the clock on each tick, because timers stop while the user is in their mail app. */
export function useSecondsUntil(deadlineMs: number): number {
  const [seconds, setSeconds] = useState(() => getSecondsUntil(deadlineMs));

  useEffect(() => {
    const timer = setInterval(() => setSeconds(getSecondsUntil(deadlineMs)), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [deadlineMs]);

  return seconds;
}
