import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { AppText } from '../../../components/AppText';
import { EMPTY_STROKE, extendStroke, LiveStroke } from '../../../components/canvas/LiveStroke';
import { SignatureStrokes } from '../../../components/canvas/SignatureStrokes';
import { MAX_BAR_FONT_SCALE } from '../../../components/Header';
import { SIGNATURE_STROKE_WIDTH } from '../../../core/annotations/signaturePath';
import { createStrokePath, type StrokePoint } from '../../../core/annotations/strokePath';
import { LIGHT_COLORS, PAPER_COLOR, RADIUS, SPACING } from '../../../theme/tokens';
import { useSignMessages } from '../useSignMessages';

interface SignaturePadProps {
  strokes: StrokePoint[][];
  color: string;
  onStroke: (points: StrokePoint[]) => void;
}

export function SignaturePad({ strokes, color, onStroke }: SignaturePadProps): ReactElement {
  const t = useSignMessages();
  const liveStroke = useSharedValue(EMPTY_STROKE);
  const touchId = useSharedValue<number | undefined>(undefined);
  const svgPath = strokes.map(createStrokePath).join('');

  // The live stroke stays until `strokes` shows it, so that it does not flicker.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (touchId.get() === undefined) {
        liveStroke.set(EMPTY_STROKE);
      }
    });
  });

  const gesture = Gesture.Pan()
    .minDistance(0)
    .onTouchesDown(({ changedTouches: [touch] }) => {
      if (touchId.get() === undefined) {
        touchId.set(touch.id);
        liveStroke.set(extendStroke(EMPTY_STROKE, touch));
      }
    })
    .onTouchesMove(({ changedTouches }) => {
      const touch = changedTouches.find(({ id }) => id === touchId.get());
      if (touch) {
        liveStroke.set(extendStroke(liveStroke.get(), touch));
      }
    })
    .onFinalize(() => {
      if (touchId.get() !== undefined) {
        touchId.set(undefined);
        scheduleOnRN(onStroke, liveStroke.get().points);
      }
    });

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={t('pad')} collapsable={false} style={styles.pad}>
        <View style={styles.baseline}>
          <AppText
            variant="caption"
            isCentered
            selectable={false}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.hint}
          >
            {t('padHint')}
          </AppText>
        </View>
        <Svg width="100%" height="100%" style={styles.strokes}>
          <SignatureStrokes svgPath={svgPath} color={color} />
        </Svg>
        <LiveStroke stroke={liveStroke} color={color} width={SIGNATURE_STROKE_WIDTH} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: {
    height: 200,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: PAPER_COLOR,
    borderWidth: 1,
    borderColor: LIGHT_COLORS.outline,
  },
  baseline: {
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: LIGHT_COLORS.outline,
  },
  hint: { color: LIGHT_COLORS.textSecondary },
  strokes: { position: 'absolute', pointerEvents: 'none' },
});
