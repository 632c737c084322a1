import { contentsOf } from './consistency';
import { Phone } from './phone';
import { addSession, trainedPhone, twoPhones } from './trainedPhone';

/** 600 repetitions: many commits, and pages that end in the middle of one. */
const LONG_DAY = {
  sessions: [
    {
      athlete: 'Sample A',
      exercise: 'Bench',
      sets: Array(60).fill({ loadKg: 50, mpvs: Array(10).fill(1) }),
    },
  ],
};

test('cost follows the change: five reads with nothing new, and the same for one more session', async () => {
  const costs = [];
  for (const plan of [{}, LONG_DAY]) {
    const { cloud, phone, logbook, other } = await twoPhones(plan);
    expect(contentsOf(other.logbook)).toEqual(contentsOf(logbook));
    const revision = logbook.revision();
    cloud.takeCounts();
    await phone.sync();
    expect([cloud.takeCounts(), logbook.revision()]).toEqual([{ reads: 5, writes: 0 }, revision]);

    addSession(phone, '2026-01-21T10:00:00Z');
    expect(logbook.sync.pendingCount()).toBe(4);
    await phone.sync();
    costs.push(cloud.takeCounts());
  }
  expect(costs).toEqual(Array(2).fill({ reads: 11, writes: 4 }));
});

test('repetitions that arrive before their session stay hidden, and are not lost', async () => {
  const { cloud, phone, logbook } = trainedPhone(LONG_DAY);
  const other = new Phone('q', cloud);
  while (cloud.documents('reps').length === 0) await phone.step();
  await other.sync();
  expect(contentsOf(other.logbook).sessions).toEqual([]);
  while (phone.isSyncing) await phone.step();
  await other.sync();
  expect(contentsOf(other.logbook)).toEqual(contentsOf(logbook));
});

test('a set that arrives before its repetitions is not shown', async () => {
  const { cloud, phone, set } = trainedPhone();
  await phone.sync();
  const other = new Phone('q', cloud);
  while (!other.logbook.sets.get(set)) await other.step();
  await other.step('outage');
  expect(contentsOf(other.logbook).sessions).toEqual([]);
});

test.each(['answered', 'lostAnswer'] as const)(
  'an edit made during an upload (%s) is not marked as sent',
  async (fate) => {
    const { cloud, phone, logbook, meet, session } = await twoPhones();
    logbook.sessions.saveNotes(session, 'first');
    for (let pulls = 0; pulls < 5; pulls++) await phone.step();
    logbook.sessions.saveNotes(session, 'second');
    await phone.step(fate);
    expect(cloud.documents('sessions')).toMatchObject([{ notes: 'first' }]);
    expect(logbook.sync.pendingCount()).toBe(1);
    phone.relaunch();
    expect((await meet()).sessions[0].notes).toBe('second');
  },
);

test('one refused record holds up no other, and is tried again', async () => {
  const { cloud, phone, logbook, reps } = trainedPhone();
  cloud.refuse(({ id }) => id === reps[1]);
  expect(await phone.sync()).toEqual({ refused: 1, unreadable: 0 });
  expect([cloud.documents('reps').length, logbook.sync.pendingCount()]).toEqual([4, 1]);
  cloud.refuse(() => false);
  expect(await phone.sync()).toEqual({ refused: 0, unreadable: 0 });
  expect([cloud.documents('reps').length, logbook.sync.pendingCount()]).toEqual([5, 0]);
});

test('when the rules refuse everything, a run gives up early and loses nothing', async () => {
  const { cloud, phone, logbook } = trainedPhone(LONG_DAY);
  const commit = jest.spyOn(cloud, 'commit');
  cloud.refuse(() => true);
  expect((await phone.sync()).refused).toBe(25);
  expect(commit.mock.calls.length).toBeLessThan(60);
  cloud.refuse(() => false);
  await phone.sync();
  expect([cloud.documents('reps').length, logbook.sync.pendingCount()]).toEqual([600, 0]);
});

test('a malformed or newer document is reported and left untouched, even by an edit', async () => {
  const { cloud, phone, logbook, a, set } = await twoPhones();
  const newer = { ...cloud.documents('athletes')[0], format: 2, revision: 2, name: 'From later' };
  cloud.plant('athletes', a, newer);
  cloud.plant('sets', set, { ...cloud.documents('sets')[0], revision: 2, loadKg: 'heavy' });
  cloud.plant('reps', 'no-date', { ...cloud.documents('reps')[0], id: 'no-date' });
  cloud.plant('sessions', '20260120-empty', {});
  logbook.athletes.update(a, { notes: 'Edited here' });

  expect(await phone.sync()).toEqual({ refused: 0, unreadable: 4 });
  expect(await phone.sync()).toEqual({ refused: 0, unreadable: 4 });
  expect(phone.faults).toHaveLength(4);
  expect(cloud.documents('athletes')[0]).toEqual(newer);
  expect(logbook.sets.get(set)!.set.loadKg).toBe(20);
});

test('nothing is read or written while the pace is held', async () => {
  const { cloud, phone, logbook } = trainedPhone(LONG_DAY);
  let largestSlice = 0;
  phone.storage.takeCounts();
  await logbook.sync.run(cloud, async () => {
    largestSlice = Math.max(largestSlice, phone.storage.takeCounts().keysWritten);
    cloud.takeCounts();
    await new Promise(setImmediate);
    expect([phone.storage.takeCounts().keysRead, cloud.takeCounts()]).toEqual([
      0,
      { reads: 0, writes: 0 },
    ]);
  });
  expect(largestSlice).toBeLessThan(60);
  expect(logbook.sync.pendingCount()).toBe(0);
});
