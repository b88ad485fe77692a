import { getButton, getField, getText, signIn } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createStockedPart } from '../support/inventory';

test('8: completing work that uses 2 of 5 leaves 3 and raises a low-stock alert', async ({
  page,
  plant,
  openDevice,
}) => {
  await createStockedPart(plant);
  const id = await plant.manager.createWorkOrder({ siteId: plant.siteId, title: 'Replace seal' });
  await signIn(page, plant.operator, `/work-orders/${id}`);
  await getButton(page, 'Start').click();
  await getButton(page, 'Add a used part').click();
  await getField(page, 'Quantity').fill('2');
  await getButton(page, 'Add to work order').click();

  await getButton(page, 'Complete').click();
  await getButton(page, 'Sign and complete').click();

  const managerPage = await openDevice();
  await signIn(managerPage, plant.manager, '/alerts');
  await getText(managerPage, 'Low stock: Shaft seal').click();
  await expect(getText(managerPage, '3 each')).toBeVisible();
  await expect(getText(managerPage, /^Used for #/)).toBeVisible();
});
