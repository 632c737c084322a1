import { MovementTracker, type Measures, type Movement, type Trace } from '@/kinematics';
import { pause, repetition, sample, sequence, toFrames } from '../lifts';

export type Lift = Measures & Pick<Movement, 'startMs' | 'endMs' | 'lowering'> & { trace?: Trace };

const RANGE_M = 0.5;
const GRAVITY_MS2 = 9.81;

/** Figures in the proportions of a real lift, with exactly this mean propulsive velocity. */
export function plausibleLift(mpv: number): Lift {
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

/** A simulated lift, by default a squat, with its samples, as the engine measures it. */
export function measuredLift(
  mpvMs: number,
  seed: number,
  shape = { distanceM: RANGE_M, lowerFirst: true },
): Lift {
  const lift = repetition({ mpvMs, ...shape });
  const frames = toFrames(sample(sequence(pause(0.5), lift, pause(1)), { noiseUm: 20, seed }));
  const found: Movement[] = [];
  new MovementTracker((movement) => found.push(movement)).feed(frames);
  const movement = found.at(-1);
  if (!movement) throw new Error(`A lift at ${mpvMs} m/s is not a repetition.`);
  const { measures, startMs, endMs, lowering, trace } = movement;
  return { ...measures, startMs, endMs, lowering, trace };
}
