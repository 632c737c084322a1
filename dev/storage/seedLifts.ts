import type { Measures, Movement } from '@/kinematics/types';

type LiftFigures = Measures & Pick<Movement, 'startMs' | 'endMs' | 'lowering'>;

const RANGE_M = 0.5;
const GRAVITY_MS2 = 9.81;

/** Figures in the proportions of a real lift, with exactly this mean propulsive velocity. */
export function plausibleLift(mpv: number): LiftFigures {
  const meanVelMs = mpv * 0.95;
  const durationS = RANGE_M / meanVelMs;
  return {
    startMs: 1500,
    endMs: 1500 + durationS * 1000,
    meanVelMs,
    meanPropVelMs: mpv,
    peakVelMs: mpv * 1.6,
    peakAccelMs2: 1 + mpv * 6,
    distanceM: RANGE_M,
    durationS,
    propulsiveDurationS: durationS * 0.9,
    meanPowerWPerKg: GRAVITY_MS2 * meanVelMs,
    peakPowerWPerKg: GRAVITY_MS2 * mpv * 1.9,
    meanForceNPerKg: GRAVITY_MS2,
    lowering: { distanceM: RANGE_M, durationS: 1, meanVelMs: RANGE_M, pauseS: 0.2 },
  };
}
