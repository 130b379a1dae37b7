import { LANGUAGES } from '../../src/constants/options';
import {
  formatDate,
  formatLunarDate,
  formatLunarDay,
  formatLunarMonth,
  formatTime,
} from '../../src/i18n/formatDate';
import { LANGUAGE_INFO } from '../../src/i18n/languages';
import { getTranslator } from '../../src/i18n/translator';
import { createRange } from '../../src/utils/number';

describe('formatDate', () => {
  test.each([
    ['2027-01-07', 'mediumWithWeekday', 'Thu, Jan 7, 2027'],
    ['2027-01-07', 'yearAndMonth', 'January 2027'],
    ['2027-01-07', 'month', 'Jan'],
    ['2027-01-07', 'weekday', 'Thu'],
    ['2024-02-29', 'medium', 'Feb 29, 2024'],
    ['1900-01-01', 'full', 'Monday, January 1, 1900'],
    ['2100-12-31', 'full', 'Friday, December 31, 2100'],
  ])('%s in format %s is %s', (date, format, expectedText) => {
    expect(formatDate(date, format, 'en')).toBe(expectedText);
  });

  test.each([
    ['ko', '2027년 1월 7일'],
    ['ja', '2027年1月7日'],
    ['zh-Hans', '2027年1月7日'],
    ['zh-Hant', '2027年1月7日'],
    ['es', '7 ene 2027'],
    ['pt', '7 de jan. de 2027'],
    ['vi', '7 thg 1, 2027'],
    ['id', '7 Jan 2027'],
  ])('2027-01-07 in %s is %s', (language, expectedText) => {
    expect(formatDate('2027-01-07', 'medium', language)).toBe(expectedText);
  });
});

test.each(LANGUAGES)('dateOrder of %s is the order that Intl uses', (language) => {
  const expectedOrder = new Intl.DateTimeFormat(language)
    .formatToParts(0)
    .map(({ type }) => type)
    .filter((type) => type !== 'literal');

  expect(LANGUAGE_INFO[language].dateOrder).toEqual(expectedOrder);
});

describe('formatTime', () => {
  // The kind of space before AM and PM depends on the ICU version.
  test.each([
    ['00:05', 'time24', /^00:05$/],
    ['21:30', 'time24', /^21:30$/],
    ['00:05', 'time12', /^12:05\sAM$/],
    ['21:30', 'time12', /^9:30\sPM$/],
    ['09:00', 'hour12', /^9\sAM$/],
  ])('%s in format %s matches %s', (time, format, expectedPattern) => {
    expect(formatTime(time, format, 'en')).toMatch(expectedPattern);
  });

  test.each(['es', 'pt', 'vi', 'id', 'zh-Hans'])(
    'noon on a 12-hour clock is hour 12 in %s, whose default clock has 24 hours',
    (language) => {
      expect(formatTime('12:00', 'time12', language)).toContain('12');
      expect(formatTime('12:00', 'hour12', language)).toContain('12');
    },
  );
});

describe('lunar dates', () => {
  test.each([
    ['en', 'Lunar Month 12, Day 10', 'Lunar Leap Month 6, Day 5'],
    ['ko', '음력 12월 10일', '음력 윤6월 5일'],
    ['ja', '旧暦12月10日', '旧暦閏6月5日'],
    ['zh-Hans', '农历腊月初十', '农历闰六月初五'],
    ['zh-Hant', '農曆十二月初十', '農曆閏六月初五'],
    ['es', 'Lunar: día 10, mes 12', 'Lunar: día 5, mes 6 bis'],
    ['pt', 'Lunar: dia 10, mês 12', 'Lunar: dia 5, mês 6 extra'],
    ['vi', '10 tháng 12 âm lịch', '5 tháng 6 nhuận âm lịch'],
    ['id', 'Lunar: tgl 10 bln 12', 'Lunar: tgl 5 bln 6 kabisat'],
  ])('Chinese 12/10 and leap 6/5 in %s are %s and %s', (language, ...expectedTexts) => {
    const texts = ['2026-01-28', '2025-07-29'].map((date) =>
      formatLunarDate(date, 'chinese', getTranslator(language)),
    );

    expect(texts).toEqual(expectedTexts);
  });

  test.each([
    ['chinese', 'Lunar Month 1, Day 2'],
    ['korean', 'Lunar Month 1, Day 1'],
    ['gregorian', null],
  ])('2027-02-07 in calendarSystem %s is %s', (calendarSystem, expectedText) => {
    expect(formatLunarDate('2027-02-07', calendarSystem, getTranslator('en'))).toBe(expectedText);
  });

  test.each([
    ['zh-Hans', '正月 二月 三月 四月 五月 六月 七月 八月 九月 十月 冬月 腊月'],
    ['zh-Hant', '正月 二月 三月 四月 五月 六月 七月 八月 九月 十月 十一月 十二月'],
  ])('%s names the months %s', (language, expectedNames) => {
    const names = createRange(1, 12).map((month) =>
      formatLunarMonth({ month, isLeapMonth: false }, getTranslator(language)),
    );

    expect(names.join(' ')).toBe(expectedNames);
  });

  test.each(['zh-Hans', 'zh-Hant'])('%s names the days from 初一 to 三十', (language) => {
    const names = createRange(1, 30).map((day) => formatLunarDay(day, getTranslator(language)));

    expect(names.join(' ')).toBe(
      '初一 初二 初三 初四 初五 初六 初七 初八 初九 初十 ' +
        '十一 十二 十三 十四 十五 十六 十七 十八 十九 二十 ' +
        '廿一 廿二 廿三 廿四 廿五 廿六 廿七 廿八 廿九 三十',
    );
  });
});
