import { useSettings } from '../../../hooks/useSettings';
import { useWindowClass } from '../../../theme/useWindowClass';

/** A tile is too narrow for a title in large text, so the Library then always shows a list. */
export function useIsGridLayout(): boolean {
  const { hasLargeText } = useWindowClass();
  return useSettings().libraryLayout === 'grid' && !hasLargeText;
}
