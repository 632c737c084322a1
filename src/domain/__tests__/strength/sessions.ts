import { createMemoryLogbook } from '../../../../dev/storage/memoryLogbook';
import { seedLogbook } from '../../../../dev/storage/seed';

/** A load in kg, and the mean propulsive velocity of each repetition. */
export type Lifted = [loadKg: number, ...mpvs: number[]];

export const pair = (loads: number[], mpvs: number[]) =>
  loads.map((kg, at): Lifted => [kg, mpvs[at]!]);

/** A straight profile that reaches 0.30 m/s at 96 kg. */
export const STRAIGHT = pair([40, 60, 80], [1, 0.75, 0.5]);

export const daysAgo = (days: number) => new Date(2026, 5, 30 - days, 12).toISOString();

/** One athlete's sessions, newest first, from their sets by days ago. */
export function history(byDaysAgo: Record<number, Lifted[]>) {
  const logbook = createMemoryLogbook();
  seedLogbook(logbook, {
    sessions: Object.entries(byDaysAgo).map(([days, sets]) => planned(Number(days), sets)),
  });
  return [...logbook.sessions.scan()];
}

export const planned = (
  days: number,
  sets: Lifted[],
  athlete = 'Test Athlete',
  exercise = 'Squat',
) => ({
  athlete,
  exercise,
  startedAt: daysAgo(days),
  sets: sets.map(([loadKg, ...mpvs]) => ({ loadKg, mpvs })),
});
