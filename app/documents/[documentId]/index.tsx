import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DocumentGate } from '../../../src/components/documents/DocumentGate';
import { parsePageNumber } from '../../../src/core/pages/parsePageNumber';
import { ViewerScreen } from '../../../src/features/viewer/ViewerScreen';

export default function ViewerRoute(): ReactElement {
  const { documentId, page, query } = useLocalSearchParams<{
    documentId: string;
    page?: string;
    query?: string;
  }>();
  return (
    <DocumentGate documentId={documentId}>
      {(document) => (
        <ViewerScreen
          document={document}
          initialPageIndex={parsePageNumber(page, document.pageCount) ?? document.lastPageIndex}
          initialQuery={query}
        />
      )}
    </DocumentGate>
  );
}
