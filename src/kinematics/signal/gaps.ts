import type { Span } from '../trace';
import type { Trace } from '../types';

/** The fitted curve bridges this long with no loss of accuracy worth a mark. */
const FILLABLE_MS = 75;

/** A slow recording may lose one frame, however long that is. */
const FILLABLE_PERIODS = 2.5;

export interface Coverage {
  /** The gaps that are too long to fill. */
  gaps: Span[];
  /** The net movement outside those gaps and the largest single step, any of which may be a re-zero. */
  witnessedM: number;
  /** The smallest change of position: the encoder's step, if it is coarse. */
  stepM: number;
}

/** What the samples show of the bar's path, and what they leave out. */
export function coverageOf({ tMs, posUm }: Trace, periodMs: number): Coverage {
  const fillableMs = Math.max(FILLABLE_MS, FILLABLE_PERIODS * periodMs);
  const gaps: Span[] = [];
  let [lastMs, lastUm, seenUm, largestUm, smallestUm] = [tMs[0]!, posUm[0]!, 0, 0, Infinity];
  for (let at = 1, count = tMs.length; at < count; at += 1) {
    const timeMs = tMs[at]!;
    const stepUm = posUm[at]! - lastUm;
    if (timeMs - lastMs > fillableMs) gaps.push({ startMs: lastMs, endMs: timeMs });
    else if (stepUm !== 0) {
      const sizeUm = stepUm < 0 ? -stepUm : stepUm;
      seenUm += stepUm;
      if (sizeUm > largestUm) largestUm = sizeUm;
      if (sizeUm < smallestUm) smallestUm = sizeUm;
    }
    lastMs = timeMs;
    lastUm += stepUm;
  }
  return { gaps, witnessedM: (Math.abs(seenUm) - largestUm) / 1e6, stepM: smallestUm / 1e6 };
}
