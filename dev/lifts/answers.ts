import type { Measures } from '@/kinematics';
import type { Motion } from './motion';

// The definitions are restated here, so that the answers owe nothing to the code they test.
const GRAVITY_MS2 = 9.81;
const START_VELOCITY_MS = 0.05;
const STEP_S = 0.0001;

export interface Answer extends Measures {
  startMs: number;
  endMs: number;
  /** The hardest braking, as a positive number. Near 9.81 the propulsive phase is a toss-up. */
  brakingMs2: number;
}

/** The true variables of a motion that is one rise, worked out on its noise-free curve. */
export function answerOf(rise: Motion): Answer {
  const at = (step: number): number => rise.positionAt(step * STEP_S);
  const velocity = (step: number): number => (at(step + 1) - at(step)) / STEP_S;
  const end = Math.floor(rise.durationS / STEP_S);
  let start = 0;
  while (start < end && velocity(start) <= START_VELOCITY_MS) start += 1;

  const peak = { velocity: 0, acceleration: 0, power: 0, braking: 0 };
  let propulsiveEnd = end;
  let work = 0;
  let impulse = 0;
  for (let step = start, now = velocity(start); step < end; step += 1) {
    const next = step + 1 < end ? velocity(step + 1) : now;
    const acceleration = (next - now) / STEP_S;
    const force = acceleration + GRAVITY_MS2;
    if (now > peak.velocity) propulsiveEnd = end;
    else if (force < 0) propulsiveEnd = Math.min(propulsiveEnd, step + 1);
    peak.velocity = Math.max(peak.velocity, now);
    peak.acceleration = Math.max(peak.acceleration, acceleration);
    peak.braking = Math.max(peak.braking, -acceleration);
    peak.power = Math.max(peak.power, force * now);
    work += force * now * STEP_S;
    impulse += force * STEP_S;
    now = next;
  }

  const durationS = (end - start) * STEP_S;
  const propulsiveDurationS = (propulsiveEnd - start) * STEP_S;
  return {
    startMs: start * STEP_S * 1000,
    endMs: end * STEP_S * 1000,
    brakingMs2: peak.braking,
    meanVelMs: (at(end) - at(start)) / durationS,
    meanPropVelMs: (at(propulsiveEnd) - at(start)) / propulsiveDurationS,
    peakVelMs: peak.velocity,
    peakAccelMs2: peak.acceleration,
    distanceM: at(end) - at(start),
    durationS,
    propulsiveDurationS,
    meanPowerWPerKg: work / durationS,
    peakPowerWPerKg: peak.power,
    meanForceNPerKg: impulse / durationS,
  };
}
