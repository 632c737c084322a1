import type { Page } from '@playwright/test';
import { button, expect, expectAccessible, field, launch, seed, test, text } from './support/app';
import { liftAt } from './support/encoder';
import { lifted, STRAIGHT } from './support/strength';
import { finishSession, nextSet, openSetup, startSet } from './support/training';

const estimate = (page: Page) => page.getByTestId('estimate');
const openOneRepMax = (page: Page) => button(page, /^1RM/).click();

/** From Session setup, through one set at each load, to the 1RM screen. */
async function liftProfile(page: Page, mpvByLoad: Record<number, number>) {
  for (const [place, [load, mpv]] of Object.entries(mpvByLoad).entries()) {
    await (place === 0 ? startSet(page, { fields: { Load: load } }) : nextSet(page, load));
    await liftAt(page, [mpv, mpv * 0.95]);
  }
  await finishSession(page);
  await openOneRepMax(page);
}

test('check 7: 40, 60 and 80 kg at 1.0, 0.75 and 0.5 m/s give a 1RM of 96 kg', async ({ page }) => {
  await openSetup(page);
  await liftProfile(page, STRAIGHT);
  await expect(estimate(page).getByText('96 kg', { exact: true })).toBeVisible();
  await expect(estimate(page)).toContainText('R² 1.000');
  await expect(page.getByRole('img', { name: 'reaches 0.30 m/s at 96 kg' })).toBeVisible();
  await expect(text(page, 'Low confidence')).toBeHidden();
});

test('review: the published bench profile gives 97.6 ± 1 kg with the suggested threshold', async ({
  page,
}) => {
  await openSetup(page, { athletes: [{ name: 'Test Athlete' }] });
  await button(page, /^Exercise: /).click();
  await field(page, 'Name').fill('ben');
  await button(page, 'Bench press').click();
  await button(page, 'Save exercise').click();

  await liftProfile(page, { 40: 1.13, 50: 0.95, 60: 0.78, 70: 0.62, 80: 0.46 });
  await expect(estimate(page)).toContainText('At 0.16 m/s');
  const shown = await estimate(page)
    .getByText(/^[\d.]+\s+kg$/)
    .innerText();
  expect(Math.abs(parseFloat(shown) - 97.6)).toBeLessThanOrEqual(1);
});

test('review: the 1RM follows a correction, and sessions and sets can be switched off', async ({
  page,
}) => {
  await launch(page, '/history');
  await seed(page, { sessions: [lifted(7, { 20: 0.6 }), lifted(1, STRAIGHT)] });
  await button(page, /Test Athlete/)
    .first()
    .click();
  await openOneRepMax(page);
  await expect(estimate(page)).toContainText('1RM96 kg');
  await expect(page.getByLabel('50%: 48.0 kg at 0.90 m/s')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Correct set 3').click();
  await button(page, /^Change load/).click();
  await field(page, 'Load').fill('85');
  await button(page, 'Save').click();
  await openOneRepMax(page);
  await expect(estimate(page)).toContainText('1RM102 kg95% range');

  const warmUp = page.getByRole('checkbox', { name: '1 set at 1 load' });
  await warmUp.check();
  await expect(text(page, /R² is under 0.8[^]*below the 85 kg already lifted/)).toBeVisible();
  await warmUp.uncheck();

  await page.getByRole('checkbox', { name: '85 kg at 0.50 m/s' }).uncheck();
  await expect(estimate(page)).toContainText('1RM96 kgR²');
  await expect(text(page, /only two loads/)).toBeVisible();
  await expect(text(page, 'Needs a firmer estimate')).toBeVisible();
  await page.getByRole('checkbox', { name: '60 kg at 0.75 m/s' }).uncheck();
  await expect(estimate(page)).toContainText('needs at least two different loads');
});

test('access: the 1RM screen, empty and full, where body mass counts', async ({ page }) => {
  await launch(page);
  await seed(page, {
    athletes: [{ name: 'Test Athlete' }],
    exercises: [{ name: 'Squat', includeBodyMass: true }],
  });
  await text(page, 'Test Athlete').click();
  await openOneRepMax(page);
  await expect(text(page, 'No sets to estimate from')).toBeVisible();
  await seed(page, { sessions: [lifted(9, { 100: 0.3 }), lifted(1, STRAIGHT)] });
  await expect(estimate(page)).toContainText('This is the external load');
  await expect(text(page, 'Low confidence')).toBeVisible();
  await expectAccessible(page);
});
