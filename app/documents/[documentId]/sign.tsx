import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AnnotationGate } from '../../../src/components/canvas/AnnotationGate';
import { parsePageNumber } from '../../../src/core/pages/parsePageNumber';
import { SignScreen } from '../../../src/features/sign/SignScreen';

export default function SignRoute(): ReactElement {
  const { documentId, page } = useLocalSearchParams<{ documentId: string; page?: string }>();
  return (
    <AnnotationGate documentId={documentId}>
      {(props) => (
        <SignScreen
          {...props}
          initialPageIndex={parsePageNumber(page, props.listing.pageSizes.length) ?? 0}
        />
      )}
    </AnnotationGate>
  );
}
