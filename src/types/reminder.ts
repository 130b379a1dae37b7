import type { LocalDate, LocalTime } from './date';

export interface LocalNotification {
  identifier: string;
  date: LocalDate;
  time: LocalTime;
  /** `date` and `time` in the current time zone. */
  epochMs: number;
  title: string;
  body: string;
  /** The app link that a tap opens. */
  linkUri: string;
}

/** `blocked` means that the system shows no more prompts, so only its settings can grant access. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Creates or renames the Android notification channel. Does nothing on iOS. */
  configureChannel(channelName: string): Promise<void>;
  listPendingIdentifiers(): Promise<string[]>;
  /** Replaces a pending notification that has the same identifier. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(identifier: string): Promise<void>;
}
