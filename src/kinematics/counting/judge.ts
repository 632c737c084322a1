import type { StrayReason, Verdict } from '../types';
import { areAlike, type Kind, kindOf, type Shape } from './shapes';

/**
 * The shares of the usual range between which a movement counts, and the say that each metre of it
 * has in what the usual range is. A shallow repetition is round, so it gets the most doubt's benefit.
 */
const RULES: Record<Kind, { shortest: number; longest: number; say: number }> = {
  round: { shortest: 0.45, longest: Infinity, say: 3 },
  bare: { shortest: 0.6, longest: 1.4, say: 1 },
  recoil: { shortest: 0.75, longest: 1.4, say: 0.25 },
};

/** History has the say of two bare movements, so it settles a tie but yields to a run of partials. */
const HISTORY_SAY = 2;

/** Unracking, walking out and changing plates all move the bar by less than this. */
const HANDLING_M = 0.25;

/** Alike movements that prove a range: a pair if it is a likely one, or else one more. */
const PROOF_OF_LIKELY = 2;
const PROOF_OF_ANY = 3;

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
  const group = leadingGroup(voters, historyRangeM);
  const ownM = medianDistance(group);
  const isProven = ownM !== null && proves(group, ownM, historyRangeM);
  const usualRangeM = isProven ? ownM : historyRangeM;
  const rangeM = ownM !== null && outranksHistory(group, ownM) ? ownM : (usualRangeM ?? ownM);

  const fullRangesM = voters.filter(isRound).map(({ distanceM }) => distanceM);
  if (historyRangeM !== null) fullRangesM.push(historyRangeM);
  const verdicts = movements.map((movement): Verdict => {
    const { distanceM, lowering, userChoice } = movement;
    if (rangeM === null) return { stray: null, settled: true };
    const reason = strayReason(movement, rangeM);
    // A full repetition among partials is longer than they are, and still a repetition.
    const isFull = distanceM > rangeM && fullRangesM.some((fullM) => areAlike(distanceM, fullM));
    const isClear = reason !== null || isFull || lowering !== null || areAlike(distanceM, rangeM);
    return { stray: isFull ? null : reason, settled: userChoice !== null || (isProven && isClear) };
  });
  return { verdicts, usualRangeM };
}

/** Whether a movement on its own, such as one during a rest, is a repetition beyond doubt. */
export function looksLikeRepetition(movement: Shape, usualRangeM: number | null): boolean {
  const { distanceM } = movement;
  if (usualRangeM !== null && areAlike(distanceM, usualRangeM)) {
    return distanceM >= HANDLING_M || isRound(movement);
  }
  if (distanceM < HANDLING_M) return false;
  if (usualRangeM === null) return kindOf(movement) !== 'recoil';
  return isRound(movement) && strayReason(movement, usualRangeM) === null;
}

function isRound(movement: Shape): boolean {
  return kindOf(movement) === 'round';
}

function strayReason(movement: Shape, rangeM: number): StrayReason | null {
  const { shortest, longest } = RULES[kindOf(movement)];
  if (movement.distanceM < shortest * rangeM) return 'short';
  return movement.distanceM > longest * rangeM ? 'long' : null;
}

/** The alike movements that together have the most say. Of only two movements, the longer. */
function leadingGroup(movements: readonly Shape[], historyM: number | null): Shape[] {
  const sayOf = (movement: Shape): number =>
    movement.distanceM * (movements.length > 2 ? RULES[kindOf(movement)].say : 1);
  let leader: Shape[] = [];
  let mostSay = 0;
  for (const { distanceM } of movements) {
    const group = movements.filter((other) => areAlike(other.distanceM, distanceM));
    const backing = historyM !== null && areAlike(distanceM, historyM) ? HISTORY_SAY * historyM : 0;
    const say = group.reduce((sum, movement) => sum + sayOf(movement), backing);
    if (say > mostSay) [leader, mostSay] = [group, say];
  }
  return leader;
}

function medianDistance(group: readonly Shape[]): number | null {
  return group.map(({ distanceM }) => distanceM).sort((a, b) => a - b)[group.length >> 1] ?? null;
}

/** An unrack and a rerack are alike too, but they are small, and neither is round. */
function outranksHistory(group: readonly Shape[], rangeM: number): boolean {
  return group.length >= PROOF_OF_LIKELY && (rangeM >= HANDLING_M || group.some(isRound));
}

function proves(group: readonly Shape[], rangeM: number, historyM: number | null): boolean {
  if (historyM !== null && areAlike(rangeM, historyM)) return true;
  return group.length >= (rangeM >= HANDLING_M ? PROOF_OF_LIKELY : PROOF_OF_ANY);
}
