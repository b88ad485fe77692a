import { captureScreen, signInToDemo, stallRequests, test } from './capture';
import { openPath } from './navigation';
import { getButton, getField, getText } from '../../e2e/support/actions';

test('copilot', async ({ page }) => {
  await signInToDemo(page, 'dana');
  await getButton(page, /^Replace leaking mechanical seal, #/).click();
  await getButton(page, 'Copilot').click();
  await getButton(page, 'Has this happened before?').waitFor();
  await captureScreen(page, 'copilot-start');
  await getButton(page, 'Has this happened before?').click();
  await getText(page, 'Sources').waitFor();
  await captureScreen(page, 'copilot-answer');

  await stallRequests(page, '**/copilot/requests/*');
  await getField(page, 'Ask about this work order').fill('Do we have the seal in stock?');
  const pollRequest = page.waitForRequest('**/copilot/requests/*');
  await page.keyboard.press('Enter');
  await pollRequest;
  await captureScreen(page, 'copilot-pending');
  await page.context().setOffline(true);
  await page.unrouteAll();
  await getButton(page, 'Retry').waitFor();
  await getButton(page, /^Add checklist item/)
    .first()
    .click();
  await captureScreen(page, 'copilot-confirmation');
  await getButton(page, 'Add').click();
  await getText(page, 'Added to the checklist').waitFor();
  await captureScreen(page, 'copilot-offline-error');
  await openPath(page, '/assets');
  await getButton(page, /^Air compressor 1, /).click();
  await getButton(page, 'Copilot').click();
  await captureScreen(page, 'copilot-asset-offline');
});

test('insights', async ({ page }) => {
  await signInToDemo(page, 'dana', '/reports');
  await getButton(page, 'See all insights').scrollIntoViewIfNeeded();
  await captureScreen(page, 'insights-in-reports');
  await getButton(page, 'See all insights').click();
  await getButton(page, /See evidence$/)
    .first()
    .click();
  await captureScreen(page, 'insights');
  await getButton(page, 'Review and follow up').click();
  await page.waitForURL('**/inspections/records/*');
  await captureScreen(page, 'insights-inspection');
  await page.goBack();
  await getButton(page, /^Cooling water pump 2/).click();
  await getButton(page, 'Schedule a regular check').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'insights-on-asset');
  await openPath(page, '/reports/insights');
  await page.context().setOffline(true);
  await getText(page, 'Insights need a connection').waitFor();
  await captureScreen(page, 'insights-offline');
});
