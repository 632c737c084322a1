import { createMemoryCloud } from '../../../dev/cloud/memoryCloud';
import { assertConsistent } from '../../../test/sync/consistency';
import { Phone } from '../../../test/sync/phone';
import fixture from './fixtures/format-1.json';

/** The fixture stands for phones in the field. A new format gets a new one; this is never changed. */
function openFixture() {
  const cloud = createMemoryCloud();
  const phone = new Phone('n', cloud);
  for (const [instance, values] of Object.entries(fixture)) {
    for (const [key, value] of Object.entries<string>(values)) {
      const isBytes = key.startsWith('samples/');
      phone.storage
        .open(instance)
        .set(key, isBytes ? Uint8Array.from(Buffer.from(value, 'base64')) : value);
    }
  }
  phone.relaunch();
  return { cloud, phone };
}

test('a phone stored in format 1 opens, and finishes the correction that it was writing', () => {
  const { phone } = openFixture();
  const { athletes, exercises, sessions, sets, reps } = assertConsistent(phone.logbook);
  expect(athletes).toMatchObject([{ name: 'Sample Å', bodyMassKg: 80, groups: ['Sprinters'] }]);
  expect(exercises).toMatchObject([{ name: 'Pull-up', includeBodyMass: true }]);
  expect(sessions).toMatchObject([{ notes: 'Belt on', state: 'active' }]);
  expect(sets).toMatchObject([{ loadKg: 25, movingMassKg: 105, repCount: 2, lossPct: 25 }]);
  expect(reps.map(({ discarded }) => discarded)).toEqual([false, true, false]);

  const trace = phone.logbook.reps.trace(reps[0].id)!;
  expect([...trace.tMs]).toEqual(Array.from({ length: 20 }, (_, at) => 1000 + at * 10));
  expect([...trace.posUm]).toEqual(Array.from({ length: 20 }, (_, at) => at ** 3 * 70 - 5000));
  expect(phone.logbook.settings.get().massUnit).toBe('lb');
  expect(phone.logbook.sessions.unfinished()).toEqual(sessions);
  expect(phone.faults).toEqual([]);
});

test('a phone stored in format 1 still sends what was pending', async () => {
  const { cloud, phone } = openFixture();
  expect(phone.logbook.sync.heldByAnother('someone-else')).toBe(true);
  await phone.sync();
  expect(cloud.documents('athletes')).toMatchObject([{ deleted: true }]);
  expect(cloud.documents('sets')).toMatchObject([{ loadKg: 25, revision: 2 }]);
});
