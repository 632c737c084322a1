import { countOf, formatDate, formatVelocity } from '@/domain/format';
import type { Mark } from '@/domain/strength/bests';
import { GOOD_FIT } from '@/domain/strength/line';
import {
  NEAR_ENOUGH_SHARE,
  shownEstimate,
  type Doubt,
  type Estimate,
  type NoEstimate,
} from '@/domain/strength/oneRepMax';
import { formatMass, type MassUnit } from '@/domain/units';

export const NO_ESTIMATE: Record<NoEstimate, string> = {
  noSets: 'No set is switched on. An estimate needs at least two different loads.',
  oneLoad: 'These sets all have the same load. An estimate needs at least two different loads.',
  notFalling:
    'Velocity does not fall as the load rises. Check the loads, and switch off any set that was not lifted at full speed.',
  belowZero:
    'The line is slower than the exercise’s threshold at every load. Check the threshold and the loads.',
};

/** Rounded down, so that a fit just under the limit never reads as the limit. */
export const formatFit = (rSquared: number): string =>
  (rSquared < GOOD_FIT ? Math.floor(rSquared * 1000) / 1000 : rSquared).toFixed(3);

export function describeDoubts({ doubts, line }: Estimate, heaviest: Mark, unit: MassUnit): string {
  const words: Record<Doubt, string> = {
    fewLoads: 'There are only two loads. Add a third to check the line.',
    poorFit: `R² is under ${GOOD_FIT}. Switch off any set that was not lifted at full speed.`,
    belowLifted: `The estimate is below the ${formatMass(heaviest.loadKg, unit)} already lifted on ${formatDate(heaviest.at)}.`,
    farBeyond: `The estimate is far beyond the heaviest load, ${formatMass(line.heaviestKg, unit)}. Add a set above ${NEAR_ENOUGH_SHARE * 100}% of the maximum.`,
    closeLoads: 'The loads are too close together. Add a lighter set and a heavier one.',
  };
  return doubts.map((doubt) => (doubts.length > 1 ? '• ' : '') + words[doubt]).join('\n');
}

export function describeChart(
  estimate: Estimate | NoEstimate,
  mvtMs: number,
  unit: MassUnit,
): string {
  if (typeof estimate === 'string')
    return `Velocity against load, with no line. ${NO_ESTIMATE[estimate]}`;
  const { points, fastestMs, slowestMs } = estimate.line;
  return (
    `Velocity against load for ${countOf(points.length, 'set')}, ` +
    `from ${formatVelocity(fastestMs)} down to ${formatVelocity(slowestMs)} m/s. ` +
    `The line reaches ${formatVelocity(mvtMs)} m/s at ${shownEstimate(estimate.kg, unit)} ${unit}.`
  );
}
