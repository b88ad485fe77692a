import { getButton, getField, getText, signIn } from '../support/actions';
import { expect, test } from '../support/cameraFixtures';
import {
  createForkliftCheck,
  FORKLIFT_CODE,
  passFirstItemAndFailSecond,
  submitRun,
} from '../support/inspections';
import { addGalleryPhotos } from '../support/media';

test('a failure recorded offline reaches the manager as one run and one linked work order', async ({
  page,
  plant,
  showBarcode,
  openDevice,
}) => {
  await createForkliftCheck(plant);
  await showBarcode(`tappet://scan?orgId=${plant.manager.member.orgId}&code=${FORKLIFT_CODE}`);
  await signIn(page, plant.operator, '/inspections');
  await getButton(page, /^Forklift check/).waitFor();
  await page.waitForFunction(() => 'BarcodeDetector' in globalThis);
  await page.context().setOffline(true);

  await page.getByLabel('Scan', { exact: true }).click();
  await getButton(page, 'Start Forklift check').click();
  await passFirstItemAndFailSecond(page);
  await getField(page, 'What is wrong?').fill('The left hose is split');
  await addGalleryPhotos(page);
  await getButton(page, /^Photo 1/).waitFor();
  await expect(page.getByRole('switch', { name: 'Create follow-up work order' })).toBeChecked();
  await submitRun(page);
  await expect(getText(page, 'Not sent yet')).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(() => plant.manager.listRecords('workOrders'))
    .toMatchObject([{ attachments: [{ uploadState: 'uploaded' }] }]);
  const managerPage = await openDevice();
  await signIn(managerPage, plant.manager, '/inspections/records');
  const runCards = getButton(managerPage, /^Forklift check/);
  await expect(runCards).toHaveText([/Luis Moreno.*Failed.*Follow-up open/]);
  await runCards.click();
  await getButton(managerPage, /^Follow-up work order, #1/).click();
  await expect(getText(managerPage, /Hoses are free of leaks: Fail\s+The left hose is split/)).toBeVisible();
  await expect(getButton(managerPage, 'Photo 1').locator('img')).toBeVisible();
  await getButton(managerPage, /^From a failed inspection/).click();
  await expect(getText(managerPage, '1 of 2 items failed')).toBeVisible();
});
