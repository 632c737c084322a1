import {
  button,
  expect,
  expectAccessible,
  field,
  launch,
  openTab,
  seed,
  test,
  text,
} from './support/app';
import { connectEncoder, liftAt } from './support/encoder';
import { live, ONE_LIFTER, startSet } from './support/training';

test('review: Settings play each cue at the chosen volume, and are kept over a restart', async ({
  page,
}) => {
  const toggle = (name: string) => page.getByRole('switch', { name });
  await launch(page, '/settings');
  await expect(text(page, /^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(toggle('End sets automatically')).not.toBeChecked();
  await expect(toggle('Speak the velocity')).not.toBeChecked();

  const sounded = await page.evaluateHandle(() => {
    const log: string[] = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = async function () {
      const fromS = this.currentTime;
      await play.call(this);
      log.push(`${/sounds\/(\w+)/.exec(this.src)?.[1]} at ${this.volume} from ${fromS}`);
    };
    return log;
  });
  await page.getByRole('slider', { name: 'Volume' }).click();
  await button(page, /^Test the sounds/).click();
  await button(page, /^Loss limit reached/).click();
  await button(page, /^Loss limit reached/).click();
  await expect
    .poll(() => sounded.jsonValue())
    .toEqual(['single at 0.55 from 0', 'long at 0.55 from 0', 'long at 0.55 from 0']);
  await button(page, 'Close').click();

  await toggle('End sets automatically').click();
  await button(page, /^Stillness time/).click();
  await field(page, 'Seconds').fill('2');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 3 to 60 s.');
  await field(page, 'Seconds').fill('8');
  await button(page, 'Save').click();
  await toggle('Speak the velocity').click();
  await toggle('Audio cues').first().click();

  await launch(page, '/settings');
  await expect(toggle('After 8 s of stillness')).toBeChecked();
  await expect(toggle('Silent while audio cues are off')).toBeChecked();
  await toggle('Audio cues').first().click();
  await expect(text(page, '55%')).toBeVisible();
});

test('review: Settings reach a session, where 135 lb reads back as 135 and is stored in kilograms', async ({
  page,
}) => {
  await launch(page, '/settings');
  await seed(page, ONE_LIFTER);
  await connectEncoder(page);
  await page.getByRole('radio', { name: 'lb' }).click();
  await button(page, /^Default rest/).click();
  await page.getByRole('radio', { name: '3:00' }).click();

  await openTab(page, 'Athletes');
  await button(page, 'Start session').click();
  await expect(field(page, 'Rest')).toHaveValue('180');
  await startSet(page, { fields: { Load: '135' } });
  await liftAt(page, [0.8]);
  await expect(live(page, 'Reps')).toHaveText('1');
  await button(page, 'End set').click();
  await expect(field(page, 'Next load')).toHaveValue('135');
  await button(page, 'Finish session').click();
  await expect(button(page, 'Export CSV')).toBeVisible();
  await expect(text(page, /\b135 lb/).first()).toBeVisible();
  const storedKg = await page.evaluate(
    () => window.tautline.services.logbook.sessions.scan().next().value?.sets[0].loadKg,
  );
  expect(storedKg).toBeCloseTo(61.235, 3);
});

test('access: Settings and its sheets', async ({ page }) => {
  await launch(page, '/settings');
  await expectAccessible(page);
  await button(page, /^Test the sounds/).click();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await button(page, /^Default rest/).click();
  await expectAccessible(page);
});
