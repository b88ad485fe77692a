import type { ReactNode } from 'react';

import type { Schedule } from '../../domain/schedules/types';
import { useScheduleActions } from '../../hooks/schedules/useScheduleActions';
import { useIsOnline } from '../../hooks/sync/useSyncStatus';
import { useAction } from '../../hooks/useAction';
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
