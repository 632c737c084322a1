import { randomUUID } from 'node:crypto';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { Bytes, serverTimestamp, setLogLevel } from 'firebase/firestore';
import { EMULATORS, PROJECT_ID } from '../../../dev/firebase/project';
import { createMemoryLogbook } from '../../../dev/storage/memoryLogbook';
import { seedLogbook } from '../../../dev/storage/seed';
import { marker } from './writes';

/** Firestore as each kind of caller sees it. The owner's account is new to each test file. */
export function setUpCallers() {
  const callers = { uid: randomUUID(), owner: null, stranger: null, signedOut: null, asServer };
  let environment: RulesTestEnvironment;

  function asServer(work) {
    return environment.withSecurityRulesDisabled((server) => work(server.firestore()));
  }

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: PROJECT_ID,
      firestore: EMULATORS.firestore,
    });
    callers.owner = environment.authenticatedContext(callers.uid).firestore();
    callers.stranger = environment.authenticatedContext('stranger').firestore();
    callers.signedOut = environment.unauthenticatedContext().firestore();
  });
  afterAll(() => environment.cleanup());
  return callers;
}

/** Whether the rules let a request through. Any other failure fails the test. */
export const allowed = (request: Promise<unknown>) =>
  request.then(
    () => true,
    (error) => {
      if (error.code !== 'permission-denied') throw error;
      return false;
    },
  );

function recordOneOfEach() {
  const logbook = createMemoryLogbook();
  const plan = { athlete: 'Sample', exercise: 'Squat', sets: [{ loadKg: 60, mpvs: [0.8] }] };
  const [{ id }] = seedLogbook(logbook, { sessions: [plan] }).sessions;
  const { session, sets } = logbook.sessions.get(id);
  const lowering = { distanceM: 0.5, durationS: 1, meanVelMs: 0.5, pauseS: 0.2 };
  return {
    athletes: logbook.athletes.get(session.athleteId),
    exercises: logbook.exercises.get(session.exerciseId),
    sessions: { ...session, zone: { minMs: 0.5, maxMs: 0.75 } },
    sets: sets[0],
    reps: { ...logbook.sets.get(sets[0].id).reps[0], lowering },
  };
}

export const RECORDS = recordOneOfEach();

export const liveDocument = (kind, id, change = {}) => ({
  ...RECORDS[kind],
  ...markerDocument(id),
  deleted: false,
  ...change,
});

export const markerDocument = (id, change = {}) => ({
  ...marker(id),
  syncedAt: serverTimestamp(),
  ...change,
});

export const chunkDocument = (length = 8) => ({
  bytes: Bytes.fromUint8Array(new Uint8Array(length)),
});
