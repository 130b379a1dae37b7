// The date picker's model. A Gregorian date is a LunarDate whose isLeapMonth is always false.
import { MAX_DATE, MIN_DATE } from '../constants/limits';
import type { CalendarSystem, LocalDate, LunarDate } from '../types/date';
import {
  addMonths,
  countDaysBetween,
  createLocalDate,
  getDateParts,
  isSupportedDate,
} from './localDate';
import {
  convertFromLunarDate,
  convertToLunarDate,
  listLunarMonths,
  type LunarMonth,
} from './lunarDate';
import { createRange } from './number';

export interface PickerSelection {
  /** The selectable months of the selected year. */
  months: LunarMonth[];
  month: LunarMonth;
  day: number;
  date: LocalDate;
}

export function convertToPickerDate(date: LocalDate, calendarSystem: CalendarSystem): LunarDate {
  return calendarSystem === 'gregorian'
    ? { ...getDateParts(date), isLeapMonth: false }
    : convertToLunarDate(date, calendarSystem);
}

export function listPickerYears(calendarSystem: CalendarSystem): number[] {
  return createRange(
    convertToPickerDate(MIN_DATE, calendarSystem).year,
    convertToPickerDate(MAX_DATE, calendarSystem).year,
  );
}

function listGregorianMonths(year: number): LunarMonth[] {
  return createRange(1, 12).map((month) => {
    const startDate = createLocalDate({ year, month, day: 1 });
    const dayCount = countDaysBetween(startDate, addMonths(startDate, 1));
    return { year, month, isLeapMonth: false, startDate, dayCount };
  });
}

function listSelectableMonths(year: number, calendarSystem: CalendarSystem): LunarMonth[] {
  if (calendarSystem === 'gregorian') return listGregorianMonths(year);
  return listLunarMonths(year, calendarSystem)
    .filter((month) => isSupportedDate(month.startDate))
    .map((month) => ({
      ...month,
      dayCount: Math.min(month.dayCount, countDaysBetween(month.startDate, MAX_DATE) + 1),
    }));
}

/** Returns the existing date that is nearest to `requestedDate`, such as 28 February for the 31st. */
export function resolvePickerDate(
  requestedDate: LunarDate,
  calendarSystem: CalendarSystem,
): PickerSelection {
  const months = listSelectableMonths(requestedDate.year, calendarSystem);
  const candidates = months.filter(({ month }) => month === requestedDate.month);
  const month =
    candidates.find(({ isLeapMonth }) => isLeapMonth === requestedDate.isLeapMonth) ??
    candidates[0] ??
    months[0];
  const day = Math.min(requestedDate.day, month.dayCount);
  const date =
    calendarSystem === 'gregorian'
      ? createLocalDate({ ...month, day })
      : convertFromLunarDate({ ...month, day }, calendarSystem);
  return { months, month, day, date };
}
