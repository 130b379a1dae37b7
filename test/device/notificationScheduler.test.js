import { nativeModules, setPlatform } from './support/nativeModules';

import {
  enableForegroundNotifications,
  notificationScheduler,
} from '../../src/device/notificationScheduler';

const {
  ExpoNotificationChannelManager: channelManager,
  ExpoNotificationPermissionsModule: permissionsModule,
  ExpoNotificationScheduler: nativeScheduler,
  ExpoNotificationsHandlerModule: handlerModule,
} = nativeModules;

const NOTIFICATION = {
  identifier: 'exam-1',
  date: '2027-01-12',
  time: '09:05',
  epochMs: 1_799_744_700_000,
  title: 'Exam',
  body: 'Today',
  linkUri: 'tillsince://dday/exam',
};

describe.each(['getPermission', 'requestPermission'])('%s', (methodName) => {
  test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'requestable'],
    [{ granted: false, canAskAgain: false }, 'blocked'],
  ])('converts %j to %s', async (response, expectedPermission) => {
    permissionsModule[`${methodName}sAsync`].mockResolvedValue(response);

    expect(await notificationScheduler[methodName]()).toBe(expectedPermission);
  });
});

test('requestPermission asks iOS for alerts and sound, and not for badges', async () => {
  permissionsModule.requestPermissionsAsync.mockResolvedValue({ granted: true });

  await notificationScheduler.requestPermission();

  expect(permissionsModule.requestPermissionsAsync).toHaveBeenCalledWith({
    allowAlert: true,
    allowSound: true,
  });
});

test.each([
  ['android', [['reminders', { name: 'Reminders', importance: 5 }]]],
  ['ios', []],
])('configureChannel on %s sets the channels %j', async (platform, expectedCalls) => {
  setPlatform(platform);

  await notificationScheduler.configureChannel('Reminders');

  expect(channelManager.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
});

test.each([
  ['android', { type: 'date', timestamp: 1_799_744_700_000, channelId: 'reminders' }],
  ['ios', { type: 'calendar', year: 2027, month: 1, day: 12, hour: 9, minute: 5, repeats: false }],
])('scheduleNotification on %s uses the trigger %j', async (platform, expectedTrigger) => {
  setPlatform(platform);

  await notificationScheduler.scheduleNotification(NOTIFICATION);

  expect(nativeScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'exam-1',
    { title: 'Exam', body: 'Today', sound: true, data: { linkUri: 'tillsince://dday/exam' } },
    expectedTrigger,
  );
});

test('scheduleNotification rejects when the system refuses', async () => {
  nativeScheduler.scheduleNotificationAsync.mockRejectedValue(new Error('Failed to schedule'));

  await expect(notificationScheduler.scheduleNotification(NOTIFICATION)).rejects.toThrow('Failed');
});

test('listPendingIdentifiers returns the identifier of each request', async () => {
  nativeScheduler.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'exam-1', content: {} },
  ]);

  expect(await notificationScheduler.listPendingIdentifiers()).toEqual(['exam-1']);
});

test('cancelNotification cancels that identifier', async () => {
  await notificationScheduler.cancelNotification('exam-1');

  expect(nativeScheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith('exam-1');
});

test('enableForegroundNotifications shows a notification that arrives while the app is open', async () => {
  enableForegroundNotifications();

  handlerModule.emit('onHandleNotification', {
    id: 'exam-1',
    notification: { request: { content: {} } },
  });
  await new Promise(setImmediate);

  expect(handlerModule.handleNotificationAsync).toHaveBeenCalledWith('exam-1', {
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});
