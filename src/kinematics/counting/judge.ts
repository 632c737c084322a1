import type { StrayReason, Verdict } from '../types';
import {
  ALIKE_SHARE,
  areAlike,
  HANDLING_M,
  isRound,
  type Kind,
  kindAfter,
  kindOf,
  type Shape,
  type Sorted,
  type TimedShape,
} from './shapes';
import { RUN, usualRangeOf } from './usualRange';

/** The shares of the usual range that count. A tired, shallow repetition is still a round one. */
const COUNTED_SHARES: Record<Kind, { min: number; max: number }> = {
  round: { min: 0.45, max: Infinity },
  bare: { min: 0.6, max: 1.4 },
  recoil: { min: ALIKE_SHARE, max: 1.4 },
};

/** A run of partials among full repetitions counts down to this share. A walk-out bobs by less. */
const LEAST_PARTIAL_SHARE = 1 / 3;

/** With no lowering before it, only this close a match tells a repetition from handling the bar. */
const CLOSE_MATCH = 0.1;

interface Judged extends TimedShape {
  userChoice: 'keep' | 'discard' | null;
}

interface Judgement {
  verdicts: Verdict[];
  /** This set's range once it is proven, and until then the history's. */
  usualRangeM: number | null;
}

/** Judges every movement of a set, in the order lifted, against its usual range or the athlete's. */
export function judgeMovements(
  movements: readonly Judged[],
  historyRangeM: number | null,
): Judgement {
  const sorted = movements.map((each, at) => ({
    ...each,
    kind: kindAfter(movements[at - 1], each),
  }));
  const voters = sorted.filter(({ userChoice }) => userChoice !== 'discard');
  const { rangeM, isProven } = usualRangeOf(voters, historyRangeM);
  const rounds = voters.filter(isRound);

  /** One set may mix full repetitions with deliberate partials. */
  const isOfOtherRange = ({ distanceM }: Sorted, usualM: number): boolean => {
    const alike = rounds.filter((round) => areAlike(round.distanceM, distanceM));
    if (distanceM > usualM) return alike.length > 0 || areAlike(distanceM, historyRangeM);
    return alike.length >= RUN && distanceM >= LEAST_PARTIAL_SHARE * usualM;
  };

  const verdicts = sorted.map((movement): Verdict => {
    if (rangeM === null) return { stray: null, settled: true };
    const reason = strayReason(movement, rangeM);
    const mayBeBob = rounds.some(
      (full) => movement.distanceM < LEAST_PARTIAL_SHARE * full.distanceM,
    );
    const isClear = reason !== null || (isBeyondDoubt(movement, rangeM) && !mayBeBob);
    return {
      stray: reason && !isOfOtherRange(movement, rangeM) ? reason : null,
      settled: movement.userChoice !== null || (isProven && isClear),
    };
  });
  return { verdicts, usualRangeM: isProven ? rangeM : historyRangeM };
}

/** Whether a movement on its own, such as one during a rest, is clearly a repetition. */
export function looksLikeRepetition(movement: Shape, usualRangeM: number | null): boolean {
  const { distanceM } = movement;
  const sorted = { distanceM, kind: kindOf(movement) };
  const isLarge = distanceM >= HANDLING_M;
  if (usualRangeM === null) return isLarge && sorted.kind !== 'recoil';
  if (areAlike(distanceM, usualRangeM)) {
    return isLarge || isRound(sorted) || matchesClosely(distanceM, usualRangeM);
  }
  return isLarge && isRound(sorted) && strayReason(sorted, usualRangeM) === null;
}

function strayReason({ distanceM, kind }: Sorted, rangeM: number): StrayReason | null {
  const { min, max } = COUNTED_SHARES[kind];
  if (distanceM < min * rangeM) return 'short';
  return distanceM > max * rangeM ? 'long' : null;
}

/** Of a movement that counts: a pick-up from the floor or a long recovery may count too. */
function isBeyondDoubt({ distanceM, lowering, kind }: Shape & Sorted, rangeM: number): boolean {
  if (kind === 'round' || matchesClosely(distanceM, rangeM)) return true;
  if (kind === 'recoil' || !lowering) return false;
  return areAlike(distanceM, rangeM) || areAlike(lowering.distanceM, rangeM);
}

function matchesClosely(distanceM: number, rangeM: number): boolean {
  return Math.abs(distanceM / rangeM - 1) <= CLOSE_MATCH;
}
