import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { MIN_TOUCH_SIZE } from '../../theme/spacing';
import { clampNumber } from '../../utils/number';
import { Adjustable } from './Adjustable';
import { AppText } from './AppText';
import { WrapRow } from './WrapRow';

interface SliderFieldProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  /** The change for one screen-reader gesture. */
  accessibilityStep: number;
  unit?: string;
  onChange(value: number): void;
}

/** A labelled slider for an integer. */
export function SliderField({
  label,
  value,
  minimum,
  maximum,
  accessibilityStep,
  unit = '',
  onChange,
}: SliderFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Adjustable
      label={label}
      valueText={`${value}${unit}`}
      onStep={(direction) =>
        onChange(clampNumber(value + direction * accessibilityStep, minimum, maximum))
      }
    >
      <WrapRow>
        <AppText>{label}</AppText>
        <AppText isBold color="accent">{`${value}${unit}`}</AppText>
      </WrapRow>
      <View aria-hidden>
        <Slider
          value={value}
          minimumValue={minimum}
          maximumValue={maximum}
          step={1}
          tapToSeek
          onValueChange={(sliderValue) => onChange(Math.round(sliderValue))}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
      </View>
    </Adjustable>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
