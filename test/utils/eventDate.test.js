import { getEventLocalDate } from '../../src/utils/eventDate';

test.each([
  ['android', '2027-03-10T00:00Z', 'America/Los_Angeles'],
  ['android', '2027-03-10T00:00Z', 'Pacific/Kiritimati'],
  ['ios', '2027-03-09T15:00Z', 'Asia/Seoul'],
  ['ios', '2027-03-10T08:00Z', 'America/Los_Angeles'],
])('an all-day event on %s at %s in %s is on 2027-03-10', (platform, startDate, timeZone) => {
  expect(getEventLocalDate({ startDate, allDay: true }, platform, timeZone)).toBe('2027-03-10');
});

test.each([
  ['android', '2027-03-10T00:00Z', 'America/Los_Angeles', '2027-03-09'],
  ['ios', '2027-03-10T00:00Z', 'America/Los_Angeles', '2027-03-09'],
  ['android', '2027-03-10T15:00Z', 'Asia/Seoul', '2027-03-11'],
])('a timed event on %s at %s in %s is on %s', (platform, startDate, timeZone, expectedDate) => {
  expect(getEventLocalDate({ startDate, allDay: false }, platform, timeZone)).toBe(expectedDate);
});
