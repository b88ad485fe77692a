import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import path from 'node:path';

import { signIn } from '../../e2e/support/actions';
import { test as baseTest, expect } from '../../e2e/support/fixtures';
import demo from '../demo-accounts.json';
import { ROOT_DIRECTORY } from '../paths';

// The browser itself logs failed requests, which the offline and error states cause on purpose.
const NETWORK_FAILURE_PATTERN = /^(Failed to load resource|WebSocket connection to)/;
const MAX_CAPTURE_ATTEMPTS = 8;

/** Fails on any console error or warning from the app. */
export const test = baseTest.extend({
  async page({ page }, provideFixture) {
    const messages: string[] = [];
    page.on('pageerror', (error) => messages.push(String(error.stack)));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type()) && !NETWORK_FAILURE_PATTERN.test(message.text()))
        messages.push(message.text());
    });
    await provideFixture(page);
    expect(messages).toEqual([]);
  },
});

export function signInToDemo(page: Page, accountKey: string, urlPath = '/'): Promise<void> {
  return signIn(page, { email: `${accountKey}@example.com`, password: demo.password }, urlPath);
}

/** Writes screenshots/<width>-<palette>/<name>.png once the page is still, and checks it with axe unless SKIP_AXE is set. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const filePath = path.join(ROOT_DIRECTORY, 'screenshots', test.info().project.name, `${name}.png`);
  await page.mouse.move(0, 0);
  let previousImage = await page.screenshot();
  for (let attempt = 0; attempt < MAX_CAPTURE_ATTEMPTS; attempt += 1) {
    const image = await page.screenshot({ path: filePath });
    if (image.equals(previousImage)) break;
    previousImage = image;
  }
  if (process.env.SKIP_AXE) return;
  const { violations } = await new AxeBuilder({ page }).analyze();
  const summaries = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
  );
  expect.soft(summaries, `axe violations on ${name}`).toEqual([]);
}
