import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { QueryView } from '../../../components/QueryView';
import { ImagePagePreview } from '../../../components/scanning/ImagePagePreview';
import type { ScanPage } from '../../../core/entities/ScanDraft';
import type { PageSize } from '../../../core/scan/pageLayout';
import { useScanPageImage } from '../data/useScanPageImage';
import { useScannerMessages } from '../useScannerMessages';

const PREVIEW_PIXEL_COUNT = 1_400_000;

export function ScanPagePreview({
  page,
  pageSize,
}: {
  page: ScanPage;
  pageSize: PageSize;
}): ReactElement {
  const t = useScannerMessages();
  const image = useScanPageImage(page, PREVIEW_PIXEL_COUNT);
  return (
    <>
      <QueryView query={image}>
        {(uri) => <ImagePagePreview uri={uri} pageSize={page.idFormat ? 'fit' : pageSize} />}
      </QueryView>
      {!page.corners && !page.detectedCorners && (
        <AppText variant="caption" color="warning" isCentered>
          {t('noDocumentFound')}
        </AppText>
      )}
    </>
  );
}
