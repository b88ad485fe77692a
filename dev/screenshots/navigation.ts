import type { Page } from '@playwright/test';

import { waitUntilSettled } from './pageChecks';

/** Opens `urlPath` through the browser's history, which avoids a reload and works offline. */
export async function openPath(page: Page, urlPath: string): Promise<void> {
  // The navigator listens to the history only once it has mounted, which lags behind a sign-in.
  await page.locator('main').first().waitFor({ state: 'attached' });
  await waitUntilSettled(page);
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, urlPath);
  await waitUntilSettled(page);
}

/** Presses Escape once the topmost dialog has opened, and waits until it has left. */
export async function closeDialog(page: Page): Promise<void> {
  await waitUntilSettled(page);
  await page.keyboard.press('Escape');
  await waitUntilSettled(page);
}
