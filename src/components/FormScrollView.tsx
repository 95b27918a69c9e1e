import { useRef, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type HostInstance,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';

import { SPACING } from '../theme/tokens';

/** Room for a field's hint or error. */
const MARGIN_BELOW_INPUT = SPACING.xl;

type FormScrollViewProps = Pick<ScrollViewProps, 'style' | 'contentContainerStyle' | 'children'>;

/** A `ScrollView` that keeps its focused input in view when the keyboard shortens it. */
export function FormScrollView({
  style,
  contentContainerStyle,
  children,
}: FormScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<Partial<HostInstance>>(null);
  const scrollOffsetRef = useRef(0);

  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current) {
      return;
    }
    focusedInputRef.current?.measureLayout?.(contentRef.current, (_x, y, _width, height) => {
      const minOffset = y + height + MARGIN_BELOW_INPUT - layout.height;
      if (scrollOffsetRef.current < minOffset) {
        scrollRef.current?.scrollTo({ y: minOffset });
      }
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={revealFocusedInput}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      style={style}
      contentContainerStyle={styles.container}
    >
      <View
        ref={contentRef}
        collapsable={false}
        onFocus={({ target }) => {
          focusedInputRef.current = target;
        }}
        onBlur={() => {
          focusedInputRef.current = null;
        }}
        style={contentContainerStyle}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
