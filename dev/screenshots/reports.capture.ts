import { captureScreen, signInToDemo, test } from './capture';
import { getButton, getText, signIn } from '../../e2e/support/actions';

test('reports', async ({ page }) => {
  await signInToDemo(page, 'dana', '/reports');
  await getText(page, 'Most downtime').waitFor();
  await captureScreen(page, 'reports');
  await getText(page, 'Cost by asset').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'reports-rankings');
  await getButton(page, /^Period/).click();
  await captureScreen(page, 'reports-period');
  await getButton(page, 'Last 365 days').click();
  await getButton(page, /^Mean time to repair/).click();
  await getText(page, /^1–/).waitFor();
  await captureScreen(page, 'report-records');
});

test('reports without data', async ({ page, plant }) => {
  await signIn(page, plant.manager, '/reports');
  await getText(page, 'No open work').waitFor();
  await captureScreen(page, 'reports-empty');
  await page.context().setOffline(true);
  await getButton(page, /^Downtime/).click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'report-records-offline');
});
