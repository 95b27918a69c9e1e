import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DocumentGate } from '../../../src/components/documents/DocumentGate';
import { ViewerScreen } from '../../../src/features/viewer/ViewerScreen';

export default function ViewerRoute(): ReactElement {
  const { documentId, page } = useLocalSearchParams<{ documentId: string; page?: string }>();
  return (
    <DocumentGate documentId={documentId}>
      {(document) => <ViewerScreen document={document} pageNumber={Number(page) || undefined} />}
    </DocumentGate>
  );
}
