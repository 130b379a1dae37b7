import { DAY_MS } from '../../constants/time';
import type { DDay } from '../../types/dday';
import type { LocalNotification } from '../../types/reminder';
import type { Settings } from '../../types/settings';
import { getLocalDate } from '../../utils/localDate';
import { findFirstReminder } from '../../utils/reminderPlan';
import { getCurrentTranslator, type AppServices } from '../appServices';
import {
  deleteScheduledReminders,
  listScheduledReminders,
  upsertScheduledReminders,
  type ScheduledReminder,
} from '../database/reminderRepository';
import { runOptionalTask } from '../optionalTask';
import { createNotifications } from './notifications';

/** No change of time zone or time of day can bring back a date that is older than this. */
const RECORD_LIFETIME_MS = 3 * DAY_MS;

interface ReminderSources {
  ddays: readonly DDay[];
  settings: Settings;
}

interface ScheduleChanges {
  notificationsToSchedule: LocalNotification[];
  identifiersToCancel: string[];
  obsoleteRecordIdentifiers: string[];
}

function createRecord(notification: LocalNotification): ScheduledReminder {
  const { identifier, epochMs } = notification;
  return { identifier, epochMs, fingerprint: JSON.stringify(notification) };
}

function computeChanges(
  services: AppServices,
  { ddays, settings }: ReminderSources,
  pendingIdentifiers: string[],
): ScheduleChanges {
  const epochMs = services.clock.getEpochMs();
  const timeZone = services.clock.getTimeZone();
  const records = listScheduledReminders(services.database);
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
  const isScheduled = ({ identifier, fingerprint }: ScheduledReminder): boolean =>
    services.scheduledIdentifiers.has(identifier) &&
    pendingIdentifiers.includes(identifier) &&
    records.some((record) => record.fingerprint === fingerprint);

  return {
    notificationsToSchedule: notifications.filter(
      (notification) => !isScheduled(createRecord(notification)),
    ),
    identifiersToCancel: pendingIdentifiers.filter((identifier) => !isExpected(identifier)),
    obsoleteRecordIdentifiers: records
      .map((record) => record.identifier)
      .filter((identifier) => !deliveredIdentifiers.has(identifier) && !isExpected(identifier)),
  };
}

async function applyChanges(services: AppServices, changes: ScheduleChanges): Promise<void> {
  const { database, notificationScheduler, scheduledIdentifiers } = services;
  for (const identifier of changes.identifiersToCancel) {
    await notificationScheduler.cancelNotification(identifier);
  }
  for (const notification of changes.notificationsToSchedule) {
    scheduledIdentifiers.delete(notification.identifier);
    await notificationScheduler.scheduleNotification(notification);
  }
  database.runTransaction(() => {
    deleteScheduledReminders(database, changes.obsoleteRecordIdentifiers);
    upsertScheduledReminders(database, changes.notificationsToSchedule.map(createRecord));
  });
  // Marked last, so that the next run schedules them again after a failure at any step.
  for (const { identifier } of changes.notificationsToSchedule)
    scheduledIdentifiers.add(identifier);
}

/** Makes the system's pending notifications match the D-days. Never rejects. */
export function reconcileReminders(
  services: AppServices,
  getSources: () => ReminderSources,
): Promise<void> {
  const { notificationScheduler } = services;

  async function runReconciliation(): Promise<void> {
    const isGranted = (await notificationScheduler.getPermission()) === 'granted';
    const pendingIdentifiers = await notificationScheduler.listPendingIdentifiers();
    const { ddays, settings } = getSources();
    const changes = computeChanges(services, { ddays, settings }, pendingIdentifiers);
    // iOS rejects a request without permission. Cancelling still applies, since it may be granted later.
    if (!isGranted) changes.notificationsToSchedule = [];
    if (changes.notificationsToSchedule.length > 0) {
      await notificationScheduler.configureChannel(
        getCurrentTranslator(services, settings).t('reminders.title'),
      );
    }
    await applyChanges(services, changes);
  }

  return runOptionalTask(services, 'reconcileReminders', () =>
    services.enqueueReminderTask(runReconciliation),
  );
}
