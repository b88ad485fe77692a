import { useState, type ReactNode } from 'react';

import { ActivityRow } from './ActivityRow';
import { groupActivity } from '../../domain/workOrders/activityGroups';
import { useBylineFormatter } from '../../hooks/workOrders/useBylineFormatter';
import type { WorkOrder } from '../../types/api';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/Divider';
import { useFieldStyles } from '../ui/fields/FieldFrame';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const PAGE_SIZE = 8;

export function ActivityCard({
  workOrder,
  onComment,
}: {
  workOrder: WorkOrder;
  onComment(): void;
}): ReactNode {
  const fieldStyles = useFieldStyles();
  const formatByline = useBylineFormatter(workOrder.siteId);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const groups = groupActivity(workOrder.activity);
  return (
    <Card title="Activity">
      <Touchable
        label="Write a comment"
        onPress={onComment}
        style={[fieldStyles.control, fieldStyles.padded]}
      >
        <Icon name="chatbubble-outline" size={18} />
        <AppText color="textSecondary">Write a comment</AppText>
      </Touchable>
      <DividedList>
        {groups.slice(0, visibleCount).map((group) => (
          <ActivityRow
            key={group.latestEntry.id}
            group={group}
            siteId={workOrder.siteId}
            byline={formatByline(group.latestEntry.userId, group.latestEntry.occurredAt)}
          />
        ))}
      </DividedList>
      {groups.length > visibleCount && (
        <Button
          variant="link"
          label="Show earlier activity"
          onPress={() => setVisibleCount(visibleCount * 4)}
        />
      )}
    </Card>
  );
}
