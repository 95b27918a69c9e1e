import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { HIGHLIGHT_PALETTE, INK_PALETTE } from '../../../components/canvas/palettes';
import { useCanvasMessages } from '../../../components/canvas/useCanvasMessages';
import { ColorSwatches } from '../../../components/form/ColorSwatches';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import type { Stroke } from '../../../core/entities/Annotation';
import { createStyles } from '../../../theme/createStyles';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../theme/tokens';
import { useAnnotateMessages } from '../useAnnotateMessages';

const CHOICES_BY_KIND = {
  ink: { swatches: INK_PALETTE, widths: [0.5, 1, 2, 4, 8] },
  highlight: { swatches: HIGHLIGHT_PALETTE, widths: [6, 10, 14, 20, 30] },
};
const LINE_HEIGHTS = [1, 2, 4, 7, 11];

export type PenStyle = Pick<Stroke, 'color' | 'width'>;

export const DEFAULT_PEN_STYLES: Record<Stroke['kind'], PenStyle> = {
  ink: { color: INK_PALETTE[1].color, width: 2 },
  highlight: { color: HIGHLIGHT_PALETTE[0].color, width: 14 },
};

interface PenOptionsProps {
  kind: Stroke['kind'];
  penStyle: PenStyle;
  onChange: (penStyle: PenStyle) => void;
}

/** A pen's colours, and a button that swaps them for its widths. */
export function PenOptions({ kind, penStyle, onChange }: PenOptionsProps): ReactElement {
  const t = useAnnotateMessages();
  const canvasMessages = useCanvasMessages();
  const [showsWidths, setShowsWidths] = useState(false);
  const { swatches, widths } = CHOICES_BY_KIND[kind];

  if (showsWidths) {
    return (
      <>
        {widths.map((width, index) => (
          <WidthButton
            key={width}
            role="radio"
            aria-label={canvasMessages('sizeInPoints', { size: width })}
            aria-checked={width === penStyle.width}
            lineHeight={LINE_HEIGHTS[index]}
            onPress={() => {
              onChange({ ...penStyle, width });
              setShowsWidths(false);
            }}
          />
        ))}
      </>
    );
  }
  return (
    <>
      <ColorSwatches
        swatches={swatches}
        value={penStyle.color}
        onChange={(color) => onChange({ ...penStyle, color })}
      />
      <WidthButton
        aria-label={t('width')}
        lineHeight={LINE_HEIGHTS[widths.indexOf(penStyle.width)]}
        onPress={() => setShowsWidths(true)}
      />
    </>
  );
}

function WidthButton({
  lineHeight,
  ...props
}: TouchableProps & { lineHeight: number }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...props} style={styles.target}>
      <View style={[styles.frame, props['aria-checked'] && styles.selected]}>
        <View style={[styles.line, { height: lineHeight }]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  frame: {
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  line: { width: 26, borderRadius: RADIUS.full, backgroundColor: colors.text },
}));
