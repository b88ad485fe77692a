import type { ReactNode } from 'react';

import { ScheduleForm } from '../../components/schedules/ScheduleForm';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { convertToScheduleFormValues } from '../../domain/schedules/formValues';
import { useSiteMembers } from '../../hooks/organisation/useOrganisation';
import { useRecordLookup } from '../../hooks/records/useRecords';
import { useOnlineWrite } from '../../hooks/sync/useOnlineWrite';
import type { Schemas } from '../../types/api';
import type { ScreenPropsOf } from '../../types/navigation';

export function ScheduleEditorScreen({ route, navigation }: ScreenPropsOf<'ScheduleEditor'>): ReactNode {
  const { id } = route.params;
  const writeOnline = useOnlineWrite();
  const { record: schedule, isLoading } = useRecordLookup('schedules', id);
  const members = useSiteMembers(schedule?.siteId ?? '');
  if (!schedule) return <MissingRecordScreen title="Schedule" isLoading={isLoading} />;

  async function saveSchedule(body: Schemas['ScheduleRequest']): Promise<void> {
    await writeOnline((api) =>
      api.sendRequest('put', '/schedules/{schedule_id}', { path: { schedule_id: id }, body }),
    );
    navigation.popTo('ScheduleDetail', { id });
  }

  // The server refuses an assignee who has been deactivated or has left the site.
  const assigneeIds = schedule.assigneeIds.filter((assigneeId) =>
    members.some((member) => member.id === assigneeId),
  );
  const initialValues = convertToScheduleFormValues({ ...schedule, assigneeIds });
  return (
    <ScheduleForm
      title="Edit schedule"
      submitLabel="Save schedule"
      initialValues={initialValues}
      onSubmit={saveSchedule}
    />
  );
}
