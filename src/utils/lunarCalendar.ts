import { FIRST_LUNAR_YEAR, LUNAR_TABLES } from '../constants/lunarTables';
import type { LunarCalendarSystem } from '../types/date';
import { convertToEpochDay } from './localDate';
import { memoizeByKey } from './memoize';
import { clampNumber } from './number';

const MEAN_LUNAR_MONTH_DAYS = 29.530589;
const LEAP_MONTH_BIT_OFFSET = 16;

export interface LunarCalendarMonth {
  year: number;
  month: number;
  isLeapMonth: boolean;
  startEpochDay: number;
  dayCount: number;
}

/** A decoded lunar table, indexed for constant-time lookup by day and by year. */
export interface LunarCalendar {
  months: LunarCalendarMonth[];
  monthsByYear: Map<number, LunarCalendarMonth[]>;
}

function decodeYear(
  year: number,
  encodedYear: number,
  newYearEpochDay: number,
): LunarCalendarMonth[] {
  const leapMonth = encodedYear >> LEAP_MONTH_BIT_OFFSET;
  const hasLeapMonth = leapMonth !== 0;
  const months: LunarCalendarMonth[] = [];
  let startEpochDay = newYearEpochDay;
  for (let index = 0; index < (hasLeapMonth ? 13 : 12); index += 1) {
    // Leap month N follows regular month N, so its index is N.
    const month = hasLeapMonth && index >= leapMonth ? index : index + 1;
    const isLeapMonth = hasLeapMonth && index === leapMonth;
    const dayCount = 29 + ((encodedYear >> index) & 1);
    months.push({ year, month, isLeapMonth, startEpochDay, dayCount });
    startEpochDay += dayCount;
  }
  return months;
}

function decodeTable(calendarSystem: LunarCalendarSystem): LunarCalendar {
  const { startDate, encodedYears } = LUNAR_TABLES[calendarSystem];
  const calendar: LunarCalendar = { months: [], monthsByYear: new Map() };
  let newYearEpochDay = convertToEpochDay(startDate);
  encodedYears.forEach((encodedYear, yearIndex) => {
    const year = FIRST_LUNAR_YEAR + yearIndex;
    const months = decodeYear(year, encodedYear, newYearEpochDay);
    calendar.months.push(...months);
    calendar.monthsByYear.set(year, months);
    const lastMonth = months[months.length - 1];
    newYearEpochDay = lastMonth.startEpochDay + lastMonth.dayCount;
  });
  return calendar;
}

export const getLunarCalendar = memoizeByKey(decodeTable);

/**
 * Returns the index in `months` of the month that contains `epochDay`. Outside the table, returns
 * the index of the first or last month.
 */
export function findMonthIndex({ months }: LunarCalendar, epochDay: number): number {
  // Month starts stay within two days of the mean, so the estimate is the index or the one after it.
  const estimatedIndex = Math.round((epochDay - months[0].startEpochDay) / MEAN_LUNAR_MONTH_DAYS);
  const index = clampNumber(estimatedIndex, 1, months.length - 1);
  return months[index].startEpochDay <= epochDay ? index : index - 1;
}

export function findMonth(
  { monthsByYear }: LunarCalendar,
  year: number,
  month: number,
  isLeapMonth: boolean,
): LunarCalendarMonth | undefined {
  return monthsByYear
    .get(year)
    ?.find((candidate) => candidate.month === month && candidate.isLeapMonth === isLeapMonth);
}
