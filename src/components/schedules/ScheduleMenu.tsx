import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schedule } from '../../domain/schedules/types';
import { useScheduleActions } from '../../hooks/schedules/useScheduleActions';
import { useAction } from '../../hooks/useAction';
import { ActionMenu } from '../ui/ActionMenu';

export function ScheduleMenu({ schedule }: { schedule: Schedule }): ReactNode {
  const navigation = useNavigation();
  const deletion = useAction(useScheduleActions(schedule).deleteSchedule);
  const openEditor = (): void => navigation.navigate('ScheduleEditor', { id: schedule.id });
  return (
    <ActionMenu
      title={schedule.title}
      actions={[
        { label: 'Edit schedule', icon: 'create', onPress: openEditor },
        { label: 'Delete schedule', icon: 'trash', tone: 'red', onPress: deletion.runAction },
      ]}
    />
  );
}
