import { useServices } from '../../context/services';
import type { MutationInput } from '../../types/api';
import type { Notification } from '../../types/team';
import { splitIntoBatches } from '../../utils/arrays';
import { useSaveMutations } from '../sync/useSaveMutations';
import { useAction } from '../useAction';

const MAX_IDS_PER_MUTATION = 500;

type NotificationActions = {
  markAsRead(notifications: Notification[]): Promise<void>;
  openNotification(notification: Notification): Promise<void>;
};

export function useNotificationActions(): NotificationActions {
  const { notificationGateway } = useServices();
  const saveMutations = useSaveMutations();

  async function markAsRead(notifications: Notification[]): Promise<void> {
    const unreadIds = notifications.filter(({ read }) => !read).map(({ id }) => id);
    const mutations = splitIntoBatches(unreadIds, MAX_IDS_PER_MUTATION).map((ids): MutationInput => ({
      type: 'notification.mark_read',
      payload: { ids },
    }));
    if (mutations.length > 0) await saveMutations(...mutations);
  }

  async function openNotification(notification: Notification): Promise<void> {
    notificationGateway.openRecord(notification);
    await markAsRead([notification]);
  }

  return {
    markAsRead: useAction(markAsRead).runAction,
    openNotification: useAction(openNotification).runAction,
  };
}
