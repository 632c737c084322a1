import { MIN_DISTANCE_M } from '../definitions';
import { heightOf, type Stroke } from '../stream/strokes';
import { HANDLING_M } from './shapes';

/** A lifter who is stuck for longer than this, or sinks further, has given up on the lift. */
export const LONGEST_STALL_MS = 3000;
export const DEEPEST_SAG_M = 0.06;

/** The ranges of one lifter's full repetitions differ by less than this share. */
const RANGE_TOLERANCE = 0.15;

/**
 * A nearly whole part takes in a small one only if that leaves this share of what it lacked of its
 * lowering. After a wait the small one could be a rerack, so it has to fit better.
 */
const MENDED_SHARE = { afterHitch: 0.5, afterStall: 0.2 };

/** The parts of a grind average less than this. */
const GRIND_VELOCITY_MS = 0.35;

/** A lifter takes longer than this to get set after an unrack, or to move off after a lift. */
const LONGEST_HITCH_MS = 750;

/** Taking up the slack moves the bar by less than this, and an unrack by under this share of a lift. */
const SLACK_M = 0.055;
const UNRACK_SHARE = 0.36;

/** The longest range of a lift that can be ground out: a tall lifter's squat. */
const LONGEST_GRIND_M = 0.75;

interface Ranges {
  usualM: number | null;
  loweredM: number | null;
}

/** Whether `next` is the rest of a lift that stalled after `first`. */
export function resumes(first: Stroke, next: Stroke, { usualM, loweredM }: Ranges): boolean {
  const stallMs = next.startMs - first.endMs;
  if (stallMs > LONGEST_STALL_MS || first.toM - next.fromM > DEEPEST_SAG_M) return false;
  const partsM = [first, next].map(heightOf);
  const isGrind = isSlow(first) && isSlow(next) && Math.max(...partsM) >= MIN_DISTANCE_M;
  const isHitch = isGrind && stallMs <= LONGEST_HITCH_MS && heightOf(first) > SLACK_M;
  const totalM = next.toM - first.fromM;

  const rangesM = [usualM, loweredM].filter((rangeM) => rangeM !== null);
  if (rangesM.length === 0) {
    const mayBeUnrack = heightOf(first) < UNRACK_SHARE * heightOf(next);
    const leastPartM = isHitch && !mayBeUnrack ? MIN_DISTANCE_M : HANDLING_M;
    return isGrind && Math.min(...partsM) >= leastPartM && totalM < LONGEST_GRIND_M;
  }
  const isWhole = (heightM: number): boolean =>
    rangesM.some((rangeM) => Math.abs(heightM / rangeM - 1) <= RANGE_TOLERANCE);
  const wholeM = partsM.find(isWhole);
  if (wholeM !== undefined) {
    if (!isGrind || loweredM === null || heightOf(first) <= SLACK_M) return false;
    const share = isHitch ? MENDED_SHARE.afterHitch : MENDED_SHARE.afterStall;
    return Math.abs(loweredM - totalM) < share * (loweredM - wholeM);
  }
  // Parts that fall short of the range may have a third still to come.
  return isWhole(totalM) || (isGrind && totalM < Math.max(...rangesM));
}

function isSlow(part: Stroke): boolean {
  return (1000 * heightOf(part)) / (part.endMs - part.startMs) < GRIND_VELOCITY_MS;
}
