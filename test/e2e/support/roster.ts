import type { Page } from '@playwright/test';
import { button } from './app';

export const athleteRows = (page: Page) => page.getByTestId('athlete row');

export const athleteRow = (page: Page, name: string) => athleteRows(page).filter({ hasText: name });

/** Drags an athlete's row to the left, which uncovers Archive and Delete. */
export async function swipeRow(page: Page, name: string) {
  await athleteRow(page, name).hover();
  const { x, y, width, height } = (await athleteRow(page, name).boundingBox())!;
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 200, y + height / 2, { steps: 6 });
  await page.mouse.up();
}

export async function chooseFile(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name: 'squad.csv', mimeType: 'text/csv', buffer });
}
