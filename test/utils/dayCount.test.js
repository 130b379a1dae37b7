import { computeDayCount } from '../../src/utils/dayCount';

describe('computeDayCount on 2025-03-05', () => {
  test.each([
    ['2025-03-10', 'dday', 'dMinus', 5, 5],
    ['2025-03-10', 'dayN', 'dMinus', 5, 5],
    ['2025-03-10', 'days', 'daysLeft', 5, 5],
    ['2025-03-06', 'dday', 'dMinus', 1, 1],
    ['2025-03-05', 'dday', 'dDay', 0, 0],
    ['2025-03-05', 'dayN', 'dayNumber', 0, 1],
    ['2025-03-05', 'days', 'today', 0, 0],
    ['2025-03-04', 'dday', 'dPlus', 1, 2],
    ['2025-03-01', 'dayN', 'dayNumber', 4, 5],
    ['2025-03-01', 'days', 'daysElapsed', 4, 5],
  ])(
    'for %s in %s style returns %s with dayCount %i from zero and %i from one',
    (date, labelStyle, labelKey, countFromZero, countFromOne) => {
      const input = { date, today: '2025-03-05', labelStyle };

      expect(computeDayCount({ ...input, countFromOne: false })).toEqual({
        labelKey,
        dayCount: countFromZero,
      });
      expect(computeDayCount({ ...input, countFromOne: true })).toEqual({
        labelKey,
        dayCount: countFromOne,
      });
    },
  );
});
