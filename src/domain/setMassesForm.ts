import { z } from 'zod';
import { bodyMassField, loadField, optionalField, unlessUntouched } from './fields';
import type { LiftSet } from './records';
import { fromKg, type MassUnit } from './units';

type Masses = Pick<LiftSet, 'loadKg' | 'bodyMassKg'>;
type MassTexts = Record<keyof Masses, string>;

/** The form that corrects a set's load and body mass. */
export function setMassesForm(
  { loadKg, bodyMassKg, includeBodyMass }: Masses & Pick<LiftSet, 'includeBodyMass'>,
  unit: MassUnit,
): { texts: MassTexts; schema: z.ZodType<Masses, MassTexts> } {
  const show = (kg: number | null): string => (kg === null ? '' : String(fromKg(kg, unit, 1)));
  const texts = { loadKg: show(loadKg), bodyMassKg: show(bodyMassKg) };
  const bodyMass = includeBodyMass ? bodyMassField(unit) : optionalField(bodyMassField(unit));
  return {
    texts,
    schema: z.object({
      loadKg: unlessUntouched(loadField(unit), texts.loadKg, loadKg),
      bodyMassKg: unlessUntouched(bodyMass, texts.bodyMassKg, bodyMassKg),
    }),
  };
}
