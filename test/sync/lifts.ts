import { plausibleLift } from '../../dev/storage/seedLifts';
import type { Phone } from './phone';
import type { SessionFacts } from '@/data/api';
import type { RepFacts, SetFacts } from '@/domain/deriveSet';

/** Samples that tell whose they are. */
export const traceOf = (repId: string) => ({
  tMs: Int32Array.from(repId, (_, at) => at * 10),
  posUm: Int32Array.from(repId, (letter) => letter.charCodeAt(0)),
});

export function newSession(
  phone: Phone,
  choices: Pick<SessionFacts, 'athleteId' | 'exerciseId' | 'lossLimitPct'>,
): SessionFacts {
  const startedAt = phone.time();
  const id = phone.logbook.recording.newId(startedAt);
  return { ...choices, id, startedAt, mode: 'auto', restSec: 60, zone: null };
}

export const newSet = (phone: Phone, session: SessionFacts, loadKg: number): SetFacts => ({
  id: phone.logbook.recording.newId(session.startedAt),
  sessionId: session.id,
  loadKg,
  bodyMassKg: 80,
  includeBodyMass: false,
  targetReps: null,
  startedAt: phone.time(),
  endedAt: null,
  methodVersion: 1,
  sampleRateHz: 100,
});

export const newRep = (phone: Phone, set: SetFacts, mpv: number): RepFacts => ({
  ...plausibleLift(mpv),
  id: phone.logbook.recording.newId(set.startedAt),
  setId: set.id,
  recordedAt: phone.time(),
  hasGap: false,
  strayReason: null,
  userChoice: null,
});
