import { act, screen, waitFor } from '@testing-library/react-native';

import { OPERATOR, ORGANISATION } from '../../../dev/factories/organisation';
import { buildEditCounter } from '../../../dev/factories/team';
import { buildChecklistItem, buildWorkOrder } from '../../../dev/factories/workOrders';
import type { FakeServer } from '../../../dev/fakes/FakeServer';
import { pressControl, renderApp } from '../../../dev/jest/renderApp';
import type { EditCounter } from '../../types/team';
import { DAY_MS } from '../../utils/duration';

jest.useFakeTimers();

function openWorkOrder(counter: EditCounter) {
  const workOrder = buildWorkOrder({
    status: 'in_progress',
    assigneeIds: [OPERATOR.id],
    checklist: [buildChecklistItem()],
  });
  return renderApp({
    member: OPERATOR,
    path: `work-orders/${workOrder.id}`,
    records: { workOrders: [workOrder], editCounters: [counter] },
  });
}

it('subtracts pending edits from the remaining count', async () => {
  const { server } = await openWorkOrder(buildEditCounter(47));
  await screen.findByText('3 edits left today.');
  await act(async () => server.setOnline(false));

  await pressControl('Lock out the motor', 'checkbox');

  expect(screen.getByText('2 edits left today.')).toBeOnTheScreen();
});

it.each([
  ['many edits are left', buildEditCounter(39)],
  ['the counter is yesterday’s', buildEditCounter(50, Date.now() - DAY_MS)],
])('shows no remaining count when %s', async (_, counter) => {
  await openWorkOrder(counter);
  await screen.findByRole('button', { name: 'Complete' });

  expect(screen.queryByText(/left today/)).toBeNull();
});

describe('retrying a rejected edit and its dependent completion', () => {
  let server: FakeServer;
  let latestEditTime: string;

  beforeEach(async () => {
    ({ server } = await openWorkOrder(buildEditCounter(50)));
    await screen.findByText('No edits left today.');
    await act(async () => server.setOnline(false));
    await pressControl('Lock out the motor', 'checkbox');
    await pressControl('Complete');
    await pressControl('Sign and complete');
    latestEditTime = new Date().toISOString();
    server.getRejection = () => ({ code: 'edit_limit_reached' });
    await act(async () => server.setOnline(true));
    await screen.findByText('Daily edit limit reached. Your change is kept.');
    server.getRejection = () => null;
    await act(async () => server.setRecords({ organisations: [{ ...ORGANISATION, dailyEditLimit: 80 }] }));

    await pressControl(/Send 2 refused changes now/);
    await waitFor(() => expect(server.appliedMutations).toHaveLength(2));
  });

  it('sends both in order', () => {
    expect(server.appliedMutations).toMatchObject([
      { type: 'checklist_item.set_done' },
      { type: 'work_order.complete' },
    ]);
  });

  it('keeps their original times', () => {
    expect(server.appliedMutations.filter(({ occurredAt }) => occurredAt > latestEditTime)).toEqual([]);
  });
});
