import { useState, type ReactNode } from 'react';

import { AddTimeSheet } from './AddTimeSheet';
import { CorrectTimeSheet } from './CorrectTimeSheet';
import { isManager } from '../../domain/permissions';
import { isRunning, listMemberEntries, type TimeEntry } from '../../domain/workOrders/timeEntries';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useNameLookup } from '../../hooks/records/useNameLookup';
import { useLoggedMinutes } from '../../hooks/workOrders/useLoggedMinutes';
import type { WorkOrder } from '../../types/api';
import { formatMinutes } from '../../utils/duration';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export function TimeCard({ workOrder }: { workOrder: WorkOrder }): ReactNode {
  const member = useCurrentMember();
  const getName = useNameLookup();
  const [isAdding, setIsAdding] = useState(false);
  const [correctedUserId, setCorrectedUserId] = useState<string | null>(null);
  const userIds = [...new Set(workOrder.timeEntries.map(({ userId }) => userId))];
  return (
    <Card
      title="Time on job"
      accessory={
        <Button
          variant="link"
          icon="add"
          label="Add"
          accessibilityLabel="Add time"
          onPress={() => setIsAdding(true)}
        />
      }
    >
      {userIds.length === 0 ? (
        <AppText variant="small" color="textSecondary">
          None recorded. Each person’s timer runs from Start until Pause or Complete.
        </AppText>
      ) : (
        <DividedList>
          {userIds.map((userId) => (
            <MemberTimeRow
              key={userId}
              name={getName(userId)}
              entries={listMemberEntries(workOrder, userId)}
              onPress={
                userId === member.userId || isManager(member) ? () => setCorrectedUserId(userId) : undefined
              }
            />
          ))}
        </DividedList>
      )}
      {isAdding && <AddTimeSheet workOrder={workOrder} onClose={() => setIsAdding(false)} />}
      {correctedUserId && (
        <CorrectTimeSheet
          workOrder={workOrder}
          userId={correctedUserId}
          onClose={() => setCorrectedUserId(null)}
        />
      )}
    </Card>
  );
}

function MemberTimeRow({
  name,
  entries,
  onPress,
}: {
  name: string;
  entries: TimeEntry[];
  onPress?(): void;
}): ReactNode {
  const details = [
    formatMinutes(useLoggedMinutes(entries)),
    entries.some(isRunning) && 'timer running',
    entries.some(({ isManual }) => isManual) && 'edited',
  ];
  return (
    <ListRow
      title={name}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<Avatar name={name} size={40} />}
      trailing={onPress && <Icon name="create-outline" color="primary" />}
      onPress={onPress}
    />
  );
}
