import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AnnotationGate } from '../../../src/components/canvas/AnnotationGate';
import { SignScreen } from '../../../src/features/sign/SignScreen';

export default function SignRoute(): ReactElement {
  const { documentId, page } = useLocalSearchParams<{ documentId: string; page?: string }>();
  return (
    <AnnotationGate documentId={documentId}>
      {(props) => <SignScreen {...props} pageNumber={Number(page) || 1} />}
    </AnnotationGate>
  );
}
