import { act, screen } from '@testing-library/react-native';

import { FakeErrorResponse } from '../../../dev/fakes/FakeServer';
import { openWorkOrder } from '../../../dev/jest/openWorkOrder';
import { pressControl } from '../../../dev/jest/renderApp';

jest.useFakeTimers();

async function deactivateMemberWithUnsentChange() {
  const { server, services } = await openWorkOrder({ description: 'Confidential procedure' });
  await act(async () => server.setOnline(false));
  await pressControl('Start');
  server.handleRoute('POST /sync/push', () => {
    throw new FakeErrorResponse(401, 'member_deactivated');
  });
  await act(async () => server.setOnline(true));
  await screen.findByRole('button', { name: 'Sign in' });
  return services;
}

it('signs a deactivated member out and says why', async () => {
  await deactivateMemberWithUnsentChange();

  expect(screen.getByText(/^Your account is no longer active/)).toBeOnTheScreen();
});

it('removes a deactivated member’s records from the device', async () => {
  const { storage } = await deactivateMemberWithUnsentChange();

  expect([...storage.values.values()].join()).not.toContain('Confidential procedure');
});

it('keeps a deactivated member’s unsent changes', async () => {
  await deactivateMemberWithUnsentChange();

  expect(await screen.findByText(/^This device has unsent changes/)).toBeOnTheScreen();
});
