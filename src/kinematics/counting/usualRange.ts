import { areAlike, HANDLING_M, isRound, type Kind, type Sorted } from './shapes';

/** The say that each metre of a movement has in what the usual range is. */
const SAY: Record<Kind, number> = { round: 3, bare: 1, recoil: 0.25 };

/** Distance beyond a squat's adds no say, so one clean does not outvote two presses. */
const LONGEST_SAYING_M = 0.75;

/** Small movements with no round pair, like tugs before a deadlift, have this share of their say. */
const HANDLING_SAY = 0.4;

/** History has the say of two bare movements, but never for what may be an unrack. */
const HISTORY_SAY = 2;

/** A pair of alike movements proves a range, unless handling the bar could have made them. */
const PAIR = 2;
/** This many prove any range. */
export const RUN = 3;

interface UsualRange {
  /** The best guess so far. Null with no movements and no history. */
  rangeM: number | null;
  isProven: boolean;
}

/** The range of a set's repetitions. Consistent movements outrank the athlete's history. */
export function usualRangeOf(movements: readonly Sorted[], historyM: number | null): UsualRange {
  const group = leadingGroup(movements, historyM);
  const surest = group.some(isRound) ? group.filter(isRound) : group;
  const ownM = surest.map(({ distanceM }) => distanceM).sort((a, b) => a - b)[surest.length >> 1];
  if (ownM === undefined) return { rangeM: historyM, isProven: false };

  const isPair = group.length >= PAIR;
  const isLarge = ownM >= HANDLING_M;
  const isProven = areAlike(ownM, historyM) || group.length >= RUN || (isPair && isLarge);
  const isLikely = isProven || ((isPair || isLarge) && group.some(isRound));
  return { rangeM: isLikely ? ownM : (historyM ?? ownM), isProven };
}

/** The alike movements that together have the most say. Of only two movements, the longer. */
function leadingGroup(movements: readonly Sorted[], historyM: number | null): Sorted[] {
  const sayOf = (movement: Sorted): number =>
    movements.length > PAIR
      ? Math.min(LONGEST_SAYING_M, movement.distanceM) * SAY[movement.kind]
      : 0;
  let leader: Sorted[] = [];
  let mostSay = -1;
  for (const { distanceM } of [...movements].sort((a, b) => b.distanceM - a.distanceM)) {
    const group = movements.filter((other) => areAlike(other.distanceM, distanceM));
    const isBacked =
      areAlike(distanceM, historyM) && (distanceM >= HANDLING_M || group.some(isRound));
    const backing = isBacked ? HISTORY_SAY * distanceM : 0;
    const mayBeHandling = distanceM < HANDLING_M && group.filter(isRound).length < PAIR;
    const own = group.reduce((sum, movement) => sum + sayOf(movement), 0);
    const say = backing + own * (mayBeHandling ? HANDLING_SAY : 1);
    if (say > mostSay) [leader, mostSay] = [group, say];
  }
  return leader;
}
