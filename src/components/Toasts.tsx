import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../theme/tokens';
import { ThemeNameContext, useTheme } from '../theme/useTheme';
import { HEADER_HEIGHT } from './Header';
import { Notice, type NoticeTone } from './Notice';

const DURATION_MS = 2500;
const ERROR_DURATION_MS = 7000;

type ToastParams = ToastConfigParams<{ tone: NoticeTone }>;

const TOAST_CONFIG: ToastConfig = {
  notice: (params: ToastParams) => <ToastNotice {...params} />,
};

export function showToast(message: string, tone: NoticeTone = 'success'): void {
  const visibilityTime = tone === 'success' ? DURATION_MS : ERROR_DURATION_MS;
  Toast.show({ type: 'notice', text1: message, props: { tone }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Mount once, above everything else. Touches pass through a toast to the screen below. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <Toast
        config={TOAST_CONFIG}
        type="notice"
        topOffset={top + HEADER_HEIGHT}
        swipeable={false}
      />
    </View>
  );
}

/** Takes the opposite theme, so that it cannot be mistaken for a card of the screen below it. */
function ToastNotice({ text1 = '', props, isVisible }: ToastParams): ReactElement {
  const { themeName } = useTheme();
  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <ThemeNameContext value={themeName === 'dark' ? 'light' : 'dark'}>
        <Notice message={text1} tone={props.tone} />
      </ThemeNameContext>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  toast: {
    maxWidth: MAX_CONTENT_WIDTH,
    marginHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    boxShadow: '0 4px 20px rgba(0, 0, 0, 0.4)',
    pointerEvents: 'none',
  },
});
