import { getButton, getField, signIn } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createForkliftCheck, passFirstItemAndFailSecond } from '../support/inspections';
import { addGalleryPhotos } from '../support/media';

test.beforeEach(async ({ page, plant }) => {
  await createForkliftCheck(plant);
  await signIn(page, plant.operator, '/inspections');
  await getButton(page, /^Forklift check/).click();
  await passFirstItemAndFailSecond(page);
  await getField(page, 'What is wrong?').fill('The left hose is split');
});

test('a half-finished run survives a restart without a connection', async ({ page }) => {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await addGalleryPhotos(page);
  await getButton(page, /^Photo 1/)
    .locator('img')
    .waitFor();

  await page.goto('/inspections');
  await getButton(page, /^Forklift check, Forklift 2, 2 of 2 done/).click();

  await expect(getField(page, 'What is wrong?')).toHaveValue('The left hose is split');
  await expect(getButton(page, /^Photo 1/).locator('img')).toBeVisible();
});
