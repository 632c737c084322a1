import { seedLogbook } from '../../../dev/storage/seed';
import { plausibleLift } from '../../../dev/storage/seedLifts';
import { assertConsistent } from '../../../test/sync/consistency';
import { atOnce } from '../../../test/sync/phone';
import { addSession, storedText, trainedPhone } from '../../../test/sync/trainedPhone';
import type { Logbook } from '../api';

type Trained = ReturnType<typeof trainedPhone>;

const trace = { tMs: Int32Array.of(0, 10, 20), posUm: Int32Array.of(0, 50, 900) };
const session = {
  athlete: 'Sample B',
  exercise: 'Bench',
  startedAt: '2026-02-01T10:00:00Z',
  notes: 'Felt good',
  sets: [
    { loadKg: 40, mpvs: [1, 0.9] },
    { loadKg: 50, mpvs: [0.8] },
  ],
};

const DEEDS: Record<string, (trained: Trained) => unknown> = {
  'a session': ({ logbook }) =>
    seedLogbook(logbook, { sessions: [session] }, (mpv) => ({ ...plausibleLift(mpv), trace })),
  'a corrected load': ({ logbook, set }) => logbook.sets.correct(set, { loadKg: 70 }),
  'a discard': ({ logbook, reps }) => logbook.reps.choose(reps[0], 'discard'),
  'a split': ({ logbook, set, reps }) => logbook.sets.split(set, reps[1]),
  'a move': ({ logbook, set, b, bench }) =>
    logbook.sets.move(set, { athleteId: b, exerciseId: bench }),
  'deleting a set': ({ logbook, set }) => logbook.sets.remove(set),
  'deleting a session': (trained) => trained.logbook.sessions.remove(trained.session),
  'deleting an athlete': ({ logbook, a }) => logbook.athletes.remove(a),
  'deleting an exercise': ({ logbook, bench }) => logbook.exercises.remove(bench),
};

function stateOf(logbook: Logbook) {
  const contents = assertConsistent(logbook);
  const traces = contents.reps.map(({ id }) => logbook.reps.trace(id));
  return JSON.stringify([
    contents,
    traces,
    logbook.sessions.unfinished(),
    logbook.sync.pendingCount(),
  ]);
}

describe.each([false, true])('with sync on: %s', (synced) => {
  async function prepare() {
    const trained = trainedPhone();
    if (synced) await trained.phone.sync();
    trained.phone.storage.takeCounts();
    return trained;
  }

  test.each(Object.keys(DEEDS))(
    'a kill between any two writes of %s leaves a state that was shown',
    async (name) => {
      const whole = await prepare();
      const steps = [{ state: stateOf(whole.logbook), writes: 0 }];
      whole.logbook.subscribe(() => {
        const writes = steps.at(-1)!.writes + whole.phone.storage.takeCounts().keysWritten;
        steps.push({ state: stateOf(whole.logbook), writes });
      });
      DEEDS[name](whole);
      expect(steps.at(-1)!.state).not.toBe(steps[0].state);

      for (let writes = 0; writes <= steps.at(-1)!.writes; writes++) {
        const trained = await prepare();
        trained.phone.storage.dieAfter(writes);
        DEEDS[name](trained);
        trained.phone.relaunch();
        // A change's first write is enough for the next launch to finish it.
        expect(stateOf(trained.phone.logbook)).toBe(
          steps.find((step) => step.writes >= writes)!.state,
        );
        expect(trained.phone.faults).toEqual([]);
      }
    },
  );

  test('a kill while a deleted athlete’s sessions are being removed only delays that', async () => {
    const endings = new Set<string>();
    for (let writes = 1, killed = true; killed; writes++) {
      const { phone, logbook, a, reps } = await prepare();
      addSession(phone, '2025-11-03T10:00:00Z');
      phone.storage.dieAfter(writes);
      logbook.athletes.remove(a);
      phone.idle();
      killed = logbook.health().unsavedWrites > 0;
      phone.relaunch();
      expect(assertConsistent(phone.logbook).sessions).toEqual([]);
      phone.idle();
      expect(phone.logbook.reps.get(reps[0])).toBeNull();
      endings.add(storedText(phone).split('\n').sort().join());
    }
    expect(endings.size).toBe(1);
  });

  test('a kill while erasing the phone leaves it erased', async () => {
    for (let writes = 1; writes < 40; writes++) {
      const { phone, logbook } = await prepare();
      phone.storage.dieAfter(writes);
      await Promise.allSettled([logbook.sync.erasePhone(atOnce)]);
      phone.relaunch();
      expect(storedText(phone)).toBe('');
    }
  });
});
