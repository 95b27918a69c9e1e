import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '../../theme/useTheme';
import { Row, type RowProps } from '../Row';
import { Touchable } from '../Touchable';

interface SwitchRowProps extends Pick<RowProps, 'label' | 'description' | 'icon' | 'isDisabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, isDisabled, ...row }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const control = (
    <Switch
      // React Native translates `aria-*` props only in its basic components.
      accessibilityLabel={row.label}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      trackColor={{ true: colors.button, false: colors.textSecondary }}
      thumbColor={colors.onButton}
    />
  );
  // The whole row takes a tap, but only the switch is a control for a screen reader.
  return (
    <Touchable
      role="none"
      accessible={false}
      tabIndex={-1}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <Row {...row} trailing={control} />
    </Touchable>
  );
}
