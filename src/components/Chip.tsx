import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  /** Makes the chip a toggle. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, isSelected }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} color={isSelected ? 'onButton' : 'accent'} size={14} />}
        <AppText
          variant="captionStrong"
          color={isSelected ? 'onButton' : 'text'}
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 280,
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.button, borderColor: colors.button },
  label: { flexShrink: 1 },
}));
