import { convertCandidateToDraft, readCalendarContents } from '../../src/services/calendarImport';
import { buildEvent } from '../support/builders';
import { createTestDevice } from '../support/testDevice';

async function readCandidates(eventFields, deviceOptions) {
  const device = await createTestDevice({ events: eventFields.map(buildEvent), ...deviceOptions });
  device.calendarSource.permission = 'granted';
  return (await readCalendarContents(device, 'Untitled')).candidates;
}

describe('readCalendarContents on 2027-01-07', () => {
  test('includes the local dates one year from today, and none beyond them', async () => {
    const localTimes = [
      '2026-01-06T23:59',
      '2026-01-07T00:00',
      '2028-01-07T23:59',
      '2028-01-08T00:00',
    ];
    const events = localTimes.map((time) => ({ id: time, startDate: `${time}+09:00` }));

    const candidates = await readCandidates(events, { timeZone: 'Asia/Seoul' });

    expect(candidates.map(({ date }) => date)).toEqual(['2028-01-07', '2026-01-07']);
  });

  test.each([
    [['2026-12-31', '2027-01-21', '2027-01-14'], '2027-01-14'],
    [['2026-12-31', '2027-01-07', '2027-01-14'], '2027-01-07'],
    [['2026-12-17', '2026-12-31', '2026-12-24'], '2026-12-31'],
  ])('returns the occurrences %j as one candidate on %s', async (dates, expectedDate) => {
    const candidates = await readCandidates(dates.map((date) => ({ startDate: `${date}T09:00Z` })));

    expect(candidates).toMatchObject([{ date: expectedDate }]);
  });

  test.each([
    ['android', '2027-03-10T00:00Z', 'America/Los_Angeles'],
    ['ios', '2027-03-09T15:00Z', 'Asia/Seoul'],
  ])(
    'dates an all-day event on %s at %s in %s 2027-03-10',
    async (platform, startDate, timeZone) => {
      const candidates = await readCandidates([{ startDate, allDay: true }], {
        platform,
        timeZone,
      });

      expect(candidates).toMatchObject([{ date: '2027-03-10' }]);
    },
  );

  test.each([
    ['a null title to Untitled', null, 'Untitled'],
    ['a blank title to Untitled', ' \n', 'Untitled'],
    ['a two-line title to one line', 'Team\r\ndinner', 'Team dinner'],
    ['61 emoji to 60', '🇰🇷'.repeat(61), '🇰🇷'.repeat(60)],
    ['a title cut at a space to a trimmed one', `${'a'.repeat(59)} b`, 'a'.repeat(59)],
  ])('converts %s', async (_conversion, title, expectedTitle) => {
    expect(await readCandidates([{ title }])).toMatchObject([{ title: expectedTitle }]);
  });
});

test.each([
  ['null notes to an empty note', null, ''],
  ['HTML to plain text', '<p>Row 4 &amp; 5</p><p>Gate B</p>', 'Row 4 & 5\nGate B'],
  ['CRLF to LF', 'A\r\nB\r\n', 'A\nB'],
  ['2,001 graphemes in markup to 2,000', `<b>${'👍🏽'.repeat(2001)}</b>`, '👍🏽'.repeat(2000)],
])('convertCandidateToDraft converts %s', async (_conversion, notes, expectedNote) => {
  const [candidate] = await readCandidates([{ notes }]);

  expect(convertCandidateToDraft(candidate).note).toBe(expectedNote);
});
