import type { Page } from '@playwright/test';

import { captureScreen, signInToDemo, test } from './capture';
import { closeDialog } from './navigation';
import { getButton, getField, getText, signIn } from '../../e2e/support/actions';
import { addGalleryPhotos, denyCaptureDevices } from '../../e2e/support/media';

async function openRunningJob(page: Page): Promise<void> {
  await page.context().grantPermissions(['microphone', 'camera']);
  await signInToDemo(page, 'luis');
  await getButton(page, /^Replace leaking mechanical seal, #/).click();
  await getButton(page, 'Photo 2').locator('img').waitFor();
}

async function drawSignature(page: Page): Promise<void> {
  const pad = page.getByRole('img', { name: 'Drawn signature' });
  await pad.scrollIntoViewIfNeeded();
  const { x = 0, y = 0 } = (await pad.boundingBox()) ?? {};
  await page.mouse.move(x + 60, y + 50);
  await page.mouse.down();
  for (let step = 0; step < 30; step += 1)
    await page.mouse.move(x + 60 + step * 5, y + 50 + Math.sin(step) * (30 - step));
  await page.mouse.up();
}

test('work order', async ({ page }) => {
  await openRunningJob(page);
  await captureScreen(page, 'work-order');
  await getButton(page, 'Photo 1').click();
  await getButton(page, 'Zoom in').click();
  await captureScreen(page, 'work-order-photo');
  await closeDialog(page);
  await page.context().setOffline(true);
  await addGalleryPhotos(page);
  await getButton(page, 'Photo 3, Pending').waitFor();
  await page.getByRole('slider').click();
  await captureScreen(page, 'work-order-media');
  await getText(page, 'Started work').scrollIntoViewIfNeeded();
  await captureScreen(page, 'work-order-activity');
  await getButton(page, 'Record voice note').click();
  await getText(page, /^0:0[2-9] \//).waitFor();
  await captureScreen(page, 'work-order-recording');
  await getButton(page, 'Cancel recording').click();
  await getButton(page, 'Add photo').click();
  await getButton(page, 'Take a photo').click();
  await getButton(page, 'Take photo').click();
  await captureScreen(page, 'work-order-camera');
});

test('work order sheets', async ({ page }) => {
  await openRunningJob(page);
  await page.context().setOffline(true);
  await getButton(page, /^Luis Moreno, .* timer running/).click();
  await captureScreen(page, 'work-order-time');
  await closeDialog(page);
  await getButton(page, 'Add time').click();
  await getButton(page, 'Save time').click();
  await captureScreen(page, 'work-order-add-time-invalid');
  await closeDialog(page);
  await getButton(page, 'Write a comment').click();
  await getField(page, 'Your comment').fill('Can you bring the torque wrench? @');
  await captureScreen(page, 'work-order-comment');
  await getButton(page, 'Send').click();
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'work-order-pause');
  await getButton(page, 'Waiting for parts').click();
  await getButton(page, 'Waiting for parts').waitFor({ state: 'hidden' });
  await getText(page, /^Waiting for parts/)
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'work-order-on-hold');
  await getButton(page, 'Resume').click();
  await getButton(page, 'Complete').click();
  await captureScreen(page, 'work-order-steps-required');
  for (const name of ['Fit the new seal', 'Run and check for leaks']) {
    await page.getByRole('checkbox', { name }).click();
    await page.getByRole('checkbox', { name, checked: true }).waitFor();
  }
  await getButton(page, 'Complete').click();
  await getField(page, 'What did you do?').fill(
    'Seal faces were scored. Fitted a new seal and realigned the coupling.',
  );
  await drawSignature(page);
  await captureScreen(page, 'work-order-completion');
  await getButton(page, 'Sign and complete').click();
  await getText(page, 'Completion').scrollIntoViewIfNeeded();
  await captureScreen(page, 'work-order-done');
});

test('empty work order without permissions', async ({ page, plant }) => {
  const title =
    'Investigate the intermittent overload trip on the infeed conveyor drive of bottling line 2 after each product changeover';
  const id = await plant.manager.createWorkOrder({ siteId: plant.siteId, title });
  await denyCaptureDevices(page);
  await signIn(page, plant.manager, `/work-orders/${id}`);
  await getText(page, /^Voice notes need the microphone/).waitFor();
  await captureScreen(page, 'work-order-microphone-denied');
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'work-order-menu');
  await getButton(page, 'Edit').click();
  await getField(page, 'Title').waitFor();
  await captureScreen(page, 'work-order-editor-long-title');
  await getButton(page, 'Back').click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete work order').click();
  await getText(page, 'Delete this work order?').waitFor();
  await captureScreen(page, 'work-order-deletion');
  await closeDialog(page);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Cancel work order').click();
  await getField(page, 'Reason (optional)').waitFor();
  await captureScreen(page, 'work-order-cancellation');
  await closeDialog(page);
  await getButton(page, 'Add photo').click();
  await getButton(page, 'Take a photo').click();
  await getText(page, /^Tappet needs the camera/).waitFor();
  await captureScreen(page, 'work-order-camera-denied');
});
