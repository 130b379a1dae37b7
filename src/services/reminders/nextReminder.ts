import type { LocalDate } from '../../types/date';
import type { Settings } from '../../types/settings';
import { planReminders, type ReminderSubject } from '../../utils/reminderPlan';
import type { AppServices } from '../appServices';
import { listScheduledReminders } from '../database/reminderRepository';

/** Returns the date on which the next reminder of `dday` fires, or null when none will. */
export function findNextReminderDate(
  { database, clock }: AppServices,
  dday: ReminderSubject,
  settings: Settings,
): LocalDate | null {
  const epochMs = clock.getEpochMs();
  const deliveredIdentifiers = new Set(
    listScheduledReminders(database)
      .filter((record) => record.epochMs <= epochMs)
      .map((record) => record.identifier),
  );
  const input = {
    ddays: [dday],
    settings,
    epochMs,
    timeZone: clock.getTimeZone(),
    deliveredIdentifiers,
  };
  return planReminders(input, 1).reminders[0]?.date ?? null;
}
