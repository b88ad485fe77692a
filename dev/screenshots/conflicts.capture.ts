import { randomUUID } from 'node:crypto';

import { captureScreen, test } from './capture';
import { getButton, getField, getText, signIn } from '../../e2e/support/actions';
import { addGalleryPhotos } from '../../e2e/support/media';
import { MINUTE_MS } from '../../src/utils/duration';

test('cancelled work order', async ({ page, context, plant: { manager, operator, siteId } }) => {
  const checklist = [{ id: randomUUID(), text: 'Check belt tracking' }];
  const id = await manager.createWorkOrder({ siteId, title: 'Re-tension drive belt', checklist });
  await page.clock.install();
  await signIn(page, operator, `/work-orders/${id}`);
  await getButton(page, 'Start').waitFor();
  await context.setOffline(true);
  await getButton(page, 'Start').click();
  await page.getByRole('checkbox').click();
  await page.clock.setSystemTime(Date.now() + 45 * MINUTE_MS);
  await getButton(page, 'Complete').click();
  await getField(page, 'What did you do?').fill('Belt was glazed. Fitted a new one and set the tension.');
  await getButton(page, 'Sign and complete').click();
  await manager.applyMutations({ type: 'work_order.cancel', payload: { id } });
  await context.setOffline(false);
  await getText(page, 'Cancelled').waitFor();
  await captureScreen(page, 'work-order-conflict');
  await getButton(page, /not applied yet/).click();
  await context.setOffline(true);
  await getButton(page, 'Save as a comment').click();
  await captureScreen(page, 'changes-conflict');
});

test('deleted work order', async ({ page, context, plant: { manager, operator, siteId } }) => {
  const id = await manager.createWorkOrder({ siteId, title: 'Re-tension drive belt' });
  await signIn(page, operator, `/work-orders/${id}`);
  await getButton(page, 'Start').waitFor();
  await context.setOffline(true);
  await addGalleryPhotos(page);
  await getButton(page, 'Photo 1, Pending').waitFor();
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'work-order-menu-offline');
  await manager.applyMutations({ type: 'work_order.delete', payload: { id } });
  await context.setOffline(false);
  await getButton(page, 'See your changes').waitFor();
  await captureScreen(page, 'work-order-deleted');
  await getButton(page, 'See your changes').click();
  await captureScreen(page, 'changes-kept-photo');
  await getButton(page, 'Discard').click();
  await captureScreen(page, 'changes-discard');
});
