import type { Lowering, Verdict } from './types';

interface Candidate {
  distanceM: number;
  lowering: Lowering | null;
}

export function judgeMovements(
  movements: readonly (Candidate & { userChoice: 'keep' | 'discard' | null })[],
  historyRangeM: number | null,
): { verdicts: Verdict[]; usualRangeM: number | null } {
  const sorted = movements.map(({ distanceM }) => distanceM).sort((a, b) => a - b);
  const usual = sorted[sorted.length >> 1];
  if (usual === undefined) return { verdicts: [], usualRangeM: historyRangeM };
  const verdicts = movements.map(({ distanceM }): Verdict => {
    const stray = distanceM < usual * 0.55 ? 'short' : distanceM > usual * 1.5 ? 'long' : null;
    return { stray, settled: movements.length > 1 };
  });
  return { verdicts, usualRangeM: usual };
}

export function looksLikeRepetition(movement: Candidate, usualRangeM: number | null): boolean {
  return movement.distanceM >= (usualRangeM ?? 0.4) * 0.7;
}
