import { fromKg, type MassUnit } from '../units';
import { ENOUGH_LOADS, fitLine, GOOD_FIT, loadAt, marginAt, type Line, type NoLine } from './line';
import type { Point } from './points';

/** Why an estimate has low confidence. */
export type Doubt = 'fewLoads' | 'poorFit' | 'belowLifted' | 'farBeyond' | 'closeLoads';
export type NoEstimate = NoLine | 'belowZero';

export interface Estimate {
  /** The external load, also where body mass moves with it. */
  kg: number;
  /** The 95% range, from three loads up. */
  range: { lowKg: number; highKg: number } | null;
  line: Line;
  doubts: Doubt[];
}

/** The heaviest point should move at least this share of the mass that the estimate would. */
export const NEAR_ENOUGH_SHARE = 0.7;
/** The line may be extended by this many times the span of its own velocities. */
const MOST_EXTENSION = 2;
/** An estimate this little below a load reads as that load. */
const ROUNDING_KG = 0.25;
/** A true maximum often lies a little above its line, which takes nothing from the line. */
const NEAR_MISS_SHARE = 0.95;

/** `liftedKg` is the heaviest load on record, where that is not among the points. */
export function estimateOneRepMax(
  points: readonly Point[],
  mvtMs: number,
  liftedKg = 0,
): Estimate | NoEstimate {
  const line = fitLine(points);
  if (typeof line === 'string') return line;
  const kg = loadAt(line, mvtMs);
  if (kg < ROUNDING_KG) return 'belowZero';

  const { movingMassKg } = points.find(({ loadKg }) => loadKg === line.heaviestKg)!;
  const far = movingMassKg < NEAR_ENOUGH_SHARE * (movingMassKg + kg - line.heaviestKg);
  const extension = (line.slowestMs - mvtMs) / (line.fastestMs - line.slowestMs);
  const enough = line.loadCount >= ENOUGH_LOADS;

  const doubts: Doubt[] = [];
  if (!enough) doubts.push('fewLoads');
  if (line.rSquared < GOOD_FIT) doubts.push('poorFit');
  if (kg < Math.max(liftedKg, line.heaviestKg) - ROUNDING_KG) doubts.push('belowLifted');
  if (far) doubts.push('farBeyond');
  else if (extension > MOST_EXTENSION) doubts.push('closeLoads');

  if (!enough) return { kg, range: null, line, doubts };
  const marginKg = marginAt(line, mvtMs);
  return { kg, range: { lowKg: Math.max(0, kg - marginKg), highKg: kg + marginKg }, line, doubts };
}

/** Whether an estimate is firm enough to build on: for the load table, trends and the ranking. */
export function isSound({ kg, line, doubts }: Estimate): boolean {
  return (
    doubts.every((doubt) => doubt === 'belowLifted') && kg >= NEAR_MISS_SHARE * line.heaviestKg
  );
}

/** An estimated load as people see it: to half a kilogram or a whole pound. */
export function shownEstimate(kg: number, unit: MassUnit): number {
  return unit === 'kg' ? Math.round(kg * 2) / 2 : fromKg(kg, unit, 0);
}
