import { z } from 'zod';
import { bodyMassField, loadField, optionalField } from './fields';
import type { LiftSet } from './records';
import { fromKg, type MassUnit } from './units';

type Masses = Pick<LiftSet, 'loadKg' | 'bodyMassKg'>;
type MassTexts = Record<keyof Masses, string>;

/** A field left as it was keeps the stored mass, which the shown unit may only approximate. */
function unlessUntouched<T>(
  field: z.ZodType<T, string>,
  shown: string,
  stored: T,
): z.ZodType<T, string> {
  return z.string().transform((text, context) => {
    if (text === shown) return stored;
    const read = field.safeParse(text);
    if (read.success) return read.data;
    for (const { message } of read.error.issues) context.addIssue(message);
    return z.NEVER;
  });
}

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
