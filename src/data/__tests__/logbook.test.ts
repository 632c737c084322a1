import { z } from 'zod';
import { seedLogbook } from '../../../dev/storage/seed';
import { addSession, trainedPhone, twoPhones } from '../../../test/sync/trainedPhone';

test('athletes are listed by name, whatever the case or accent, with their last session', () => {
  const { logbook } = trainedPhone();
  seedLogbook(logbook, { athletes: [{ name: 'sample c' }, { name: 'Sample Åa' }] });
  expect(logbook.athletes.list().map(({ name, lastSessionAt }) => [name, lastSessionAt])).toEqual([
    ['Sample A', '2026-01-20T10:00:00.000Z'],
    ['Sample Åa', null],
    ['Sample B', null],
    ['sample c', null],
  ]);
});

test('sessions come newest first under any filter', () => {
  const { phone, logbook, a, b, bench, session } = trainedPhone();
  const december = addSession(phone, '2025-12-31T23:59:59Z').id;
  const march = addSession(phone, '2026-03-01T00:00:00Z', 'Sample B').id;
  const evening = addSession(phone, '2026-01-20T18:00:00Z', 'Sample A', 'Bench').id;
  const scan = (filter = {}) => [...logbook.sessions.scan(filter)].map((one) => one.session.id);

  expect(scan()).toEqual([march, evening, session, december]);
  expect(scan({ athleteId: a })).toEqual([evening, session, december]);
  expect(scan({ exerciseId: bench })).toEqual([evening]);
  expect(scan({ athleteId: b, exerciseId: bench })).toEqual([]);
  expect(scan({ exerciseId: 'constructor' })).toEqual([]);
  expect(scan({ from: '2026-01-20T10:00:00Z', to: '2026-03-01T00:00:00Z' })).toEqual([
    evening,
    session,
  ]);
  expect(scan({ from: '2026-01-01T00:00:00+01:00', to: '2026-01-02T00:00:00+01:00' })).toEqual([
    december,
  ]);
});

test('an id from a bad link finds nothing and opens no instance', () => {
  const { phone, logbook } = trainedPhone();
  const instances = phone.storage.files.size;
  for (const id of ['', '../x', 'constructor']) {
    const { athletes, sessions, sets, reps } = logbook;
    for (const read of [athletes.get, sessions.get, sets.get, reps.get, reps.trace])
      expect(read(id)).toBeNull();
  }
  expect(phone.storage.files.size).toBe(instances);
});

test('listeners hear once of each change, and not of one that changes nothing', () => {
  const { logbook, a, set } = trainedPhone();
  const listener = jest.fn();
  logbook.subscribe(listener);
  logbook.sets.correct(set, { loadKg: 20 });
  expect(listener).not.toHaveBeenCalled();
  logbook.athletes.remove(a);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('one bad athlete in a list adds none of them', () => {
  const { logbook } = trainedPhone();
  const draft = { name: 'Sample C', bodyMassKg: 70, birthYear: null, notes: '', groups: [] };
  expect(() => logbook.athletes.addMany([draft, { ...draft, name: '' }])).toThrow();
  expect(logbook.athletes.list()).toHaveLength(2);
});

test('settings, memos and an unfinished session survive a relaunch', () => {
  const sets = [{ loadKg: 40, mpvs: [1] }];
  const { phone, session } = trainedPhone({
    sessions: [{ athlete: 'Sample A', exercise: 'Bench', unfinished: true, sets }],
  });
  phone.logbook.settings.update({ massUnit: 'lb' });
  phone.logbook.memo('laps', z.array(z.number())).set([1, 2]);
  phone.relaunch();

  const { settings, memo, sessions, recording } = phone.logbook;
  expect(settings.get()).toMatchObject({ massUnit: 'lb', audioOn: true });
  expect(settings.get()).toBe(settings.get());
  expect(memo('laps', z.array(z.number())).get()).toEqual([1, 2]);
  expect(sessions.unfinished()).toMatchObject([{ id: session, state: 'active' }]);
  recording.finishSession(session, new Date().toISOString());
  expect(sessions.unfinished()).toEqual([]);
});

test('a digest lasts until a session that it covers changes', () => {
  const { phone, logbook, a, b, pullUp, set, reps } = trainedPhone();
  const made = { before: '2026-02-01T00:00:00.000Z', value: 7 };
  const [ofA, ofB] = [a, b].map((id) => logbook.sessions.digest(id, z.number()));
  const revision = logbook.revision();
  [ofA, ofB].forEach((digest) => digest.set(made));
  expect(logbook.revision()).toBe(revision);

  addSession(phone, '2026-02-02T10:00:00Z');
  expect(ofA.get()).toEqual(made);
  logbook.reps.choose(reps[0], 'discard');
  expect([ofA.get(), ofB.get()]).toEqual([null, made]);
  logbook.sets.move(set, { athleteId: b, exerciseId: pullUp });
  expect(ofB.get()).toBeNull();
});

test('a digest outlasts an upload, but not a correction from another phone', async () => {
  const { phone, logbook, other, meet, a, set, reps } = await twoPhones();
  const made = { before: '2026-02-01T00:00:00.000Z', value: 7 };
  const digest = logbook.sessions.digest(a, z.number());
  logbook.sets.correct(set, { loadKg: 25 });
  digest.set(made);
  await phone.sync();
  expect(digest.get()).toEqual(made);
  other.logbook.reps.choose(reps[0], 'discard');
  await meet();
  expect(digest.get()).toBeNull();
});
