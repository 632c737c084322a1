import type { StrayReason, Verdict } from '../types';
import { areAlike, HANDLING_M, isRound, type Kind, kindOf, type Shape } from './shapes';
import { RUN, usualRangeOf } from './usualRange';

/** The shares of the usual range that count. A tired, shallow repetition is still a round one. */
const COUNTED_SHARES: Record<Kind, { min: number; max: number }> = {
  round: { min: 0.45, max: Infinity },
  bare: { min: 0.6, max: 1.4 },
  recoil: { min: 0.75, max: 1.4 },
};

/** A run of partials among full repetitions counts down to this share. A walk-out bobs by less. */
const LEAST_PARTIAL_SHARE = 1 / 3;

/** On its own, a movement as small as an unrack has to match the usual range this closely. */
const CLOSE_MATCH = 0.1;

interface Judged extends Shape {
  userChoice: 'keep' | 'discard' | null;
}

interface Judgement {
  verdicts: Verdict[];
  /** This set's range once it is proven, and until then the history's. */
  usualRangeM: number | null;
}

/** Judges every movement of a set against the set's usual range, or the athlete's. */
export function judgeMovements(
  movements: readonly Judged[],
  historyRangeM: number | null,
): Judgement {
  const voters = movements.filter(({ userChoice }) => userChoice !== 'discard');
  const { rangeM, isProven } = usualRangeOf(voters, historyRangeM);
  const rounds = voters.filter(isRound);

  /** One set may mix full repetitions with deliberate partials. */
  const isOfOtherRange = ({ distanceM }: Shape, usualM: number): boolean => {
    const alike = rounds.filter((round) => areAlike(round.distanceM, distanceM));
    if (distanceM > usualM) return alike.length > 0 || areAlike(distanceM, historyRangeM);
    return alike.length >= RUN && distanceM >= LEAST_PARTIAL_SHARE * usualM;
  };

  const verdicts = movements.map((movement): Verdict => {
    if (rangeM === null) return { stray: null, settled: true };
    const reason = strayReason(movement, rangeM);
    const isClear =
      reason !== null || movement.lowering !== null || areAlike(movement.distanceM, rangeM);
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
  const isLarge = distanceM >= HANDLING_M;
  if (usualRangeM === null) return isLarge && kindOf(movement) !== 'recoil';
  if (areAlike(distanceM, usualRangeM)) {
    return isLarge || isRound(movement) || Math.abs(distanceM / usualRangeM - 1) <= CLOSE_MATCH;
  }
  return isLarge && isRound(movement) && strayReason(movement, usualRangeM) === null;
}

function strayReason(movement: Shape, rangeM: number): StrayReason | null {
  const { min, max } = COUNTED_SHARES[kindOf(movement)];
  if (movement.distanceM < min * rangeM) return 'short';
  return movement.distanceM > max * rangeM ? 'long' : null;
}
