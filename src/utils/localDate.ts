import { MAX_DATE, MIN_DATE } from '../constants/limits';
import { DAY_MS, MINUTE_MS } from '../constants/time';
import type { DateParts, LocalDate, LocalTime } from '../types/date';
import type { Clock } from '../types/device';
import { memoizeByKey } from './memoize';

const getDateFormatter = memoizeByKey(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    }),
);

// en-GB formats a time as HH:MM on the 24-hour clock.
const getTimeFormatter = memoizeByKey(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-GB', { timeZone, hour: '2-digit', minute: '2-digit' }),
);

export function getLocalDate(epochMs: number, timeZone: string): LocalDate {
  const [month, day, year] = getDateFormatter(timeZone).format(epochMs).split('/');
  return `${year}-${month}-${day}`;
}

/** Hermes on Android formats the hour after midnight as 24, whatever `hourCycle` requests. */
export function normalizeMidnightHour(timeText: string): string {
  return timeText.replace(/^24/, '00');
}

export function getLocalTime(epochMs: number, timeZone: string): LocalTime {
  const text = normalizeMidnightHour(getTimeFormatter(timeZone).format(epochMs));
  if (!/[ap]m/i.test(text)) return text;
  // iOS applies the user's 12-hour setting when the phone's locale is also en-GB.
  const [hour, minute] = text.split(/\D+/);
  const hourOfDay = (Number(hour) % 12) + (/pm/i.test(text) ? 12 : 0);
  return `${String(hourOfDay).padStart(2, '0')}:${minute}`;
}

/**
 * Returns the instant at which clocks in `timeZone` reach `time` on `date`. A binary search over
 * whole minutes also finds it where a daylight-saving change skips `time`.
 */
export function getZonedInstant(date: LocalDate, time: LocalTime, timeZone: string): number {
  function hasReachedTime(epochMs: number): boolean {
    const localDate = getLocalDate(epochMs, timeZone);
    return localDate === date ? getLocalTime(epochMs, timeZone) >= time : localDate > date;
  }

  // Every UTC offset is less than one day.
  const utcEpochMs = Date.parse(`${date}T${time}Z`);
  let lowerMinute = (utcEpochMs - DAY_MS) / MINUTE_MS;
  let upperMinute = (utcEpochMs + DAY_MS) / MINUTE_MS;
  while (upperMinute - lowerMinute > 1) {
    const middleMinute = Math.floor((lowerMinute + upperMinute) / 2);
    if (hasReachedTime(middleMinute * MINUTE_MS)) {
      upperMinute = middleMinute;
    } else {
      lowerMinute = middleMinute;
    }
  }
  return upperMinute * MINUTE_MS;
}

/** Returns the first instant of the next local date. */
export function getNextMidnight(epochMs: number, timeZone: string): number {
  return getZonedInstant(addDays(getLocalDate(epochMs, timeZone), 1), '00:00', timeZone);
}

export function getToday(clock: Clock): LocalDate {
  return getLocalDate(clock.getEpochMs(), clock.getTimeZone());
}

/** Returns the current instant as an ISO string. */
export function getTimestamp(clock: Clock): string {
  return new Date(clock.getEpochMs()).toISOString();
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
  const { year, month, day } = getDateParts(date);
  return createLocalDate({ year, month: month + monthCount, day });
}

export function getDateParts(date: LocalDate): DateParts {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

/** Clamps `day` to the length of the month. A `month` outside 1 to 12 carries into the year. */
export function createLocalDate({ year, month, day }: DateParts): LocalDate {
  // Day 0 of the next month is the last day of this one.
  const epochMs = Math.min(Date.UTC(year, month - 1, day), Date.UTC(year, month, 0));
  return convertFromEpochDay(epochMs / DAY_MS);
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

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}
