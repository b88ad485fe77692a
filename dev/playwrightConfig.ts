import type { PlaywrightTestConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { SERVER_DIRECTORY } from './paths';
import { getTestTimezone } from './testTimezone';

export const VIEWPORTS = {
  smallPhone: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1100 },
  desktop: { width: 1440, height: 900 },
};

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

/** Playwright reads its configuration synchronously, so a child process asks the system for a port. */
function findFreePort(): string {
  const script =
    'const s = net.createServer().listen(0, () => { process.stdout.write(`${s.address().port}`); s.close(); })';
  return execFileSync(process.execPath, ['--eval', script], { encoding: 'utf8' });
}

/** Starts a temporary server with the web export, unless E2E_BASE_URL names a running one. */
export function createPlaywrightConfig({ withDemo }: { withDemo: boolean }): PlaywrightTestConfig {
  // Worker processes evaluate the configuration again and inherit the port.
  process.env.E2E_PORT ??= findFreePort();
  const port = process.env.E2E_PORT;
  const runningServerUrl = process.env.E2E_BASE_URL;
  const baseURL = runningServerUrl ?? `http://127.0.0.1:${port}`;
  return {
    fullyParallel: true,
    workers: 2,
    timeout: 90_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
      baseURL,
      viewport: VIEWPORTS.phone,
      locale: 'en-GB',
      timezoneId: getTestTimezone(),
      actionTimeout: 20_000,
      screenshot: 'only-on-failure',
      launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
    },
    webServer: runningServerUrl
      ? undefined
      : {
          command: `.venv/bin/python -m dev.temporary_server --port ${port} ${withDemo ? '--demo' : ''}`,
          cwd: SERVER_DIRECTORY,
          url: `${baseURL}/api/v1/health`,
          timeout: 240_000,
          gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
        },
  };
}
