import { button, expect, expectAccessible, field, launch, test, text } from './support/app';
import { athleteRow, athleteRows, chooseFile } from './support/roster';

const LIST = `Club list
Vorname;Name;Gewicht (kg);Geburtsdatum;Team
Zoë;Sample;61,5;03.04.2004;U23
Bo;Sample;heavy;01.02.1999;U23
Cy;Sample;;05.06.2001;u23
ZOE;SAMPLE;;;
`;

test('squad: a list is previewed with its bad rows and duplicates, and adds nobody twice', async ({
  page,
}) => {
  await launch(page);
  await button(page, 'Import a list').click();
  await chooseFile(page, Buffer.from(LIST, 'latin1'));
  await expect(page.getByRole('alert')).toContainText('CSV UTF-8');
  await chooseFile(page, Buffer.from(LIST));
  await expect(text(page, 'Row 4, “Bo Sample”')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Same name as row 3' })).not.toBeChecked();
  await button(page, 'Add 2 athletes').click();
  await expect(athleteRows(page)).toHaveText([/Cy Sample/, /Zoë Sample/]);
  await expect(page.getByRole('checkbox')).toHaveText(['All', 'U23']);

  await button(page, 'Import a list').click();
  await field(page, 'Or paste a list').fill(LIST);
  await button(page, 'Preview').click();
  await expect(page.getByTestId('import count')).toContainText('3 likely duplicates');
  await expect(button(page, 'Add athletes')).toBeDisabled();

  await button(page, 'Change the list').click();
  await field(page, 'Or paste a list').fill('Name\tWeight\nDi Sample\t176.4');
  await button(page, 'Preview').click();
  await expect(button(page, 'Add athletes')).toBeDisabled();
  await page.getByRole('radio', { name: 'lb' }).click();
  await button(page, 'Add 1 athlete').click();
  await athleteRow(page, 'Di Sample').click();
  await expect(page.getByTestId('profile')).toContainText('80 kg');
});

test('access: the import and its preview', async ({ page }) => {
  await launch(page, '/roster-import');
  await expectAccessible(page);
  await field(page, 'Or paste a list').fill(LIST.replace(' (kg)', ''));
  await button(page, 'Preview').click();
  await expect(page.getByTestId('import count')).toBeVisible();
  await expectAccessible(page);
});
