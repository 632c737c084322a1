import type { Exercise, SessionWithSets } from '../records';
import { ENOUGH_LOADS, fitLine, GOOD_FIT, velocityAt, type Line } from './line';
import { countLoads, hundredths, pointsOf, type Point } from './points';
import { lastWeeksOfTraining } from './recent';

/** Why no line can be trusted. */
export type Lack = 'fewLoads' | 'closeLoads' | 'poorFit';

/** A set's best repetition beside the line. */
export interface Comparison {
  loadKg: number;
  velocityMs: number;
  expectedMs: number;
}

export interface Readiness extends Comparison {
  /** Between the two velocities as they are shown, so the words and the figures agree. */
  differenceMs: number;
  level: 'slower' | 'normal' | 'faster';
}

/** The velocity at one load varies by this much from day to day. */
export const DAILY_NOISE_MS = 0.11;
/** A line's velocities must span about twice that noise. */
const LEAST_SPAN_MS = 0.2;
/** How far outside its own velocities a line is believed. */
const REACH_MS = 0.3;

function trust(points: readonly Point[]): Line | Lack {
  if (countLoads(points) < ENOUGH_LOADS) return 'fewLoads';
  const line = fitLine(points);
  if (typeof line === 'string') return 'poorFit';
  if (hundredths(line.fastestMs - line.slowestMs) < hundredths(LEAST_SPAN_MS)) return 'closeLoads';
  return line.rSquared < GOOD_FIT ? 'poorFit' : line;
}

/** The line of the latest session that gives a good one, or else of the last four weeks together. */
export function trustedLine(
  newestFirst: Iterable<SessionWithSets>,
  velocity: Exercise['headline'],
): Line | Lack {
  const weeks: SessionWithSets[] = [];
  for (const entry of lastWeeksOfTraining(newestFirst)) {
    const line = trust(pointsOf([entry], velocity));
    if (typeof line !== 'string') return line;
    weeks.push(entry);
  }
  return trust(pointsOf(weeks, velocity));
}

/** Leaves out loads far lighter or heavier than those that the line was fitted to. */
export function compareWithLine(line: Line, points: readonly Point[]): Comparison[] {
  const slowestMs = Math.max(0, line.slowestMs - REACH_MS);
  return points
    .map(({ loadKg, velocityMs }) => ({ loadKg, velocityMs, expectedMs: velocityAt(line, loadKg) }))
    .filter(({ expectedMs }) => expectedMs > slowestMs && expectedMs < line.fastestMs + REACH_MS);
}

/** Judges the repetition that stands best against the line, so an easy warm-up does not count. */
export function judgeReadiness(line: Line, today: readonly Point[]): Readiness | null {
  const [best] = compareWithLine(line, today)
    .map((one) => ({
      ...one,
      differenceMs: (hundredths(one.velocityMs) - hundredths(one.expectedMs)) / 100,
    }))
    .sort((a, b) => b.differenceMs - a.differenceMs || b.loadKg - a.loadKg);
  if (!best) return null;
  if (Math.abs(best.differenceMs) <= DAILY_NOISE_MS) return { ...best, level: 'normal' };
  return { ...best, level: best.differenceMs > 0 ? 'faster' : 'slower' };
}
