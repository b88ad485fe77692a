import { test as baseTest, type BrowserContextOptions, type Page } from '@playwright/test';

import { createPlant, type Plant } from './memberApi';

type Fixtures = {
  /** A new organisation with one site, a manager and an operator. */
  plant: Plant;
  /** Opens a page with its own storage, as another device. */
  openDevice(options?: BrowserContextOptions): Promise<Page>;
};

export const test = baseTest.extend<Fixtures>({
  async plant({ baseURL }, provideFixture) {
    await provideFixture(await createPlant(String(baseURL)));
  },
  async openDevice({ browser }, provideFixture) {
    const pages: Page[] = [];
    await provideFixture(async (options) => {
      const page = await (await browser.newContext(options)).newPage();
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});

export { expect } from '@playwright/test';
