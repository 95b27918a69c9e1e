import type { ReactElement } from 'react';

import { PaperImage } from '../../../components/documents/PaperImage';
import type { ScanPage } from '../../../core/entities/ScanDraft';
import { useScanPageImage } from '../data/useScanPageImage';

const THUMBNAIL_PIXEL_COUNT = 60_000;
const THUMBNAIL_BOUNDS = { width: 48, height: 60 };

export function ScanThumbnail({ page }: { page: ScanPage }): ReactElement {
  const { data: uri } = useScanPageImage(page, THUMBNAIL_PIXEL_COUNT);
  return <PaperImage uri={uri} bounds={THUMBNAIL_BOUNDS} />;
}
