import type { ReactElement } from 'react';

import { Notice } from '../../../components/Notice';
import type { Document } from '../../../core/entities/Document';
import { formatPageRanges } from '../../../core/pages/formatPageRanges';
import type { ExportDetails } from '../../../use-cases/tools/exportTool';
import { useExportMessages } from '../useExportMessages';
import { OcrNotice } from './OcrNotice';

/** Tells how the exported files differ from what the user may expect. */
export function ExportNotices({
  document,
  pageIndexesWithoutText,
  reducedPageIndexes,
}: ExportDetails & { document: Document }): ReactElement {
  const t = useExportMessages();
  return (
    <>
      {pageIndexesWithoutText.length > 0 && (
        <OcrNotice documentId={document.id} pageIndexes={pageIndexesWithoutText} />
      )}
      {reducedPageIndexes.length > 0 && (
        <Notice
          message={t('reducedPages', {
            count: reducedPageIndexes.length,
            pages: formatPageRanges(reducedPageIndexes),
          })}
        />
      )}
      {document.encrypted && <Notice tone="warning" message={t('unprotectedExport')} />}
    </>
  );
}
