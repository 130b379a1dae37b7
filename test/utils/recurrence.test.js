import * as fc from 'fast-check';

import { MAX_DATE } from '../../src/constants/limits';
import { LAST_LUNAR_YEAR } from '../../src/constants/lunarTables';
import { computeDayCount } from '../../src/utils/dayCount';
import { addDays, clampToSupportedDates } from '../../src/utils/localDate';
import { listLunarMonths } from '../../src/utils/lunarDate';
import {
  getNextOccurrence,
  getOccurrenceNumber,
  listOccurrences,
} from '../../src/utils/recurrence';
import {
  calendarSystemArbitrary,
  firstDateArbitrary,
  isOccurrence,
  scanOccurrences,
} from '../support/recurrenceReference';

const MAX_YEAR_DAY_COUNT = 385;

const recurrenceArbitrary = fc.record({
  date: firstDateArbitrary,
  repeatRule: fc.constantFrom('weekly', 'monthly', 'yearly'),
  calendarSystem: calendarSystemArbitrary,
});
const dayOffsetArbitrary = fc.integer({ min: -60, max: 1500 });

function buildRecurrence(date, repeatRule, calendarSystem = 'gregorian') {
  return { date, repeatRule, calendarSystem };
}

function scanNextOccurrence(recurrence, today) {
  const dates = scanOccurrences(recurrence, addDays(today, MAX_YEAR_DAY_COUNT));
  const index = dates.findIndex((date) => date >= today);
  return { index, date: dates[index] };
}

describe('getNextOccurrence', () => {
  it('returns a past date when repeatRule is none', () => {
    expect(getNextOccurrence(buildRecurrence('2020-05-05', 'none'), '2027-01-07')).toBe(
      '2020-05-05',
    );
  });

  it.each(['weekly', 'monthly', 'yearly'])(
    'returns a future first date for a %s repeat',
    (repeatRule) => {
      expect(getNextOccurrence(buildRecurrence('2030-05-05', repeatRule), '2027-01-07')).toBe(
        '2030-05-05',
      );
    },
  );

  describe.each([
    [
      'stays on an occurrence until its day ends',
      'gregorian',
      [
        ['2026-12-31', 'weekly', '2027-01-07', '2027-01-07'],
        ['2026-11-07', 'monthly', '2027-01-07', '2027-01-07'],
        ['1900-01-07', 'yearly', '2027-01-07', '2027-01-07'],
      ],
    ],
    [
      'advances on the day after an occurrence',
      'gregorian',
      [
        ['2026-12-31', 'weekly', '2027-01-08', '2027-01-14'],
        ['2026-11-07', 'monthly', '2027-01-08', '2027-02-07'],
        ['1900-01-07', 'yearly', '2027-01-08', '2028-01-07'],
      ],
    ],
    [
      'clamps 02-29 in common years only',
      'gregorian',
      [
        ['2024-02-29', 'yearly', '2027-01-07', '2027-02-28'],
        ['2024-02-29', 'yearly', '2027-03-01', '2028-02-29'],
        ['2024-02-29', 'yearly', '2100-01-01', '2100-02-28'],
      ],
    ],
    [
      'clamps day 31 in shorter months only',
      'gregorian',
      [
        ['2026-01-31', 'monthly', '2027-02-01', '2027-02-28'],
        ['2026-01-31', 'monthly', '2027-03-01', '2027-03-31'],
      ],
    ],
    [
      'uses a lunar year that started in the previous Gregorian year',
      'chinese',
      [['2026-01-28', 'yearly', '2027-01-07', '2027-01-17']],
    ],
    [
      'replaces a leap month with the regular month only in years without it',
      'chinese',
      [
        ['2025-07-29', 'yearly', '2027-01-07', '2027-07-08'],
        ['2025-07-29', 'yearly', '2036-01-01', '2036-07-27'],
      ],
    ],
    [
      'does not repeat a regular month in its leap month',
      'chinese',
      [
        ['2024-07-10', 'yearly', '2025-06-29', '2025-06-29'],
        ['2024-07-10', 'yearly', '2025-06-30', '2026-07-18'],
      ],
    ],
    [
      'clamps lunar day 30 in 29-day months only',
      'chinese',
      [
        ['2024-02-09', 'yearly', '2027-01-07', '2027-02-05'],
        ['2024-02-09', 'yearly', '2030-01-07', '2030-02-02'],
      ],
    ],
  ])('%s', (_, calendarSystem, cases) => {
    it.each(cases)('date %s, %s, today %s: %s', (date, repeatRule, today, expectedDate) => {
      expect(getNextOccurrence({ date, repeatRule, calendarSystem }, today)).toBe(expectedDate);
    });
  });

  it.each([
    ['chinese', '2027-02-06'],
    ['korean', '2027-02-07'],
    ['vietnamese', '2027-02-06'],
  ])('repeats %s New Year on %s', (calendarSystem, expectedDate) => {
    const recurrence = buildRecurrence('2026-02-17', 'yearly', calendarSystem);

    expect(getNextOccurrence(recurrence, '2027-01-07')).toBe(expectedDate);
  });

  it('gives D-266 on Day 100 of a yearly repeat that counts from 1', () => {
    const today = '2026-06-08';
    const date = getNextOccurrence(buildRecurrence('2026-03-01', 'yearly'), today);

    expect(computeDayCount({ date, today, labelStyle: 'dday', countFromOne: true })).toEqual({
      labelKey: 'dMinus',
      dayCount: 266,
    });
  });

  it('returns the first date when today is before the lunar table', () => {
    const recurrence = buildRecurrence('1900-01-01', 'yearly', 'korean');

    expect(getNextOccurrence(recurrence, '1800-01-01')).toBe('1900-01-01');
  });

  it.each([
    ['yearly', 0],
    ['monthly', -1],
  ])(
    'returns the last %s occurrence when today is after the lunar table',
    (repeatRule, monthIndex) => {
      const recurrence = buildRecurrence('2026-02-17', repeatRule, 'korean');
      const expectedDate = listLunarMonths(LAST_LUNAR_YEAR, 'korean').at(monthIndex).startDate;

      expect(getNextOccurrence(recurrence, '2200-01-01')).toBe(expectedDate);
    },
  );

  it('matches a day-by-day scan from MAX_DATE for a first date of any age', () => {
    fc.assert(
      fc.property(recurrenceArbitrary, (recurrence) => {
        let expectedDate = MAX_DATE;
        while (!isOccurrence(recurrence, expectedDate)) expectedDate = addDays(expectedDate, 1);

        expect(getNextOccurrence(recurrence, MAX_DATE)).toBe(expectedDate);
      }),
      { numRuns: 500 },
    );
  });

  it('matches a day-by-day scan from the first date', () => {
    fc.assert(
      fc.property(recurrenceArbitrary, dayOffsetArbitrary, (recurrence, dayOffset) => {
        const today = clampToSupportedDates(addDays(recurrence.date, dayOffset));

        expect(getNextOccurrence(recurrence, today)).toBe(
          scanNextOccurrence(recurrence, today).date,
        );
      }),
      { numRuns: 300 },
    );
  });
});

describe('getOccurrenceNumber', () => {
  it.each([
    [0, '2020-05-05', 'none', 'gregorian'],
    [0, '2030-05-05', 'yearly', 'gregorian'],
    [0, '2027-01-07', 'yearly', 'gregorian'],
    [1, '2027-01-06', 'yearly', 'gregorian'],
    [127, '1900-01-07', 'yearly', 'gregorian'],
    [3, '2026-10-31', 'monthly', 'gregorian'],
    [3, '2026-12-17', 'weekly', 'gregorian'],
    [127, '1900-01-01', 'yearly', 'chinese'],
    [24, '2025-01-29', 'monthly', 'chinese'],
  ])(
    'returns %i on 2027-01-07 for date %s, %s, %s',
    (expectedNumber, date, repeatRule, calendarSystem) => {
      expect(getOccurrenceNumber({ date, repeatRule, calendarSystem }, '2027-01-07')).toBe(
        expectedNumber,
      );
    },
  );

  it('matches a day-by-day scan from the first date', () => {
    fc.assert(
      fc.property(recurrenceArbitrary, dayOffsetArbitrary, (recurrence, dayOffset) => {
        const today = clampToSupportedDates(addDays(recurrence.date, dayOffset));

        expect(getOccurrenceNumber(recurrence, today)).toBe(
          scanNextOccurrence(recurrence, today).index,
        );
      }),
    );
  });
});

describe('listOccurrences', () => {
  it.each([
    ['2026-12-31', []],
    ['2027-01-01', ['2027-01-01']],
    ['2027-01-31', ['2027-01-31']],
    ['2027-02-01', []],
  ])('lists date %s as %j in January 2027 when repeatRule is none', (date, expectedDates) => {
    expect(listOccurrences(buildRecurrence(date, 'none'), '2027-01-01', '2027-01-31')).toEqual(
      expectedDates,
    );
  });

  it('includes occurrences on startDate and endDate', () => {
    const dates = listOccurrences(
      buildRecurrence('1900-01-04', 'weekly'),
      '2027-01-07',
      '2027-01-21',
    );

    expect(dates).toEqual(['2027-01-07', '2027-01-14', '2027-01-21']);
  });

  it('lists nothing before the first date', () => {
    const dates = listOccurrences(
      buildRecurrence('2027-01-21', 'weekly'),
      '2027-01-01',
      '2027-01-31',
    );

    expect(dates).toEqual(['2027-01-21', '2027-01-28']);
  });

  it('includes a leap month in a lunar monthly repeat', () => {
    const recurrence = buildRecurrence('2025-06-29', 'monthly', 'chinese');

    expect(listOccurrences(recurrence, '2025-06-01', '2025-08-31')).toEqual([
      '2025-06-29',
      '2025-07-29',
      '2025-08-27',
    ]);
  });

  it('lists nothing when startDate is after endDate', () => {
    const recurrence = buildRecurrence('2026-01-01', 'weekly');

    expect(listOccurrences(recurrence, '2027-01-31', '2027-01-01')).toEqual([]);
  });

  it.each(['monthly', 'yearly'])('lists no %s occurrence after the lunar table', (repeatRule) => {
    const recurrence = buildRecurrence('2026-02-17', repeatRule, 'vietnamese');

    expect(listOccurrences(recurrence, '2200-01-01', '2201-12-31')).toEqual([]);
  });

  it('matches a day-by-day scan from the first date', () => {
    fc.assert(
      fc.property(
        recurrenceArbitrary,
        dayOffsetArbitrary,
        fc.nat(800),
        (recurrence, dayOffset, dayCount) => {
          const startDate = clampToSupportedDates(addDays(recurrence.date, dayOffset));
          const endDate = addDays(startDate, dayCount);
          const expectedDates = scanOccurrences(recurrence, endDate).filter(
            (date) => date >= startDate,
          );

          expect(listOccurrences(recurrence, startDate, endDate)).toEqual(expectedDates);
        },
      ),
      { numRuns: 300 },
    );
  });
});
