import { CalendarDate, parseDate } from '@internationalized/date';

import { MAX_DATE, MIN_DATE } from '../constants/limits';
import type { DateParts, LocalDate } from '../types/date';
import { memoizeByKey } from './memoize';

const MINUTE_MS = 60_000;
const MINUTES_PER_DAY = 24 * 60;
const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;

const getZonedFormatter = memoizeByKey(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    }),
);

export function getLocalDate(epochMs: number, timeZone: string): LocalDate {
  const [month, day, year] = getZonedFormatter(timeZone).format(epochMs).split('/');
  return `${year}-${month}-${day}`;
}

/**
 * Returns the first instant of the next local date. A binary search over whole minutes finds it on
 * 23-hour and 25-hour days too, and where a daylight-saving change skips 00:00.
 */
export function getNextMidnight(epochMs: number, timeZone: string): number {
  const today = getLocalDate(epochMs, timeZone);
  let lowerMinute = Math.floor(epochMs / MINUTE_MS);
  let upperMinute = lowerMinute + 2 * MINUTES_PER_DAY;
  while (upperMinute - lowerMinute > 1) {
    const middleMinute = Math.floor((lowerMinute + upperMinute) / 2);
    if (getLocalDate(middleMinute * MINUTE_MS, timeZone) > today) {
      upperMinute = middleMinute;
    } else {
      lowerMinute = middleMinute;
    }
  }
  return upperMinute * MINUTE_MS;
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function convertToEpochDay(date: LocalDate): number {
  // ECMAScript parses a date-only ISO string as UTC midnight.
  return Date.parse(date) / DAY_MS;
}

export function convertFromEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `endDate` is earlier than `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return convertToEpochDay(endDate) - convertToEpochDay(startDate);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return convertFromEpochDay(convertToEpochDay(date) + dayCount);
}

/** Clamps the day to the length of the resulting month. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return parseDate(date).add({ months: monthCount }).toString();
}

export function getDateParts(date: LocalDate): DateParts {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

/** Clamps `day` to the length of the month. */
export function createLocalDate({ year, month, day }: DateParts): LocalDate {
  return new CalendarDate(year, month, day).toString();
}

/** Whether `text` is a YYYY-MM-DD date that exists and is within the supported years. */
export function isSupportedDate(text: string): boolean {
  return (
    /^\d{4}-\d{2}-\d{2}$/.test(text) &&
    text >= MIN_DATE &&
    text <= MAX_DATE &&
    createLocalDate(getDateParts(text)) === text
  );
}

export function clampToSupportedDates(date: LocalDate): LocalDate {
  if (date < MIN_DATE) return MIN_DATE;
  return date > MAX_DATE ? MAX_DATE : date;
}
