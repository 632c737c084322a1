import {
  button,
  expect,
  expectAccessible,
  field,
  launch,
  openTab,
  seed,
  test,
  text,
} from './support/app';

const THRESHOLD = 'Minimum velocity threshold';

test('review: Exercises suggest a threshold, refuse a duplicate, and keep the sessions of a deleted one', async ({
  page,
}) => {
  const stored = () => page.evaluate(() => window.tautline.services.logbook.exercises.list());
  await launch(page, '/settings');
  await button(page, /^Exercises/).click();
  await expect(text(page, 'No exercises yet')).toBeVisible();
  await button(page, 'Add exercise').click();
  await field(page, 'Name').pressSequentially('ben');
  await expect(button(page, 'Leg press')).toBeHidden();
  await button(page, 'Bench press').click();
  await expect(field(page, THRESHOLD)).toHaveValue('0.16');
  await button(page, 'Save exercise').click();

  await button(page, /Bench press.*0\.16/).click();
  await field(page, THRESHOLD).fill('17');
  await button(page, 'Save exercise').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a number from 0.1 to 1 m/s.');
  await field(page, THRESHOLD).fill('0,17');
  await page.getByRole('radio', { name: 'Peak' }).click();
  await page.getByRole('switch', { name: 'Body mass counts' }).click();
  await button(page, 'Save exercise').click();

  await button(page, 'Add exercise').click();
  await field(page, 'Name').fill(' bench  PRESS');
  await button(page, 'Save exercise').click();
  await expect(page.getByRole('alert')).toHaveText(
    'You already have an exercise called Bench press.',
  );
  await button(page, 'Back').click();
  await button(page, 'Discard').click();

  const { exercises } = await seed(page, {
    sessions: [
      { athlete: 'Test Athlete', exercise: 'Bench press', sets: [{ loadKg: 60, mpvs: [0.8] }] },
    ],
  });
  await button(page, /Bench press/).click();
  await button(page, 'Delete exercise').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No exercises yet')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'History');
  await expect(button(page, /Test Athlete.*Bench press/)).toBeVisible();

  await openTab(page, 'Settings');
  await button(page, /^Exercises/).click();
  await button(page, 'Add exercise').click();
  await field(page, 'Name').fill('Bench press');
  await expect(text(page, 'You deleted this exercise earlier')).toBeVisible();
  await button(page, 'Save exercise').click();
  await expect.poll(stored).toMatchObject([
    {
      id: exercises['Bench press'],
      mvtMs: 0.17,
      headline: 'peak',
      includeBodyMass: true,
      retired: false,
    },
  ]);
});

test('access: Exercises and the exercise form', async ({ page }) => {
  await launch(page, '/exercises');
  await seed(page, { exercises: [{ name: 'Full squat' }] });
  await expect(text(page, 'Full squat')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add exercise').click();
  await button(page, 'Save exercise').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  await expectAccessible(page);
});
