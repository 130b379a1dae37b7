import { moveItem, sortUpcomingFirst } from '../../src/utils/ordering';

describe('sortUpcomingFirst', () => {
  test('returns today and future dates ascending, then past dates descending', () => {
    const dates = Object.freeze(['1900-01-01', '2100-12-31', '2027-01-06', '2027-01-07']);

    expect(sortUpcomingFirst(dates, (date) => date, '2027-01-07')).toEqual([
      '2027-01-07',
      '2100-12-31',
      '2027-01-06',
      '1900-01-01',
    ]);
  });

  test('keeps the order of items with the same date', () => {
    expect(sortUpcomingFirst([...'BCA'], () => '2027-02-01', '2027-01-07')).toEqual([...'BCA']);
  });
});

test.each([
  [2, 0, 'CABD'],
  [0, 3, 'BCDA'],
  [1, 1, 'ABCD'],
])('moveItem from index %i to %i of ABCD returns %s', (fromIndex, toIndex, expectedOrder) => {
  expect(moveItem(Object.freeze([...'ABCD']), fromIndex, toIndex).join('')).toBe(expectedOrder);
});
