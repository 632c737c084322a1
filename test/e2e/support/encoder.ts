import { expect, type Page } from '@playwright/test';
import { SCRIPTED } from '../../../dev/encoder/scriptedEncoder';
import { pause, repetition, sample, sequence, type Motion } from '../../../dev/lifts';
import type { Trace } from '../../../src/kinematics';

const STILL_S = 0.6;

const linkPhase = (page: Page) =>
  page.evaluate(() => window.tautline.services.link.store.getState().phase);

export const expectLinkUp = (page: Page) => expect.poll(() => linkPhase(page)).toBe('connected');

/** Connects the scripted encoder. The app remembers it, and reconnects after a launch. */
export async function connectEncoder(page: Page) {
  await page.evaluate((device) => window.tautline.services.link.connect(device), SCRIPTED);
  await expectLinkUp(page);
}

/** Sends exactly these samples, at once. With `thenDrop`, no frame follows until `restoreLink`. */
export const sendTrace = (page: Page, { tMs, posUm }: Trace, { thenDrop = false } = {}) =>
  page.evaluate(
    async ({ trace, drops }) => {
      await window.tautline.encoder.play(trace, { atOnce: true });
      if (drops) window.tautline.encoder.setInRange(false);
    },
    { trace: { tMs, posUm }, drops: thenDrop },
  );

/** Sends the motions at once, with the bar still before and after each. */
export const lift = (page: Page, ...motions: Motion[]) =>
  sendTrace(
    page,
    sample(sequence(pause(STILL_S), ...motions.flatMap((motion) => [motion, pause(STILL_S)]))),
  );

/** One squat of half a metre at each of these mean propulsive velocities. */
export const liftAt = (page: Page, velocitiesMs: number[]) =>
  lift(
    page,
    ...velocitiesMs.map((mpvMs) => repetition({ mpvMs, distanceM: 0.5, lowerFirst: true })),
  );

/** Takes the encoder out of range until `restoreLink`. */
export const dropLink = (page: Page) =>
  page.evaluate(() => window.tautline.encoder.setInRange(false));

/** Brings the encoder back, and waits for the app to reconnect by itself. */
export async function restoreLink(page: Page) {
  await page.evaluate(() => window.tautline.encoder.setInRange(true));
  await expectLinkUp(page);
}

export const setBluetooth = (page: Page, on: boolean) =>
  page.evaluate((given) => window.tautline.encoder.setRadio(given), on);
