import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTranslator } from '../../hooks/useTranslator';

interface AdjustableProps extends ViewProps {
  label: string;
  valueText: string;
  onStep(direction: 1 | -1): void;
}

/** One screen-reader element whose value changes with an upward or downward swipe. */
export function Adjustable({
  label,
  valueText,
  onStep,
  ...viewProps
}: AdjustableProps): ReactElement {
  const { t } = useTranslator();
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={label}
      aria-valuetext={valueText}
      accessibilityActions={[
        { name: 'increment', label: t('actions.increase') },
        { name: 'decrement', label: t('actions.decrease') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      {...viewProps}
    />
  );
}
