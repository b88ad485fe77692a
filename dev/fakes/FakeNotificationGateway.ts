import { InAppNotificationGateway, type DeviceRegistration } from '../../src/services/notificationGateway';
import type { Unsubscribe } from '../../src/types/subscriptions';
import type { Notification } from '../../src/types/team';

/** Records registrations, and lets a test emit scripted notifications. */
export class FakeNotificationGateway extends InAppNotificationGateway {
  readonly registeredUserIds: string[] = [];

  override registerDevice(registration: DeviceRegistration): Unsubscribe {
    this.registeredUserIds.push(registration.userId);
    return super.registerDevice(registration);
  }

  override emitNotification(notification: Notification): void {
    super.emitNotification(notification);
  }
}
