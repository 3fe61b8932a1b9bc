import type { NotificationCategory } from '../platform/notifications';

export type NotificationToggles = Record<NotificationCategory, boolean>;

export const DEFAULT_NOTIFICATION_TOGGLES: NotificationToggles = {
  reachOuts: true,
  dates: true,
  borrowings: true,
  gestures: true,
  requests: true,
};
