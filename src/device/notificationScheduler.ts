import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  LocalNotification,
  NotificationPermission,
  NotificationScheduler,
} from '../types/reminder';
import { getDateParts } from '../utils/localDate';

const CHANNEL_ID = 'reminders';

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

function createTrigger({
  date,
  time,
  epochMs,
}: LocalNotification): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') return { type: DATE, date: epochMs, channelId: CHANNEL_ID };
  // Without a time zone, a calendar trigger follows the phone's while the app is closed.
  const [hour, minute] = time.split(':').map(Number);
  return { type: CALENDAR, ...getDateParts(date), hour, minute, repeats: false };
}

/** Without a handler, a notification that arrives while the app is open is not shown. */
export function enableForegroundNotifications(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

export const notificationScheduler: NotificationScheduler = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  requestPermission: async () =>
    convertPermission(
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    ),

  configureChannel: async (name) => {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  },

  listPendingIdentifiers: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  scheduleNotification: async (notification) => {
    const { identifier, title, body, linkUri } = notification;
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, sound: true, data: { linkUri } },
      trigger: createTrigger(notification),
    });
  },

  cancelNotification: (identifier) => Notifications.cancelScheduledNotificationAsync(identifier),
};
