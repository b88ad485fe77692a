import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices, useSyncClient } from '../../context/services';
import { getCollection } from '../../domain/recordMaps';
import type { NotificationListener } from '../../services/notificationGateway';
import type { Replica } from '../../store/replica';
import type { Unsubscribe } from '../../types/subscriptions';
import type { Notification } from '../../types/team';

/** Registers this device with the NotificationGateway while mounted. Mount it once, inside the navigator. */
export function useNotificationDelivery(onReceive: NotificationListener): void {
  const { notificationGateway } = useServices();
  const { identity, replica } = useSyncClient();
  const linkTo = useLinkTo();
  const openPath = useEffectEvent(linkTo);
  const receiveNotification = useEffectEvent(onReceive);

  useEffect(
    () =>
      notificationGateway.registerDevice({
        userId: identity.userId,
        subscribeToSync: (listener) => subscribeToNewNotifications(replica, listener),
        navigateToRecord: ({ path }) => openPath(path),
      }),
    [notificationGateway, identity, replica],
  );
  useEffect(
    () => notificationGateway.receiveNotifications((notification) => receiveNotification(notification)),
    [notificationGateway],
  );
}

/** Ignores a device's first sync, whose notifications are not new. */
function subscribeToNewNotifications(replica: Replica, listener: NotificationListener): Unsubscribe {
  return replica.store.subscribe((state, previousState) => {
    const current = getCollection(state.serverView.active, 'notifications');
    const previous = getCollection(previousState.serverView.active, 'notifications');
    if (current === previous || !previousState.progress.hasAllActiveRecords) return;
    const isNew = ({ id, read }: Notification): boolean => !read && !previous.has(id);
    [...current.values()].filter(isNew).forEach((notification) => listener(notification));
  });
}
