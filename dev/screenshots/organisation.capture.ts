import { captureScreen, signInToDemo, stallRequests, test } from './capture';
import { closeDialog } from './navigation';
import { getButton, getField, getText } from '../../e2e/support/actions';

test('organisation settings', async ({ page }) => {
  await signInToDemo(page, 'dana', '/settings');
  await getText(page, 'Clearwater Bottling').waitFor();
  await captureScreen(page, 'settings');
  await getButton(page, /^Organisation Settings/).click();
  await getButton(page, /^Riverside/).waitFor();
  await captureScreen(page, 'organisation');
  await getButton(page, /^Currency and labour rate/).click();
  await captureScreen(page, 'organisation-details');
  await closeDialog(page);
  await getButton(page, /^Add a site/).click();
  await getButton(page, 'Save site').click();
  await captureScreen(page, 'site-editor-invalid');
  await getButton(page, /^Timezone/).click();
  await captureScreen(page, 'site-timezone');
  await closeDialog(page);
  await closeDialog(page);
  await stallRequests(page, '**/exports/organisation*');
  await getButton(page, 'Download all data').click();
  await captureScreen(page, 'organisation-export-submitting');
  await getButton(page, /^Daily edit limit/).click();
  await getField(page, 'Edits per day').fill('0');
  await getButton(page, 'Save limit').click();
  await captureScreen(page, 'edit-limit-editor-invalid');
});
