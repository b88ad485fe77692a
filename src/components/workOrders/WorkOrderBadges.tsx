import type { ReactNode } from 'react';

import { PRIORITY_APPEARANCES, STATUS_APPEARANCES } from '../../domain/workOrders/presentation';
import type { WorkOrder } from '../../types/api';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Layout';

export function WorkOrderBadges({
  workOrder,
  children,
}: {
  workOrder: WorkOrder;
  children?: ReactNode;
}): ReactNode {
  return (
    <Row gap="sm" wrap>
      <Badge {...PRIORITY_APPEARANCES[workOrder.priority]} />
      <Badge {...STATUS_APPEARANCES[workOrder.status]} />
      {children}
    </Row>
  );
}
