import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Row } from '../Row';

interface SliderRowProps {
  label: string;
  /** The value in the user's words, such as "40%". */
  valueLabel: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export function SliderRow({
  label,
  valueLabel,
  value,
  min,
  max,
  step,
  onChange,
}: SliderRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      <Row label={label} value={valueLabel} />
      <Slider
        // React Native translates `aria-*` props only in its basic components.
        accessibilityLabel={label}
        accessibilityValue={{ text: valueLabel }}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueLabel}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onValueChange={onChange}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {
    height: MIN_TOUCH_SIZE,
    marginHorizontal: SPACING.md,
    marginTop: -SPACING.sm,
    marginBottom: SPACING.xs,
  },
});
