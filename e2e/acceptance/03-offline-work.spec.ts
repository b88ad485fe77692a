import { randomUUID } from 'node:crypto';

import { getButton, getText, signIn } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { addGalleryPhotos } from '../support/media';

test('3: ticks and a photo made offline show as pending, then sync', async ({ page, plant }) => {
  const checklist = ['Lock out', 'Drain'].map((text) => ({ id: randomUUID(), text }));
  const id = await plant.manager.createWorkOrder({ siteId: plant.siteId, title: 'Replace seal', checklist });
  await signIn(page, plant.operator, `/work-orders/${id}`);
  await getButton(page, 'Start').waitFor();
  await page.context().setOffline(true);

  await page.getByRole('checkbox', { name: 'Lock out' }).click();
  await page.getByRole('checkbox', { name: 'Drain' }).click();
  await addGalleryPhotos(page);

  await expect(page.getByRole('checkbox').getByLabel('Pending')).toHaveCount(2);
  await expect(getButton(page, 'Photo 1, Pending')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Offline – 3 changes pending')).toBeVisible();
  await getButton(page, /^Replace seal, #1/).click();
  await getButton(page, 'Photo 1, Pending').waitFor();

  await page.context().setOffline(false);

  await expect(page.getByLabel('Pending').filter({ visible: true })).toHaveCount(0);
  expect(await plant.manager.listRecords('workOrders')).toMatchObject([
    {
      checklist: [{ done: true }, { done: true }],
      attachments: [{ kind: 'photo', uploadState: 'uploaded' }],
    },
  ]);
});
