import { z } from 'zod';
import type { SessionFilter } from '../api';
import type { Disk } from './disk';
import { dayOf, dayOfTime, monthOf, monthShelf, SHELF } from './layout';
import type { Records } from './records';
import type { Values } from './values';
import type { Session } from '@/domain/records';

/** Finds sessions without opening the months that have none to give. */
export interface Calendar {
  /** Newest first. */
  sessions(filter: SessionFilter): Generator<Session, void>;
  lastSessionAt(athleteId: string): string | null;
  exerciseIds(athleteId: string): string[];
  /** To be called after a session appears or goes. */
  refresh(session: Session): void;
}

/** For each exercise, the months in which it was trained. */
const monthsSchema = z.record(z.string(), z.array(z.string()));
type Months = z.infer<typeof monthsSchema>;
const timeSchema = z.iso.datetime();

const monthsKey = (athleteId = 'everyone'): string => `months/${athleteId}`;
const lastKey = (athleteId: string): string => `last/${athleteId}`;
const descending = (texts: string[]): string[] => [...new Set(texts)].sort().reverse();
const newestFirst = (a: Session, b: Session): number =>
  a.startedAt + a.id < b.startedAt + b.id ? 1 : -1;

export function createCalendar(disk: Disk, values: Values, records: Records): Calendar {
  function* inMonth(month: string, filter: SessionFilter): Generator<Session, void> {
    const { athleteId, exerciseId, from, to } = filter;
    const parentId = athleteId ?? exerciseId;
    const ids = parentId
      ? records.childIds('sessions', parentId, month)
      : records.ids('sessions', monthShelf(month));
    const matches = (session: Session): boolean =>
      (!exerciseId || session.exerciseId === exerciseId) &&
      (!from || Date.parse(session.startedAt) >= Date.parse(from)) &&
      (!to || Date.parse(session.startedAt) < Date.parse(to));

    for (const day of descending(ids.map(dayOf))) {
      yield* ids
        .filter((id) => id.startsWith(day))
        .flatMap((id) => records.live('sessions', id) ?? [])
        .filter(matches)
        .sort(newestFirst);
    }
  }

  function rebuildMonths(athleteId?: string): Months {
    const rebuilt: Months = {};
    for (const month of disk.keys(SHELF.catalogue, monthShelf(''))) {
      for (const { exerciseId } of inMonth(month, { athleteId })) {
        rebuilt[exerciseId] = descending([month, ...(rebuilt[exerciseId] ?? [])]);
      }
    }
    return rebuilt;
  }

  const monthsOf = (athleteId?: string): Months =>
    values.read(SHELF.roster, monthsKey(athleteId), monthsSchema, () => rebuildMonths(athleteId)) ??
    {};

  function* sessions(filter: SessionFilter): Generator<Session, void> {
    const { athleteId, exerciseId, from, to } = filter;
    const months = Object.entries(monthsOf(athleteId)).flatMap(([id, trained]) =>
      !exerciseId || id === exerciseId ? trained : [],
    );
    for (const month of descending(months)) {
      if (from && month < monthOf(dayOfTime(from))) return;
      if (!to || month <= monthOf(dayOfTime(to))) yield* inMonth(month, filter);
    }
  }

  const findLast = (athleteId: string): string | null =>
    sessions({ athleteId }).next().value?.startedAt ?? null;

  const lastSessionAt = (athleteId: string): string | null =>
    values.read(SHELF.roster, lastKey(athleteId), timeSchema, () => findLast(athleteId));

  return {
    sessions,
    lastSessionAt,
    exerciseIds: (athleteId) => Object.keys(monthsOf(athleteId)),
    refresh({ id, athleteId: owner, exerciseId, startedAt }) {
      const month = monthOf(id);
      const appeared = records.live('sessions', id) !== null;
      for (const athleteId of [owner, undefined]) {
        const next = { ...monthsOf(athleteId) };
        const before = next[exerciseId] ?? [];
        const trained = appeared || !inMonth(month, { athleteId, exerciseId }).next().done;
        const after = trained
          ? descending([...before, month])
          : before.filter((other) => other !== month);
        if (after.length > 0) next[exerciseId] = after;
        else delete next[exerciseId];
        values.write(SHELF.roster, monthsKey(athleteId), Object.keys(next).length ? next : null);
      }
      if (startedAt >= (lastSessionAt(owner) ?? '')) {
        values.write(SHELF.roster, lastKey(owner), appeared ? startedAt : findLast(owner));
      }
    },
  };
}
