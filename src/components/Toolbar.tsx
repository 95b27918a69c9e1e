import { clamp } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles';
import { MaxFontScaleContext } from '../theme/MaxFontScaleContext';
import {
  CENTERED_COLUMN,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_SIZE,
  type ColorName,
} from '../theme/tokens';
import { AppText } from './AppText';
import { MAX_BAR_FONT_SCALE } from './Header';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

/** The width that the fullest toolbar needs at the default text size. */
export const FULL_TOOLBAR_WIDTH = 360;
const MAX_BUTTON_WIDTH = 160;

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
  const maxLabelScale = clamp(
    useWindowDimensions().width / FULL_TOOLBAR_WIDTH,
    1,
    MAX_BAR_FONT_SCALE,
  );
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <View style={CENTERED_COLUMN}>
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{accessory}</MaxFontScaleContext>
      </View>
      <ScrollView
        horizontal
        bounces={false}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.scrollContent}
      >
        <View role={role} style={styles.buttons}>
          <MaxFontScaleContext value={maxLabelScale}>{children}</MaxFontScaleContext>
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
      // With large text on iOS, a long press shows the label at full size.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon icon={icon} color={shownColor} size={22} />
      <AppText variant="label" color={shownColor}>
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
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  buttons: {
    flexGrow: 1,
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    justifyContent: 'center',
  },
  button: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: MAX_BUTTON_WIDTH,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 3,
  },
}));
