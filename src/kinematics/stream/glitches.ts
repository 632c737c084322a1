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

/** Spikes can fall side by side, so a sample that is off course waits for this many more. */
const WITNESSES = 3;

/** A spike is a wrong sample. A shift moves every later sample too, as re-zeroing does. */
type Finding = { kind: 'sound' | 'spike' | 'unclear' } | { kind: 'shift'; byUm: number };

const SOUND: Finding = { kind: 'sound' };

const allowedUm = (afterMs: number): number => SCATTER_UM + (HARDEST_TURN * afterMs * afterMs) / 2;

/** Judges a sample by the sound ones before it and by those after it, up to `count`. */
export function vet(tMs: Int32Array, posUm: Int32Array, at: number, count: number): Finding {
  if (at === 0) return SOUND;
  const bendUm = posUm[at]! - 2 * posUm[at - 1]! + posUm[at > 1 ? at - 2 : 0]!;
  return bendUm <= SCATTER_UM && bendUm >= -SCATTER_UM ? SOUND : vetBend(tMs, posUm, at, count);
}

/**
 * After a spike the bar is back on its course, after a shift it runs beside it, and after a real
 * impact it draws ever further away.
 */
function vetBend(tMs: Int32Array, posUm: Int32Array, at: number, count: number): Finding {
  const last = at - 1;
  const msTo = (place: number): number => tMs[place]! - tMs[last]!;
  const umTo = (place: number): number => posUm[place]! - posUm[last]!;
  let from = last;
  while (from > 0 && msTo(from) > -HEADING_MS) from -= 1;
  const heading = umTo(from) / Math.min(-1, msTo(from));
  const offUm = (place: number): number => umTo(place) - heading * msTo(place);

  const sizeUm = Math.abs(offUm(at));
  if (sizeUm <= allowedUm(Math.min(msTo(at), -msTo(from)))) return SOUND;
  let runsBeside = sizeUm > CLEARLY * allowedUm(msTo(at));
  for (let next = at + 1; next <= at + WITNESSES; next += 1) {
    if (next === count) return { kind: 'unclear' };
    if (sizeUm > CLEARLY * Math.abs(offUm(next))) return { kind: 'spike' };
    const driftUm = Math.abs(offUm(next) - offUm(next - 1));
    runsBeside &&= driftUm <= Math.min(sizeUm / CLEARLY, allowedUm(msTo(next)));
  }

  if (runsBeside) {
    return { kind: 'shift', byUm: Math.round(excessOfEvenStep(tMs, posUm, at) ?? offUm(at)) };
  }
  const isPossible = Math.abs(umTo(at)) <= IMPOSSIBLE_UM_PER_MS * Math.max(1, msTo(at));
  return isPossible ? SOUND : { kind: 'spike' };
}

/** With no frame lost, a true step lies midway between the steps on either side. Else null. */
function excessOfEvenStep(tMs: Int32Array, posUm: Int32Array, at: number): number | null {
  if (at < 2) return null;
  const excess = (of: Int32Array): number =>
    (3 * (of[at]! - of[at - 1]!) - of[at + 1]! + of[at - 2]!) / 2;
  return Math.abs(excess(tMs)) <= 1 ? excess(posUm) : null;
}
