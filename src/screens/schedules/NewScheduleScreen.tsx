import { useState, type ReactNode } from 'react';

import { ScheduleForm } from '../../components/schedules/ScheduleForm';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { moveDueTime } from '../../domain/planner/plannerDates';
import { EMPTY_SCHEDULE_VALUES } from '../../domain/schedules/formValues';
import { useDefaultSiteId, useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useHasLoadedRecords, useRecord } from '../../hooks/records/useRecords';
import { useCounterLookup } from '../../hooks/schedules/useCounterLookup';
import { useOnlineWrite } from '../../hooks/sync/useOnlineWrite';
import { useNow } from '../../hooks/useNow';
import type { Schemas } from '../../types/api';
import type { ScreenPropsOf } from '../../types/navigation';
import { getLocalDate } from '../../utils/calendarDates';
import { DAY_MS } from '../../utils/duration';
import { generateId } from '../../utils/ids';

export function NewScheduleScreen({ route, navigation }: ScreenPropsOf<'NewSchedule'>): ReactNode {
  const writeOnline = useOnlineWrite();
  const [id] = useState(generateId);
  const defaultSiteId = useDefaultSiteId();
  const asset = useRecord('assets', route.params?.assetId);
  const siteId = asset?.siteId ?? defaultSiteId;
  const timezone = useSiteTimezone(siteId);
  const listCounters = useCounterLookup();
  const now = useNow();
  if (!useHasLoadedRecords()) return <MissingRecordScreen isLoading title="New schedule" />;

  async function createSchedule(request: Schemas['ScheduleRequest']): Promise<void> {
    await writeOnline((api) => api.sendRequest('post', '/schedules', { body: { id, ...request } }));
    navigation.replace('ScheduleDetail', { id });
  }

  const initialValues = {
    ...EMPTY_SCHEDULE_VALUES,
    siteId,
    title: route.params?.title ?? '',
    targets: asset ? [{ assetId: asset.id, meterId: listCounters(asset.id)[0]?.id ?? null }] : [],
    firstDueAt: moveDueTime(null, getLocalDate(now + 7 * DAY_MS, timezone), timezone, now),
  };
  return (
    <ScheduleForm
      title="New schedule"
      submitLabel="Create schedule"
      initialValues={initialValues}
      onSubmit={createSchedule}
    />
  );
}
