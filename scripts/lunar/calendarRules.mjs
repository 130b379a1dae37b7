const BEIJING_LONGITUDE_DEGREES = 116 + 25 / 60;

/**
 * What distinguishes the three national calendars.
 *
 * `utcOffsets` is ascending; each entry applies from its `startDate` until the next entry's.
 * `publishedMonthStarts` override the calculation. Their new moons are within minutes of midnight,
 * and the published tables put them on the other side of it.
 */
export const CALENDAR_RULES = {
  chinese: {
    utcOffsets: [
      { startDate: '1800-01-01', hours: BEIJING_LONGITUDE_DEGREES / 15 },
      { startDate: '1929-01-01', hours: 8 },
    ],
    publishedMonthStarts: ['1906-04-24', '2057-09-28', '2097-08-07'],
  },
  korean: {
    utcOffsets: [
      { startDate: '1800-01-01', hours: 8 },
      { startDate: '1912-01-01', hours: 9 },
      { startDate: '1954-03-21', hours: 8.5 },
      { startDate: '1961-08-10', hours: 9 },
    ],
    publishedMonthStarts: ['2097-01-13'],
  },
  vietnamese: {
    utcOffsets: [
      { startDate: '1800-01-01', hours: 8 },
      { startDate: '1968-01-01', hours: 7 },
    ],
    publishedMonthStarts: [],
  },
};
