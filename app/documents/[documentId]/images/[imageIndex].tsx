import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ImagePreviewScreen } from '../../../../src/features/extract/ImagePreviewScreen';

export default function ImagePreviewRoute(): ReactElement {
  const { documentId, imageIndex } = useLocalSearchParams<{
    documentId: string;
    imageIndex: string;
  }>();
  return <ImagePreviewScreen documentId={documentId} imageIndex={Number(imageIndex)} />;
}
