import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useRecord, useRecordLookup } from '../../hooks/records/useRecords';
import { formatInstant } from '../../utils/dates';
import { ListCard, ListRow } from '../ui/ListRow';

/** Links a follow-up work order back to the run that raised it. It renders nothing for other work orders. */
export function FollowUpSourceCard({ workOrderId }: { workOrderId: string }): ReactNode {
  const navigation = useNavigation();
  const runId = useRecord('workOrders', workOrderId)?.inspectionRunId;
  const run = useRecordLookup('inspectionRuns', runId).record;
  const timezone = useSiteTimezone(run?.siteId);
  if (!runId) return null;
  return (
    <ListCard>
      <ListRow
        icon="shield-checkmark"
        tone="red"
        title={run?.voidedAt ? 'From a voided inspection' : 'From a failed inspection'}
        subtitle={
          run && `${run.templateName} · ${run.byUserName} · ${formatInstant(run.at, 'date', timezone)}`
        }
        onPress={() => navigation.navigate('InspectionRunDetail', { id: runId })}
      />
    </ListCard>
  );
}
