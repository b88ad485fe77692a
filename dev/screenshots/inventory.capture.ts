import { captureScreen, signInToDemo, test } from './capture';
import { getButton, getField, getText, signIn } from '../../e2e/support/actions';
import { createStockedPart, startWorkOrderUsing } from '../../e2e/support/inventory';

test('inventory and part', async ({ page }) => {
  await signInToDemo(page, 'dana', '/inventory');
  await getButton(page, /^Air filter element, /)
    .first()
    .waitFor();
  await captureScreen(page, 'inventory');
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
  await getButton(page, 'Close').click();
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

test('ERP link', async ({ page }) => {
  await signInToDemo(page, 'dana', '/organisation/erp');
  await getText(page, 'Guide rail strip').waitFor();
  await captureScreen(page, 'erp-link');
  await getButton(page, 'Edit link').click();
  await getButton(page, 'Test connection').click();
  await getText(page, 'Connected.').waitFor();
  await captureScreen(page, 'erp-link-editor');
  await getField(page, 'Secret').fill('wrong');
  await getButton(page, 'Test connection').click();
  await getText(page, /^The ERP did not accept the secret/).waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, 'erp-link-editor-failed-offline');
});

test('no parts and no ERP link', async ({ page, plant }) => {
  await signIn(page, plant.manager, '/inventory');
  await getText(page, 'No parts yet').waitFor();
  await captureScreen(page, 'inventory-empty');
  await page.goto('/organisation/erp');
  await getText(page, 'No ERP linked').waitFor();
  await captureScreen(page, 'erp-link-empty');
});
