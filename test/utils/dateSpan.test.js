import * as fc from 'fast-check';

import { computeDateSpan } from '../../src/utils/dateSpan';
import { addDays, countDaysBetween } from '../../src/utils/localDate';
import { firstDateArbitrary, scanOccurrences } from '../support/recurrenceReference';

const dateRangeArbitrary = fc
  .tuple(firstDateArbitrary, fc.nat(1500))
  .map(([startDate, dayCount]) => ({ startDate, endDate: addDays(startDate, dayCount) }));

function scanCompletedPeriods({ startDate, endDate }, repeatRule) {
  const dates = scanOccurrences(
    { date: startDate, repeatRule, calendarSystem: 'gregorian' },
    endDate,
  );
  return {
    periodCount: dates.length - 1,
    remainingDayCount: countDaysBetween(dates.at(-1), endDate),
  };
}

describe('computeDateSpan with unit weeksDays', () => {
  it.each([
    ['2027-01-07', '2027-01-07', 0, 0],
    ['2027-01-01', '2027-01-07', 0, 6],
    ['2026-12-31', '2027-01-07', 1, 0],
    ['2025-11-07', '2027-01-07', 60, 6],
  ])('measures %s to %s as %i weeks and %i days', (startDate, endDate, weeks, days) => {
    expect(computeDateSpan(startDate, endDate, 'weeksDays')).toEqual({
      years: 0,
      months: 0,
      weeks,
      days,
    });
  });

  it('completes a week on each occurrence of a weekly repeat', () => {
    fc.assert(
      fc.property(dateRangeArbitrary, (range) => {
        const { periodCount, remainingDayCount } = scanCompletedPeriods(range, 'weekly');

        expect(computeDateSpan(range.startDate, range.endDate, 'weeksDays')).toEqual({
          years: 0,
          months: 0,
          weeks: periodCount,
          days: remainingDayCount,
        });
      }),
    );
  });
});

describe('computeDateSpan with unit yearsMonthsDays', () => {
  it.each([
    ['2027-01-07', '2027-01-07', 0, 0, 0],
    ['2025-11-07', '2027-01-07', 1, 2, 0],
    ['2026-01-08', '2027-01-07', 0, 11, 30],
    ['2024-02-29', '2025-02-28', 1, 0, 0],
    ['2024-02-29', '2028-02-28', 3, 11, 30],
    ['2027-01-31', '2027-02-27', 0, 0, 27],
    ['2027-01-31', '2027-02-28', 0, 1, 0],
    ['2027-01-31', '2027-03-01', 0, 1, 1],
    ['2027-01-31', '2027-03-30', 0, 1, 30],
    ['1900-01-01', '2100-12-31', 200, 11, 30],
  ])(
    'measures %s to %s as %i years, %i months and %i days',
    (startDate, endDate, years, months, days) => {
      expect(computeDateSpan(startDate, endDate, 'yearsMonthsDays')).toEqual({
        years,
        months,
        weeks: 0,
        days,
      });
    },
  );

  it('completes a year or a month on each occurrence of the matching repeat', () => {
    fc.assert(
      fc.property(dateRangeArbitrary, (range) => {
        const yearly = scanCompletedPeriods(range, 'yearly');
        const monthly = scanCompletedPeriods(range, 'monthly');

        expect(computeDateSpan(range.startDate, range.endDate, 'yearsMonthsDays')).toEqual({
          years: yearly.periodCount,
          months: monthly.periodCount - yearly.periodCount * 12,
          weeks: 0,
          days: monthly.remainingDayCount,
        });
      }),
    );
  });
});
