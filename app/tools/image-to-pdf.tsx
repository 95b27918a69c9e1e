import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { parseSharedPhotos } from '../../src/features/image-to-pdf/data/parseSharedPhotos';
import { ImageToPdfScreen } from '../../src/features/image-to-pdf/ImageToPdfScreen';

/** `photos` is the JSON of the `LocalFile`s that another app shared. */
export default function ImageToPdfRoute(): ReactElement {
  const { folderId, start, photos } = useLocalSearchParams<{
    folderId?: string;
    start?: 'picker';
    photos?: string;
  }>();
  return (
    <ImageToPdfScreen
      folderId={folderId}
      sharedPhotos={parseSharedPhotos(photos)}
      startsWithPicker={start === 'picker'}
    />
  );
}
