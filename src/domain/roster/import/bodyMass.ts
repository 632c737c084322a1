import { parseDecimal } from '../../fields';
import { LIMITS } from '../../records';
import { formatMass, toKg, type MassUnit } from '../../units';
import { unitNamed } from './headings';
import { quote, Unreadable } from './text';

const NUMBER_AND_UNIT = /^'?([+-]?[\d.,]+)(e[+-]?\d+)?\s*([a-z#]*)\.?$/;
const STONES = /^(\d{1,2})\s*(?:st|stone)(?:\s*(\d{1,2})\s*(?:lbs?)?)?$/;
const POUNDS_IN_STONE = 14;
/** Most of a squad weigh less than this number in kilograms, and more in pounds. */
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

/** Whether at least half of these numbers are ordinary body masses in this unit. */
export function suitUnit(amounts: number[], unit: MassUnit): boolean {
  const suited = amounts.filter((amount) => (amount < UNIT_DIVIDE ? 'kg' : 'lb') === unit);
  return suited.length >= amounts.length / 2;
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
