import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface AdjustableProps extends ViewProps {
  label: string;
  valueText: string;
  onStep(direction: 1 | -1): void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** One screen-reader element whose value changes with an upward or downward swipe. */
export function Adjustable({
  label,
  valueText,
  onStep,
  ...viewProps
}: AdjustableProps): ReactElement {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      {...viewProps}
    />
  );
}
