import { getButton, getField, getText, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import { createStockedPart, startWorkOrderUsing } from './support/inventory';

test('a shortfall found at sync keeps the notes and the signature until stock is recorded', async ({
  page,
  plant,
}) => {
  const partId = await createStockedPart(plant);
  const id = await startWorkOrderUsing(plant, partId, 2);
  await signIn(page, plant.operator, `/work-orders/${id}`);
  await getButton(page, /^Shaft seal, 2 each/).waitFor();
  await page.context().setOffline(true);
  await getButton(page, 'Complete').click();
  await getField(page, 'What did you do?').fill('Fitted two seals');
  await getButton(page, 'Sign and complete').click();
  await getText(page, 'Work order completed').waitFor();
  await plant.manager.applyMutations({
    type: 'stock.adjust',
    payload: { partId, siteId: plant.siteId, delta: -4, reason: 'damaged' },
  });
  await page.context().setOffline(false);

  await getButton(page, /^Not enough stock/).click();
  await getButton(page, /^Adjust stock/).click();
  await getButton(page, 'Record as found stock').click();

  await expect
    .poll(() => plant.manager.listRecords('workOrders'))
    .toMatchObject([
      { status: 'done', completionNotes: 'Fitted two seals', signature: { signerName: 'Luis Moreno' } },
    ]);
  expect(await plant.manager.listRecords('stockLevels')).toMatchObject([{ qty: 0 }]);
});

test('a part created and transferred offline reaches the server', async ({ page, plant }) => {
  const depotId = await plant.manager.createSite('North depot');
  await signIn(page, plant.manager, '/inventory/new');
  await getField(page, 'Name').fill('Hydraulic oil');
  await page.context().setOffline(true);
  await getField(page, 'SKU').fill('OIL-046');
  await getField(page, 'Stock at Riverside').fill('12,5');
  await getButton(page, 'Create part').click();
  await getButton(page, 'Transfer').click();
  await getField(page, 'Quantity').fill('0.1');
  await getButton(page, 'Save transfer').click();
  await expect(getText(page, 'Transfer to North depot')).toBeVisible();

  await page.context().setOffline(false);

  const readQuantities = async () =>
    Object.fromEntries(
      (await plant.manager.listRecords('stockLevels')).map(({ siteId, qty }) => [siteId, qty]),
    );
  await expect.poll(readQuantities).toEqual({ [plant.siteId]: 12.4, [depotId]: 0.1 });
});
