import { subtractQuantities, sumQuantities } from './quantities';
import { formatStockKey, getOnHandQty, hasStockKey } from './stockLevels';
import type { PartUsage, StockKey, StockLevel, StockQuantity } from './types';
import type { WorkOrder } from '../../types/api';
import { isClosed } from '../workOrders/transitions';

export type TakenQuantity = StockQuantity & { workOrder: WorkOrder };
export type StockShortfall = StockKey & { requiredQty: number; onHandQty: number; shortfallQty: number };

/** Omits a removed usage that is kept only until the next completion returns its stock. */
export function listCurrentUsages({ partUsages }: WorkOrder): PartUsage[] {
  return partUsages.filter(({ qty }) => qty > 0);
}

/** Sums `qty - deductedQty` per part and site, omitting sums of 0. */
export function listUndeductedQuantities(usages: PartUsage[]): StockQuantity[] {
  const totals = new Map<string, StockQuantity>();
  for (const { partId, siteId, qty, deductedQty } of usages) {
    const key = formatStockKey({ partId, siteId });
    totals.set(key, { partId, siteId, qty: sumQuantities([totals.get(key)?.qty ?? 0, qty, -deductedQty]) });
  }
  return [...totals.values()].filter(({ qty }) => qty !== 0);
}

/** A part that a schedule added stays on the shelf until the work starts. */
function isTaken({ isExpected }: PartUsage, { startedAt }: WorkOrder): boolean {
  return !isExpected || startedAt !== null;
}

/** Lists the quantities of `partId` that left the shelf for unfinished work and are still in the balance. */
export function listTakenQuantities(workOrders: WorkOrder[], partId: string): TakenQuantity[] {
  return workOrders
    .filter((workOrder) => !isClosed(workOrder))
    .flatMap((workOrder) => {
      const usages = workOrder.partUsages.filter(
        (usage) => usage.partId === partId && isTaken(usage, workOrder),
      );
      return listUndeductedQuantities(usages).map((quantity) => ({ ...quantity, workOrder }));
    });
}

export function computeTakenQty(workOrders: WorkOrder[], key: StockKey): number {
  const quantities = listTakenQuantities(workOrders, key.partId).filter((taken) => hasStockKey(taken, key));
  return sumQuantities(quantities.map(({ qty }) => qty));
}

export function listShortfalls(usages: PartUsage[], levels: StockLevel[]): StockShortfall[] {
  return listUndeductedQuantities(usages)
    .map(({ qty, ...key }) => {
      const onHandQty = getOnHandQty(levels, key);
      return { ...key, requiredQty: qty, onHandQty, shortfallQty: subtractQuantities(qty, onHandQty) };
    })
    .filter(({ shortfallQty }) => shortfallQty > 0);
}
