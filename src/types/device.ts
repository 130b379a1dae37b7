import type { BackupFiles } from './backup';
import type { CalendarSource } from './calendarImport';
import type { SqlDatabase } from './database';
import type { PhotoPicker, PhotoStorage } from './photo';
import type { NotificationScheduler } from './reminder';
import type { ThemePreference } from './settings';
import type { WidgetHost, WidgetImageStorage } from './widgetHost';

export type DevicePlatform = 'ios' | 'android';
export type Unsubscribe = () => void;

export interface Clock {
  getEpochMs(): number;
  /** An IANA name. It can change while the app runs. */
  getTimeZone(): string;
}

export interface LocaleSource {
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** 0 is Sunday. */
  getFirstWeekday(): number;
  uses24HourClock(): boolean;
}

export interface AppEvents {
  subscribeToForeground(listener: () => void): Unsubscribe;
  /** Reports each link from a widget or a notification, including the one that launched the app. */
  subscribeToLinks(listener: (linkUri: string) => void): Unsubscribe;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface Dialogs {
  /** Resolves to false when the user cancels or dismisses the dialog. */
  confirmDestructiveAction(confirmation: Confirmation): Promise<boolean>;
}

export interface Haptics {
  playSelection(): void;
  playImpact(): void;
}

export interface SystemUi {
  /** Applies `theme` to system dialogs, the keyboard and `useColorScheme`. */
  applyTheme(theme: ThemePreference): void;
  hideSplashScreen(): void;
  openAppSettings(): void;
}

/** Everything that exists only on a phone. The entry point creates one and passes it to `App`. */
export interface DeviceServices {
  platform: DevicePlatform;
  appVersion: string;
  openDatabase(): SqlDatabase;
  /** Writes a handled error to the device's own log. */
  logError(message: string, error: unknown): void;
  clock: Clock;
  localeSource: LocaleSource;
  appEvents: AppEvents;
  dialogs: Dialogs;
  haptics: Haptics;
  systemUi: SystemUi;
  photoPicker: PhotoPicker;
  photoStorage: PhotoStorage;
  calendarSource: CalendarSource;
  widgetHost: WidgetHost;
  widgetImageStorage: WidgetImageStorage;
  notificationScheduler: NotificationScheduler;
  backupFiles: BackupFiles;
}
