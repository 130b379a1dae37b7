import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { Palette } from '../../theme/colors';
import { MAX_FONT_SCALES, TEXT_VARIANTS, type TextVariant } from '../../theme/typography';

export type TextColor = keyof Pick<
  Palette,
  'textPrimary' | 'textSecondary' | 'textInverse' | 'accent' | 'error'
>;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  isBold?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isBold = false,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, typeface } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[
        TEXT_VARIANTS[variant],
        isBold ? typeface.bold : typeface.regular,
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
