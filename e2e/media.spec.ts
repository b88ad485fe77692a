import type { Page } from '@playwright/test';

import { getButton, getText, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import { addGalleryPhotos } from './support/media';

test.use({ permissions: ['microphone', 'camera'], serviceWorkers: 'block' });

test.beforeEach(async ({ page, plant }) => {
  const id = await plant.manager.createWorkOrder({ siteId: plant.siteId, title: 'Replace seal' });
  await signIn(page, plant.operator, `/work-orders/${id}`);
});

async function holdRecordButton(page: Page) {
  await getButton(page, 'Record voice note').hover();
  await page.mouse.down();
  await expect(page.getByRole('timer')).toHaveText(/^0:0[2-9]/);
}

test('a held voice note reaches another device as WAV and plays there', async ({
  page,
  plant,
  openDevice,
}) => {
  await holdRecordButton(page);
  await page.mouse.up();
  await getButton(page, 'Play voice note 1').waitFor();
  await expect(getText(page, 'Pending')).toHaveCount(0);
  const managerPage = await openDevice();
  await signIn(managerPage, plant.manager, page.url());
  const download = managerPage.waitForResponse(/\/media\//);

  await getButton(managerPage, 'Play voice note 1').click();

  await managerPage.locator('[role=slider][aria-valuenow="1"]').waitFor();
  expect((await download).headers()['content-type']).toBe('audio/wav');
});

test('a running recording is saved by another tab once its own tab crashes', async ({
  page,
  plant,
  context,
}) => {
  await holdRecordButton(page);
  const secondTab = await context.newPage();
  await secondTab.goto(page.url());
  await getButton(secondTab, 'Start').waitFor();
  await expect(page.getByRole('timer')).toBeVisible();

  // The command never returns a result, because the renderer is gone.
  void Promise.allSettled([(await context.newCDPSession(page)).send('Page.crash')]);

  await expect(getText(secondTab, /^Your interrupted voice note was saved/)).toBeVisible();
  await expect
    .poll(() => plant.manager.listRecords('workOrders'))
    .toMatchObject([{ attachments: [{ kind: 'voice', uploadState: 'uploaded' }] }]);
});

test('sliding up cancels a held recording', async ({ page }) => {
  await holdRecordButton(page);

  await page.mouse.move(150, 300, { steps: 4 });
  await getText(page, 'Release to cancel').waitFor();
  await page.mouse.up();

  await expect(page.getByRole('timer')).toBeHidden();
  await expect(getButton(page, 'Play voice note 1')).toBeHidden();
});

test('the camera takes several photos in a row', async ({ page, plant }) => {
  await getButton(page, 'Photo').click();
  await getButton(page, 'Take a photo').click();

  await getButton(page, 'Take photo').click();
  await getText(page, '1 photo added').waitFor();
  await getButton(page, 'Take photo').click();

  await expect
    .poll(() => plant.manager.listRecords('workOrders'))
    .toMatchObject([{ attachments: [{ uploadState: 'uploaded' }, { uploadState: 'uploaded' }] }]);
});

test('an unsent photo survives a reload, and two tabs send it once', async ({ page, context }) => {
  let isUploadBlocked = true;
  let uploadCount = 0;
  await context.route('**/api/v1/media', (route) => {
    if (isUploadBlocked) return route.abort();
    uploadCount += 1;
    return route.continue();
  });
  await addGalleryPhotos(page);
  await getButton(page, 'Photo 1, Failed').waitFor();
  await page.reload();
  const secondTab = await context.newPage();
  await secondTab.goto(page.url());
  await getButton(secondTab, 'Photo 1, Failed').waitFor();

  isUploadBlocked = false;

  await expect(getButton(page, 'Photo 1')).toBeVisible();
  await expect(getButton(secondTab, 'Photo 1')).toBeVisible();
  expect(uploadCount).toBe(1);
});
