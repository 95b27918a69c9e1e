import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '../../theme/useTheme';
import { Row, type RowProps } from '../Row';

interface SwitchRowProps extends Pick<RowProps, 'label' | 'description' | 'icon' | 'isDisabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, isDisabled, ...row }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const control = (
    <Switch
      aria-label={row.label}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      trackColor={{ true: colors.button, false: colors.textSecondary }}
      thumbColor={colors.onButton}
    />
  );
  return <Row {...row} trailing={control} />;
}
