import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { Palette } from '../../theme/colors';
import { LIMITED_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '../../theme/typography';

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
  const isLarge = variant === 'count' || variant === 'display';
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? LIMITED_FONT_SCALE : undefined}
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
