import { captureScreen, signInToDemo, test } from './capture';
import { getButton, getField, getText, signIn } from '../../e2e/support/actions';

test('schedules', async ({ page }) => {
  await signInToDemo(page, 'dana', '/schedules');
  await getButton(page, /^500-hour service, Every/).waitFor();
  await captureScreen(page, 'schedules');
  await getButton(page, /^500-hour service, Every/).click();
  await captureScreen(page, 'schedule-detail');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Edit schedule').click();
  await getText(page, 'Next dates').scrollIntoViewIfNeeded();
  await captureScreen(page, 'schedule-editor-meter');
  await getButton(page, 'Add parts').scrollIntoViewIfNeeded();
  await captureScreen(page, 'schedule-editor-parts');
  await page.goto('/schedules/new');
  await getField(page, 'Period').selectOption('week');
  await page.getByRole('checkbox', { name: 'Mon' }).click();
  await page.getByRole('checkbox', { name: 'Thu' }).click();
  await getButton(page, 'Create schedule').click();
  await getText(page, 'Enter a title').waitFor();
  await captureScreen(page, 'schedule-editor-invalid');
});

test('schedule states', async ({ page, context }) => {
  await signInToDemo(page, 'dana', '/schedules');
  await getField(page, 'Search schedules').fill('turbine');
  await captureScreen(page, 'schedules-no-matches');
  await getField(page, 'Search schedules').fill('');
  await getButton(page, /^500-hour service, Every/).click();
  await context.setOffline(true);
  await getText(page, 'Changing a schedule needs a connection').waitFor();
  await captureScreen(page, 'schedule-offline');
});

test('meters', async ({ page }) => {
  await signInToDemo(page, 'dana', '/assets');
  await getButton(page, /^Air compressor 1/).click();
  await getButton(page, 'Add schedule').scrollIntoViewIfNeeded();
  await captureScreen(page, 'asset-meters');
  await getButton(page, /^97 °C/).click();
  await captureScreen(page, 'meter-detail');
  await getButton(page, 'Add reading').click();
  await getField(page, 'Reading').fill('99');
  await captureScreen(page, 'meter-reading');
  await getButton(page, 'Save reading').click();
  await getButton(page, 'Save anyway').waitFor();
  await captureScreen(page, 'meter-reading-warning');
  await page.reload();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Edit meter').click();
  await getField(page, 'Lower limit').waitFor();
  await captureScreen(page, 'meter-editor');
  await page.reload();
  await getButton(page, 'Correct 97 °C').click();
  await captureScreen(page, 'meter-correction');
});

test('planner', async ({ page }) => {
  await signInToDemo(page, 'dana', '/planner');
  await getText(page, /^\d+ jobs? · /)
    .first()
    .waitFor();
  await captureScreen(page, 'planner');
  await getButton(page, 'Next week').click();
  await captureScreen(page, 'planner-next-week');
  await getButton(page, 'Today').click();
  await getButton(page, /, #\d+/)
    .first()
    .click();
  await captureScreen(page, 'planner-sheet');
});

test('requests', async ({ page }) => {
  await signInToDemo(page, 'dana', '/requests');
  await getButton(page, /^Water is dripping/).waitFor();
  await captureScreen(page, 'requests');
  await getButton(page, /^Water is dripping/).click();
  await captureScreen(page, 'request-detail');
  await getButton(page, 'Approve').click();
  await captureScreen(page, 'request-approval');
  await page.reload();
  await getButton(page, 'Decline').click();
  await captureScreen(page, 'request-decline');
  await page.goto('/requests/links');
  const url = await getText(page, /^http.*\/request\//).innerText();
  await captureScreen(page, 'request-links');
  await page.goto(url);
  await captureScreen(page, 'request-page');
  await page.goto(`${url}?sent=1`);
  await captureScreen(page, 'request-page-sent');
  await page.goto('/request/revoked');
  await captureScreen(page, 'request-page-revoked');
});

test('planning without records', async ({ page, plant }) => {
  await signIn(page, plant.manager, '/schedules');
  await getText(page, 'No schedules yet').waitFor();
  await captureScreen(page, 'schedules-empty');
  await page.goto('/requests');
  await getText(page, 'No requests waiting').waitFor();
  await captureScreen(page, 'requests-empty');
  await page.goto('/planner');
  await getText(page, 'Nothing planned').first().waitFor();
  await captureScreen(page, 'planner-empty');
});
