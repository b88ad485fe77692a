import { getButton, getText, signIn } from '../support/actions';
import { recordRepair } from '../support/assetHistory';
import { expect, test } from '../support/cameraFixtures';

test('4: scanning a label offline opens the asset with its history, instructions and safety text', async ({
  page,
  plant,
  showBarcode,
}) => {
  const assetId = await plant.manager.createAsset({
    siteId: plant.siteId,
    name: 'Cooling water pump 2',
    code: 'Kühl/pump 2',
    instructions: 'Vent the casing before starting.',
    safety: 'Isolate at panel MCC-4.',
  });
  await recordRepair(plant, assetId, { completionNotes: 'The coupling was out of line.' });
  await showBarcode(`tappet://scan?orgId=${plant.manager.member.orgId}&code=K%C3%BChl%2Fpump%202`);
  await signIn(page, plant.operator);
  await page.getByRole('tab', { name: 'Done' }).click();
  await getButton(page, /^Replace seal/).waitFor();
  await page.waitForFunction(() => 'BarcodeDetector' in globalThis);
  await page.context().setOffline(true);

  await page.getByLabel('Scan', { exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Cooling water pump 2' })).toBeVisible();
  await expect(getText(page, /Isolate at panel MCC-4/)).toBeVisible();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(getText(page, 'The coupling was out of line.')).toBeVisible();
  await page.getByRole('tab', { name: 'Instructions' }).click();
  await expect(getText(page, 'Vent the casing before starting.')).toBeVisible();
});
