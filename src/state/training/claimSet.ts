import { openSetOf, withNewSet, type OpenSet } from './openSet';
import type { Logbook } from '@/data/api';
import type { SetWithReps, Trace } from '@/domain/records';
import { afterSet, type Workout } from '@/domain/training/workout';

function copyInto(logbook: Logbook, { set, reps }: SetWithReps, target: OpenSet): void {
  const traces = new Map<string, Trace>();
  const copies = reps.map((rep) => {
    const id = logbook.recording.newId(target.session.startedAt);
    const trace = logbook.reps.trace(rep.id);
    if (trace) traces.set(id, trace);
    return { ...rep, id, setId: target.set.id };
  });
  const { sampleRateHz, methodVersion, endedAt } = set;
  logbook.recording.saveReps(
    target.session,
    { ...target.set, sampleRateHz, methodVersion, endedAt },
    copies,
    traces,
  );
}

/**
 * Gives an unclaimed set to its lifter, with their load and body mass, or to nobody. The copy is
 * stored before the original goes, so that a kill in between loses nothing.
 */
export function claimSet(
  logbook: Logbook,
  workout: Workout,
  setId: string,
  athleteId: string | null,
): Workout {
  const inProgress = workout.set?.id === setId;
  const answered = {
    ...workout,
    set: inProgress ? null : workout.set,
    unclaimedSetIds: workout.unclaimedSetIds.filter((id) => id !== setId),
  };
  const lifted = logbook.sets.get(setId);
  if (!lifted) return answered;
  if (athleteId === null) {
    logbook.sets.remove(setId);
    return answered;
  }

  const claimed = withNewSet(logbook, answered, athleteId, lifted.set.startedAt);
  const target = openSetOf(logbook, claimed);
  if (!target) return workout;
  copyInto(logbook, lifted, target);
  logbook.sets.remove(setId);
  if (inProgress) return claimed;
  return afterSet(
    { ...claimed, set: null },
    athleteId,
    Date.parse(lifted.set.endedAt ?? lifted.set.startedAt),
  );
}
