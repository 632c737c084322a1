import type { Athlete } from '../records';
import { foldText } from '../search';

export interface Group {
  name: string;
  athleteIds: string[];
}

/** The groups that these athletes are in, by name. A group lasts as long as it has a member. */
export function groupsOf(athletes: readonly Pick<Athlete, 'id' | 'groups'>[]): Group[] {
  const groups = new Map<string, Group>();
  for (const athlete of athletes) {
    for (const name of athlete.groups) {
      const group = groups.get(name) ?? { name, athleteIds: [] };
      group.athleteIds.push(athlete.id);
      groups.set(name, group);
    }
  }
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  return [...groups.values()].sort((a, b) => compare(a.name, b.name));
}

/** Spells each group as it was first spelled, so that "u18" joins "U18" and starts no new group. */
export function createGroupSpeller(
  known: readonly string[],
): (names: readonly string[]) => string[] {
  const spellings = new Map(known.map((name) => [foldText(name), name]));
  const spell = (name: string): string => {
    const key = foldText(name);
    const spelling = spellings.get(key) ?? name;
    spellings.set(key, spelling);
    return spelling;
  };
  return (names) => [...new Set(names.map(spell))];
}
