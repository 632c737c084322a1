/** Draws a number from `low` up to `high`; with no arguments, from 0 up to 1. */
export type Draw = (low?: number, high?: number) => number;

/** The same seed gives the same draws on every platform. */
export function seeded(seed: number): Draw {
  let counter = Math.imul(seed, 0x2c1b3c6d);
  return (low = 0, high = 1) => {
    counter = (counter + 0x9e3779b9) | 0;
    let bits = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return low + (((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32) * (high - low);
  };
}

export function gaussian(draw: Draw): number {
  return Math.sqrt(-2 * Math.log(1 - draw())) * Math.cos(2 * Math.PI * draw());
}
