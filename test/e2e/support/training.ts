import type { Page } from '@playwright/test';
import type { SeedPlan } from '../../../dev/storage/seed';
import { button, expect, field, launch, seed } from './app';
import { connectEncoder } from './encoder';

export const ONE_LIFTER: SeedPlan = {
  athletes: [{ name: 'Test Athlete', bodyMassKg: 80 }],
  exercises: [{ name: 'Squat' }],
};

export const live = (page: Page, figure: 'Reps' | 'Loss' | 'Velocity') =>
  page.getByTestId(`live: ${figure}`);

/** From a fresh app to Session setup, with the encoder connected. */
export async function openSetup(page: Page, plan = ONE_LIFTER) {
  await launch(page);
  const ids = await seed(page, plan);
  await connectEncoder(page);
  await button(page, 'Start session').click();
  return ids;
}

interface Choices {
  /** A lone athlete and a lone exercise are chosen already. */
  athletes?: string[];
  exercise?: string;
  mode?: 'Automatic' | 'Lab';
  /** Text by the field's label, such as `{ Load: '50', Rest: '30' }`. */
  fields?: Record<string, string>;
}

/** Fills in Session setup and starts the first set. */
export async function startSet(
  page: Page,
  { athletes, exercise, mode, fields = { Load: '50' } }: Choices = {},
) {
  if (athletes) {
    await button(page, /^Athlete: /).click();
    for (const name of athletes) await page.getByRole('checkbox', { name }).check();
    await button(page, 'Done').click();
  }
  if (exercise) {
    await button(page, /^Exercise: /).click();
    await page.getByRole('radio', { name: exercise }).click();
  }
  if (mode) await page.getByRole('radio', { name: mode }).click();
  for (const [label, value] of Object.entries(fields)) await field(page, label).fill(value);
  await button(page, 'Start set').click();
  await expect(live(page, 'Reps')).toHaveText('0');
}

/** From Live set, through Rest, to the next set. */
export async function nextSet(page: Page, load?: string) {
  await button(page, 'End set').click();
  if (load) await field(page, 'Next load').fill(load);
  await button(page, 'Next set').click();
  await expect(live(page, 'Reps')).toHaveText('0');
}

/** From Live set, through Rest, to the summary. */
export async function finishSession(page: Page) {
  await button(page, 'End set').click();
  await button(page, 'Finish session').click();
  await expect(page).toHaveURL(/\/(session\/|group-summary)/);
}
