import { button, expect, expectAccessible, launch, openTab, test, text } from './support/app';

const START_MS = Date.parse('2026-03-14T10:00Z');

test('review: the Stopwatch laps, pauses and resets, and keeps time across tabs and a restart', async ({
  page,
}) => {
  const at = (seconds: number) => page.clock.setFixedTime(START_MS + seconds * 1000);
  const reading = page.getByTestId('stopwatch reading');
  await at(0);
  await launch(page, '/stopwatch');
  await expect(button(page, 'Lap')).toBeDisabled();
  await button(page, 'Start').click();
  await at(12.5);
  await button(page, 'Lap').click();

  await openTab(page, 'Settings');
  await at(75);
  await openTab(page, 'Stopwatch');
  await expect(reading).toHaveText('1:15.00');
  await button(page, 'Lap').click();

  await at(3700);
  await launch(page, '/stopwatch');
  await expect(reading).toHaveText('1:01:40.00');
  await expect(page.getByTestId('lap')).toHaveText([
    /Lap 2.*Longest.*1:02\.50.*1:15\.00/,
    /Lap 1.*Shortest.*0:12\.50/,
  ]);

  await button(page, 'Pause').click();
  await at(5000);
  await button(page, 'Start').click();
  await at(5001);
  await expect(reading).toHaveText('1:01:41.00');
  await button(page, 'Pause').click();
  await button(page, 'Reset').click();
  await expect(reading).toHaveText('0:00.00');
  await expect(text(page, 'No laps yet')).toBeVisible();
});

test('access: the Stopwatch with laps', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launch(page, '/stopwatch');
  for (const name of ['Start', 'Lap', 'Lap', 'Pause']) await button(page, name).click();
  await expectAccessible(page);
});
