import { assertConsistent, contentsOf } from '../../../test/sync/consistency';
import type { Phone } from '../../../test/sync/phone';
import { addSession, trainedPhone } from '../../../test/sync/trainedPhone';

function corrupt(phone: Phone, key: string, value: string | Uint8Array) {
  [...phone.storage.files.values()].find((file) => file.has(key))!.set(key, value);
  phone.relaunch();
}

test('on a full disk the set goes on, and is saved in order when it can be', () => {
  const { phone, logbook, set } = trainedPhone();
  const unsaved: number[] = [];
  logbook.subscribe(() => unsaved.push(logbook.health().unsavedWrites));
  phone.storage.setDiskFull(true);
  const added = addSession(phone, '2026-02-03T10:00:00Z');
  logbook.sets.correct(added.sets[0].id, { loadKg: 55 });
  logbook.sets.remove(set);
  logbook.retryUnsaved();

  const shown = assertConsistent(logbook);
  expect(shown.sets.map(({ loadKg }) => loadKg)).toEqual([55, 30]);
  expect(unsaved[0]).toBeGreaterThan(0);
  expect(phone.faults).toHaveLength(1);

  phone.storage.dieAfter(3);
  logbook.retryUnsaved();
  expect(contentsOf(logbook)).toEqual(shown);
  phone.storage.setDiskFull(false);
  logbook.retryUnsaved();
  expect(unsaved.at(-1)).toBe(0);
  phone.relaunch();
  expect(contentsOf(phone.logbook)).toEqual(shown);
});

test('the app opens on a disk that filled up in the middle of a change', () => {
  const { phone, logbook, set } = trainedPhone();
  phone.storage.dieAfter(2);
  logbook.sets.correct(set, { loadKg: 70 });
  phone.relaunch({ diskFull: true });
  expect(assertConsistent(phone.logbook).sets[0].loadKg).toBe(70);
  expect(phone.logbook.health().unsavedWrites).toBeGreaterThan(0);
});

test.each(['[1,{"record":{"id":"Sample', '[1,{"record":{"id":7}}]', 'null', ''])(
  'a repetition stored as %j is set aside and reported once, and the rest opens',
  (text) => {
    const { phone, reps } = trainedPhone();
    corrupt(phone, `reps/${reps[1]}`, text);
    expect(contentsOf(phone.logbook).reps).toHaveLength(4);
    expect(phone.logbook.health().damagedRecords).toBe(1);
    expect(phone.faults).toHaveLength(1);
    expect(String(phone.faults)).not.toContain('Sample');

    phone.logbook.acknowledgeDamage();
    phone.relaunch();
    contentsOf(phone.logbook);
    expect([phone.logbook.health().damagedRecords, phone.faults]).toEqual([0, []]);
    expect([...phone.storage.files.get('damaged')!.values()]).toContain(text);
  },
);

test('whichever value is damaged, only that record and its children go missing', () => {
  const keys = [...trainedPhone().phone.storage.files.values()].flatMap((file) => [...file.keys()]);
  for (const key of keys) {
    const { phone, logbook } = trainedPhone();
    const { reps, sets } = contentsOf(logbook);
    const isLost = ({ id, setId }: (typeof reps)[0]) =>
      [`reps/${id}`, `sets/${setId}`, `sessions/${sets[0].sessionId}`].includes(key);
    corrupt(phone, key, '{oops');
    expect(contentsOf(phone.logbook).reps).toEqual(reps.filter((rep) => !isLost(rep)));
    const { id } = addSession(phone, '2026-01-20T11:00:00Z');
    expect(contentsOf(phone.logbook).sessions[0].id).toBe(id);
  }
});

test('a damaged athlete can be named again', () => {
  const { phone, a } = trainedPhone();
  corrupt(phone, `athletes/${a}`, '{oops');
  expect(phone.logbook.athletes.get(a)).toMatchObject({
    name: 'Unknown athlete',
    bodyMassKg: null,
  });
  phone.logbook.athletes.update(a, { name: 'Sample A' });
  phone.relaunch();
  expect(phone.logbook.athletes.get(a)!.name).toBe('Sample A');
});

test('sync mends damaged records and samples from the cloud', async () => {
  const { phone, logbook, a, set, reps } = trainedPhone({ traces: true });
  logbook.settings.update({ syncRaw: true });
  await phone.sync();
  const whole = contentsOf(logbook);
  corrupt(phone, `athletes/${a}`, '{oops');
  corrupt(phone, `sets/${set}`, '{oops');
  corrupt(phone, `samples/${reps[0]}`, new Uint8Array(900).fill(1));
  expect(phone.logbook.reps.trace(reps[0])).toBeNull();
  expect(contentsOf(phone.logbook).sets).toHaveLength(1);
  expect(phone.logbook.health().damagedRecords).toBe(3);

  await phone.sync();
  expect(contentsOf(phone.logbook)).toEqual(whole);
  expect(phone.logbook.sync.samplesPlace(reps[0])).toBe('cloud');
});

test('a record of a newer format is left untouched, even by a correction or a delete', () => {
  const { phone, a, set, reps } = trainedPhone();
  const newer = '[2,{"from":"a later version"}]';
  corrupt(phone, `reps/${reps[0]}`, newer);
  phone.logbook.sets.correct(set, { loadKg: 70 });
  phone.logbook.athletes.remove(a);
  phone.idle();
  expect(phone.storage.files.get('day-20260120')!.get(`reps/${reps[0]}`)).toBe(newer);
  expect(String(phone.faults)).toContain('newer format');
});

test('the copy of a damaged value goes when its record is deleted', () => {
  const { phone, a, reps } = trainedPhone({ traces: true });
  corrupt(phone, `athletes/${a}`, '[1,{"record":{"name":"Sample A","notes":"Sore knee');
  corrupt(phone, `samples/${reps[0]}`, new Uint8Array(900).fill(1));
  expect(phone.logbook.reps.trace(reps[0])).toBeNull();
  phone.logbook.athletes.remove(a);
  phone.idle();
  expect([...phone.storage.files.get('damaged')!.keys()]).toEqual([]);
});
