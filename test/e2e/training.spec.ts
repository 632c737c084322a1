import { repetition, steadyRise, stroke } from '../../dev/lifts';
import { button, cuesPlayed, expect, test, text } from './support/app';
import { lift, liftAt } from './support/encoder';
import { finishSession, live, openSetup, startSet } from './support/training';

const rise = (mpvMs, distanceM = 0.5) => repetition({ mpvMs, distanceM });

test('check 3: three rises of 0.5 m are three repetitions, and 0.05 m adds none', async ({
  page,
}) => {
  await openSetup(page);
  await startSet(page);
  await expect(text(page, 'Waiting for movement')).toBeVisible();

  await lift(page, rise(0.8), rise(0.78), rise(0.76), stroke(0.05, 0.3));
  await expect(live(page, 'Reps')).toHaveText('3');
  await expect(live(page, 'Velocity')).toHaveText('0.76');
  await expect(
    page.getByRole('img', { name: 'Repetitions in m/s: 0.80, 0.78, 0.76.' }),
  ).toBeVisible();
  expect(await cuesPlayed(page)).toEqual(['single', 'single', 'single']);
});

test('check 4: in Lab mode, Record, a movement and Stop make exactly one repetition', async ({
  page,
}) => {
  await openSetup(page);
  await startSet(page, { mode: 'Lab' });
  const capture = async (...motions) => {
    await button(page, 'Record').click();
    await lift(page, ...motions);
    await button(page, 'Stop').click();
  };

  await lift(page, rise(0.9));
  await capture(rise(0.6));
  await expect(live(page, 'Reps')).toHaveText('1');
  await expect(live(page, 'Velocity')).toHaveText('0.60');

  await capture();
  await expect(text(page, /^The bar did not rise/)).toBeVisible();
  await capture(stroke(0.04, 0.3));
  await expect(text(page, /^The bar rose less than 0.05 m/)).toBeVisible();
  await expect(live(page, 'Reps')).toHaveText('2');
});

test('check 5: 1.00, 0.90 and 0.79 m/s show 21% loss, sound the long tone and flag the set', async ({
  page,
}) => {
  await openSetup(page);
  await startSet(page);
  await liftAt(page, [1, 0.9, 0.79]);
  await expect(live(page, 'Loss')).toHaveText('21%');
  await expect(text(page, 'Stop: limit reached')).toBeVisible();
  expect(await cuesPlayed(page)).toEqual(['single', 'single', 'long']);

  await button(page, 'Discard last rep').click();
  await expect(live(page, 'Loss')).toHaveText('10%');
  await expect(text(page, /limit hit/)).toBeHidden();
  await button(page, /^Restore 0.79/).click();
  await expect(text(page, /limit hit/)).toBeVisible();

  await finishSession(page);
  await expect(page.getByTestId('set 1')).toContainText('Stopped by limit');
});

test('check 6: 0.5 m/s over 0.5 m with 50 kg reads 0.50 m/s, 0.50 m and 245 W', async ({
  page,
}) => {
  await openSetup(page);
  await startSet(page);
  await lift(page, steadyRise({ velocityMs: 0.5, distanceM: 0.5 }));
  await finishSession(page);
  await button(page, /^Repetition 1,/).click();

  const shown = async (label) =>
    parseFloat(await page.getByTestId(`figure: ${label}`).last().innerText());
  await expect(page.getByTestId('figure: Distance')).toBeVisible();
  expect(await shown('Mean velocity')).toBeCloseTo(0.5, 2);
  expect(await shown('Distance')).toBeCloseTo(0.5, 2);
  expect(Math.abs((await shown('Mean power')) / 245 - 1)).toBeLessThan(0.02);
});

test('check 8: a 30 s rest beeps at 10 s and at 0, then counts up', async ({ page }) => {
  await page.clock.install();
  await openSetup(page);
  await startSet(page, { fields: { Load: '50', Rest: '30' } });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  // A second tap would close the sheet again, or fall on Next set.
  await button(page, '50 kg, change the load').dblclick();
  await button(page, 'Close').click();
  await button(page, 'End set').dblclick();
  const timer = page.getByRole('timer');
  await expect(timer).toContainText('0:30of 0:30');

  for (const [waitMs, clock, cues] of [
    [19_500, '0:11', []],
    [1000, '0:10', ['restWarning']],
    [9000, '0:01', ['restWarning']],
    [1000, '0:00', ['restWarning', 'restOver']],
    [5000, '+0:05', ['restWarning', 'restOver']],
  ] as const) {
    await page.clock.runFor(waitMs);
    await expect(timer).toContainText(clock);
    expect(await cuesPlayed(page)).toEqual(cues);
  }
});
