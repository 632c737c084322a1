import { chromium } from '@playwright/test';
import { chromiumOptions } from '../dev/web/chromium';

/** A barbell with a taut cord down to its encoder, around the origin of a 100-unit square. */
const MARK = `
  <rect x="-36" y="-16.5" width="72" height="5" rx="2.5"/>
  <rect x="-23.5" y="-29" width="8" height="30" rx="3"/>
  <rect x="15.5" y="-29" width="8" height="30" rx="3"/>
  <rect x="-31.5" y="-24" width="6" height="20" rx="2.5"/>
  <rect x="25.5" y="-24" width="6" height="20" rx="2.5"/>
  <rect x="-1.3" y="-14" width="2.6" height="29"/>
  <path fill-rule="evenodd" d="M-11 24a11 11 0 0 1 22 0v4.5a3 3 0 0 1-3 3h-16a3 3 0 0 1-3-3z
    M0 19.5a4 4 0 0 0 0 8a4 4 0 0 0 0-8z"/>`;

const GROUND = `
  <linearGradient id="accent" x2="1" y2="1">
    <stop stop-color="#3B82F6"/><stop offset="1" stop-color="#1D4ED8"/>
  </linearGradient>
  <rect x="-50" y="-50" width="100" height="100" fill="url(#accent)"/>`;

/** Android masks the adaptive icon and the splash to a circle, so the mark is smaller there. */
const IMAGES = [
  { name: 'icon', pixels: 1024, ink: '#FFFFFF', scale: 1, ground: GROUND },
  { name: 'adaptive-foreground', pixels: 1024, ink: '#FFFFFF', scale: 0.66 },
  { name: 'notification', pixels: 96, ink: '#FFFFFF', scale: 1.3 },
  { name: 'splash-light', pixels: 1024, ink: '#2563EB', scale: 0.9 },
  { name: 'splash-dark', pixels: 1024, ink: '#60A5FA', scale: 0.9 },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  for (const { name, pixels, ink, scale, ground = '' } of IMAGES) {
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(`
      <svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">
        ${ground}<g fill="${ink}" transform="scale(${scale})">${MARK}</g>
      </svg>`);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: !ground });
  }
  await browser.close();
}

void drawIcons();
