import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { SeedPlan } from '../../../dev/storage/seed';
import { differencesOnPhone } from './phoneLayout';

export { expect };

/** Shows the app alone, with no phone frame or control panel around it. */
export const hidePanel = (context: BrowserContext) =>
  context.addInitScript(() => localStorage.setItem('devPanel', 'off'));

/** Any error that the app leaves uncaught fails the test. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await hidePanel(page.context());
    await run(page);
    expect(errors).toEqual([]);
  },
});

/** Launches the app at a route. A running app is closed first, and keeps what it has stored. */
export async function launch(page: Page, route = '/') {
  await page.evaluate(() => window.tautline?.storage.flushed());
  await page.goto(route);
  await expect(page.getByRole('heading').first()).toBeVisible();
}

export const seed = (page: Page, plan: SeedPlan) =>
  page.evaluate((given) => window.tautline.seed(given), plan);

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string | RegExp) =>
  page.getByRole('textbox', { name, exact: true });

/** Text on the screen in front. Covered screens stay in the page, hidden. */
export const text = (page: Page, wanted: string | RegExp) =>
  page.getByText(wanted, { exact: true }).and(page.locator(':visible:not([aria-hidden="true"] *)'));

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const cuesPlayed = (page: Page) =>
  page.evaluate(() => window.tautline.cues.played.map(({ cue }) => cue));

/**
 * axe finds no serious fault, every control is at least 44 points each way, and a phone's layout
 * engine gives every box the same size.
 */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect(serious).toEqual([]);

  const small = await page
    .locator(
      ':is(button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]):visible:not([aria-hidden="true"] *)',
    )
    .evaluateAll((controls: HTMLElement[]) =>
      controls
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
        .map((control) => control.ariaLabel ?? control.textContent),
    );
  expect(small).toEqual([]);

  await expect.poll(() => differencesOnPhone(page)).toEqual([]);
}
