import { CREATED_AT, MANAGER, SITE, SYNCED_FIELDS } from './organisation';
import { buildNewWorkOrder } from '../../src/domain/workOrders/recordMutations';
import { isClosed } from '../../src/domain/workOrders/transitions';
import type { ChecklistItem, WorkOrder } from '../../src/types/api';

export function buildWorkOrder(fields: Partial<WorkOrder> = {}): WorkOrder {
  const payload = { id: 'work-order-1', siteId: SITE.id, title: 'Replace leaking seal' };
  const context = {
    mutationId: 'creation',
    occurredAt: CREATED_AT,
    userId: MANAGER.id,
    orgId: MANAGER.orgId,
  };
  const workOrder = { ...buildNewWorkOrder(payload, context), ...SYNCED_FIELDS, number: 1042, ...fields };
  return { ...workOrder, isHistory: isClosed(workOrder) };
}

export function buildChecklistItem(fields: Partial<ChecklistItem> = {}): ChecklistItem {
  return { id: 'item-1', text: 'Lock out the motor', mandatory: false, done: false, order: 0, ...fields };
}
