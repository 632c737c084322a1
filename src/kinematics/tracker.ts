import { LAB_CAPTURE_LIMIT_MS, largestMovementIn } from './capture';
import { MovementBuilder } from './counting/movements';
import { sampleRateOf } from './signal/sampleTimes';
import { Clock } from './stream/clock';
import { FRAME_BYTES, int32At, POSITION_OFFSET } from './stream/frames';
import { SampleLog } from './stream/sampleLog';
import { StrokeFinder } from './stream/strokes';
import { cut } from './trace';
import type { Movement, Trace } from './types';

/** The rate is read over this long, which gives it to a twentieth of a percent. */
const RATE_WINDOW_MS = 2000;

/** A bar that stays within this is at rest: breathing and a racked bar's shiver are smaller. */
const STILL_UM = 15_000;

/**
 * Turns an encoder's notifications into measured movements. One tracker serves a whole session.
 * A frame passes from the clock to the sample log to the stroke finder, and most end there.
 */
export class MovementTracker {
  /** The range of a whole repetition, if known. The parts of a stalled lift add up to it. */
  usualRangeM: number | null = null;

  private readonly builder = new MovementBuilder();
  private readonly strokes: StrokeFinder = new StrokeFinder((stroke) => {
    if (this.capture) return;
    const movement = this.builder.add(stroke, this.log.all(), this.usualRangeM);
    if (movement) this.onMovement(movement);
  });
  private readonly log = new SampleLog(this.strokes);
  private readonly clock = new Clock(this.log);

  private capture: { fromMs: number; full: Trace | null } | null = null;
  private restingUm = 0;
  private restingSinceMs = 0;

  constructor(private readonly onMovement: (movement: Movement) => void) {}

  get positionM(): number {
    return this.log.positionUm / 1e6;
  }

  /** 0 until known. */
  get sampleRateHz(): number {
    const recent = cut(this.log.all(), { startMs: this.nowMs - RATE_WINDOW_MS, endMs: this.nowMs });
    return sampleRateOf(recent);
  }

  /** Time since the first frame, on the clock of the movements and their traces. */
  get nowMs(): number {
    return this.clock.nowMs;
  }

  /** For how long the bar has been seen at rest. Time without frames does not count. */
  get stillForMs(): number {
    return Math.min(this.nowMs - this.restingSinceMs, this.strokes.heardForMs);
  }

  get captureIsFull(): boolean {
    return this.capture !== null && this.nowMs - this.capture.fromMs >= LAB_CAPTURE_LIMIT_MS;
  }

  /** Takes one notification, unless it is cut mid-frame. A `direction` of -1 turns the cord over. */
  feed(bytes: Uint8Array, direction: 1 | -1 = 1): void {
    const { length } = bytes;
    if (length % FRAME_BYTES !== 0) return;
    const { clock, capture } = this;
    for (let at = 0; at < length; at += FRAME_BYTES) {
      clock.add(int32At(bytes, at), int32At(bytes, at + POSITION_OFFSET) * direction);
      const movedUm = this.log.positionUm - this.restingUm;
      if (movedUm > STILL_UM || movedUm < -STILL_UM) {
        this.restingUm += movedUm;
        this.restingSinceMs = clock.nowMs;
      }
    }
    if (capture && clock.nowMs - capture.fromMs > LAB_CAPTURE_LIMIT_MS) {
      capture.full ??= this.takeSamples(capture.fromMs);
    }
  }

  /** The link dropped: a movement under way is lost, and the clock and position may restart. */
  interrupt(): void {
    if (!this.clock.hasStarted) return;
    this.clock.interrupt();
    this.log.interrupt();
    this.strokes.abandon();
    this.builder.forgetAll();
  }

  /** The next movement will not extend an earlier one. */
  beginSet(): void {
    this.builder.forgetLift();
  }

  /** Keeps every sample from now on, and reports no movement, until `stopCapture`. */
  startCapture(): void {
    const fromMs = this.clock.hasStarted ? this.nowMs + 1 : 0;
    this.capture = { fromMs, full: null };
    this.log.keepFromMs = fromMs;
  }

  stopCapture(): { trace: Trace; movement: Movement | null } {
    const trace = this.capture?.full ?? this.takeSamples(this.capture?.fromMs ?? Infinity);
    this.capture = null;
    return { trace, movement: largestMovementIn(trace) };
  }

  private takeSamples(startMs: number): Trace {
    this.log.keepFromMs = Infinity;
    return cut(this.log.all(), { startMs, endMs: startMs + LAB_CAPTURE_LIMIT_MS });
  }
}
