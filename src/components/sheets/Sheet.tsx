import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { createStyles } from '../../theme/createStyles';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../theme/tokens';
import { useWindowClass } from '../../theme/useWindowClass';
import { AppText } from '../AppText';
import { FormScrollView } from '../FormScrollView';
import { IconButton } from '../IconButton';

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 80;
const SLIDE_ANIMATION = { duration: 180 };
/** The title does not scroll, so it has to leave room for the content. */
const MAX_TITLE_FONT_SCALE = 1.5;

export interface SheetAppearance {
  title: string;
  description?: string;
  /** A tall sheet does not scroll: its content fills it and brings its own list. */
  isTall?: boolean;
}

interface SheetProps extends SheetAppearance {
  onClose: () => void;
  children: ReactNode;
}

/** The frame of a bottom sheet, which a tablet shows as a centred dialog. Open one with `useDialogs`. */
export function Sheet({ title, description, isTall, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const t = useCommonMessages();
  const insets = useSafeAreaInsets();
  const { isTablet } = useWindowClass();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, SLIDE_ANIMATION)), [offset]);
  useAndroidBack(onClose);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      } else {
        offset.set(withTiming(0, SLIDE_ANIMATION));
      }
    });

  /** People tap outside to put the keyboard away, which must not discard what they entered. */
  function dismissKeyboardOrSheet(): void {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else {
      onClose();
    }
  }

  const paddingBottom = isTablet ? SPACING.md : Math.max(insets.bottom, SPACING.md);
  const contentStyle = [styles.content, { paddingBottom }];
  const content = (
    <>
      {description !== undefined && <AppText color="textSecondary">{description}</AppText>}
      {children}
    </>
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.overlay, isTablet && styles.centered, { paddingTop: insets.top + SPACING.lg }]}
    >
      <Pressable
        testID="sheet-backdrop"
        aria-hidden
        tabIndex={-1}
        onPress={dismissKeyboardOrSheet}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, isTablet && styles.dialog, isTall && styles.fill, slideStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            {!isTablet && <View style={styles.handle} />}
            <View style={styles.titleRow}>
              <AppText
                role="heading"
                variant="heading"
                numberOfLines={3}
                maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                style={styles.title}
              >
                {title}
              </AppText>
              <IconButton icon={X} label={t('close')} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {isTall ? (
          <View style={[styles.fill, contentStyle]}>{content}</View>
        ) : (
          <FormScrollView contentContainerStyle={contentStyle}>{content}</FormScrollView>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  centered: { justifyContent: 'center' },
  dialog: {
    maxWidth: 560,
    maxHeight: 760,
    marginBottom: SPACING.xl,
    paddingTop: SPACING.sm,
    borderRadius: RADIUS.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  fill: { flex: 1 },
  title: { flex: 1, marginVertical: SPACING.sm },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    gap: SPACING.sm,
    paddingRight: SPACING.md - 2,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.md },
}));
