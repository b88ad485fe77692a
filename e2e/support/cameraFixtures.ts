import type { Page } from '@playwright/test';
import { writeFileSync } from 'node:fs';

import { encodeBarcodeVideo, type BarcodeFormat } from './barcodes';
import { test as baseTest } from './fixtures';

type Fixtures = {
  /** Sets what the camera shows from the next time that it starts. */
  showBarcode(text: string, format?: BarcodeFormat): Promise<void>;
  /** A page in its own browser, whose fake camera plays the video from showBarcode. */
  page: Page;
};

const VIDEO_NAME = 'camera.y4m';

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
  async showBarcode({}, provideFixture, testInfo) {
    await provideFixture(async (text, format = 'QRCode') =>
      writeFileSync(testInfo.outputPath(VIDEO_NAME), await encodeBarcodeVideo(text, format)),
    );
  },
  async page({ playwright, launchOptions }, provideFixture, testInfo) {
    const args = [
      ...(launchOptions.args ?? []),
      `--use-file-for-fake-video-capture=${testInfo.outputPath(VIDEO_NAME)}`,
    ];
    const browser = await playwright.chromium.launch({ ...launchOptions, args });
    await provideFixture(await (await browser.newContext({ permissions: ['camera'] })).newPage());
    await browser.close();
  },
});

export { expect } from '@playwright/test';
