/** Noise and coarse steps leave a sample within this of where the bar was heading. */
const SCATTER_UM = 3000;

/** Five times gravity, in m/s² or µm/ms²: no lifter turns the bar from its course harder. */
const HARDEST_TURN = 50;

/** Faster than a bar dropped from overhead: 10 m/s. */
const IMPOSSIBLE_UM_PER_MS = 10_000;

/** The bar's heading is read over at least this long, so that one coarse step cannot skew it. */
const HEADING_MS = 8;

/** One departure is clearly larger than another when it is this many times as large. */
const CLEARLY = 3;

/** A spike is one wrong sample. A shift moves every later sample too, as re-zeroing does. */
type Glitch = { kind: 'spike' } | { kind: 'shift'; byUm: number };

const allowedUm = (afterMs: number): number => SCATTER_UM + (HARDEST_TURN * afterMs * afterMs) / 2;

/**
 * Judges a sample by those before it and the one after it. After a spike the bar is back on its
 * course, after a shift it runs beside it, and after a real impact it draws ever further away.
 */
export function glitchAt(tMs: Int32Array, posUm: Int32Array, at: number): Glitch | null {
  if (at === 0) return null;
  const last = at - 1;
  const lastUm = posUm[last]!;
  const stepUm = posUm[at]! - lastUm;
  const bendUm = last > 0 ? stepUm - lastUm + posUm[last - 1]! : stepUm;
  if (bendUm <= SCATTER_UM && bendUm >= -SCATTER_UM) return null;

  const lastMs = tMs[last]!;
  let from = last;
  while (from > 0 && lastMs - tMs[from]! < HEADING_MS) from -= 1;
  const heading = (lastUm - posUm[from]!) / Math.max(1, lastMs - tMs[from]!);
  const stepMs = tMs[at]! - lastMs;
  const offUm = stepUm - heading * stepMs;
  const nextMs = tMs[at + 1]! - lastMs;
  const nextOffUm = posUm[at + 1]! - lastUm - heading * nextMs;

  const sizeUm = Math.abs(offUm);
  if (sizeUm <= allowedUm(stepMs)) return null;
  const driftUm = Math.abs(nextOffUm - offUm);
  if (driftUm <= allowedUm(nextMs) && sizeUm > CLEARLY * Math.max(driftUm, allowedUm(stepMs))) {
    // With no frame lost, the true step lies midway between the steps on either side.
    const isEven =
      Math.abs(nextMs - 2 * stepMs) <= 1 && Math.abs(lastMs - tMs[last - 1]! - stepMs) <= 1;
    const midwayOffUm = (bendUm + stepUm - (posUm[at + 1]! - posUm[at]!)) / 2;
    return { kind: 'shift', byUm: Math.round(last > 0 && isEven ? midwayOffUm : offUm) };
  }
  const impossible = Math.abs(stepUm) > IMPOSSIBLE_UM_PER_MS * Math.max(1, stepMs);
  return impossible || sizeUm > CLEARLY * Math.abs(nextOffUm) ? { kind: 'spike' } : null;
}
