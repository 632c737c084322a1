import { CREEP_VELOCITY_MS, START_VELOCITY_MS } from '../definitions';
import type { Span } from '../trace';
import type { Trace } from '../types';

/** Velocity is read over this long: one 1 mm step in it is under the starting velocity. */
const BASELINE_MS = 40;

/** A stroke closes this long after the bar is seen to stop. With the baseline, the cue's delay. */
const SETTLE_MS = 30;

/** Samples kept before a stroke, to time its start. Too brief to hold a repetition themselves. */
const LEAD_MS = 100;

/** Nothing can be said of the bar's path across a longer silence, so no stroke spans one. */
const OUTAGE_MS = 2000;

/** The samples around one unbroken movement up (1) or down (-1), roughly found. */
export interface Stroke extends Span {
  direction: 1 | -1;
  /** Its two extremes. */
  fromM: number;
  toM: number;
  /** An outage hid its start or its end. */
  isCutShort: boolean;
}

interface OpenStroke extends Omit<Stroke, 'endMs'> {
  stoppedMs: number | null;
}

/**
 * Splits a stream into strokes, at a few operations for each sample. It looks back no further than
 * a stroke's own span, so it finds the same stroke again in a stored trace.
 */
export class StrokeFinder {
  private rise: OpenStroke | null = null;
  private descent: OpenStroke | null = null;
  private lastMs = -Infinity;
  private lastUm = 0;
  private heardFromMs = 0;
  private followsOutage = false;
  /** How many samples back the baseline begins. */
  private lag = 1;
  private awaitsRest = false;

  constructor(private readonly onStroke: (stroke: Stroke) => void) {}

  /** For how long samples have been coming without an outage. */
  get heardForMs(): number {
    return Math.max(0, this.lastMs - this.heardFromMs);
  }

  read(tMs: Int32Array, posUm: Int32Array, at: number): void {
    const timeMs = tMs[at]!;
    // Each stamp is read once, at its last sample.
    if (timeMs <= this.lastMs || timeMs === tMs[at + 1]) return;
    if (timeMs - this.lastMs > OUTAGE_MS) {
      if (this.rise?.stoppedMs === null) this.rise.isCutShort = true;
      this.finish();
      this.followsOutage = this.lastMs > -Infinity;
      this.heardFromMs = timeMs;
    }
    const positionUm = posUm[at]!;
    this.lastMs = timeMs;
    this.lastUm = positionUm;

    const baselineMs = timeMs - BASELINE_MS;
    if (baselineMs < this.heardFromMs) return;
    let from = at > this.lag ? at - this.lag : 0;
    while (tMs[from + 1]! <= baselineMs) from += 1;
    while (from > 0 && tMs[from]! > baselineMs) from -= 1;
    this.lag = at - from;
    const fromMs = tMs[from]!;
    const velocity = (positionUm - posUm[from]!) / (timeMs - fromMs) / 1000;

    if (this.awaitsRest) this.awaitsRest = velocity > CREEP_VELOCITY_MS;
    else if (this.rise) this.follow(this.rise, velocity);
    else if (velocity > START_VELOCITY_MS)
      this.rise = this.open(1, fromMs, posUm.subarray(from, at));

    if (this.descent) this.follow(this.descent, -velocity);
    else if (-velocity > START_VELOCITY_MS)
      this.descent = this.open(-1, fromMs, posUm.subarray(from, at));
  }

  /** Closes whatever is under way at the last sample read. */
  finish(): void {
    if (this.descent) this.close(this.descent);
    if (this.rise) this.close(this.rise);
  }

  /** Drops whatever is under way, and the rest of any rise that the next samples are part of. */
  abandon(): void {
    this.rise = this.descent = null;
    this.awaitsRest = true;
    this.lastMs = -Infinity;
  }

  private open(direction: 1 | -1, fromMs: number, baseline: Int32Array): OpenStroke {
    const fromM = (direction === 1 ? Math.min : Math.max)(...baseline) / 1e6;
    const isCutShort = this.followsOutage && fromMs === this.heardFromMs;
    return {
      direction,
      startMs: fromMs - LEAD_MS,
      fromM,
      toM: this.lastUm / 1e6,
      isCutShort,
      stoppedMs: null,
    };
  }

  private follow(stroke: OpenStroke, speed: number): void {
    const nowM = this.lastUm / 1e6;
    if ((nowM - stroke.toM) * stroke.direction > 0) stroke.toM = nowM;
    if (speed > START_VELOCITY_MS) stroke.stoppedMs = null;
    else if (stroke.stoppedMs === null) {
      if (speed <= CREEP_VELOCITY_MS) stroke.stoppedMs = this.lastMs;
    } else if (this.lastMs - stroke.stoppedMs >= SETTLE_MS) this.close(stroke);
  }

  private close(stroke: OpenStroke): void {
    if (stroke === this.rise) this.rise = null;
    else this.descent = null;
    this.onStroke({ ...stroke, endMs: this.lastMs });
  }
}

/** One stroke from the start of `first` to the end of `last`. */
export function joined(first: Stroke, last: Stroke): Stroke {
  const isCutShort = first.isCutShort || last.isCutShort;
  return { ...first, endMs: last.endMs, toM: last.toM, isCutShort };
}

export function heightOf(stroke: Stroke): number {
  return (stroke.toM - stroke.fromM) * stroke.direction;
}

export function strokesIn({ tMs, posUm }: Trace): Stroke[] {
  const strokes: Stroke[] = [];
  const finder = new StrokeFinder((stroke) => strokes.push(stroke));
  for (let at = 0; at < tMs.length; at += 1) finder.read(tMs, posUm, at);
  finder.finish();
  return strokes;
}
