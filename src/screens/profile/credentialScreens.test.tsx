import { screen } from '@testing-library/react-native';

import { ADMIN, OPERATOR } from '../../../dev/factories/organisation';
import { FakeErrorResponse } from '../../../dev/fakes/FakeServer';
import { fillField, pressControl, renderApp } from '../../../dev/jest/renderApp';

jest.useFakeTimers();

it.each([
  [true, /a code is on its way/],
  [false, /Ask your admin for a reset code/],
])(
  'says where the reset code comes from when isMailConfigured is %s',
  async (isMailConfigured, expectedText) => {
    const { server } = await renderApp({ member: null, path: 'reset-password?email=luis@example.com' });
    server.handleRoute('POST /auth/request-reset-code', () => ({ isMailConfigured }));

    await pressControl('Send me a code');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('shows a wrong current password under its field', async () => {
  const { server } = await renderApp({ path: 'settings/password' });
  server.handleRoute('POST /auth/change-password', () => {
    throw new FakeErrorResponse(400, 'wrong_password');
  });

  await fillField('Current password', 'not the password');
  await fillField('New password', 'a different password');
  await pressControl('Change password');

  expect(await screen.findByText('This is not your current password')).toBeOnTheScreen();
});

it('signs out after deleting the account', async () => {
  const { server } = await renderApp({
    member: OPERATOR,
    path: 'settings/delete-account',
    records: { members: [ADMIN, OPERATOR] },
  });
  server.handleRoute('POST /auth/delete-account', () => null);

  await fillField('Password', 'correct horse battery');
  await pressControl('Delete my account');
  await pressControl('Delete');

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});

it('asks the only admin to appoint another before deleting the account', async () => {
  await renderApp({ member: ADMIN, path: 'settings/delete-account' });

  expect(await screen.findByText('You are the only admin')).toBeOnTheScreen();
});
