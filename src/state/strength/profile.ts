import { readBests } from './bests';
import type { Subject } from './subject';
import type { Logbook } from '@/data/api';
import type { SessionWithSets } from '@/domain/records';
import { wasLifted } from '@/domain/sessionTotals';
import { heaviestOf, type Mark } from '@/domain/strength/bests';
import { estimateOneRepMax, type Estimate, type NoEstimate } from '@/domain/strength/oneRepMax';
import { pointsOf, type Point } from '@/domain/strength/points';
import { defaultChoice } from '@/domain/strength/recent';

/** What the user changed on the 1RM screen. */
export interface Picks {
  /** Sessions and sets switched on or off, by id. */
  switched: Readonly<Record<string, boolean>>;
  /** How many sessions to list at least. */
  listed: number;
}

export const FIRST_PICKS: Picks = { switched: {}, listed: 3 };

interface ProfileSession {
  id: string;
  startedAt: string;
  on: boolean;
  points: (Point & { on: boolean })[];
}

export interface Profile {
  /** Newest first. */
  sessions: ProfileSession[];
  hasOlder: boolean;
  heaviest: Mark | undefined;
  estimate: Estimate | NoEstimate;
}

/** All that the 1RM screen shows. */
export function readProfile(logbook: Logbook, subject: Subject, picks = FIRST_PICKS): Profile {
  const usual = defaultChoice(logbook.sessions.scan(subject)).map(({ session }) => session);
  const usualFrom = usual.at(-1)?.startedAt ?? '';
  const describe = (entry: SessionWithSets): ProfileSession => ({
    id: entry.session.id,
    startedAt: entry.session.startedAt,
    on: picks.switched[entry.session.id] ?? usual.some(({ id }) => id === entry.session.id),
    points: pointsOf([entry]).map((point) => ({
      ...point,
      on: picks.switched[point.setId] ?? true,
    })),
  });

  const sessions: ProfileSession[] = [];
  let hasOlder = false;
  for (const entry of logbook.sessions.scan(subject)) {
    if (!entry.sets.some(wasLifted)) continue;
    hasOlder = sessions.length >= picks.listed && entry.session.startedAt < usualFrom;
    if (hasOlder) break;
    sessions.push(describe(entry));
  }

  const heaviest = heaviestOf(readBests(logbook, subject));
  const points = sessions.flatMap((one) => (one.on ? one.points.filter(({ on }) => on) : []));
  const exercise = logbook.exercises.get(subject.exerciseId);
  const estimate = exercise
    ? estimateOneRepMax(points, exercise.mvtMs, heaviest?.loadKg)
    : 'noSets';
  return { sessions, hasOlder, heaviest, estimate };
}
