import type { Page } from '@playwright/test';
import path from 'node:path';

import { getButton } from './actions';
import { ROOT_DIRECTORY } from '../../dev/paths';

const SAMPLE_PHOTO_PATH = path.join(ROOT_DIRECTORY, 'public', 'icon-512.png');

export async function addGalleryPhotos(page: Page, filePaths = [SAMPLE_PHOTO_PATH]): Promise<void> {
  await getButton(page, 'Add photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from gallery').click();
  await (await fileChooser).setFiles(filePaths);
}

/** Granting only an unrelated permission makes Chromium deny the others. */
export function denyCaptureDevices(page: Page): Promise<void> {
  return page.context().grantPermissions(['geolocation']);
}
