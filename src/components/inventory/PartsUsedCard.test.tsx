import { act, screen } from '@testing-library/react-native';

import { buildPart, buildPartUsage, buildStockLevel } from '../../../dev/factories/inventory';
import { MANAGER, OPERATOR } from '../../../dev/factories/organisation';
import { buildWorkOrder } from '../../../dev/factories/workOrders';
import { fillField, pressControl, renderApp } from '../../../dev/jest/renderApp';
import type { PartUsage } from '../../domain/inventory/types';
import { HOUR_MS } from '../../utils/duration';

jest.useFakeTimers();

function openWorkOrder(partUsages: PartUsage[], member = OPERATOR) {
  const workOrder = buildWorkOrder({
    id: 'work-order-1',
    status: 'in_progress',
    assetId: 'asset-1',
    assigneeIds: [member.id],
    partUsages,
  });
  const records = {
    workOrders: [workOrder],
    parts: [
      buildPart({ usedOnAssetIds: ['asset-1'] }),
      buildPart({ id: 'part-2', name: 'Bearing', sku: 'BRG-6205' }),
    ],
    stockLevels: [buildStockLevel({ qty: 5 })],
  };
  return renderApp({ member, records, path: `work-orders/${workOrder.id}` });
}

it('offers a part used on the asset first', async () => {
  const { server } = await openWorkOrder([]);

  await pressControl('Add a used part');
  await pressControl('Add to work order');

  expect(server.appliedMutations).toMatchObject([
    { type: 'part_usage.add', payload: { partId: 'part-1', qty: 1 } },
  ]);
});

it('adds the part that the search finds', async () => {
  const { server } = await openWorkOrder([]);

  await pressControl('Add a used part');
  await fillField('Search by name or SKU', '6205');
  await pressControl('Add to work order');

  expect(server.appliedMutations).toMatchObject([{ payload: { partId: 'part-2' } }]);
});

it('removes a usage after a confirmation', async () => {
  const { server } = await openWorkOrder([buildPartUsage()]);

  await pressControl(/^Shaft seal, 2 each/);
  await pressControl('Remove from work order');
  await pressControl('Remove');

  await screen.findByText(/^None yet/);
  expect(server.appliedMutations).toMatchObject([{ type: 'part_usage.remove' }]);
});

it('blocks completion and names the part that is short', async () => {
  await openWorkOrder([buildPartUsage({ qty: 7 })]);

  await pressControl('Complete');

  expect(screen.getByText(/uses 7 × Shaft seal, but Riverside has only 5/)).toBeOnTheScreen();
  expect(screen.queryByText('Sign and complete')).toBeNull();
});

it('lets an operator record exactly the shortfall as found stock', async () => {
  const { server } = await openWorkOrder([buildPartUsage({ qty: 5.3 })]);

  await pressControl('Complete');
  await pressControl('Record as found stock');

  await screen.findByText('Sign and complete');
  expect(server.appliedMutations).toMatchObject([{ type: 'stock.record_found', payload: { qty: 0.3 } }]);
});

it('lets a manager adjust the stock before completing', async () => {
  const { server } = await openWorkOrder([buildPartUsage({ qty: 7 })], MANAGER);

  await pressControl('Complete');
  await pressControl('Adjust stock of Shaft seal');
  await pressControl('Save adjustment');
  await pressControl('Continue');

  await screen.findByText('Sign and complete');
  expect(server.appliedMutations).toMatchObject([{ type: 'stock.adjust', payload: { delta: 2 } }]);
});

it('resolves a shortfall when the operator lowers the used quantity', async () => {
  await openWorkOrder([buildPartUsage({ qty: 7 })]);

  await pressControl('Complete');
  await pressControl('Used less or none of Shaft seal');
  await fillField('Quantity', '5');
  await pressControl('Save quantity');

  expect(await screen.findByText('There is enough stock now.')).toBeOnTheScreen();
});

describe('a part that was counted an hour ago', () => {
  async function openAddPartSheet() {
    const { server } = await openWorkOrder([]);
    const countedAt = new Date(Date.now() - HOUR_MS).toISOString();
    await act(async () => server.setRecords({ stockLevels: [buildStockLevel({ qty: 0, countedAt })] }));
    await pressControl('Add a used part');
    return server;
  }

  it('is not added until the user says when they took it', async () => {
    await openAddPartSheet();

    await pressControl('Add to work order');

    expect(screen.getByText('Choose one, so that the stock stays right')).toBeOnTheScreen();
  });

  it.each([
    ['Before the count', true],
    ['After the count', false],
  ])('is added with the answer "%s"', async (answer, wasTakenBeforeCount) => {
    const server = await openAddPartSheet();

    await pressControl(answer, 'radio');
    await pressControl('Add to work order');

    expect(server.appliedMutations).toMatchObject([{ payload: { wasTakenBeforeCount } }]);
  });

  it('causes no shortfall offline if it was taken before the count', async () => {
    const server = await openAddPartSheet();
    await act(async () => server.setOnline(false));
    await pressControl('Before the count', 'radio');
    await pressControl('Add to work order');

    await pressControl('Complete');

    expect(await screen.findByRole('button', { name: 'Sign and complete' })).toBeOnTheScreen();
  });
});
