import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { SERVER_DIRECTORY } from '../../dev/paths';
import { getButton, getField, getText, signIn } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { downloadFrom } from '../support/imports';
import { createForkliftCheck, passFirstItemAndFailSecond, submitRun } from '../support/inspections';

const COMMENT = 'Шланг <b>fendu</b> à gauche';

async function downloadPdfText(page: Page): Promise<string> {
  const pdfPath = test.info().outputPath('printout.pdf');
  writeFileSync(pdfPath, await downloadFrom(page, 'Save as PDF'));
  const executablePath = path.join(SERVER_DIRECTORY, '.venv/bin/pypdfium2');
  return execFileSync(executablePath, ['extract-text', pdfPath], { encoding: 'utf8' });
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
