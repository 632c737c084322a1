import type { Trace } from '../types';

/** Whole-millisecond stamps make a step look longer or shorter by anything under 1 ms. */
const ROUNDING_MS = 0.99;

/** Rounding alone scatters stamps by 0.29 ms about a steady beat. More than this is real jitter. */
const STEADY_SCATTER_MS = 0.36;

/** Stamps that the bar does not follow may scatter by this share of the period. */
const SLIP_SHARE = 0.25;

/** This near to a period of 1 ms, a step of 0 or 2 ms may be rounding, or a repeat or a loss. */
const NEAR_ONE_MS = 0.1;

/** The bar's pace beside a step is read over this many samples on either side. */
const BESIDE = 4;

/** The mean time from one sample to the next, leaving out gaps. 0 when there is no telling. */
export function periodOf(tMs: Int32Array): number {
  const count = tMs.length;
  let steps = count - 1;
  let periodMs = steps > 0 ? (tMs[steps]! - tMs[0]!) / steps : 0;
  while (periodMs > 0) {
    const longestMs = periodMs + Math.max(ROUNDING_MS, periodMs / 2);
    let sumMs = 0;
    let kept = 0;
    for (let at = 1, lastMs = tMs[0]!; at < count; at += 1) {
      const stepMs = tMs[at]! - lastMs;
      lastMs += stepMs;
      if (stepMs > longestMs) continue;
      sumMs += stepMs;
      kept += 1;
    }
    if (kept === steps || sumMs === 0) break;
    steps = kept;
    periodMs = sumMs / kept;
  }
  return periodMs;
}

/** The encoder's own rate, whatever was lost on the way. 0 when there is no telling. */
export function sampleRateOf(trace: Trace): number {
  const periodMs = periodOf(trace.tMs);
  const isOneMs = Math.abs(periodMs - 1) < NEAR_ONE_MS && slipEvidence(trace, periodMs) < 0;
  return periodMs && 1000 / (isOneMs ? 1 : periodMs);
}

/**
 * When each sample was taken, in ms from the first. At 120 Hz the stamps step by 8 or 9 ms, which
 * would read as a 12% ripple in velocity. So a line is fitted through them, and its times are used
 * if rounding explains all that is left over, or if the bar's path bears the line out.
 */
export function sampleTimes(trace: Trace, periodMs: number): Float64Array {
  const { tMs } = trace;
  const count = tMs.length;
  const firstMs = tMs[0]!;
  const slips = slipEvidence(trace, periodMs) > 0;
  const longestMs = longestSlipMs(periodMs);
  const times = new Float64Array(count);
  let [beat, lastMs, sumB, sumT, sumBB, sumBT, sumTT] = [0, 0, 0, 0, 0, 0, 0];
  for (let at = 1; at < count; at += 1) {
    const stampMs = tMs[at]! - firstMs;
    const stepMs = stampMs - lastMs;
    const isOneBeat = slips ? stepMs < longestMs : Math.abs(stepMs - periodMs) < ROUNDING_MS;
    beat += isOneBeat ? 1 : Math.round(stepMs / periodMs);
    times[at] = beat;
    lastMs = stampMs;
    sumB += beat;
    sumT += stampMs;
    sumBB += beat * beat;
    sumBT += beat * stampMs;
    sumTT += stampMs * stampMs;
  }
  const covariance = sumBT - (sumB * sumT) / count;
  const beatMs = covariance / (sumBB - (sumB * sumB) / count);
  const variance = (sumTT - (sumT * sumT) / count - beatMs * covariance) / count;

  const isSteady = variance < Math.max(STEADY_SCATTER_MS, slips ? SLIP_SHARE * periodMs : 0) ** 2;
  for (let at = 1; at < count; at += 1) {
    times[at] = isSteady ? times[at]! * beatMs : tMs[at]! - firstMs;
  }
  return times;
}

/**
 * Positive when the bar keeps its pace through the odd steps, so that only the stamps slip or
 * jitter. Negative when it follows them, so that frames were repeated, lost or taken unevenly.
 */
function slipEvidence({ tMs, posUm }: Trace, periodMs: number): number {
  const longestMs = longestSlipMs(periodMs);
  const usualMs = Math.round(periodMs);
  let evidence = 0;
  for (let at = BESIDE + 1, last = tMs.length - BESIDE; at < last; at += 1) {
    const stepMs = tMs[at]! - tMs[at - 1]!;
    if (stepMs === usualMs || stepMs >= longestMs) continue;
    if (Math.abs(stepMs - periodMs) < 1 - NEAR_ONE_MS) continue;
    const stepUm = posUm[at]! - posUm[at - 1]!;
    const paceUm = (posUm[at + BESIDE]! - posUm[at - 1 - BESIDE]! - stepUm) / (2 * BESIDE);
    evidence += (stepUm - (paceUm * stepMs) / periodMs) ** 2 - (stepUm - paceUm) ** 2;
  }
  return evidence;
}

/** From this long on, a step holds a lost frame, however the stamps slip. */
function longestSlipMs(periodMs: number): number {
  return 1.5 * (periodMs + ROUNDING_MS);
}
