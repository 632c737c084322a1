import { pause, repetition, sample, sequence } from '../../../dev/lifts';
import { createMemoryLogbook } from '../../../dev/storage/memoryLogbook';
import { createMemoryStorage } from '../../../dev/storage/memoryStorage';
import { seedLogbook } from '../../../dev/storage/seed';
import { measuredLift } from '../../../dev/storage/seedLifts';
import { contentsOf } from '../../../test/sync/consistency';
import { DAY_MS } from '../../../test/sync/phone';
import { addSession, trainedPhone } from '../../../test/sync/trainedPhone';

/** Sample B has also trained every ten days for this many sessions, up to the end of 2025. */
function phoneWithHistory(sessions: number) {
  const trained = trainedPhone();
  for (let back = 1; back <= sessions; back++) {
    addSession(
      trained.phone,
      new Date(Date.UTC(2026, 0) - back * 10 * DAY_MS).toISOString(),
      'Sample B',
    );
  }
  return trained;
}

const phones = [phoneWithHistory(10), phoneWithHistory(200)];

function costs(work: (trained: (typeof phones)[0]) => unknown) {
  return phones.map((trained) => {
    trained.phone.relaunch();
    work({ ...trained, logbook: trained.phone.logbook });
    return trained.phone.storage.takeCounts();
  });
}

test('a repetition with three seconds of noisy, jittery samples takes under 2 kB', () => {
  const lift = repetition({ mpvMs: 0.7, distanceM: 0.6, lowerFirst: true });
  const motion = sequence(lift, pause(3 - lift.durationS));
  const trace = sample(motion, { noiseUm: 1000, startMs: 5_000_000, startUm: 1_500_000 });
  trace.tMs.forEach((ms, at) => (trace.tMs[at] = ms + (trace.posUm[at] % 3)));
  const measured = { ...measuredLift(0.7, 1), trace };

  const [one, eleven] = [1, 11].map((count) => {
    const storage = createMemoryStorage();
    const sets = [{ loadKg: 61.23496995, mpvs: Array(count).fill(0.7) }];
    const plan = { sessions: [{ athlete: 'Sample A', exercise: 'Squat', sets }] };
    seedLogbook(createMemoryLogbook({ storage }), plan, () => measured);
    return storage.size();
  });
  expect(trace.tMs.length).toBeGreaterThanOrEqual(300);
  expect((eleven - one) / 10).toBeLessThan(2000);
});

test('launch and the list of athletes read the same however long the history', () => {
  const [small, large] = costs(({ logbook }) => [
    logbook.settings.get(),
    logbook.sessions.unfinished(),
    logbook.health(),
    logbook.athletes.list(),
  ]);
  expect(large).toEqual(small);
  expect(phones[1].phone.storage.openInstances().join()).not.toMatch(/month|day/);
});

test('a page of History opens the same instances and keys, also when nothing matches', () => {
  const [small, large] = costs(({ logbook, a, b, pullUp, bench }) => {
    for (const athleteId of [undefined, a, b]) {
      for (const exerciseId of [undefined, pullUp, bench]) {
        const scan = logbook.sessions.scan({ athleteId, exerciseId });
        for (let row = 0; row < 5; row++) scan.next();
      }
    }
  });
  expect({ ...large, bytesRead: 0 }).toEqual({ ...small, bytesRead: 0 });
});

test('saving a repetition costs the same however long the history', () => {
  const [small, large] = costs(({ logbook, session: id, set: setId }) => {
    const [{ session }, { set, reps }] = [logbook.sessions.get(id)!, logbook.sets.get(setId)!];
    const rep = { ...reps[2], id: logbook.recording.newId(session.startedAt) };
    logbook.recording.saveReps(session, set, [...reps, rep], new Map());
  });
  expect(large).toEqual(small);
  expect(large.keysWritten).toBe(5);
});

test('a scan of everything releases month and day instances as it goes', () => {
  const [, large] = costs(({ logbook }) => contentsOf(logbook));
  expect(large.instancesOpened).toBeGreaterThan(260);
  expect(phones[1].phone.storage.openInstances().length).toBeLessThan(36);
});
