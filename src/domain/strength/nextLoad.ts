import { LIMITS, type Zone } from '../records';
import { PLATE_STEP, toKg, type MassUnit } from '../units';
import { loadAt, velocityAt, type Line } from './line';
import type { Point } from './points';
import { compareWithLine } from './readiness';

export const MOST_JUMP_PCT = 10;
/** Keeps a cap that falls exactly on a plate step from being rounded down a whole step. */
const EPSILON = 1e-9;

export interface NextLoad {
  loadKg: number;
  expectedMs: number;
  /** What kept the load below the one that the zone asks for. */
  heldBy: 'jump' | 'maximum' | null;
}

interface NextLoadFacts {
  /** The line and today's points are in the zone's kind of velocity. */
  line: Line;
  today: readonly Point[];
  zone: Zone;
  /** The heaviest load on record. */
  liftedKg: number;
  maximumKg: number;
  includeBodyMass: boolean;
  unit: MassUnit;
}

export const highestAdvisedKg = (liftedKg: number): number => liftedKg * (1 + MOST_JUMP_PCT / 100);

/**
 * The load for the middle of the zone, with the line moved to pass through the latest set. Null
 * when even the lightest load would be too slow.
 */
export function nextLoad(facts: NextLoadFacts): NextLoad | null {
  const { line, zone, unit } = facts;
  const latest = compareWithLine(line, facts.today).at(-1);
  const formMs = latest ? latest.velocityMs - latest.expectedMs : 0;
  const stepKg = toKg(PLATE_STEP[unit], unit);
  const stepsUpTo = (kg: number): number => Math.floor(kg / stepKg + EPSILON);

  const fewest = facts.includeBodyMass ? 0 : 1;
  const middleKg = loadAt(line, (zone.minMs + zone.maxMs) / 2 - formMs);
  const wanted = Math.min(Math.round(middleKg / stepKg), stepsUpTo(LIMITS.loadKg.max));
  const jump = stepsUpTo(highestAdvisedKg(facts.liftedKg));
  const steps = Math.min(Math.max(wanted, fewest), jump, stepsUpTo(facts.maximumKg));

  const loadKg = toKg(steps * PLATE_STEP[unit], unit);
  const expectedMs = velocityAt(line, loadKg) + formMs;
  if (steps < fewest || (wanted < fewest && expectedMs < zone.minMs)) return null;
  if (steps >= wanted) return { loadKg, expectedMs, heldBy: null };
  return { loadKg, expectedMs, heldBy: steps === jump ? 'jump' : 'maximum' };
}
