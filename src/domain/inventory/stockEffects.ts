import { sumQuantities } from './quantities';
import { findStockLevel, formatStockKey } from './stockLevels';
import type { StockKey, StockLevel, StockMovement } from './types';
import { listCurrentUsages, listUndeductedQuantities } from './usages';
import { UNSYNCED_RECORD_FIELDS, type MutationContext } from '../mutationDefinition';
import type { RecordDraft } from '../recordDraft';

type MovementFields = Pick<StockMovement, 'partId' | 'siteId' | 'delta' | 'reason'> & Partial<StockMovement>;

export function describePart(draft: RecordDraft, partId: string): string {
  return draft.getRecord('parts', partId)?.name ?? 'a part';
}

export function describePartQuantity(draft: RecordDraft, partId: string, qty: number): string {
  return `${qty} × ${describePart(draft, partId)}`;
}

/** Returns the stock level of `key`, or an empty one whose id lasts until the server creates its own. */
export function getOrBuildStockLevel(draft: RecordDraft, { partId, siteId }: StockKey): StockLevel {
  const key = { partId, siteId };
  return (
    findStockLevel(draft.listActiveRecords('stockLevels'), key) ?? {
      ...UNSYNCED_RECORD_FIELDS,
      ...key,
      id: formatStockKey(key),
      qty: 0,
      binLocation: null,
      isStocked: true,
      countedAt: null,
      erpQty: null,
      erpSyncedAt: null,
    }
  );
}

/** Applies one mutation's movements. The first has the mutation's id, which shows that they are applied. */
export function applyMovements(
  draft: RecordDraft,
  movements: MovementFields[],
  { mutationId, userId, occurredAt }: MutationContext,
): void {
  if (draft.getRecord('stockMovements', mutationId)) return;
  movements.forEach((fields, index) => {
    const level = getOrBuildStockLevel(draft, fields);
    const balance = sumQuantities([level.qty, fields.delta]);
    draft.setRecord('stockLevels', { ...level, qty: balance, isStocked: true });
    draft.setRecord('stockMovements', {
      ...UNSYNCED_RECORD_FIELDS,
      id: index === 0 ? mutationId : `${mutationId}/${index}`,
      balance,
      userId,
      occurredAt,
      note: null,
      workOrderId: null,
      workOrderNumber: null,
      transferSiteId: null,
      ...fields,
    });
  });
}

/** Predicts the stock movements of a completion. Call it after the work order's status has changed. */
export function deductUsedParts(draft: RecordDraft, workOrderId: string, context: MutationContext): void {
  const workOrder = draft.getRecord('workOrders', workOrderId);
  if (workOrder?.status !== 'done' || workOrder.partUsages.length === 0) return;
  const movements = listUndeductedQuantities(workOrder.partUsages).map<MovementFields>(({ qty, ...key }) => ({
    ...key,
    delta: -qty,
    reason: qty > 0 ? 'used' : 'returned',
    workOrderId,
    workOrderNumber: workOrder.number,
  }));
  applyMovements(draft, movements, context);
  draft.updateRecord('workOrders', workOrderId, {
    partUsages: listCurrentUsages(workOrder).map((usage) => ({ ...usage, deductedQty: usage.qty })),
  });
}
