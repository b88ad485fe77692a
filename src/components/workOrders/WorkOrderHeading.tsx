import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AssigneeAvatars } from './AssigneeAvatars';
import { WorkOrderBadges } from './WorkOrderBadges';
import { isClosed, isOverdue } from '../../domain/workOrders/transitions';
import { useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useNameLookup } from '../../hooks/records/useNameLookup';
import { useNow } from '../../hooks/useNow';
import type { WorkOrder } from '../../types/api';
import { formatDayInSentence, formatTime } from '../../utils/dates';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Layout';

// On a narrower phone the avatars would take a line of their own. WorkOrderFieldsCard also shows them.
const MIN_WIDTH_WITH_AVATARS = 375;

/** The title and badge row of a layout whose header is too narrow for them. */
export function WorkOrderHeading({ workOrder }: { workOrder: WorkOrder }): ReactNode {
  const getName = useNameLookup();
  const hasAvatars = useWindowDimensions().width >= MIN_WIDTH_WITH_AVATARS;
  return (
    <Column gap="sm">
      <AppText variant="title" role="heading" aria-level={2}>
        {workOrder.title}
      </AppText>
      <WorkOrderBadges workOrder={workOrder}>
        <DueLabel workOrder={workOrder} />
        {hasAvatars && (
          <View style={styles.avatars}>
            <AssigneeAvatars names={workOrder.assigneeIds.map(getName)} />
          </View>
        )}
      </WorkOrderBadges>
    </Column>
  );
}

function DueLabel({ workOrder }: { workOrder: WorkOrder }): ReactNode {
  const now = useNow();
  const timezone = useSiteTimezone(workOrder.siteId);
  if (workOrder.dueAt === null || isClosed(workOrder)) return null;
  const day = formatDayInSentence(workOrder.dueAt, timezone, now);
  const isDueToday = day === formatDayInSentence(now, timezone, now);
  return (
    <AppText variant="captionStrong" color={isOverdue(workOrder, now) ? 'danger' : 'textSecondary'}>
      {`Due ${isDueToday ? formatTime(workOrder.dueAt, timezone) : day}`}
    </AppText>
  );
}

const styles = StyleSheet.create({ avatars: { marginLeft: 'auto' } });
