import type { Page } from '@playwright/test';
import { button, expect, expectAccessible, field, launch, seed, test, text } from './support/app';
import { expectLinkUp, liftAt } from './support/encoder';
import { athleteRow, athleteRows, swipeRow } from './support/roster';
import { finishSession, startSet } from './support/training';

const answer = (page: Page, name: string) =>
  page.getByRole('alertdialog').getByRole('button', { name }).click();

test('check 1: a fresh install is empty, takes an athlete, and leads on to the first set', async ({
  page,
}) => {
  const guide = page.getByTestId('first run');
  await launch(page);
  await expect(text(page, 'No athletes yet')).toBeVisible();
  await button(page, 'Add athlete').click();
  await field(page, 'Body mass').fill('800');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a name.',
    'Enter a number from 20 to 250 kg.',
  ]);
  await field(page, 'Name').fill('Test Athlete');
  await field(page, 'Body mass').fill('80');
  await button(page, 'Back').click();
  await answer(page, 'Keep editing');
  await button(page, 'Save').click();
  await expect(athleteRow(page, 'Test Athlete')).toBeVisible();
  await expect(text(page, 'No athletes yet')).toBeHidden();

  await button(page, 'Add an exercise').click();
  await field(page, 'Name').fill('Test Lift');
  await button(page, /^Save/).click();
  await button(page, 'Find my encoder').click();
  await button(page, 'Scan for encoders').click();
  await button(page, /Scripted/).click();
  await expectLinkUp(page);
  await button(page, 'Back').click();
  await expect(guide).toContainText('Ready for your first set');
  await button(page, 'Start session').click();
  await startSet(page);
  await liftAt(page, [0.8]);
  await finishSession(page);

  await launch(page);
  await expect(athleteRow(page, 'Test Athlete')).toContainText('Last session');
  await expect(page.getByTestId('block card')).toContainText('1 set · 1 rep');
  await expect(guide).toBeHidden();
  await athleteRow(page, 'Test Athlete').click();
  await button(page, 'All sessions').click();
  await expect(button(page, 'Athlete: Test Athlete')).toBeVisible();
});

test('squad: groups filter and pick, archiving keeps sessions, and a swipe deletes them', async ({
  page,
}) => {
  const pill = (name: string) => page.getByRole('checkbox', { name, exact: true });
  const sessionCount = () =>
    page.evaluate(() => [...window.tautline.services.logbook.sessions.scan()].length);
  await launch(page);
  await seed(page, {
    athletes: [
      { name: 'Sample Ánn', groups: ['U18'] },
      { name: 'Sample Bo', groups: ['U18'] },
      { name: 'Sample Cy', bodyMassKg: null },
    ],
    sessions: [{ athlete: 'Sample Bo', exercise: 'Squat', sets: [{ loadKg: 60, mpvs: [0.8] }] }],
  });
  await field(page, 'Search athletes').fill('ANN');
  await expect(athleteRows(page)).toHaveText([/Ánn/]);
  await field(page, 'Search athletes').clear();

  await athleteRow(page, 'Sample Cy').click();
  await button(page, 'Edit athlete').click();
  await field(page, 'Body mass').fill('71,5');
  await field(page, 'New group').fill('Seniors');
  await button(page, 'Save').click();
  await expect(page.getByTestId('profile')).toHaveText(/71\.5 kg.*Seniors/);
  await button(page, 'Back').click();

  await pill('U18').click();
  await expect(athleteRows(page)).toHaveText([/Ánn/, /Bo/]);
  await expect(page.getByTestId('squad card')).toContainText('1 of 2 trained');
  await button(page, 'Start session with U18').click();
  await button(page, /^Athletes?: /).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('heading')).toHaveText('2 athletes chosen');
  await pill('Seniors').click();
  await button(page, 'New athlete').click();
  await field(page, 'Name').fill('Sample Di');
  await button(page, 'Add').click();
  await expect(sheet.getByRole('checkbox', { name: 'Sample', checked: true })).toHaveCount(4);
  await button(page, 'Close').click();
  await button(page, 'Back').click();

  await swipeRow(page, 'Sample Bo');
  await button(page, 'Archive').click();
  await expect(athleteRows(page)).toHaveText([/Ánn/]);
  await pill('Archived').click();
  await swipeRow(page, 'Sample Bo');
  await button(page, 'Delete').click();
  await answer(page, 'Cancel');
  expect(await sessionCount()).toBe(1);
  await swipeRow(page, 'Sample Bo');
  await button(page, 'Delete').click();
  await answer(page, 'Delete');
  await expect(athleteRows(page)).toHaveText([/Ánn/, /Cy/, /Di/]);
  expect(await sessionCount()).toBe(0);

  await athleteRow(page, 'Sample Di').click();
  await button(page, 'Delete athlete').click();
  await answer(page, 'Delete');
  await expect(athleteRows(page)).toHaveText([/Ánn/, /Cy/]);
});

test('access: Athletes, the athlete form, Athlete detail and the athlete picker', async ({
  page,
}) => {
  await launch(page);
  await expectAccessible(page);
  await seed(page, {
    athletes: [{ name: 'Sample Ann', groups: ['U18'], notes: 'Left knee' }, { name: 'Sample Bo' }],
    sessions: [{ athlete: 'Sample Ann', exercise: 'Squat', sets: [{ loadKg: 60, mpvs: [0.8] }] }],
  });
  await swipeRow(page, 'Sample Bo');
  await button(page, 'Delete').hover();
  await expectAccessible(page);
  await athleteRow(page, 'Sample Ann').click();
  await expect(page.getByTestId('profile')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Edit athlete').click();
  await expect(field(page, 'Notes')).toHaveValue('Left knee');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Start session').click();
  await button(page, /^Athlete: /).click();
  await expect(button(page, 'Done')).toBeVisible();
  await expectAccessible(page);
});
