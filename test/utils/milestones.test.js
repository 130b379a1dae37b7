import * as fc from 'fast-check';

import { MAX_DATE } from '../../src/constants/limits';
import { computeDayCount } from '../../src/utils/dayCount';
import { addDays } from '../../src/utils/localDate';
import { listMilestones } from '../../src/utils/milestones';
import {
  calendarSystemArbitrary,
  firstDateArbitrary,
  isOccurrence,
} from '../support/recurrenceReference';

function buildInput(date, overrides) {
  return { date, calendarSystem: 'gregorian', countFromOne: false, ...overrides };
}

/** Reads the milestones from the Day-N label of every day, starting before the countdown. */
function scanMilestones(input, today, maxCount) {
  const milestones = [];
  let yearCount = 0;
  for (
    let date = addDays(input.date, -300);
    date <= MAX_DATE && milestones.length < maxCount;
    date = addDays(date, 1)
  ) {
    const { labelKey, dayCount } = computeDayCount({ ...input, today: date, labelStyle: 'dayN' });
    const isAnniversary =
      date > input.date && isOccurrence({ ...input, repeatRule: 'yearly' }, date);
    if (isAnniversary) yearCount += 1;
    if (date < today) continue;

    if (labelKey === 'dMinus' && dayCount === 100) {
      milestones.push({ kind: 'countdown', value: dayCount, date });
    }
    if (labelKey === 'dayNumber' && dayCount > 0 && dayCount % 100 === 0) {
      milestones.push({ kind: 'dayNumber', value: dayCount, date });
    }
    if (isAnniversary) milestones.push({ kind: 'anniversary', value: yearCount, date });
  }
  return milestones.slice(0, maxCount);
}

describe('listMilestones', () => {
  it.each([
    ['2026-06-08', true],
    ['2026-06-09', false],
  ])('dates Day 100 of 2026-03-01 on %s when countFromOne is %s', (expectedDate, countFromOne) => {
    expect(listMilestones(buildInput('2026-03-01', { countFromOne }), '2026-03-01', 1)).toEqual([
      { kind: 'dayNumber', value: 100, date: expectedDate },
    ]);
  });

  it('orders the three kinds by date', () => {
    expect(listMilestones(buildInput('2026-03-01'), '2025-01-01', 6)).toEqual([
      { kind: 'countdown', value: 100, date: '2025-11-21' },
      { kind: 'dayNumber', value: 100, date: '2026-06-09' },
      { kind: 'dayNumber', value: 200, date: '2026-09-17' },
      { kind: 'dayNumber', value: 300, date: '2026-12-26' },
      { kind: 'anniversary', value: 1, date: '2027-03-01' },
      { kind: 'dayNumber', value: 400, date: '2027-04-05' },
    ]);
  });

  describe.each([
    { kind: 'countdown', value: 100, date: '2025-11-21' },
    { kind: 'dayNumber', value: 100, date: '2026-06-09' },
    { kind: 'anniversary', value: 1, date: '2027-03-01' },
  ])('kind $kind', (milestone) => {
    it('is listed on its date', () => {
      expect(listMilestones(buildInput('2026-03-01'), milestone.date, 1)).toEqual([milestone]);
    });

    it('is omitted on the day after its date', () => {
      const today = addDays(milestone.date, 1);

      expect(listMilestones(buildInput('2026-03-01'), today, 5)).not.toContainEqual(milestone);
    });
  });

  it.each([
    ['gregorian', '2027-02-17'],
    ['chinese', '2027-02-06'],
    ['korean', '2027-02-07'],
  ])('dates the first %s anniversary of 2026-02-17 on %s', (calendarSystem, expectedDate) => {
    expect(listMilestones(buildInput('2026-02-17', { calendarSystem }), '2027-01-07', 1)).toEqual([
      { kind: 'anniversary', value: 1, date: expectedDate },
    ]);
  });

  it('lists a day number before an anniversary on the same date', () => {
    expect(listMilestones(buildInput('2000-03-01'), '2023-03-01', 2)).toEqual([
      { kind: 'dayNumber', value: 8400, date: '2023-03-01' },
      { kind: 'anniversary', value: 23, date: '2023-03-01' },
    ]);
  });

  it('numbers the milestones of a date in 1900', () => {
    expect(listMilestones(buildInput('1900-01-01'), '2026-12-31', 2)).toEqual([
      { kind: 'anniversary', value: 127, date: '2027-01-01' },
      { kind: 'dayNumber', value: 46400, date: '2027-01-15' },
    ]);
  });

  it('stops at MAX_DATE when maxCount is not reached', () => {
    expect(listMilestones(buildInput('2099-12-31'), '2100-11-01', 50)).toEqual([
      { kind: 'anniversary', value: 1, date: MAX_DATE },
    ]);
  });

  it('lists nothing when today is after the lunar table', () => {
    const input = buildInput('2026-02-17', { calendarSystem: 'chinese' });

    expect(listMilestones(input, '2200-01-01', 5)).toEqual([]);
  });

  it('matches a day-by-day scan', () => {
    const inputArbitrary = fc.record({
      date: firstDateArbitrary,
      calendarSystem: calendarSystemArbitrary,
      countFromOne: fc.boolean(),
    });
    const dayOffsetArbitrary = fc.integer({ min: -300, max: 1200 });

    fc.assert(
      fc.property(inputArbitrary, dayOffsetArbitrary, fc.nat(12), (input, dayOffset, maxCount) => {
        const today = addDays(input.date, dayOffset);

        expect(listMilestones(input, today, maxCount)).toEqual(
          scanMilestones(input, today, maxCount),
        );
      }),
    );
  });
});
