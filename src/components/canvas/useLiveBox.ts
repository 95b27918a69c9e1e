import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { snapRotation } from '../../core/annotations/boxEdits';
import type { IdentifiedBox } from '../../core/annotations/canvasTouches';
import type { BoxAnnotation } from '../../core/entities/Annotation';
import type { RotatedBox } from '../../core/geometry/rotatedBox';

/** Leaves out the text or path, which the UI thread does not need a copy of. */
export function toIdentifiedBox(annotation: BoxAnnotation): IdentifiedBox {
  const { id, x, y, width, height, rotationDeg } = annotation;
  return { id, box: { x, y, width, height, rotationDeg } };
}

/** Returns an annotation's box, which follows the fingers while it is dragged. */
export function useLiveBox(
  annotation: BoxAnnotation,
  draggedBox: DerivedValue<IdentifiedBox | undefined>,
): DerivedValue<RotatedBox> {
  const { id, box } = toIdentifiedBox(annotation);
  return useDerivedValue(() => {
    const dragged = draggedBox.get();
    return dragged?.id === id ? snapRotation(dragged.box) : box;
  });
}
