import { LIMITS, type Zone } from '../records';
import { PLATE_STEP, toKg, type MassUnit } from '../units';
import { loadAt, velocityAt, type Line } from './line';
import type { Point } from './points';
import { compareWithLine, DAILY_NOISE_MS } from './readiness';

export const MOST_JUMP_PCT = 10;
const NEAR_TARGET_MS = 0.2;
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
 * How much faster than the line the latest set was. A normal difference far from the target, as in
 * a warm-up, is taken for noise.
 */
function formOf({ line, today }: NextLoadFacts, targetMs: number): number {
  const latest = compareWithLine(line, today).at(-1);
  if (!latest) return 0;
  const formMs = latest.velocityMs - latest.expectedMs;
  const nearTarget = Math.abs(latest.expectedMs - targetMs) <= NEAR_TARGET_MS;
  return nearTarget || Math.abs(formMs) > DAILY_NOISE_MS ? formMs : 0;
}

/** The load for the middle of the zone. Null when even the lightest load would be too slow. */
export function nextLoad(facts: NextLoadFacts): NextLoad | null {
  const { line, zone, unit } = facts;
  const targetMs = (zone.minMs + zone.maxMs) / 2;
  const formMs = formOf(facts, targetMs);
  const stepKg = toKg(PLATE_STEP[unit], unit);
  const stepsUpTo = (kg: number): number => Math.floor(kg / stepKg + EPSILON);

  const fewest = facts.includeBodyMass ? 0 : 1;
  const middleKg = loadAt(line, targetMs - formMs);
  const wanted = Math.min(Math.round(middleKg / stepKg), stepsUpTo(LIMITS.loadKg.max));
  const jump = stepsUpTo(highestAdvisedKg(facts.liftedKg));
  const steps = Math.min(Math.max(wanted, fewest), jump, stepsUpTo(facts.maximumKg));

  const loadKg = toKg(steps * PLATE_STEP[unit], unit);
  const expectedMs = velocityAt(line, loadKg) + formMs;
  if (steps < fewest || (wanted < fewest && expectedMs < zone.minMs)) return null;
  if (steps >= wanted) return { loadKg, expectedMs, heldBy: null };
  return { loadKg, expectedMs, heldBy: steps === jump ? 'jump' : 'maximum' };
}
