import { expect, test } from '@playwright/test';

test.use({ viewport: { width: 1280, height: 900 } });

test('a desktop window shows the app at phone size, beside a panel that plays a file', async ({
  page,
}) => {
  const app = page.frameLocator('iframe');
  const play = (content: string) =>
    page
      .getByLabel('Play a t_ms,pos_um file')
      .setInputFiles({ name: 'lift.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });

  await page.goto('/');
  await app.getByRole('button', { name: 'Encoder: Not connected' }).click();
  await expect(page).toHaveURL('/device');
  expect(await app.locator('body').evaluate(() => window.innerWidth)).toBe(390);
  await app.getByRole('button', { name: 'Scan for encoders' }).click();
  await app.getByRole('button', { name: 'Scripted encoder' }).click();

  await play('time,height\n0,0');
  await expect(page.getByRole('status').filter({ hasText: 'no number under t_ms' })).toBeVisible();
  const rows = Array.from({ length: 41 }, (_, step) => `${step * 10},${step * 3000}`);
  await play(`\uFEFFt_ms,pos_um\r\n${rows.join('\r\n')}\r\n`);
  await expect(app.getByTestId('cord position')).toContainText('12.0 cm');

  await page.getByLabel('Bluetooth').uncheck();
  await expect(app.getByText('Bluetooth is off')).toBeVisible();
});
