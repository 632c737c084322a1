import type { Measures } from '@/kinematics';
import type { Motion } from './motion';

// The definitions are restated here, so that the answers owe nothing to the code they test.
const GRAVITY_MS2 = 9.81;
const START_VELOCITY_MS = 0.05;

/** The curve is walked in steps, and each edge is then found within its step by halving. */
const STEP_S = 0.001;
const HALVINGS = 12;
const NUDGE_S = 0.00001;

export interface Answer extends Measures {
  startMs: number;
  endMs: number;
  /** The hardest braking, as a positive number. Near 9.81 the propulsive phase is a toss-up. */
  brakingMs2: number;
}

/** The first time from `fromS` at which something holds, or `toS` if it never does. */
function firstTime(fromS: number, toS: number, holds: (timeS: number) => boolean): number {
  let timeS = fromS;
  while (timeS < toS && !holds(timeS)) timeS += STEP_S;
  if (timeS >= toS) return toS;
  for (let round = 1; round <= HALVINGS; round += 1) {
    const earlierS = timeS - STEP_S / 2 ** round;
    if (earlierS >= fromS && holds(earlierS)) timeS = earlierS;
  }
  return timeS;
}

/** The true variables of a motion's first rise, worked out on its noise-free curve. */
export function answerOf({ positionAt: at, durationS: lastS }: Motion): Answer {
  const velocityAt = (timeS: number): number => (at(timeS + NUDGE_S) - at(timeS)) / NUDGE_S;
  const accelAt = (timeS: number): number =>
    (velocityAt(timeS + NUDGE_S) - velocityAt(timeS)) / NUDGE_S;
  const startS = firstTime(0, lastS, (timeS) => velocityAt(timeS) > START_VELOCITY_MS);
  const endS = firstTime(startS, lastS, (timeS) => velocityAt(timeS) <= 0);
  const durationS = endS - startS;

  const peak = { atS: startS, velocity: 0, accel: 0, power: 0, braking: 0 };
  const steps = Math.ceil(durationS / STEP_S);
  let meanPowerWPerKg = 0;
  let meanForceNPerKg = 0;
  for (let step = 0.5; step < steps; step += 1) {
    const timeS = startS + (durationS * step) / steps;
    const velocity = velocityAt(timeS);
    const accel = accelAt(timeS);
    const force = accel + GRAVITY_MS2;
    if (velocity > peak.velocity) peak.atS = timeS;
    peak.velocity = Math.max(peak.velocity, velocity);
    peak.accel = Math.max(peak.accel, accel);
    peak.braking = Math.max(peak.braking, -accel);
    peak.power = Math.max(peak.power, force * velocity);
    meanPowerWPerKg += (force * velocity) / steps;
    meanForceNPerKg += force / steps;
  }

  const brakes = (timeS: number): boolean => accelAt(timeS) < -GRAVITY_MS2;
  const pushedToS = peak.braking > GRAVITY_MS2 ? firstTime(peak.atS, endS, brakes) : endS;
  const distanceM = at(endS) - at(startS);
  return {
    startMs: startS * 1000,
    endMs: endS * 1000,
    brakingMs2: peak.braking,
    meanVelMs: distanceM / durationS,
    meanPropVelMs: (at(pushedToS) - at(startS)) / (pushedToS - startS),
    peakVelMs: peak.velocity,
    peakAccelMs2: peak.accel,
    distanceM,
    durationS,
    propulsiveDurationS: pushedToS - startS,
    meanPowerWPerKg,
    peakPowerWPerKg: peak.power,
    meanForceNPerKg,
  };
}
