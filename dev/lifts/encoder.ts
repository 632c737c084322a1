import { FRAME_BYTES, type Trace } from '@/kinematics';
import type { Motion } from './motion';
import { gaussian, seeded } from './random';

export interface EncoderOptions {
  /** 100 unless given. */
  rateHz?: number;
  /** The smallest step that the encoder reports. 1 unless given. */
  stepUm?: number;
  /** Standard deviation of the noise on each position. */
  noiseUm?: number;
  /** The share of frames that never arrive. */
  lossShare?: number;
  /** The encoder's clock and position at the first sample. */
  startMs?: number;
  startUm?: number;
  seed?: number;
}

/** What an encoder reports of a motion: whole milliseconds, and positions in whole steps. */
export function sample(motion: Motion, options: EncoderOptions = {}): Trace {
  const { rateHz = 100, stepUm = 1, noiseUm = 0, lossShare = 0 } = options;
  const { startMs = 0, startUm = 0, seed = 1 } = options;
  const draw = seeded(seed);
  const tMs: number[] = [];
  const posUm: number[] = [];
  for (let tick = 0; tick <= Math.ceil(motion.durationS * rateHz); tick += 1) {
    if (tick > 0 && draw() < lossShare) continue;
    const trueUm = startUm + motion.positionAt(Math.min(tick / rateHz, motion.durationS)) * 1e6;
    tMs.push(Math.floor(startMs + (tick * 1000) / rateHz));
    posUm.push(Math.round((trueUm + (noiseUm && noiseUm * gaussian(draw))) / stepUm) * stepUm);
  }
  return { tMs: Int32Array.from(tMs), posUm: Int32Array.from(posUm) };
}

/** The bytes that an encoder sends for these samples, one frame after another. */
export function toFrames({ tMs, posUm }: Trace): Uint8Array {
  const view = new DataView(new ArrayBuffer(tMs.length * FRAME_BYTES));
  tMs.forEach((stamp, place) => {
    view.setUint32(place * FRAME_BYTES, stamp, true);
    view.setInt32(place * FRAME_BYTES + 4, posUm[place]!, true);
  });
  return new Uint8Array(view.buffer);
}
