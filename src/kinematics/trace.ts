import type { Trace } from './types';

/** A stretch of time on a trace's clock, both ends included. */
export interface Span {
  startMs: number;
  endMs: number;
}

/** How many of these ascending times are earlier than `timeMs`. */
export function countBefore(times: ArrayLike<number>, timeMs: number): number {
  let low = 0;
  let high = times.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (times[middle]! < timeMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A copy of the samples within a span. */
export function cut({ tMs, posUm }: Trace, { startMs, endMs }: Span): Trace {
  const from = countBefore(tMs, startMs);
  const to = countBefore(tMs, Math.floor(endMs) + 1);
  return { tMs: tMs.slice(from, to), posUm: posUm.slice(from, to) };
}

export function concatenate(first: Trace, second: Trace): Trace {
  const column = (name: keyof Trace): Int32Array => {
    const both = new Int32Array(first[name].length + second[name].length);
    both.set(first[name]);
    both.set(second[name], first[name].length);
    return both;
  };
  return { tMs: column('tMs'), posUm: column('posUm') };
}
