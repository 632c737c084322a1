export { LAB_CAPTURE_LIMIT_MS } from './capture';
export { judgeMovements, looksLikeRepetition } from './counting/judge';
export { curvesOf } from './curves';
export { FRAME_BYTES } from './stream/frames';
export { MovementTracker } from './tracker';
export type * from './types';

/** Raised whenever a change to the method would give other figures for the same samples. */
export const METHOD_VERSION = 1;
