import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { OUTCOME_APPEARANCES } from '../../domain/schedules/presentation';
import type { Schedule, ScheduleOccurrence } from '../../domain/schedules/types';
import { useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useRecordMap } from '../../hooks/records/useRecords';
import { formatDay } from '../../utils/dates';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';

export function OccurrencesCard({ schedule, now }: { schedule: Schedule; now: number }): ReactNode {
  const navigation = useNavigation();
  const timezone = useSiteTimezone(schedule.siteId);
  const assets = useRecordMap('assets');

  function renderOccurrence({ id, assetId, dueAt, outcome, workOrderId }: ScheduleOccurrence): ReactNode {
    const { label, icon, tone } = OUTCOME_APPEARANCES[outcome];
    return (
      <ListRow
        key={id}
        icon={icon}
        tone={tone}
        title={formatDay(dueAt, timezone, now)}
        subtitle={[label, assets.get(assetId ?? '')?.name].filter(Boolean).join(' · ')}
        onPress={workOrderId ? () => navigation.navigate('WorkOrderDetail', { id: workOrderId }) : undefined}
      />
    );
  }

  return (
    <Card title="Recent work">
      {schedule.occurrences.length === 0 ? (
        <AppText variant="small" color="textSecondary">
          Nothing has fallen due yet.
        </AppText>
      ) : (
        <DividedList>{schedule.occurrences.map(renderOccurrence)}</DividedList>
      )}
    </Card>
  );
}
