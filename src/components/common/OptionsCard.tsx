import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { ChoiceRow } from './ChoiceRow';
import { ModalCard } from './ModalCard';

/** The props of a control that selects one of several options. */
export interface SelectionProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  formatOption(option: Value): string;
  onChange(value: Value): void;
}

export interface OptionsCardProps<Value> extends SelectionProps<Value> {
  /** A second line under an option, such as a sample of its result. */
  describeOption?(option: Value): string;
  onClose(): void;
}

export function OptionsCard<Value>({
  label,
  options,
  value,
  formatOption,
  describeOption,
  onChange,
  onClose,
}: OptionsCardProps<Value>): ReactElement {
  const { haptics } = useServices();

  function selectOption(option: Value): void {
    haptics.playSelection();
    onClose();
    onChange(option);
  }

  return (
    <ModalCard title={label} onClose={onClose}>
      <ScrollView accessibilityRole="radiogroup">
        {options.map((option) => (
          <ChoiceRow
            key={String(option)}
            role="radio"
            label={formatOption(option)}
            description={describeOption?.(option)}
            isChecked={option === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </ScrollView>
    </ModalCard>
  );
}
