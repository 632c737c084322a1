import { foldText } from '../../search';
import { yearDigits } from './birthYear';
import { parseMass } from './bodyMass';
import { headerScore, readHeading, wordsOf, type Column, type Role } from './headings';
import type { TableRow } from './table';
import { quote, tidyCell, Unreadable } from './text';
import { NEARLY, UNKNOWN } from './vocabulary';

/** Enough rows to tell what a column holds. */
const SAMPLE_ROWS = 50;
const LONGEST_HEADER = 200;
/** A "Year" more recent than this many years ago is a season or a graduation. */
const YOUNGEST_AGE = 6;

/** A column's cell in a row, or '' where it is empty or says that the value is unknown. */
export function valueIn(cells: readonly string[], { place }: Column): string {
  const cell = tidyCell(cells[place]);
  return UNKNOWN.has(cell.toLowerCase()) ? '' : cell;
}

const sampleOf = (body: readonly TableRow[], column: Column): string[] =>
  body.slice(0, SAMPLE_ROWS).flatMap(({ cells }) => valueIn(cells, column) || []);

const mostly = (values: string[], holds: (value: string) => unknown): boolean =>
  values.filter(holds).length > values.length / 2;

function roleByContent(values: string[]): Role | undefined {
  if (values.every((value, index) => parseInt(value, 10) === index + 1)) return undefined;
  if (mostly(values, (value) => yearDigits(value)?.length === 4)) return 'birth';
  return mostly(values, parseMass) ? 'bodyMass' : 'name';
}

/** Reads a list without a header, provided that each column can be only one thing. */
export function columnsByContent(body: readonly TableRow[]): Column[] {
  const width = body.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  const firstWords = wordsOf(body[0]?.cells[0]?.slice(0, LONGEST_HEADER) ?? '').map(readHeading);
  const headsFigures = firstWords.some(({ role }) => role === 'bodyMass' || role === 'birth');
  if (width === 1 && headerScore(firstWords) > 0 && headsFigures) {
    throw new Unreadable(
      'The headings are all in one cell. Set the columns apart with commas, semicolons or tabs, and no quotes around whole rows.',
    );
  }
  const columns = Array.from({ length: width }, (_, place): Column => {
    const column = { place, heading: '' };
    return { ...column, role: width === 1 ? 'name' : roleByContent(sampleOf(body, column)) };
  });
  const roles = columns.flatMap(({ role }) => role ?? []);
  if (!roles.includes('name') || new Set(roles).size < roles.length) {
    throw new Unreadable(
      'No heading says which column holds the names. Give each athlete a row, under headings such as “Name”, “Body mass (kg)”, “Birth year” and “Group”.',
    );
  }
  return columns;
}

/** Settles what a plain "Year" is, and refuses two columns that claim the same thing. */
export function columnsByHeading(
  header: readonly Column[],
  body: readonly TableRow[],
  thisYear: number,
): Column[] {
  const isBirthYear = (value: string): boolean => {
    const digits = yearDigits(value);
    return digits?.length === 4 && Number(digits) <= thisYear - YOUNGEST_AGE;
  };
  const hasBirth = header.some(({ role }) => role === 'birth');
  const columns = header.map((column): Column => {
    if (column.role !== 'year') return column;
    const isBirth = !hasBirth && mostly(sampleOf(body, column), isBirthYear);
    return { ...column, role: isBirth ? 'birth' : undefined };
  });

  for (const column of columns) {
    const { role, unit } = column;
    if (role !== 'name' && role !== 'firstName' && role !== 'bodyMass') continue;
    const rival = columns.find(
      (other) => other !== column && other.role === role && (other.unit ?? unit) === unit,
    );
    if (rival) {
      throw new Unreadable(
        `The columns ${quote(column.heading)} and ${quote(rival.heading)} could both be the ${role === 'bodyMass' ? 'body mass' : 'name'}. Remove or rename one.`,
      );
    }
  }
  return columns;
}

/** Names each unread column that may be the body mass or the birth year which the list lacks. */
export function nearMisses(columns: readonly Column[]): string[] {
  const wanted = [
    { role: 'bodyMass', heading: 'Body mass' },
    { role: 'birth', heading: 'Birth year' },
  ] as const;
  return wanted
    .filter(({ role }) => !columns.some((column) => column.role === role))
    .flatMap(({ role, heading }) =>
      columns
        .filter((column) => !column.role && NEARLY[role].test(foldText(column.heading)))
        .map(
          (column) =>
            `The column ${quote(column.heading)} was not read. If it is the ${heading.toLowerCase()}, head it “${heading}”.`,
        ),
    );
}
