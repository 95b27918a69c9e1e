import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DocumentGate } from '../../../src/components/documents/DocumentGate';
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
          initialPageIndex={(Number(page) || 1) - 1}
          startsWithAiMatch={mode === 'aiMatch'}
        />
      )}
    </DocumentGate>
  );
}
