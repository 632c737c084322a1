import type { Pace } from '../pace';
import type { Logbook } from '@/data/api';
import { instantsOf, type DayRange } from '@/domain/dayRange';
import { countOf } from '@/domain/format';
import type { Session, SessionWithSets } from '@/domain/records';

const USUAL = { secondsInRep: 2, bytesInRow: 220 };

export interface RangeScope {
  athleteId?: string;
  exerciseId?: string;
  days: DayRange;
}

export type ExportScope = { sessionIds: readonly string[] } | RangeScope;

export interface Survey {
  /** Oldest first. */
  sessions: Pick<Session, 'id' | 'startedAt'>[];
  setCount: number;
  /** Without discarded ones. */
  repCount: number;
  /** A rough figure for the size of a raw export. */
  rawBytes: number;
  /** The one athlete's name, or how many there are. */
  who: string;
}

function* sessionsIn(logbook: Logbook, scope: ExportScope): Generator<SessionWithSets> {
  if ('days' in scope) return yield* logbook.sessions.scan({ ...scope, ...instantsOf(scope.days) });
  for (const id of new Set(scope.sessionIds)) {
    const found = logbook.sessions.get(id);
    if (found) yield found;
  }
}

/** Finds what an export would hold, without reading any repetition. */
export async function surveyScope(
  logbook: Logbook,
  scope: ExportScope,
  pace: Pace,
): Promise<Survey> {
  const sessions: Survey['sessions'] = [];
  const athleteIds = new Set<string>();
  let setCount = 0;
  let repCount = 0;
  let rawBytes = 0;
  for (const { session, sets } of sessionsIn(logbook, scope)) {
    sessions.push({ id: session.id, startedAt: session.startedAt });
    athleteIds.add(session.athleteId);
    setCount += sets.length;
    for (const set of sets) {
      repCount += set.repCount;
      rawBytes += set.repCount * set.sampleRateHz * USUAL.secondsInRep * USUAL.bytesInRow;
    }
    await pace();
  }
  // A scan comes newest first, and may be too long to sort without a pause.
  if ('sessionIds' in scope) sessions.sort((a, b) => (a.startedAt < b.startedAt ? -1 : 1));
  else sessions.reverse();

  const [firstId = ''] = athleteIds;
  const alone = athleteIds.size === 1 ? logbook.athletes.get(firstId) : null;
  return {
    sessions,
    setCount,
    repCount,
    rawBytes,
    who: alone?.name ?? countOf(athleteIds.size, 'athlete'),
  };
}
