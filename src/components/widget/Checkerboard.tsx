import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { applyOpacity } from '../../utils/color';
import { createRange } from '../../utils/number';

const INDEXES = createRange(0, 9);

/** Fills its parent with a pattern that shows through a translucent widget. */
export const Checkerboard = memo(function Checkerboard(): ReactElement {
  const { colors } = useTheme();
  const squareColors = [
    applyOpacity(colors.accentMuted, 0.55),
    applyOpacity(colors.accentMuted, 0.4),
  ];
  return (
    <View style={StyleSheet.absoluteFill}>
      {INDEXES.map((rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {INDEXES.map((columnIndex) => (
            <View
              key={columnIndex}
              style={[
                styles.square,
                { backgroundColor: squareColors[(rowIndex + columnIndex) % 2] },
              ]}
            />
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  square: { flex: 1, aspectRatio: 1 },
});
