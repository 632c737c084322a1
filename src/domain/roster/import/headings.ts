import { foldText } from '../../search';
import type { MassUnit } from '../../units';
import { tidyCell } from './text';
import { FILLERS, HEADINGS, KILOGRAMS, PEOPLE, POUNDS } from './vocabulary';

export type Role = keyof typeof HEADINGS;

export interface Column {
  place: number;
  heading: string;
  /** Absent for a column that is not read. */
  role?: Role;
  unit?: MassUnit;
}

const NAME_ROLES: readonly (Role | undefined)[] = ['name', 'surnameFirst', 'firstName', 'lastName'];
const LONGEST_HEADING = 60;

/** The words of a text, without case, accents or punctuation. */
export function wordsOf(text: string): string[] {
  return foldText(text)
    .split(/[\s!-/:-@[-`{-~]+/)
    .filter(Boolean);
}

export function unitNamed(word: string): MassUnit | undefined {
  if (KILOGRAMS.has(word)) return 'kg';
  return POUNDS.has(word) ? 'lb' : undefined;
}

function roleNamed(words: string[]): Role | undefined {
  const key = words.join('');
  return (Object.keys(HEADINGS) as Role[]).find((role) => HEADINGS[role].has(key));
}

export function readHeading(cell: string, place: number): Column {
  const heading = tidyCell(cell);
  if (heading.length > LONGEST_HEADING) return { place, heading };
  const words = wordsOf(heading.normalize('NFKC').replace(/([a-z])([A-Z])/g, '$1 $2'));
  const units = new Set(words.flatMap((word) => unitNamed(word) ?? []));
  const meant = words.filter((word) => !unitNamed(word) && !FILLERS.has(word));
  const role =
    meant.length === 0 && units.size > 0
      ? 'bodyMass'
      : (roleNamed(meant) ?? roleNamed(meant.filter((word) => !PEOPLE.has(word))));
  return { place, heading, role, unit: units.size === 1 ? [...units][0] : undefined };
}

/** How many headings are known. A row that heads no names is no header, and scores 0. */
export function headerScore(columns: readonly Column[]): number {
  const headsNames = columns.some(({ role }) => NAME_ROLES.includes(role));
  const known = columns.filter(({ role }) => role).length;
  // "7, Sample, Player" is a row of athletes whose role happens to be a known word.
  const isData = known === 1 && columns.some(({ heading }) => /^\d{1,3}([.,]\d+)?$/.test(heading));
  return headsNames && !isData ? known : 0;
}
