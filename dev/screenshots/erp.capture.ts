import { captureScreen, signInToDemo, test } from './capture';
import { closeDialog } from './navigation';
import { getButton, getField, getText, signIn } from '../../e2e/support/actions';

test('ERP link', async ({ page }) => {
  await signInToDemo(page, 'dana', '/organisation/erp');
  await getText(page, 'Guide rail strip').waitFor();
  await captureScreen(page, 'erp-link');
  await getButton(page, 'Unlink').click();
  await captureScreen(page, 'erp-link-unlink');
  await closeDialog(page);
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

test('no ERP link', async ({ page, plant }) => {
  await signIn(page, plant.manager, '/organisation/erp');
  await getText(page, 'No ERP linked').waitFor();
  await captureScreen(page, 'erp-link-empty');
  await getButton(page, 'Link your ERP').click();
  await getButton(page, 'Save and sync').click();
  await captureScreen(page, 'erp-link-editor-invalid');
});
