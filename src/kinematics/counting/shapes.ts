import type { Lowering } from '../types';

/** What the judge needs to know of a movement. A stored repetition has both. */
export interface Shape {
  distanceM: number;
  lowering: Lowering | null;
}

/** Unracking, walking out and changing plates all move the bar by less than this. */
export const HANDLING_M = 0.25;

/** Two distances are alike when the shorter is at least this share of the longer. */
const ALIKE_SHARE = 0.78;

/** The longest pause that lifters hold at the bottom, with a little over. */
const HELD_PAUSE_S = 3.5;

/** A lowering that averages this is a fall, and a rise this soon after it is its recoil. */
const FALL_VELOCITY_MS = 1;
const RECOIL_PAUSE_S = 1;

export function areAlike(oneM: number, otherM: number | null): boolean {
  return otherM !== null && Math.min(oneM, otherM) >= ALIKE_SHARE * Math.max(oneM, otherM);
}

/**
 * round: the bar comes back up as far as it just went down, as in most repetitions.
 * recoil: it rises less far than it just fell, as in a bounce, or standing up after a jump.
 * bare: anything else, such as an unrack or a first deadlift.
 */
export type Kind = 'round' | 'recoil' | 'bare';

export function kindOf({ distanceM, lowering }: Shape): Kind {
  if (!lowering || lowering.pauseS > HELD_PAUSE_S) return 'bare';
  if (areAlike(distanceM, lowering.distanceM)) return 'round';
  const fell = lowering.meanVelMs >= FALL_VELOCITY_MS && lowering.pauseS <= RECOIL_PAUSE_S;
  return fell && distanceM < lowering.distanceM ? 'recoil' : 'bare';
}

export function isRound(movement: Shape): boolean {
  return kindOf(movement) === 'round';
}
