import { MovementTracker, type Movement } from '@/kinematics';
import { pause, repetition, sample, seeded, sequence, toFrames } from '../lifts';
import { EXERCISES, type Lift } from './squad';

export const SAMPLE_RATE_HZ = 100;

export type Measure = (lift: Lift, mpvMs: number) => Movement;

/**
 * Simulates a repetition and measures it with the app's own tracker. Repetitions within 0.01 m/s
 * of each other share one movement, which keeps thousands of them quick to make.
 */
export function createMeasure(): Measure {
  const measured = new Map<string, Movement>();
  return (lift, mpvMs) => {
    const hundredths = Math.round(mpvMs * 100);
    const key = `${lift} ${hundredths}`;
    const movement = measured.get(key) ?? track(lift, hundredths);
    measured.set(key, movement);
    return movement;
  };
}

function track(lift: Lift, hundredths: number): Movement {
  const { rangeM, lowerFirst } = EXERCISES[lift];
  const mpvMs = hundredths / 100;
  const distanceM = rangeM * seeded(hundredths)(0.97, 1.03);
  const motion = sequence(pause(0.4), repetition({ mpvMs, distanceM, lowerFirst }), pause(0.6));
  const movements: Movement[] = [];
  new MovementTracker((movement) => movements.push(movement)).feed(
    toFrames(sample(motion, { rateHz: SAMPLE_RATE_HZ, stepUm: 10 })),
  );
  const movement = movements.at(-1);
  if (!movement) throw new Error(`The tracker found no ${lift} at ${mpvMs} m/s.`);
  return movement;
}
