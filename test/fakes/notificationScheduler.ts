import type {
  LocalNotification,
  NotificationPermission,
  NotificationScheduler,
} from '../../src/types/reminder';

export interface FakeNotificationScheduler extends NotificationScheduler {
  permission: NotificationPermission;
  /** What `permission` becomes when the user answers the system prompt. */
  promptResult: NotificationPermission;
  channelName: string | null;
  /** Keyed by `identifier`. */
  pendingNotifications: Map<string, LocalNotification>;
}

export function createFakeNotificationScheduler(): FakeNotificationScheduler {
  const scheduler: FakeNotificationScheduler = {
    permission: 'requestable',
    promptResult: 'granted',
    channelName: null,
    pendingNotifications: new Map(),
    getPermission: async () => scheduler.permission,
    requestPermission: async () => {
      if (scheduler.permission === 'requestable') scheduler.permission = scheduler.promptResult;
      return scheduler.permission;
    },
    configureChannel: async (channelName) => {
      scheduler.channelName = channelName;
    },
    listPendingIdentifiers: async () => [...scheduler.pendingNotifications.keys()],
    scheduleNotification: async (notification) => {
      scheduler.pendingNotifications.set(notification.identifier, notification);
    },
    cancelNotification: async (identifier) => {
      scheduler.pendingNotifications.delete(identifier);
    },
  };
  return scheduler;
}
