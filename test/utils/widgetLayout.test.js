import * as fc from 'fast-check';

import { DEFAULT_WIDGET_STYLE, WIDGET_SIZES } from '../../src/constants/widget';
import { computeWidgetLayout, translateTextPosition } from '../../src/utils/widgetLayout';

const TOLERANCE = 1e-9;

/** The three named sizes, and any Android size from 2×1 cells (110×40) to a tablet's screen. */
const sizeArbitrary = fc.oneof(
  fc.constantFrom(...Object.values(WIDGET_SIZES)),
  ...[120, 1400].map((maxHeight) =>
    fc.record({
      width: fc.integer({ min: 110, max: 1400 }),
      height: fc.integer({ min: 40, max: maxHeight }),
    }),
  ),
);
const fractionArbitrary = fc.nat(100).map((percentage) => percentage / 100);
const styleArbitrary = fc.record({
  layout: fc.constantFrom('photoTop', 'textOnPhoto'),
  textSize: fc.integer({ min: 10, max: 32 }),
  textPosX: fractionArbitrary,
  textPosY: fractionArbitrary,
});

function assertForEveryLayout(assertLayout) {
  fc.assert(
    fc.property(sizeArbitrary, styleArbitrary, fc.boolean(), (size, style, hasPhoto) => {
      assertLayout(computeWidgetLayout(size, style, hasPhoto), { x: 0, y: 0, ...size }, style);
    }),
    { numRuns: 2000 },
  );
}

/** Negative when `inner` extends beyond `outer`. */
function computeSmallestInset(outer, inner) {
  return Math.min(
    inner.x - outer.x,
    inner.y - outer.y,
    outer.x + outer.width - inner.x - inner.width,
    outer.y + outer.height - inner.y - inner.height,
  );
}

function computePhotoLayout(size, styleFields) {
  return computeWidgetLayout(size, { ...DEFAULT_WIDGET_STYLE, ...styleFields }, true);
}

describe('for every size, layout, position and text size', () => {
  test('the text is inside its background, and at least 8 points inside the widget', () => {
    assertForEveryLayout(({ backgroundRect, titleRect, countRect }, widgetRect) => {
      expect(computeSmallestInset(widgetRect, backgroundRect)).toBeGreaterThan(-TOLERANCE);
      for (const textRect of [titleRect, countRect]) {
        expect(textRect.width).toBeGreaterThan(30);
        expect(computeSmallestInset(backgroundRect, textRect)).toBeGreaterThan(0);
        expect(computeSmallestInset(widgetRect, textRect)).toBeGreaterThan(8 - TOLERANCE);
      }
    });
  });

  test('the count is directly below the title, and each line is taller than its font size', () => {
    assertForEveryLayout(({ titleRect, countRect, titleFontSize, countFontSize }) => {
      expect(countRect.y).toBeCloseTo(titleRect.y + titleRect.height);
      expect(titleRect.height / titleFontSize).toBeCloseTo(1.4);
      expect(countRect.height / countFontSize).toBeCloseTo(1.4);
    });
  });

  test('8 ≤ titleFontSize ≤ countFontSize ≤ textSize', () => {
    assertForEveryLayout(({ titleFontSize, countFontSize }, _widgetRect, { textSize }) => {
      expect(titleFontSize).toBeGreaterThanOrEqual(8);
      expect(countFontSize).toBeGreaterThanOrEqual(titleFontSize);
      expect(textSize).toBeGreaterThanOrEqual(countFontSize);
    });
  });

  test('a photo fills the widget, or is at least 28 points high and ends above the title', () => {
    assertForEveryLayout(({ photoRect, titleRect, isTextOnPhoto }, widgetRect) => {
      if (isTextOnPhoto) {
        expect(photoRect).toEqual(widgetRect);
      } else if (photoRect) {
        expect(photoRect.height).toBeGreaterThan(28 - TOLERANCE);
        expect(photoRect.y + photoRect.height).toBeLessThan(titleRect.y);
      }
    });
  });
});

describe.each(['photoTop', 'textOnPhoto'])('layout %s', (layout) => {
  test.each([10, 32])('textSize %i is the font size of the count in a small widget', (textSize) => {
    expect(computePhotoLayout(WIDGET_SIZES.small, { layout, textSize }).countFontSize).toBe(
      textSize,
    );
  });

  test('the photo is shown at height 72 and left out at height 71', () => {
    expect(computePhotoLayout({ width: 110, height: 72 }, { layout }).photoRect).not.toBeNull();
    expect(computePhotoLayout({ width: 110, height: 71 }, { layout }).photoRect).toBeNull();
  });
});

test.each([
  [0, 0, 8, 8],
  [0.5, 0.5, 34, 51.3],
  [1, 1, 60, 94.6],
])('position (%d, %d) puts a 90×55.4 panel at (%d, %d)', (textPosX, textPosY, x, y) => {
  const style = { layout: 'textOnPhoto', textSize: 20, textPosX, textPosY };

  expect(computePhotoLayout(WIDGET_SIZES.small, style).backgroundRect).toEqual({
    x,
    y: expect.closeTo(y),
    width: 90,
    height: expect.closeTo(55.4),
  });
});

test.each([
  ['moves by a fraction of the free space', 42, { x: 25, y: -50 }, [0.75, 0]],
  ['clamps to the edges', 42, { x: -500, y: 500 }, [0, 1]],
  ['keeps a coordinate that has no free space', 142, { x: 25, y: 25 }, [0.5, 0.75]],
])('translateTextPosition %s', (_description, width, translation, [textPosX, textPosY]) => {
  const center = { textPosX: 0.5, textPosY: 0.5 };

  expect(
    translateTextPosition(WIDGET_SIZES.small, { width, height: 42 }, center, translation),
  ).toEqual({ textPosX, textPosY });
});
