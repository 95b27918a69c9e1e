import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, ROW_HEIGHT, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { useWindowClass } from '../../theme/useWindowClass';
import { AppText } from '../AppText';
import { Row } from '../Row';

const INLINE_LABEL_WIDTH = 70;
const INLINE_VALUE_WIDTH = 48;

interface SliderRowProps {
  label: string;
  /** The value in the user's words, such as "40%". */
  valueLabel: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** Puts a short label and value beside the slider, unless the text is large. */
  isCompact?: boolean;
  onChange: (value: number) => void;
}

export function SliderRow({
  label,
  valueLabel,
  value,
  min,
  max,
  step,
  isCompact,
  onChange,
}: SliderRowProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { hasLargeText } = useWindowClass();
  const isInline = isCompact && !hasLargeText;
  const slider = (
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
      style={isInline ? styles.inlineSlider : styles.slider}
    />
  );

  if (isInline) {
    return (
      <View style={styles.inlineRow}>
        <AppText style={{ minWidth: INLINE_LABEL_WIDTH * fontScale }}>{label}</AppText>
        {slider}
        <AppText
          color="textSecondary"
          style={{ minWidth: INLINE_VALUE_WIDTH * fontScale, textAlign: 'right' }}
        >
          {valueLabel}
        </AppText>
      </View>
    );
  }
  return (
    <View>
      <Row label={label} value={valueLabel} />
      {slider}
    </View>
  );
}

const styles = StyleSheet.create({
  inlineRow: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  inlineSlider: { flex: 1, height: MIN_TOUCH_SIZE },
  slider: {
    height: MIN_TOUCH_SIZE,
    marginHorizontal: SPACING.md,
    marginTop: -SPACING.sm,
    marginBottom: SPACING.xs,
  },
});
