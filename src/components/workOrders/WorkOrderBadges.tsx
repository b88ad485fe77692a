import type { ReactNode } from 'react';

import { PRIORITY_APPEARANCES, STATUS_APPEARANCES } from '../../domain/workOrders/presentation';
import type { WorkOrder } from '../../types/api';
import { SyncBadge } from '../sync/SyncBadge';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Layout';

export function WorkOrderBadges({
  workOrder,
  caption,
}: {
  workOrder: WorkOrder;
  caption?: string;
}): ReactNode {
  return (
    <Row gap="sm" wrap>
      <Badge {...PRIORITY_APPEARANCES[workOrder.priority]} />
      <Badge {...STATUS_APPEARANCES[workOrder.status]} />
      <SyncBadge recordId={workOrder.id} isHiddenWhenSynced />
      {caption !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      )}
    </Row>
  );
}
