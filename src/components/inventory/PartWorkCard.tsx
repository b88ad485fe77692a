import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { formatQuantity } from '../../domain/inventory/presentation';
import type { Part } from '../../domain/inventory/types';
import { listTakenQuantities } from '../../domain/inventory/usages';
import { formatWorkOrderNumber } from '../../domain/workOrders/presentation';
import { useNameLookup } from '../../hooks/records/useNameLookup';
import { useRecords } from '../../hooks/records/useRecords';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';

/** Lists the unfinished work orders whose completion will deduct `part`. */
export function PartWorkCard({ part }: { part: Part }): ReactNode {
  const navigation = useNavigation();
  const getName = useNameLookup();
  const takenQuantities = listTakenQuantities(useRecords('workOrders'), part.id).filter(({ qty }) => qty > 0);
  if (takenQuantities.length === 0) return null;
  return (
    <Card title="Taken for unfinished work">
      <DividedList>
        {takenQuantities.map(({ workOrder, siteId, qty }) => (
          <ListRow
            key={`${workOrder.id}/${siteId}`}
            icon="construct"
            tone="violet"
            title={workOrder.title}
            subtitle={`${formatWorkOrderNumber(workOrder)} · ${formatQuantity(qty, part.unit)} · ${getName(siteId)}`}
            onPress={() => navigation.navigate('WorkOrderDetail', { id: workOrder.id })}
          />
        ))}
      </DividedList>
    </Card>
  );
}
