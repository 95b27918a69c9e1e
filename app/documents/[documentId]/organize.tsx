import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DocumentGate } from '../../../src/components/documents/DocumentGate';
import { OrganizeScreen } from '../../../src/features/organize/OrganizeScreen';

export default function OrganizeRoute(): ReactElement {
  const { documentId, page } = useLocalSearchParams<{ documentId: string; page?: string }>();
  return (
    <DocumentGate documentId={documentId}>
      {(document) => <OrganizeScreen document={document} pageNumber={Number(page) || 1} />}
    </DocumentGate>
  );
}
