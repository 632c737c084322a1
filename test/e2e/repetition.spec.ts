import { LIFT_VARIABLES, LOWERING_VARIABLES } from '../../src/domain/variables';
import { button, expect, test, text } from './support/app';
import { figure, openSeededSummary, repRows, WHO } from './support/review';

const sets = [
  { loadKg: 50, mpvs: [1.2, 1] },
  { loadKg: 70, mpvs: [0.6] },
];

test('review: Repetition detail has the curves, a cursor and every variable', async ({ page }) => {
  const seeded = await openSeededSummary(page, { traces: true, sessions: [{ ...WHO, sets }] });
  const rep = await page.evaluate(
    (id) => window.tautline.services.logbook.reps.get(id)!,
    seeded.sessions[0]!.sets[0]!.reps[0]!,
  );
  await repRows(page).first().click();

  for (const { label, unit, decimals, read } of LIFT_VARIABLES) {
    await expect(figure(page, label)).toHaveText(`${read(rep).toFixed(decimals)} ${unit}${label}`);
  }
  const chart = page.getByRole('img', { name: /^Velocity.*Propulsive part.*Braking part/ });
  const cursor = page.getByTestId('cursor');
  await expect(cursor).toContainText(`${rep.peakVelMs.toFixed(2)} m/sVelocity`);

  await chart.hover({ position: { x: 250, y: 100 } });
  await page.mouse.down();
  const box = (await chart.boundingBox())!;
  await page.mouse.move(box.x + 110, box.y + 100, { steps: 4 });
  await page.mouse.up();
  await expect(cursor).toContainText(/^-\d\.\d\d m\/sVelocity.*-\d\.\d\d sTime$/);

  await page.getByRole('radio', { name: 'Power' }).click();
  await expect(cursor).toContainText(`${rep.peakPowerW.toFixed(0)} WPower`);

  await expect(button(page, 'Previous')).toBeDisabled();
  await button(page, 'Next').click();
  await expect(page.getByRole('heading', { name: 'Repetition 2 of 2' })).toBeVisible();
  await button(page, 'Next').click();
  await expect(page.getByTestId('repetition velocity')).toContainText('Set 2 · 70 kg');
  await expect(page.getByRole('img', { name: /^Power against time/ })).toBeVisible();
  await expect(button(page, 'Next')).toBeDisabled();

  await button(page, 'Discard repetition').click();
  await expect(text(page, 'Not counted')).toBeVisible();
  await button(page, 'Back').click();
  await expect(repRows(page)).toHaveCount(2);
});

test('squad: Repetition detail gives the lowering phase, also without its samples', async ({
  page,
}) => {
  const { sessions } = await openSeededSummary(page, { sessions: [{ ...WHO, sets }] });
  await repRows(page).first().click();
  for (const [place, shown] of ['1.00 s', '0.50 m/s', '0.20 s'].entries()) {
    await expect(figure(page, LOWERING_VARIABLES[place]!.label)).toContainText(shown);
  }
  await expect(text(page, 'The samples were never synced')).toBeVisible();

  await page.evaluate(
    (id) => window.tautline.services.logbook.sessions.remove(id),
    sessions[0]!.id,
  );
  await expect(text(page, 'This repetition is not here')).toBeVisible();
});
