import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReviewScreen } from '../../src/features/scanner/ReviewScreen';

export default function ReviewRoute(): ReactElement {
  const { pageId } = useLocalSearchParams<{ pageId?: string }>();
  return <ReviewScreen initialPageId={pageId} />;
}
