import { randomUUID } from 'node:crypto';

import { captureScreen, signInToDemo, test } from './capture';
import { closeDialog } from './navigation';
import { getButton, getField, getText, signIn } from '../../e2e/support/actions';

test('meters', async ({ page }) => {
  await signInToDemo(page, 'dana', '/assets');
  await getButton(page, /^Air compressor 1/).click();
  await getButton(page, 'Add schedule').scrollIntoViewIfNeeded();
  await captureScreen(page, 'asset-meters');
  await getButton(page, /^97 °C/).click();
  await captureScreen(page, 'meter-detail');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Edit meter').click();
  await getField(page, 'Name').fill('');
  await getButton(page, 'Save meter').click();
  await captureScreen(page, 'meter-editor-invalid');
  await closeDialog(page);
  await captureScreen(page, 'meter-editor-unsaved');
  await getButton(page, 'Discard').click();
  await getButton(page, 'Correct 97 °C').click();
  await captureScreen(page, 'meter-correction');
  await closeDialog(page);
  await getButton(page, 'Add reading').click();
  await getField(page, 'Reading').fill('99');
  await captureScreen(page, 'meter-reading');
  await getButton(page, 'Save reading').click();
  await getButton(page, 'Save anyway').waitFor();
  await captureScreen(page, 'meter-reading-warning');
});

test('meter without readings', async ({ page, plant: { manager, siteId } }) => {
  const id = randomUUID();
  const assetId = await manager.createAsset({ siteId, name: 'Air compressor 1' });
  await manager.applyMutations({
    type: 'meter.create',
    payload: { id, assetId, name: 'Run hours', unit: 'h', kind: 'cumulative' },
  });
  await signIn(page, manager, `/assets/meters/${id}`);
  await getText(page, 'No reading yet').waitFor();
  await captureScreen(page, 'meter-empty');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete meter').click();
  await getButton(page, 'Cancel').waitFor();
  await captureScreen(page, 'meter-delete');
});
