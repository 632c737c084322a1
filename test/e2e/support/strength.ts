import { subDays } from 'date-fns';

/** Velocity by load on a straight line that reaches 0.30 m/s at 96 kg. */
export const STRAIGHT = { 40: 1, 60: 0.75, 80: 0.5 };

/** A squat session to seed, with one repetition at each load. */
export const lifted = (
  daysAgo: number,
  mpvByLoad: Record<number, number>,
  athlete = 'Test Athlete',
) => ({
  athlete,
  exercise: 'Squat',
  startedAt: subDays(Date.now(), daysAgo).toISOString(),
  sets: Object.entries(mpvByLoad).map(([load, mpv]) => ({ loadKg: Number(load), mpvs: [mpv] })),
});
