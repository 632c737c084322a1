import { median } from 'simple-statistics';
import { parseDecimal } from '../../fields';
import { LIMITS } from '../../records';
import { formatMass, toKg, type MassUnit } from '../../units';
import { unitNamed } from './headings';
import { quote, Unreadable } from './text';

const NUMBER_AND_UNIT = /^'?([+-]?[\d.,]+)(e[+-]?\d+)?\s*([a-z#]*)\.?$/;
const STONES = /^(\d{1,2})\s*(?:st|stone)(?:\s*(\d{1,2})\s*(?:lbs?)?)?$/;
const POUNDS_IN_STONE = 14;
/** A squad's middle body mass is under this number in kilograms, and over it in pounds. */
const UNIT_DIVIDE = 110;
const LONGEST_MASS = 30;

/** A cell's number, and its unit if the cell names one. Null if it is no mass. */
export function parseMass(cell: string): { amount: number; unit?: MassUnit } | null {
  if (cell.length > LONGEST_MASS) return null;
  const text = cell.normalize('NFKC').toLowerCase();
  const [, stones, pounds = 0] = STONES.exec(text) ?? [];
  if (stones) return { amount: Number(stones) * POUNDS_IN_STONE + Number(pounds), unit: 'lb' };

  const [, digits = '', exponent = '', word = ''] = NUMBER_AND_UNIT.exec(text) ?? [];
  const amount = parseDecimal(digits);
  const unit = unitNamed(word);
  return amount === null || (word && !unit)
    ? null
    : { amount: Number(`${amount}${exponent}`), unit };
}

/** The unit in which these numbers would be an ordinary squad. */
export function usualUnit(amounts: number[]): MassUnit {
  return median(amounts) < UNIT_DIVIDE ? 'kg' : 'lb';
}

/** Null for a bare number in a column that has no unit. */
export function readBodyMassKg(cell: string, columnUnit: MassUnit | undefined): number | null {
  const mass = parseMass(cell);
  if (!mass) throw new Unreadable(`The body mass ${quote(cell)} is not a number in kg or lb.`);
  const unit = mass.unit ?? columnUnit;
  if (!unit) return null;
  const kg = toKg(mass.amount, unit);
  const { min, max } = LIMITS.bodyMassKg;
  if (!(kg >= min && kg <= max)) {
    throw new Unreadable(
      `The body mass ${quote(cell)} is not between ${formatMass(min, unit)} and ${formatMass(max, unit)}.`,
    );
  }
  return kg;
}
