import { getButton, getText, signIn } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createForkliftCheck } from '../support/inspections';

test('a starter template makes each chosen asset due', async ({ page, plant }) => {
  await plant.manager.createAsset({ siteId: plant.siteId, name: 'Extinguisher 1' });
  await plant.manager.createAsset({ siteId: plant.siteId, name: 'Extinguisher 2' });
  await signIn(page, plant.manager, '/inspections');

  await getButton(page, /^Fire extinguisher check/).click();
  await getButton(page, /^Assets/).click();
  await page.getByRole('checkbox', { name: 'Extinguisher 1' }).click();
  await page.getByRole('checkbox', { name: 'Extinguisher 2' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Create template').click();

  await expect(getButton(page, /^Fire extinguisher check, Extinguisher \d, Due/)).toHaveCount(2);
});

test('an archived template leaves the due list', async ({ page, plant }) => {
  await createForkliftCheck(plant);
  await signIn(page, plant.manager, '/inspections');
  await getButton(page, 'Templates').click();

  await getButton(page, 'More actions').click();
  await getButton(page, 'Archive').click();
  await getText(page, 'Archive this template?').waitFor();
  await getButton(page, 'Archive').click();
  await getText(page, 'Template archived').waitFor();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', { name: 'Inspections', exact: true })).toBeVisible();
  await expect(getText(page, 'No inspections yet')).toBeVisible();
});
