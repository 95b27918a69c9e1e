import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MaxFontScaleContext } from '../theme/MaxFontScaleContext';
import { CENTERED_COLUMN, MAX_WIDE_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { FormScrollView } from './FormScrollView';
import { Header, HEADER_HEIGHT, TabHeader, type HeaderProps } from './Header';

/** A footer shares the screen with the content that it acts on. */
const MAX_FOOTER_FONT_SCALE = 1.5;

/** The background of every screen. Its content shrinks to stay above the keyboard. */
export function Screen({ children }: { children?: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const { left, right } = useSafeAreaInsets();
  return (
    <LinearGradient colors={colors.backgroundGradient} style={styles.fill}>
      {/* Android draws edge to edge, so it needs the padding as iOS does. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.fill, { marginLeft: left, marginRight: right }]}>{children}</View>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

interface ScrollScreenProps extends HeaderProps {
  children: ReactNode;
  /** Stays at the bottom, within reach of the thumb. Usually the screen's filled button. */
  footer?: ReactNode;
  /** For content that fills a tablet with several columns. */
  isWide?: boolean;
}

/** A stacked screen whose content scrolls under its floating header. */
export function ScrollScreen({
  title,
  actions,
  footer,
  isWide,
  children,
}: ScrollScreenProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const [topColor] = useTheme().colors.backgroundGradient;
  const padding = {
    paddingTop: HEADER_HEIGHT + SPACING.sm,
    paddingBottom: SPACING.lg + (footer ? 0 : bottom),
  };
  return (
    <Screen>
      <View style={styles.floatingHeader}>
        <LinearGradient
          colors={[topColor, `${topColor}e6`, `${topColor}00`]}
          locations={[0, 0.7, 1]}
          style={styles.headerFade}
        />
        <Header title={title} actions={actions} />
      </View>
      <FormScrollView
        style={{ marginTop: top }}
        contentContainerStyle={[styles.column, isWide && styles.wide, styles.content, padding]}
      >
        {children}
      </FormScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </Screen>
  );
}

/** A tab whose content scrolls below its large title. */
export function TabScreen({
  children,
  isWide,
  ...header
}: Omit<ScrollScreenProps, 'footer'>): ReactElement {
  return (
    <Screen>
      <View style={[CENTERED_COLUMN, isWide && styles.wide]}>
        <TabHeader {...header} />
      </View>
      <ScrollView contentContainerStyle={[styles.column, isWide && styles.wide, styles.content]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

/** Holds a screen's main buttons above the home indicator. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.footer}
      contentContainerStyle={[styles.column, styles.footerContent, { paddingBottom }]}
    >
      <MaxFontScaleContext value={MAX_FOOTER_FONT_SCALE}>{children}</MaxFontScaleContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  floatingHeader: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  headerFade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -SPACING.sm,
    height: HEADER_HEIGHT + SPACING.sm,
    pointerEvents: 'none',
  },
  column: {
    ...CENTERED_COLUMN,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
  },
  wide: { maxWidth: MAX_WIDE_CONTENT_WIDTH },
  content: { flexGrow: 1, gap: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: '55%' },
  footerContent: { gap: SPACING.sm },
});
