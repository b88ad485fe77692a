import type { Page } from '@playwright/test';

import { captureScreen, signInToDemo, test } from './capture';
import { closeDialog, openPath } from './navigation';
import { getButton, getField, getText, signIn } from '../../e2e/support/actions';

const PUMP_CARD = /^Cooling water pump 2, PMP-014/;
const SECTIONS = ['Overview', 'Health', 'History', 'Instructions', 'Safety', 'Documents'];

async function captureSections(page: Page, namePrefix: string): Promise<void> {
  for (const section of SECTIONS) {
    await page.getByRole('tab', { name: section }).click();
    await page.getByRole('progressbar', { name: 'Loading' }).waitFor({ state: 'hidden' });
    await captureScreen(page, `${namePrefix}-${section.toLowerCase()}`);
  }
}

test('asset list and detail', async ({ page }) => {
  await signInToDemo(page, 'dana', '/assets');
  await getButton(page, /^Air compressor 1/).waitFor();
  await captureScreen(page, 'asset-list');
  await getButton(page, /sub-assets of Bottling line 1/).click();
  await getButton(page, PUMP_CARD).click();
  await captureSections(page, 'asset');
  await getButton(page, 'Show QR').click();
  await captureScreen(page, 'asset-qr');
  await getButton(page, 'Close').click();
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'asset-menu');
  await getButton(page, 'Edit').click();
  await getField(page, 'Name').waitFor();
  await captureScreen(page, 'asset-editor');
  await getButton(page, /^Parent asset/).click();
  await captureScreen(page, 'asset-picker');
  await closeDialog(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete asset').click();
  await getButton(page, 'Retire').waitFor();
  await captureScreen(page, 'asset-deletion-blocked');
  await getButton(page, 'Cancel').click();
  await page.context().grantPermissions(['camera']);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Report a problem').click();
  await getField(page, 'What is wrong?').fill('Grinding noise from the motor end');
  await captureScreen(page, 'report-problem');
  await getField(page, 'What is wrong?').fill('');
  await getButton(page, 'Send report').click();
  await captureScreen(page, 'report-problem-invalid');
  await openPath(page, '/assets/labels');
  await getButton(page, 'Select all').click();
  await captureScreen(page, 'asset-labels');
  await getField(page, 'Find assets to label').fill('turbine');
  await captureScreen(page, 'asset-labels-no-matches');
  await getButton(page, /^Print \d+ labels/).click();
  await page.context().setOffline(true);
  await getText(page, 'This needs a connection').waitFor();
  await captureScreen(page, 'asset-labels-offline');
});

test('first asset', async ({ page, plant }) => {
  await signIn(page, plant.manager, '/assets');
  await getButton(page, 'Create an asset').click();
  await getButton(page, 'Create asset').click();
  await getText(page, 'Enter a name').waitFor();
  await captureScreen(page, 'asset-editor-invalid');
  await getField(page, 'Name').fill(
    'Reverse osmosis high-pressure feed pump with variable speed drive, water treatment room, north train, standby unit 2',
  );
  await page.context().setOffline(true);
  await getButton(page, 'Create asset').click();
  await captureSections(page, 'asset-empty');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete asset').click();
  await getText(page, 'Delete this asset?').waitFor();
  await captureScreen(page, 'asset-deletion');
});

test('search and scanner', async ({ page }) => {
  await signInToDemo(page, 'luis', '/assets');
  await getButton(page, /^Air compressor 1/).waitFor();
  if (await getButton(page, 'Search').isVisible()) await getButton(page, 'Search').click();
  await getField(page, 'Search assets').fill('turbine');
  await getText(page, 'No matches').waitFor();
  await captureScreen(page, 'asset-list-no-matches');
  await openPath(page, '/assets/report-problem');
  await captureScreen(page, 'report-problem-without-asset');
  await openPath(page, '/scan');
  await getText(page, 'Camera access is off').waitFor();
  await captureScreen(page, 'scanner-denied');
  await page.context().grantPermissions(['camera']);
  await getButton(page, 'Try again').click();
  await getButton(page, 'Turn the torch on').waitFor();
  await captureScreen(page, 'scanner');
  await openPath(page, '/scan?code=PMP-999');
  await captureScreen(page, 'scanner-unknown-label');
  await getButton(page, 'Type the asset code').click();
  await getField(page, 'Asset code').fill('PMP-999');
  await getButton(page, 'Open asset').click();
  await captureScreen(page, 'scanner-unknown-code');
});
