import type { Logbook } from '@/data/api';

/**
 * Finishes every session that this phone has open, and its last set. With no time given, as after
 * the app was killed, each ends when it was last lifted in.
 */
export function finishOpenSessions(logbook: Logbook, at: string | null): void {
  for (const { id, startedAt } of logbook.sessions.unfinished()) {
    const lastSet = logbook.sessions.get(id)?.sets.at(-1);
    const lastLiftAt = lastSet && logbook.sets.get(lastSet.id)?.reps.at(-1)?.recordedAt;
    const endedAt = at ?? lastSet?.endedAt ?? lastLiftAt ?? startedAt;
    if (lastSet && !lastSet.endedAt) logbook.recording.endSet(lastSet.id, endedAt);
    logbook.recording.finishSession(id, endedAt);
  }
}
