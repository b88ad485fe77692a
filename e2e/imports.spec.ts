import { getButton, getField, getText, signIn } from './support/actions';
import { downloadContent } from './support/downloads';
import { expect, test } from './support/fixtures';
import { chooseImportFile, commitImport } from './support/imports';

test('a new manager imports the downloaded template from the first-run screen', async ({ page, plant }) => {
  await signIn(page, plant.manager);
  await getButton(page, /^Import a spreadsheet/).click();
  await getButton(page, 'Download a template').click();
  const template = await downloadContent(page, /^Excel workbook/);

  await chooseImportFile(page, 'Assets', 'assets.xlsx', template);
  await getButton(page, 'Preview import').click();
  await commitImport(page);
  await getButton(page, 'View assets').click();

  await expect(getText(page, 'Example line')).toBeVisible();
});

test('a corrected column, value and date order are what gets imported', async ({ page, plant }) => {
  const content = Buffer.from('Arbeit;Status;Completed on\r\nÖlwechsel;Fertig;03.04.2025\r\n', 'latin1');
  await signIn(page, plant.manager, '/import');
  await chooseImportFile(page, 'Work orders', 'history.csv', content);

  await getField(page, 'Import Arbeit as').selectOption('Title');
  await getField(page, 'Status Fertig means').selectOption('Done');
  await page.getByRole('radio', { name: 'Day first' }).click();
  await getButton(page, 'Preview import').click();
  await commitImport(page);

  expect(await plant.manager.listRecords('workOrders')).toMatchObject([
    { title: 'Ölwechsel', status: 'done', completedAt: expect.stringMatching(/^2025-04-03/) },
  ]);
});

test('rejected rows download with their causes', async ({ page, plant }) => {
  await signIn(page, plant.manager, '/import');
  await chooseImportFile(page, 'Parts', 'parts.csv', 'Name,Quantity\nSeal,4\nBelt,some\n');
  await getButton(page, 'Preview import').click();

  const content = await downloadContent(page, 'Download these rows');

  expect(content.toString()).toContain('3,Quantity: “some” is not a number.,Belt,some');
});
