import {
  applyOpacity,
  computeContrastRatio,
  formatHexColor,
  normalizeHexColor,
  parseHexColor,
} from '../../src/utils/color';

test.each([
  ['#000A0F', [0, 10, 15]],
  ['#5A6BFF', [90, 107, 255]],
])('%s converts to the channels %j and back', (hexColor, channels) => {
  expect(parseHexColor(hexColor)).toEqual(channels);
  expect(formatHexColor(channels)).toBe(hexColor);
});

test('applyOpacity returns rgba(90, 107, 82, 0.4) for #5A6B52 and 0.4', () => {
  expect(applyOpacity('#5A6B52', 0.4)).toBe('rgba(90, 107, 82, 0.4)');
});

test.each([
  ['#000000', '#FFFFFF', 21],
  ['#FFFFFF', '#767676', 4.54],
  ['#0000FF', '#FFFFFF', 8.59],
  ['#5A6B52', '#5A6B52', 1],
])('the contrast ratio of %s and %s is %d', (firstColor, secondColor, expectedRatio) => {
  expect(computeContrastRatio(firstColor, secondColor)).toBeCloseTo(expectedRatio);
});

test.each([
  ['5a6b52', '#5A6B52'],
  [' #f0a ', '#FF00AA'],
  ['＃５ａ６Ｂ５２', '#5A6B52'],
  ['', null],
  ['#12345', null],
  ['#11223344', null],
  ['#GGGGGG', null],
  ['red', null],
])('normalizeHexColor(%j) returns %j', (text, expectedColor) => {
  expect(normalizeHexColor(text)).toBe(expectedColor);
});
