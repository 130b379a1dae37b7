import type { LocalDate } from '../types/date';
import type { Recurrence } from '../types/dday';
import { createOccurrenceSeries } from './occurrenceSeries';

interface Occurrence {
  index: number;
  date: LocalDate;
}

function findNextOccurrence(recurrence: Recurrence, today: LocalDate): Occurrence {
  if (recurrence.repeatRule === 'none' || recurrence.date >= today) {
    return { index: 0, date: recurrence.date };
  }
  const series = createOccurrenceSeries(recurrence);
  const index = series.getPeriodIndex(today);
  const date = series.getOccurrence(index);
  if (date >= today || index === series.lastIndex) {
    return { index, date };
  }
  return { index: index + 1, date: series.getOccurrence(index + 1) };
}

/**
 * Returns the first occurrence on or after `today`. If there is none, returns the last one, so that
 * the D-day counts up from it: `date` when `repeatRule` is 'none', and the last occurrence in the
 * lunar tables when the clock is set beyond them.
 */
export function getNextOccurrence(recurrence: Recurrence, today: LocalDate): LocalDate {
  return findNextOccurrence(recurrence, today).date;
}

/** Returns the number of weeks, months or years from the first date to the next occurrence. */
export function getOccurrenceNumber(recurrence: Recurrence, today: LocalDate): number {
  return findNextOccurrence(recurrence, today).index;
}

/** Returns the occurrences from `startDate` to `endDate`, both included, in ascending order. */
export function listOccurrences(
  recurrence: Recurrence,
  startDate: LocalDate,
  endDate: LocalDate,
): LocalDate[] {
  if (recurrence.date > endDate) return [];

  const series = createOccurrenceSeries(recurrence);
  const firstIndex = startDate > recurrence.date ? series.getPeriodIndex(startDate) : 0;
  const lastIndex = series.getPeriodIndex(endDate);
  const dates: LocalDate[] = [];
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    const date = series.getOccurrence(index);
    if (date >= startDate && date <= endDate) dates.push(date);
  }
  return dates;
}
