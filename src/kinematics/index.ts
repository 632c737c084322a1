export { curvesOf } from './curves';
export { judgeMovements, looksLikeRepetition } from './judge';
export { FRAME_BYTES, LAB_CAPTURE_LIMIT_MS, MovementTracker } from './tracker';
export type * from './types';

/** Raised whenever a change to the method would give other figures for the same samples. */
export const METHOD_VERSION = 1;
