import { strFromU8, strToU8 } from 'fflate';
import initSqlJs from 'sql.js';

import { WIDGET_SIZES } from '../../src/constants/widget';
import { upsertDDays } from '../../src/services/database/ddayRepository';
import { migrateDatabase } from '../../src/services/database/migrations';
import { readSettings, writeSettings } from '../../src/services/database/settingsRepository';
import { upsertWidgetConfig } from '../../src/services/database/widgetRepository';
import { limitSize } from '../../src/utils/cropRect';
import { createFakeAppEvents } from '../fakes/appEvents';
import { createFakeBackupFiles } from '../fakes/backupFiles';
import { createFakeCalendarSource } from '../fakes/calendarSource';
import { createFakeClock } from '../fakes/clock';
import { createFakeNotificationScheduler } from '../fakes/notificationScheduler';
import { createFakePhotoStorage } from '../fakes/photoStorage';
import { createSqlJsDatabase } from '../fakes/sqlDatabase';
import { createFakeAndroidWidgetHost, createFakeIosWidgetHost } from '../fakes/widgetHosts';
import { createFakeWidgetImageStorage } from '../fakes/widgetImageStorage';
import { createTemporaryFileStore } from './temporaryFileStore';

export const PICKED_PHOTO_PATH = 'picker/photo';

const DEFAULT_OPTIONS = {
  platform: 'android',
  instant: '2027-01-07T12:00:00Z',
  timeZone: 'UTC',
  languageTags: ['en-US'],
  calendars: [{ id: 'personal', title: 'Personal', accountName: null }],
  events: [],
};

/** Writes the rows, a file for each photo and, on Android, a small instance for each widget. */
function seedDevice(
  { database, fileStore, widgetHost },
  { ddays = [], settings = {}, widgets = [] },
) {
  migrateDatabase(database);
  database.runTransaction(() => upsertDDays(database, ddays, 'bottom'));
  writeSettings(database, { ...readSettings(database), ...settings });
  for (const { photoUri } of ddays) {
    if (photoUri) fileStore.writeFile(photoUri, strToU8(`bytes of ${photoUri}`));
  }
  for (const config of widgets) {
    upsertWidgetConfig(database, config);
    widgetHost.instanceSizes?.set(config.widgetId, WIDGET_SIZES.small);
  }
}

/**
 * Returns DeviceServices on in-memory SQLite and a temporary directory, with these additions:
 * `database`, `fileStore`, `fileExchange` and `beforeWrite`, a mock that runs before each row write.
 * Without `ddays`, `settings` or `widgets`, the database is new, or loaded from `databaseBytes`.
 */
export async function createTestDevice(options = {}) {
  const { platform, instant, timeZone, languageTags, calendars, events } = {
    ...DEFAULT_OPTIONS,
    ...options,
  };
  const { Database } = await initSqlJs();
  const beforeWrite = jest.fn();
  const database = createSqlJsDatabase(new Database(options.databaseBytes), beforeWrite);
  const fileStore = createTemporaryFileStore();
  const fileExchange = { pickFile: jest.fn(async () => null), exportFile: jest.fn() };

  // A test image is the JSON of its size, so any other content is unreadable.
  async function encodePhoto(sourceUri, _photoUri, maxDimension) {
    const bytes = fileStore.readFile(sourceUri);
    return { ...limitSize(JSON.parse(strFromU8(bytes)), maxDimension), bytes };
  }

  const device = {
    database,
    fileStore,
    fileExchange,
    beforeWrite,
    platform,
    appVersion: '1.2.3',
    openDatabase: jest.fn(() => database),
    logError: jest.fn((message, error) => console.error(message, error)),
    clock: createFakeClock(instant, timeZone),
    localeSource: {
      getLanguageTags: jest.fn(() => languageTags),
      getFirstWeekday: jest.fn(() => 0),
      uses24HourClock: jest.fn(() => true),
    },
    appEvents: createFakeAppEvents(),
    dialogs: { confirmDestructiveAction: jest.fn(async () => true) },
    haptics: { playSelection: jest.fn(), playImpact: jest.fn() },
    systemUi: { applyTheme: jest.fn(), hideSplashScreen: jest.fn(), openAppSettings: jest.fn() },
    photoPicker: {
      pickPhoto: jest.fn(async () => null),
      getPendingPhoto: jest.fn(async () => null),
      releasePhoto: async ({ temporaryUri }) => fileStore.deleteFile(temporaryUri),
    },
    photoStorage: createFakePhotoStorage(fileStore, encodePhoto),
    calendarSource: createFakeCalendarSource(calendars, events),
    widgetHost: platform === 'ios' ? createFakeIosWidgetHost() : createFakeAndroidWidgetHost(),
    widgetImageStorage: createFakeWidgetImageStorage(fileStore),
    notificationScheduler: createFakeNotificationScheduler(),
    backupFiles: createFakeBackupFiles(fileStore, fileExchange),
  };
  if (options.ddays || options.settings || options.widgets) seedDevice(device, options);
  return device;
}

/** Returns the same phone in a new process: the app keys its per-process state by device object. */
export function restartProcess(device) {
  return { ...device };
}

/** Puts a temporary image where the picker would, and returns the picker's result for it. */
export function createPickedPhoto(
  device,
  { width = 4000, height = 3000, mimeType = 'image/jpeg' } = {},
) {
  device.fileStore.writeFile(PICKED_PHOTO_PATH, strToU8(JSON.stringify({ width, height })));
  return { temporaryUri: PICKED_PHOTO_PATH, mimeType };
}

/** By default, an error that the app logs fails the test. */
export function allowLoggedErrors(device) {
  device.logError.mockImplementation(() => {});
}

/** Makes one row write throw, after `successCount` have succeeded. */
export function failDatabaseWrite(device, successCount = 0) {
  allowLoggedErrors(device);
  for (let index = 0; index < successCount; index += 1)
    device.beforeWrite.mockImplementationOnce(() => {});
  device.beforeWrite.mockImplementationOnce(() => {
    throw new Error('database or disk is full');
  });
}
