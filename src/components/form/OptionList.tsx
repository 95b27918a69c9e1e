import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { GroupedCard } from '../GroupedCard';
import { Icon } from '../Icon';
import { Row, type RowProps } from '../Row';

export interface Option<Value> extends Pick<RowProps, 'label' | 'description' | 'icon'> {
  value: Value;
}

interface OptionListProps<Value> {
  caption?: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A card of radio rows. */
export function OptionList<const Value>({
  caption,
  options,
  value: selectedValue,
  onChange,
}: OptionListProps<Value>): ReactElement {
  return (
    <GroupedCard caption={caption}>
      {options.map(({ value, ...row }) => (
        <Row
          key={String(value)}
          {...row}
          role="radio"
          aria-checked={value === selectedValue}
          trailing={value === selectedValue ? <Icon icon={Check} color="accent" /> : null}
          onPress={() => onChange(value)}
        />
      ))}
    </GroupedCard>
  );
}
