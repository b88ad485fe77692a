import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AssigneeAvatars } from './AssigneeAvatars';
import { isOverdue } from '../../domain/workOrders/transitions';
import { useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useNameLookup } from '../../hooks/records/useNameLookup';
import { useRecord } from '../../hooks/records/useRecords';
import { useNow } from '../../hooks/useNow';
import { useLoggedMinutes } from '../../hooks/workOrders/useLoggedMinutes';
import { spacing } from '../../theme/tokens';
import type { WorkOrder } from '../../types/api';
import { formatDayAndTime } from '../../utils/dates';
import { formatMinutes } from '../../utils/duration';
import { getFirstName } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { LabelledValue } from '../ui/LabelledValue';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';

/** `hasAssetField` is for a layout without the asset card. */
export function WorkOrderFieldsCard({
  workOrder,
  hasAssetField,
}: {
  workOrder: WorkOrder;
  hasAssetField?: boolean;
}): ReactNode {
  const { dueAt, estimatedMinutes } = workOrder;
  const now = useNow();
  const timezone = useSiteTimezone(workOrder.siteId);
  const assigneeNames = workOrder.assigneeIds.map(useNameLookup());
  const loggedTime = formatMinutes(useLoggedMinutes(workOrder.timeEntries));
  return (
    <Card>
      <Row gap="lg" align="flex-start" wrap>
        {hasAssetField && <AssetValue workOrder={workOrder} />}
        <LabelledValue label="Assigned to">
          <Row gap="sm">
            <AssigneeAvatars names={assigneeNames} />
            <AppText variant="bodyStrong">
              {assigneeNames.map(getFirstName).join(', ') || 'Unassigned'}
            </AppText>
          </Row>
        </LabelledValue>
        <LabelledValue label="Due" tone={isOverdue(workOrder, now) ? 'red' : undefined}>
          {dueAt ? formatDayAndTime(dueAt, timezone, now) : 'No due date'}
        </LabelledValue>
        {estimatedMinutes === null ? (
          <LabelledValue label="Total time">{loggedTime}</LabelledValue>
        ) : (
          <LabelledValue label="Time against estimate">{`${loggedTime} of ${formatMinutes(estimatedMinutes)}`}</LabelledValue>
        )}
      </Row>
    </Card>
  );
}

function AssetValue({ workOrder: { assetId, siteId } }: { workOrder: WorkOrder }): ReactNode {
  const navigation = useNavigation();
  const asset = useRecord('assets', assetId);
  const getName = useNameLookup();
  if (!asset) return <LabelledValue label="Site">{getName(siteId)}</LabelledValue>;
  const label = asset.status === 'running' ? 'Asset' : `Asset (${asset.status})`;
  return (
    <LabelledValue label={`${label} · ${getName(siteId)}`}>
      <Touchable
        role="link"
        label={asset.name}
        hitSlop={spacing.md}
        onPress={() => navigation.navigate('AssetDetail', { id: asset.id })}
      >
        <AppText variant="bodyStrong" color="primary" numberOfLines={2}>
          {asset.name}
        </AppText>
      </Touchable>
    </LabelledValue>
  );
}
