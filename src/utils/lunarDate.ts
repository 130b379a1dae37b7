import { FIRST_LUNAR_YEAR, LAST_LUNAR_YEAR } from '../constants/lunarTables';
import type { LocalDate, LunarCalendarSystem, LunarDate } from '../types/date';
import { convertFromEpochDay, convertToEpochDay } from './localDate';
import { findMonth, findMonthIndex, getLunarCalendar } from './lunarCalendar';

export interface LunarMonth {
  year: number;
  month: number;
  isLeapMonth: boolean;
  startDate: LocalDate;
  dayCount: number;
}

function isDayInMonth(day: number, dayCount: number): boolean {
  return Number.isInteger(day) && day >= 1 && day <= dayCount;
}

/** Throws RangeError if `date` is outside the lunar tables, which cover every supported date. */
export function convertToLunarDate(
  date: LocalDate,
  calendarSystem: LunarCalendarSystem,
): LunarDate {
  const calendar = getLunarCalendar(calendarSystem);
  const epochDay = convertToEpochDay(date);
  const { year, month, isLeapMonth, startEpochDay, dayCount } =
    calendar.months[findMonthIndex(calendar, epochDay)];
  const day = epochDay - startEpochDay + 1;
  if (!isDayInMonth(day, dayCount)) {
    throw new RangeError(
      `date must be in lunar years ${FIRST_LUNAR_YEAR} to ${LAST_LUNAR_YEAR}, received ${date}`,
    );
  }
  return { year, month, isLeapMonth, day };
}

/** Throws RangeError if `lunarDate` does not exist in `calendarSystem`. */
export function convertFromLunarDate(
  lunarDate: LunarDate,
  calendarSystem: LunarCalendarSystem,
): LocalDate {
  const { year, month, isLeapMonth, day } = lunarDate;
  const lunarMonth = findMonth(getLunarCalendar(calendarSystem), year, month, isLeapMonth);
  if (!lunarMonth || !isDayInMonth(day, lunarMonth.dayCount)) {
    throw new RangeError(
      `lunarDate must exist in the ${calendarSystem} table, received ${JSON.stringify(lunarDate)}`,
    );
  }
  return convertFromEpochDay(lunarMonth.startEpochDay + day - 1);
}

/** Returns the 12 or 13 months of `year` in order. Throws RangeError outside the lunar tables. */
export function listLunarMonths(year: number, calendarSystem: LunarCalendarSystem): LunarMonth[] {
  const months = getLunarCalendar(calendarSystem).monthsByYear.get(year);
  if (!months) {
    throw new RangeError(
      `year must be between ${FIRST_LUNAR_YEAR} and ${LAST_LUNAR_YEAR}, received ${year}`,
    );
  }
  return months.map(({ month, isLeapMonth, startEpochDay, dayCount }) => ({
    year,
    month,
    isLeapMonth,
    startDate: convertFromEpochDay(startEpochDay),
    dayCount,
  }));
}
