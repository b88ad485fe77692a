import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { PagedRows } from './PagedRows';
import {
  formatWorkOrderNumber,
  PRIORITY_APPEARANCES,
  STATUS_APPEARANCES,
  TYPE_APPEARANCES,
} from '../../domain/workOrders/presentation';
import { useOpenWorkOrders } from '../../hooks/assets/useOpenWorkOrders';
import type { WorkOrder } from '../../types/api';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function OpenWorkCard({ assetId, title }: { assetId: string; title: string }): ReactNode {
  const navigation = useNavigation();
  const workOrders = useOpenWorkOrders(assetId);
  if (workOrders.length === 0) return null;

  function renderRow(workOrder: WorkOrder): ReactNode {
    const { id, type, priority, status } = workOrder;
    const details = [
      formatWorkOrderNumber(workOrder),
      PRIORITY_APPEARANCES[priority].label,
      STATUS_APPEARANCES[status].label,
    ];
    return (
      <ListRow
        key={id}
        title={workOrder.title}
        subtitle={details.join(' · ')}
        icon={TYPE_APPEARANCES[type].icon}
        tone={TYPE_APPEARANCES[type].tone}
        onPress={() => navigation.navigate('WorkOrderDetail', { id })}
      />
    );
  }

  return (
    <Card title={title}>
      <PagedRows items={workOrders} renderRow={renderRow} />
    </Card>
  );
}
