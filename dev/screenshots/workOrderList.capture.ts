import { captureScreen, signInToDemo, test } from './capture';
import { getButton, getField, getText, signIn } from '../../e2e/support/actions';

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
