import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, MAX_WIDE_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Header, HEADER_HEIGHT, TabHeader, type HeaderProps } from './Header';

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
  const padding = {
    paddingTop: HEADER_HEIGHT + SPACING.sm,
    paddingBottom: SPACING.lg + (footer ? 0 : bottom),
  };
  return (
    <Screen>
      <View style={styles.floatingHeader}>
        <Header title={title} actions={actions} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: top }}
        contentContainerStyle={[styles.column, isWide && styles.wide, styles.content, padding]}
      >
        {children}
      </ScrollView>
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
      <TabHeader {...header} />
      <ScrollView contentContainerStyle={[styles.column, isWide && styles.wide, styles.content]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

/** Holds a screen's main buttons above the home indicator. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return <View style={[styles.column, styles.footer, { paddingBottom }]}>{children}</View>;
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
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
  },
  wide: { maxWidth: MAX_WIDE_CONTENT_WIDTH },
  content: { flexGrow: 1, gap: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { gap: SPACING.sm },
});
