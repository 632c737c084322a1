import { BYTE_ORDER_MARK, unparse } from 'papaparse';
import type { Settings, Trace } from '../records';
import {
  REPETITION_COLUMNS,
  SAMPLE_CONTEXT_COLUMNS,
  SAMPLE_HEADERS,
  type Cell,
  type Column,
  type RepRow,
} from './columns';

export type Dialect = Settings['csvDialect'];
export type ExportLevel = 'repetitions' | 'samples';

const DELIMITERS: Record<Dialect, string> = { comma: ',', semicolon: ';' };
const LINE_END = '\r\n';
/** Text that a spreadsheet would run. Papa's own pattern misses text of several lines. */
const FORMULA = /^([\t\r]|\s*[=+\-@])/;
/** A Lab capture can hold minutes of samples, too many to write without a pause. */
const SAMPLES_IN_A_PIECE = 1000;

function numberText(value: number, dialect: Dialect): string {
  return dialect === 'comma' ? String(value) : String(value).replace('.', ',');
}

/** Only text goes through Papa, which would take "-0,5" for a formula. */
function cellText(cell: Cell, decimals: number, dialect: Dialect): string {
  if (cell === null || cell === undefined) return '';
  if (typeof cell === 'string') {
    return unparse([[cell]], { delimiter: DELIMITERS[dialect], escapeFormulae: FORMULA });
  }
  const scale = 10 ** decimals;
  return numberText(Math.round(Number(cell) * scale) / scale, dialect);
}

/** Most cells repeat the one above, so each column keeps its last text. */
function cellsOf(columns: readonly Column[], dialect: Dialect): (row: RepRow) => string {
  const writers = columns.map(({ read, decimals }) => {
    let last: Cell;
    let text = '';
    return (row: RepRow): string => {
      const cell = read(row);
      if (cell !== last) text = cellText(cell, decimals, dialect);
      last = cell;
      return text;
    };
  });
  return (row) => writers.map((write) => write(row)).join(DELIMITERS[dialect]) + LINE_END;
}

/** The byte order mark tells Excel that the file is UTF-8. */
export function headerLine(level: ExportLevel, dialect: Dialect): string {
  const named = (columns: readonly Column[]): string[] => columns.map(({ header }) => header);
  const headers =
    level === 'samples'
      ? [...SAMPLE_HEADERS, ...named(SAMPLE_CONTEXT_COLUMNS)]
      : named(REPETITION_COLUMNS);
  return BYTE_ORDER_MARK + headers.join(DELIMITERS[dialect]) + LINE_END;
}

export function repetitionLines(dialect: Dialect): (row: RepRow) => string {
  return cellsOf(REPETITION_COLUMNS, dialect);
}

/** Gives a repetition's samples in pieces of whole lines. */
export function sampleLines(dialect: Dialect): (row: RepRow, trace: Trace) => Generator<string> {
  const contextOf = cellsOf(SAMPLE_CONTEXT_COLUMNS, dialect);
  const gap = DELIMITERS[dialect];
  return function* (row, { tMs, posUm }) {
    const { startMs, endMs } = row.rep;
    const context = contextOf(row);
    const lineAt = (at: number): string => {
      const timeMs = tMs[at]!;
      const concentric = timeMs >= startMs && timeMs < endMs ? 1 : 0;
      const position = numberText(posUm[at]! / 1e6, dialect);
      return numberText(timeMs / 1000, dialect) + gap + position + gap + concentric + gap;
    };
    for (let from = 0; from < tMs.length; from += SAMPLES_IN_A_PIECE) {
      const length = Math.min(SAMPLES_IN_A_PIECE, tMs.length - from);
      yield Array.from({ length }, (_, at) => lineAt(from + at)).join(context) + context;
    }
  };
}
