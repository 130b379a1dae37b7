import {
  getFirstLine,
  isWithinLength,
  normalizeForSearch,
  normalizeMultilineText,
  normalizeSingleLineText,
  truncateGraphemes,
} from '../../src/utils/text';

describe.each([
  ['a Latin letter', 'a'],
  ['a joined emoji', '👨‍👩‍👧‍👦'],
  ['a flag', '🇰🇷'],
  ['an emoji with a skin tone', '👍🏽'],
  ['a decomposed Hangul syllable', '\u1112\u1161\u11AB'],
  ['a letter with two combining marks', 'e\u0323\u0302'],
])('%s is one grapheme', (_kind, grapheme) => {
  test('isWithinLength accepts 60 and rejects 61 for maxLength 60', () => {
    expect(isWithinLength(grapheme.repeat(60), 60)).toBe(true);
    expect(isWithinLength(grapheme.repeat(61), 60)).toBe(false);
  });

  test('truncateGraphemes keeps 60 of 61 graphemes', () => {
    expect(truncateGraphemes(grapheme.repeat(61), 60)).toBe(grapheme.repeat(60));
  });
});

test.each([
  ['Line A\nLine B', 'Line A'],
  ['\n \t\n  Line B \r\nLine C', 'Line B'],
  ['\u3000\n메모', '메모'],
  [' \n ', ''],
])('getFirstLine(%j) returns %j', (text, expectedLine) => {
  expect(getFirstLine(text)).toBe(expectedLine);
});

test('normalizeMultilineText removes NUL and converts CR and CRLF to LF', () => {
  expect(normalizeMultilineText('a\0b\r\nc\rd')).toBe('ab\nc\nd');
});

test('normalizeSingleLineText joins lines with one space and trims', () => {
  expect(normalizeSingleLineText(' a\r\n\nb\0 ')).toBe('a b');
});

describe('normalizeForSearch', () => {
  test.each([
    [' Café ', 'cafe'],
    ['ĐÀ NẴNG', 'da nang'],
    ['ＴＯＥＩＣ１', 'toeic1'],
    ['Mom’s', "mom's"],
  ])('converts %j to %j', (text, expectedText) => {
    expect(normalizeForSearch(text)).toBe(expectedText);
  });

  test.each([
    ['생일', '생이'],
    ['생일', '생ㅇ'],
    ['テスト', 'ﾃｽﾄ'],
  ])('makes %s contain the query %s', (text, query) => {
    expect(normalizeForSearch(text)).toContain(normalizeForSearch(query));
  });
});
