import { screen } from '@testing-library/react-native';

import { OPERATOR } from '../../../dev/factories/organisation';
import { buildChecklistItem, buildWorkOrder } from '../../../dev/factories/workOrders';
import { fillField, pressControl, renderApp } from '../../../dev/jest/renderApp';
import type { Member, WorkOrder } from '../../types/api';

function openWorkOrder(fields: Partial<WorkOrder>, member?: Member) {
  const workOrder = buildWorkOrder({ assigneeIds: [OPERATOR.id], ...fields });
  return renderApp({ member, records: { workOrders: [workOrder] }, path: `work-orders/${workOrder.id}` });
}

it('highlights an unticked mandatory item instead of completing', async () => {
  await openWorkOrder(
    { status: 'in_progress', checklist: [buildChecklistItem({ mandatory: true })] },
    OPERATOR,
  );

  await pressControl('Complete');

  expect(screen.getByText('Tick this step before completing')).toBeOnTheScreen();
});

it('completes with the notes and the signed-in member as signer', async () => {
  const { server } = await openWorkOrder({ status: 'in_progress' }, OPERATOR);

  await pressControl('Complete');
  await fillField('What did you do?', 'Fitted a new seal');
  await pressControl('Sign and complete');

  expect(server.appliedMutations).toMatchObject([
    {
      type: 'work_order.complete',
      payload: { completionNotes: 'Fitted a new seal', signature: { signerName: 'Luis Moreno' } },
    },
  ]);
});

it('hides Reopen from an operator', async () => {
  await openWorkOrder({ status: 'done' }, OPERATOR);
  await screen.findByText('Replace leaking seal');

  expect(screen.queryByRole('button', { name: 'Reopen' })).toBeNull();
});

it('deletes the work order after a confirmation', async () => {
  const { server } = await openWorkOrder({});

  await pressControl('More actions');
  await pressControl('Delete work order');
  await pressControl('Delete');

  await screen.findByRole('heading', { name: 'Work orders' });
  expect(server.appliedMutations).toMatchObject([{ type: 'work_order.delete' }]);
});

it('leaves an item unticked and says why when storage is full', async () => {
  const { services } = await openWorkOrder({ checklist: [buildChecklistItem()] }, OPERATOR);
  services.storage.isFull = true;

  await pressControl('Lock out the motor', 'checkbox');

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Lock out the motor' })).not.toBeChecked();
});
