import { nativeModules } from './support/nativeModules';

import { localeSource } from '../../src/device/localeSource';

const { getCalendars, getLocales } = nativeModules.ExpoLocalization;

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
