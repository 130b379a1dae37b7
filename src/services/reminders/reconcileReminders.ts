import type { LocalNotification } from '../../types/reminder';
import { getCurrentTranslator, type AppServices } from '../appServices';
import { deleteScheduledReminders, upsertScheduledReminders } from '../database/reminderRepository';
import { runOptionalTask } from '../optionalTask';
import {
  computeScheduleChanges,
  createRecord,
  type ReminderSources,
  type ScheduleChanges,
} from './scheduleChanges';

/** One failed call stops no other, because a notification without a record could fire twice. */
async function applyChanges(services: AppServices, changes: ScheduleChanges): Promise<void> {
  const { database, notificationScheduler, scheduledIdentifiers } = services;
  for (const identifier of changes.identifiersToCancel) {
    await runOptionalTask(services, 'cancelNotification', () =>
      notificationScheduler.cancelNotification(identifier),
    );
  }
  const scheduledNotifications: LocalNotification[] = [];
  for (const notification of changes.notificationsToSchedule) {
    scheduledIdentifiers.delete(notification.identifier);
    await runOptionalTask(services, 'scheduleNotification', async () => {
      await notificationScheduler.scheduleNotification(notification);
      scheduledNotifications.push(notification);
    });
  }
  database.runTransaction(() => {
    upsertScheduledReminders(database, [
      ...changes.correctedRecords,
      ...scheduledNotifications.map(createRecord),
    ]);
    deleteScheduledReminders(database, changes.obsoleteRecordIdentifiers);
  });
  // Marked last, so that the next run schedules them again after a failure at any step.
  for (const { identifier } of scheduledNotifications) scheduledIdentifiers.add(identifier);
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
    const changes = computeScheduleChanges(services, { ddays, settings }, pendingIdentifiers);
    // iOS rejects a request without permission. Cancelling still applies, since it may be granted later.
    if (!isGranted) changes.notificationsToSchedule = [];
    if (changes.notificationsToSchedule.length > 0) {
      const { t } = getCurrentTranslator(services, settings);
      await runOptionalTask(services, 'configureChannel', () =>
        notificationScheduler.configureChannel(t('reminders.title')),
      );
    }
    await applyChanges(services, changes);
  }

  return runOptionalTask(services, 'reconcileReminders', () =>
    services.enqueueReminderTask(runReconciliation),
  );
}
