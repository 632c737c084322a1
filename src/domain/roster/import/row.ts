import type { z } from 'zod';
import { nameField, notesField } from '../../fields';
import { LIMITS } from '../../records';
import type { MassUnit } from '../../units';
import type { Profile } from '../athleteForm';
import { readBirthYear } from './birthYear';
import { readBodyMassKg } from './bodyMass';
import { valueIn } from './columns';
import { unitNamed, type Column, type Role } from './headings';
import { quote, SAVE_AS_UTF8, tidyCell, Unreadable } from './text';

/** A row's cells, with the columns of the header above it. */
interface HeadedRow {
  cells: readonly string[];
  columns: readonly Column[];
}

export interface AthleteRow extends HeadedRow {
  row: number;
  name: string;
}

const LIST_MARK = /^(\d{1,4}[.)]\s+|[-–*]\s+|[•·]\s*)/;
const SPREADSHEET_ERROR = /^#[A-Z/0]+[!?]?$/;
/** Several cells in one: "Name,80", "Name 80 kg" or "Name 80 1999". */
const RUN_TOGETHER = /[,;|]\s?\d\d|\s\d{2,3}([.,]\d{1,2})?(\s?(kg|lbs?)\b|\s\d{4}\b)/i;

const valuesOf = ({ cells, columns }: HeadedRow, role: Role): string[] =>
  columns.flatMap((column) => (column.role === role && valueIn(cells, column)) || []);

function checked(field: z.ZodType<string, string>, text: string, what: string): string {
  const { data, error } = field.safeParse(text);
  if (error)
    throw new Unreadable(`${what} ${quote(text)} is too long. ${error.issues[0]?.message}`);
  return data;
}

/** The name as the list spells it, from however many columns hold it. */
export function nameIn({ cells, columns }: HeadedRow): string {
  // "Na" and "None" mean nothing in other columns, but can be names.
  const part = (role: Role): string =>
    columns
      .filter((column) => column.role === role)
      .map(({ place }) => tidyCell(cells[place]).replace(/^[-–—]+$/, ''))
      .join(' ')
      .trim();
  const [first, last] = [part('firstName'), part('lastName')];
  const name = part('name') || part('surnameFirst').replace(/^([^,]+),([^,]+)$/, '$2 $1');
  // Beside "Vorname" or "Surname", a column called "Name" is the other half, or else the whole.
  const half = first || last;
  const isWhole = !half || (name !== half && ` ${name} `.includes(` ${half} `));
  const parts = isWhole ? [name] : [first || name, part('middleName'), last || name];
  return parts.filter(Boolean).join(' ').trim().replace(LIST_MARK, '');
}

/** The row's body mass as written, and the unit that its column or a unit column gives it. */
export function massIn(row: HeadedRow): { cell: string; unit?: MassUnit } | null {
  const filled = row.columns.filter(
    (column) => column.role === 'bodyMass' && valueIn(row.cells, column),
  );
  const column = filled.find(({ unit }) => unit === 'kg') ?? filled[0];
  if (!column) return null;
  const [unitCell = ''] = valuesOf(row, 'unit');
  return {
    cell: valueIn(row.cells, column),
    unit: unitNamed(unitCell.toLowerCase()) ?? column.unit,
  };
}

function readName(written: string): string {
  if (!written || SPREADSHEET_ERROR.test(written)) throw new Unreadable('The name is missing.');
  const name = checked(nameField, written, 'The name');
  if (name.includes('?')) {
    throw new Unreadable(`A “?” in the name may stand for a lost letter. ${SAVE_AS_UTF8}`);
  }
  if (RUN_TOGETHER.test(name)) {
    throw new Unreadable('This is more than a name. Give each number a column of its own.');
  }
  return name;
}

function readGroups(row: HeadedRow): string[] {
  const groups = valuesOf(row, 'groups')
    .flatMap((cell) => cell.split(/[,;|\n]/))
    .filter((group) => group.trim());
  if (groups.length > LIMITS.groupCount.max) {
    throw new Unreadable(`An athlete can be in at most ${LIMITS.groupCount.max} groups.`);
  }
  return groups.map((group) => checked(nameField, group, 'The group'));
}

/** A comma inside a cell without quotes, as in 62,5, pushes the later cells along. */
function isShifted({ cells, columns }: HeadedRow): boolean {
  if (cells.length <= columns.length) return false;
  const splitsMass = ({ role, place }: Column): boolean =>
    role === 'bodyMass' && /^\d+,\d\d?$/.test(cells.slice(place, place + 2).join());
  return cells.slice(columns.length).some((cell) => tidyCell(cell)) || columns.some(splitsMass);
}

/** `bareUnit` is the unit of a body mass for which the list names none. */
export function readRow(row: AthleteRow, thisYear: number, bareUnit?: MassUnit): Profile {
  if (isShifted(row)) {
    throw new Unreadable(
      'It has more cells than the header. Put quotes around a name or a number that holds a comma.',
    );
  }
  const mass = massIn(row);
  const [birth] = valuesOf(row, 'birth');
  return {
    name: readName(row.name),
    bodyMassKg: mass && readBodyMassKg(mass.cell, mass.unit ?? bareUnit),
    birthYear: birth ? readBirthYear(birth, thisYear) : null,
    groups: readGroups(row),
    notes: checked(notesField, valuesOf(row, 'notes').join('\n'), 'The note'),
  };
}
