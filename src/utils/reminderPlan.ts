import type { LocalDate } from '../types/date';
import type { DDayDraft } from '../types/dday';
import type { CountDefaults, Settings } from '../types/settings';
import { applyCountDefaults } from './countOptions';
import { addDays, getLocalDate, getZonedInstant } from './localDate';
import { listMilestones, type Milestone } from './milestones';
import { getNextOccurrence } from './recurrence';

/** iOS keeps at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;

export type ReminderSubject = DDayDraft & { id: string };

/** A D-day has at most one reminder on a date. */
export interface Reminder {
  identifier: string;
  dday: ReminderSubject;
  /** The date on which the reminder fires. */
  date: LocalDate;
  /** The date of the occurrence or milestone that it announces. */
  targetDate: LocalDate;
  milestone: Milestone | null;
}

export interface ReminderPlanInput {
  ddays: readonly ReminderSubject[];
  settings: Settings;
  epochMs: number;
  timeZone: string;
  /** Reminders that fired under an earlier time of day or time zone. */
  deliveredIdentifiers: ReadonlySet<string>;
}

export interface ReminderPlan {
  reminders: Reminder[];
  hasMore: boolean;
}

function compareReminders(left: Reminder, right: Reminder): number {
  if (left.date === right.date) return 0;
  return left.date < right.date ? -1 : 1;
}

/** Returns the first reminder of `dday` on or after `startDate`. The nearest target wins a tie. */
export function findFirstReminder(
  dday: ReminderSubject,
  defaults: CountDefaults,
  startDate: LocalDate,
): Reminder | null {
  const candidates: Reminder[] = [];
  function addCandidate(targetDate: LocalDate, offset: number, milestone: Milestone | null): void {
    const date = addDays(targetDate, -offset);
    candidates.push({ identifier: `${date}/${dday.id}`, dday, date, targetDate, milestone });
  }

  for (const offset of dday.reminderOffsets) {
    const firstTargetDate = addDays(startDate, offset);
    const occurrence = getNextOccurrence(dday, firstTargetDate);
    if (occurrence >= firstTargetDate) addCandidate(occurrence, offset, null);
    if (dday.remindOnMilestones) {
      const [milestone] = listMilestones(applyCountDefaults(dday, defaults), firstTargetDate, 1);
      if (milestone) addCandidate(milestone.date, offset, milestone);
    }
  }
  return candidates.sort(compareReminders)[0] ?? null;
}

/** Returns the nearest `maxCount` reminders that fire after `epochMs`, in order. */
export function planReminders(
  input: ReminderPlanInput,
  maxCount = MAX_REMINDER_COUNT,
): ReminderPlan {
  const { ddays, settings, epochMs, timeZone, deliveredIdentifiers } = input;

  function findUndelivered(dday: ReminderSubject, startDate: LocalDate): Reminder | null {
    const reminder = findFirstReminder(dday, settings, startDate);
    return reminder && deliveredIdentifiers.has(reminder.identifier)
      ? findUndelivered(dday, addDays(reminder.date, 1))
      : reminder;
  }

  const today = getLocalDate(epochMs, timeZone);
  const hasTimePassed = getZonedInstant(today, settings.reminderTime, timeZone) <= epochMs;
  const startDate = hasTimePassed ? addDays(today, 1) : today;

  // A k-way merge. The queue holds the next reminder of each D-day that can reach the result.
  const queue = ddays
    .flatMap((dday) => findUndelivered(dday, startDate) ?? [])
    .sort(compareReminders)
    .slice(0, maxCount + 1);
  const reminders: Reminder[] = [];
  while (queue.length > 0 && reminders.length < maxCount) {
    const [reminder] = queue.splice(0, 1);
    reminders.push(reminder);
    const successor = findUndelivered(reminder.dday, addDays(reminder.date, 1));
    if (successor) queue.push(successor);
    queue.sort(compareReminders);
  }
  return { reminders, hasMore: queue.length > 0 };
}
