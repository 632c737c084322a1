import { countBefore } from '../trace';
import type { Trace } from '../types';
import { vet } from './glitches';

/** Longer than the slowest lowering, the wait after it and the slowest lift together. */
const MEMORY_MS = 40_000;

/** Twice what 2000 Hz needs. It bounds the log when an encoder's clock is stuck. */
const MOST_PER_STAMP = 4;

const FIRST_CAPACITY = 4096;

interface SampleReader {
  read: (tMs: Int32Array, posUm: Int32Array, at: number) => void;
}

/** The recent samples in time order, without repeats or glitches. Each is handed on once vetted. */
export class SampleLog {
  /** Samples from this time on are kept, however old they get. */
  keepFromMs = Infinity;
  /** The last position to be vetted, from the encoder's own zero. */
  positionUm = 0;
  private tMs: Int32Array = new Int32Array(FIRST_CAPACITY);
  private posUm: Int32Array = new Int32Array(FIRST_CAPACITY);
  private count = 0;
  private vettedCount = 0;
  private lastCameLate = false;
  /** The sum of the encoder's re-zeroings, taken out so that the bar's path stays unbroken. */
  private shiftUm = 0;

  constructor(private readonly reader: SampleReader) {}

  /** A view of every sample, good until the next is added. */
  all(): Trace {
    return { tMs: this.tMs.subarray(0, this.count), posUm: this.posUm.subarray(0, this.count) };
  }

  /** The newest sample will have no successor to vouch for it, so it is not handed on. */
  interrupt(): void {
    this.vettedCount = this.count;
  }

  add(timeMs: number, encoderUm: number): void {
    if (this.count === this.tMs.length) this.makeRoom();
    const { tMs, posUm, count } = this;
    const positionUm = encoderUm - this.shiftUm;
    if (count === 0 || timeMs > tMs[count - 1]!) {
      tMs[count] = timeMs;
      posUm[count] = positionUm;
      this.count = count + 1;
      this.lastCameLate = false;
    } else this.insert(timeMs, positionUm);

    while (this.vettedCount < this.count - 1) {
      const at = this.vettedCount;
      const finding = vet(tMs, posUm, at, this.count);
      if (finding.kind === 'unclear') return;
      if (finding.kind === 'spike') {
        this.moveTail(at + 1, at);
        continue;
      }
      if (finding.kind === 'shift') this.unshift(at, finding.byUm);
      this.vettedCount = at + 1;
      this.positionUm = posUm[at]! + this.shiftUm;
      this.reader.read(tMs, posUm, at);
    }
  }

  /** Puts a sample that is late, or shares its stamp, in its place, unless it is a repeat. */
  private insert(timeMs: number, positionUm: number): void {
    const { tMs, posUm, count } = this;
    let at = count;
    while (at > 0 && tMs[at - 1]! > timeMs) at -= 1;
    let first = at;
    while (first > 0 && tMs[first - 1] === timeMs) first -= 1;

    const isResent = at < count || this.lastCameLate;
    this.lastCameLate = at < count;
    if (first < at) {
      // Only an encoder that fills every millisecond has two samples to one stamp.
      const fillsEveryMs =
        first < 2 || tMs[first - 1]! - tMs[first - 2]! <= 1 || tMs[first - 1] === timeMs - 1;
      if (!fillsEveryMs || at - first >= MOST_PER_STAMP) return;
      if (isResent && posUm.subarray(first, at).includes(positionUm)) return;
    }
    this.moveTail(at, at + 1);
    tMs[at] = timeMs;
    posUm[at] = positionUm;
    if (at < this.vettedCount) this.vettedCount = at;
  }

  private unshift(from: number, byUm: number): void {
    this.shiftUm += byUm;
    for (let at = from; at < this.count; at += 1) this.posUm[at]! -= byUm;
  }

  private moveTail(from: number, to: number): void {
    if (from < this.count) {
      this.tMs.copyWithin(to, from, this.count);
      this.posUm.copyWithin(to, from, this.count);
    }
    this.count += to - from;
  }

  private makeRoom(): void {
    const oldestMs = Math.min(this.keepFromMs, this.tMs[this.vettedCount - 1]! - MEMORY_MS);
    const forgotten = countBefore(this.tMs, oldestMs);
    this.count -= forgotten;
    this.vettedCount -= forgotten;
    const renewed = (column: Int32Array): Int32Array => {
      const roomier = new Int32Array(Math.max(FIRST_CAPACITY, 2 * this.count));
      roomier.set(column.subarray(forgotten));
      return roomier;
    };
    this.tMs = renewed(this.tMs);
    this.posUm = renewed(this.posUm);
  }
}
