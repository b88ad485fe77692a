import { act, screen } from '@testing-library/react-native';

import { OPERATOR } from '../../../dev/factories/organisation';
import { buildNotification } from '../../../dev/factories/team';
import { buildWorkOrder } from '../../../dev/factories/workOrders';
import { pressControl, renderApp } from '../../../dev/jest/renderApp';
import type { Notification } from '../../types/team';

jest.useFakeTimers();

function openAlerts(notifications: Notification[]) {
  return renderApp({
    member: OPERATOR,
    path: 'alerts',
    records: { notifications, workOrders: [buildWorkOrder()] },
  });
}

function openWorkOrderList(notifications: Notification[]) {
  return renderApp({ member: OPERATOR, records: { notifications, workOrders: [buildWorkOrder()] } });
}

it('opens the record of a notification and marks it read', async () => {
  const { server } = await openAlerts([buildNotification()]);

  await pressControl(/^Work assigned to you/);

  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  expect(server.appliedMutations).toMatchObject([{ payload: { ids: ['notification-1'] } }]);
});

it('marks all notifications read while offline', async () => {
  const { server } = await openAlerts([buildNotification(), buildNotification({ id: 'notification-2' })]);
  await screen.findByText('2 unread');
  await act(async () => server.setOnline(false));

  await pressControl('Mark all read');

  expect(screen.queryByText(/unread/)).toBeNull();
});

it('shows no banner for the notifications of the first sync', async () => {
  await openWorkOrderList([buildNotification()]);
  await screen.findByRole('button', { name: 'Alerts, 1 new' });

  expect(screen.queryByRole('button', { name: /^New alert/ })).toBeNull();
});

it('shows a banner for a notification that a later sync delivers', async () => {
  const { server } = await openWorkOrderList([]);

  await act(async () => server.setRecords({ notifications: [buildNotification()] }));

  expect(await screen.findByRole('button', { name: 'New alert: Work assigned to you' })).toBeOnTheScreen();
});

it('shows no banner above the alert list', async () => {
  const { server } = await openAlerts([]);
  await screen.findByText('No alerts');

  await act(async () => server.setRecords({ notifications: [buildNotification()] }));
  await screen.findByText('1 unread');

  expect(screen.queryByRole('button', { name: /^New alert/ })).toBeNull();
});

it('registers the device with the gateway once', async () => {
  const { services } = await openAlerts([buildNotification()]);

  await pressControl(/^Work assigned to you/);

  expect(services.notificationGateway.registeredUserIds).toEqual([OPERATOR.id]);
});

it('opens the record of a notification that the gateway emits', async () => {
  const { services } = await openWorkOrderList([]);
  act(() => services.notificationGateway.emitNotification(buildNotification()));

  await pressControl(/^New alert/);

  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

it('saves the chosen e-mail types', async () => {
  const { server } = await openAlerts([]);
  const savePreferences = jest.fn();
  server.handleRoute('GET /notification-preferences', () => ({
    emailTypes: ['assigned'],
    isMailConfigured: true,
  }));
  server.handleRoute('PUT /notification-preferences', ({ body }) => savePreferences(body));

  await pressControl('E-mail alerts');
  await pressControl('Work due soon', 'switch');
  await pressControl('Save');

  expect(savePreferences).toHaveBeenCalledWith({ emailTypes: ['assigned', 'due_soon'] });
});
