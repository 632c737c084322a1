import { button, expect, launch, openTab, seed, test, text } from './support/app';
import { pick, sessionCards } from './support/review';

const sets = [{ loadKg: 60, mpvs: [1] }];

test('review: History groups by day, filters, and reads older sessions as it scrolls', async ({
  page,
}) => {
  await launch(page, '/history');
  await expect(text(page, 'No sessions yet')).toBeVisible();

  const { athletes } = await seed(page, {
    sessions: [
      ...Array.from({ length: 45 }, (_, week) => ({
        athlete: 'Test A',
        exercise: 'Squat',
        startedAt: new Date(Date.UTC(2023, 0, 1 + week * 7, 12)).toISOString(),
        sets,
      })),
      // One day in Madrid, two in UTC.
      { athlete: 'Test B', exercise: 'Squat', startedAt: '2024-03-01T23:30Z', sets },
      { athlete: 'Test B', exercise: 'Bench press', startedAt: '2024-03-02T10:00Z', sets },
    ],
  });
  await expect(sessionCards(page).first()).toContainText('Test B11:00 · Bench press1.00');
  await expect(page.getByRole('heading', { name: /Mar 2024/ })).toHaveText(['2 Mar 2024']);

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(text(page, '1 Jan 2023')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  expect(await sessionCards(page).count()).toBeLessThan(20);

  await pick(page, 'Athlete', 'Test B');
  await expect(sessionCards(page)).toHaveCount(2);
  await pick(page, 'Exercise', 'Bench press');
  await expect(sessionCards(page)).toHaveCount(1);
  await pick(page, 'Athlete', 'Test A');
  await button(page, 'Show all sessions').click();
  await expect(button(page, 'Exercise: All exercises')).toBeVisible();

  const athleteId = athletes['Test B']!;
  await launch(page, `/history?athleteId=${athleteId}`);
  await expect(sessionCards(page)).toHaveCount(2);
  await button(page, 'Export').click();
  await expect(page).toHaveURL(`/export?athleteId=${athleteId}`);
  await page.goBack();
  await page.evaluate((id) => window.tautline.services.logbook.athletes.remove(id), athleteId);
  await expect(button(page, 'Athlete: All athletes')).toBeVisible();
  await expect(sessionCards(page).first()).toContainText('Test A');
});

test('review: History names the days afresh when it is opened after midnight', async ({ page }) => {
  await page.clock.setFixedTime('2026-03-14T12:00Z');
  await launch(page, '/history');
  await seed(page, {
    sessions: [{ athlete: 'Test A', exercise: 'Squat', startedAt: '2026-03-14T10:00Z', sets }],
  });
  await expect(text(page, 'Today')).toBeVisible();

  await openTab(page, 'Settings');
  await page.clock.setFixedTime('2026-03-15T12:00Z');
  await openTab(page, 'History');
  await expect(text(page, 'Yesterday')).toBeVisible();
});
