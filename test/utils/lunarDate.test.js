import KoreanLunarCalendar from 'korean-lunar-calendar';
import { LunarYear, Solar } from 'lunar-typescript';

import { MAX_DATE, MAX_YEAR, MIN_DATE, MIN_YEAR } from '../../src/constants/limits';
import { FIRST_LUNAR_YEAR, LAST_LUNAR_YEAR } from '../../src/constants/lunarTables';
import { addDays, createLocalDate } from '../../src/utils/localDate';
import {
  convertFromLunarDate,
  convertToLunarDate,
  listLunarMonths,
} from '../../src/utils/lunarDate';
import { createRange } from '../../src/utils/number';

const LUNAR_CALENDAR_SYSTEMS = ['chinese', 'korean', 'vietnamese'];

function buildLunarDate(year, month, day, isLeapMonth = false) {
  return { year, month, isLeapMonth, day };
}

function listMonthStarts(years, calendarSystem) {
  return years
    .flatMap((year) => listLunarMonths(year, calendarSystem))
    .map(({ year, month, isLeapMonth, startDate }) => ({ year, month, isLeapMonth, startDate }));
}

function listChineseOracleMonthStarts(year) {
  return LunarYear.fromYear(year)
    .getMonthsInYear()
    .map((lunarMonth) => ({
      year,
      month: Math.abs(lunarMonth.getMonth()),
      isLeapMonth: lunarMonth.isLeap(),
      startDate: Solar.fromJulianDay(lunarMonth.getFirstJulianDay()).toYmd(),
    }));
}

function listKoreanOracleMonthStarts(year) {
  const oracle = new KoreanLunarCalendar();
  return createRange(1, 12).flatMap((month) =>
    [false, true].flatMap((isLeapMonth) =>
      // setLunarDate returns false for a month that does not exist or is outside the oracle's range.
      oracle.setLunarDate(year, month, 1, isLeapMonth)
        ? [{ year, month, isLeapMonth, startDate: createLocalDate(oracle.getSolarCalendar()) }]
        : [],
    ),
  );
}

describe('listLunarMonths', () => {
  it('matches lunar-typescript on every Chinese month start except 2057-09-28', () => {
    const years = createRange(MIN_YEAR - 1, MAX_YEAR);
    const expectedMonthStarts = years
      .flatMap(listChineseOracleMonthStarts)
      .map((month) =>
        month.startDate === '2057-09-29' ? { ...month, startDate: '2057-09-28' } : month,
      );

    expect(listMonthStarts(years, 'chinese')).toEqual(expectedMonthStarts);
  });

  it('matches korean-lunar-calendar on every Korean month start to 2050', () => {
    const years = createRange(MIN_YEAR - 1, 2050);
    const monthStarts = listMonthStarts(years, 'korean').filter(
      ({ startDate }) => startDate <= '2050-12-31',
    );

    expect(monthStarts).toEqual(years.flatMap(listKoreanOracleMonthStarts));
  });

  it('lists a leap month after the regular month of the same number', () => {
    expect(listLunarMonths(2025, 'chinese').slice(5, 8)).toEqual([
      { year: 2025, month: 6, isLeapMonth: false, startDate: '2025-06-25', dayCount: 30 },
      { year: 2025, month: 6, isLeapMonth: true, startDate: '2025-07-25', dayCount: 29 },
      { year: 2025, month: 7, isLeapMonth: false, startDate: '2025-08-23', dayCount: 30 },
    ]);
  });

  it.each(LUNAR_CALENDAR_SYSTEMS)(
    'starts every %s year between 01-21 and 02-20',
    (calendarSystem) => {
      const outOfRangeDates = createRange(FIRST_LUNAR_YEAR, LAST_LUNAR_YEAR).flatMap((year) => {
        const [{ startDate }] = listLunarMonths(year, calendarSystem);
        return startDate >= `${year}-01-21` && startDate <= `${year}-02-20` ? [] : [startDate];
      });

      expect(outOfRangeDates).toEqual([]);
    },
  );

  it('returns the Chinese months for Vietnam from 1929 to 1966, when both use UTC+8', () => {
    const years = createRange(1929, 1966);

    expect(listMonthStarts(years, 'vietnamese')).toEqual(listMonthStarts(years, 'chinese'));
  });

  it.each([FIRST_LUNAR_YEAR - 1, LAST_LUNAR_YEAR + 1])('throws RangeError for year %i', (year) => {
    expect(() => listLunarMonths(year, 'chinese')).toThrow(RangeError);
  });
});

describe('convertToLunarDate', () => {
  it.each([
    ['1900-01-01', buildLunarDate(1899, 12, 1)],
    ['2024-02-09', buildLunarDate(2023, 12, 30)],
    ['2025-07-29', buildLunarDate(2025, 6, 5, true)],
    ['2026-01-28', buildLunarDate(2025, 12, 10)],
    ['2033-12-22', buildLunarDate(2033, 11, 1, true)],
    ['2100-12-31', buildLunarDate(2100, 12, 1)],
  ])('converts %s to Chinese %j', (date, expectedLunarDate) => {
    expect(convertToLunarDate(date, 'chinese')).toEqual(expectedLunarDate);
  });

  it.each([
    ['chinese', '1906-04-24'],
    ['chinese', '2057-09-28'],
    ['chinese', '2097-08-07'],
    ['korean', '2097-01-13'],
  ])('starts a %s month on %s, as published tables do', (calendarSystem, date) => {
    expect(convertToLunarDate(date, calendarSystem).day).toBe(1);
  });

  it('throws RangeError for the day before the table starts', () => {
    const [{ startDate }] = listLunarMonths(FIRST_LUNAR_YEAR, 'korean');

    expect(() => convertToLunarDate(addDays(startDate, -1), 'korean')).toThrow(RangeError);
  });

  it('throws RangeError for the day after the table ends', () => {
    const { startDate, dayCount } = listLunarMonths(LAST_LUNAR_YEAR, 'korean').at(-1);

    expect(() => convertToLunarDate(addDays(startDate, dayCount), 'korean')).toThrow(RangeError);
  });
});

describe('convertFromLunarDate', () => {
  it.each(LUNAR_CALENDAR_SYSTEMS)(
    'round-trips every supported date in the %s calendar',
    (calendarSystem) => {
      const mismatchedDates = [];
      for (let date = MIN_DATE; date <= MAX_DATE; date = addDays(date, 1)) {
        const lunarDate = convertToLunarDate(date, calendarSystem);
        if (convertFromLunarDate(lunarDate, calendarSystem) !== date) mismatchedDates.push(date);
      }

      expect(mismatchedDates).toEqual([]);
    },
  );

  it.each([
    ['chinese', 2027, '2027-02-06'],
    ['korean', 2027, '2027-02-07'],
    ['vietnamese', 1985, '1985-01-21'],
    ['vietnamese', 2007, '2007-02-17'],
    ['vietnamese', 2030, '2030-02-02'],
  ])('converts %s New Year %i to %s', (calendarSystem, year, expectedDate) => {
    expect(convertFromLunarDate(buildLunarDate(year, 1, 1), calendarSystem)).toBe(expectedDate);
  });

  it.each([
    ['day 30 of a 29-day month', buildLunarDate(2025, 6, 30, true)],
    ['a leap month in a year without one', buildLunarDate(2026, 6, 1, true)],
    ["a leap month other than the year's", buildLunarDate(2025, 5, 1, true)],
    ['day 0', buildLunarDate(2025, 6, 0)],
    ['a fractional day', buildLunarDate(2025, 6, 1.5)],
    ['month 13', buildLunarDate(2025, 13, 1)],
    ['a year outside the table', buildLunarDate(FIRST_LUNAR_YEAR - 1, 1, 1)],
  ])('throws RangeError for %s', (_, lunarDate) => {
    expect(() => convertFromLunarDate(lunarDate, 'chinese')).toThrow(RangeError);
  });
});
