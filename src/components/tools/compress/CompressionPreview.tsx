import { useState, type ReactElement } from 'react';

import type { Document } from '../../../core/entities/Document';
import type { ImageQuality } from '../../../core/images/compressionLevels';
import { ProgressCard } from '../../ProgressCard';
import { ErrorState, QueryView } from '../../QueryView';
import { PagePreview } from '../PagePreview';
import { PageComparison } from './PageComparison';
import { SizeComparison } from './SizeComparison';
import { useCompressionPreview } from './useCompressionPreview';
import { useCompressMessages } from './useCompressMessages';

const PREVIEW_HEIGHT_RATIO = 0.3;

interface CompressionPreviewProps {
  document: Document;
  imageQuality: ImageQuality;
}

/** Shows the exact size and the pages that running the tool will give. */
export function CompressionPreview({
  document,
  imageQuality,
}: CompressionPreviewProps): ReactElement {
  const t = useCompressMessages();
  const [pageIndex, setPageIndex] = useState(0);
  const { sizes, progress, pageUris } = useCompressionPreview(document, imageQuality, pageIndex);
  if (sizes.isError) {
    return <ErrorState error={sizes.error} onRetry={() => void sizes.refetch()} />;
  }
  return (
    <>
      {sizes.data ? (
        <SizeComparison {...sizes.data} />
      ) : (
        <ProgressCard label={t('calculating')} fraction={progress} />
      )}
      <PagePreview
        document={document}
        pageIndex={pageIndex}
        onChangePage={setPageIndex}
        heightRatio={PREVIEW_HEIGHT_RATIO}
      >
        {({ imageSize, bounds }) => (
          <QueryView query={pageUris}>
            {(uris) => <PageComparison uris={uris} pageSize={imageSize} bounds={bounds} />}
          </QueryView>
        )}
      </PagePreview>
    </>
  );
}
