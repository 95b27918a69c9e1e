import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles';
import { MIN_TOUCH_SIZE, SPACING, type ColorName } from '../theme/tokens';
import { AppText } from './AppText';
import { MAX_BAR_FONT_SCALE } from './Header';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface ToolbarProps {
  /** `ToolbarButton`s. They scroll when they do not fit. */
  children: ReactNode;
  /** Further controls, above the buttons. */
  accessory?: ReactNode;
  role?: 'toolbar' | 'tablist';
}

/** The bar at the bottom edge of a screen. */
export function Toolbar({ children, accessory, role = 'toolbar' }: ToolbarProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      {accessory}
      <ScrollView
        horizontal
        bounces={false}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.scrollContent}
      >
        <View role={role} style={styles.buttons}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

interface ToolbarButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  /** Makes the button one of a set of modes or tabs. */
  isSelected?: boolean;
  isTab?: boolean;
  isDisabled?: boolean;
  color?: ColorName;
}

export function ToolbarButton({
  icon,
  label,
  onPress,
  isSelected,
  isTab,
  isDisabled,
  color = 'text',
}: ToolbarButtonProps): ReactElement {
  const styles = useStyles();
  const shownColor = isSelected ? 'accent' : color;
  const selectionProps = isTab
    ? ({ role: 'tab', 'aria-selected': isSelected } as const)
    : ({ role: 'radio', 'aria-checked': isSelected } as const);
  return (
    <Touchable
      {...(isSelected === undefined ? {} : selectionProps)}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon icon={icon} color={shownColor} size={22} />
      <AppText variant="label" color={shownColor} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  scrollContent: { flexGrow: 1 },
  buttons: { flexGrow: 1, flexDirection: 'row' },
  button: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: SPACING.xs,
  },
}));
