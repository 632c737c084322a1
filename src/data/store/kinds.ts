import { dayShelf, monthShelf, SHELF } from './layout';
import type { Kind, RecordOf } from '@/domain/records';

export interface Ref {
  kind: Kind;
  id: string;
}

export const PARENTS_FIRST: readonly Kind[] = ['athletes', 'exercises', 'sessions', 'sets', 'reps'];
export const CHILDREN_FIRST: readonly Kind[] = [...PARENTS_FIRST].reverse();

export const isRoster = (kind: Kind): kind is 'athletes' | 'exercises' =>
  kind === 'athletes' || kind === 'exercises';

export function shelfOf(kind: Kind, id: string): string {
  if (isRoster(kind)) return SHELF.roster;
  return kind === 'reps' ? dayShelf(id) : monthShelf(id);
}

export function parentsOf(record: RecordOf[Kind]): Ref[] {
  if ('setId' in record) return [{ kind: 'sets', id: record.setId }];
  if ('sessionId' in record) return [{ kind: 'sessions', id: record.sessionId }];
  if (!('athleteId' in record)) return [];
  return [
    { kind: 'athletes', id: record.athleteId },
    { kind: 'exercises', id: record.exerciseId },
  ];
}
