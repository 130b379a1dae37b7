import { formatCount, formatDistance, formatMilestoneName } from '../../src/i18n/formatCount';
import { getTranslator } from '../../src/i18n/translator';
import { getLocalDate } from '../../src/utils/localDate';
import { buildDDay } from '../support/builders';

const TODAY = '2027-01-07';
const DEFAULTS = { defaultLabelStyle: 'dday', defaultCountFromOne: false };

function getCountText(fields, { today = TODAY, language = 'en', defaults = DEFAULTS } = {}) {
  return formatCount(buildDDay(fields), defaults, today, getTranslator(language).t);
}

function getLabel(fields, options) {
  return getCountText(fields, options).label;
}

describe('label styles', () => {
  const labelStyles = ['dday', 'dayN', 'days'];

  test.each([
    ['2027-01-12', false, ['D-5', 'D-5', '5 days left']],
    ['2027-01-12', true, ['D-5', 'D-5', '5 days left']],
    ['2027-01-08', false, ['D-1', 'D-1', '1 day left']],
    ['2027-01-07', false, ['D-Day', 'Day 0', 'Today']],
    ['2027-01-07', true, ['D-Day', 'Day 1', 'Today']],
    ['2027-01-06', false, ['D+1', 'Day 1', '1 day']],
    ['2027-01-06', true, ['D+2', 'Day 2', '2 days']],
    ['2100-12-31', false, ['D-27021', 'D-27021', '27,021 days left']],
  ])('date %s with countFromOne %s is %j on 2027-01-07', (date, countFromOne, expectedLabels) => {
    const labels = labelStyles.map((labelStyle) => getLabel({ date, countFromOne, labelStyle }));

    expect(labels).toEqual(expectedLabels);
  });

  test.each([
    ['en', 'Day 46392', '46,392 days'],
    ['ko', '46392일째', '46,392일 지남'],
    ['ja', '46392日目', '46,392日経過'],
    ['zh-Hans', '第46392天', '已经46,392天'],
    ['zh-Hant', '第46392天', '已過46,392天'],
    ['es', 'Día 46392', '46.392 días'],
    ['pt', 'Dia 46392', '46.392 dias'],
    ['vi', 'Ngày 46392', '46.392 ngày'],
    ['id', 'Hari ke-46392', '46.392 hari'],
  ])('%s groups digits in days style only: %s, %s', (language, ...expectedLabels) => {
    const labels = labelStyles.map((labelStyle) =>
      getLabel({ date: '1900-01-01', labelStyle }, { language }),
    );

    expect(labels).toEqual(['D+46392', ...expectedLabels]);
  });

  test.each([
    ['ko', ['5일 남음', '1일 남음', '오늘']],
    ['ja', ['あと5日', 'あと1日', '今日']],
    ['zh-Hans', ['还有5天', '还有1天', '今天']],
    ['zh-Hant', ['還有5天', '還有1天', '今天']],
    ['es', ['Faltan 5 días', 'Falta 1 día', 'Hoy']],
    ['pt', ['Faltam 5 dias', 'Falta 1 dia', 'Hoje']],
    ['vi', ['Còn 5 ngày', 'Còn 1 ngày', 'Hôm nay']],
    ['id', ['5 hari lagi', '1 hari lagi', 'Hari ini']],
  ])('%s counts down in days style as %j', (language, expectedLabels) => {
    const labels = ['2027-01-12', '2027-01-08', TODAY].map((date) =>
      getLabel({ date, labelStyle: 'days' }, { language }),
    );

    expect(labels).toEqual(expectedLabels);
  });

  test.each([
    [{}, 'Day 2'],
    [{ labelStyle: 'dday' }, 'D+2'],
    [{ countFromOne: false }, 'Day 1'],
  ])(
    'overrides %j on the defaults Day-N and count from one give %s',
    (overrides, expectedLabel) => {
      const defaults = { defaultLabelStyle: 'dayN', defaultCountFromOne: true };

      expect(getLabel({ date: '2027-01-06', ...overrides }, { defaults })).toBe(expectedLabel);
    },
  );
});

// Daylight saving starts on 2026-03-08 and ends on 2026-11-01.
test.each([
  ['2026-03-09', '2026-03-07T00:00-05:00', 'D-2'],
  ['2026-03-09', '2026-03-07T23:59-05:00', 'D-2'],
  ['2026-11-02', '2026-10-31T00:00-04:00', 'D-2'],
  ['2027-01-06', '2027-01-07T00:00-05:00', 'D+1'],
  ['2027-01-06', '2027-01-07T23:59-05:00', 'D+1'],
])('date %s at %s in America/New_York is %s', (date, instant, expectedLabel) => {
  const today = getLocalDate(Date.parse(instant), 'America/New_York');

  expect(getLabel({ date }, { today })).toBe(expectedLabel);
});

describe('a yearly D-day from 2026-03-01 that counts from one', () => {
  test.each([
    [{ labelStyle: 'dayN' }, '2026-06-08', 'Day 100'],
    [{ labelStyle: 'dday' }, '2026-06-08', 'D-266'],
    [{ labelStyle: 'days' }, '2026-06-08', '266 days left'],
    [{ labelStyle: 'dayN' }, '2027-03-01', 'Day 366'],
    [{ labelStyle: 'dday' }, '2027-03-01', 'D-Day'],
    [{ labelStyle: 'dday' }, '2027-03-02', 'D-365'],
    [{ countUnit: 'yearsMonthsDays' }, '2027-03-02', '1 year 1 day'],
  ])('with %j on %s is %s', (overrides, today, expectedLabel) => {
    const fields = { date: '2026-03-01', repeatRule: 'yearly', countFromOne: true, ...overrides };

    expect(getLabel(fields, { today })).toBe(expectedLabel);
  });
});

describe('spans on 2027-01-07', () => {
  test.each([
    ['2025-11-07', 'yearsMonthsDays', '1 year 2 months'],
    ['2024-12-04', 'yearsMonthsDays', '2 years 1 month 3 days'],
    ['2027-01-07', 'yearsMonthsDays', 'Today'],
    ['2026-12-31', 'weeksDays', '1 week'],
    ['2027-01-01', 'weeksDays', '6 days'],
    ['2027-01-29', 'weeksDays', '3 weeks 1 day left'],
    ['1900-01-01', 'weeksDays', '6,627 weeks 3 days'],
  ])('date %s in %s is shown and spoken as %s', (date, countUnit, label) => {
    expect(getCountText({ date, countUnit })).toEqual({ label, spokenLabel: label });
  });

  // U+00A0 prevents a line break between a number and its unit.
  test.each([
    ['ko', '1년 2개월 3일 남음'],
    ['ja', 'あと1年2か月3日'],
    ['zh-Hans', '还有1年2个月3天'],
    ['zh-Hant', '還有1年2個月3天'],
    ['es', 'En 1\u00a0año 2\u00a0meses 3\u00a0días'],
    ['pt', 'Em 1\u00a0ano 2\u00a0meses 3\u00a0dias'],
    ['vi', 'Còn 1\u00a0năm 2\u00a0tháng 3\u00a0ngày'],
    ['id', '1\u00a0tahun 2\u00a0bulan 3\u00a0hari lagi'],
  ])('date 2028-03-10 in %s is %s', (language, expectedLabel) => {
    const fields = { date: '2028-03-10', countUnit: 'yearsMonthsDays' };

    expect(getLabel(fields, { language })).toBe(expectedLabel);
  });
});

test.each([
  ['D-5', 'dday', '5 days left', '2027-01-12'],
  ['D-Day', 'dday', 'Today', '2027-01-07'],
  ['D+5', 'dday', '5 days', '2027-01-02'],
  ['D-5', 'dayN', '5 days left', '2027-01-12'],
  ['Day 0', 'dayN', 'Day 0', '2027-01-07'],
  ['Day 5', 'dayN', 'Day 5', '2027-01-02'],
])('%s in style %s is spoken as %s', (label, labelStyle, spokenLabel, date) => {
  expect(getCountText({ date, labelStyle })).toEqual({ label, spokenLabel });
});

test.each([
  ['2027-01-12', '5 days left'],
  ['2027-01-07', 'Today'],
  ['2027-01-02', '5 days'],
])('formatDistance from 2027-01-07 to %s is %s', (date, expectedText) => {
  expect(formatDistance(date, TODAY, getTranslator('en').t)).toBe(expectedText);
});

test.each([
  ['countdown', 100, 'D-100'],
  ['dayNumber', 1000, 'Day 1000'],
  ['anniversary', 1, '1 year'],
  ['anniversary', 2, '2 years'],
])('formatMilestoneName of %s %d is %s', (kind, value, expectedName) => {
  expect(formatMilestoneName({ kind, value }, getTranslator('en').t)).toBe(expectedName);
});
