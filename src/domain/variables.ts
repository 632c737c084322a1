import type { Repetition } from './records';

export interface Variable<Value = number> {
  key: string;
  label: string;
  /** Always SI. */
  unit: string;
  /** How many decimals the screens show. */
  decimals: number;
  read(rep: Repetition): Value;
}

type NumberKey<T> = { [Key in keyof T]: T[Key] extends number ? Key : never }[keyof T];
type Lowering = NonNullable<Repetition['lowering']>;

function ofLift<Key extends NumberKey<Repetition>>(
  key: Key,
  label: string,
  unit: string,
  decimals: number,
): Variable & { key: Key } {
  return { key, label, unit, decimals, read: (rep) => rep[key] };
}

function ofLowering<Key extends keyof Lowering>(
  key: Key,
  label: string,
  unit: string,
  decimals: number,
): Variable<number | null> & { key: `lowering.${Key}` } {
  const read = (rep: Repetition): number | null => rep.lowering?.[key] ?? null;
  return { key: `lowering.${key}`, label, unit, decimals, read };
}

/** The variables of the concentric phase, in the order that screens and exports give them. */
export const LIFT_VARIABLES = [
  ofLift('meanVelMs', 'Mean velocity', 'm/s', 2),
  ofLift('meanPropVelMs', 'Mean propulsive velocity', 'm/s', 2),
  ofLift('peakVelMs', 'Peak velocity', 'm/s', 2),
  ofLift('meanPowerW', 'Mean power', 'W', 0),
  ofLift('peakPowerW', 'Peak power', 'W', 0),
  ofLift('meanForceN', 'Mean force', 'N', 0),
  ofLift('peakAccelMs2', 'Peak acceleration', 'm/s²', 1),
  ofLift('distanceM', 'Distance', 'm', 2),
  ofLift('durationS', 'Duration', 's', 2),
  ofLift('propulsiveDurationS', 'Propulsive duration', 's', 2),
] as const;

/** These read as null for a lift with no lowering before it. */
export const LOWERING_VARIABLES = [
  ofLowering('durationS', 'Lowering duration', 's', 2),
  ofLowering('meanVelMs', 'Mean lowering velocity', 'm/s', 2),
  ofLowering('pauseS', 'Pause before the lift', 's', 2),
] as const;
