// npm run -s roster -- FILE [kg|lb]: prints what the importer reads from a list of athletes.
import { readFileSync, statSync } from 'node:fs';
import {
  decodeList,
  markDuplicates,
  MOST_BYTES,
  readRoster,
  refusedList,
  TOO_LARGE,
  type ListReading,
} from '@/domain/roster/import';
import type { MassUnit } from '@/domain/units';

function readFile(path: string, bareUnit?: MassUnit): ListReading {
  if (statSync(path).size > MOST_BYTES) return refusedList(TOO_LARGE);
  const thisYear = new Date().getFullYear();
  return readRoster(decodeList(readFileSync(path)), { thisYear, ownUnit: 'kg', bareUnit });
}

function describe({ athletes, problems, bareMasses, refusal }: ListReading): object {
  const candidates = markDuplicates(athletes, []);
  const question =
    bareMasses?.unit === null &&
    `The list does not say whether ${bareMasses.example} is a body mass in kg or in lb. Head its column “Body mass (kg)” or “Body mass (lb)”, or give the unit after the file's name.`;
  return {
    athletes: candidates
      .filter(({ duplicate }) => !duplicate)
      .map(({ profile: { name, bodyMassKg, birthYear } }) => ({ name, bodyMassKg, birthYear })),
    problems: [
      refusal,
      question,
      ...problems.map(({ where, message }) => `${where}: ${message}`),
      ...candidates.map(
        ({ row, profile, duplicate }) =>
          duplicate && `Row ${row}, “${profile.name}”: Likely duplicate. ${duplicate}.`,
      ),
    ].filter(Boolean),
  };
}

const [path, unit] = process.argv.slice(2);
if (!path || (unit !== undefined && unit !== 'kg' && unit !== 'lb')) {
  console.error('Usage: npm run -s roster -- FILE [kg|lb]');
  process.exitCode = 2;
} else if (statSync(path, { throwIfNoEntry: false })?.isDirectory() !== false) {
  console.error(`There is no file at ${path}.`);
  process.exitCode = 2;
} else {
  console.log(JSON.stringify(describe(readFile(path, unit)), null, 2));
}
