// Replaces the native modules, so that each library's own JavaScript runs. A test file imports
// this module before the code under test. Each test starts with new mocks, on iOS.
import { NativeModules, Platform } from 'react-native';

import { createFileSystemModule } from './nativeFileSystem';
import { createImageModules } from './nativeImages';
import { createSqliteModule } from './nativeSqlite';

const expoModulesCore = require('expo-modules-core');

function mockAsyncFunctions(...functionNames) {
  return Object.fromEntries(functionNames.map((name) => [name, jest.fn(async () => null)]));
}

function createMocks() {
  return {
    ...createImageModules(),
    AndroidWidget: {
      ...mockAsyncFunctions('requestPinWidget'),
      getWidgetInfo: jest.fn(async () => []),
      drawWidgetById: jest.fn(),
      finishWidgetConfiguration: jest.fn(),
    },
    CalendarNext: {
      ExpoCalendar: class {},
      ExpoCalendarAttendee: class {},
      ExpoCalendarEvent: class {},
      ExpoCalendarReminder: class {},
      ...mockAsyncFunctions(
        'getCalendarPermissions',
        'requestCalendarPermissions',
        'getCalendars',
        'listEvents',
      ),
    },
    ExpoApplication: { nativeApplicationVersion: '1.2.3' },
    ExpoDocumentPicker: mockAsyncFunctions('getDocumentAsync'),
    ExpoHaptics: mockAsyncFunctions('selectionAsync', 'impactAsync', 'performHapticsAsync'),
    ExpoLocalization: {
      getCalendars: jest.fn(() => [{ timeZone: 'UTC', firstWeekday: 1, uses24hourClock: true }]),
      getLocales: jest.fn(() => [{ languageTag: 'en-US' }]),
    },
    ExpoNotificationChannelManager: mockAsyncFunctions('setNotificationChannelAsync'),
    ExpoNotificationPermissionsModule: {
      ...mockAsyncFunctions('requestPermissionsAsync'),
      getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
    },
    ExpoNotificationScheduler: {
      ...mockAsyncFunctions('scheduleNotificationAsync', 'cancelScheduledNotificationAsync'),
      getAllScheduledNotificationsAsync: jest.fn(async () => []),
    },
    ExpoNotificationsEmitter: {
      getLastNotificationResponse: jest.fn(() => null),
      clearLastNotificationResponse: jest.fn(),
    },
    ExpoNotificationsHandlerModule: mockAsyncFunctions('handleNotificationAsync'),
    ExpoSharing: mockAsyncFunctions('shareAsync'),
    ExpoSplashScreen: { ...mockAsyncFunctions('preventAutoHideAsync'), hide: jest.fn() },
    ExpoSQLite: {},
    ExponentImagePicker: mockAsyncFunctions('launchImageLibraryAsync', 'getPendingResultAsync'),
    ExtensionStorage: { reloadWidget: jest.fn() },
    FileSystem: createFileSystemModule(),
    TillsinceSystem: {
      scheduleWidgetRefresh: jest.fn(),
      cancelWidgetRefresh: jest.fn(),
      excludeFromBackup: jest.fn(),
    },
  };
}

/** Keyed by the name under which each module registers. */
export const nativeModules = {};

/** Keeps the identity of each module and function, because libraries capture them at import. */
function resetNativeModules() {
  for (const [moduleName, members] of Object.entries(createMocks())) {
    nativeModules[moduleName] ??= new expoModulesCore.NativeModule();
    const nativeModule = nativeModules[moduleName];
    for (const [name, value] of Object.entries({ ...members, __expo_module_name__: moduleName })) {
      if (jest.isMockFunction(nativeModule[name])) {
        nativeModule[name].mockReset().mockImplementation(value.getMockImplementation());
      } else {
        nativeModule[name] = value;
      }
    }
  }
}

/** Jest still resolves the iOS variant of a platform-specific file. */
export function setPlatform(platform) {
  Platform.OS = platform;
  expoModulesCore.Platform.OS = platform;
}

/** The error with which an Expo module rejects. */
export function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

resetNativeModules();
for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const requirePresetMock = expoModulesCore[functionName];
  // The preset imitates Expo Go, in which libraries disable features that the app's build has.
  expoModulesCore[functionName] = (name) =>
    name === 'ExpoGo' ? null : (nativeModules[name] ?? requirePresetMock(name));
}
globalThis.expo.modules.ExtensionStorage = nativeModules.ExtensionStorage;
NativeModules.AndroidWidget = nativeModules.AndroidWidget;

// The widget library binds its native module at import, and only on Android.
setPlatform('android');
require('react-native-android-widget');
setPlatform('ios');

jest.mock('expo-notifications/build/setNotificationChannelAsync', () =>
  require('expo-notifications/build/setNotificationChannelAsync.android'),
);

beforeEach(async () => {
  setPlatform('ios');
  resetNativeModules();
  Object.assign(nativeModules.ExpoSQLite, await createSqliteModule());
});
