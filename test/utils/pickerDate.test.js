import * as fc from 'fast-check';

import { addDays, isSupportedDate } from '../../src/utils/localDate';
import {
  convertToPickerDate,
  listPickerYears,
  resolvePickerDate,
} from '../../src/utils/pickerDate';

describe.each([
  ['gregorian', 1900],
  ['chinese', 1899],
  ['korean', 1899],
  ['vietnamese', 1899],
])('the %s picker', (calendarSystem, firstYear) => {
  function resolveDate(year, month, day) {
    return resolvePickerDate({ year, month, day, isLeapMonth: false }, calendarSystem).date;
  }

  test(`lists the years from ${firstYear} to 2100`, () => {
    const years = listPickerYears(calendarSystem);

    expect([years[0], years.at(-1)]).toEqual([firstYear, 2100]);
  });

  test('resolves the lowest wheel values to 1900-01-01 and the highest to 2100-12-31', () => {
    expect(resolveDate(firstYear, 1, 1)).toBe('1900-01-01');
    expect(resolveDate(2100, 12, 31)).toBe('2100-12-31');
  });

  test('resolves the wheel values of a supported date to that date', () => {
    fc.assert(
      fc.property(fc.nat(73_413), (dayOffset) => {
        const date = addDays('1900-01-01', dayOffset);
        const pickerDate = convertToPickerDate(date, calendarSystem);

        expect(resolvePickerDate(pickerDate, calendarSystem).date).toBe(date);
      }),
      { examples: [[0], [73_413]] },
    );
  });

  test('resolves any wheel values to a supported date that matches the selected rows', () => {
    const requestArbitrary = fc.record({
      year: fc.oneof(fc.constantFrom(firstYear, 2100), fc.integer({ min: 1900, max: 2100 })),
      month: fc.integer({ min: 1, max: 12 }),
      isLeapMonth: fc.boolean(),
      day: fc.integer({ min: 1, max: 31 }),
    });
    fc.assert(
      fc.property(requestArbitrary, (requestedDate) => {
        const { month, day, date } = resolvePickerDate(requestedDate, calendarSystem);

        expect(isSupportedDate(date)).toBe(true);
        expect({ ...month, day }).toMatchObject(convertToPickerDate(date, calendarSystem));
      }),
    );
  });
});

test.each([
  ['31 February', 'gregorian', [2027, 2, false, 31], '2027-02-28'],
  ['31 February of a leap year', 'gregorian', [2028, 2, false, 31], '2028-02-29'],
  ['an existing leap month', 'chinese', [2025, 6, true, 5], '2025-07-29'],
  ['the month before a leap month', 'chinese', [2025, 6, false, 5], '2025-06-29'],
  ['an absent leap month', 'chinese', [2027, 6, true, 5], '2027-07-08'],
  ['day 30 of a 29-day month', 'chinese', [2026, 12, false, 30], '2027-02-05'],
  ['New Year', 'korean', [2027, 1, false, 1], '2027-02-07'],
  ['New Year', 'vietnamese', [2030, 1, false, 1], '2030-02-02'],
])(
  'resolvePickerDate resolves %s (%s %j) to %s',
  (_kind, calendarSystem, [year, month, isLeapMonth, day], expectedDate) => {
    const { date } = resolvePickerDate({ year, month, isLeapMonth, day }, calendarSystem);

    expect(date).toBe(expectedDate);
  },
);
