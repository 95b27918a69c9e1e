import type { AccessibilityActionInfo } from 'react-native';

import type { Point } from '../core/geometry/shapes';
import { useCommonMessages } from '../i18n/useCommonMessages';

/** Returns the accessibility actions that replace a drag. Each moves by `step`. */
export function useMoveActions(step: number): (AccessibilityActionInfo & { offset: Point })[] {
  const t = useCommonMessages();
  return [
    { name: 'moveUp', label: t('moveUp'), offset: { x: 0, y: -step } },
    { name: 'moveDown', label: t('moveDown'), offset: { x: 0, y: step } },
    { name: 'moveLeft', label: t('moveLeft'), offset: { x: -step, y: 0 } },
    { name: 'moveRight', label: t('moveRight'), offset: { x: step, y: 0 } },
  ];
}
