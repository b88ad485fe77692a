import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useRecordLookup } from '../../hooks/records/useRecords';
import { formatInstant } from '../../utils/dates';
import { ListCard, ListRow } from '../ui/ListRow';

/** Links a follow-up work order back to the run that raised it. */
export function FollowUpSourceCard({ runId }: { runId: string }): ReactNode {
  const navigation = useNavigation();
  const run = useRecordLookup('inspectionRuns', runId).record;
  const timezone = useSiteTimezone(run?.siteId);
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
