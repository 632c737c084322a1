import { measure } from './curves';
import type { Movement, Trace } from './types';

export const FRAME_BYTES = 8;
export const LAB_CAPTURE_LIMIT_MS = 300_000;

/** Turns an encoder's notifications into movements. One tracker serves a whole session. */
export class MovementTracker {
  usualRangeM: number | null = null;
  private tMs: number[] = [];
  private posUm: number[] = [];
  private stamp: number | null = null;
  private clockMs = 0;
  private periodMs = 0;
  private movedAtMs = 0;
  private riseFrom = -1;
  private capture: { from: number; best: Movement | null } | null = null;

  constructor(private readonly onMovement: (movement: Movement) => void) {}

  get positionM(): number {
    return (this.posUm[this.posUm.length - 1] ?? 0) / 1e6;
  }
  get sampleRateHz(): number {
    return this.periodMs && 1000 / this.periodMs;
  }
  get nowMs(): number {
    return this.clockMs;
  }
  get stillForMs(): number {
    return this.clockMs - this.movedAtMs;
  }

  feed(bytes: Uint8Array, direction: 1 | -1 = 1): void {
    if (bytes.length % FRAME_BYTES) return;
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    for (let at = 0; at < bytes.length; at += FRAME_BYTES) {
      this.add(view.getUint32(at, true), view.getInt32(at + 4, true) * direction);
    }
  }

  interrupt(): void {
    this.stamp = null;
    this.riseFrom = -1;
  }

  beginSet(): void {}

  startCapture(): void {
    this.capture = { from: this.tMs.length, best: null };
  }

  stopCapture(): { trace: Trace; movement: Movement | null } {
    if (this.riseFrom >= 0) this.close(this.tMs.length - 1);
    const { from, best } = this.capture ?? { from: this.tMs.length, best: null };
    this.capture = null;
    const trace = this.traceFrom(from);
    return { trace, movement: best && { ...best, trace } };
  }

  private add(stamp: number, posUm: number): void {
    const stepMs = this.stamp === null ? 0 : (stamp - this.stamp) | 0;
    if (this.stamp !== null && stepMs <= 0 && stepMs > -100) return;
    this.stamp = stamp;
    this.clockMs += Math.max(0, stepMs);
    const velocity = stepMs > 0 ? (posUm - this.positionM * 1e6) / stepMs / 1000 : 0;
    const last = this.tMs.push(this.clockMs) - 1;
    this.posUm.push(posUm);
    if (stepMs > 0) this.periodMs ||= stepMs;
    if (Math.abs(velocity) > 0.05) this.movedAtMs = this.clockMs;
    if (this.riseFrom < 0 && velocity > 0.05) this.riseFrom = last - 1;
    else if (this.riseFrom >= 0 && velocity <= 1e-6) this.close(last - 1);
  }

  private close(end: number): void {
    const start = this.riseFrom;
    this.riseFrom = -1;
    const phase = { startMs: this.tMs[start]!, endMs: this.tMs[end]! };
    const trace = this.traceFrom(Math.max(0, start - 100));
    const measures = measure(trace, phase, (this.posUm[end]! - this.posUm[start]!) / 1e6);
    const movement = {
      ...phase,
      measures,
      trace,
      lowering: null,
      hasGap: false,
      extendsPrevious: false,
    };
    const { distanceM, durationS } = measures;
    if (this.capture) {
      if (distanceM > (this.capture.best?.measures.distanceM ?? 0)) this.capture.best = movement;
    } else if (distanceM >= 0.1 && durationS >= 0.15 && durationS <= 5) this.onMovement(movement);
  }

  private traceFrom(from: number): Trace {
    return {
      tMs: Int32Array.from(this.tMs.slice(from)),
      posUm: Int32Array.from(this.posUm.slice(from)),
    };
  }
}
