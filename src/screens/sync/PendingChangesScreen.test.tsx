import { act, screen } from '@testing-library/react-native';

import { OPERATOR } from '../../../dev/factories/organisation';
import { buildWorkOrder } from '../../../dev/factories/workOrders';
import type { FakeServer } from '../../../dev/fakes/FakeServer';
import { fillField, pressControl, renderApp } from '../../../dev/jest/renderApp';
import { MINUTE_MS } from '../../utils/duration';

jest.useFakeTimers();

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

it('keeps the reason of a pause', async () => {
  await pressControl('Start');
  server.getRejection = () => ({ code: 'invalid_transition', fields: { status: 'done' } });
  await pressControl('Pause');
  await pressControl('Waiting for parts');

  await pressControl(/not applied yet/);

  expect(screen.getByText('Paused #1042: Waiting for parts')).toBeOnTheScreen();
});

it('leads from a deleted work order to its conflicts', async () => {
  server.getRejection = () => ({ code: 'not_found' });
  await pressControl('Start');
  await act(async () => server.deleteRecord('workOrders', buildWorkOrder().id));

  await pressControl('See your changes');

  expect(screen.getByText('Started #1042')).toBeOnTheScreen();
});

it('adds the time of a rejected timer to the cancelled work order', async () => {
  act(() => server.setOnline(false));
  await pressControl('Start');
  jest.setSystemTime(Date.now() + 45 * MINUTE_MS);
  await pressControl('Pause');
  await pressControl('Break');
  jest.setSystemTime(Date.now() + 60 * MINUTE_MS);
  server.getRejection = () => ({ code: 'invalid_transition', fields: { status: 'cancelled' } });
  await act(async () => server.setOnline(true));
  await act(async () => server.setRecords({ workOrders: [buildWorkOrder({ status: 'cancelled' })] }));
  server.getRejection = () => null;

  await pressControl(/not applied yet/);
  await pressControl('Keep your time (45 min)');
  await pressControl('Save time');

  expect(server.appliedMutations).toMatchObject([{ type: 'time_entry.add', payload: { minutes: 45 } }]);
  expect(screen.getByText('Your time is saved')).toBeOnTheScreen();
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
