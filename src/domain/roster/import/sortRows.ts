import { columnsByContent, columnsByHeading } from './columns';
import { headerScore, readHeading, unitNamed, wordsOf, type Column } from './headings';
import { nameIn, type AthleteRow } from './row';
import type { Table, TableRow } from './table';
import { tidyCell } from './text';
import { COLLECTIVES, PEOPLE, SUMMARIES } from './vocabulary';

interface SortedRows {
  columns: Column[];
  athleteRows: AthleteRow[];
  /** Titles, totals and footers. */
  otherRows: TableRow[];
}

/** A comment, a label with a colon, a date or a season. */
const REMARK = /^(#\s|\/\/)|:|\d[-./]\d+[-./]\d|\d{4}[-/–]\d\d/;
const TITLE_WORD = /\b(page \d+|end of|exported|generated|printed|roster|squad|team|season)\b/i;
const RULED_LINE = /^([-=_*:\s]+|```\w*)$/;
const LONGEST_SUMMARY = 60;

function isSummary(cell: string): boolean {
  const all = wordsOf(cell.slice(0, LONGEST_SUMMARY));
  const rest = all.filter(
    (word) => !PEOPLE.has(word) && !COLLECTIVES.has(word) && !/^\d+$/.test(word),
  );
  const isHeadCount = rest.length === 0 && /^\d+ \D+s$/.test(cell);
  return isHeadCount || COLLECTIVES.has(all.join('')) || SUMMARIES.has(rest.join(''));
}

function namesNobody({ cells, name }: AthleteRow): boolean {
  const [first = '', ...others] = cells.map((cell) => tidyCell(cell)).filter(Boolean);
  if (RULED_LINE.test(cells.join('')) || isSummary(name || first)) return true;
  return others.length === 0 && (REMARK.test(first) || TITLE_WORD.test(first));
}

/** A quick look at one cell, which spares reading every row as a header. */
function mayBeHeader({ cells, columns }: AthleteRow): boolean {
  const place = columns.findIndex(({ role }) => role);
  return readHeading(cells[place] ?? '', place).role !== undefined;
}

/** Some sheets give the units in a row of their own, under the header. */
function withUnitsFrom({ cells }: TableRow, columns: Column[]): Column[] | null {
  const units = columns.map(({ role, place }) =>
    role === 'bodyMass' ? unitNamed(wordsOf(cells[place] ?? '').join('')) : undefined,
  );
  if (!units.some(Boolean)) return null;
  return columns.map((column, place) => ({ ...column, unit: units[place] ?? column.unit }));
}

/** Tells the rows that are meant as athletes from the rest. */
export function sortRows({ above, header, body }: Table, thisYear: number): SortedRows {
  const headed = header ? columnsByHeading(header, body, thisYear) : columnsByContent(body);
  const withUnits = body[0] && withUnitsFrom(body[0], headed);
  const sorted: SortedRows = {
    columns: withUnits ?? headed,
    athleteRows: [],
    otherRows: [...above],
  };

  let { columns } = sorted;
  const rows = body.slice(withUnits ? 1 : 0);
  for (const [index, { row, cells }] of rows.entries()) {
    const candidate = { row, cells, columns, name: nameIn({ cells, columns }) };
    // One known word is not enough for a new header: Player is also a surname.
    const again = mayBeHeader(candidate) ? cells.map(readHeading) : [];
    if (headerScore(again) >= Math.min(2, headerScore(columns))) {
      const isSame = again.every(({ heading, place }) => heading === columns[place]?.heading);
      if (!isSame) columns = columnsByHeading(again, rows.slice(index + 1), thisYear);
    } else if (namesNobody(candidate)) {
      sorted.otherRows.push({ row, cells });
    } else {
      sorted.athleteRows.push(candidate);
    }
  }
  return sorted;
}
