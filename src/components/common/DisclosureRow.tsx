import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { formatRowLabel, RowContent, type RowTexts } from './RowContent';
import { Touchable } from './Touchable';

interface DisclosureRowProps extends RowTexts {
  isExpanded: boolean;
  onChange(isExpanded: boolean): void;
}

export function DisclosureRow({
  isExpanded,
  onChange,
  ...texts
}: DisclosureRowProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={formatRowLabel(texts)}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
    >
      <RowContent
        {...texts}
        accessory={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
      />
    </Touchable>
  );
}
