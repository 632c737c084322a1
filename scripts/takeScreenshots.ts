// Makes the README's pictures from the dev app, with the sample squad and the scripted encoder.
import { chromium, type Page } from '@playwright/test';
import { chromiumOptions } from '../dev/web/chromium';
import { PREVIEW_URL, startPreview } from '../dev/web/preview';
import { button, hidePanel, launch } from '../test/e2e/support/app';
import { connectEncoder, liftAt } from '../test/e2e/support/encoder';
import { startSet } from '../test/e2e/support/training';

/** Charts draw a few frames after their screen, and nothing in the page says when. */
const DRAWING_MS = 1500;

async function tour(page: Page): Promise<void> {
  const shoot = async (name: string): Promise<void> => {
    await page.waitForTimeout(DRAWING_MS);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  };

  await launch(page);
  await page.evaluate(() => window.tautline.loadSample());
  await connectEncoder(page);
  await shoot('athletes');

  await button(page, /^Sample Cheetah/).click();
  await button(page, '1RM').click();
  await shoot('one-rep-max');

  await launch(page);
  await page.getByRole('checkbox', { name: 'Sprinters' }).click();
  await button(page, /^Start/).click();
  await startSet(page, { fields: { 'Load for Sample Cheetah': '80' } });
  await liftAt(page, [0.84, 0.86, 0.82, 0.78, 0.75, 0.72, 0.67]);
  await shoot('live-set');
  await button(page, 'End set').click();
  await button(page, 'Finish session').click();
  await button(page, /^Sample Cheetah/).click();
  await button(page, /^Repetition 2,/).click();
  await shoot('repetition');
}

async function takeScreenshots(): Promise<void> {
  const server = await startPreview();
  const browser = await chromium.launch(chromiumOptions());
  try {
    const viewport = { width: 390, height: 844 };
    const context = await browser.newContext({
      baseURL: PREVIEW_URL,
      viewport,
      deviceScaleFactor: 1.5,
    });
    await hidePanel(context);
    await tour(await context.newPage());
  } finally {
    await browser.close();
    server.close();
  }
}

void takeScreenshots();
