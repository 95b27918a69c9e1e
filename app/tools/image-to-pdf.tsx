import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ImageToPdfScreen } from '../../src/features/image-to-pdf/ImageToPdfScreen';

export default function ImageToPdfRoute(): ReactElement {
  const { folderId, start } = useLocalSearchParams<{ folderId?: string; start?: 'picker' }>();
  return <ImageToPdfScreen folderId={folderId} startsWithPicker={start === 'picker'} />;
}
