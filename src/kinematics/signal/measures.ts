import { GRAVITY_MS2, START_VELOCITY_MS } from '../definitions';
import type { Measures } from '../types';
import { sharpenReadings } from './coarseSteps';
import { FEWEST_READINGS } from './condition';
import { type Motion, motionOf } from './derivatives';
import { crossingBefore, GRID_MS, nodeAt, valueAt } from './grid';
import { lowPass } from './lowPass';
import type { Phase } from './phase';
import { readingsWithin } from './readings';
import { wideSmoothing } from './smoothing';

/** The motion within a phase, smoothed for its peaks. The fit sees nothing beyond a corner. */
export function motionDuring({ signal, curve, start, end }: Phase): Motion {
  // The first curve rings beside a dead edge, and is then no guide for sharpening.
  const rings = start.kind === 'dead' || end.kind === 'dead';
  const readings = readingsWithin(
    rings ? signal.readings : sharpenReadings(signal, curve),
    start.kind === 'smooth' ? 0 : start.timeMs + GRID_MS,
    end.kind === 'smooth' ? Infinity : end.timeMs - GRID_MS,
  );
  if (readings.timeMs.length < FEWEST_READINGS) return motionOf(curve);
  return motionOf(lowPass(readings, wideSmoothing(signal, start, end)));
}

export function measuresOf(phase: Phase): Measures {
  const { start, end, distanceM } = phase;
  const { positionM, velocityMs, accelMs2 } = motionDuring(phase);
  const firstNode = Math.ceil(nodeAt(start.timeMs));
  const lastNode = Math.floor(nodeAt(end.timeMs));

  let fastest = firstNode;
  let peakAccelMs2 = 0;
  let peakPowerWPerKg = 0;
  for (let node = firstNode; node <= lastNode; node += 1) {
    const velocity = velocityMs[node]!;
    const accel = accelMs2[node]!;
    const power = (accel + GRAVITY_MS2) * velocity;
    if (velocity > velocityMs[fastest]!) fastest = node;
    if (accel > peakAccelMs2) peakAccelMs2 = accel;
    if (power > peakPowerWPerKg) peakPowerWPerKg = power;
  }

  let braking = fastest + 1;
  while (braking <= lastNode && accelMs2[braking]! >= -GRAVITY_MS2) braking += 1;
  const brakes = braking <= lastNode;
  const pushedToMs = brakes ? crossingBefore(accelMs2, braking, -GRAVITY_MS2) : end.timeMs;
  const pushedToM = brakes ? valueAt(positionM, pushedToMs) : end.positionM;

  const durationS = (end.timeMs - start.timeMs) / 1000;
  const propulsiveDurationS = (pushedToMs - start.timeMs) / 1000;
  return {
    meanVelMs: distanceM / durationS,
    meanPropVelMs: (pushedToM - start.positionM) / propulsiveDurationS,
    peakVelMs: velocityMs[fastest]!,
    peakAccelMs2,
    distanceM,
    durationS,
    propulsiveDurationS,
    // The means of F·v and of F integrate exactly, since the velocities at both edges are known.
    meanPowerWPerKg: (GRAVITY_MS2 * distanceM - START_VELOCITY_MS ** 2 / 2) / durationS,
    peakPowerWPerKg,
    meanForceNPerKg: GRAVITY_MS2 - START_VELOCITY_MS / durationS,
  };
}
