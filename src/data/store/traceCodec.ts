import type { Trace } from '@/domain/records';

/*
 * A format byte, the sample count, then the times and the positions. Each column holds second
 * differences, which are small for a steady clock and a smooth lift, in blocks that are packed as
 * wide as their largest value. Sums wrap at 32 bits both ways, so any input comes back exactly.
 */
const FORMAT = 1;
const HEADER_BYTES = 5;
const BLOCK = 16;

function packColumn(column: Int32Array, out: Uint8Array, start: number): number {
  const block = new Int32Array(BLOCK);
  let [at, last, lastStep] = [start, 0, 0];
  for (let first = 0; first < column.length; first += BLOCK) {
    const size = Math.min(BLOCK, column.length - first);
    let allBits = 0;
    for (let i = 0; i < size; i++) {
      const step = (column[first + i]! - last) | 0;
      const bend = (step - lastStep) | 0;
      allBits |= block[i] = (bend << 1) ^ (bend >> 31);
      last = column[first + i]!;
      lastStep = step;
    }
    const width = (out[at++] = 32 - Math.clz32(allBits));
    for (let i = 0, bit = 0; i < size; i++) {
      for (let done = 0; done < width;) {
        const taken = Math.min(8 - (bit & 7), width - done);
        out[at + (bit >> 3)]! |= (block[i]! >>> done) << (bit & 7);
        done += taken;
        bit += taken;
      }
    }
    at += Math.ceil((size * width) / 8);
  }
  return at;
}

function unpackColumn(bytes: Uint8Array, column: Int32Array, start: number): number {
  let [at, last, step] = [start, 0, 0];
  for (let first = 0; first < column.length; first += BLOCK) {
    const size = Math.min(BLOCK, column.length - first);
    const width = bytes[at++] ?? 0;
    const mask = width === 0 ? 0 : -1 >>> (32 - width);
    for (let i = 0, bit = 0; i < size; i++, bit += width) {
      let from = at + (bit >> 3);
      let coded = bytes[from]! >> (bit & 7);
      for (let got = 8 - (bit & 7); got < width; got += 8) coded |= bytes[++from]! << got;
      coded &= mask;
      step = (step + ((coded >>> 1) ^ -(coded & 1))) | 0;
      column[first + i] = last = (last + step) | 0;
    }
    at += Math.ceil((size * width) / 8);
  }
  return at;
}

export function encodeTrace({ tMs, posUm }: Trace): Uint8Array {
  const out = new Uint8Array(HEADER_BYTES + 2 * (4 * tMs.length + Math.ceil(tMs.length / BLOCK)));
  out[0] = FORMAT;
  new DataView(out.buffer).setUint32(1, tMs.length, true);
  return out.slice(0, packColumn(posUm, out, packColumn(tMs, out, HEADER_BYTES)));
}

/** Null when the bytes are not a whole trace of this format. */
export function decodeTrace(bytes: Uint8Array): Trace | null {
  if (bytes.length < HEADER_BYTES || bytes[0] !== FORMAT) return null;
  const count = new DataView(bytes.buffer, bytes.byteOffset).getUint32(1, true);
  if (count > bytes.length * BLOCK) return null;
  const trace = { tMs: new Int32Array(count), posUm: new Int32Array(count) };
  const end = unpackColumn(bytes, trace.posUm, unpackColumn(bytes, trace.tMs, HEADER_BYTES));
  return end === bytes.length ? trace : null;
}
