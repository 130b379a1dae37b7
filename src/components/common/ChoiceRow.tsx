import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { formatRowLabel, RowContent, type RowTexts } from './RowContent';
import { Touchable } from './Touchable';

interface ChoiceRowProps extends RowTexts {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress(): void;
}

const ICON_NAMES = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

export function ChoiceRow({ role, isChecked, onPress, ...texts }: ChoiceRowProps): ReactElement {
  const iconName = ICON_NAMES[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <Touchable
      accessibilityRole={role}
      accessibilityLabel={formatRowLabel(texts)}
      aria-checked={isChecked}
      onPress={() => onPress()}
    >
      <RowContent
        {...texts}
        accessory={<Icon name={iconName} color={isChecked ? 'accent' : 'textSecondary'} />}
      />
    </Touchable>
  );
}
