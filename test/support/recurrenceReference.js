import * as fc from 'fast-check';

import { MAX_DATE, MAX_YEAR, MIN_DATE, MIN_YEAR } from '../../src/constants/limits';
import {
  addDays,
  countDaysBetween,
  createLocalDate,
  getDateParts,
} from '../../src/utils/localDate';
import { convertToLunarDate, listLunarMonths } from '../../src/utils/lunarDate';
import { createRange } from '../../src/utils/number';

const leapMonthStartDates = createRange(MIN_YEAR, MAX_YEAR)
  .flatMap((year) => listLunarMonths(year, 'chinese'))
  .filter(({ isLeapMonth }) => isLeapMonth)
  .map(({ startDate }) => startDate);

/** Supported dates, weighted toward month ends, leap days and lunar leap months. */
export const firstDateArbitrary = fc.oneof(
  fc.nat(countDaysBetween(MIN_DATE, MAX_DATE)).map((dayCount) => addDays(MIN_DATE, dayCount)),
  fc
    .record({
      year: fc.integer({ min: MIN_YEAR, max: MAX_YEAR }),
      month: fc.integer({ min: 1, max: 12 }),
      day: fc.integer({ min: 28, max: 31 }),
    })
    .map(createLocalDate),
  fc.constantFrom('1904-02-29', '2000-02-29', '2096-02-29'),
  fc
    .tuple(fc.constantFrom(...leapMonthStartDates), fc.nat(29))
    .map(([startDate, dayCount]) => addDays(startDate, dayCount)),
);

export const calendarSystemArbitrary = fc.constantFrom(
  'gregorian',
  'chinese',
  'korean',
  'vietnamese',
);

function getCalendarParts(date, calendarSystem) {
  return calendarSystem === 'gregorian'
    ? { ...getDateParts(date), isLeapMonth: false }
    : convertToLunarDate(date, calendarSystem);
}

function hasLeapMonth({ year, month }, calendarSystem) {
  return listLunarMonths(year, calendarSystem).some(
    (lunarMonth) => lunarMonth.isLeapMonth && lunarMonth.month === month,
  );
}

/** The repeat rules as a predicate on one date, with none of the app's index arithmetic. */
export function isOccurrence({ date, repeatRule, calendarSystem }, candidateDate) {
  if (candidateDate <= date || repeatRule === 'none') return candidateDate === date;
  if (repeatRule === 'weekly') {
    return new Date(candidateDate).getUTCDay() === new Date(date).getUTCDay();
  }

  const first = getCalendarParts(date, calendarSystem);
  const candidate = getCalendarParts(candidateDate, calendarSystem);
  const isMonthEnd = getCalendarParts(addDays(candidateDate, 1), calendarSystem).day === 1;
  if (candidate.day !== first.day && !(isMonthEnd && candidate.day < first.day)) return false;
  if (repeatRule === 'monthly') return true;

  const expectsLeapMonth = first.isLeapMonth && hasLeapMonth(candidate, calendarSystem);
  return candidate.month === first.month && candidate.isLeapMonth === expectsLeapMonth;
}

/** Tests every day from the first date to `endDate`. */
export function scanOccurrences(recurrence, endDate) {
  const dates = [];
  for (let date = recurrence.date; date <= endDate; date = addDays(date, 1)) {
    if (isOccurrence(recurrence, date)) dates.push(date);
  }
  return dates;
}
