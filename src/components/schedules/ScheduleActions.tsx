import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schedule } from '../../domain/schedules/types';
import { useScheduleActions } from '../../hooks/schedules/useScheduleActions';
import { useIsOnline } from '../../hooks/sync/useSyncStatus';
import { useAction } from '../../hooks/useAction';
import { ActionMenu } from '../ui/ActionMenu';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';

export function ScheduleButtons({ schedule }: { schedule: Schedule }): ReactNode {
  const isOnline = useIsOnline();
  const { createWorkNow, togglePause } = useScheduleActions(schedule);
  const creation = useAction(createWorkNow);
  const pauseToggle = useAction(togglePause);
  const toggleProps = {
    disabled: !isOnline,
    isLoading: pauseToggle.isRunning,
    onPress: pauseToggle.runAction,
  };

  if (schedule.isPaused) return <Button icon="play" label="Resume" {...toggleProps} />;
  return (
    <Row gap="sm">
      <Button variant="secondary" icon="pause" label="Pause" {...toggleProps} />
      <Button
        grow
        icon="add"
        label="Create now"
        disabled={!isOnline}
        isLoading={creation.isRunning}
        onPress={creation.runAction}
      />
    </Row>
  );
}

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
