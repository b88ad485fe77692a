import { useNavigation } from '@react-navigation/native';

import { useConfirmation } from '../../context/confirmation';
import { useToast } from '../../context/toast';
import type { Schedule } from '../../domain/schedules/types';
import { formatCount } from '../../utils/text';
import { useOnlineWrite } from '../sync/useOnlineWrite';

type ScheduleActions = Record<'createWorkNow' | 'togglePause' | 'deleteSchedule', () => Promise<void>>;

export function useScheduleActions(schedule: Schedule): ScheduleActions {
  const navigation = useNavigation();
  const writeOnline = useOnlineWrite();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const path = { schedule_id: schedule.id };

  return {
    async createWorkNow() {
      const { workOrderIds } = await writeOnline((api) =>
        api.sendRequest('post', '/schedules/{schedule_id}/work-orders', { path }),
      );
      showToast(`Created ${formatCount(workOrderIds.length, 'work order')}`);
    },
    async togglePause() {
      const url = schedule.isPaused ? '/schedules/{schedule_id}/resume' : '/schedules/{schedule_id}/pause';
      await writeOnline((api) => api.sendRequest('post', url, { path }));
    },
    async deleteSchedule() {
      const isConfirmed = await requestConfirmation({
        title: `Delete “${schedule.title}”?`,
        message: 'It creates no more work. The work orders it has already created stay.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await writeOnline((api) => api.sendRequest('delete', '/schedules/{schedule_id}', { path }));
      navigation.goBack();
    },
  };
}
