import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CropCornersScreen } from '../../src/features/scanner/CropCornersScreen';

export default function CropCornersRoute(): ReactElement {
  const { pageId } = useLocalSearchParams<{ pageId: string }>();
  return <CropCornersScreen pageId={pageId} />;
}
