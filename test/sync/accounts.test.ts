import { createMemoryCloud } from '../../dev/cloud/memoryCloud';
import { contentsOf } from './consistency';
import { atOnce, Phone } from './phone';
import { storedText, twoPhones } from './trainedPhone';

test('a different account gets nothing, and nothing is removed, until the user chooses', async () => {
  const { phone, logbook } = await twoPhones();
  const before = storedText(phone);
  const second = createMemoryCloud('second');
  expect(['coach', 'second'].map(logbook.sync.heldByAnother)).toEqual([false, true]);
  await expect(logbook.sync.run(second, atOnce)).rejects.toThrow('another account');
  expect(second.takeCounts()).toEqual({ reads: 0, writes: 0 });
  expect(storedText(phone)).toBe(before);
});

test('once the account is forgotten, deletes are final and the rest uploads whole to a new one', async () => {
  const { phone, logbook, meet, otherSet } = await twoPhones({ traces: true });
  logbook.settings.update({ syncRaw: true });
  await meet();
  logbook.sets.remove(otherSet);
  await logbook.sync.forgetAccount(atOnce);
  expect(storedText(phone)).not.toContain(otherSet);
  expect(logbook.sync.pendingCount()).toBe(0);

  const second = createMemoryCloud('second');
  const newcomer = new Phone('n', second);
  await logbook.sync.run(second, atOnce);
  await newcomer.sync();
  expect(contentsOf(newcomer.logbook)).toEqual(contentsOf(logbook));
  expect(second.chunks.size).toBe(3);
});

test('samples that were only in a forgotten account are nowhere', async () => {
  const { logbook, other, meet, reps } = await twoPhones({ traces: true });
  logbook.settings.update({ syncRaw: true });
  await meet();
  await other.logbook.sync.forgetAccount(atOnce);
  expect(other.logbook.sync.samplesPlace(reps[0])).toBe('nowhere');
});

test('erasing the phone keeps its settings and deletes nothing in the cloud', async () => {
  const { phone, logbook, other, a } = await twoPhones();
  logbook.settings.update({ massUnit: 'lb' });
  logbook.athletes.update(a, { notes: 'Never sent' });
  await logbook.sync.erasePhone(atOnce);
  expect(storedText(phone)).toMatch(/^settings\n.*"lb".*$/);
  expect(logbook.athletes.list()).toEqual([]);
  expect(logbook.sync.heldByAnother('second')).toBe(false);
  await phone.sync();
  expect(contentsOf(logbook)).toEqual(contentsOf(other.logbook));
});

test('a pull alone sends nothing', async () => {
  const { cloud, logbook, other, a, b } = await twoPhones();
  other.logbook.athletes.update(a, { notes: 'Theirs' });
  await other.sync();
  logbook.athletes.update(b, { notes: 'Mine' });
  cloud.takeCounts();
  await logbook.sync.pull(cloud, atOnce);
  expect([logbook.athletes.get(a)!.notes, cloud.takeCounts().writes]).toEqual(['Theirs', 0]);
});
