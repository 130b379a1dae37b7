import type { SqlDatabase } from '../../types/database';

/** The app's record of a notification that it passed to the system. */
export interface ScheduledReminder {
  identifier: string;
  epochMs: number;
  /** The whole LocalNotification, which shows whether its time or text has changed. */
  notificationJson: string;
}

export function listScheduledReminders(database: SqlDatabase): ScheduledReminder[] {
  return database.queryRows('SELECT identifier, epochMs, notificationJson FROM ScheduledReminder');
}

export function upsertScheduledReminders(
  database: SqlDatabase,
  records: readonly ScheduledReminder[],
): void {
  database.runBatch(
    'INSERT OR REPLACE INTO ScheduledReminder (identifier, epochMs, notificationJson) VALUES (?, ?, ?)',
    records.map(({ identifier, epochMs, notificationJson }) => [
      identifier,
      epochMs,
      notificationJson,
    ]),
  );
}

export function deleteScheduledReminders(
  database: SqlDatabase,
  identifiers: readonly string[],
): void {
  database.runBatch(
    'DELETE FROM ScheduledReminder WHERE identifier = ?',
    identifiers.map((identifier) => [identifier]),
  );
}
