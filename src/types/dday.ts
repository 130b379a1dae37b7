import type { CalendarSystem, LocalDate } from './date';
import type { PhotoFields } from './photo';

export type LabelStyle = 'dday' | 'dayN' | 'days';
export type RepeatRule = 'none' | 'weekly' | 'monthly' | 'yearly';
export type CountUnit = 'days' | 'weeksDays' | 'yearsMonthsDays';

/** The number of days before an occurrence at which a reminder fires. */
export type ReminderOffset = 0 | 1 | 3 | 7 | 30;

export interface Recurrence {
  /** The first date. Gregorian in every `calendarSystem`. */
  date: LocalDate;
  repeatRule: RepeatRule;
  calendarSystem: CalendarSystem;
}

/** The fields that decide a D-day's count. A null override selects the default in Settings. */
export interface CountFields extends Recurrence {
  labelStyle: LabelStyle | null;
  countFromOne: boolean | null;
  countUnit: CountUnit;
}

/** The fields that the user edits. */
export interface DDayDraft extends CountFields, PhotoFields {
  title: string;
  note: string;
  /** Ascending, without duplicates. */
  reminderOffsets: ReminderOffset[];
  remindOnMilestones: boolean;
}

/** The table's `sortOrder` column has no field: a list of D-days is always in that order. */
export interface DDay extends DDayDraft {
  id: string;
  sourceEventId: string | null;
  createdAt: string;
  updatedAt: string;
}
