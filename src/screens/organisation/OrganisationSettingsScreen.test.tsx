import { screen } from '@testing-library/react-native';

import { ADMIN } from '../../../dev/factories/organisation';
import { fillField, pressControl, renderApp } from '../../../dev/jest/renderApp';
import type { Schemas } from '../../types/api';

jest.useFakeTimers();

const HEALTHY_STATUS = {
  isWorkerRunning: true,
  isMailConfigured: true,
  failedMailCount: 0,
  lastMailError: null,
};

function openSettings(status: Partial<Schemas['ServerStatus']> = {}) {
  return renderApp({
    member: ADMIN,
    path: 'organisation',
    configureServer: (server) =>
      server.handleRoute('GET /organisation/server-status', () => ({ ...HEALTHY_STATUS, ...status })),
  });
}

it.each([
  [{ isWorkerRunning: false }, 'The background worker has stopped.'],
  [{ failedMailCount: 2, lastMailError: 'Connection refused' }, '2 e-mails could not be sent.'],
  [{ isMailConfigured: false }, 'E-mail is not set up on this server.'],
])('warns about the server status %j', async (status, expectedWarning) => {
  await openSettings(status);

  expect(await screen.findByText(expectedWarning)).toBeOnTheScreen();
});

it('saves an hourly rate typed with a decimal comma', async () => {
  const { server } = await openSettings();
  const patchOrganisation = jest.fn();
  server.handleRoute('PATCH /organisation', ({ body }) => patchOrganisation(body));

  await pressControl(/^Currency and labour rate/);
  await fillField('Hourly labour rate', '38,5');
  await pressControl('Save');

  expect(patchOrganisation).toHaveBeenCalledWith(expect.objectContaining({ hourlyRate: 38.5 }));
});
