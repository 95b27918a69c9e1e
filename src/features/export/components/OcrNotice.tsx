import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { openTool } from '../../../components/tools/useToolMenu';
import { formatPageRanges } from '../../../core/pages/formatPageRanges';
import { useExportMessages } from '../useExportMessages';

interface OcrNoticeProps {
  documentId: string;
  /** The pages without text. Omit it when no selected page has any. */
  pageIndexes?: number[];
}

export function OcrNotice({ documentId, pageIndexes }: OcrNoticeProps): ReactElement {
  const t = useExportMessages();
  const message = pageIndexes
    ? t('pagesWithoutText', { count: pageIndexes.length, pages: formatPageRanges(pageIndexes) })
    : t('noText');
  return (
    <Notice tone="warning" message={message}>
      <Button
        variant="outlined"
        icon={ScanText}
        label={t('recognizeText')}
        onPress={() => openTool('/tools/ocr', [documentId])}
      />
    </Notice>
  );
}
