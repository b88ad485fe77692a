import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ReassignmentSheet } from './ReassignmentSheet';
import {
  formatWorkOrderNumber,
  STATUS_APPEARANCES,
  TYPE_APPEARANCES,
} from '../../domain/workOrders/presentation';
import { useAssignedWorkOrders } from '../../hooks/team/useMembers';
import type { Member } from '../../types/api';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';

const PAGE_SIZE = 5;

export function OpenWorkCard({ member }: { member: Member }): ReactNode {
  const navigation = useNavigation();
  const workOrders = useAssignedWorkOrders(member.id);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [isReassigning, setIsReassigning] = useState(false);
  const hasWork = workOrders.length > 0;
  return (
    <Card
      title={hasWork ? `Open work · ${workOrders.length.toLocaleString()}` : 'Open work'}
      accessory={
        hasWork && <Button variant="link" label="Reassign all" onPress={() => setIsReassigning(true)} />
      }
    >
      <DividedList>
        {!hasWork && <AppText color="textSecondary">Nothing is assigned to them.</AppText>}
        {workOrders.slice(0, visibleCount).map((workOrder) => (
          <ListRow
            key={workOrder.id}
            icon={TYPE_APPEARANCES[workOrder.type].icon}
            tone={TYPE_APPEARANCES[workOrder.type].tone}
            title={workOrder.title}
            subtitle={`${formatWorkOrderNumber(workOrder)} · ${STATUS_APPEARANCES[workOrder.status].label}`}
            onPress={() => navigation.navigate('WorkOrderDetail', { id: workOrder.id })}
          />
        ))}
      </DividedList>
      {workOrders.length > visibleCount && (
        <Button variant="link" label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
      {isReassigning && <ReassignmentSheet member={member} onClose={() => setIsReassigning(false)} />}
    </Card>
  );
}
