import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ACTIVITY_APPEARANCES, listActivityDetails } from '../../domain/workOrders/activityDescriptions';
import { useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useNameLookup } from '../../hooks/records/useNameLookup';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme/tokens';
import type { ActivityEntry, WorkOrder } from '../../types/api';
import { formatDayAndTime } from '../../utils/dates';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/Divider';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';

const PAGE_SIZE = 8;

export function ActivityCard({ workOrder }: { workOrder: WorkOrder }): ReactNode {
  const now = useNow();
  const timezone = useSiteTimezone(workOrder.siteId);
  const getName = useNameLookup();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  function renderEntry(entry: ActivityEntry): ReactNode {
    const { label, icon, tone } = ACTIVITY_APPEARANCES[entry.kind];
    const author = entry.userId ? getName(entry.userId) : 'Tappet';
    return (
      <Row key={entry.id} gap="md" align="flex-start" style={styles.entry}>
        <IconTile icon={icon} tone={tone} size={32} />
        <Column grow>
          <AppText variant="label">{label}</AppText>
          {listActivityDetails(entry, { timezone, getName }).map((line, index) => (
            <AppText key={index} variant="small" selectable>
              {line}
            </AppText>
          ))}
          <AppText
            variant="caption"
            color="textSecondary"
          >{`${author} · ${formatDayAndTime(entry.occurredAt, timezone, now)}`}</AppText>
        </Column>
      </Row>
    );
  }

  return (
    <Card title="Activity">
      <DividedList>{workOrder.activity.slice(-visibleCount).reverse().map(renderEntry)}</DividedList>
      {workOrder.activity.length > visibleCount && (
        <Button
          variant="link"
          label="Show earlier activity"
          onPress={() => setVisibleCount(visibleCount * 4)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ entry: { paddingVertical: spacing.md } });
