import type { Logbook, SessionFacts } from '@/data/api';
import type { Trace } from '@/domain/records';
import { METHOD_VERSION, type Movement } from '@/kinematics';
import { addSeconds } from 'date-fns';
import { SAMPLE_RATE_HZ } from './movements';

const SET_S = 180;
const REP_S = 4;

export function recordSession(
  { recording, athletes, exercises }: Logbook,
  session: SessionFacts,
  sets: readonly { loadKg: number; movements: Movement[] }[],
): void {
  const after = (seconds: number): string => addSeconds(session.startedAt, seconds).toISOString();
  sets.forEach(({ loadKg, movements }, place) => {
    const set = {
      id: recording.newId(session.startedAt),
      sessionId: session.id,
      loadKg,
      bodyMassKg: athletes.get(session.athleteId)!.bodyMassKg,
      includeBodyMass: exercises.get(session.exerciseId)!.includeBodyMass,
      targetReps: null,
      startedAt: after(place * SET_S),
      endedAt: after(place * SET_S + (movements.length + 1) * REP_S),
      methodVersion: METHOD_VERSION,
      sampleRateHz: SAMPLE_RATE_HZ,
    };
    const traces = new Map<string, Trace>();
    const reps = movements.map(({ measures, trace, startMs, endMs, lowering, hasGap }, at) => {
      const id = recording.newId(session.startedAt);
      const recordedAt = after(place * SET_S + (at + 1) * REP_S);
      traces.set(id, trace);
      const measured = { ...measures, startMs, endMs, lowering, hasGap };
      return { ...measured, id, setId: set.id, recordedAt, strayReason: null, userChoice: null };
    });
    recording.saveReps(session, set, reps, traces);
  });
  recording.finishSession(session.id, after(sets.length * SET_S));
}
