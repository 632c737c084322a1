// The definitions that every figure rests on. Other thresholds stand in the stage that uses them.

export const GRAVITY_MS2 = 9.81;

/** A concentric phase starts when the bar rises faster than this. */
export const START_VELOCITY_MS = 0.05;

/** A bar that is held at lockout drifts more slowly than this, and has stopped. */
export const CREEP_VELOCITY_MS = 0.02;

/** Automatic mode ignores a movement that is shorter, briefer or slower than these. */
export const MIN_DISTANCE_M = 0.1;
export const MIN_DURATION_MS = 150;
export const MAX_DURATION_MS = 5000;
