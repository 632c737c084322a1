import { z } from 'zod';
import type { Subject } from './subject';
import type { Logbook } from '@/data/api';
import type { LiftSet, Session } from '@/domain/records';
import {
  bestsSchema,
  brokenRecord,
  NO_BESTS,
  withSets,
  type Bests,
  type RecordKind,
} from '@/domain/strength/bests';

/** An athlete's digest holds one of these for each exercise with a long history. */
const keptSchema = z.object({ before: z.string(), headline: z.string(), bests: bestsSchema });
const digestSchema = z.record(z.string(), z.unknown());

/** The latest sessions stay out of the digest, since correcting one that is in it starts it over. */
const LEFT_OUT = { least: 4, most: 12 };

/** The all-time records, without those of `exceptSessionId`. Old sessions are read only once. */
export function readBests(logbook: Logbook, subject: Subject, exceptSessionId?: string): Bests {
  const { athleteId, exerciseId } = subject;
  const headline = logbook.exercises.get(exerciseId)?.headline;
  if (!headline) return NO_BESTS;
  const memo = logbook.sessions.digest(athleteId, digestSchema);
  const digest = memo.get();
  const stored = digest?.value[exerciseId]
    ? keptSchema.safeParse(digest.value[exerciseId]).data
    : null;
  const kept = stored?.headline === headline ? stored : null;

  const since = [...logbook.sessions.scan({ ...subject, from: kept?.before })].reverse();
  const bestsWith = (counts: (session: Session) => boolean): Bests =>
    withSets(
      kept?.bests ?? NO_BESTS,
      since.flatMap(({ session, sets }) => (counts(session) ? sets : [])),
      headline,
    );

  if (since.length > LEFT_OUT.most) {
    const before = since.at(-LEFT_OUT.least)!.session.startedAt;
    const bests = bestsWith(({ startedAt }) => startedAt < before);
    memo.set({
      before: digest && digest.before > before ? digest.before : before,
      value: { ...digest?.value, [exerciseId]: { before, headline, bests } },
    });
  }
  return bestsWith(({ id }) => id !== exceptSessionId);
}

/** The record that the set being lifted has broken so far. */
export function readNewRecord(
  logbook: Logbook,
  subject: Subject,
  set: LiftSet | null,
): RecordKind | null {
  // Read before the first repetition too, so that any slow work is over by then.
  const sessions = readBests(logbook, subject, set?.sessionId);
  const exercise = logbook.exercises.get(subject.exerciseId);
  if (!set || !exercise) return null;
  const sets = logbook.sessions.get(set.sessionId)?.sets.filter(({ id }) => id !== set.id) ?? [];
  return brokenRecord(set, { sessions, sets }, exercise.headline);
}
