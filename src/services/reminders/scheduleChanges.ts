import { DAY_MS } from '../../constants/time';
import type { DDay } from '../../types/dday';
import type { LocalNotification } from '../../types/reminder';
import type { Settings } from '../../types/settings';
import { getLocalDate, getZonedInstant } from '../../utils/localDate';
import { findFirstReminder } from '../../utils/reminderPlan';
import { getCurrentTranslator, type AppServices } from '../appServices';
import { listScheduledReminders, type ScheduledReminder } from '../database/reminderRepository';
import { createNotifications } from './notifications';

/** No change of time zone or time of day can bring back a date that is older than this. */
const RECORD_LIFETIME_MS = 3 * DAY_MS;

export interface ReminderSources {
  ddays: readonly DDay[];
  settings: Settings;
}

export interface ScheduleChanges {
  notificationsToSchedule: LocalNotification[];
  identifiersToCancel: string[];
  obsoleteRecordIdentifiers: string[];
  /** Records of notifications that fired earlier than recorded. */
  correctedRecords: ScheduledReminder[];
}

export function createRecord(notification: LocalNotification): ScheduledReminder {
  const { identifier, epochMs } = notification;
  return { identifier, epochMs, notificationJson: JSON.stringify(notification) };
}

/**
 * iOS fires at the local time of the phone's current zone, which after travel to the east is before
 * `record.epochMs`. Returns `record` itself unless that earlier instant has passed at `epochMs`.
 */
function correctDeliveryTime(
  record: ScheduledReminder,
  epochMs: number,
  timeZone: string,
): ScheduledReminder {
  if (record.epochMs <= epochMs) return record;
  const { date, time }: LocalNotification = JSON.parse(record.notificationJson);
  const deliveryEpochMs = getZonedInstant(date, time, timeZone);
  return deliveryEpochMs <= epochMs ? { ...record, epochMs: deliveryEpochMs } : record;
}

export function computeScheduleChanges(
  services: AppServices,
  { ddays, settings }: ReminderSources,
  pendingIdentifiers: string[],
): ScheduleChanges {
  const epochMs = services.clock.getEpochMs();
  const timeZone = services.clock.getTimeZone();
  const storedRecords = listScheduledReminders(services.database);
  const records = storedRecords.map((record) =>
    pendingIdentifiers.includes(record.identifier)
      ? record
      : correctDeliveryTime(record, epochMs, timeZone),
  );
  const dueIdentifiers = records
    .filter((record) => record.epochMs <= epochMs && record.epochMs > epochMs - RECORD_LIFETIME_MS)
    .map((record) => record.identifier);
  const deliveredIdentifiers = new Set(
    dueIdentifiers.filter((identifier) => !pendingIdentifiers.includes(identifier)),
  );
  const notifications = createNotifications(
    { ddays, settings, epochMs, timeZone, deliveredIdentifiers },
    getCurrentTranslator(services, settings),
  );

  // Android's alarms are inexact, so one of today's reminders can be due and still pending.
  const today = getLocalDate(epochMs, timeZone);
  const isDelayed = (identifier: string): boolean =>
    dueIdentifiers.includes(identifier) &&
    ddays.some(
      (dday) =>
        identifier.endsWith(dday.id) &&
        findFirstReminder(dday, settings, today)?.identifier === identifier,
    );
  const isExpected = (identifier: string): boolean =>
    notifications.some((notification) => notification.identifier === identifier) ||
    isDelayed(identifier);

  // A force stop on Android clears the alarms but not the pending list, so each process schedules once.
  const isScheduled = ({ identifier, notificationJson }: ScheduledReminder): boolean =>
    services.scheduledIdentifiers.has(identifier) &&
    pendingIdentifiers.includes(identifier) &&
    records.some((record) => record.notificationJson === notificationJson);

  return {
    notificationsToSchedule: notifications.filter(
      (notification) => !isScheduled(createRecord(notification)),
    ),
    identifiersToCancel: pendingIdentifiers.filter((identifier) => !isExpected(identifier)),
    obsoleteRecordIdentifiers: records
      .map((record) => record.identifier)
      .filter((identifier) => !deliveredIdentifiers.has(identifier) && !isExpected(identifier)),
    correctedRecords: records.filter((record, index) => record !== storedRecords[index]),
  };
}
