import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { confirmPasswordReset, beforeAuthStateChanged } from 'firebase/auth';
import { codesMailedTo } from '../../dev/firebase/admin';
import { connectToEmulators } from '../../dev/firebase/clients';
import { EMULATORS, TEST_LOGIN } from '../../dev/firebase/project';
import { newClient, signedInClient } from '../../dev/firebase/testClient';
import { createServers } from '@/services/firebase/servers';

const { email, password } = TEST_LOGIN;
const problemOf = (call: Promise<unknown>) =>
  call.then(
    () => null,
    (error) => error.problem ?? error,
  );

afterEach(() => jest.useRealTimers());

/** A connection to an emulator that can be cut. */
async function lineTo({ host, port }) {
  const sockets = [];
  const relay = createServer((near) => {
    const far = connect(port, host);
    near.pipe(far).pipe(near);
    sockets.push(near, far);
  });
  await once(relay.listen(0, host), 'listening');
  const cut = () => relay.close() && sockets.forEach((socket) => socket.destroy());
  return { host, port: relay.address().port, cut };
}

test('an email signs in whatever its case, and the listener hears of each change', async () => {
  const { accounts, auth } = newClient();
  const heard = [];
  accounts.onUser((user) => heard.push(user));
  await auth.authStateReady();
  await accounts.signIn(email.toUpperCase(), password);
  await accounts.signOut();
  expect(heard).toEqual([null, { id: expect.any(String), email }, null]);
});

test('each everyday refusal has a name, and does not stand in the way of the next try', async () => {
  const { accounts, auth } = newClient();
  expect(await problemOf(accounts.signIn(email, 'wrong'))).toBe('wrongPassword');
  expect(await problemOf(accounts.signIn('nobody@example.com', password))).toBe('wrongPassword');
  expect(await problemOf(accounts.create('no address', password))).toBe('badEmail');
  expect(await problemOf(accounts.create(email, password))).toBe('emailTaken');
  expect(await problemOf(accounts.create('short@example.com', '123'))).toBe('weakPassword');
  expect(auth.currentUser).toBeNull();

  await accounts.signIn(email, password);
  expect(await problemOf(accounts.confirmPassword('wrong'))).toBe('wrongPassword');
  expect(await problemOf(accounts.confirmPassword(password))).toBeNull();
});

test('a reset link sets a new password, and an unknown address gets the same answer', async () => {
  const forgetful = await signedInClient();
  const { accounts, auth } = newClient();
  expect(await problemOf(accounts.resetPassword('nobody@example.com'))).toBeNull();

  await accounts.resetPassword(forgetful.email);
  const [code] = await codesMailedTo(forgetful.email);
  await confirmPasswordReset(auth, code, 'a new password');
  await accounts.signIn(forgetful.email, 'a new password');
  expect(auth.currentUser.uid).toBe(forgetful.cloud.uid);
});

test('a slow sign-in times out, and its late answer signs nobody in', async () => {
  const clients = connectToEmulators('slow');
  const turnedAway = new Promise((resolve) =>
    beforeAuthStateChanged(clients.auth, () => {}, resolve),
  );
  const { accounts } = createServers(clients);
  await clients.auth.authStateReady();

  jest.useFakeTimers();
  const outcome = problemOf(accounts.signIn(email, password));
  jest.advanceTimersByTime(15_000);
  jest.useRealTimers();
  expect(await outcome).toBe('unreachable');

  await turnedAway;
  expect(clients.auth.currentUser).toBeNull();
});

test('offline, every call fails as unreachable, and none answers as if the cloud were empty', async () => {
  const at = {
    auth: await lineTo(EMULATORS.auth),
    firestore: await lineTo(EMULATORS.firestore),
    functions: await lineTo(EMULATORS.functions),
  };
  const clients = connectToEmulators('offline', { at });
  const { accounts, cloudOf } = createServers(clients);
  await accounts.signIn(email, password);
  const cloud = cloudOf(clients.auth.currentUser.uid);

  Object.values(at).forEach(({ cut }) => cut());
  // The SDK leaves a timer running after each failed request.
  jest.useFakeTimers();
  const calls = [
    accounts.signIn(email, password),
    accounts.resetPassword(email),
    accounts.confirmPassword(password),
    accounts.isClosed(cloud.uid),
    accounts.deleteSome(cloud.uid),
    cloud.changes('reps', null, 10),
    cloud.find('reps', ['one']),
    cloud.commit([]),
    cloud.chunk('one_0'),
  ];
  expect(await Promise.all(calls.map(problemOf))).toEqual(calls.map(() => 'unreachable'));
});
