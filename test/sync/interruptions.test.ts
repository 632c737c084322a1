import { createMemoryLogbook } from '../../dev/storage/memoryLogbook';
import { createMemoryStorage } from '../../dev/storage/memoryStorage';
import {
  createPhone,
  createServer,
  namesIn,
  pass,
  PASSWORD,
  signedInPhone,
} from '@/state/__tests__/support/accountRig';

let server;
let phone;
beforeEach(async () => {
  jest.useFakeTimers();
  server = createServer();
  phone = await signedInPhone(server);
});
afterEach(() => jest.useRealTimers());

describe('a set that is left open is backed up', () => {
  beforeEach(async () => {
    phone.holdSync(true);
    phone.record('Sample A');
    await pass(170);
    expect(namesIn(server, 'first')).toEqual([]);
  });

  test('three minutes after its last repetition', async () => {
    await pass(11);
    expect(namesIn(server, 'first')).toEqual(['Sample A']);
  });

  test('on "Sync now"', async () => {
    phone.syncNow();
    await pass(1);
    expect(namesIn(server, 'first')).toEqual(['Sample A']);
  });

  test('when the phone is locked, and holds sync again when it is unlocked', async () => {
    phone.setInFront(false);
    await pass(1);
    phone.setInFront(true);
    phone.record('Sample B');
    await pass(5);
    expect(namesIn(server, 'first')).toEqual(['Sample A']);
  });
});

test('an account is not deleted until what was downloaded from it is on the disk', async () => {
  phone.logbook.settings.update({ syncRaw: true });
  const repId = phone.record('Sample A');
  await pass(5);
  const storage = createMemoryStorage();
  const logbook = createMemoryLogbook({ storage, faults: { report: () => {} } });
  const full = createPhone(server, { logbook, stored: 'first' });
  await pass(5);

  storage.setDiskFull(true);
  const tries = [
    await full.deleteAccount(PASSWORD, true),
    await full.deleteAccount(PASSWORD, true),
  ];
  expect([tries, server.deletionCalls]).toEqual([['storageFull', 'storageFull'], 0]);

  storage.setDiskFull(false);
  expect(await full.deleteAccount(PASSWORD, true)).toBeNull();
  expect(createMemoryLogbook({ storage }).reps.trace(repId)).toEqual(
    phone.logbook.reps.trace(repId),
  );
});

test('a phone with nothing to send learns within a minute that its account was deleted', async () => {
  phone.record('Sample A');
  await pass(5);
  const other = await signedInPhone(server);
  await other.deleteAccount(PASSWORD, true);
  await pass(61);
  expect(phone.state()).toMatchObject({ stage: 'signedOut', ended: 'deleted' });
  expect(phone.names()).toEqual(['Sample A']);
});

describe('when the connection drops just after signing in', () => {
  async function signInAndDrop(one, email) {
    await one.signIn(email);
    one.goOffline();
    await pass(1);
  }

  test('what is on the phone counts as pending', async () => {
    const fresh = createPhone(server);
    fresh.record('Sample A');
    await signInAndDrop(fresh, 'second');
    expect([fresh.state().outcome, fresh.logbook.sync.pendingCount()]).toEqual(['unreachable', 5]);
  });

  test('what is recorded next belongs to that account, and not to the one before', async () => {
    await phone.signOut();
    await signInAndDrop(phone, 'second');
    phone.record('Sample A');
    phone.goOnline();
    await pass(5);
    expect(namesIn(server, 'second')).toEqual(['Sample A']);

    await phone.signOut();
    await phone.signIn('first');
    await pass(5);
    expect([phone.state().stage, namesIn(server, 'first')]).toEqual(['choosing', []]);
  });
});
