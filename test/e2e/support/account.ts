import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { startEmulators } from '../../../dev/firebase/emulators';
import { EMULATORS, TEST_LOGIN } from '../../../dev/firebase/project';
import { test as base, button, expect, field, hidePanel, openTab } from './app';

/** Adds a second phone. Only a test that asks for it starts the emulators. */
export const test = base.extend<{ secondPhone: Page }, { emulators: void }>({
  emulators: [
    // Playwright reads a fixture's needs from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, run) => {
      const emulators = await startEmulators();
      await run();
      await emulators.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  secondPhone: async ({ browser, emulators: _ }, run) => {
    const context = await browser.newContext();
    const errors: Error[] = [];
    const page = await context.newPage();
    page.on('pageerror', (error) => errors.push(error));
    await hidePanel(context);
    await run(page);
    await context.close();
    expect(errors).toEqual([]);
  },
});

export const newEmail = () => `coach-${randomUUID().slice(0, 8)}@example.com`;

export const isFirebase = ({ port, hostname }: URL) =>
  /google|firebase|cloudfunctions/.test(hostname) ||
  [EMULATORS.auth, EMULATORS.firestore, EMULATORS.functions].some((one) => `${one.port}` === port);

export const syncCard = (page: Page) => page.getByTestId('sync card');
export const syncRow = (page: Page) => page.getByTestId('sync status');

export const userIdOf = (page: Page) =>
  page.evaluate(() => window.tautline.services.logbook.settings.get().userId);

export const syncRawBeforehand = (page: Page) =>
  page.evaluate(() => window.tautline.services.logbook.settings.update({ syncRaw: true }));

export const agree = (page: Page, answer: string) =>
  page.getByRole('alertdialog').getByRole('button', { name: answer }).click();

export async function openAccount(page: Page) {
  await openTab(page, 'Settings');
  await button(page, /^(Sign in|Your account)/).click();
}

/** Fills in and sends the form on the Account screen. */
export async function enter(
  page: Page,
  way: 'Sign in' | 'Create account',
  email: string,
  password = TEST_LOGIN.password,
) {
  await page.getByRole('radio', { name: way }).click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, way).click();
}

/** From any tab, through the first sync, to Settings. */
export async function enterAndSync(page: Page, way: 'Sign in' | 'Create account', email: string) {
  await openAccount(page);
  await enter(page, way, email);
  await expect(syncCard(page)).toContainText('Synced');
  await button(page, 'Back').click();
}

/** A phone has the app's fonts and sounds installed, where a browser must still fetch them. */
export async function setAirplaneMode(page: Page, on: boolean) {
  await page.route('/assets/**', async (route) => route.fulfill({ response: await route.fetch() }));
  await page.context().setOffline(on);
}

/** As when the phone is picked up again, which makes it look for changes. */
export const bringToFront = (page: Page) =>
  page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
