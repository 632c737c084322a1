import { plantDocuments, storedFor } from '../../dev/firebase/admin';
import { emulatorUrl, PROJECT_ID, TEST_LOGIN } from '../../dev/firebase/project';
import { newClient, signedInClient } from '../../dev/firebase/testClient';
import { markerWrite } from './support/writes';

/** Calls the function as a user who gave their password ten minutes ago. Emulators sign no tokens. */
async function callWithOldSignIn({ auth }) {
  const { token, claims } = await auth.currentUser.getIdTokenResult();
  const older = { ...claims, auth_time: claims.auth_time - 600 };
  const payload = Buffer.from(JSON.stringify(older)).toString('base64url');
  const response = await fetch(
    `${emulatorUrl('functions')}/${PROJECT_ID}/us-central1/deleteAccount`,
    {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        Authorization: `Bearer ${token.split('.')[0]}.${payload}.`,
      },
      body: JSON.stringify({ data: { uid: claims.sub } }),
    },
  );
  return response.json();
}

async function clientWithData() {
  const client = await signedInClient();
  const chunk = { collection: 'samples', id: 'one_0', bytes: new Uint8Array(8) } as const;
  await client.cloud.commit([markerWrite('one'), chunk]);
  return client;
}

test('someone signed out is refused', async () => {
  await expect(newClient().accounts.deleteSome('anyone')).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

test('a call meant for another account deletes neither', async () => {
  const [caller, meant] = [await clientWithData(), await clientWithData()];
  await expect(caller.accounts.deleteSome(meant.cloud.uid)).rejects.toMatchObject({
    code: 'functions/permission-denied',
  });
  expect(await storedFor(caller.cloud.uid)).toHaveLength(3);
  expect(await storedFor(meant.cloud.uid)).toHaveLength(3);
});

test('without a recent sign-in, nothing is deleted', async () => {
  const client = await clientWithData();
  const { uid } = client.cloud;
  expect((await callWithOldSignIn(client)).error.status).toBe('FAILED_PRECONDITION');
  expect(await storedFor(uid)).toHaveLength(3);
  expect(await client.accounts.isClosed(uid)).toBe(false);
});

test("the caller's data and account go, nobody else's do, and the call can be repeated", async () => {
  const [{ accounts, cloud, email }, bystander] = [await clientWithData(), await clientWithData()];
  await plantDocuments([`users/${cloud.uid}`, `users/${cloud.uid}/plans/absent/seats/one`]);

  expect(await accounts.deleteSome(cloud.uid)).toEqual({ removed: 3, done: true });
  expect(await storedFor(cloud.uid)).toEqual([]);
  expect(await storedFor(bystander.cloud.uid)).toHaveLength(3);
  await expect(signedInClient(email)).rejects.toMatchObject({ problem: 'wrongPassword' });
  expect(await accounts.deleteSome(cloud.uid)).toEqual({ removed: 0, done: true });
});

test("another phone's token, though still valid, cannot write afterwards", async () => {
  const client = await clientWithData();
  const other = await signedInClient(client.email);
  await client.accounts.confirmPassword(TEST_LOGIN.password);
  await client.accounts.deleteSome(client.cloud.uid);

  expect(await other.cloud.commit([markerWrite('two')])).toBe('refused');
  expect(await other.accounts.isClosed(other.cloud.uid)).toBe(true);
  expect(await storedFor(other.cloud.uid)).toEqual([]);
});

test('a large account is closed at once, and a later call finishes it with no password', async () => {
  const client = await signedInClient();
  const { uid } = client.cloud;
  await plantDocuments(
    Array.from({ length: 2050 }, (_, n) => `users/${uid}/${n % 2 ? 'reps' : 'sets'}/${n}`),
  );

  expect(await client.accounts.deleteSome(client.cloud.uid)).toEqual({
    removed: 2000,
    done: false,
  });
  const other = await signedInClient(client.email);
  expect(await other.cloud.commit([markerWrite('one')])).toBe('refused');

  expect((await callWithOldSignIn(other)).result).toEqual({ removed: 50, done: true });
  expect(await storedFor(uid)).toEqual([]);
});
