import { version } from '../package.json';
import { DAY_MS } from '../src/constants/time';
import type { DeviceServices } from '../src/types/device';
import { handleWidgetTask } from '../src/widgets/widgetTaskHandler';
import { createFakeAppEvents, type FakeAppEvents } from '../test/fakes/appEvents';
import { createFakeBackupFiles } from '../test/fakes/backupFiles';
import { createFakeNotificationScheduler } from '../test/fakes/notificationScheduler';
import { createFakePhotoStorage } from '../test/fakes/photoStorage';
import { createFakeWidgetImageStorage } from '../test/fakes/widgetImageStorage';
import { loadBrowserDatabase } from './browserDatabase';
import { browserDialogs } from './browserDialogs';
import { browserFileExchange } from './browserFiles';
import { loadBrowserFileStore } from './browserFileStore';
import { browserPhotoPicker, encodeWithCanvas } from './browserPhotos';
import { createHomeScreen, type HomeScreen } from './homeScreen';
import { createSampleCalendarSource } from './sampleCalendars';

export interface PreviewDevice extends DeviceServices {
  appEvents: FakeAppEvents;
  widgetHost: HomeScreen;
  /** Lasts until the page reloads. */
  advanceOneDay(): void;
}

export async function loadPreviewDevice(): Promise<PreviewDevice> {
  const fileStore = await loadBrowserFileStore();
  const database = await loadBrowserDatabase(fileStore);
  const notificationScheduler = createFakeNotificationScheduler();
  notificationScheduler.permission = 'granted';
  let clockOffsetMs = 0;

  const device: PreviewDevice = {
    platform: 'android',
    appVersion: version,
    openDatabase: () => database,
    logError: (message, error) => console.error(message, error),
    clock: {
      getEpochMs: () => Date.now() + clockOffsetMs,
      getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    localeSource: {
      getLanguageTags: () => [...navigator.languages],
      getFirstWeekday: () => 0,
      uses24HourClock: () => true,
    },
    appEvents: createFakeAppEvents(),
    dialogs: browserDialogs,
    haptics: { playSelection: () => {}, playImpact: () => {} },
    systemUi: {
      applyTheme: (theme) => {
        document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
      },
      hideSplashScreen: () => {},
      openAppSettings: () => {},
    },
    photoPicker: browserPhotoPicker,
    photoStorage: createFakePhotoStorage(fileStore, encodeWithCanvas),
    calendarSource: createSampleCalendarSource(Date.now()),
    widgetHost: createHomeScreen((widgetAction, widgetId) =>
      handleWidgetTask(device, widgetAction, widgetId),
    ),
    widgetImageStorage: createFakeWidgetImageStorage(fileStore),
    notificationScheduler,
    backupFiles: createFakeBackupFiles(fileStore, browserFileExchange),
    advanceOneDay: () => {
      clockOffsetMs += DAY_MS;
      device.appEvents.emitForeground();
    },
  };
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) device.appEvents.emitForeground();
  });
  return device;
}
