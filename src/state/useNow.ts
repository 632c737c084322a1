import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

const MINUTE_MS = 60_000;

/** The wall clock in ms, read again at the given interval while the screen is shown. */
export function useNow(everyMs = MINUTE_MS, running = true): number {
  const [now, setNow] = useState(Date.now);
  const readAt = useRef(now);
  const ticking = useIsFocused() && running;
  useEffect(() => {
    if (!ticking) return;
    const read = (): void => {
      readAt.current = Date.now();
      setNow(readAt.current);
    };
    // A tab may have been hidden for days.
    if (Date.now() - readAt.current >= everyMs) read();
    const timer = setInterval(read, everyMs);
    return () => clearInterval(timer);
  }, [everyMs, ticking]);
  return now;
}
