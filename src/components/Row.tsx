import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_HEIGHT, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  label: string;
  description?: string;
  icon?: IconComponent;
  /** Stands in the position of `icon`. */
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a pressable row. Null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** One row of a `GroupedCard`. */
export function Row({
  label,
  description,
  icon,
  leading,
  value,
  trailing,
  onPress,
  isDestructive,
  isDisabled,
  ...accessibilityProps
}: RowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />}
      {leading}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <AppText color={isDestructive ? 'danger' : 'text'}>{label}</AppText>
          {description !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText color="textSecondary" numberOfLines={2} style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {trailing === undefined && <Icon icon={ChevronRight} color="textSecondary" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  // A value that does not fit beside the labels moves below them.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingVertical: 6,
  },
  labels: { flexGrow: 1, maxWidth: '100%' },
  value: { maxWidth: '100%' },
});
