import { formatISO } from 'date-fns';
import { foldText } from '../search';
import type { ExportLevel } from './lines';

/** Keeps the whole name inside every file system's limit, in any script. */
const MOST_LETTERS = 20;

/** The day in the phone's time zone, as "2026-03-14". */
export function isoDay(instant: string): string {
  return formatISO(instant, { representation: 'date' });
}

function slugOf(name: string): string {
  const letters = Array.from(foldText(name).normalize('NFC')).slice(0, MOST_LETTERS).join('');
  return letters.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu)?.join('-') ?? 'athlete';
}

/** "tautline_ana-ruiz_2026-03-14_repetitions.csv". `who` may be any text. */
export function exportFileName(
  who: string,
  firstAt: string,
  lastAt: string,
  level: ExportLevel,
): string {
  const days = [...new Set([isoDay(firstAt), isoDay(lastAt)])].join('_to_');
  return `tautline_${slugOf(who)}_${days}_${level}.csv`;
}
