import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DocumentGate } from '../../../src/components/documents/DocumentGate';
import { parsePageNumber } from '../../../src/core/pages/parsePageNumber';
import { FillScreen } from '../../../src/features/form-fill/FillScreen';

export default function FillRoute(): ReactElement {
  const { documentId, page, mode } = useLocalSearchParams<{
    documentId: string;
    page?: string;
    mode?: string;
  }>();
  return (
    <DocumentGate documentId={documentId}>
      {(document) => (
        <FillScreen
          document={document}
          initialPageIndex={parsePageNumber(page, document.pageCount) ?? 0}
          startsWithAiMatch={mode === 'aiMatch'}
        />
      )}
    </DocumentGate>
  );
}
