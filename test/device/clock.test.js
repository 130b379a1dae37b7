import { nativeModules } from './support/nativeModules';

import { clock } from '../../src/device/clock';

const { getCalendars } = nativeModules.ExpoLocalization;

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
