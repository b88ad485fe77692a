import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { isManager } from '../../domain/permissions';
import { describeTiming, PAUSED_APPEARANCE } from '../../domain/schedules/presentation';
import type { Schedule } from '../../domain/schedules/types';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useRecord, useRecords } from '../../hooks/records/useRecords';
import { useMeterUnit } from '../../hooks/schedules/useMeterUnit';
import { compareText } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';

export function AssetSchedulesCard({ assetId }: { assetId: string }): ReactNode {
  const navigation = useNavigation();
  const asset = useRecord('assets', assetId);
  const canAdd = isManager(useCurrentMember()) && asset?.status !== 'retired';
  const schedules = useRecords('schedules')
    .filter(({ targets }) => targets.some((target) => target.assetId === assetId))
    .sort((left, right) => compareText(left.title, right.title));
  if (schedules.length === 0 && !canAdd) return null;

  const addButton = (
    <Button
      variant="link"
      icon="add"
      label="Add"
      accessibilityLabel="Add schedule"
      onPress={() => navigation.navigate('NewSchedule', { assetId })}
    />
  );
  return (
    <Card title="Schedules" accessory={canAdd && addButton}>
      {schedules.length === 0 ? (
        <AppText variant="small" color="textSecondary">
          No preventive work is planned for this asset.
        </AppText>
      ) : (
        <DividedList>
          {schedules.map((schedule) => (
            <ScheduleRow key={schedule.id} schedule={schedule} />
          ))}
        </DividedList>
      )}
    </Card>
  );
}

function ScheduleRow({ schedule }: { schedule: Schedule }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="repeat"
      tone="blue"
      title={schedule.title}
      subtitle={describeTiming(schedule, useMeterUnit(schedule.targets))}
      trailing={schedule.isPaused ? <Badge {...PAUSED_APPEARANCE} /> : undefined}
      onPress={() => navigation.navigate('ScheduleDetail', { id: schedule.id })}
    />
  );
}
