import { screen } from '@testing-library/react-native';

import { buildWorkOrder } from '../../../dev/factories/workOrders';
import { FakeErrorResponse, type FakeServer } from '../../../dev/fakes/FakeServer';
import { pressControl, renderApp } from '../../../dev/jest/renderApp';

jest.useFakeTimers();

const WORK_ORDER = buildWorkOrder({ title: 'Replace seal' });

function openWorkOrder(configureServer: (server: FakeServer) => void) {
  return renderApp({
    records: { workOrders: [WORK_ORDER] },
    path: `work-orders/${WORK_ORDER.id}`,
    configureServer,
  });
}

it('shows the error when the first sync fails', async () => {
  await openWorkOrder((server) =>
    server.handleRoute('GET /sync/pull', () => {
      throw new FakeErrorResponse(500, 'internal_error');
    }),
  );

  expect(await screen.findByText('Could not load this')).toBeOnTheScreen();
});

it('does not report a record as deleted when the device is offline before its first sync', async () => {
  await openWorkOrder((server) => server.setOnline(false));

  expect(await screen.findByText('Could not load this')).toBeOnTheScreen();
  expect(screen.queryByText('Work order not found')).toBeNull();
});

it('opens the record after a successful retry', async () => {
  const { server } = await openWorkOrder((server) => server.setOnline(false));
  server.connectivityListeners.clear();
  server.setOnline(true);

  await pressControl('Retry');

  expect(await screen.findByText('Replace seal')).toBeOnTheScreen();
});
