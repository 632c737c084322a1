import { pause, stroke } from '../../dev/lifts';
import {
  button,
  cuesPlayed,
  expect,
  expectAccessible,
  field,
  launch,
  openTab,
  test,
  text,
} from './support/app';
import { expectLinkUp, lift, liftAt } from './support/encoder';
import { live, openSetup, startSet } from './support/training';

test('frames that close no repetition cause no React render and no storage write', async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.work = { renders: 0, writes: 0 };
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => (window.work.renders += 1),
    };
    IDBObjectStore.prototype.put = new Proxy(IDBObjectStore.prototype.put, {
      apply: (...call) => ((window.work.writes += 1), Reflect.apply(...call)),
    });
  });
  const takeWork = () =>
    page.evaluate(async () => {
      for (let frame = 0; frame < 30; frame += 1) await new Promise(requestAnimationFrame);
      await window.tautline.storage.flushed();
      const { work } = window;
      window.work = { renders: 0, writes: 0 };
      return work;
    });

  await openSetup(page);
  await startSet(page);
  await takeWork();
  await liftAt(page, [0.8]);
  expect(Object.values(await takeWork())).not.toContain(0);
  await expect.poll(takeWork).toEqual({ renders: 0, writes: 0 });

  await lift(page, stroke(0.05, 0.3), pause(5), stroke(-0.5, 1));
  expect(await takeWork()).toEqual({ renders: 0, writes: 0 });
});

test('a session killed mid-set is resumed with nothing lost, and setup remembers its choices', async ({
  page,
}) => {
  await openSetup(page);
  await startSet(page, {
    fields: { Load: '62,5', 'Velocity-loss limit': '30', 'Target reps': '3' },
  });
  await liftAt(page, [0.9, 0.88]);

  await launch(page, '/training');
  await button(page, 'Resume').click();
  await expect(live(page, 'Reps')).toHaveText('2');
  await expectLinkUp(page);
  await liftAt(page, [0.86]);
  await expect(text(page, 'Target reached')).toBeVisible();
  expect(await cuesPlayed(page)).toEqual(['single', 'target']);
  expect(await page.evaluate(() => window.tautline.phoneRequests.awakeHolds)).toBe(1);

  await button(page, 'End set').click();
  await button(page, 'Back').click();
  await button(page, 'Resume').click();
  await button(page, /^Set 1 done/).click();
  await button(page, 'Finish').click();
  await expect(button(page, /^Delete session/)).toBeEnabled();
  await launch(page, page.url());
  await expect(page.getByTestId('set 1')).toContainText('62.5 kg');
  await expect(page.getByTestId('set 1')).toContainText('3 reps');

  await button(page, 'Back').click();
  await button(page, 'Start session').click();
  await expect(field(page, 'Load')).toHaveValue('62.5');
  await expect(field(page, 'Velocity-loss limit')).toHaveValue('30');
  await expect(field(page, 'Target reps')).toHaveValue('3');
});

test('a full disk is shown at once, and the set goes on and is saved when there is room', async ({
  page,
}) => {
  await openSetup(page);
  await startSet(page);
  await page.evaluate(() => window.tautline.storage.setDiskFull(true));
  await liftAt(page, [0.9, 0.88]);
  await expect(page.getByRole('alert')).toContainText('Not saved yet');
  await expect(live(page, 'Reps')).toHaveText('2');

  await page.evaluate(() => window.tautline.storage.setDiskFull(false));
  await liftAt(page, [0.86]);
  await expect(page.getByRole('alert')).toBeHidden();
  await launch(page);
  await button(page, 'Finish').click();
  await expect(page.getByTestId('set 1')).toContainText('3 reps');
});

test('setup names each bad value, adds an exercise with the form intact, and keeps no empty session', async ({
  page,
}) => {
  await openSetup(page, { athletes: [{ name: 'Test Athlete' }] });
  await field(page, 'Load').fill('501');
  await field(page, 'Velocity-loss limit').fill('70');
  await button(page, 'Start set').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Choose an exercise.',
    'Enter a number from 0 to 500 kg.',
    'Enter a whole number from 5 to 60.',
  ]);

  await field(page, 'Load').fill('40');
  await field(page, 'Velocity-loss limit').fill('25');
  await button(page, /^Exercise: /).click();
  await field(page, 'Name').fill('Hip thrust');
  await button(page, 'Save exercise').click();
  await expect(button(page, 'Exercise: Hip thrust')).toBeVisible();
  await expect(field(page, 'Load')).toHaveValue('40');
  await expect(field(page, 'Velocity-loss limit')).toHaveValue('25');

  await startSet(page, { fields: {} });
  await button(page, 'End set').click();
  await button(page, 'Finish session').click();
  await button(page, 'Back').click();
  await openTab(page, 'History');
  await expect(text(page, /^No sessions/)).toBeVisible();
});

test('access: Session setup, Live set and Rest', async ({ page }) => {
  await openSetup(page, {
    athletes: [{ name: 'Sample A' }, { name: 'Sample B' }],
    exercises: [{ name: 'Squat' }],
  });
  await expectAccessible(page);
  await startSet(page, {
    athletes: ['Sample A', 'Sample B'],
    fields: { 'Load for Sample A': '50', 'Load for Sample B': '60' },
  });
  await liftAt(page, [1, 0.84, 0.7]);
  await button(page, 'Discard last rep').click();
  await expectAccessible(page);
  await button(page, 'End set').click();
  await expectAccessible(page);
  await button(page, 'More for Sample A').click();
  await expectAccessible(page);
});
