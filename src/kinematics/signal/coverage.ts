import type { Span } from '../trace';
import type { Trace } from '../types';

/** The fitted curve bridges this long with no loss of accuracy worth a mark. */
const FILLABLE_MS = 75;

/** A slow recording may lose one frame. Under 10 Hz it shows nothing of a lift's course. */
const FILLABLE_PERIODS = 2.5;
const LONGEST_PERIOD_MS = 100;

export interface Coverage {
  /** The gaps that are too long to fill. */
  gaps: Span[];
  /** The way made outside those gaps and the largest single step, any of which may be a re-zero. */
  witnessedM: number;
  /** The smallest step forward: the encoder's resolution, if it is coarse. */
  stepM: number;
}

/** What the samples show of the bar's way up (1) or down (-1), and what they leave out. */
export function coverageOf({ tMs, posUm }: Trace, periodMs: number, direction: 1 | -1): Coverage {
  const fillableMs = Math.max(
    FILLABLE_MS,
    FILLABLE_PERIODS * Math.min(periodMs, LONGEST_PERIOD_MS),
  );
  const gaps: Span[] = [];
  let [lastMs, lastUm] = [tMs[0]!, posUm[0]!];
  let [gainedUm, mostGainedUm, largestUm, smallestUm] = [0, 0, 0, Infinity];
  for (let at = 1, count = tMs.length; at < count; at += 1) {
    const timeMs = tMs[at]!;
    const stepUm = (posUm[at]! - lastUm) * direction;
    if (timeMs - lastMs > fillableMs) gaps.push({ startMs: lastMs, endMs: timeMs });
    else if (stepUm > 0) {
      gainedUm += stepUm;
      if (gainedUm > mostGainedUm) mostGainedUm = gainedUm;
      if (stepUm > largestUm) largestUm = stepUm;
      if (stepUm < smallestUm) smallestUm = stepUm;
    } else gainedUm = Math.max(0, gainedUm + stepUm);
    lastMs = timeMs;
    lastUm += stepUm * direction;
  }
  return { gaps, witnessedM: (mostGainedUm - largestUm) / 1e6, stepM: smallestUm / 1e6 };
}
