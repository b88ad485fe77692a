import { screen } from '@testing-library/react-native';

import { buildPart, buildPartUsage, buildStockLevel } from '../../../dev/factories/inventory';
import { OPERATOR } from '../../../dev/factories/organisation';
import { buildWorkOrder } from '../../../dev/factories/workOrders';
import { fillField, pressControl, renderApp } from '../../../dev/jest/renderApp';

jest.useFakeTimers();

const records = {
  parts: [buildPart(), buildPart({ id: 'part-2', name: 'Drive belt', sku: 'BLT-1250' })],
  stockLevels: [
    buildStockLevel({ qty: 3 }),
    buildStockLevel({ id: 'stock-level-2', partId: 'part-2', qty: 0, isStocked: false, erpQty: 41 }),
  ],
};

describe('inventory list', () => {
  it('counts a stocked part as low, but not a part that only the ERP holds', async () => {
    await renderApp({ records, path: 'inventory' });

    await pressControl('Low stock 1', 'radio');

    expect(screen.getByText('Shaft seal')).toBeOnTheScreen();
    expect(screen.queryByText('Drive belt')).toBeNull();
  });

  it('finds a part by SKU', async () => {
    await renderApp({ records, path: 'inventory' });

    await fillField('Search by name or SKU', 'blt');

    expect(screen.getByText('Drive belt')).toBeOnTheScreen();
    expect(screen.queryByText('Shaft seal')).toBeNull();
  });

  it('shows the ERP quantity and the last sync time', async () => {
    const lastSyncedAt = new Date(Date.now() - 2.25 * 3_600_000).toISOString();
    const erpLinks = [{ id: 'erp-link-1', changeSequence: 1, isHistory: false, lastSyncedAt }];

    await renderApp({ records: { ...records, erpLinks }, path: 'inventory' });

    expect(await screen.findByText('ERP synced 2 h ago')).toBeOnTheScreen();
    expect(screen.getByText('41')).toBeOnTheScreen();
  });
});

describe('part detail', () => {
  const path = 'inventory/part-1';

  it('reads a typed "12,5" as 12.5', async () => {
    const { server } = await renderApp({ records, path });

    await pressControl('Adjust stock');
    await fillField('Quantity received', '12,5');
    await pressControl('Save adjustment');

    expect(server.appliedMutations).toMatchObject([
      { type: 'stock.adjust', payload: { delta: 12.5, reason: 'received' } },
    ]);
  });

  it('sends a count without the parts taken for unfinished work', async () => {
    const workOrders = [buildWorkOrder({ partUsages: [buildPartUsage({ qty: 2 })] })];
    const { server } = await renderApp({ records: { ...records, workOrders }, path });

    await pressControl('Adjust stock');
    await pressControl('Counted', 'radio');
    await fillField('Quantity on the shelf', '1');
    await pressControl('Save adjustment');

    expect(server.appliedMutations).toMatchObject([{ type: 'stock.count', payload: { qty: 1 } }]);
  });

  it('refuses to write off more than is on hand', async () => {
    await renderApp({ records, path });

    await pressControl('Adjust stock');
    await pressControl('Damaged', 'radio');
    await fillField('Quantity damaged', '4');
    await pressControl('Save adjustment');

    expect(screen.getByText('That is more than is on hand')).toBeOnTheScreen();
  });

  it('hides stock controls from an operator', async () => {
    await renderApp({ records, path, member: OPERATOR });
    await screen.findByText('Stock history');

    expect(screen.queryByRole('button', { name: 'Adjust stock' })).toBeNull();
  });
});

describe('part editor', () => {
  const path = 'inventory/part-1/edit';

  it('saves only the changed fields', async () => {
    const { server } = await renderApp({ records, path });

    await fillField('Unit cost', '86.5');
    await fillField('Bin at Riverside', 'A-03');
    await pressControl('Save changes');

    expect(server.appliedMutations.map(({ payload }) => payload)).toEqual([
      { id: 'part-1', fields: { unitCost: 86.5 } },
      { partId: 'part-1', siteId: 'site-1', binLocation: 'A-03' },
    ]);
  });

  it('refuses the SKU of another part', async () => {
    await renderApp({ records, path });

    await fillField('SKU', 'blt-1250');
    await pressControl('Save changes');

    expect(screen.getByText('Another part has this SKU')).toBeOnTheScreen();
  });
});
