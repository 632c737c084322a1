/** Encoder samples in time order. Times are whole ms on a clock that never wraps or restarts. */
export interface Trace {
  tMs: Int32Array;
  posUm: Int32Array;
}

/** The variables of one concentric phase. Force and power are for one kilogram of moving mass. */
export interface Measures {
  meanVelMs: number;
  meanPropVelMs: number;
  peakVelMs: number;
  peakAccelMs2: number;
  distanceM: number;
  durationS: number;
  propulsiveDurationS: number;
  meanPowerWPerKg: number;
  peakPowerWPerKg: number;
  meanForceNPerKg: number;
}

/** The descent before a lift, and the wait between the two. All values are positive. */
export interface Lowering {
  distanceM: number;
  durationS: number;
  meanVelMs: number;
  pauseS: number;
}

/** One upward movement of the bar. `startMs` and `endMs` bound it on the trace's clock. */
export interface Movement {
  startMs: number;
  endMs: number;
  measures: Measures;
  lowering: Lowering | null;
  /** Frames were missing for longer than can be filled, so the figures are uncertain. */
  hasGap: boolean;
  /** A stalled lift went on: this movement covers the previous one and takes its place. */
  extendsPrevious: boolean;
  /** The raw samples, from before the lowering to a little after the lift. */
  trace: Trace;
}

/** Why a movement is not a repetition: it is far shorter or longer than the usual range. */
export type StrayReason = 'short' | 'long';

export interface Verdict {
  stray: StrayReason | null;
  /** False while later movements could well overturn this verdict. */
  settled: boolean;
}

/** A movement's conditioned signals on an even time grid, for drawing. */
export interface Curves {
  /** Seconds from the start of the concentric phase; negative during the lowering. */
  timeS: Float64Array;
  /** Metres above the position at the start of the concentric phase. */
  positionM: Float64Array;
  velocityMs: Float64Array;
  accelMs2: Float64Array;
  forceNPerKg: Float64Array;
  powerWPerKg: Float64Array;
}
