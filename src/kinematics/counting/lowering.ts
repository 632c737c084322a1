import { phaseOf } from '../signal/phase';
import { heightOf, joined, type Stroke } from '../stream/strokes';
import { concatenate, countBefore, cut, type Span } from '../trace';
import type { Lowering, Trace } from '../types';
import { DEEPEST_SAG_M, LONGEST_STALL_MS } from './stalls';

/** After a longer wait the bar was put down, and the next lift is a fresh start. */
const LONGEST_PAUSE_MS = 10_000;

/** A descent under this share of a lift is its dip, or after a wait, the last bounce of a drop. */
const DIP_SHARE = 0.5;
const LONGEST_DIP_PAUSE_MS = 1000;

/** A longer wait between the lowering and the lift is left out of the stored samples. */
const LONGEST_STORED_WAIT_MS = 1000;

/** A way down, which may be made of several strokes. */
export interface Descent {
  stroke: Stroke;
  /** Timed like a lift, with the signs reversed. */
  phase: Span & { topM: number; bottomM: number };
}

/** The latest descent, once a downward stroke has begun one or carried on after a hesitation. */
export function descentWith(stroke: Stroke, last: Descent | null, log: Trace): Descent | null {
  if (heightOf(stroke) <= DEEPEST_SAG_M) return last;
  const timed = phaseOf(cut(log, stroke), -1);
  if (!timed) return null;
  const topM = timed.signal.originM - timed.start.positionM;
  const phase = {
    startMs: timed.startMs,
    endMs: timed.endMs,
    topM,
    bottomM: topM - timed.distanceM,
  };
  if (!last || !leadsTo(last, stroke, LONGEST_STALL_MS)) return { stroke, phase };
  return {
    stroke: joined(last.stroke, stroke),
    phase: { ...last.phase, endMs: phase.endMs, bottomM: phase.bottomM },
  };
}

/** Whether a stroke sets off soon after a descent, from where that ended. */
function leadsTo({ stroke }: Descent, next: Stroke, withinMs: number): boolean {
  return (
    next.startMs - stroke.endMs <= withinMs && Math.abs(next.fromM - stroke.toM) <= DEEPEST_SAG_M
  );
}

/** The descent, if it is this rise's lowering. */
export function descentBefore(rise: Stroke, descent: Descent | null): Descent | null {
  if (!descent) return null;
  const isDip = heightOf(descent.stroke) < DIP_SHARE * heightOf(rise);
  return leadsTo(descent, rise, isDip ? LONGEST_DIP_PAUSE_MS : LONGEST_PAUSE_MS) ? descent : null;
}

/** Further digits would depend on where the clock and the position happen to have their zero. */
const toMillionths = (value: number): number => Math.round(value * 1e6) / 1e6;

export function loweringOf({ phase }: Descent, lift: Span): Lowering {
  const distanceM = toMillionths(phase.topM - phase.bottomM);
  const durationS = toMillionths((phase.endMs - phase.startMs) / 1000);
  const pauseS = toMillionths(Math.max(0, lift.startMs - phase.endMs) / 1000);
  return { distanceM, durationS, meanVelMs: distanceM / durationS, pauseS };
}

/**
 * The samples to store with a lift: all that its figures and its lowering's came from, and the one
 * that vouched for the last of those. Fed to a new tracker, they give the same movement again.
 */
export function samplesOf(lift: Span, descent: Descent | null, log: Trace): Trace {
  const endMs = log.tMs[countBefore(log.tMs, lift.endMs + 1)]!;
  const up = { startMs: lift.startMs, endMs: Math.min(endMs, lift.endMs + LONGEST_STORED_WAIT_MS) };
  const down = descent?.stroke ?? up;
  return up.startMs - down.endMs > LONGEST_STORED_WAIT_MS
    ? concatenate(cut(log, down), cut(log, up))
    : cut(log, { startMs: down.startMs, endMs: up.endMs });
}
