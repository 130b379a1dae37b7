import { useState, type ReactElement } from 'react';

import type { IconName } from './Icon';
import { LinkRow } from './LinkRow';
import { OptionsCard, type OptionsCardProps } from './OptionsCard';

interface SelectRowProps<Value> extends Omit<OptionsCardProps<Value>, 'onClose'> {
  iconName: IconName;
}

/** A row that shows the current choice, and opens a card that lists all options. */
export function SelectRow<Value>({ iconName, ...cardProps }: SelectRowProps<Value>): ReactElement {
  const { label, value, formatOption } = cardProps;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow
        label={label}
        iconName={iconName}
        value={formatOption(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionsCard {...cardProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
