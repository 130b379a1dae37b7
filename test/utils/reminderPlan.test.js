import * as fc from 'fast-check';

import { addDays, countDaysBetween } from '../../src/utils/localDate';
import { planReminders } from '../../src/utils/reminderPlan';
import { buildDDay, buildNumberedDDays } from '../support/builders';
import { calendarSystemArbitrary, isOccurrence } from '../support/recurrenceReference';
import { buildPlanInput } from '../support/reminders';

/** Without overrides, the D-day is on 2027-01-12 and the instant is 2027-01-07T12:00Z. */
function listReminderDates(ddayFields, inputFields, maxCount = 3) {
  const ddays = [buildDDay({ reminderOffsets: [0], ...ddayFields })];
  const { reminders } = planReminders(buildPlanInput({ ddays, ...inputFields }), maxCount);
  return reminders.map(({ date }) => date);
}

test.each([
  [{ reminderOffsets: [] }, []],
  [{ reminderOffsets: [], remindOnMilestones: true }, []],
  [{ date: '2027-01-06' }, []],
  [{ reminderOffsets: [0, 1, 3, 7, 30] }, ['2027-01-09', '2027-01-11', '2027-01-12']],
  [{ date: '2027-03-01', reminderOffsets: [7, 30] }, ['2027-01-30', '2027-02-22']],
  [{ repeatRule: 'weekly', reminderOffsets: [0, 7] }, ['2027-01-12', '2027-01-19', '2027-01-26']],
  [{ date: '2026-01-31', repeatRule: 'monthly' }, ['2027-01-31', '2027-02-28', '2027-03-31']],
  [{ date: '2024-02-29', repeatRule: 'yearly' }, ['2027-02-28', '2028-02-29', '2029-02-28']],
  [{ date: '2026-03-01', remindOnMilestones: true }, ['2027-03-01', '2027-04-05', '2027-07-14']],
  [
    { date: '2027-06-01', remindOnMilestones: true, reminderOffsets: [1] },
    ['2027-02-20', '2027-05-31', '2027-09-08'],
  ],
])('a D-day with %j has reminders on %j', (ddayFields, expectedDates) => {
  expect(listReminderDates(ddayFields)).toEqual(expectedDates);
});

test.each([
  ['chinese', '2027-02-06'],
  ['korean', '2027-02-07'],
])('the reminder of a yearly %s lunar 1/1 is on %s', (calendarSystem, expectedDate) => {
  const ddayFields = { date: '2026-02-17', repeatRule: 'yearly', calendarSystem };

  expect(listReminderDates(ddayFields, {}, 1)).toEqual([expectedDate]);
});

test.each([
  ['2027-01-12T08:59:59Z', 'UTC', ['2027-01-12']],
  ['2027-01-12T09:00:00Z', 'UTC', []],
  ['2027-01-12T09:00:00Z', 'America/Los_Angeles', ['2027-01-12']],
  ['2027-01-12T00:00:00Z', 'Asia/Seoul', []],
])('at %s in %s, the remaining 09:00 reminders are %j', (instant, timeZone, expectedDates) => {
  expect(listReminderDates({}, { instant, timeZone })).toEqual(expectedDates);
});

test('a delivered reminder is skipped, and its successor is planned', () => {
  const deliveredIdentifiers = new Set(['2027-01-12/exam']);

  expect(listReminderDates({ repeatRule: 'weekly' }, { deliveredIdentifiers }, 1)).toEqual([
    '2027-01-19',
  ]);
});

test.each([
  [60, false],
  [61, true],
])('%i reminders give a plan of 60 with hasMore %s', (ddayCount, expectedHasMore) => {
  const ddays = buildNumberedDDays(ddayCount, { reminderOffsets: [0] });

  const { reminders, hasMore } = planReminders(buildPlanInput({ ddays }));

  expect(reminders).toHaveLength(60);
  expect(hasMore).toBe(expectedHasMore);
});

describe('against a day-by-day reference', () => {
  const SCANNED_DAY_COUNT = 450;

  function isMilestone(dday, date) {
    const elapsedDayCount = countDaysBetween(dday.date, date);
    if (elapsedDayCount <= 0) return elapsedDayCount === -100;
    const dayNumber = elapsedDayCount + (dday.countFromOne ? 1 : 0);
    return dayNumber % 100 === 0 || isOccurrence({ ...dday, repeatRule: 'yearly' }, date);
  }

  function scanReminders(ddays, startDate, endDate) {
    const reminders = [];
    for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
      for (const dday of ddays) {
        const isTarget = (candidateDate) =>
          isOccurrence(dday, candidateDate) ||
          (dday.remindOnMilestones && isMilestone(dday, candidateDate));
        const targetDate = dday.reminderOffsets
          .map((offset) => addDays(date, offset))
          .find(isTarget);
        if (targetDate) reminders.push({ dday, date, targetDate });
      }
    }
    return reminders;
  }

  const formatReminder = ({ dday, date, targetDate }) => `${date} ${dday.id} ${targetDate}`;
  const dateArbitrary = fc.nat(1500).map((dayCount) => addDays('2024-01-01', dayCount));
  const ddayFieldsArbitrary = fc.record({
    date: dateArbitrary,
    repeatRule: fc.constantFrom('none', 'weekly', 'monthly', 'yearly'),
    calendarSystem: calendarSystemArbitrary,
    countFromOne: fc.boolean(),
    reminderOffsets: fc.subarray([0, 1, 3, 7, 30]),
    remindOnMilestones: fc.boolean(),
  });
  const caseArbitrary = fc.record({
    ddays: fc
      .array(ddayFieldsArbitrary, { minLength: 1, maxLength: 4 })
      .map((rows) => rows.map((fields, index) => buildDDay({ ...fields, id: `id-${index}` }))),
    today: dateArbitrary,
    time: fc.constantFrom('00:00', '08:59', '09:00', '23:59'),
    reminderTime: fc.constantFrom('00:00', '09:00', '23:59'),
    zone: fc.constantFrom(['Pacific/Honolulu', '-10:00'], ['Asia/Kathmandu', '+05:45']),
    maxCount: fc.constantFrom(1, 2, 60),
  });

  test('planReminders returns the nearest maxCount reminders, each once and in order', () => {
    fc.assert(
      fc.property(caseArbitrary, ({ ddays, today, time, reminderTime, zone, maxCount }) => {
        const [timeZone, utcOffset] = zone;
        const instant = `${today}T${time}${utcOffset}`;
        const endDate = addDays(today, SCANNED_DAY_COUNT);
        const expected = scanReminders(ddays, addDays(today, time < reminderTime ? 0 : 1), endDate);

        const plan = planReminders(
          buildPlanInput({ ddays, instant, timeZone, settings: { reminderTime } }),
          maxCount,
        );

        // The order of the reminders on one date is unspecified.
        const reminders = plan.reminders.filter(({ date }) => date <= endDate);
        const texts = reminders.map(formatReminder);
        expect(reminders.map(({ date }) => date)).toEqual(
          expected.slice(0, maxCount).map(({ date }) => date),
        );
        expect(expected.map(formatReminder).filter((text) => texts.includes(text))).toEqual(
          texts.sort(),
        );
        if (expected.length > maxCount) expect(plan.hasMore).toBe(true);
        if (plan.reminders.length < maxCount) expect(plan.hasMore).toBe(false);
      }),
    );
  });
});
