import { button, expect, expectAccessible, field, launch, seed, test, text } from './support/app';
import {
  correctSet,
  figure,
  openSeededSummary,
  repRows,
  sessionCards,
  setCard,
  WHO,
} from './support/review';

test('review: the summary gives each set and repetition, and keeps notes', async ({ page }) => {
  const sets = [
    { loadKg: 60, mpvs: [1.4, 1, 0.9, 0.79], strays: [0], gaps: [2], targetReps: 5 },
    { loadKg: 80, mpvs: [0.6, 0.56] },
  ];
  const seeded = await openSeededSummary(page, { sessions: [{ ...WHO, sets }] });
  const sessionId = seeded.sessions[0]!.id;

  await expect(page.getByTestId('session best')).toContainText('1.00 m/sSquat at 60 kg, in set 1');
  const first = setCard(page, 1);
  await expect(first).toContainText('Set 1 · 60 kg3 of 5 reps');
  await expect(figure(first, 'Best')).toContainText('1.00 m/s');
  await expect(figure(first, 'Mean')).toContainText('0.90 m/s');
  await expect(figure(first, 'Peak power')).toContainText('1118 W');
  await expect(figure(first, 'Loss')).toContainText('21%');
  await expect(first).toContainText('Stopped by limit');
  await expect(button(page, 'Movement 1, 1.40 m/s, Far shorter than usual')).toBeVisible();
  await expect(button(page, 'Repetition 2, 0.90 m/s, 10% loss, Gap in the signal')).toBeVisible();

  await field(page, 'Notes').fill('Belt on');
  await expect(setCard(page, 2)).not.toContainText('Stopped by limit');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save notes').click();
  await expect(text(page, 'Notes saved')).toBeVisible();
  await launch(page, `/session/${sessionId}`);
  await expect(field(page, 'Notes')).toHaveValue('Belt on');

  await button(page, /^1RM/).click();
  await expect(page).toHaveURL(new RegExp(`one-rep-max.*${seeded.exercises.Squat}`));
  await page.goBack();
  await button(page, 'Export CSV').click();
  await expect(page).toHaveURL(`/export?sessionIds=${sessionId}`);
});

test('review: a session of 30 sets draws only the sets in view', async ({ page }) => {
  const mpvs = Array.from({ length: 20 }, (_, place) => 1 - place / 100);
  const sets = Array.from({ length: 30 }, (_, place) => ({ loadKg: 20 + place, mpvs }));
  await openSeededSummary(page, { sessions: [{ ...WHO, sets }] });

  await expect(page.getByTestId('session best')).toContainText('600 reps');
  await setCard(page, 1).getByRole('button', { name: 'Show repetitions' }).click();
  await expect(repRows(page)).toHaveCount(20);
  expect(await page.getByTestId(/^set \d+$/).count()).toBeLessThan(10);

  await expect(async () => {
    await field(page, 'Notes').scrollIntoViewIfNeeded();
    await expect(setCard(page, 30)).toContainText('Set 30 · 49 kg', { timeout: 500 });
  }).toPass();
});

test('review: an unfinished session is taken apart only once it is finished', async ({ page }) => {
  const sets = [{ loadKg: 60, mpvs: [1, 0.9] }];
  await openSeededSummary(page, { sessions: [{ ...WHO, sets, unfinished: true }] });

  await expect(repRows(page)).toHaveCount(2);
  await expect(button(page, /^Delete session/)).toBeDisabled();
  await button(page, 'Correct set 1').click();
  for (const name of [/^Split/, /^Move/, 'Delete set']) {
    await expect(button(page, name)).toBeDisabled();
  }
  await button(page, 'Close').click();

  await button(page, 'Finish').click();
  await expect(button(page, 'Delete session')).toBeEnabled();
  await correctSet(page, 1, 'Delete set');
  await button(page, 'Delete').click();
  await expect(text(page, 'No sessions yet')).toBeVisible();
});

test('review: a group’s summary leads to each athlete, an export and the next exercise', async ({
  page,
}) => {
  await launch(page);
  const sets = [{ loadKg: 60, mpvs: [1, 0.9] }];
  const { sessions, athletes } = await seed(page, {
    sessions: ['Test A', 'Test B'].map((athlete) => ({ ...WHO, athlete, sets })),
  });
  const sessionIds = sessions.map(({ id }) => id).join();
  const paramIs = (name: string, value: string) => (url: URL) =>
    url.searchParams.get(name) === value;
  await launch(page, `/group-summary?sessionIds=${sessionIds},never-stored`);

  await expect(text(page, '2 sets by 2 athletes')).toBeVisible();
  await sessionCards(page).last().click();
  await expect(page.getByRole('heading', { name: 'Test B' })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Export CSV').click();
  await expect(page).toHaveURL(paramIs('sessionIds', sessionIds));
  await page.goBack();
  await button(page, 'Next exercise').click();
  await expect(page).toHaveURL(paramIs('athleteIds', Object.values(athletes).join()));
});

test('access: History, the summaries, the corrections and Repetition detail', async ({ page }) => {
  const sets = [{ loadKg: 60, mpvs: [1.2, 1, 0.83, 0.7], strays: [0], gaps: [1] }];
  const seeded = await openSeededSummary(page, { traces: true, sessions: [{ ...WHO, sets }] });
  await expect(repRows(page)).toHaveCount(3);
  await expectAccessible(page);

  for (const correction of ['Change load or body mass', 'Split in two']) {
    await correctSet(page, 1, correction);
    await expectAccessible(page);
    await button(page, 'Close').click();
  }

  await repRows(page).first().click();
  await expect(page.getByRole('img', { name: /against time/ })).toHaveCount(2);
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(repRows(page)).toHaveCount(3);
  await button(page, 'Back').click();
  await expect(sessionCards(page)).toHaveCount(1);
  await expectAccessible(page);

  await launch(page, `/group-summary?sessionIds=${seeded.sessions[0]!.id}`);
  await expect(sessionCards(page)).toHaveCount(1);
  await expectAccessible(page);
});
