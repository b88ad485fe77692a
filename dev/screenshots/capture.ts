import type { Page } from '@playwright/test';
import path from 'node:path';

import { openPath } from './navigation';
import { findAxeViolations, findOverflowingTexts, waitUntilSettled } from './pageChecks';
import { signIn } from '../../e2e/support/actions';
import { test as baseTest, expect } from '../../e2e/support/fixtures';
import demo from '../demo-accounts.json';
import { ROOT_DIRECTORY } from '../paths';

// The browser itself logs failed requests, which the offline and error states cause on purpose.
const NETWORK_FAILURE_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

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

async function capturePalette(
  page: Page,
  name: string,
  palette: 'light' | 'dark',
  axeScope: 'all' | 'color',
): Promise<void> {
  await page.emulateMedia({ colorScheme: palette });
  await waitUntilSettled(page);
  const directoryName = `${test.info().project.name}-${palette}`;
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', directoryName, `${name}.png`) });
  if (process.env.SKIP_AXE) return;
  expect.soft(await findAxeViolations(page, axeScope), `axe violations on ${name}, ${palette}`).toEqual([]);
}

/**
 * Writes screenshots/<width>-<palette>/<name>.png for both palettes. Fails on overflow and,
 * unless SKIP_AXE is set, on axe violations. Starts with the current palette, which saves one render.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  await capturePalette(page, name, isDark ? 'dark' : 'light', 'all');
  await capturePalette(page, name, isDark ? 'light' : 'dark', 'color');
  expect.soft(await findOverflowingTexts(page), `overflow on ${name}`).toEqual([]);
}

/** Opens each URL path of `screens` and captures it as <key>-<state>. */
export async function captureScreens(
  page: Page,
  state: string,
  screens: Record<string, string>,
): Promise<void> {
  for (const [name, urlPath] of Object.entries(screens)) {
    await openPath(page, urlPath);
    await captureScreen(page, `${name}-${state}`);
  }
}

/** Leaves requests that match `urlPattern` unanswered, for the loading and submitting states. */
export async function stallRequests(page: Page, urlPattern: string): Promise<void> {
  // Without this, the app's request timeout would end a long series of captures in the offline state.
  await page.addInitScript(() => Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} }));
  await page.route(urlPattern, () => {});
}

/** Answers requests that match `urlPattern` with status 500, for the error states. */
export async function failRequests(page: Page, urlPattern: string): Promise<void> {
  await page.route(urlPattern, (route) => route.fulfill({ status: 500 }));
}
