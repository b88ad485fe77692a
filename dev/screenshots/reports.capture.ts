import { captureScreen, signInToDemo, test } from './capture';
import { openPath } from './navigation';
import { getButton, getText, signIn } from '../../e2e/support/actions';

test('reports', async ({ page }) => {
  await signInToDemo(page, 'dana', '/reports');
  await getButton(page, 'See all insights').waitFor();

  await captureScreen(page, 'reports');
  await getText(page, 'Assets that need attention').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'reports-insights');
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
  await getText(page, 'Nothing to report yet').waitFor();
  await captureScreen(page, 'reports-empty');
  await openPath(page, '/reports/downtime?startDate=2026-01-01&endDate=2026-03-31');
  await getText(page, 'No records').waitFor();
  await captureScreen(page, 'report-records-empty');
});
