import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DocumentGate } from '../../../src/components/documents/DocumentGate';
import { parsePageNumber } from '../../../src/core/pages/parsePageNumber';
import { OrganizeScreen } from '../../../src/features/organize/OrganizeScreen';

export default function OrganizeRoute(): ReactElement {
  const { documentId, page } = useLocalSearchParams<{ documentId: string; page?: string }>();
  return (
    <DocumentGate documentId={documentId}>
      {(document) => (
        <OrganizeScreen
          document={document}
          initialPageIndex={parsePageNumber(page, document.pageCount) ?? 0}
        />
      )}
    </DocumentGate>
  );
}
