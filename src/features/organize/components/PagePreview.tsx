import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { PaperImage } from '../../../components/documents/PaperImage';
import type { Document } from '../../../core/entities/Document';
import { fitSize, type Size } from '../../../core/geometry/shapes';
import type { ArrangedPage } from '../../../core/pages/pageArrangement';
import { useDocument } from '../../../hooks/useDocuments';
import { usePageImage } from '../../../hooks/usePageImage';
import { createStyles } from '../../../theme/createStyles';
import { PAPER_COLOR } from '../../../theme/tokens';

interface PagePreviewProps {
  page: ArrangedPage;
  bounds: Size;
}

/** A page as it will look once the arrangement is applied. */
export function PagePreview({ page, bounds }: PagePreviewProps): ReactElement {
  const document = useDocument(page.documentId);
  // A restored draft can hold pages of a document that has been deleted since.
  if (!document) {
    return <PaperImage uri={undefined} bounds={bounds} placeholderIcon={ImageOff} />;
  }
  return <RotatedPage document={document} page={page} bounds={bounds} />;
}

function RotatedPage({
  document,
  page,
  bounds,
}: PagePreviewProps & { document: Document }): ReactElement {
  const styles = useStyles();
  const { pageIndex, rotation, isBlank } = page;
  const widthPx = PixelRatio.getPixelSizeForLayoutSize(bounds.width);
  const { data: image, isError } = usePageImage(document, { pageIndex, widthPx });
  const uprightBounds =
    rotation % 180 === 0 ? bounds : { width: bounds.height, height: bounds.width };
  const pageSize = image ? { width: image.widthPx, height: image.heightPx } : bounds;

  return (
    <View style={[styles.frame, bounds]}>
      <View style={{ transform: [{ rotate: `${rotation}deg` }] }}>
        {isBlank ? (
          <View style={[styles.blankPage, fitSize(pageSize, uprightBounds)]} />
        ) : (
          <PaperImage
            uri={image?.uri}
            bounds={uprightBounds}
            placeholderIcon={isError ? ImageOff : undefined}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  blankPage: {
    borderRadius: 4,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: PAPER_COLOR,
  },
}));
