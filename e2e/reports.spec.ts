import { getButton, signIn } from './support/actions';
import { expect, test } from './support/fixtures';

test('a report figure opens the work order behind it', async ({ page, plant: { manager, siteId } }) => {
  const id = await manager.createWorkOrder({ siteId, title: 'Replace seal' });
  await manager.applyMutations(
    { type: 'work_order.start', payload: { id } },
    { type: 'work_order.complete', payload: { id, signature: { signerName: 'Dana' }, downtimeMinutes: 90 } },
  );
  await signIn(page, manager, '/reports');

  await getButton(page, /^Downtime: 1\.5 h/).click();
  await getButton(page, /^Replace seal, #1/).click();

  await expect(page).toHaveURL(`/work-orders/${id}`);
});

test('reports without any work offer to import past work', async ({ page, plant }) => {
  await signIn(page, plant.manager, '/reports');

  await getButton(page, 'Import past work').click();

  await expect(page.getByRole('radio', { name: 'Work orders' })).toBeChecked();
});
