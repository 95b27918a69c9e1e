import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

/** Above this, two short options no longer share a line on a small phone. */
const MAX_FONT_SCALE = 1.5;

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice between two to four short options. */
export function SegmentedControl<const Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? 'onButton' : 'text'}
              isCentered
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card - 2,
  },
  selectedSegment: { backgroundColor: colors.button },
}));
