import type { MassUnit } from '../../units';
import type { Profile } from '../athleteForm';
import { parseMass, suitUnit } from './bodyMass';
import { nearMisses } from './columns';
import { massIn, readRow, type AthleteRow } from './row';
import { sortRows } from './sortRows';
import { readTable } from './table';
import { checkText, quote, tidyCell, Unreadable } from './text';

/** How to read numbers for which the list names no unit. "none" leaves them out. */
export type BareUnit = MassUnit | 'none';

export interface ListedProfile {
  row: number;
  profile: Profile;
}

export interface ListReading {
  athletes: ListedProfile[];
  /** Rows and columns that could not be read, each with its cause. */
  problems: { where: string; message: string }[];
  /** Titles, totals and columns that hold nothing for a profile. */
  leftOut: string[];
  /** Present if some numbers have no unit. Nobody is read until `unit` is settled. */
  bareMasses?: { example: string; unit: BareUnit | null };
  /** Why the whole list was turned down. */
  refusal?: string;
}

interface ListSetting {
  thisYear: number;
  /** The unit that the user works in. */
  ownUnit: MassUnit;
  /** The user's answer, once they have given one. */
  bareUnit?: BareUnit;
}

const NOBODY = 'There are no athletes in this list. Put one name on each row.';

export function refusedList(refusal: string): ListReading {
  return { athletes: [], problems: [], leftOut: [], refusal };
}

function messageOf(error: unknown): string {
  if (error instanceof Unreadable) return error.message;
  throw error;
}

/** The user's own unit is taken only under a body mass heading, and only if the numbers suit it. */
function settleBareMasses(
  rows: readonly AthleteRow[],
  isHeaded: boolean,
  { ownUnit, bareUnit }: ListSetting,
): ListReading['bareMasses'] {
  const amounts = rows.flatMap((row) => {
    const written = massIn(row);
    const mass = written && !written.unit ? parseMass(written.cell) : null;
    return mass && !mass.unit ? mass.amount : [];
  });
  if (amounts.length === 0) return undefined;
  const isClear = isHeaded && suitUnit(amounts, ownUnit);
  return { example: String(amounts[0]), unit: bareUnit ?? (isClear ? ownUnit : null) };
}

function readRows(text: string, setting: ListSetting): ListReading {
  checkText(text);
  const table = readTable(text);
  if (table.body.length === 0) return refusedList(NOBODY);
  const { columns, athleteRows, otherRows } = sortRows(table, setting.thisYear);
  if (athleteRows.length === 0) return refusedList(NOBODY);

  const bareMasses = settleBareMasses(athleteRows, table.header !== null, setting);
  const reading: ListReading = {
    athletes: [],
    problems: nearMisses(columns).map((message) => ({ where: 'Header', message })),
    leftOut: [
      ...columns.flatMap(({ role, heading }) =>
        !role && heading ? `Column ${quote(heading)}` : [],
      ),
      ...otherRows.map(({ row, cells }) => `Row ${row}, ${quote(tidyCell(cells.join(' ')))}`),
    ],
    bareMasses,
  };
  if (bareMasses?.unit === null) return reading;

  const bareUnit = bareMasses?.unit === 'none' ? undefined : bareMasses?.unit;
  for (const athleteRow of athleteRows) {
    const { row, name } = athleteRow;
    try {
      reading.athletes.push({ row, profile: readRow(athleteRow, setting.thisYear, bareUnit) });
    } catch (error) {
      const where = name ? `Row ${row}, ${quote(name)}` : `Row ${row}`;
      reading.problems.push({ where, message: messageOf(error) });
    }
  }
  return reading;
}

/** Reads a coach's list of athletes, as saved by a spreadsheet or pasted from anywhere. */
export function readRoster(text: string, setting: ListSetting): ListReading {
  try {
    return readRows(text, setting);
  } catch (error) {
    return refusedList(messageOf(error));
  }
}
