import type { Schemas } from './api';

export type Team = Schemas['TeamRecord'];
export type Invite = Schemas['InviteResponse'];
export type EditCounter = Schemas['EditCounterRecord'];
export type Notification = Schemas['NotificationRecord'];
export type NotificationType = Notification['type'];
