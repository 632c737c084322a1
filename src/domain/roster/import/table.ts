import { parse } from 'papaparse';
import { headerScore, readHeading, type Column } from './headings';
import { MOST_ROWS, tidyCell, TOO_LONG, Unreadable } from './text';

export interface TableRow {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: string[];
}

export interface Table {
  /** Titles and the like, above the header. */
  above: TableRow[];
  header: Column[] | null;
  body: TableRow[];
}

/** The comma is last, since names and numbers hold commas too. */
const SEPARATORS = ['\t', ';', '|', ','];
const EXCEL_HINT = /^\ufeff?"?sep=([\t;|,])"?[\t;,]*(\r\n|\r|\n)/i;
const HEADER_WITHIN = { rows: 30, characters: 20_000 };
const MOST_COLUMNS = 500;
/** Leaves room for an empty row or two after each athlete. */
const MOST_LINES = 3 * MOST_ROWS;

const isFilled = (cell: string): boolean => tidyCell(cell) !== '';

/** A spreadsheet may save a million empty rows after the last athlete. */
function withoutEmptyEnd(text: string): string {
  let end = text.length;
  while (end > 0 && ',;\t\n '.includes(text.charAt(end - 1))) end -= 1;
  const lineEnd = text.indexOf('\n', end);
  return lineEnd < 0 ? text : text.slice(0, lineEnd);
}

/** The separator and the row that together give the most known headings, then the most cells. */
function findHeader(start: string): { separator: string; row: number; columns: Column[] } | null {
  let best = null;
  let bestScore = 0;
  for (const separator of SEPARATORS) {
    const { data } = parse<string[]>(start, { delimiter: separator, preview: HEADER_WITHIN.rows });
    for (const [index, cells] of data.entries()) {
      const columns = cells.map(readHeading);
      const known = headerScore(columns);
      const score = known * MOST_COLUMNS + cells.filter(isFilled).length;
      if (known > 0 && score > bestScore) {
        best = { separator, row: index + 1, columns };
        bestScore = score;
      }
    }
  }
  return best;
}

function likelySeparator(start: string): string {
  const onlyNames = start.split('\n').every((line) => /^([^,]*|[^,\d]+, [^,\d]+)$/.test(line));
  const found = SEPARATORS.find((separator) => start.includes(separator));
  return found === undefined || (found === ',' && onlyNames) ? '\t' : found;
}

function splitRows(text: string, delimiter: string): TableRow[] {
  const { data, errors } = parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: MOST_LINES + 1,
  });
  if (data.length > MOST_LINES) throw new Unreadable(TOO_LONG);
  if (errors[0]) {
    throw new Unreadable(
      `Row ${(errors[0].row ?? 0) + 1} has a quotation mark (") that is out of place or never closed, so its end cannot be found. Remove the mark.`,
    );
  }
  if (data.some((cells) => cells.length > MOST_COLUMNS)) {
    throw new Unreadable(`This list has over ${MOST_COLUMNS} columns. Put each athlete on a row.`);
  }
  return data
    .map((cells, index) => ({ row: index + 1, cells }))
    .filter(({ cells }) => cells.some(isFilled));
}

/** Splits a list into the rows that hold anything, and finds its header. */
export function readTable(saved: string): Table {
  const hinted = EXCEL_HINT.exec(saved)?.[1];
  const text = withoutEmptyEnd(saved.replace(EXCEL_HINT, '').replace(/\r{1,2}\n|\r/g, '\n'));
  const start = text.slice(0, HEADER_WITHIN.characters);
  const header = findHeader(start);
  const rows = splitRows(text, header?.separator ?? hinted ?? likelySeparator(start));
  const headerRow = header?.row ?? 0;
  const body = rows.filter(({ row }) => row > headerRow);
  if (body.length > MOST_ROWS) throw new Unreadable(TOO_LONG);
  return {
    above: rows.filter(({ row }) => row < headerRow),
    header: header?.columns ?? null,
    body,
  };
}
