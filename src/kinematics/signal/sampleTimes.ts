/** Whole-millisecond stamps make a step look longer or shorter by anything under 1 ms. */
const STAMP_SLACK_MS = 0.99;

/** Rounding alone scatters stamps by 0.29 ms about a steady beat. More than this is real jitter. */
const STEADY_SCATTER_MS = 0.36;

/** The mean time from one sample to the next, leaving out gaps. 0 when there is no telling. */
export function periodOf(tMs: Int32Array): number {
  const count = tMs.length;
  let steps = count - 1;
  let periodMs = steps > 0 ? (tMs[steps]! - tMs[0]!) / steps : 0;
  while (periodMs > 0) {
    const longestMs = Math.max(periodMs + STAMP_SLACK_MS, periodMs * 1.5);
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

/**
 * When each sample was taken, in ms from the first stamp. At 120 Hz the stamps step by 8 or 9 ms,
 * which would read as a 12% ripple in velocity. So a line is fitted through them, and its times are
 * used if rounding explains all that is left over.
 */
export function sampleTimes(tMs: Int32Array, periodMs: number): Float64Array {
  const count = tMs.length;
  const firstMs = tMs[0]!;
  const times = new Float64Array(count);
  let [beat, lastMs, sumB, sumT, sumBB, sumBT, sumTT] = [0, 0, 0, 0, 0, 0, 0];
  for (let at = 1; at < count; at += 1) {
    const stampMs = tMs[at]! - firstMs;
    const overMs = stampMs - lastMs - periodMs;
    const isOneBeat = overMs < STAMP_SLACK_MS && overMs > -STAMP_SLACK_MS;
    beat += isOneBeat ? 1 : 1 + Math.round(overMs / periodMs);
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

  if (variance < STEADY_SCATTER_MS ** 2) for (let at = 1; at < count; at += 1) times[at]! *= beatMs;
  else for (let at = 1; at < count; at += 1) times[at] = tMs[at]! - firstMs;
  return times;
}
