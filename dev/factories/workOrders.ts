import { CREATED_AT, MANAGER, OPERATOR, SITE, SYNCED_FIELDS } from './organisation';
import type { Attachment } from '../../src/domain/workOrders/attachments';
import { buildPendingAttachment } from '../../src/domain/workOrders/noteMutations';
import { buildNewWorkOrder } from '../../src/domain/workOrders/recordMutations';
import type { TimeEntry } from '../../src/domain/workOrders/timeEntries';
import { isClosed } from '../../src/domain/workOrders/transitions';
import type { ActivityEntry, ChecklistItem, WorkOrder } from '../../src/types/api';
import { MINUTE_MS } from '../../src/utils/duration';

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

export function buildAttachment(fields: Partial<Attachment> = {}): Attachment {
  const attachment = buildPendingAttachment(
    { id: 'media-1', workOrderId: 'work-order-1', kind: 'photo' },
    { mutationId: 'attachment', occurredAt: CREATED_AT, userId: OPERATOR.id, orgId: OPERATOR.orgId },
  );
  return { ...attachment, storagePath: 'stored', uploadState: 'uploaded', ...fields };
}

export function buildRunningTimer(userId: string, elapsedMinutes: number): TimeEntry {
  const startedAt = new Date(Date.now() - elapsedMinutes * MINUTE_MS).toISOString();
  return { id: `timer-${userId}`, userId, startedAt, endedAt: null, isManual: false };
}

export function buildActivityEntry(
  kind: ActivityEntry['kind'],
  fields: Partial<ActivityEntry> = {},
): ActivityEntry {
  return { id: kind, kind, userId: OPERATOR.id, occurredAt: CREATED_AT, details: {}, ...fields };
}
