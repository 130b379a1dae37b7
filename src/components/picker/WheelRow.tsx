import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme/spacing';
import { LIMITED_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../common/AppText';

interface WheelRowProps {
  label: string;
  index: number;
  isSelected: boolean;
  onPress(index: number): void;
}

export const WHEEL_ROW_HEIGHT = MIN_TOUCH_SIZE;

export const WheelRow = memo(function WheelRow({
  label,
  index,
  isSelected,
  onPress,
}: WheelRowProps): ReactElement {
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onPress(index)} style={styles.row}>
      <AppText
        isBold={isSelected}
        isCentered
        color={isSelected ? 'textPrimary' : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {label}
      </AppText>
    </Pressable>
  );
});

const styles = StyleSheet.create({ row: { height: WHEEL_ROW_HEIGHT, justifyContent: 'center' } });
