import type { Unsubscribe } from '../types/subscriptions';
import type { Notification } from '../types/team';

export type NotificationListener = (notification: Notification) => void;

export type DeviceRegistration = {
  userId: string;
  /** Calls `listener` with each new notification that a sync stores. */
  subscribeToSync(listener: NotificationListener): Unsubscribe;
  navigateToRecord(notification: Notification): void;
};

/** Delivers the signed-in member's notifications to this device. */
export type NotificationGateway = {
  /** Starts delivery. The returned function ends it. */
  registerDevice(registration: DeviceRegistration): Unsubscribe;
  receiveNotifications(listener: NotificationListener): Unsubscribe;
  openRecord(notification: Notification): void;
};

/** Delivers through sync while the app is open, with no push vendor. */
export class InAppNotificationGateway implements NotificationGateway {
  private readonly listeners = new Set<NotificationListener>();
  private registration: DeviceRegistration | null = null;

  registerDevice(registration: DeviceRegistration): Unsubscribe {
    this.registration = registration;
    const unsubscribe = registration.subscribeToSync((notification) => this.emitNotification(notification));
    return () => {
      unsubscribe();
      this.registration = null;
    };
  }

  receiveNotifications(listener: NotificationListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  openRecord(notification: Notification): void {
    this.registration?.navigateToRecord(notification);
  }

  protected emitNotification(notification: Notification): void {
    this.listeners.forEach((listener) => listener(notification));
  }
}
