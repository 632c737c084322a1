import {
  createPhone,
  createServer,
  namesIn,
  pass,
  PASSWORD,
  signedInPhone,
} from './support/accountRig';

let server;
let phone;
let repId;
beforeEach(async () => {
  jest.useFakeTimers();
  server = createServer();
  phone = createPhone(server);
  phone.logbook.settings.update({ syncRaw: true });
  repId = phone.record('Sample A');
  await phone.signIn('first');
  await pass(5);
});
afterEach(() => jest.useRealTimers());

test('the first sign-in uploads what is on the phone, and signing out keeps it', async () => {
  expect(namesIn(server, 'first')).toEqual(['Sample A']);
  expect(phone.logbook.settings.get().userId).toBe('first');

  await phone.signOut();
  phone.record('Sample B');
  await pass(600);
  expect(phone.state()).toMatchObject({ stage: 'signedOut', ended: null });
  expect(phone.logbook.settings.get().userId).toBeNull();
  expect(phone.names()).toEqual(['Sample A', 'Sample B']);
  expect(namesIn(server, 'first')).toEqual(['Sample A']);
});

test('a sign-in that the server has ended is pointed out', () => {
  const restarted = createPhone(server, { logbook: phone.logbook });
  expect(restarted.state()).toMatchObject({ stage: 'signedOut', ended: 'expired' });
});

describe('when a different account signs in', () => {
  beforeEach(async () => {
    await phone.signOut();
    phone.line.requests.length = 0;
    await phone.signIn('second');
    await pass(600);
  });

  test('nothing is uploaded or removed, even after a restart', async () => {
    expect(phone.line.requests).toEqual(['signIn']);
    const restarted = createPhone(server, { logbook: phone.logbook, stored: 'second' });
    await pass(600);
    expect(restarted.state().stage).toBe('choosing');
    expect(restarted.line.requests).toEqual([]);
    expect(restarted.names()).toEqual(['Sample A']);
  });

  test.each([
    ['adoptRecords', ['Sample A']],
    ['erasePhone', []],
  ])('%s leaves %j with it, and the first account as it was', async (choice, names) => {
    expect(await phone[choice]()).toBeNull();
    await pass(5);
    expect(phone.state().stage).toBe('signedIn');
    expect(phone.names()).toEqual(names);
    expect(namesIn(server, 'second')).toEqual(names);
    expect(namesIn(server, 'first')).toEqual(['Sample A']);
  });
});

describe('Delete account', () => {
  test('does nothing with the wrong password, and sync goes on', async () => {
    expect(await phone.deleteAccount('wrong', true)).toBe('wrongPassword');
    phone.record('Sample B');
    await pass(5);
    expect(server.deletionCalls).toBe(0);
    expect(namesIn(server, 'first')).toEqual(['Sample A', 'Sample B']);
  });

  test('first brings down all that only the cloud has, which a new account gets whole', async () => {
    const other = await signedInPhone(server);
    phone.record('Sample B');
    await pass(5);
    await phone.signOut();

    expect(await other.deleteAccount(PASSWORD, true)).toBeNull();
    expect(other.state()).toMatchObject({ stage: 'signedOut', ended: 'deleted' });

    other.logbook.settings.update({ syncRaw: true });
    await other.signIn('second');
    await pass(5);
    expect(namesIn(server, 'second')).toEqual(['Sample A', 'Sample B']);
    expect(server.cloudOf('second').chunks.size).toBe(2);
  });

  test('leaves raw samples behind when they are not wanted', async () => {
    const other = await signedInPhone(server);
    expect(await other.deleteAccount(PASSWORD, false)).toBeNull();
    expect(other.names()).toEqual(['Sample A']);
    expect(other.logbook.reps.trace(repId)).toBeNull();
  });

  test('deletes nothing if the download fails', async () => {
    const other = await signedInPhone(server);
    const offline = other.goOffline();
    other.line.failWith = (request) => request === 'chunk' && offline();
    expect(await other.deleteAccount(PASSWORD, true)).toBe('unreachable');
    await pass(600);
    expect(server.deletionCalls).toBe(0);
    expect(other.state()).toMatchObject({ stage: 'signedIn', deletion: null });
  });

  describe('when it is cut short', () => {
    let other;
    beforeEach(async () => {
      other = await signedInPhone(server);
      const offline = phone.goOffline();
      phone.line.failWith = () => server.deletionCalls > 0 && offline();
      expect(await phone.deleteAccount(PASSWORD, true)).toBe('unreachable');
      server.cloudOf('first').refuse(() => true);
    });

    test('finishes by itself once the phone is online', async () => {
      phone.goOnline();
      await pass(1);
      expect(server.deletionCalls).toBe(3);
      expect(phone.state()).toMatchObject({ stage: 'signedOut', ended: 'deleted' });
      expect(phone.names()).toEqual(['Sample A']);
    });

    test('is finished by another phone with changes to send, which loses nothing', async () => {
      other.record('Sample B');
      await pass(10);
      expect(server.deletionCalls).toBe(3);
      expect(other.state()).toMatchObject({ stage: 'signedOut', ended: 'deleted' });
      expect(other.names()).toEqual(['Sample A', 'Sample B']);
    });
  });
});
