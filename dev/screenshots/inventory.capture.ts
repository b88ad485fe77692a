import { captureScreen, signInToDemo, test } from './capture';
import { closeDialog } from './navigation';
import { getButton, getField, getText, signIn } from '../../e2e/support/actions';
import { createStockedPart, startWorkOrderUsing } from '../../e2e/support/inventory';

test('inventory and part', async ({ page }) => {
  await signInToDemo(page, 'dana', '/inventory');
  await getButton(page, /^Air filter element, /)
    .first()
    .waitFor();
  await captureScreen(page, 'inventory');
  await getButton(page, 'Export parts').click();
  await captureScreen(page, 'inventory-export');
  await closeDialog(page);
  await getField(page, 'Search by name or SKU').fill('turbine');
  await captureScreen(page, 'inventory-no-matches');
  await getButton(page, 'Clear filters').click();
  await page.getByRole('radio', { name: /^Low stock/ }).click();
  await captureScreen(page, 'inventory-low-stock');
  await getButton(page, /^Shaft seal 35 mm, /)
    .first()
    .click();
  await getText(page, 'Damaged').waitFor();
  await captureScreen(page, 'part-detail');
  await getButton(page, 'Transfer').click();
  await getButton(page, 'Save transfer').click();
  await captureScreen(page, 'part-transfer-invalid');
  await closeDialog(page);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Archive part').click();
  await getText(page, 'Archive this part?').waitFor();
  await captureScreen(page, 'part-archive');
  await closeDialog(page);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Edit').click();
  await getField(page, 'SKU').waitFor();
  await captureScreen(page, 'part-editor');
  await getButton(page, 'Back').click();
  await getButton(page, 'Adjust stock').click();
  await page.getByRole('radio', { name: 'Counted' }).click();
  await getField(page, 'Quantity on the shelf').fill('4');
  await captureScreen(page, 'part-count');
});

test('first part', async ({ page, plant }) => {
  await signIn(page, plant.manager, '/inventory');
  await getText(page, 'No parts yet').waitFor();
  await captureScreen(page, 'inventory-empty');
  await getButton(page, 'New part').first().click();
  await getField(page, 'Unit cost').fill('abc');
  await getButton(page, 'Create part').click();
  await captureScreen(page, 'part-editor-invalid');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'part-editor-unsaved');
});

test('add part', async ({ page }) => {
  await signInToDemo(page, 'luis');
  await getButton(page, /^Replace leaking mechanical seal, #/).click();
  await getButton(page, 'Add a used part').scrollIntoViewIfNeeded();
  await captureScreen(page, 'work-order-parts-used');
  await getButton(page, 'Add a used part').click();
  await captureScreen(page, 'work-order-add-part');
});

test('stock shortfall', async ({ page, plant }) => {
  const id = await startWorkOrderUsing(plant, await createStockedPart(plant), 7);
  await signIn(page, plant.operator, `/work-orders/${id}`);
  await getButton(page, 'Complete').click();
  await captureScreen(page, 'work-order-shortfall');
});
