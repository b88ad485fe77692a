import { getButton, signIn } from './support/actions';
import { downloadContent } from './support/downloads';
import { expect, test } from './support/fixtures';
import { chooseImportFile, commitImport } from './support/imports';

test('the asset list exports as CSV', async ({ page, plant }) => {
  await plant.manager.createAsset({ siteId: plant.siteId, name: 'Kühler', code: 'K-1' });
  await signIn(page, plant.manager, '/assets');
  await getButton(page, 'Export assets').click();

  const content = await downloadContent(page, /^CSV file/);

  expect(content.toString()).toContain('Kühler,K-1,Riverside');
});

test('the inventory exports the stock history of every listed part', async ({ page, plant }) => {
  await signIn(page, plant.manager, '/import');
  await chooseImportFile(page, 'Parts', 'parts.csv', 'Name,SKU,Quantity\nSeal,S-1,4\nBelt,B-1,2\n');
  await getButton(page, 'Preview import').click();
  await commitImport(page);
  await page.goto('/inventory');
  await getButton(page, 'Export parts').click();
  await getButton(page, /^Stock history instead/).click();
  await page.getByText('Export stock history').waitFor();

  const content = await downloadContent(page, /^CSV file/);

  expect(content.toString()).toMatch(/Seal,S-1,Riverside,4,4.*Belt,B-1,Riverside,2,2/s);
});

test('an admin downloads all data', async ({ page, plant }) => {
  await signIn(page, plant.manager, '/organisation');

  const content = await downloadContent(page, 'Download all data');

  expect(content.includes('records/members.jsonl')).toBe(true);
});
