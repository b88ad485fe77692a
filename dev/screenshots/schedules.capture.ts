import { captureScreen, signInToDemo, stallRequests, test } from './capture';
import { closeDialog } from './navigation';
import { getButton, getField, getText, signIn } from '../../e2e/support/actions';

test('schedules', async ({ page }) => {
  await signInToDemo(page, 'dana', '/schedules');
  await getButton(page, /^500-hour service, Every/).waitFor();
  await captureScreen(page, 'schedules');
  await getField(page, 'Search schedules').fill('turbine');
  await captureScreen(page, 'schedules-no-matches');
  await getButton(page, 'Clear filters').click();
  await getButton(page, /^500-hour service, Every/).click();
  await captureScreen(page, 'schedule-detail');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete schedule').click();
  await getButton(page, 'Cancel').waitFor();
  await captureScreen(page, 'schedule-delete');
  await closeDialog(page);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Edit schedule').click();
  await getText(page, 'Next dates').scrollIntoViewIfNeeded();
  await captureScreen(page, 'schedule-editor-meter');
  await getButton(page, 'Add parts').scrollIntoViewIfNeeded();
  await stallRequests(page, '**/api/v1/schedules/*');
  await getButton(page, 'Save schedule').click();
  await captureScreen(page, 'schedule-editor-submitting');
  await getButton(page, 'Back').click();
  await page.context().setOffline(true);
  await getText(page, 'Changing a schedule needs a connection').waitFor();
  await captureScreen(page, 'schedule-offline');
});

test('first schedule', async ({ page, plant }) => {
  await signIn(page, plant.manager, '/schedules');
  await getText(page, 'No schedules yet').waitFor();
  await captureScreen(page, 'schedules-empty');
  await getButton(page, 'Create a schedule').click();
  await getField(page, 'Period').selectOption('week');
  await page.getByRole('checkbox', { name: 'Mon' }).click();
  await page.getByRole('checkbox', { name: 'Thu' }).click();
  await getButton(page, 'Create schedule').click();
  await getText(page, 'Enter a title').waitFor();
  await captureScreen(page, 'schedule-editor-invalid');
});
