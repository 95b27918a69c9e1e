import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { MAX_BAR_FONT_SCALE } from './Header';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

const COLOR_BY_VARIANT = {
  filled: 'onButton',
  outlined: 'text',
  destructive: 'danger',
  plain: 'accent',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `filled` button. */
  variant?: keyof typeof COLOR_BY_VARIANT;
  icon?: IconComponent;
  /** A smaller, round button for a bar of fixed height. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = COLOR_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon icon={icon} color={color} />}
      <AppText
        variant="bodyStrong"
        color={color}
        isCentered
        maxFontSizeMultiplier={isCompact ? MAX_BAR_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 0, borderRadius: RADIUS.full },
  label: { flexShrink: 1 },
  filled: { backgroundColor: colors.button },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  destructive: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.danger },
  plain: {},
}));
