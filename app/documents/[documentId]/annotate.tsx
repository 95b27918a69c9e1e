import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AnnotationGate } from '../../../src/components/canvas/AnnotationGate';
import { parsePageNumber } from '../../../src/core/pages/parsePageNumber';
import { AnnotateScreen } from '../../../src/features/annotate/AnnotateScreen';

export default function AnnotateRoute(): ReactElement {
  const { documentId, page, tool } = useLocalSearchParams<{
    documentId: string;
    page?: string;
    tool?: string;
  }>();
  return (
    <AnnotationGate documentId={documentId}>
      {(props) => (
        <AnnotateScreen
          {...props}
          initialPageIndex={parsePageNumber(page, props.listing.pageSizes.length) ?? 0}
          startsWithText={tool === 'text'}
        />
      )}
    </AnnotationGate>
  );
}
