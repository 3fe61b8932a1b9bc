import type { PermissionStatus, Unsubscribe } from './common';

/** The screen that a press on a notification opens. */
export type NotificationTarget =
  | { screen: 'Home' }
  | { screen: 'Inbox' }
  | { screen: 'Friend'; friendId: string }
  | { screen: 'BorrowingEdit'; borrowingId: string };

/** Each category has an Android channel and a toggle in Settings. */
export type NotificationCategory =
  'reachOuts' | 'dates' | 'borrowings' | 'gestures' | 'requests';

/** A notification has no action buttons. Reusing an `id` replaces the earlier notification. */
export interface LocalNotification {
  id: string;
  category: NotificationCategory;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface ScheduledNotification extends LocalNotification {
  /** Milliseconds since the Unix epoch. */
  triggerAtMs: number;
}

export interface LocalNotifications {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
  getScheduled(): Promise<ScheduledNotification[]>;
  schedule(notification: ScheduledNotification): Promise<void>;
  cancelScheduled(ids: readonly string[]): Promise<void>;
  /** Cancels scheduled notifications and removes displayed ones. */
  cancelAll(): Promise<void>;
  display(notification: LocalNotification): Promise<void>;
  /** Also delivers, once, a press that happened before the first listener subscribed, such as a cold start. */
  onPress(listener: (target: NotificationTarget) => void): Unsubscribe;
}
