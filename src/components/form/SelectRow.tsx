import type { ReactElement } from 'react';

import { Row, type RowProps } from '../Row';
import { useDialogs } from '../sheets/useDialogs';
import type { Option } from './OptionList';

interface SelectRowProps<Value> extends Pick<RowProps, 'label' | 'description' | 'icon'> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the chosen option and offers the others in a sheet. */
export function SelectRow<const Value>({
  options,
  value,
  onChange,
  ...row
}: SelectRowProps<Value>): ReactElement {
  const dialogs = useDialogs();

  async function selectOption(): Promise<void> {
    const selectedValue = await dialogs.selectOption({ title: row.label, options, value });
    if (selectedValue !== undefined) {
      onChange(selectedValue);
    }
  }

  const valueLabel = options.find((option) => option.value === value)?.label;
  return <Row {...row} value={valueLabel} onPress={() => void selectOption()} />;
}
