import { captureScreen, failRequests, signInToDemo, test } from './capture';
import { closeDialog } from './navigation';
import { getButton, getField, getText, signIn } from '../../e2e/support/actions';

test('requests', async ({ page }) => {
  await signInToDemo(page, 'dana', '/requests');
  await getButton(page, /^Water is dripping/).waitFor();
  await captureScreen(page, 'requests');
  await getButton(page, /^Water is dripping/).click();
  await captureScreen(page, 'request-detail');
  await getButton(page, 'Approve').click();
  await captureScreen(page, 'request-approval');
  await failRequests(page, '**/approve');
  await getButton(page, 'Create work order').click();
  await getText(page, /^The server had a problem/).waitFor();
  await captureScreen(page, 'request-approval-error');
  await closeDialog(page);
  await getButton(page, 'Decline').click();
  await captureScreen(page, 'request-decline');
  await closeDialog(page);
  await page.context().setOffline(true);
  await getText(page, 'Answering a request needs a connection').waitFor();
  await captureScreen(page, 'request-offline');
});

test('request link and public page', async ({ page, plant }) => {
  await signIn(page, plant.manager, '/requests');
  await getText(page, 'No requests waiting').waitFor();
  await captureScreen(page, 'requests-empty');
  await getButton(page, 'Get a poster').click();
  await page.getByRole('switch', { name: 'Riverside' }).click();
  const url = await getText(page, /^http.*\/request\//).innerText();
  await captureScreen(page, 'request-links');
  await page.getByRole('switch', { name: 'Riverside' }).click();
  await captureScreen(page, 'request-links-turn-off');

  await page.goto(url);
  await captureScreen(page, 'request-page');
  await getField(page, 'What is wrong?').fill('Water on the floor');
  await getField(page, 'Where is it?').fill(' ');
  await getField(page, 'Your name').fill('Sam Reed');
  await getButton(page, 'Send request').click();
  await getText(page, 'Say where it is').waitFor();
  await captureScreen(page, 'request-page-invalid');
  await getField(page, 'Where is it?').fill('Line 1');
  await getButton(page, 'Send request').click();
  await getText(page, 'Request sent').waitFor();
  await captureScreen(page, 'request-page-sent');
  await page.goto('/request/revoked');
  await captureScreen(page, 'request-page-revoked');

  await page.goto('/requests');
  await getButton(page, /^Water on the floor/).click();
  await getButton(page, 'Decline').click();
  await getButton(page, 'Decline request').click();
  await getText(page, /^Declined by/)
    .first()
    .waitFor();
  await captureScreen(page, 'request-declined');
});
