import { LIMITS } from '../../records';
import { quote, Unreadable } from './text';

const TIME_OF_DAY = /[T\s]\d{1,2}:\d\d.*$/;
/** A year that a spreadsheet has formatted as an amount: "1,998" or "1998.0". */
const AS_AMOUNT = /^([12])[.,'’\s]?(\d{3})(?:[.,]0{1,2})?$/;
const COMPACT_DATE = /^((?:19|20)\d\d)(?:0[1-9]|1[0-2])[0-3]\d$/;
const LAST_DAY = 31;
const LONGEST_DATE = 60;

/** The digits of the year in a year or a date. Whether day or month comes first does not matter. */
export function yearDigits(cell: string): string | undefined {
  if (cell.length > LONGEST_DATE) return undefined;
  const text = cell.normalize('NFKC').replace(TIME_OF_DAY, '');
  const whole = AS_AMOUNT.exec(text) ?? COMPACT_DATE.exec(text);
  if (whole) return whole.slice(1).join('');

  const parts: string[] = text.match(/\d+/g) ?? [];
  const noDays = parts.filter((part) => Number(part) > LAST_DAY || part === '00');
  const namesMonth = parts.length === 2 && /[a-z]{3}/i.test(text);
  const year = noDays[0] ?? (namesMonth ? parts[1] : undefined);
  const isOneYear = noDays.length <= 1 && parts.length <= 3;
  return isOneYear && (year?.length === 2 || year?.length === 4) ? year : undefined;
}

export function readBirthYear(cell: string, thisYear: number): number {
  const digits = yearDigits(cell);
  if (!digits) {
    const remedy = /^\d{5}$/.test(cell)
      ? 'If it is a spreadsheet’s day number, format the column as dates.'
      : 'Write the year with four digits.';
    throw new Unreadable(`The birth year in ${quote(cell)} is not clear. ${remedy}`);
  }
  const year =
    digits.length === 4 ? Number(digits) : thisYear - ((thisYear - Number(digits)) % 100);
  if (year < LIMITS.birthYear.min || year > thisYear) {
    throw new Unreadable(
      `The birth year in ${quote(cell)} is not between ${LIMITS.birthYear.min} and ${thisYear}.`,
    );
  }
  return year;
}
