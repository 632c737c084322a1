import type { Lowering } from '../types';

/** What a movement shows on its own. A stored repetition has these fields. */
export interface Shape {
  distanceM: number;
  lowering: Lowering | null;
}

/** What it takes to see a movement beside the one before it. A stored repetition has these too. */
export interface TimedShape extends Shape {
  startMs: number;
  endMs: number;
  peakVelMs: number;
}

/**
 * round: the bar comes back up as far as it went down, as in most repetitions.
 * recoil: a bounce, or standing up after a jump or a catch.
 * bare: anything else, such as an unrack or a first deadlift.
 */
export type Kind = 'round' | 'recoil' | 'bare';

export interface Sorted {
  distanceM: number;
  kind: Kind;
}

/** Unracking, walking out and changing plates all move the bar by less than this. */
export const HANDLING_M = 0.25;

/** Two distances are alike when the shorter is at least this share of the longer. */
export const ALIKE_SHARE = 0.78;

/** A lowering that averages this is a fall, and a lesser rise straight out of it is a bounce. */
const FALL_VELOCITY_MS = 1;
const AT_ONCE_S = 0.1;

/** A jump or a pull peaks at least this fast, and standing up after it at under this share of that. */
const THROW_VELOCITY_MS = 1.3;
const RECOVERY_SHARE = 0.75;
/** A bar that starts down within this of reaching the top was never held there. */
const LONGEST_TURN_S = 0.2;

export function areAlike(oneM: number, otherM: number | null): boolean {
  return otherM !== null && Math.min(oneM, otherM) >= ALIKE_SHARE * Math.max(oneM, otherM);
}

export const isRound = ({ kind }: Sorted): boolean => kind === 'round';

export function kindOf({ distanceM, lowering }: Shape): Kind {
  if (!lowering) return 'bare';
  if (areAlike(distanceM, lowering.distanceM)) return 'round';
  const fell = lowering.meanVelMs >= FALL_VELOCITY_MS && lowering.pauseS <= AT_ONCE_S;
  return fell && distanceM < lowering.distanceM ? 'recoil' : 'bare';
}

/** A movement whose dip began at the very top of a much faster one is the recovery from that. */
export function kindAfter(previous: TimedShape | undefined, movement: TimedShape): Kind {
  const { lowering, startMs, peakVelMs } = movement;
  if (!previous || !lowering) return kindOf(movement);
  const heldS = (startMs - previous.endMs) / 1000 - lowering.pauseS - lowering.durationS;
  const followsThrow = previous.peakVelMs >= THROW_VELOCITY_MS && heldS <= LONGEST_TURN_S;
  const isSlower = peakVelMs < RECOVERY_SHARE * previous.peakVelMs;
  return followsThrow && isSlower ? 'recoil' : kindOf(movement);
}
