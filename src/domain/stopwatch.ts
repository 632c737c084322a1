import { z } from 'zod';
import { formatSeconds } from './format';

export const MOST_LAPS = 999;

/** Made of timestamps, so that it keeps time while the app is not running. */
export const stopwatchSchema = z.object({
  /** The wall clock at the last start. Null while paused. */
  runningSinceMs: z.number().nullable(),
  /** The time counted before the last start. */
  countedMs: z.number().min(0),
  /** The reading at the end of each lap. */
  splitsMs: z.array(z.number()).max(MOST_LAPS),
});

export type Stopwatch = z.infer<typeof stopwatchSchema>;
export type StopwatchPress = 'start' | 'pause' | 'lap' | 'reset';

export const AT_ZERO: Stopwatch = { runningSinceMs: null, countedMs: 0, splitsMs: [] };

/** Never less than a reading already taken, even if the phone's clock is set back. */
export function readingMs(
  { runningSinceMs, countedMs, splitsMs }: Stopwatch,
  nowMs: number,
): number {
  const runMs = Math.max(0, nowMs - (runningSinceMs ?? nowMs));
  return Math.max(countedMs + runMs, splitsMs.at(-1) ?? 0);
}

export function afterPress(watch: Stopwatch, press: StopwatchPress, nowMs: number): Stopwatch {
  const countedMs = readingMs(watch, nowMs);
  switch (press) {
    case 'start':
      return { ...watch, countedMs, runningSinceMs: nowMs };
    case 'pause':
      return { ...watch, countedMs, runningSinceMs: null };
    case 'lap':
      if (watch.splitsMs.length === MOST_LAPS) return watch;
      // Cut to the hundredths that are shown, so that the laps on screen add up to the total.
      return { ...watch, splitsMs: [...watch.splitsMs, countedMs - (countedMs % 10)] };
    case 'reset':
      return AT_ZERO;
  }
}

export interface Lap {
  number: number;
  lapMs: number;
  splitMs: number;
  mark: 'Shortest' | 'Longest' | null;
}

/** Newest first. */
export function lapsOf({ splitsMs }: Stopwatch): Lap[] {
  const lengths = splitsMs.map((splitMs, place) => splitMs - (splitsMs[place - 1] ?? 0));
  const shortest = Math.min(...lengths);
  const longest = Math.max(...lengths);
  const markOf = (lapMs: number): Lap['mark'] => {
    if (shortest === longest) return null;
    if (lapMs === shortest) return 'Shortest';
    return lapMs === longest ? 'Longest' : null;
  };
  return lengths
    .map((lapMs, place) => ({
      number: place + 1,
      lapMs,
      splitMs: splitsMs[place]!,
      mark: markOf(lapMs),
    }))
    .reverse();
}

/** "1:05.42". */
export function formatHundredths(ms: number): string {
  const hundredths = Math.floor(ms / 10) % 100;
  return `${formatSeconds(Math.floor(ms / 1000))}.${String(hundredths).padStart(2, '0')}`;
}
