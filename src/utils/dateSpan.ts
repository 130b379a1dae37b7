import type { LocalDate } from '../types/date';
import { countDaysBetween } from './localDate';
import { createOccurrenceSeries } from './occurrenceSeries';

export interface DateSpan {
  years: number;
  months: number;
  weeks: number;
  days: number;
}

function computeWeeksAndDays(startDate: LocalDate, endDate: LocalDate): DateSpan {
  const dayCount = countDaysBetween(startDate, endDate);
  return { years: 0, months: 0, weeks: Math.floor(dayCount / 7), days: dayCount % 7 };
}

/** A month is complete on each occurrence of a monthly repeat, so 01-31 to 02-28 is one month. */
function computeYearsMonthsAndDays(startDate: LocalDate, endDate: LocalDate): DateSpan {
  const series = createOccurrenceSeries({
    date: startDate,
    repeatRule: 'monthly',
    calendarSystem: 'gregorian',
  });
  const periodIndex = series.getPeriodIndex(endDate);
  const monthCount = series.getOccurrence(periodIndex) <= endDate ? periodIndex : periodIndex - 1;
  return {
    years: Math.floor(monthCount / 12),
    months: monthCount % 12,
    weeks: 0,
    days: countDaysBetween(series.getOccurrence(monthCount), endDate),
  };
}

/**
 * Measures in the Gregorian calendar. `startDate` must not be after `endDate`. The fields that
 * `unit` does not name are 0.
 */
export function computeDateSpan(
  startDate: LocalDate,
  endDate: LocalDate,
  unit: 'weeksDays' | 'yearsMonthsDays',
): DateSpan {
  return unit === 'weeksDays'
    ? computeWeeksAndDays(startDate, endDate)
    : computeYearsMonthsAndDays(startDate, endDate);
}
