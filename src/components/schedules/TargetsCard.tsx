import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { describeNextDue, OUTCOME_APPEARANCES } from '../../domain/schedules/presentation';
import type { Schedule, ScheduleTarget } from '../../domain/schedules/types';
import { useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useNameLookup } from '../../hooks/records/useNameLookup';
import { useRecord } from '../../hooks/records/useRecords';
import { useMeterUnit } from '../../hooks/schedules/useMeterUnit';
import { compareText } from '../../utils/text';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';

type Props = { schedule: Schedule; now: number };

export function TargetsCard({ schedule, now }: Props): ReactNode {
  const getName = useNameLookup();
  const targets = [...schedule.targets].sort((left, right) =>
    compareText(getName(left.assetId), getName(right.assetId)),
  );
  return (
    <Card title="Assets">
      <DividedList>
        {targets.map((target) => (
          <TargetRow key={target.assetId} schedule={schedule} target={target} now={now} />
        ))}
      </DividedList>
    </Card>
  );
}

function TargetRow({ schedule, target, now }: Props & { target: ScheduleTarget }): ReactNode {
  const navigation = useNavigation();
  const asset = useRecord('assets', target.assetId);
  const openWorkOrder = useRecord('workOrders', target.hasOpenWorkOrder ? target.workOrderId : null);
  const meterUnit = useMeterUnit([target]);
  const timezone = useSiteTimezone(schedule.siteId);
  const nextDue = schedule.isPaused ? undefined : describeNextDue(target, { meterUnit, timezone, now });
  return (
    <ListRow
      icon="cube"
      tone="blue"
      title={asset?.name ?? 'Unknown asset'}
      subtitle={asset?.status === 'retired' ? 'Retired, so it gets no new work' : nextDue}
      trailing={
        openWorkOrder && <Badge {...OUTCOME_APPEARANCES.open} label={`#${openWorkOrder.number} open`} />
      }
      onPress={() =>
        openWorkOrder
          ? navigation.navigate('WorkOrderDetail', { id: openWorkOrder.id })
          : navigation.navigate('AssetDetail', { id: target.assetId })
      }
    />
  );
}
