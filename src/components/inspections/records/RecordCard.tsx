import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { OUTCOME_APPEARANCES } from '../../../domain/inspections/presentation';
import { formatDateRange, getOutcome, isRun } from '../../../domain/inspections/recordFilters';
import type { InspectionRecord, InspectionRun, MissedInspection } from '../../../domain/inspections/types';
import { STATUS_APPEARANCES } from '../../../domain/workOrders/presentation';
import { useSiteTimezone } from '../../../hooks/organisation/useOrganisation';
import { useRecordLookup } from '../../../hooks/records/useRecords';
import type { Appearance } from '../../../theme/appearance';
import type { WorkOrder } from '../../../types/api';
import { formatDay } from '../../../utils/dates';
import { InspectionCard } from '../InspectionCard';

type Props<Entry> = { record: Entry; now: number };

export function RecordCard({ record, now }: Props<InspectionRecord>): ReactNode {
  return isRun(record) ? <RunCard record={record} now={now} /> : <MissedCard record={record} />;
}

function listFollowUpBadges(run: InspectionRun, workOrder: WorkOrder | undefined): Appearance[] {
  if (workOrder) {
    const { label, tone } = STATUS_APPEARANCES[workOrder.status];
    return [{ label: `Follow-up ${label.toLowerCase()}`, tone, icon: 'construct' }];
  }
  if (run.followUpWorkOrderId !== null)
    return [{ label: 'Follow-up created', tone: 'grey', icon: 'construct' }];
  return getOutcome(run) === 'fail' ? [{ label: 'No follow-up', tone: 'amber', icon: 'construct' }] : [];
}

function RunCard({ record: run, now }: Props<InspectionRun>): ReactNode {
  const navigation = useNavigation();
  const timezone = useSiteTimezone(run.siteId);
  const { record: workOrder } = useRecordLookup('workOrders', run.followUpWorkOrderId);
  return (
    <InspectionCard
      runId={run.id}
      title={run.templateName}
      subtitle={`${run.assetName ?? run.siteName} · ${run.byUserName}`}
      badges={[OUTCOME_APPEARANCES[getOutcome(run)], ...listFollowUpBadges(run, workOrder)]}
      caption={formatDay(run.at, timezone, now)}
      onPress={() => navigation.navigate('InspectionRunDetail', { id: run.id })}
    />
  );
}

function MissedCard({ record }: { record: MissedInspection }): ReactNode {
  return (
    <InspectionCard
      title={record.templateName}
      subtitle={record.assetName ?? record.siteName}
      badges={[OUTCOME_APPEARANCES.missed]}
      caption={formatDateRange({ startDate: record.startDate, endDate: record.dueDate })}
    />
  );
}
