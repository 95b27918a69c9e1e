import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AnnotationGate } from '../../../src/components/canvas/AnnotationGate';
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
          pageNumber={Number(page) || 1}
          startsWithText={tool === 'text'}
        />
      )}
    </AnnotationGate>
  );
}
