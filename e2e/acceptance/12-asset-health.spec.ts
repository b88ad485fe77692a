import { getText, signIn } from '../support/actions';
import { recordRepair } from '../support/assetHistory';
import { expect, test } from '../support/fixtures';

test('12: 1,296 minutes of downtime show 99.0% uptime and the good badge', async ({ page, plant }) => {
  const assetId = await plant.manager.createAsset({ siteId: plant.siteId, name: 'Cooling water pump 2' });
  await recordRepair(plant, assetId, { downtimeMinutes: 1296 });
  await signIn(page, plant.manager, `/assets/${assetId}`);

  await page.getByRole('tab', { name: 'Health' }).click();

  await expect(getText(page, '99.0%')).toBeVisible();
  await expect(getText(page, 'Good')).toBeVisible();
});
