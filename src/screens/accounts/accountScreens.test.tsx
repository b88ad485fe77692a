import { act, screen } from '@testing-library/react-native';

import { ADMIN, MANAGER, OPERATOR, SITE } from '../../../dev/factories/organisation';
import { FakeErrorResponse, type FakeServer } from '../../../dev/fakes/FakeServer';
import { fillField, pressControl, renderApp } from '../../../dev/jest/renderApp';

jest.useFakeTimers();

function failRoute(server: FakeServer, route: string, status: number, code: string) {
  server.handleRoute(route, () => {
    throw new FakeErrorResponse(status, code);
  });
}

async function submitCredentials(submitLabel: string) {
  await fillField('E-mail', 'dana@example.com');
  await fillField('Password', 'long enough');
  await pressControl(submitLabel);
}

describe('signing in', () => {
  it('opens Home', async () => {
    const { server } = await renderApp({ member: null });
    server.handleRoute('POST /auth/sign-in', () => ({ token: 'token', member: MANAGER }));

    await submitCredentials('Sign in');

    expect(await screen.findByRole('heading', { name: 'Work orders' })).toBeOnTheScreen();
  });

  it('shows a wrong password inline', async () => {
    const { server } = await renderApp({ member: null });
    failRoute(server, 'POST /auth/sign-in', 401, 'invalid_credentials');

    await submitCredentials('Sign in');

    expect(await screen.findByText('Wrong e-mail or password')).toBeOnTheScreen();
  });

  it('shows "No connection" when the server is unreachable', async () => {
    const { server } = await renderApp({ member: null });
    server.setOnline(false);

    await submitCredentials('Sign in');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  it('continues to the link that launched the app', async () => {
    const { server } = await renderApp({ member: null, path: 'changes' });
    server.handleRoute('POST /auth/sign-in', () => ({ token: 'token', member: MANAGER }));

    await submitCredentials('Sign in');

    expect(await screen.findByRole('heading', { name: 'Your changes' })).toBeOnTheScreen();
  });
});

describe('an invite link', () => {
  it('shows that the invite has expired', async () => {
    const { server } = await renderApp({ member: null, path: 'join?code=ABCD' });
    failRoute(server, 'POST /auth/redeem-invite', 400, 'invite_expired');

    await fillField('Your name', 'Luis Moreno');
    await submitCredentials('Join');

    expect(await screen.findByText(/This invite has expired/)).toBeOnTheScreen();
  });

  it('switches to its server after confirmation', async () => {
    const { server } = await renderApp({ member: null, path: 'join?code=ABCD&server=plant.example.com' });
    server.handleRoute('GET /health', () => ({ status: 'ok' }));

    await pressControl('Use this server');

    expect(await screen.findByText('plant.example.com')).toBeOnTheScreen();
  });

  it('keeps the current server when the confirmation is closed', async () => {
    await renderApp({ member: null, path: 'join?code=ABCD&server=plant.example.com' });

    await pressControl('Close');

    expect(screen.getByText('tappet.example.com')).toBeOnTheScreen();
  });
});

it('leads a new organisation from its first site to the first-run prompts', async () => {
  const { server } = await renderApp({ member: ADMIN, records: { sites: [] } });
  server.handleRoute('POST /sites', () => server.setRecords({ sites: [SITE] }));

  await fillField('Site name', 'Riverside');
  await pressControl('Create site');

  expect(await screen.findByText('Create your first asset')).toBeOnTheScreen();
});

it('signs out without a connection', async () => {
  const { server } = await renderApp({ member: OPERATOR, path: 'settings' });
  act(() => server.setOnline(false));

  await pressControl('Sign out');
  await pressControl('Sign out anyway');

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});

it('hides manager tiles in More from an operator', async () => {
  await renderApp({ member: OPERATOR, path: 'more' });
  await screen.findByText('Inventory');

  expect(screen.queryByText('Reports')).toBeNull();
});
