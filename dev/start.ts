/** `npm run dev`: prepares the database, then runs the API, the worker and Expo until Ctrl-C. */
import concurrently from 'concurrently';
import { spawn, spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import demo from './demo-accounts.json';
import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';

const API_PORT = process.env.API_PORT ?? '8000';
const APP_PORT = process.env.APP_PORT ?? '8081';

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function runPython(pythonArguments: string[], stdio: 'ignore' | 'inherit'): boolean {
  return spawnSync(PYTHON_PATH, pythonArguments, { cwd: SERVER_DIRECTORY, stdio }).status === 0;
}

function requireFreePort(port: string, variableName: string): Promise<void> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () =>
      exitWithMessage(`Port ${port} is in use. Run: ${variableName}=${Number(port) + 1} npm run dev`),
    );
    server.listen(Number(port), () => server.close(() => resolve()));
  });
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

function printUrls(): void {
  console.log(`\nWeb app  http://localhost:${APP_PORT}`);
  console.log(`Phone    exp://${findLanAddress()}:${APP_PORT}`);
  console.log(`API      http://localhost:${API_PORT}/api/v1`);
  console.log(`\nDemo accounts, password "${demo.password}":`);
  for (const { email, role } of demo.accounts) console.log(`  ${email.padEnd(20)} ${role}`);
}

async function main(): Promise<void> {
  if (!runPython(['-c', 'import fastapi'], 'ignore')) {
    exitWithMessage(
      'The server packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt',
    );
  }
  await requireFreePort(API_PORT, 'API_PORT');
  await requireFreePort(APP_PORT, 'APP_PORT');
  process.env.PUBLIC_URL ??= `http://localhost:${APP_PORT}`;
  process.env.PYTHONUNBUFFERED = '1';
  if (!runPython(['-m', 'dev.prepare_database'], 'inherit')) process.exit(1);
  printUrls();

  const servers = concurrently(
    [
      {
        name: 'api',
        command: `.venv/bin/uvicorn dev.main:app --host 0.0.0.0 --port ${API_PORT} --reload --no-access-log`,
      },
      { name: 'worker', command: '.venv/bin/python -m dev.worker' },
    ],
    { cwd: SERVER_DIRECTORY, killOthersOn: ['success', 'failure'] },
  );
  // Expo owns the terminal, so that its QR code and key commands work.
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', '--port', APP_PORT], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', TAPPET_SERVER_URL: `http://localhost:${API_PORT}`, ...process.env },
  });
  const stopExpo = (): void => void expo.kill();
  expo.once('exit', () => servers.commands.forEach((command) => command.kill()));
  await servers.result.then(stopExpo, stopExpo);
}

void main();
