import { CREATED_AT, OPERATOR, SYNCED_FIELDS } from './organisation';
import type { EditCounter, Notification } from '../../src/types/team';
import { DAY_MS } from '../../src/utils/duration';

export function buildNotification(fields: Partial<Notification> = {}): Notification {
  return {
    ...SYNCED_FIELDS,
    id: 'notification-1',
    userId: OPERATOR.id,
    type: 'assigned',
    refId: 'work-order-1',
    title: 'Work assigned to you',
    body: '#1042 Replace leaking seal',
    path: '/work-orders/work-order-1',
    read: false,
    createdAt: CREATED_AT,
    ...fields,
  };
}

/** Builds OPERATOR's counter for the UTC date of `time`. */
export function buildEditCounter(count: number, time = Date.now()): EditCounter {
  const date = new Date(time).toISOString().slice(0, 10);
  const resetsAt = new Date(Date.parse(date) + DAY_MS).toISOString();
  return {
    ...SYNCED_FIELDS,
    id: `counter-${date}`,
    userId: OPERATOR.id,
    date,
    count,
    alerted: false,
    resetsAt,
  };
}
