import type { ReactNode } from 'react';

import { STATUS_APPEARANCES } from '../../domain/workOrders/presentation';
import { useBylineFormatter } from '../../hooks/workOrders/useBylineFormatter';
import type { ActivityEntry, WorkOrder, WorkOrderStatus } from '../../types/api';
import { Notice } from '../ui/Notice';

const CAUSING_KINDS: Partial<Record<WorkOrderStatus, ActivityEntry['kind']>> = {
  on_hold: 'paused',
  cancelled: 'cancelled',
};

/** Says why the work is on hold or cancelled, and who stopped it. */
export function StatusNotice({
  workOrder: { status, activity, siteId },
}: {
  workOrder: WorkOrder;
}): ReactNode {
  const formatByline = useBylineFormatter(siteId);
  const entry = activity.filter(({ kind }) => kind === CAUSING_KINDS[status]).at(-1);
  if (!entry?.details.text) return null;
  const { tone, icon } = STATUS_APPEARANCES[status];
  return (
    <Notice
      tone={tone}
      icon={icon}
      title={entry.details.text}
      message={`\n${formatByline(entry.userId, entry.occurredAt)}`}
    />
  );
}
