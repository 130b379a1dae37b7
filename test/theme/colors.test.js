import { PALETTES, selectLegibleTextColor, SWATCHES } from '../../src/theme/colors';
import { computeContrastRatio } from '../../src/utils/color';

describe.each(['light', 'dark'])('the %s palette', (colorScheme) => {
  test.each([
    ['textPrimary', 'background'],
    ['textPrimary', 'surface'],
    ['textPrimary', 'accentSurface'],
    ['textSecondary', 'background'],
    ['textSecondary', 'surface'],
    ['accent', 'background'],
    ['accent', 'surface'],
    ['accent', 'accentSurface'],
    ['error', 'background'],
    ['error', 'surface'],
    ['textInverse', 'accent'],
    ['textInverse', 'textPrimary'],
  ])('has a contrast of at least 4.5 for %s on %s', (textColorName, backgroundColorName) => {
    const { [textColorName]: textColor, [backgroundColorName]: backgroundColor } =
      PALETTES[colorScheme];

    expect(computeContrastRatio(textColor, backgroundColor)).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(SWATCHES)(
  'selectLegibleTextColor has a contrast of at least 4.5 on $name',
  ({ color }) => {
    expect(computeContrastRatio(selectLegibleTextColor(color), color)).toBeGreaterThanOrEqual(4.5);
  },
);
