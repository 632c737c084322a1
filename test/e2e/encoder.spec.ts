import { pause, sample, sequence, steadyRise, stroke } from '../../dev/lifts';
import { button, expect, expectAccessible, field, launch, seed, test, text } from './support/app';
import { dropLink, lift, liftAt, restoreLink, sendTrace, setBluetooth } from './support/encoder';
import { finishSession, live, ONE_LIFTER, openSetup, startSet } from './support/training';

test('check 2: with Bluetooth off, Session setup asks to connect and cannot start', async ({
  page,
}) => {
  await launch(page);
  await seed(page, ONE_LIFTER);
  await setBluetooth(page, false);
  await button(page, 'Start session').click();
  await field(page, 'Load').fill('62.5');
  await expect(text(page, 'No encoder connected')).toBeVisible();
  await expect(button(page, 'Start set')).toBeDisabled();

  await button(page, 'Connect encoder').click();
  await button(page, 'Scan for encoders').click();
  await expect(text(page, 'Bluetooth is off')).toBeVisible();
  await button(page, 'Open settings').click();
  expect(await page.evaluate(() => window.tautline.phoneRequests.settingsOpened)).toEqual([
    'bluetooth',
  ]);

  await setBluetooth(page, true);
  await button(page, /^Scripted encoder Strong signal/).click();
  await button(page, 'Done').click();
  await expect(field(page, 'Load')).toHaveValue('62.5');
  await expect(button(page, 'Start set')).toBeEnabled();

  await setBluetooth(page, false);
  await expect(text(page, /^Bluetooth is off\./)).toBeVisible();
  await expect(button(page, 'Start set')).toBeDisabled();
});

test('check 9: a disconnect shows the banner, keeps the reps, and recording resumes', async ({
  page,
}) => {
  await page.clock.install();
  await openSetup(page);
  await startSet(page);
  await liftAt(page, [1, 0.95]);
  const unfinished = sequence(
    stroke(-0.5, 1),
    pause(0.2),
    steadyRise({ velocityMs: 0.5, distanceM: 0.45 }),
  );
  await sendTrace(page, sample(unfinished), { thenDrop: true });
  await expect(text(page, 'Encoder disconnected')).toBeVisible();
  await expect(live(page, 'Reps')).toHaveText('2');

  await page.evaluate(() => window.tautline.encoder.restart());
  await restoreLink(page);
  await expect(text(page, 'Encoder disconnected')).toBeHidden();
  await liftAt(page, [0.9]);
  await expect(live(page, 'Reps')).toHaveText('3');
  await expect(live(page, 'Loss')).toHaveText('10%');

  await dropLink(page);
  await page.clock.fastForward(30_000);
  await expect(text(page, 'Could not reconnect')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Retry').click();
  await restoreLink(page);
  await liftAt(page, [0.88]);
  await expect(live(page, 'Reps')).toHaveText('4');

  await dropLink(page);
  await page.clock.fastForward(30_000);
  await page.getByRole('alert').getByRole('button', { name: 'End set' }).click();
  await expect(button(page, 'Next set')).toBeVisible();
  await expect(text(page, 'Could not reconnect')).toBeVisible();
  await button(page, 'Next set').click();
  await restoreLink(page);
  const sessions = await page.evaluate(() => [...window.tautline.services.logbook.sessions.scan()]);
  expect(sessions).toMatchObject([{ sets: [{ repCount: 4 }] }]);
});

test('the session in progress outlives a screen that throws', async ({ page }) => {
  await openSetup(page);
  await startSet(page);
  await liftAt(page, [1]);
  const reported = page.waitForEvent('console', (line) => line.text().startsWith('screen '));
  const intact = await page.evaluateHandle(() => {
    const { store } = window.tautline.services.training;
    const { live } = store.getState();
    store.setState({ live: { ...live, reps: [null] } });
    return live;
  });
  await expect(text(page, 'This screen stopped working')).toBeVisible();
  await reported;
  await expectAccessible(page);

  await intact.evaluate((live) => window.tautline.services.training.store.setState({ live }));
  await liftAt(page, [0.9]);
  await button(page, 'Back to the session').click();
  await expect(live(page, 'Reps')).toHaveText('2');
  await expect(live(page, 'Loss')).toHaveText('10%');
  await finishSession(page);
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Athletes' })).toBeVisible();
});

test('access: the Encoder screen, from a refused permission to forgetting', async ({ page }) => {
  const position = page.getByTestId('cord position');
  await page.clock.install();
  await launch(page);
  await page.evaluate(() => window.tautline.encoder.setPermission(false));
  await dropLink(page);
  await button(page, 'Encoder: Not connected').click();
  await button(page, 'Scan for encoders').click();
  await expect(text(page, 'Bluetooth permission is needed')).toBeVisible();
  await expect(button(page, 'Open settings')).toBeVisible();
  await expectAccessible(page);

  await page.evaluate(() => window.tautline.encoder.setPermission(true));
  await expect(text(page, 'Scanning…')).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(text(page, 'No encoder found')).toBeVisible();
  await page.evaluate(() => window.tautline.encoder.setInRange(true));
  await button(page, 'Scan again').click();
  await button(page, /^Scripted encoder/).click();
  await expect(page.getByTestId('figure: Battery')).toContainText('87%');
  await expect(page.getByTestId('figure: Sample rate')).toContainText('100 Hz');
  await expect(text(page, '1.4.2')).toBeVisible();

  await lift(page, stroke(0.423, 1));
  await expect(position).toContainText('42.3 cm');
  await page.getByRole('switch', { name: 'Mounted overhead' }).click();
  await expect(position).toContainText('-42.3 cm');
  await button(page, 'Set to zero').click();
  await lift(page, stroke(-0.5, 1));
  await expect(position).toContainText('position50.0 cm');
  await page.evaluate(() => window.tautline.encoder.setBattery(9));
  await expect(text(page, 'Encoder battery is low')).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Bluetooth identifiers/).click();
  await field(page, 'Characteristic UUID').fill('FFE');
  await button(page, 'Save').click();
  await expect(text(page, /^Enter 4, 8 or 32 digits/)).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Characteristic UUID').fill('0xFFE1');
  await button(page, 'Save').click();
  await expect(text(page, 'This device sends no positions')).toBeVisible();
  await button(page, /^Bluetooth identifiers/).click();
  await button(page, 'Use the built-in identifiers').click();
  await expect(text(page, 'Connected')).toBeVisible();

  await button(page, 'Forget this encoder').click();
  await button(page, 'Forget').click();
  await expect(button(page, /^Scripted encoder Strong signal/)).toBeVisible();
});
