import { button, expect, expectAccessible, field, launch, test, text } from './support/app';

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

test('access: Settings and its sheets', async ({ page }) => {
  await launch(page, '/settings');
  await expectAccessible(page);
  await button(page, /^Test the sounds/).click();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await button(page, /^Default rest/).click();
  await expectAccessible(page);
});
