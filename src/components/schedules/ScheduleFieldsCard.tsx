import type { ReactNode } from 'react';

import { describeTiming } from '../../domain/schedules/presentation';
import type { Schedule } from '../../domain/schedules/types';
import { PRIORITY_APPEARANCES } from '../../domain/workOrders/presentation';
import { useSiteMembers } from '../../hooks/organisation/useOrganisation';
import { useMeterUnit } from '../../hooks/schedules/useMeterUnit';
import { formatMinutes } from '../../utils/duration';
import { formatCount, getFirstName } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { IconTile } from '../ui/IconTile';
import { LabelledValue } from '../ui/LabelledValue';
import { Column, Row } from '../ui/Layout';

export function ScheduleFieldsCard({ schedule }: { schedule: Schedule }): ReactNode {
  const { leadDays, estimatedMinutes } = schedule;
  const assigneeNames = useSiteMembers(schedule.siteId)
    .filter(({ id }) => schedule.assigneeIds.includes(id))
    .map(({ displayName }) => getFirstName(displayName));
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <IconTile icon="repeat" tone="blue" />
          <AppText grow variant="heading">
            {describeTiming(schedule, useMeterUnit(schedule.targets))}
          </AppText>
        </Row>
        <Divider />
        <Row gap="md" align="flex-start" wrap>
          <LabelledValue label="Assigned to">{assigneeNames.join(', ') || 'Unassigned'}</LabelledValue>
          <LabelledValue label="Priority">{PRIORITY_APPEARANCES[schedule.priority].label}</LabelledValue>
          <LabelledValue label="Estimated time">
            {estimatedMinutes === null ? 'Not set' : formatMinutes(estimatedMinutes)}
          </LabelledValue>
          <LabelledValue label="Lead time">
            {leadDays === 0 ? 'Same day' : formatCount(leadDays, 'day')}
          </LabelledValue>
        </Row>
      </Column>
    </Card>
  );
}
