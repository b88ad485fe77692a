import { captureScreen, signInToDemo, test } from './capture';
import { closeDialog, openPath } from './navigation';
import { getButton, getField, getText, signIn } from '../../e2e/support/actions';

const BULK_ACTIONS = {
  Assign: 'home-bulk-assign',
  Reschedule: 'home-bulk-reschedule',
  'Cancel jobs': 'home-bulk-cancel',
};

test('home', async ({ page }) => {
  await signInToDemo(page, 'dana');
  await getButton(page, /^Replace leaking mechanical seal, #/).waitFor();
  await captureScreen(page, 'home-mine');
  await page.getByRole('tab', { name: /^Team/ }).click();
  await page.context().setOffline(true);
  await getText(page, /^Offline –/).waitFor();
  await captureScreen(page, 'home-team-offline');
  await getButton(page, /^Replace leaking mechanical seal, #/).click();
  await captureScreen(page, 'home-open');
  await page.goBack();
  await page.getByRole('tab', { name: 'Done' }).click();
  await getButton(page, /^Priority filter/).click();
  await captureScreen(page, 'home-done-filter');
  await closeDialog(page);
  await captureScreen(page, 'home-done');
  await page.getByRole('tab', { name: /^Mine/ }).click();
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();
  await captureScreen(page, 'home-selection');
  for (const [buttonName, name] of Object.entries(BULK_ACTIONS)) {
    await getButton(page, buttonName).click();
    await captureScreen(page, name);
    await closeDialog(page);
  }
  await getButton(page, 'Stop selecting').last().click();
  if (await getButton(page, 'Search').isVisible()) await getButton(page, 'Search').click();
  await getField(page, 'Search work orders').fill('turbine');
  await getText(page, 'No matches').waitFor();
  await captureScreen(page, 'home-no-matches');
  await openPath(page, '/work-orders/new');
  await getButton(page, 'Start from an earlier one').click();
  await captureScreen(page, 'work-order-editor-source');
  await page.getByRole('radio', { name: 'Replace leaking mechanical seal' }).click();
  await captureScreen(page, 'work-order-editor');
  await getButton(page, /^Assignees/).click();
  await captureScreen(page, 'work-order-editor-assignees');
  await closeDialog(page);
  await getButton(page, 'Back').click();
  await getText(page, 'Discard your changes?').waitFor();
  await captureScreen(page, 'work-order-editor-unsaved');
});

test('first run and editor', async ({ page, plant }) => {
  await signIn(page, plant.manager);
  await getText(page, 'Riverside is ready').waitFor();
  await captureScreen(page, 'home-first-run');
  await getButton(page, /^Create a work order/).click();
  await getButton(page, 'Add a step').click();
  await getField(page, 'Step 1').fill('1. Lock out and tag the motor\n2. Drain the pump casing');
  await captureScreen(page, 'work-order-editor-checklist');
  await getButton(page, 'Create work order').click();
  await getText(page, 'Enter a title').waitFor();
  await captureScreen(page, 'work-order-editor-invalid');
});
