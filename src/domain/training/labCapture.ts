import type { Measures, Movement, Trace } from '@/kinematics';

/** A shorter rise is more likely a slack cord than a lift. */
const WARN_UNDER_M = 0.05;

const NO_MEASURES: Measures = {
  meanVelMs: 0,
  meanPropVelMs: 0,
  peakVelMs: 0,
  peakAccelMs2: 0,
  distanceM: 0,
  durationS: 0,
  propulsiveDurationS: 0,
  meanPowerWPerKg: 0,
  peakPowerWPerKg: 0,
  meanForceNPerKg: 0,
};

/** Stands for a capture in which the bar never rose, so that its samples are still kept. */
export function stillMovement(trace: Trace): Movement {
  const atMs = trace.tMs[0] ?? 0;
  return {
    startMs: atMs,
    endMs: atMs,
    measures: NO_MEASURES,
    lowering: null,
    hasGap: false,
    extendsPrevious: false,
    trace,
  };
}

export function captureWarning(movement: Movement | null): string | null {
  if (!movement) return 'The bar did not rise, so this capture is stored as discarded.';
  if (movement.measures.distanceM < WARN_UNDER_M)
    return `The bar rose less than ${WARN_UNDER_M} m. Check the cord.`;
  return null;
}
