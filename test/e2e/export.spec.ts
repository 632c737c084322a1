import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { parse } from 'papaparse';
import { button, expect, expectAccessible, launch, openTab, seed, test, text } from './support/app';

const sessionOf = (athlete: string, startedAt: string) => ({
  athlete,
  exercise: 'Squat',
  startedAt,
  sets: [{ loadKg: 60, mpvs: [0.9, 0.8] }],
});
const radio = (page: Page, name: string) => page.getByRole('radio', { name });

/** The browser's download stands in for the share sheet. */
async function exportCsv(page: Page, delimiter = ',') {
  const [shared] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export CSV').click(),
  ]);
  const csv = await readFile(await shared.path(), 'utf8');
  const { data, errors } = parse<Record<string, string>>(csv, {
    header: true,
    delimiter,
    skipEmptyLines: true,
  });
  expect(errors).toEqual([]);
  return { name: shared.suggestedFilename(), csv, rows: data };
}

test('check 10: exporting a session shares a CSV with a header and one row for each repetition', async ({
  page,
}) => {
  await launch(page, '/history');
  const sets = [
    { loadKg: 60, mpvs: [1, 0.5, 0.9, 0.79], discarded: [1] },
    { loadKg: 62.5, mpvs: [0.8] },
  ];
  await seed(page, { sessions: [{ ...sessionOf('Athlete, Tést', '2026-03-14T09:00Z'), sets }] });
  await button(page, /Athlete, Tést/).click();
  await button(page, 'Export CSV').click();
  await expect(page.getByTestId('export contents')).toContainText('4 reps');

  const { name, csv, rows } = await exportCsv(page);
  expect(name).toBe('tautline_athlete-test_2026-03-14_repetitions.csv');
  expect(csv).toContain('\r\n"Athlete, Tést",Squat,2026-03-14,2026-03-14T09:00:');
  expect(
    rows.map((row) =>
      [
        row.set,
        row.repetition,
        row.load_kg,
        row.mean_propulsive_velocity_m_s,
        row.velocity_loss_pct,
      ].join(' '),
    ),
  ).toEqual(['1 1 60 1 0', '1 2 60 0.9 10', '1 3 60 0.79 21', '2 1 62.5 0.8 0']);
  await expect(text(page, '4 rows exported')).toBeVisible();

  await page.getByRole('switch', { name: 'Add discarded reps' }).click();
  expect((await exportCsv(page)).rows.map((row) => row.discarded).join('')).toBe('01000');
});

test('review: Export takes a date range or chosen sessions, raw samples and semicolons', async ({
  page,
}) => {
  await page.clock.setFixedTime('2026-04-10T10:00Z');
  await launch(page, '/export');
  await expect(text(page, 'Nothing to export yet')).toBeVisible();
  await seed(page, {
    traces: true,
    sessions: [
      sessionOf('Test One', '2025-03-01T10:00Z'),
      sessionOf('Test One', '2026-03-02T10:00Z'),
      sessionOf('Test Two', '2026-03-20T10:00Z'),
      sessionOf('Test One', '2026-04-09T10:00Z'),
    ],
  });
  const contents = page.getByTestId('export contents');
  await expect(contents).toContainText('2 sessions · 2 athletes');
  await radio(page, 'Today').click();
  await expect(button(page, 'Export CSV')).toBeDisabled();

  await button(page, /^From:/).click();
  await button(page, 'Previous month').click();
  await button(page, '2 March 2026').click();
  await button(page, 'Athlete: All athletes').click();
  await radio(page, 'Test One').click();
  expect((await exportCsv(page)).name).toBe(
    'tautline_test-one_2026-03-02_to_2026-04-09_repetitions.csv',
  );

  await radio(page, 'Sessions').click();
  await button(page, /^Sessions:/).click();
  await button(page, 'Athlete: Test One').click();
  await radio(page, 'All athletes').click();
  await page.getByRole('checkbox', { name: 'Test Two' }).click();
  await button(page, 'Done').click();
  await radio(page, 'Raw samples').click();
  await radio(page, 'Semicolons').click();
  const { rows } = await exportCsv(page, ';');
  expect(new Set(rows.map((row) => `${row.athlete} ${row.repetition}`))).toEqual(
    new Set(['Test Two 1', 'Test Two 2']),
  );
  expect(rows.find((row) => row.concentric === '1')?.position_m).toMatch(/^-0,\d+$/);

  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  await button(page, 'Export CSV').click();
  await expect(radio(page, 'Semicolons')).toBeChecked();
});

test('review: a failed, incomplete or cancelled export says so and leaves no half file', async ({
  page,
}) => {
  await launch(page, '/export');
  await seed(page, { sessions: [sessionOf('Test One', '2026-03-02T10:00Z')] });
  await radio(page, 'All time').click();
  const unfinished = () => page.evaluate(() => window.tautline.files.unfinished());

  await page.evaluate(() => (window.tautline.files.roomBytes = 700));
  await button(page, 'Export CSV').click();
  await expect(page.getByRole('alert')).toContainText('The phone’s storage is full');
  expect(await unfinished()).toEqual([]);

  await page.evaluate(() => (window.tautline.files.roomBytes = Infinity));
  await radio(page, 'Raw samples').click();
  await button(page, 'Export CSV').click();
  await expect(page.getByRole('alert')).toContainText('No samples for 2 repetitions');

  await page.evaluate(() => {
    window.tautline.services.account.fetchTraces = () => new Promise(() => {});
  });
  await button(page, 'Export CSV').click();
  await expect(page.getByRole('progressbar', { name: 'Export progress' })).toBeVisible();
  await expect.poll(unfinished).toHaveLength(1);
  await button(page, 'Cancel').click();
  await expect(button(page, 'Export CSV')).toBeEnabled();
  expect(await unfinished()).toEqual([]);
});

test('access: Export and its sheets, on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launch(page, '/export');
  await seed(page, { sessions: [sessionOf('Test One', '2026-03-02T10:00Z')] });
  await radio(page, 'All time').click();
  await expectAccessible(page);
  await button(page, /^To:/).click();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await radio(page, 'Sessions').click();
  await button(page, /^Sessions:/).click();
  await expectAccessible(page);
});
