import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useTranslator } from '../../hooks/useTranslator';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/spacing';
import type { TextPosition } from '../../types/widget';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface PositionGridProps {
  position: TextPosition;
  onChange(position: TextPosition): void;
}

/** In row-major order. */
const PRESET_NAMES = [
  'topLeft',
  'top',
  'topRight',
  'left',
  'center',
  'right',
  'bottomLeft',
  'bottom',
  'bottomRight',
] as const;

/** Nine preset text positions: the alternative to dragging. */
export function PositionGrid({ position, onChange }: PositionGridProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslator();
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={t('widget.position')}
      style={[styles.grid, { backgroundColor: colors.accentSurface }]}
    >
      {PRESET_NAMES.map((name, index) => {
        const preset = { textPosX: (index % 3) / 2, textPosY: Math.floor(index / 3) / 2 };
        const isChecked =
          preset.textPosX === position.textPosX && preset.textPosY === position.textPosY;
        return (
          <Touchable
            key={name}
            accessibilityRole="radio"
            accessibilityLabel={t(`widget.positions.${name}`)}
            aria-checked={isChecked}
            onPress={() => onChange(preset)}
          >
            <Icon
              name={isChecked ? 'checkmark-circle' : 'ellipse'}
              size={isChecked ? 26 : 8}
              color="accent"
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // One spare point, so that pixel rounding cannot wrap the third column.
  grid: {
    width: 3 * MIN_TOUCH_SIZE + 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.lg,
  },
});
