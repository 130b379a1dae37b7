import type { ReactElement } from 'react';

import { Chip } from './Chip';
import type { SelectionProps } from './OptionsCard';
import { WrapRow } from './WrapRow';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  formatOption,
  onChange,
}: SelectionProps<Value>): ReactElement {
  return (
    <WrapRow accessibilityRole="radiogroup" accessibilityLabel={label}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={formatOption(option)}
          isChecked={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </WrapRow>
  );
}
