import { assertConsistent } from '../../../test/sync/consistency';
import { addSession, storedText, trainedPhone } from '../../../test/sync/trainedPhone';

test('a corrected load is saved, and force and power follow', () => {
  const { phone, set, reps } = trainedPhone();
  const before = phone.logbook.reps.get(reps[0])!;
  phone.logbook.sets.correct(set, { loadKg: 70 });
  phone.relaunch();

  const after = phone.logbook.sets.get(set)!;
  expect(after.set).toMatchObject({ loadKg: 70, movingMassKg: 150 });
  expect(after.reps[0].meanForceN).toBeCloseTo(150 * 9.81);
  expect(after.reps[0].meanPowerW).toBeCloseTo(before.meanPowerW * 1.5);
  expect(after.set.peakPowerW).toBeCloseTo(before.peakPowerW * 1.5);
  expect(after.reps[0].meanPropVelMs).toBe(before.meanPropVelMs);
});

test('a later weigh-in changes no old figure, but correcting the set does', () => {
  const { logbook, a, set } = trainedPhone();
  logbook.athletes.update(a, { bodyMassKg: 90 });
  expect(logbook.sets.get(set)!.set.movingMassKg).toBe(100);
  logbook.sets.correct(set, { bodyMassKg: 85 });
  expect(logbook.sets.get(set)!.set).toMatchObject({ loadKg: 20, movingMassKg: 105 });
});

test('a load out of range is refused and changes nothing', () => {
  const { phone, logbook, set } = trainedPhone();
  const before = storedText(phone);
  expect(() => logbook.sets.correct(set, { loadKg: 501 })).toThrow('loadKg');
  expect(storedText(phone)).toBe(before);
  expect(logbook.sets.get(set)!.set.loadKg).toBe(20);
});

test('discarding a repetition recomputes best, loss and flag, and can be undone', () => {
  const { logbook, set, reps } = trainedPhone();
  const before = logbook.sets.get(set)!.set;
  expect(before).toMatchObject({ bestMpvMs: 1, lossPct: 25, stoppedByLimit: true });
  logbook.reps.choose(reps[0], 'discard');
  expect(logbook.sets.get(set)!.set).toMatchObject({
    repCount: 2,
    bestMpvMs: 0.9,
    stoppedByLimit: false,
  });
  logbook.reps.choose(reps[0], 'keep');
  expect(logbook.sets.get(set)!.set).toEqual(before);
});

test('a split makes a new set right after the old one', () => {
  const { logbook, set, reps } = trainedPhone();
  logbook.sets.split(set, reps[0]);
  logbook.sets.split(set, reps[1]);
  const { sets } = assertConsistent(logbook);
  expect(sets.map(({ loadKg, repCount, bestMpvMs }) => [loadKg, repCount, bestMpvMs])).toEqual([
    [20, 1, 1],
    [20, 2, 0.9],
    [30, 2, 0.8],
  ]);
});

test('a moved set takes its repetitions and samples, and the new athlete’s body mass', () => {
  const { phone, b, pullUp, session, set, reps } = trainedPhone({ traces: true });
  const trace = phone.logbook.reps.trace(reps[2])!;
  const target = phone.logbook.sets.move(set, { athleteId: b, exerciseId: pullUp });
  phone.logbook.sessions.remove(session);
  phone.relaunch();

  const after = assertConsistent(phone.logbook);
  expect(after.sessions).toMatchObject([{ id: target, athleteId: b, state: 'finished' }]);
  expect(after.sets).toMatchObject([{ id: set, bodyMassKg: 60, movingMassKg: 80 }]);
  expect(after.reps.map(({ id }) => id)).toEqual(reps);
  expect(phone.logbook.reps.trace(reps[2])!.posUm).toEqual(trace.posUm);
});

test('a set moved to another exercise keeps the day’s body mass and follows that exercise', () => {
  const { logbook, a, bench, set } = trainedPhone();
  logbook.athletes.update(a, { bodyMassKg: 90 });
  logbook.sets.move(set, { athleteId: a, exerciseId: bench });
  expect(logbook.sets.get(set)!.set).toMatchObject({ bodyMassKg: 80, movingMassKg: 20 });
});

test('moved sets join the session of the same visit, and the last one takes the notes', () => {
  const { phone, logbook, b, pullUp, session, set, otherSet } = trainedPhone();
  addSession(phone, '2026-01-20T19:00:00Z', 'Sample B');
  const morning = addSession(phone, '2026-01-20T10:01:00Z', 'Sample B');
  logbook.sessions.saveNotes(session, 'Belt on');
  logbook.sessions.saveNotes(morning.id, 'Tired');
  for (const id of [set, otherSet]) logbook.sets.move(id, { athleteId: b, exerciseId: pullUp });

  const joined = logbook.sessions.get(morning.id)!;
  expect(joined.sets.map(({ loadKg }) => loadKg)).toEqual([20, 50, 30]);
  expect(joined.session.notes).toBe('Tired\n\nBelt on');
  expect(assertConsistent(logbook).sessions).toHaveLength(2);
});

test('deleting a set renumbers the rest, and the session goes with its last set', () => {
  const { logbook, session, set, otherSet, reps } = trainedPhone();
  logbook.sets.remove(set);
  expect(logbook.reps.get(reps[0])).toBeNull();
  expect(logbook.sessions.get(session)!.sets).toMatchObject([{ id: otherSet, index: 1 }]);
  logbook.sets.remove(otherSet);
  expect(assertConsistent(logbook).sessions).toEqual([]);
});

test('a phone that has never signed in keeps nothing of a deleted athlete', () => {
  const { phone, logbook, a, session, set, reps } = trainedPhone({ traces: true });
  logbook.athletes.remove(a);
  expect([...logbook.sessions.scan()]).toEqual([]);
  phone.idle();
  for (const text of ['Sample A', a, session, set, ...reps])
    expect(storedText(phone)).not.toContain(text);
});

test('an exercise with sessions is retired, and one without is deleted', () => {
  const { logbook, pullUp, bench, session } = trainedPhone();
  [pullUp, bench].forEach(logbook.exercises.remove);
  expect(logbook.exercises.list()).toMatchObject([{ id: pullUp, retired: true }]);
  expect(logbook.sessions.get(session)!.sets).toHaveLength(2);
});
