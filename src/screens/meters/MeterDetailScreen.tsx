import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { MeterChart } from '../../components/meters/MeterChart';
import { MeterMenu } from '../../components/meters/MeterMenu';
import { ReadingsCard } from '../../components/meters/ReadingsCard';
import { ReadingSheet } from '../../components/meters/ReadingSheet';
import { RecordConflictNotice } from '../../components/sync/RecordConflictNotice';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Row } from '../../components/ui/Layout';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { SplitColumns } from '../../components/ui/SplitColumns';
import { StatTile } from '../../components/ui/StatTile';
import { formatMeasurement } from '../../domain/measurements';
import { describeLimits, METER_KIND_APPEARANCES } from '../../domain/meters/presentation';
import { isOutsideMeterLimits } from '../../domain/meters/readingChecks';
import type { Meter } from '../../domain/meters/types';
import { isManager } from '../../domain/permissions';
import { formatWorkOrderNumber } from '../../domain/workOrders/presentation';
import { isClosed } from '../../domain/workOrders/transitions';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useRecord, useRecordLookup } from '../../hooks/records/useRecords';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { useNow } from '../../hooks/useNow';
import type { ScreenPropsOf } from '../../types/navigation';
import { formatTimeAgo } from '../../utils/dates';

export function MeterDetailScreen({ route }: ScreenPropsOf<'MeterDetail'>): ReactNode {
  const { record, isLoading } = useRecordLookup('meters', route.params.id);
  return record ? (
    <MeterDetail meter={record} />
  ) : (
    <MissingRecordScreen title="Meter" isLoading={isLoading} />
  );
}

function MeterDetail({ meter }: { meter: Meter }): ReactNode {
  const navigation = useNavigation();
  const member = useCurrentMember();
  const now = useNow();
  const asset = useRecord('assets', meter.assetId);
  const workOrder = useRecord('workOrders', meter.workOrderId);
  const [isReading, setIsReading] = useState(false);
  const { isPhone } = useBreakpoint();
  const [latest] = meter.readings;
  const addButton = <Button icon="add" label="Add reading" onPress={() => setIsReading(true)} />;

  return (
    <Screen
      title={meter.name}
      subtitle={asset?.name}
      headerActions={
        <>
          <SyncBadge recordId={meter.id} isHiddenWhenSynced />
          {!isPhone && addButton}
          {isManager(member) && <MeterMenu meter={meter} />}
        </>
      }
      footer={isPhone && addButton}
    >
      <RecordConflictNotice recordId={meter.id} />
      {workOrder && !isClosed(workOrder) && (
        <Notice
          tone="amber"
          icon="warning"
          title={`${formatWorkOrderNumber(workOrder)} is open`}
          message="for a reading outside the limits."
          onPress={() => navigation.navigate('WorkOrderDetail', { id: workOrder.id })}
        />
      )}
      {latest ? (
        <SplitColumns side={<ReadingsCard meter={meter} now={now} />}>
          <Row gap="sm" align="stretch" wrap>
            <StatTile
              value={formatMeasurement(latest.value, meter.unit)}
              label={`Read ${formatTimeAgo(latest.readAt, now)}`}
              tone={isOutsideMeterLimits(meter, latest.value) ? 'red' : undefined}
            />
            {meter.kind === 'gauge' && <StatTile value={describeLimits(meter)} label="Limits" />}
          </Row>
          {meter.readings.length > 1 && (
            <Card title="Trend">
              <MeterChart meter={meter} />
            </Card>
          )}
        </SplitColumns>
      ) : (
        <EmptyState
          icon={METER_KIND_APPEARANCES[meter.kind].icon}
          title="No reading yet"
          message="Add the first one to start the chart."
        />
      )}
      {isReading && <ReadingSheet meter={meter} onClose={() => setIsReading(false)} />}
    </Screen>
  );
}
