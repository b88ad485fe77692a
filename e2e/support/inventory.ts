import { randomUUID } from 'node:crypto';

import type { Plant } from './memberApi';

/** Creates the part "Shaft seal" with minQty 4 and a stock of 5. */
export async function createStockedPart({ manager, siteId }: Plant): Promise<string> {
  const partId = randomUUID();
  await manager.applyMutations(
    {
      type: 'part.create',
      payload: { id: partId, name: 'Shaft seal', sku: 'SEA-035', unit: 'each', minQty: 4 },
    },
    { type: 'stock.adjust', payload: { partId, siteId, delta: 5, reason: 'received' } },
  );
  return partId;
}

/** Creates a work order that uses `qty` of `partId` and that the operator has started. */
export async function startWorkOrderUsing(
  { manager, operator, siteId }: Plant,
  partId: string,
  qty: number,
): Promise<string> {
  const workOrderId = await manager.createWorkOrder({ siteId, title: 'Replace seal' });
  await operator.applyMutations(
    { type: 'work_order.start', payload: { id: workOrderId } },
    { type: 'part_usage.add', payload: { id: randomUUID(), workOrderId, partId, siteId, qty } },
  );
  return workOrderId;
}
