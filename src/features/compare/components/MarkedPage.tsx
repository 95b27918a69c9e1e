import FileX from 'lucide-react-native/icons/file-x';
import ImageOff from 'lucide-react-native/icons/image-off';
import { Fragment, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { PaperImage } from '../../../components/documents/PaperImage';
import { openDocument } from '../../../components/navigation';
import { Touchable } from '../../../components/Touchable';
import type { Document } from '../../../core/entities/Document';
import { transformRect } from '../../../core/geometry/matrix';
import type { Change } from '../../../core/operations/compareDocuments';
import type { ChangePosition } from '../../../core/tools/changeNavigation';
import { usePageImage } from '../../../hooks/usePageImage';
import { LIGHT_COLORS, SPACING } from '../../../theme/tokens';
import { useCompareMessages } from '../useCompareMessages';

const PLACEHOLDER_HEIGHT_RATIO = 4 / 3;

// The page is white in both themes. `lineOffset` is the line's depth in a word's box.
const APPEARANCE_BY_SIDE = {
  deleted: { label: 'original', color: LIGHT_COLORS.danger, lineOffset: 0.55 },
  inserted: { label: 'revised', color: LIGHT_COLORS.success, lineOffset: 1 },
} as const;

interface MarkedPageProps {
  document: Document;
  side: keyof typeof APPEARANCE_BY_SIDE;
  changes: Change[];
  position: ChangePosition;
  width: number;
}

/** One version of a page, with its deletions struck through or its insertions underlined. */
export function MarkedPage(props: MarkedPageProps): ReactElement {
  const { document, side, position, width } = props;
  const t = useCompareMessages();
  const hasPage = position.pageIndex < document.pageCount;
  return (
    <Touchable
      disabled={!hasPage}
      onPress={() => openDocument(document.id, position.pageIndex)}
      style={{ width }}
    >
      <AppText variant="captionStrong">{t(APPEARANCE_BY_SIDE[side].label)}</AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.title}>
        {hasPage ? document.title : t('missingPage')}
      </AppText>
      {hasPage ? (
        <MarkedImage {...props} />
      ) : (
        <PaperImage
          uri={undefined}
          bounds={{ width, height: width * PLACEHOLDER_HEIGHT_RATIO }}
          placeholderIcon={FileX}
        />
      )}
    </Touchable>
  );
}

function MarkedImage({ document, side, changes, position, width }: MarkedPageProps): ReactElement {
  const { color, lineOffset } = APPEARANCE_BY_SIDE[side];
  const widthPx = PixelRatio.getPixelSizeForLayoutSize(width);
  const { data: image, isError } = usePageImage(document, {
    pageIndex: position.pageIndex,
    widthPx,
  });
  const height = width * (image ? image.heightPx / image.widthPx : PLACEHOLDER_HEIGHT_RATIO);
  const marks = changes.flatMap((change, changeIndex) =>
    change[side].boxes.map((box) => ({
      box: transformRect([width, 0, 0, height, 0, 0], box),
      isCurrent: changeIndex === position.changeIndex,
    })),
  );
  return (
    <View aria-hidden>
      <PaperImage
        uri={image?.uri}
        bounds={{ width, height }}
        placeholderIcon={isError ? ImageOff : undefined}
      />
      {image && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {marks.map(({ box, isCurrent }, index) => {
            const lineY = box.y + box.height * lineOffset;
            return (
              <Fragment key={index}>
                <Rect
                  {...box}
                  fill={color}
                  fillOpacity={0.3}
                  stroke={isCurrent ? LIGHT_COLORS.accent : 'none'}
                />
                <Line
                  x1={box.x}
                  x2={box.x + box.width}
                  y1={lineY}
                  y2={lineY}
                  stroke={color}
                  strokeWidth={0.75}
                />
              </Fragment>
            );
          })}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ title: { marginBottom: SPACING.sm } });
