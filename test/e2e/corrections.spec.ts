import { button, expect, field, launch, test, text } from './support/app';
import {
  correctSet,
  figure,
  openSeededSummary,
  pick,
  repRows,
  sessionCards,
  setCard,
  WHO,
} from './support/review';

const MOVE = 'Move to another athlete or exercise';

test('review: a corrected load and body mass change the power, and survive a reload', async ({
  page,
}) => {
  const { sessions } = await openSeededSummary(page, {
    exercises: [{ name: 'Squat', includeBodyMass: true }],
    sessions: [{ ...WHO, sets: [{ loadKg: 20, mpvs: [1] }] }],
  });
  await expect(figure(setCard(page, 1), 'Peak power')).toContainText('1864 W');

  await correctSet(page, 1, 'Change load or body mass');
  await field(page, 'Load').fill('600');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a number from 0 to 500 kg.')).toBeVisible();
  await field(page, 'Load').fill('122,5');
  await field(page, 'Body mass').fill('77.5');
  await button(page, 'Save').click();
  await expect(setCard(page, 1)).toContainText('122.5 kg');

  await launch(page, `/session/${sessions[0]!.id}`);
  await expect(setCard(page, 1)).toContainText('Set 1 · 122.5 kg1 rep · 200 kg with body mass');
  await expect(figure(setCard(page, 1), 'Peak power')).toContainText('3728 W');

  await page.evaluate(() => window.tautline.services.logbook.settings.update({ massUnit: 'lb' }));
  await correctSet(page, 1, 'Change load or body mass');
  await field(page, 'Load').fill('135');
  await button(page, 'Save').click();
  await expect(setCard(page, 1)).toContainText('Set 1 · 135 lb');
  await repRows(page).click();
  await expect(figure(page, 'Mean force')).toContainText('1361 N');
});

test('review: discarding, restoring, splitting and deleting', async ({ page }) => {
  const sets = [{ loadKg: 60, mpvs: [1.1, 1, 0.95, 0.7], strays: [0] }];
  await openSeededSummary(page, { sessions: [{ ...WHO, sets }] });
  const first = setCard(page, 1);
  await expect(first).toContainText('Stopped by limit');

  await button(page, 'Discard repetition 3').click();
  await expect(figure(first, 'Loss')).toHaveText('5%Loss');
  await expect(first).not.toContainText('Stopped by limit');
  await button(page, 'Restore movement 1').click();
  await expect(figure(first, 'Best')).toContainText('1.10');
  await button(page, 'Restore movement 4').click();
  await expect(figure(first, 'Loss')).toContainText('36%');

  await correctSet(page, 1, 'Split in two');
  await page.getByRole('radio', { name: 'Repetition 4' }).click();
  await button(page, 'Split set').click();
  await expect(repRows(first)).toHaveCount(3);
  await expect(figure(setCard(page, 2), 'Best')).toContainText('0.70');

  await correctSet(page, 1, 'Delete set');
  await button(page, 'Delete').click();
  await expect(figure(first, 'Best')).toContainText('0.70');
  await expect(setCard(page, 2)).toHaveCount(0);

  await field(page, 'Notes').fill('Never saved');
  await button(page, 'Delete session').click();
  await button(page, 'Cancel').click();
  await button(page, 'Delete session').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No sessions yet')).toBeVisible();
});

test('review: a moved set takes its repetitions, and a missing body mass is asked for', async ({
  page,
}) => {
  const sets = [
    { loadKg: 40, mpvs: [1, 0.9, 0.85] },
    { loadKg: 60, mpvs: [0.7, 0.65] },
  ];
  await openSeededSummary(page, {
    athletes: [{ name: 'Test Newcomer', bodyMassKg: null }],
    exercises: [{ name: 'Pull-up', includeBodyMass: true }],
    sessions: [{ ...WHO, sets }],
  });

  await correctSet(page, 1, MOVE);
  await expect(button(page, 'Move set')).toBeDisabled();
  await pick(page, 'Athlete', 'Test Newcomer');
  await pick(page, 'Exercise', 'Pull-up');
  await button(page, 'Move set').click();
  await field(page, 'Test Newcomer').fill('60');
  await button(page, 'Save').click();
  await expect(setCard(page, 1)).toContainText('Set 1 · 60 kg');
  await expect(repRows(page)).toHaveCount(2);

  // The last set takes the screen and the notes with it.
  await field(page, 'Notes').fill('Wrong exercise');
  await correctSet(page, 1, MOVE);
  await pick(page, 'Exercise', 'Pull-up');
  await button(page, 'Move set').click();
  await expect(setCard(page, 1)).toContainText('2 reps · 140 kg with body mass');
  await expect(field(page, 'Notes')).toHaveValue('Wrong exercise');

  await launch(page, '/history');
  await expect(sessionCards(page)).toContainText(['Pull-up', 'Pull-up']);
  await expect(sessionCards(page)).toHaveCount(2);
  await sessionCards(page).filter({ hasText: 'Test Newcomer' }).click();
  await expect(setCard(page, 1)).toContainText('Set 1 · 40 kg3 reps · 100 kg with body mass');
  await expect(repRows(page)).toContainText(['1.00', '0.90', '0.85']);
  await expect(figure(setCard(page, 1), 'Peak power')).toContainText('1864 W');
});
