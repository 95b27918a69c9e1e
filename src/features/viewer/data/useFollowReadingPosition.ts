import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { Document } from '../../../core/entities/Document';

/** Keeps a covered Viewer on the page that the editor above it shows. */
export function useFollowReadingPosition(
  { lastPageIndex }: Document,
  goToPage: (pageIndex: number) => void,
): void {
  const isFocused = useIsFocused();
  const followPosition = useEffectEvent((pageIndex: number) => {
    if (!isFocused) {
      goToPage(pageIndex);
    }
  });
  useEffect(() => followPosition(lastPageIndex), [lastPageIndex]);
}
