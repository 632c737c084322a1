import type { Settings } from './records';

export type MassUnit = Settings['massUnit'];

const KG_PER_UNIT: Record<MassUnit, number> = { kg: 1, lb: 0.45359237 };

/** The smallest usual change of load: one small plate on each side. */
export const PLATE_STEP: Record<MassUnit, number> = { kg: 2.5, lb: 5 };

/** Not rounded, so that a mass entered in pounds reads back exactly as it was typed. */
export function toKg(mass: number, unit: MassUnit): number {
  return mass * KG_PER_UNIT[unit];
}

export function fromKg(kg: number, unit: MassUnit, decimals = 2): number {
  return Number((kg / KG_PER_UNIT[unit]).toFixed(decimals));
}

export function formatMass(kg: number, unit: MassUnit, decimals = 1): string {
  return `${fromKg(kg, unit, decimals)} ${unit}`;
}
