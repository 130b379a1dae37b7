import { nativeModules } from './support/nativeModules';

import { clock, localeSource } from '../../src/device/localization';

const { getCalendars, getLocales } = nativeModules.ExpoLocalization;

test('getEpochMs returns the system time', () => {
  jest.spyOn(Date, 'now').mockReturnValueOnce(1_800_000_000_000);

  expect(clock.getEpochMs()).toBe(1_800_000_000_000);
});

test('getTimeZone returns the new zone after a change', () => {
  getCalendars
    .mockReturnValueOnce([{ timeZone: 'America/Los_Angeles' }])
    .mockReturnValueOnce([{ timeZone: 'Asia/Seoul' }]);

  expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual(['America/Los_Angeles', 'Asia/Seoul']);
});

test("getTimeZone returns the engine's zone when timeZone is null", () => {
  getCalendars.mockReturnValue([{ timeZone: null }]);
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValueOnce({ timeZone: 'Europe/Lisbon' });

  expect(clock.getTimeZone()).toBe('Europe/Lisbon');
});

test('getLanguageTags keeps the order of preference', () => {
  getLocales.mockReturnValue([{ languageTag: 'zh-Hant-TW' }, { languageTag: 'en-US' }]);

  expect(localeSource.getLanguageTags()).toEqual(['zh-Hant-TW', 'en-US']);
});

test.each([
  ['getFirstWeekday', { firstWeekday: 1 }, 0],
  ['getFirstWeekday', { firstWeekday: 7 }, 6],
  ['getFirstWeekday', { firstWeekday: null }, 0],
  ['uses24HourClock', { uses24hourClock: false }, false],
  ['uses24HourClock', { uses24hourClock: null }, true],
])('%s converts %j to %s', (methodName, calendar, expectedValue) => {
  getCalendars.mockReturnValue([calendar]);

  expect(localeSource[methodName]()).toBe(expectedValue);
});
