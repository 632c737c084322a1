import { headingOf, type SessionHeading } from './sessionHeading';
import type { Logbook } from '@/data/api';
import type { LiftSet } from '@/domain/records';
import { reviewReps, type ReviewedRep } from '@/domain/setReview';

export interface RepInSession extends ReviewedRep, SessionHeading {
  set: LiftSet;
  /** The neighbours in the order of lifting, across the session's sets. */
  previousId: string | undefined;
  nextId: string | undefined;
}

export function findRep(logbook: Logbook, repId: string): RepInSession | null {
  const setId = logbook.reps.get(repId)?.setId;
  const held = setId ? logbook.sets.get(setId) : null;
  const entry = held && logbook.sessions.get(held.set.sessionId);
  if (!held || !entry) return null;

  const { set, reps } = held;
  const heading = headingOf(logbook, entry.session);
  const place = reps.findIndex(({ id }) => id === repId);
  const setPlace = entry.sets.findIndex(({ id }) => id === set.id);

  function neighbour(step: 1 | -1): string | undefined {
    const inSet = reps[place + step];
    const otherSet = entry?.sets[setPlace + step];
    if (inSet || !otherSet) return inSet?.id;
    return logbook.sets.get(otherSet.id)?.reps.at(step === 1 ? 0 : -1)?.id;
  }

  return {
    ...heading,
    ...reviewReps(reps, heading.headline)[place]!,
    set,
    previousId: neighbour(-1),
    nextId: neighbour(1),
  };
}
