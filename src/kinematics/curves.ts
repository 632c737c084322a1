import type { Curves, Measures, Trace } from './types';

interface Phase {
  startMs: number;
  endMs: number;
}

export function curvesOf(trace: Trace, phase: Phase): Curves {
  const last = trace.tMs.length - 1;
  const at = (place: number): number => Math.max(0, Math.min(last, place));
  const timeS = Float64Array.from(trace.tMs, (tMs) => (tMs - phase.startMs) / 1000);
  const origin = trace.posUm[at(timeS.findIndex((time) => time >= 0))]!;
  const positionM = timeS.map(
    (_, i) => [-2, -1, 0, 1, 2].reduce((sum, k) => sum + trace.posUm[at(i + k)]! - origin, 0) / 5e6,
  );
  const slope = (of: Float64Array): Float64Array =>
    of.map(
      (_, i) => (of[at(i + 1)]! - of[at(i - 1)]!) / (timeS[at(i + 1)]! - timeS[at(i - 1)]! || 1),
    );
  const velocityMs = slope(positionM);
  const accelMs2 = slope(velocityMs);
  const forceNPerKg = accelMs2.map((a) => a + 9.81);
  const powerWPerKg = forceNPerKg.map((force, i) => force * velocityMs[i]!);
  return { timeS, positionM, velocityMs, accelMs2, forceNPerKg, powerWPerKg };
}

export function measure(trace: Trace, phase: Phase, distanceM: number): Measures {
  const curves = curvesOf(trace, phase);
  const durationS = (phase.endMs - phase.startMs) / 1000;
  const peak = (of: Float64Array): number =>
    of.reduce((best, value, i) => (curves.timeS[i]! >= 0 ? Math.max(best, value) : best), 0);
  const meanVelMs = distanceM / durationS;
  return {
    meanVelMs,
    meanPropVelMs: meanVelMs,
    peakVelMs: peak(curves.velocityMs),
    peakAccelMs2: peak(curves.accelMs2),
    distanceM,
    durationS,
    propulsiveDurationS: durationS,
    meanPowerWPerKg: meanVelMs * 9.81,
    peakPowerWPerKg: peak(curves.powerWPerKg),
    meanForceNPerKg: 9.81,
  };
}
