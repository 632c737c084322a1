import type { Profile } from '../athleteForm';
import { wordsOf } from './headings';
import type { ListedProfile } from './readRoster';

type Person = Pick<Profile, 'name' | 'birthYear'>;

interface Known extends Person {
  /** The name before its last word. */
  given: string;
  /** Absent for someone who is in the app already. */
  row?: number;
}

export interface Candidate extends ListedProfile {
  /** Who this seems to be. Such a row is added only if the user ticks it. */
  duplicate?: string;
}

/** "Chris" shortens "Christopher", and "Jon" shortens "John". */
function shortens(short: string, long: string): boolean {
  let matched = 0;
  for (const letter of long) if (letter === short[matched]) matched += 1;
  return matched === short.length && !/\d/.test(long);
}

function keysOf(name: string): { whole: string; outline: string; given: string } {
  const words = wordsOf(name.replace(/['’]/g, ''));
  const given = words.slice(0, -1).join('');
  return {
    whole: [...words].sort().join(' ') || name,
    outline: `${given.charAt(0)} ${words.at(-1) ?? name}`,
    given,
  };
}

/**
 * Marks the rows that seem to be someone in the app, or someone higher up the list. Case, accents
 * and the order of words do not tell people apart; different birth years do.
 */
export function markDuplicates(
  listed: readonly ListedProfile[],
  existing: readonly Person[],
): Candidate[] {
  const byWhole = new Map<string, Known[]>();
  const byOutline = new Map<string, Known[]>();
  const file = (index: Map<string, Known[]>, key: string, known: Known): void => {
    if (!index.get(key)?.push(known)) index.set(key, [known]);
  };
  for (const { name, birthYear } of existing) {
    const { whole, outline, given } = keysOf(name);
    file(byWhole, whole, { name, birthYear, given });
    file(byOutline, outline, { name, birthYear, given });
  }

  return listed.map(({ row, profile }) => {
    const { name, birthYear } = profile;
    const { whole, outline, given } = keysOf(name);
    const bornAlike = (other: Known): boolean =>
      birthYear === null || other.birthYear === null || other.birthYear === birthYear;
    const namedAlike = (other: Known): boolean =>
      shortens(given, other.given) || shortens(other.given, given);

    const same = byWhole.get(whole)?.find(bornAlike);
    if (same?.row) return { row, profile, duplicate: `Same name as row ${same.row}` };
    if (same?.name === name) return { row, profile, duplicate: 'Already in Tautline' };
    const similar =
      same ?? byOutline.get(outline)?.find((other) => bornAlike(other) && namedAlike(other));
    if (similar) return { row, profile, duplicate: `Like ${similar.name}, already in Tautline` };
    file(byWhole, whole, { name, birthYear, given, row });
    return { row, profile };
  });
}
