import type { Page } from '@playwright/test';

import { getButton, getField, getText, signIn } from '../support/actions';
import { downloadFile } from '../support/downloads';
import { expect, test } from '../support/fixtures';
import { createForkliftCheck, passFirstItemAndFailSecond, submitRun } from '../support/inspections';
import { extractPdfText } from '../support/pdf';

const COMMENT = 'Шланг <b>fendu</b> à gauche';

async function downloadPdfText(page: Page): Promise<string> {
  return extractPdfText(await downloadFile(page, 'Save as PDF'));
}

test.beforeEach('submit a failed run with a follow-up', async ({ page, plant }) => {
  await createForkliftCheck(plant);
  await signIn(page, plant.operator, '/inspections');
  await getButton(page, /^Forklift check/).click();
  await passFirstItemAndFailSecond(page);
  await getField(page, 'What is wrong?').fill(COMMENT);
  await submitRun(page);
  await getButton(page, /^Follow-up work order, #1/).waitFor();
});

test('a run downloads as a PDF', async ({ page }) => {
  expect(await downloadPdfText(page)).toContain(`Comment: ${COMMENT}`);
});

test('a date range downloads as a PDF', async ({ page }) => {
  await page.goto('/inspections/records');
  await getButton(page, /^Date filter/).click();
  await getField(page, 'First day').fill('2020-02-03');
  await getField(page, 'Last day').fill('2100-04-05');
  await getButton(page, 'Show records').click();

  expect(await downloadPdfText(page)).toMatch(/3 Feb 2020.*5 Apr 2100.*Register.*Forklift check.*#1, open/s);
});

test('a work order downloads as a PDF', async ({ page }) => {
  await getButton(page, /^Follow-up work order/).click();
  await getText(page, 'From a failed inspection').waitFor();
  await getButton(page, 'More actions').click();

  expect(await downloadPdfText(page)).toContain('Failed check: Hoses are free');
});
