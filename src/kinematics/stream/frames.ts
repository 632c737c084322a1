/** A frame is a uint32 time in ms, then an int32 position in µm, both little-endian. */
export const FRAME_BYTES = 8;
export const POSITION_OFFSET = 4;

/** Reads without a DataView, which would have to be made anew for every notification. */
export function int32At(bytes: Uint8Array, at: number): number {
  return bytes[at]! | (bytes[at + 1]! << 8) | (bytes[at + 2]! << 16) | (bytes[at + 3]! << 24);
}
