import * as fc from 'fast-check';

import {
  addDays,
  addMonths,
  clampToSupportedDates,
  countDaysBetween,
  getLocalDate,
  getLocalTime,
  getNextMidnight,
  getZonedInstant,
  isSupportedDate,
} from '../../src/utils/localDate';

const HOUR_MS = 3_600_000;
const timeZoneArbitrary = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const epochMsArbitrary = fc.integer({ min: Date.UTC(2015, 0), max: Date.UTC(2100, 0) });

test.each([
  ['2027-01-07T16:30Z', 'America/Los_Angeles', '2027-01-07', '08:30'],
  ['2027-01-07T16:30Z', 'Asia/Seoul', '2027-01-08', '01:30'],
  ['2026-12-31T10:00Z', 'Pacific/Kiritimati', '2027-01-01', '00:00'],
  ['2027-01-01T10:59Z', 'Pacific/Pago_Pago', '2026-12-31', '23:59'],
  ['2027-01-07T18:15Z', 'Asia/Kathmandu', '2027-01-08', '00:00'],
])('%s in %s has local date %s and local time %s', (instant, timeZone, date, time) => {
  expect(getLocalDate(Date.parse(instant), timeZone)).toBe(date);
  expect(getLocalTime(Date.parse(instant), timeZone)).toBe(time);
});

test.each([
  ['12:05 am', '00:05'],
  ['9:00\u202fam', '09:00'],
  ['12:30 pm', '12:30'],
  ['11:59 PM', '23:59'],
])('getLocalTime converts the 12-hour text %j from iOS to %s', (formattedText, expectedTime) => {
  const formatGetter = jest
    .spyOn(Intl.DateTimeFormat.prototype, 'format', 'get')
    .mockReturnValue(() => formattedText);

  const time = getLocalTime(0, 'Europe/London');
  formatGetter.mockRestore();

  expect(time).toBe(expectedTime);
});

describe('getNextMidnight', () => {
  test.each([
    ['exactly midnight', '2027-01-07T00:00Z', 'UTC', '2027-01-08T00:00Z'],
    ['the last millisecond of a date', '2027-01-07T23:59:59.999Z', 'UTC', '2027-01-08T00:00Z'],
    ['a 23-hour date', '2026-03-08T05:00Z', 'America/New_York', '2026-03-09T04:00Z'],
    ['a 25-hour date', '2026-11-01T04:00Z', 'America/New_York', '2026-11-02T05:00Z'],
    ['a skipped midnight', '2024-09-07T16:00Z', 'America/Santiago', '2024-09-08T04:00Z'],
    ['a repeated midnight', '2024-11-02T16:00Z', 'America/Havana', '2024-11-03T04:00Z'],
    ['a repeated last hour', '2024-04-07T02:30Z', 'America/Santiago', '2024-04-07T04:00Z'],
    ['a skipped date', '2011-12-29T22:00Z', 'Pacific/Apia', '2011-12-30T10:00Z'],
  ])('handles %s: %s in %s returns %s', (_kind, instant, timeZone, expectedInstant) => {
    expect(getNextMidnight(Date.parse(instant), timeZone)).toBe(Date.parse(expectedInstant));
  });

  test('returns the first instant of the next local date in every time zone', () => {
    fc.assert(
      fc.property(epochMsArbitrary, timeZoneArbitrary, (epochMs, timeZone) => {
        const today = getLocalDate(epochMs, timeZone);
        const midnightEpochMs = getNextMidnight(epochMs, timeZone);

        expect(midnightEpochMs).toBeGreaterThan(epochMs);
        expect(midnightEpochMs).toBeLessThanOrEqual(epochMs + 26 * HOUR_MS);
        expect(getLocalDate(midnightEpochMs - 1, timeZone)).toBe(today);
        expect(getLocalDate(midnightEpochMs, timeZone)).toBe(addDays(today, 1));
      }),
      { numRuns: 1000 },
    );
  });
});

test.each([
  ['2026-03-07', '09:00', '2026-03-07T14:00Z'],
  ['2026-03-08', '09:00', '2026-03-08T13:00Z'],
  ['2026-03-08', '02:30', '2026-03-08T07:00Z'],
  ['2026-11-01', '09:00', '2026-11-01T14:00Z'],
])('getZonedInstant of %s %s in America/New_York is %s', (date, time, expectedInstant) => {
  expect(getZonedInstant(date, time, 'America/New_York')).toBe(Date.parse(expectedInstant));
});

describe('countDaysBetween', () => {
  test.each([
    ['2027-01-07', '2027-01-07', 0],
    ['2027-01-07', '2027-01-06', -1],
    ['1900-02-28', '1900-03-01', 1],
    ['2000-02-28', '2000-03-01', 2],
    ['2100-02-28', '2100-03-01', 1],
    ['1900-01-01', '2100-12-31', 73_413],
  ])('from %s to %s is %i', (startDate, endDate, expectedDayCount) => {
    expect(countDaysBetween(startDate, endDate)).toBe(expectedDayCount);
  });

  test('inverts addDays for every pair of supported dates', () => {
    const offsetArbitrary = fc.nat(73_413);
    fc.assert(
      fc.property(offsetArbitrary, offsetArbitrary, (startOffset, endOffset) => {
        const startDate = addDays('1900-01-01', startOffset);
        const endDate = addDays('1900-01-01', endOffset);

        expect(isSupportedDate(startDate)).toBe(true);
        expect(countDaysBetween(startDate, endDate)).toBe(endOffset - startOffset);
      }),
    );
  });
});

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-01-31', 1, '2028-02-29'],
  ['2028-02-29', -12, '2027-02-28'],
  ['1900-01-01', -1, '1899-12-01'],
])('addMonths(%s, %i) returns %s', (date, monthCount, expectedDate) => {
  expect(addMonths(date, monthCount)).toBe(expectedDate);
});

test.each([
  ['1900-01-01', true],
  ['2100-12-31', true],
  ['2000-02-29', true],
  ['1899-12-31', false],
  ['2101-01-01', false],
  ['2100-02-29', false],
  ['2027-13-01', false],
  ['2027-01-00', false],
  ['2027-1-7', false],
  ['2027-01-07T00:00Z', false],
  ['', false],
])('isSupportedDate(%j) returns %s', (text, expectedResult) => {
  expect(isSupportedDate(text)).toBe(expectedResult);
});

test.each([
  ['1899-12-31', '1900-01-01'],
  ['2027-01-07', '2027-01-07'],
  ['2101-01-01', '2100-12-31'],
])('clampToSupportedDates(%s) returns %s', (date, expectedDate) => {
  expect(clampToSupportedDates(date)).toBe(expectedDate);
});
