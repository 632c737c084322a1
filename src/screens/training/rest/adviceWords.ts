import { formatChange, formatVelocity } from '@/domain/format';
import type { NoNextLoad, NoReadiness } from '@/domain/strength/advice';
import { MOST_JUMP_PCT, type NextLoad } from '@/domain/strength/nextLoad';
import type { Readiness } from '@/domain/strength/readiness';
import { formatMass, type MassUnit } from '@/domain/units';

export const NEEDS: Record<NoReadiness | NoNextLoad, string> = {
  fewLoads: 'Advice needs recent sets at three or more loads.',
  closeLoads: 'Advice needs a wider spread of loads, from light to heavy.',
  poorFit: 'Advice needs three loads that were each lifted at full speed.',
  firstDay: 'Readiness needs a profile from an earlier day.',
  noSetToCompare: 'Readiness needs a set near the usual loads.',
  noZone: 'For load advice, start a session with a velocity zone.',
  zoneTooFast: 'Even the lightest load would be slower than the zone.',
};

const READINESS_WORDS = {
  normal: 'Normal day',
  faster: 'Faster than usual',
  slower: 'Slower than usual',
};

export function describeReadiness(
  readiness: Readiness,
  unit: MassUnit,
): { title: string; detail: string } {
  const { level, differenceMs, loadKg } = readiness;
  const difference = `${formatChange(differenceMs, formatVelocity)} m/s`;
  return {
    title: READINESS_WORDS[level],
    detail: `${differenceMs ? `${difference} against` : 'Right on'} the profile at ${formatMass(loadKg, unit)}`,
  };
}

export function describeNextLoad({ expectedMs, heldBy }: NextLoad): string {
  const velocity = `About ${formatVelocity(expectedMs)} m/s`;
  if (heldBy === 'jump')
    return `${velocity}. Kept within ${MOST_JUMP_PCT}% of the heaviest load on record.`;
  if (heldBy === 'maximum') return `${velocity}. Kept within the estimated 1RM.`;
  return velocity;
}
