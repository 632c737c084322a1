import { pause, stroke } from '../../dev/lifts';
import { button, cuesPlayed, expect, field, test, text } from './support/app';
import { lift, liftAt } from './support/encoder';
import { finishSession, live, openSetup, startSet } from './support/training';

const NAMES = ['Sample A', 'Sample B', 'Sample C', 'Sample D'];
const SQUAD = {
  athletes: NAMES.map((name) => ({ name })),
  exercises: [{ name: 'Squat' }, { name: 'Row' }],
};

const startRotation = (page, athletes) =>
  startSet(page, {
    athletes,
    exercise: 'Squat',
    fields: Object.fromEntries(athletes.map((name, at) => [`Load for ${name}`, `${50 + at * 10}`])),
  });

const changeSettings = (page, change) =>
  page.evaluate((given) => window.tautline.services.logbook.settings.update(given), change);

/** Each stored session as its athlete's name and, for each set, the load and the velocities. */
const stored = (page) =>
  page.evaluate(() => {
    const { sessions, sets, athletes } = window.tautline.services.logbook;
    const velocities = (id) => sets.get(id).reps.map((rep) => rep.meanPropVelMs.toFixed(2));
    return [...sessions.scan()]
      .map((entry) => [
        athletes.get(entry.session.athleteId).name,
        ...entry.sets.map(({ id, loadKg }) => `${loadKg}: ${velocities(id)}`),
      ])
      .sort();
  });

test('squad: four athletes do three sets each, with one tap between lifters', async ({ page }) => {
  const { athletes } = await openSetup(page, SQUAD);
  await changeSettings(page, { autoEndSet: true });
  await startRotation(page, NAMES);

  const velocities = (round, at) =>
    [0, 0.02].map((tiring) => (0.6 + at * 0.1 - round * 0.03 - tiring).toFixed(2));
  for (const round of [0, 1, 2]) {
    for (const [at, name] of NAMES.entries()) {
      if (round + at > 0) await button(page, 'Next set').click();
      await expect(page.getByRole('heading', { name })).toBeVisible();
      await liftAt(page, velocities(round, at).map(Number));
      await lift(page, pause(10));
    }
  }
  await expect(page.getByTestId('next up')).toHaveText('Sample A');
  await expect(page.getByTestId('waiting')).toHaveText([
    /Sample BRested \d+:\d\d/,
    /Sample CRested/,
    /Sample DRested/,
  ]);

  await button(page, 'Finish session').click();
  expect(await stored(page)).toEqual(
    NAMES.map((name, at) => [
      name,
      ...[0, 1, 2].map((round) => `${50 + at * 10}: ${velocities(round, at)}`),
    ]),
  );
  await button(page, 'Next exercise').click();
  await expect(button(page, 'Athlete: 4 athletes, taking turns')).toBeVisible();
  await expect(button(page, 'Exercise: Choose an exercise')).toBeVisible();

  await field(page, 'Load for Sample A').fill('30');
  await button(page, 'Use 30 kg for 3 more').click();
  await page.evaluate(
    (id) => window.tautline.services.logbook.athletes.remove(id),
    athletes['Sample B'],
  );
  await expect(button(page, 'Athlete: 3 athletes, taking turns')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Load for Sample D')).toHaveValue('30');
});

test('squad: turns are skipped and reordered, a latecomer joins, and an uncalled lift is claimed', async ({
  page,
}) => {
  await openSetup(page, SQUAD);
  await startRotation(page, NAMES.slice(0, 3));
  await liftAt(page, [0.9, 0.88]);
  await button(page, 'End set').click();

  await button(page, 'Skip').click();
  await expect(page.getByTestId('next up')).toHaveText('Sample C');
  await button(page, 'Add an athlete').click();
  await page.getByRole('checkbox', { name: 'Sample D' }).check();
  await button(page, 'Done').click();
  await button(page, 'More for Sample D').click();
  await button(page, 'Go next').click();
  await field(page, 'Next load').fill('42,5');
  await expect(page.getByTestId('waiting')).toHaveText([/Sample C/, /Sample A/, /Sample B/]);

  await liftAt(page, [0.7, 0.68]);
  await expect(text(page, 'Whose repetitions are these?')).toBeVisible();
  await button(page, 'Sample B').click();
  await expect(page.getByRole('heading', { name: 'Sample B' })).toBeVisible();
  await liftAt(page, [0.66]);
  await button(page, 'End set').click();
  await button(page, 'Next set').click();
  await liftAt(page, [1.1]);
  await finishSession(page);

  expect(await stored(page)).toEqual([
    ['Sample A', '50: 0.90,0.88'],
    ['Sample B', '60: 0.70,0.68,0.66'],
    ['Sample D', '42.5: 1.10'],
  ]);
});

test('squad: hands free, a set ends by itself, plates start nothing, and a lift starts the next', async ({
  page,
}) => {
  await openSetup(page);
  await changeSettings(page, { autoEndSet: true, speakVelocity: true });
  await startSet(page);
  await lift(page, pause(15));
  await liftAt(page, [0.9, 0.88]);
  await expect(live(page, 'Reps')).toHaveText('2');

  await lift(page, pause(10), stroke(0.14, 0.5), stroke(-0.14, 0.5));
  await expect(page.getByRole('heading', { name: 'Rest' })).toBeVisible();
  await field(page, 'Next load').fill('5');
  await field(page, 'Next load').fill('');
  await button(page, 'Add an athlete').click();
  await button(page, 'New athlete').click();
  await field(page, 'Name').fill('Sample B');
  await liftAt(page, [0.85]);
  await expect(field(page, 'Name')).toHaveValue('Sample B');
  await button(page, 'Add').click();
  await button(page, 'Done').click();
  await expect(button(page, '50 kg, change the load')).toBeVisible();
  await expect(text(page, 'Set 2 · Squat')).toBeVisible();
  await expect(live(page, 'Reps')).toHaveText('1');
  expect(await page.evaluate(() => window.tautline.cues.spoken)).toEqual(['0.90', '0.88', '0.85']);
});

test('squad: a velocity zone is drawn and has its own cue, and an exercise can headline peak velocity', async ({
  page,
}) => {
  await openSetup(page, {
    athletes: [{ name: 'Sample A' }],
    exercises: [{ name: 'Squat' }, { name: 'Jump', headline: 'peak' }],
  });
  await button(page, 'Add a velocity zone').click();
  await startSet(page, {
    exercise: 'Squat',
    fields: { Load: '50', 'Zone from': '0,75', 'Zone to': '1' },
  });
  await liftAt(page, [0.8, 0.78, 0.72]);
  await expect(text(page, 'Under the zone')).toBeVisible();
  await expect(page.getByRole('img', { name: 'The zone is 0.75 to 1.00.' })).toBeVisible();
  expect(await cuesPlayed(page)).toEqual(['single', 'single', 'low']);

  await finishSession(page);
  await button(page, 'Back').click();
  await button(page, 'Start session').click();
  await startSet(page, { exercise: 'Jump' });
  await liftAt(page, [1, 0.9]);
  const peakMs = await page.evaluate(
    () => window.tautline.services.training.store.getState().live.reps[1].peakVelMs,
  );
  await expect(text(page, 'Peak velocity, m/s')).toBeVisible();
  await expect(live(page, 'Velocity')).toHaveText(peakMs.toFixed(2));
  await expect(live(page, 'Loss')).toHaveText('10%');
});
