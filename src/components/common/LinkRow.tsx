import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { formatRowLabel, RowContent, type RowTexts } from './RowContent';
import { Touchable } from './Touchable';

interface LinkRowProps extends RowTexts {
  onPress(): void;
  isDisabled?: boolean;
  /** Defaults to the row's visible texts. */
  accessibilityLabel?: string;
}

export function LinkRow({
  onPress,
  isDisabled,
  accessibilityLabel,
  ...texts
}: LinkRowProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? formatRowLabel(texts)}
      onPress={() => onPress()}
      disabled={isDisabled}
    >
      <RowContent {...texts} accessory={<Icon name="chevron-forward" size={18} />} />
    </Touchable>
  );
}
