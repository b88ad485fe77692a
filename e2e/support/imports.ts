import type { Page } from '@playwright/test';

import { getButton } from './actions';

/** Uploads `content` from the import screen as the kind labelled `kindLabel`. */
export async function chooseImportFile(
  page: Page,
  kindLabel: string,
  name: string,
  content: string | Buffer,
): Promise<void> {
  await page.getByRole('radio', { name: kindLabel }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

export async function commitImport(page: Page): Promise<void> {
  await getButton(page, /^Import [\d,]+ rows?$/).click();
  await getButton(page, 'Import now').click();
  await page.getByText(/rows? imported$/).waitFor();
}
