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
  const nextOffUm = posUm[at + 1]! - lastUm - heading * (tMs[at + 1]! - lastMs);

  const sizeUm = Math.abs(offUm);
  const allowedUm = SCATTER_UM + (HARDEST_TURN * stepMs * stepMs) / 2;
  if (sizeUm <= allowedUm) return null;
  if (sizeUm > CLEARLY * Math.abs(nextOffUm - offUm)) {
    return sizeUm > CLEARLY * allowedUm ? { kind: 'shift', byUm: Math.round(offUm) } : null;
  }
  const impossible = Math.abs(stepUm) > IMPOSSIBLE_UM_PER_MS * Math.max(1, stepMs);
  return impossible || sizeUm > CLEARLY * Math.abs(nextOffUm) ? { kind: 'spike' } : null;
}
