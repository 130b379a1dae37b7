import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { RADII } from '../../theme/spacing';
import { clampNumber } from '../../utils/number';
import { Adjustable } from '../common/Adjustable';
import { WHEEL_ROW_HEIGHT, WheelRow } from './WheelRow';

interface WheelProps {
  label: string;
  optionLabels: readonly string[];
  /** The wheel scrolls to it on mount only, because a later scroll would interrupt a fling. */
  selectedIndex: number;
  onSelect(index: number): void;
  /** The wheel's share of the row's width. */
  flex?: number;
}

/** The height of the rows above the selected one, and of those below it. */
const SIDE_HEIGHT = 2 * WHEEL_ROW_HEIGHT;

export function Wheel({
  label,
  optionLabels,
  selectedIndex,
  onSelect,
  flex = 1,
}: WheelProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const scrollViewRef = useRef<ScrollView>(null);
  const [initialOffset] = useState({ x: 0, y: selectedIndex * WHEEL_ROW_HEIGHT });
  const onSelectRef = useRef(onSelect);
  useEffect(() => {
    onSelectRef.current = onSelect;
  });

  const scrollToIndex = useCallback((index: number) => {
    scrollViewRef.current?.scrollTo({ y: index * WHEEL_ROW_HEIGHT, animated: false });
  }, []);

  // Stable, so that a scroll renders two rows and not all of them.
  const selectIndex = useCallback(
    (index: number) => {
      onSelectRef.current(index);
      scrollToIndex(index);
    },
    [scrollToIndex],
  );

  const clampIndex = (index: number): number => clampNumber(index, 0, optionLabels.length - 1);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    // A throttled scroll event can arrive after the wheel has unmounted.
    if (!scrollViewRef.current) return;
    const index = clampIndex(Math.round(nativeEvent.contentOffset.y / WHEEL_ROW_HEIGHT));
    if (index === selectedIndex) return;
    haptics.playSelection();
    onSelect(index);
  }

  return (
    <Adjustable
      label={label}
      valueText={optionLabels[selectedIndex]}
      onStep={(direction) => selectIndex(clampIndex(selectedIndex + direction))}
      style={[styles.wheel, { flex }]}
    >
      <View style={[styles.selectionBand, { backgroundColor: colors.accentSurface }]} />
      <ScrollView
        ref={scrollViewRef}
        importantForAccessibility="no-hide-descendants"
        nestedScrollEnabled
        contentOffset={initialOffset}
        showsVerticalScrollIndicator={false}
        snapToInterval={WHEEL_ROW_HEIGHT}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onMomentumScrollEnd={handleScroll}
        onContentSizeChange={() => scrollToIndex(selectedIndex)}
        contentContainerStyle={styles.content}
      >
        {optionLabels.map((optionLabel, index) => (
          <WheelRow
            key={optionLabel}
            label={optionLabel}
            index={index}
            isSelected={index === selectedIndex}
            onPress={selectIndex}
          />
        ))}
      </ScrollView>
    </Adjustable>
  );
}

const styles = StyleSheet.create({
  wheel: { height: WHEEL_ROW_HEIGHT + 2 * SIDE_HEIGHT },
  selectionBand: {
    position: 'absolute',
    top: SIDE_HEIGHT,
    left: 0,
    right: 0,
    height: WHEEL_ROW_HEIGHT,
    borderRadius: RADII.md,
  },
  content: { paddingVertical: SIDE_HEIGHT },
});
