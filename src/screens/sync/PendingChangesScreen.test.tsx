import { act, screen } from '@testing-library/react-native';

import { OPERATOR } from '../../../dev/factories/organisation';
import { buildWorkOrder } from '../../../dev/factories/workOrders';
import type { FakeServer } from '../../../dev/fakes/FakeServer';
import { fillField, pressControl, renderApp } from '../../../dev/jest/renderApp';

let server: FakeServer;

beforeEach(async () => {
  const workOrder = buildWorkOrder({ assigneeIds: [OPERATOR.id] });
  ({ server } = await renderApp({
    member: OPERATOR,
    records: { workOrders: [workOrder] },
    path: `work-orders/${workOrder.id}`,
  }));
});

it('lists a change that waits for a connection', async () => {
  act(() => server.setOnline(false));
  await pressControl('Start');
  await pressControl('Back');

  await pressControl('Offline – 1 change pending');

  expect(screen.getByText('Started #1042')).toBeOnTheScreen();
});

describe('after a start and its completion were rejected', () => {
  beforeEach(async () => {
    act(() => server.setOnline(false));
    await pressControl('Start');
    await pressControl('Complete');
    await fillField('What did you do?', 'Fitted a new seal');
    await pressControl('Sign and complete');
    server.getRejection = () => ({ code: 'invalid_transition', fields: { status: 'cancelled' } });
    await act(async () => server.setOnline(true));
    await pressControl(/not applied yet/);
  });

  it('shows them as one conflict', () => {
    expect(screen.getAllByText('This work order was cancelled')).toHaveLength(1);
  });

  it('keeps the completion notes', () => {
    expect(screen.getByText('Fitted a new seal')).toBeOnTheScreen();
  });

  it('sends both again in order', async () => {
    server.getRejection = () => null;

    await pressControl('Try again');

    expect(server.appliedMutations.map(({ type }) => type)).toEqual([
      'work_order.start',
      'work_order.complete',
    ]);
  });

  it('discards both after a confirmation', async () => {
    await pressControl('Discard');
    await pressControl('Discard for good');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });
});
