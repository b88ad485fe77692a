import type { ReactNode } from 'react';

import { OccurrencesCard } from '../../components/schedules/OccurrencesCard';
import { ScheduleButtons } from '../../components/schedules/ScheduleButtons';
import { ScheduleFieldsCard } from '../../components/schedules/ScheduleFieldsCard';
import { ScheduleMenu } from '../../components/schedules/ScheduleMenu';
import { TargetsCard } from '../../components/schedules/TargetsCard';
import { TemplateCards } from '../../components/schedules/TemplateCards';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { SplitColumns } from '../../components/ui/SplitColumns';
import { isManager } from '../../domain/permissions';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useRecord, useRecordLookup } from '../../hooks/records/useRecords';
import { useIsOnline } from '../../hooks/sync/useSyncStatus';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { useNow } from '../../hooks/useNow';
import type { ScreenPropsOf } from '../../types/navigation';

export function ScheduleDetailScreen({ route }: ScreenPropsOf<'ScheduleDetail'>): ReactNode {
  const { record: schedule, isLoading } = useRecordLookup('schedules', route.params.id);
  const site = useRecord('sites', schedule?.siteId);
  const canManage = isManager(useCurrentMember());
  const { isDesktop } = useBreakpoint();
  const isOnline = useIsOnline();
  const now = useNow();
  if (!schedule) return <MissingRecordScreen title="Schedule" isLoading={isLoading} />;

  const buttons = canManage && <ScheduleButtons schedule={schedule} />;
  return (
    <Screen
      isTopLevel
      title={schedule.title}
      subtitle={site && `Schedule · ${site.name}`}
      headerActions={
        <>
          {isDesktop && buttons}
          {canManage && isOnline && <ScheduleMenu schedule={schedule} />}
        </>
      }
      footer={!isDesktop && buttons}
    >
      {canManage && !isOnline && (
        <Notice tone="grey" icon="cloud-offline" message="Changing a schedule needs a connection" />
      )}
      {schedule.isPaused && (
        <Notice tone="amber" icon="pause" title="Paused." message="It creates no work until it is resumed." />
      )}
      <ScheduleFieldsCard schedule={schedule} />
      <SplitColumns side={<OccurrencesCard schedule={schedule} now={now} />}>
        <TargetsCard schedule={schedule} now={now} />
        <TemplateCards schedule={schedule} />
      </SplitColumns>
    </Screen>
  );
}
