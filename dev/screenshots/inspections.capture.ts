import type { Page } from '@playwright/test';

import { captureScreen, failRequests, signInToDemo, test } from './capture';
import { closeDialog, openPath } from './navigation';
import { getButton, getField, getText } from '../../e2e/support/actions';
import { addGalleryPhotos } from '../../e2e/support/media';

async function passItem(page: Page, nextLabel: string): Promise<void> {
  await page.getByRole('radio', { name: 'Pass' }).click();
  await getText(page, nextLabel).waitFor();
}

test('inspection run', async ({ page }) => {
  await signInToDemo(page, 'luis', '/inspections');
  const dueCard = getButton(page, /^Site safety walk, .*items$/);
  await dueCard.waitFor();
  await captureScreen(page, 'inspections-due');
  if (await getButton(page, 'Search').isVisible()) await getButton(page, 'Search').click();
  await getField(page, 'Find an inspection to do').fill('turbine');
  await captureScreen(page, 'inspections-no-matches');
  await getButton(page, 'Clear filters').click();
  await page.context().setOffline(true);
  await dueCard.click();
  await captureScreen(page, 'inspection-run');
  await passItem(page, 'Machine guards are fitted and closed');
  await page.getByRole('radio', { name: 'Fail' }).click();
  await getButton(page, 'Next').click();
  await captureScreen(page, 'inspection-run-fail');
  await getField(page, 'What is wrong?').fill('The labeller’s side guard is tied open');
  await addGalleryPhotos(page);
  await getButton(page, /^Photo 1/).waitFor();
  await getButton(page, 'Next').click();
  await getField(page, 'Reading').fill('-18');
  await captureScreen(page, 'inspection-run-number');
  await getButton(page, 'Discard inspection').click();
  await captureScreen(page, 'inspection-run-discard');
  await closeDialog(page);
  await getButton(page, 'Next').click();
  await getField(page, 'Answer').fill('Filling hall and loading dock');
  await getButton(page, 'Review').click();
  await page.getByRole('button', { name: 'Submit', disabled: false }).waitFor();
  await captureScreen(page, 'inspection-run-review');
  await getButton(page, 'Submit').click();
  await getText(page, 'Not sent yet').waitFor();
  await captureScreen(page, 'inspection-record-pending');
  await openPath(page, '/changes');
  await captureScreen(page, 'changes-pending');
});

test('inspection records', async ({ page }) => {
  await signInToDemo(page, 'dana', '/inspections');
  await page.getByRole('tab', { name: 'Records' }).click();
  await getButton(page, 'Save as PDF').waitFor();
  await captureScreen(page, 'inspection-records');
  await getButton(page, /^Date filter/).click();
  await captureScreen(page, 'inspection-records-dates');
  await getButton(page, 'Last 7 days').click();
  await getButton(page, /^Result filter/).click();
  await page.getByRole('checkbox', { name: 'Failed' }).click();
  await page.getByRole('checkbox', { name: 'Missed' }).click();
  await getButton(page, 'Done').click();
  await captureScreen(page, 'inspection-records-filtered');
  await getButton(page, /^Forklift pre-shift check, .*Failed/).click();
  await captureScreen(page, 'inspection-record');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Void this record').click();
  await getButton(page, 'Void record').click();
  await captureScreen(page, 'inspection-record-void');
});

test('inspection templates', async ({ page }) => {
  await signInToDemo(page, 'dana', '/inspections/templates');
  const templateRow = getButton(page, /^Fire extinguisher check, Riverside · 4 assets/);
  await templateRow.waitFor();
  await captureScreen(page, 'inspection-templates');
  await page.getByRole('radio', { name: 'Archived' }).click();
  await captureScreen(page, 'inspection-templates-no-archived');
  await page.getByRole('radio', { name: 'In use' }).click();
  await templateRow.click();
  await captureScreen(page, 'inspection-template-editor');
  await getField(page, 'Highest allowed').fill('10');
  await getButton(page, 'Save template').click();
  await captureScreen(page, 'inspection-template-invalid');
  await getField(page, 'Highest allowed').fill('20');
  await failRequests(page, '**/inspection-templates/*');
  await getButton(page, 'Save template').click();
  await captureScreen(page, 'inspection-template-error');
  await page.context().setOffline(true);
  await captureScreen(page, 'inspection-template-offline');
});

test('inspections of an asset', async ({ page }) => {
  await signInToDemo(page, 'luis', '/inspections/records');
  await getButton(page, 'Save as PDF').waitFor();
  await captureScreen(page, 'inspection-records-page');
  await getButton(page, /^Fire extinguisher check, .*Failed, Follow-up/).click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Open the asset').click();
  await getButton(page, 'Start Fire extinguisher check').waitFor();
  await captureScreen(page, 'inspections-of-asset');
});
