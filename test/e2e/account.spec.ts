import { codesMailedTo, storedFor } from '../../dev/firebase/admin';
import { TEST_LOGIN } from '../../dev/firebase/project';
import {
  agree,
  bringToFront,
  enter,
  enterAndSync,
  isFirebase,
  newEmail,
  openAccount,
  setAirplaneMode,
  syncCard,
  syncRawBeforehand,
  syncRow,
  test,
  userIdOf,
} from './support/account';
import {
  button,
  expect,
  expectAccessible,
  field,
  launch,
  openTab,
  seed,
  text,
} from './support/app';
import { connectEncoder, liftAt } from './support/encoder';
import { repRows, sessionCards } from './support/review';
import { finishSession, live, ONE_LIFTER, startSet } from './support/training';

// One worker runs them all, since the emulators' ports are fixed.
test.describe.configure({ mode: 'default' });

const MARKER = [
  'deleted',
  'format',
  'id',
  'moves',
  'revision',
  'sampleBytes',
  'syncedAt',
  'updatedAt',
];

const sessionsOf = (...athletes: string[]) => ({
  traces: true,
  sessions: athletes.map((athlete) => ({
    athlete,
    exercise: 'Squat',
    sets: [{ loadKg: 60, mpvs: [0.8, 0.7] }],
  })),
});
const chunksOf = async (uid: string) =>
  (await storedFor(uid)).map(({ path }) => path).filter((path) => path.startsWith('samples/'));

test('check 11: a session recorded offline syncs when online and appears on a second phone', async ({
  page,
  secondPhone,
}) => {
  const email = newEmail();
  await Promise.all([launch(page), launch(secondPhone)]);
  await seed(page, ONE_LIFTER);
  await connectEncoder(page);
  await enterAndSync(page, 'Create account', email);
  await enterAndSync(secondPhone, 'Sign in', email);

  await setAirplaneMode(page, true);
  await page.getByRole('switch', { name: 'Sync raw samples' }).click();
  await openTab(page, 'Athletes');
  await button(page, 'Start session').click();
  await startSet(page);
  await liftAt(page, [1, 0.9, 0.85]);
  await expect(live(page, 'Reps')).toHaveText('3');
  await finishSession(page);
  await expect(repRows(page)).toHaveCount(3);
  const recorded = await repRows(page).allTextContents();
  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  await expect(syncRow(page)).toHaveText(/^Pending5 changes waiting for a connection/);

  await setAirplaneMode(page, false);
  await expect(syncRow(page)).toHaveText(/^Synced\w+ at \d\d:\d\d/);

  await bringToFront(secondPhone);
  await openTab(secondPhone, 'History');
  await sessionCards(secondPhone).click();
  await expect(repRows(secondPhone)).toHaveText(recorded);
  await repRows(secondPhone).first().click();
  await expect(secondPhone.getByRole('img', { name: /^Velocity against time/ })).toBeVisible();
});

test("check 12: a deleted athlete's sessions leave History, the cloud and a second phone", async ({
  page,
  secondPhone,
}) => {
  const email = newEmail();
  await Promise.all([launch(page, '/settings'), launch(secondPhone)]);
  const ids = await seed(page, sessionsOf('Sample Leaver', 'Sample Stayer'));
  await syncRawBeforehand(page);
  await enterAndSync(page, 'Create account', email);
  await enterAndSync(secondPhone, 'Sign in', email);
  await openTab(secondPhone, 'History');
  await expect(sessionCards(secondPhone)).toHaveCount(2);
  const uid = await userIdOf(page);
  expect(await chunksOf(uid)).toHaveLength(4);

  await openTab(page, 'Athletes');
  await text(page, 'Sample Leaver').click();
  await button(page, 'Delete athlete').click();
  await agree(page, 'Delete');
  await openTab(page, 'History');
  await expect(sessionCards(page)).toHaveText([/Sample Stayer/]);
  await openTab(page, 'Settings');
  await expect.poll(() => chunksOf(uid)).toHaveLength(2);
  await expect(syncRow(page)).toContainText('Synced');

  const { id, sets } = ids.sessions[1];
  const withContent = (await storedFor(uid)).filter(({ fields }) => `${fields}` !== `${MARKER}`);
  expect(withContent.map(({ path }) => path).sort()).toEqual(
    [
      `athletes/${ids.athletes['Sample Stayer']}`,
      `exercises/${ids.exercises.Squat}`,
      `sessions/${id}`,
      `sets/${sets[0].id}`,
      ...sets[0].reps.flatMap((rep) => [`reps/${rep}`, `samples/${rep}_0`]),
      'sync/clock',
    ].sort(),
  );

  // It is still signed in after a restart, and syncs unasked.
  await launch(secondPhone, '/history');
  await expect(sessionCards(secondPhone)).toHaveText([/Sample Stayer/]);
});

test('access: Delete account keeps the data, and the next account to sign in is asked about it', async ({
  page,
  secondPhone,
}) => {
  const [first, second] = [newEmail(), newEmail()];
  await Promise.all([launch(page, '/account'), launch(secondPhone, '/account')]);
  await seed(page, sessionsOf('Sample Lifter'));
  await syncRawBeforehand(page);
  await enter(page, 'Create account', first);
  await expect(syncCard(page)).toContainText('Synced');
  await expectAccessible(page);
  const firstId = await userIdOf(page);
  const before = await storedFor(firstId);
  await button(page, 'Sign out').click();
  await agree(page, 'Sign out');

  await enter(secondPhone, 'Sign in', first, 'not the password');
  await expect(text(secondPhone, 'The email and password do not match.')).toBeVisible();
  await button(secondPhone, 'Forgot your password?').click();
  await button(secondPhone, 'Send reset link').click();
  await expect(text(secondPhone, 'Check your email')).toBeVisible();
  expect(await codesMailedTo(first)).toHaveLength(1);
  await enter(secondPhone, 'Sign in', ` ${first.toUpperCase()} `);
  await expect(syncCard(secondPhone)).toContainText('Synced');

  async function deleteWith(password: string) {
    await field(secondPhone, 'Password').fill(password);
    await button(secondPhone, 'Delete account').click();
    await agree(secondPhone, 'Delete');
  }
  await button(secondPhone, 'Delete account').click();
  await expect(secondPhone.getByRole('switch', { name: /curves of 2 repetitions/ })).toBeChecked();
  await deleteWith('not the password');
  await expect(text(secondPhone, 'That is not your password.')).toBeVisible();
  await expectAccessible(secondPhone);
  await deleteWith(TEST_LOGIN.password);
  await expect(text(secondPhone, 'Account deleted')).toBeVisible({ timeout: 60_000 });
  expect(await storedFor(firstId)).toEqual([]);

  await button(secondPhone, 'Done').click();
  await syncRawBeforehand(secondPhone);
  await enterAndSync(secondPhone, 'Create account', second);
  expect(await storedFor(await userIdOf(secondPhone))).toEqual(before);

  await enter(page, 'Create account', newEmail());
  await expect(text(page, 'This phone holds another account’s data')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Erase it from this phone').click();
  await agree(page, 'Erase');
  await expect(syncCard(page)).toContainText('Synced');
  expect(await storedFor(await userIdOf(page))).toEqual([]);
  await button(page, 'Back').click();
  await expect(text(page, 'No athletes yet')).toBeVisible();

  await page.route(/:runQuery/, (route) => route.fulfill({ status: 403, json: {} }));
  await bringToFront(page);
  await openTab(page, 'Settings');
  await expect(syncRow(page)).toContainText('Sync failed');
  await expect(button(page, 'Retry')).toBeVisible();
  await expectAccessible(page);
});

test('access: signed out, the app asks Firebase for nothing, and a failed sign-in says why', async ({
  page,
}) => {
  const asked: string[] = [];
  await page.route(isFirebase, (route) => {
    asked.push(new URL(route.request().url()).pathname);
    return route.abort();
  });
  await launch(page);
  await seed(page, sessionsOf('Sample Lifter'));
  await bringToFront(page);
  await openAccount(page);
  await enter(page, 'Create account', 'coach', 'short');
  await expect(page.getByRole('alert')).toHaveText([/^Enter an email/, /^Use at least 8/]);
  await expectAccessible(page);
  expect(asked).toEqual([]);

  await enter(page, 'Sign in', TEST_LOGIN.email);
  await expect(page.getByRole('alert')).toHaveText(/^The server did not answer/);
  expect(asked).toEqual([expect.stringContaining('signInWithPassword')]);
});
