import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

/** The wall clock in ms, read again at the given interval while the screen is shown. */
export function useNow(everyMs: number, running = true): number {
  const [now, setNow] = useState(Date.now);
  const ticking = useIsFocused() && running;
  useEffect(() => {
    if (!ticking) return;
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs, ticking]);
  return now;
}
