import { z } from 'zod';
import { HEADLINES } from '../headline';
import type { Exercise, LiftSet } from '../records';
import { wasLifted } from '../sessionTotals';
import { hundredths, loadKey } from './points';

const markSchema = z.object({
  sessionId: z.string(),
  at: z.string(),
  loadKg: z.number(),
  velocityMs: z.number(),
  powerW: z.number(),
});

export const bestsSchema = z.object({
  /** The fastest set at each load, lightest first, so the last is the heaviest load lifted. */
  byLoad: z.array(markSchema),
  power: markSchema.nullable(),
});

/** The set that holds a record. Its velocity is the exercise's headline one. */
export type Mark = z.infer<typeof markSchema>;
/** An athlete's records in one exercise. All were lifted; none is an estimate. */
export type Bests = z.infer<typeof bestsSchema>;
export type RecordKind = 'load' | 'velocity' | 'power';

export const NO_BESTS: Bests = { byLoad: [], power: null };

export const heaviestOf = (bests: Bests): Mark | undefined => bests.byLoad.at(-1);

export function fastestAt(bests: Bests, loadKg: number): Mark | undefined {
  return bests.byLoad.find((mark) => loadKey(mark.loadKg) === loadKey(loadKg));
}

const isFaster = (mark: Mark, than: Mark): boolean =>
  hundredths(mark.velocityMs) > hundredths(than.velocityMs);
const isMorePowerful = (mark: Mark, than: Mark | null): boolean =>
  Math.round(mark.powerW) > Math.round(than?.powerW ?? 0);

function markOf(set: LiftSet, headline: Exercise['headline']): Mark {
  return {
    sessionId: set.sessionId,
    at: set.startedAt,
    loadKg: set.loadKg,
    velocityMs: set[HEADLINES[headline].ofSet],
    powerW: set.peakPowerW,
  };
}

/** The records after these later sets, given oldest first. A tie stays with the earlier set. */
export function withSets(
  bests: Bests,
  sets: readonly LiftSet[],
  headline: Exercise['headline'],
): Bests {
  const byLoad = new Map(bests.byLoad.map((mark) => [loadKey(mark.loadKg), mark]));
  let { power } = bests;
  for (const set of sets.filter(wasLifted)) {
    const mark = markOf(set, headline);
    const held = byLoad.get(loadKey(mark.loadKg));
    if (!held || isFaster(mark, held)) byLoad.set(loadKey(mark.loadKg), mark);
    if (isMorePowerful(mark, power)) power = mark;
  }
  return { byLoad: [...byLoad.values()].sort((a, b) => a.loadKg - b.loadKg), power };
}

/**
 * The weightiest record that a set breaks. Only a record from an earlier session can be broken,
 * so neither a first session nor the second set ever at some load breaks one.
 */
export function brokenRecord(
  set: LiftSet,
  earlier: { sessions: Bests; sets: readonly LiftSet[] },
  headline: Exercise['headline'],
): RecordKind | null {
  if (!wasLifted(set) || !heaviestOf(earlier.sessions)) return null;
  const mark = markOf(set, headline);
  const standing = withSets(earlier.sessions, earlier.sets, headline);
  const asHeavy = standing.byLoad.filter(({ loadKg }) => loadKey(loadKg) >= loadKey(set.loadKg));
  if (asHeavy.length === 0) return 'load';
  const familiar = fastestAt(earlier.sessions, set.loadKg);
  if (familiar && asHeavy.every((held) => isFaster(mark, held))) return 'velocity';
  return isMorePowerful(mark, standing.power) ? 'power' : null;
}
