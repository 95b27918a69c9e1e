import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { GroupedCard } from '../GroupedCard';
import { Icon } from '../Icon';
import { Row, type RowProps } from '../Row';

export interface Option<Value> extends Pick<
  RowProps,
  'label' | 'description' | 'icon' | 'leading'
> {
  value: Value;
}

export interface OptionListProps<Value> {
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A card of radio rows. */
export function OptionList<const Value>({
  caption,
  options,
  ...selection
}: OptionListProps<Value> & { caption?: string }): ReactElement {
  return (
    <GroupedCard caption={caption}>
      {options.map((option) => (
        <OptionRow key={String(option.value)} option={option} {...selection} />
      ))}
    </GroupedCard>
  );
}

export function OptionRow<const Value>({
  option: { value, ...row },
  value: selectedValue,
  onChange,
}: Omit<OptionListProps<Value>, 'options'> & { option: Option<Value> }): ReactElement {
  const isSelected = value === selectedValue;
  return (
    <Row
      {...row}
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected ? <Icon icon={Check} color="accent" /> : null}
      onPress={() => onChange(value)}
    />
  );
}
