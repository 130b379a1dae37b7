import { formatTime } from '../../src/i18n/formatDate';
import { getLocalTime, getZonedInstant } from '../../src/utils/localDate';

const { DateTimeFormat } = Intl;

// Hermes on Android formats every 24-hour time with the hours 1 to 24, whatever hourCycle requests.
beforeAll(() => {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: 'h24' }),
    );
});

test('getLocalTime returns 00:30 for half an hour after midnight', () => {
  expect(getLocalTime(Date.parse('2027-01-07T00:30Z'), 'UTC')).toBe('00:30');
});

test.each([
  ['09:00', 'Europe/Istanbul', '2027-01-07T06:00:00.000Z'],
  ['09:00', 'America/Anchorage', '2027-01-07T18:00:00.000Z'],
  ['08:00', 'America/Los_Angeles', '2027-01-07T16:00:00.000Z'],
  ['00:30', 'Asia/Seoul', '2027-01-06T15:30:00.000Z'],
])('getZonedInstant converts %s on 2027-01-07 in %s to %s', (time, timeZone, expectedInstant) => {
  expect(new Date(getZonedInstant('2027-01-07', time, timeZone)).toISOString()).toBe(
    expectedInstant,
  );
});

test('formatTime returns 00:05 for five minutes after midnight', () => {
  expect(formatTime('00:05', 'time24', 'en')).toBe('00:05');
});
