import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { getButton } from './actions';

/** Presses `buttonName`, and returns the path of the file that it downloads. */
export async function downloadFile(page: Page, buttonName: string | RegExp): Promise<string> {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return (await download).path();
}

export async function downloadContent(page: Page, buttonName: string | RegExp): Promise<Buffer> {
  return readFile(await downloadFile(page, buttonName));
}
