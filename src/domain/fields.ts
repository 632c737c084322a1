import { z } from 'zod';
import { LIMITS, type Bounds } from './records';
import { fromKg, toKg, type MassUnit } from './units';

const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,200" is 1.2 to some people and 1200 to others. */
const GROUPED = /^[1-9]\d{0,2}[.,]\d{3}$/;
const LOAD_STEP = 0.5;

/** Reads a number typed with a decimal point or comma. Anything else is null. */
export function parseDecimal(text: string): number | null {
  const plain = text.normalize('NFKC').trim();
  return DECIMAL.test(plain) ? Number(plain.replace(',', '.')) : null;
}

interface NumberRule extends Bounds {
  unit?: string;
  whole?: boolean;
}

/** A form field's text, checked and turned into a number. */
export function numberField({ min, max, unit, whole }: NumberRule): z.ZodType<number, string> {
  const wanted = `Enter a ${whole ? 'whole ' : ''}number from ${min} to ${max}${unit ? ` ${unit}` : ''}.`;
  return z.string().transform((text, context) => {
    const value = parseDecimal(text);
    if (max >= 1000 && GROUPED.test(text.trim())) {
      context.addIssue('Leave out the thousands separator.');
    } else if (value === null || value < min || value > max || (whole && value % 1 !== 0)) {
      context.addIssue(wanted);
    }
    return value ?? z.NEVER;
  });
}

/** Lets a field be left empty, which reads as null. */
export function optionalField<T>(field: z.ZodType<T, string>): z.ZodType<T | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(field.nullable());
}

/** A field left as it was keeps the stored mass, which the shown unit may only approximate. */
export function unlessUntouched<T>(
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

function massInUnit(kg: Bounds, unit: MassUnit): z.ZodType<number, string> {
  const min = Math.ceil(fromKg(kg.min, unit) * 10) / 10;
  const max = Math.floor(fromKg(kg.max, unit) * 10) / 10;
  return numberField({ min, max, unit });
}

/** A body mass typed in the user's unit, as kilograms. */
export function bodyMassField(unit: MassUnit): z.ZodType<number, string> {
  return massInUnit(LIMITS.bodyMassKg, unit).transform((mass) => toKg(mass, unit));
}

/** A load typed in the user's unit, as kilograms. */
export function loadField(unit: MassUnit): z.ZodType<number, string> {
  return massInUnit(LIMITS.loadKg, unit)
    .refine((load) => load % LOAD_STEP === 0, `Use steps of ${LOAD_STEP} ${unit}.`)
    .transform((load) => toKg(load, unit));
}

/** A stored load as text that `loadField` accepts, even if it was entered in the other unit. */
export function loadText(kg: number, unit: MassUnit): string {
  const steps = Math.round(fromKg(kg, unit) / LOAD_STEP);
  const mostSteps = Math.floor(fromKg(LIMITS.loadKg.max, unit) / LOAD_STEP);
  return String(Math.min(steps, mostSteps) * LOAD_STEP);
}

export const nameField = z
  .string()
  .transform((text) =>
    text
      .normalize('NFC')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim(),
  )
  .pipe(
    z
      .string()
      .min(LIMITS.nameLength.min, 'Enter a name.')
      .max(LIMITS.nameLength.max, `Use at most ${LIMITS.nameLength.max} characters.`),
  );

export const notesField = z
  .string()
  .max(LIMITS.notesLength.max, `Use at most ${LIMITS.notesLength.max} characters.`);
