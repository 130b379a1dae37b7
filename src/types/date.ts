/** A Gregorian calendar date with no time zone, formatted YYYY-MM-DD. Compares chronologically. */
export type LocalDate = string;

/** A wall-clock time on the 24-hour clock, formatted HH:MM. */
export type LocalTime = string;

export type LunarCalendarSystem = 'chinese' | 'korean' | 'vietnamese';
export type CalendarSystem = 'gregorian' | LunarCalendarSystem;

/** `month` and `day` start at 1. */
export interface DateParts {
  year: number;
  month: number;
  day: number;
}

export interface LunarDate extends DateParts {
  isLeapMonth: boolean;
}
