import { getTranslator } from '../../../src/i18n/translator';
import { createNotifications } from '../../../src/services/reminders/notifications';
import { buildPlanInput, REMINDED_EXAM } from '../../support/reminders';

function listNotifications(ddayFields, inputFields) {
  const ddays = [{ ...REMINDED_EXAM, ...ddayFields }];
  return createNotifications(buildPlanInput({ ddays, ...inputFields }), getTranslator('en'));
}

test('a notification has the name, the count, the local time and the link to Detail', () => {
  expect(listNotifications()).toEqual([
    {
      identifier: '2027-01-12/exam',
      date: '2027-01-12',
      time: '09:00',
      epochMs: Date.parse('2027-01-12T09:00:00Z'),
      title: 'Exam',
      body: 'D-Day · Tue, Jan 12, 2027',
      linkUri: 'tillsince://dday/exam',
    },
  ]);
});

test.each([
  [{ reminderOffsets: [3] }, 'D-3 · Tue, Jan 12, 2027'],
  [{ reminderOffsets: [1], labelStyle: 'days' }, '1 day left · Tue, Jan 12, 2027'],
  [{ labelStyle: 'dayN', countFromOne: true }, 'Day 1 · Tue, Jan 12, 2027'],
  [{ date: '2020-02-01', repeatRule: 'yearly', reminderOffsets: [7] }, 'D-7 · Mon, Feb 1, 2027'],
  [{ date: '2026-12-01', remindOnMilestones: true, reminderOffsets: [3] }, 'Day 100 · 3 days left'],
  [{ date: '2027-06-01', remindOnMilestones: true }, 'D-100 · Today'],
])('the first notification of a D-day with %j says "%s"', (ddayFields, expectedBody) => {
  expect(listNotifications(ddayFields)[0].body).toBe(expectedBody);
});

test('the notifications of a memorial have only its name, a milestone and a distance', () => {
  const memorial = { title: 'Dad passed away', date: '2026-03-01', remindOnMilestones: true };

  expect(listNotifications(memorial).slice(0, 2)).toMatchObject([
    { title: 'Dad passed away', body: '1 year · Today' },
    { title: 'Dad passed away', body: 'Day 400 · Today' },
  ]);
});

test.each([
  ['09:00', '2027-03-14', ['2027-03-13T14:00Z', '2027-03-14T13:00Z']],
  ['09:00', '2027-11-07', ['2027-11-06T13:00Z', '2027-11-07T14:00Z']],
  ['02:30', '2027-03-14', ['2027-03-13T07:30Z', '2027-03-14T07:00Z']],
])(
  '%s in New York, across the daylight-saving change on %s, is at %j',
  (reminderTime, date, expectedInstants) => {
    const notifications = listNotifications(
      { date, reminderOffsets: [0, 1] },
      { timeZone: 'America/New_York', settings: { reminderTime } },
    );

    expect(notifications.map(({ epochMs }) => epochMs)).toEqual(expectedInstants.map(Date.parse));
  },
);

test.each([
  ['09:00', '2028-02-29', '09:01'],
  ['23:59', '2028-03-01', '00:00'],
])(
  'after 60 weekly reminders at %s, one on %s at %s asks to open the app',
  (reminderTime, date, time) => {
    const notifications = listNotifications(
      { repeatRule: 'weekly' },
      { settings: { reminderTime } },
    );

    expect(notifications.slice(59)).toMatchObject([
      { date: '2028-02-29', time: reminderTime, title: 'Exam' },
      {
        date,
        time,
        body: 'Open Tillsince to keep your reminders coming.',
        linkUri: 'tillsince://',
      },
    ]);
  },
);
