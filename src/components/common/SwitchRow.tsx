import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { RowContent, type RowTexts } from './RowContent';
import { Touchable } from './Touchable';

interface SwitchRowProps extends RowTexts {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control, because the platform's switch is smaller than a touch target. */
export function SwitchRow({ isOn, onChange, ...texts }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={isOn}
        trackColor={{ false: colors.border, true: colors.accent }}
        thumbColor={isOn ? colors.textInverse : colors.textSecondary}
      />
    </View>
  );
  return (
    <Touchable
      accessibilityRole="switch"
      accessibilityLabel={texts.label}
      accessibilityHint={texts.description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <RowContent {...texts} accessory={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
