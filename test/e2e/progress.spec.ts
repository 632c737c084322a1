import { button, expect, expectAccessible, field, launch, seed, test, text } from './support/app';
import { liftAt } from './support/encoder';
import { lifted, STRAIGHT } from './support/strength';
import { live, nextSet, openSetup, startSet } from './support/training';

const SQUAD = {
  athletes: [
    { name: 'Test Athlete', bodyMassKg: 50, groups: ['Juniors'] },
    { name: 'Test Heavy', bodyMassKg: 100 },
    { name: 'Test Unweighed', bodyMassKg: null, groups: ['Juniors'] },
    { name: 'Test Leaver', archived: true },
  ],
  sessions: [
    lifted(14, STRAIGHT),
    lifted(7, { 40: 1.05, 60: 0.8, 80: 0.55 }),
    lifted(7, { 80: 1, 100: 0.75, 120: 0.5 }, 'Test Heavy'),
    lifted(7, STRAIGHT, 'Test Unweighed'),
    lifted(7, STRAIGHT, 'Test Leaver'),
  ],
};

test('squad: rest shows readiness and a load for the zone, and a record shows during the set', async ({
  page,
}) => {
  const advice = page.getByTestId('advice');
  await openSetup(page);
  await button(page, 'Add a velocity zone').click();
  await startSet(page, { fields: { Load: '40', 'Zone from': '0.55', 'Zone to': '0.65' } });
  await liftAt(page, [0.85, 0.82]);
  await expect(live(page, 'Reps')).toHaveText('2');
  await expect(text(page, /^New record/)).toBeHidden();
  await button(page, 'End set').click();
  await expect(advice).toHaveText('Advice needs recent sets at three or more loads.');

  await seed(page, { sessions: [lifted(7, STRAIGHT)] });
  await expect(advice).toContainText(
    /Slower than usual−0\.1[456] m\/s against the profile at 40 kg/,
  );
  await expectAccessible(page);
  await button(page, 'Use 60 kg').click();
  await expect(field(page, 'Next load')).toHaveValue('60');

  await button(page, 'Next set').click();
  await liftAt(page, [0.7, 0.8]);
  await expect(text(page, 'New record: fastest at 60 kg')).toBeVisible();
  await nextSet(page, '85');
  await liftAt(page, [0.4]);
  await expect(text(page, 'New record: heaviest load')).toBeVisible();
});

test('squad: progress shows trends and records, and the ranking asks for a missing body mass', async ({
  page,
}) => {
  const chart = (name: RegExp) => page.getByRole('img', { name });
  const choose = (name: string) => page.getByRole('radio', { name }).click();
  await launch(page);
  await seed(page, SQUAD);
  await text(page, 'Test Athlete').click();
  await expect(chart(/^Estimated 1RM over 2 sessions.*from 96 to 100 kg/)).toBeVisible();
  await button(page, 'Load: 80 kg').click();
  await choose('60 kg');
  await expect(chart(/velocity at 60 kg.*from 0.75 to 0.80 m/)).toBeVisible();
  await expect(button(page, /^Heaviest load/)).toContainText('80 kg');
  await expect(button(page, /^Fastest at 60 kg/)).toContainText('0.80 m/s');

  const rows = page.getByTestId('ranking row');
  const standings = async () =>
    (await rows.allInnerTexts()).map((row) =>
      row.replace(/\n.*\d.*\n/, ': ').replaceAll('\n', ' '),
    );
  await button(page, 'Squad ranking').click();
  await expect
    .poll(standings)
    .toEqual(['1 Test Heavy: 136 kg', '2 Test Athlete: 100 kg', '3 Test Unweighed: 96 kg']);
  await choose('Per kilogram');
  await expect
    .poll(standings)
    .toEqual([
      '1 Test Athlete: 2.00 kg/kg',
      '2 Test Heavy: 1.36 kg/kg',
      '– Test Unweighed Not ranked: needs a body mass',
    ]);
  await choose('Juniors');
  await button(page, 'Enter body mass').click();
  await field(page, 'Test Unweighed').fill('40');
  await button(page, 'Save').click();
  await expect
    .poll(standings)
    .toEqual(['1 Test Unweighed: 2.40 kg/kg', '2 Test Athlete: 2.00 kg/kg']);
});

test('access: the squad ranking and an athlete’s progress', async ({ page }) => {
  await launch(page, '/ranking');
  await expect(text(page, 'Nobody to rank yet')).toBeVisible();
  await seed(page, SQUAD);
  await page.getByRole('radio', { name: 'Per kilogram' }).click();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await text(page, 'Test Athlete').click();
  await expect(text(page, 'Records')).toBeVisible();
  await expectAccessible(page);
});
