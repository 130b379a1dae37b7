import type { SqlDatabase } from '../../types/database';

/** The app's record of a notification that it passed to the system. */
export interface ScheduledReminder {
  identifier: string;
  epochMs: number;
  /** Differs whenever the notification's time or text differs. */
  fingerprint: string;
}

export function listScheduledReminders(database: SqlDatabase): ScheduledReminder[] {
  return database.queryRows('SELECT identifier, epochMs, fingerprint FROM ScheduledReminder');
}

export function upsertScheduledReminders(
  database: SqlDatabase,
  records: readonly ScheduledReminder[],
): void {
  database.runBatch(
    'INSERT OR REPLACE INTO ScheduledReminder (identifier, epochMs, fingerprint) VALUES (?, ?, ?)',
    records.map(({ identifier, epochMs, fingerprint }) => [identifier, epochMs, fingerprint]),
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
