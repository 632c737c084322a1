import { velocityAt } from './line';
import { highestAdvisedKg } from './nextLoad';
import { isSound, type Estimate } from './oneRepMax';

export interface LoadRow {
  percent: number;
  loadKg: number;
  velocityMs: number;
  /** Too far over the heaviest load on record to be tried next. */
  untested: boolean;
}

const PERCENTS = [100, 95, 90, 85, 80, 75, 70, 65, 60, 50, 40];

/** Load and mean propulsive velocity by %1RM, or null when the estimate is too weak to train by. */
export function loadTable(estimate: Estimate, liftedKg: number): LoadRow[] | null {
  if (!isSound(estimate)) return null;
  return PERCENTS.map((percent) => {
    const loadKg = (estimate.kg * percent) / 100;
    const velocityMs = velocityAt(estimate.line, loadKg);
    return { percent, loadKg, velocityMs, untested: loadKg > highestAdvisedKg(liftedKg) };
  });
}
