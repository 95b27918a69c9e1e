import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Document } from '../../core/entities/Document';
import type { Size } from '../../core/geometry/shapes';
import { usePageImage } from '../../hooks/usePageImage';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useWindowClass } from '../../theme/useWindowClass';
import { AppText } from '../AppText';
import { PageStepper } from '../PageStepper';
import { QueryView } from '../QueryView';

const IMAGE_WIDTH_PX = 900;
const STAGE_PADDING = SPACING.lg;
const TABLET_HEIGHT = 480;

export interface PreviewedPage {
  /** Fills its parent. */
  image: ReactElement;
  imageSize: Size;
  /** The space that is available for the page. */
  bounds: Size;
}

interface PagePreviewProps {
  document: Document;
  pageIndex: number;
  onChangePage: (pageIndex: number) => void;
  /** The share of the window's height that the page may take on a phone. */
  heightRatio: number;
  children: (page: PreviewedPage) => ReactNode;
}

/** The frame of a tool's live preview, with buttons that turn the page. */
export function PagePreview({
  document,
  pageIndex,
  onChangePage,
  heightRatio,
  children,
}: PagePreviewProps): ReactElement {
  const common = useCommonMessages();
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const height = useWindowClass().isTablet ? TABLET_HEIGHT : Math.round(windowHeight * heightRatio);
  const [width, setWidth] = useState(0);
  const pageImage = usePageImage(document, { pageIndex, widthPx: IMAGE_WIDTH_PX });
  const { pageCount } = document;
  return (
    <View style={styles.frame}>
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width - 2 * STAGE_PADDING)}
        style={[styles.stage, { minHeight: height + 2 * STAGE_PADDING }]}
      >
        <QueryView query={pageImage}>
          {({ uri, widthPx, heightPx }) =>
            width > 0 &&
            children({
              image: (
                <Image
                  source={{ uri }}
                  cachePolicy="memory"
                  contentFit="fill"
                  style={StyleSheet.absoluteFill}
                />
              ),
              imageSize: { width: widthPx, height: heightPx },
              bounds: { width, height },
            })
          }
        </QueryView>
      </View>
      {pageCount > 1 && (
        <PageStepper pageIndex={pageIndex} pageCount={pageCount} onChange={onChangePage}>
          <AppText variant="captionStrong" aria-live="polite" isCentered style={styles.position}>
            {common('pagePosition', { pageNumber: pageIndex + 1, pageCount })}
          </AppText>
        </PageStepper>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: STAGE_PADDING,
    backgroundColor: colors.border,
  },
  position: { flex: 1 },
}));
