import type { Locator, Page } from '@playwright/test';
import type { SeedPlan } from '../../../dev/storage/seed';
import { button, launch, openTab, seed } from './app';

export const WHO = { athlete: 'Test Athlete', exercise: 'Squat' };

export const sessionCards = (page: Page) =>
  page.getByRole('button').and(page.getByTestId('session'));

export const setCard = (page: Page, index: number) =>
  page.getByTestId(`set ${index}`).filter({ visible: true });

export const repRows = (within: Page | Locator) =>
  within.getByRole('button', { name: /^Repetition \d+,/ });

export const figure = (within: Page | Locator, label: string) =>
  within.getByTestId(`figure: ${label}`).filter({ visible: true });

/** Seeds a fresh app, and opens the summary of the newest session from History. */
export async function openSeededSummary(page: Page, plan: SeedPlan) {
  await launch(page);
  const seeded = await seed(page, plan);
  await openTab(page, 'History');
  await sessionCards(page).first().click();
  return seeded;
}

export async function correctSet(page: Page, index: number, correction: string) {
  await button(page, `Correct set ${index}`).click();
  await button(page, correction).click();
}

/** Chooses from the list behind a picker or a filter. */
export async function pick(page: Page, label: string, choice: string) {
  await button(page, new RegExp(`^${label}: `)).click();
  await page.getByRole('radio', { name: choice, exact: true }).click();
}
