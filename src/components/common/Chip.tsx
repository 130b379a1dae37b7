import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { RADII, SPACING } from '../../theme/spacing';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  accessibilityLabel?: string;
  isChecked: boolean;
  onPress(): void;
}

export function Chip({
  role,
  label,
  accessibilityLabel = label,
  isChecked,
  onPress,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();

  function handlePress(): void {
    haptics.playSelection();
    onPress();
  }

  return (
    <Touchable
      accessibilityRole={role}
      accessibilityLabel={accessibilityLabel}
      aria-checked={isChecked}
      onPress={handlePress}
      style={[styles.chip, { backgroundColor: isChecked ? colors.accent : colors.accentSurface }]}
    >
      <AppText variant="label" isCentered color={isChecked ? 'textInverse' : 'textPrimary'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.md,
  },
});
