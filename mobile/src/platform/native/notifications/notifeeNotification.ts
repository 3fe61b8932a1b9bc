import {
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { lightColors } from '../../../theme/colors';
import type {
  LocalNotification,
  NotificationCategory,
} from '../../notifications';

const CHANNEL_NAMES: Record<NotificationCategory, string> = {
  reachOuts: 'Time to reach out',
  dates: 'Special dates',
  borrowings: 'Borrowings',
  gestures: 'Gestures',
  requests: 'Requests',
};

export const ANDROID_CHANNELS: AndroidChannel[] = Object.entries(
  CHANNEL_NAMES,
).map(([id, name]) => ({
  id,
  name,
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
}));

// On Android, Notifee parses the title and the body as HTML.
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;')
    : text;
}

export function toNotifeeNotification(
  notification: LocalNotification,
): Notification {
  const body = escapeText(notification.body);
  return {
    id: notification.id,
    title: escapeText(notification.title),
    body,
    // `id` can be reused. `instanceId` identifies one notification, and so one press.
    data: { source: JSON.stringify(notification), instanceId: createUuid() },
    android: {
      channelId: notification.category,
      smallIcon: 'ic_notification',
      color: lightColors.accent,
      // Without a pressAction, a press does not open the app.
      pressAction: { id: 'default' },
      sound: 'default',
      // Notifee rejects an empty BIGTEXT.
      ...(body !== '' && {
        style: { type: AndroidStyle.BIGTEXT, text: body },
      }),
    },
    ios: { sound: 'default', threadId: notification.category },
  };
}

/** Returns the value that was passed to `toNotifeeNotification`. */
export function fromNotifeeNotification<Source extends LocalNotification>(
  notification: Notification,
): Source {
  return JSON.parse(String(notification.data?.source));
}
