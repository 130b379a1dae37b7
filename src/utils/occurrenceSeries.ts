import { LAST_LUNAR_YEAR } from '../constants/lunarTables';
import type { LocalDate, LunarCalendarSystem } from '../types/date';
import type { Recurrence } from '../types/dday';
import { convertFromEpochDay, convertToEpochDay, createLocalDate, getDateParts } from './localDate';
import {
  findMonth,
  findMonthIndex,
  getLunarCalendar,
  type LunarCalendarMonth,
} from './lunarCalendar';
import { convertToLunarDate } from './lunarDate';

/**
 * Constant-time access to the occurrences of a recurrence. Each period (week, month or year) holds
 * exactly one occurrence, and index 0 is the first date.
 */
export interface OccurrenceSeries {
  lastIndex: number;
  /** `index` must be between 0 and `lastIndex`. */
  getOccurrence: (index: number) => LocalDate;
  /**
   * Returns the index of the period that contains `date`, at most `lastIndex`. `date` must not be
   * before the first date.
   */
  getPeriodIndex: (date: LocalDate) => number;
}

function createSingleDateSeries(firstDate: LocalDate): OccurrenceSeries {
  return { lastIndex: 0, getOccurrence: () => firstDate, getPeriodIndex: () => 0 };
}

function createWeeklySeries(firstDate: LocalDate): OccurrenceSeries {
  const firstEpochDay = convertToEpochDay(firstDate);
  return {
    lastIndex: Infinity,
    getOccurrence: (index) => convertFromEpochDay(firstEpochDay + index * 7),
    getPeriodIndex: (date) => Math.floor((convertToEpochDay(date) - firstEpochDay) / 7),
  };
}

function createGregorianSeries(firstDate: LocalDate, monthsPerPeriod: number): OccurrenceSeries {
  const first = getDateParts(firstDate);
  return {
    lastIndex: Infinity,
    getOccurrence: (index) =>
      createLocalDate({ ...first, month: first.month + index * monthsPerPeriod }),
    getPeriodIndex: (date) => {
      const { year, month } = getDateParts(date);
      return Math.floor(((year - first.year) * 12 + month - first.month) / monthsPerPeriod);
    },
  };
}

/** Clamps `day` to the length of the month. */
function getDateInLunarMonth(
  { startEpochDay, dayCount }: LunarCalendarMonth,
  day: number,
): LocalDate {
  return convertFromEpochDay(startEpochDay + Math.min(day, dayCount) - 1);
}

function createLunarMonthlySeries(
  firstDate: LocalDate,
  calendarSystem: LunarCalendarSystem,
): OccurrenceSeries {
  const calendar = getLunarCalendar(calendarSystem);
  const firstEpochDay = convertToEpochDay(firstDate);
  const firstMonthIndex = findMonthIndex(calendar, firstEpochDay);
  const day = firstEpochDay - calendar.months[firstMonthIndex].startEpochDay + 1;
  return {
    lastIndex: calendar.months.length - 1 - firstMonthIndex,
    getOccurrence: (index) => getDateInLunarMonth(calendar.months[firstMonthIndex + index], day),
    getPeriodIndex: (date) => findMonthIndex(calendar, convertToEpochDay(date)) - firstMonthIndex,
  };
}

function createLunarYearlySeries(
  firstDate: LocalDate,
  calendarSystem: LunarCalendarSystem,
): OccurrenceSeries {
  const calendar = getLunarCalendar(calendarSystem);
  const {
    year: firstYear,
    month,
    isLeapMonth,
    day,
  } = convertToLunarDate(firstDate, calendarSystem);
  return {
    lastIndex: LAST_LUNAR_YEAR - firstYear,
    getOccurrence: (index) => {
      const year = firstYear + index;
      // A year without this leap month uses the regular month, which every year has.
      const lunarMonth =
        findMonth(calendar, year, month, isLeapMonth) ?? findMonth(calendar, year, month, false)!;
      return getDateInLunarMonth(lunarMonth, day);
    },
    getPeriodIndex: (date) =>
      calendar.months[findMonthIndex(calendar, convertToEpochDay(date))].year - firstYear,
  };
}

export function createOccurrenceSeries({
  date,
  repeatRule,
  calendarSystem,
}: Recurrence): OccurrenceSeries {
  switch (repeatRule) {
    case 'none':
      return createSingleDateSeries(date);
    case 'weekly':
      return createWeeklySeries(date);
    case 'monthly':
      return calendarSystem === 'gregorian'
        ? createGregorianSeries(date, 1)
        : createLunarMonthlySeries(date, calendarSystem);
    case 'yearly':
      return calendarSystem === 'gregorian'
        ? createGregorianSeries(date, 12)
        : createLunarYearlySeries(date, calendarSystem);
  }
}
