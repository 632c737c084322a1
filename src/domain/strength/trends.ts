import type { Exercise, SessionWithSets } from '../records';
import { estimateOneRepMax, isSound } from './oneRepMax';
import { loadKey, pointsOf } from './points';
import { defaultChoice } from './recent';

/** A figure, and the start of the session that gave it. */
export interface Dated {
  at: string;
  value: number;
}

/** The estimate in kg from the default choice of sessions, if it is sound. */
export function soundEstimate(newestFirst: Iterable<SessionWithSets>, mvtMs: number): Dated | null {
  const chosen = defaultChoice(newestFirst);
  const estimate = estimateOneRepMax(pointsOf(chosen), mvtMs);
  if (typeof estimate === 'string' || !isSound(estimate)) return null;
  return { at: chosen[0]!.session.startedAt, value: estimate.kg };
}

/** The sound estimate after each session that brought a new one, oldest first. */
export function oneRepMaxTrend(newestFirst: readonly SessionWithSets[], mvtMs: number): Dated[] {
  return newestFirst
    .flatMap(({ session }, place) => {
      const estimate = soundEstimate(newestFirst.slice(place), mvtMs);
      return estimate?.at === session.startedAt ? [estimate] : [];
    })
    .reverse();
}

/** Each session's best velocity at one load, oldest first. */
export interface LoadTrend {
  loadKg: number;
  trend: Dated[];
}

/** A trend for every load lifted, lightest first. */
export function velocityTrends(
  newestFirst: readonly SessionWithSets[],
  headline: Exercise['headline'],
): LoadTrend[] {
  const trends = new Map<number, LoadTrend>();
  for (const entry of [...newestFirst].reverse()) {
    const at = entry.session.startedAt;
    for (const { loadKg, velocityMs } of pointsOf([entry], headline)) {
      const trend = trends.get(loadKey(loadKg))?.trend ?? [];
      const last = trend.at(-1);
      if (last?.at === at) last.value = Math.max(last.value, velocityMs);
      else trend.push({ at, value: velocityMs });
      trends.set(loadKey(loadKg), { loadKg, trend });
    }
  }
  return [...trends.values()].sort((a, b) => a.loadKg - b.loadKg);
}

/** The load lifted in the most sessions; of several, the heaviest. */
export function usualLoad(trends: readonly LoadTrend[]): LoadTrend | undefined {
  return [...trends].sort((a, b) => b.trend.length - a.trend.length || b.loadKg - a.loadKg)[0];
}
