import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';

import type { Document } from '../../core/entities/Document';
import type { Size } from '../../core/geometry/shapes';
import { usePageImage } from '../../hooks/usePageImage';
import { PaperImage } from './PaperImage';

interface PageThumbnailProps {
  document: Document;
  pageIndex: number;
  bounds: Size;
}

export function PageThumbnail({ document, pageIndex, bounds }: PageThumbnailProps): ReactElement {
  const widthPx = PixelRatio.getPixelSizeForLayoutSize(bounds.width);
  const { data, isError } = usePageImage(document, { pageIndex, widthPx });
  return (
    <PaperImage uri={data?.uri} bounds={bounds} placeholderIcon={isError ? ImageOff : undefined} />
  );
}
