import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { RADII, SPACING } from '../../theme/spacing';
import { LIMITED_FONT_SCALE } from '../../theme/typography';
import { AppText, type TextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'tinted' | 'plain' | 'destructive';

interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  iconName?: IconName;
  isDisabled?: boolean;
  /** Limits the text scale, so that the header's title keeps its space. */
  isInHeader?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  filled: 'textInverse',
  tinted: 'accent',
  plain: 'accent',
  destructive: 'error',
};

export function ActionButton({
  label,
  onPress,
  variant = 'filled',
  iconName,
  isDisabled,
  isInHeader,
  style,
}: ActionButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[
        styles.button,
        variant === 'filled' && { backgroundColor: colors.accent },
        variant === 'tinted' && { backgroundColor: colors.accentSurface },
        style,
      ]}
    >
      {iconName && <Icon name={iconName} size={20} color={LABEL_COLORS[variant]} />}
      <AppText
        isBold
        isCentered
        color={LABEL_COLORS[variant]}
        maxFontSizeMultiplier={isInHeader ? LIMITED_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
  },
  label: { flexShrink: 1 },
});
