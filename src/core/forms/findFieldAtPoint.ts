import { minBy } from 'es-toolkit';

import type { FormField } from '../entities/FormField';
import { isPointInBox } from '../geometry/rotatedBox';
import type { Point } from '../geometry/shapes';

/** A checkbox is much smaller than a fingertip. */
const TOUCH_MARGIN_PT = 6;

/** Returns the field at `point`, or else one next to it. A group's box can enclose smaller fields. */
export function findFieldAtPoint(
  fields: FormField[],
  pageIndex: number,
  point: Point,
): FormField | undefined {
  const findSmallestField = (margin: number): FormField | undefined =>
    minBy(
      fields.filter(
        ({ location }) =>
          location?.pageIndex === pageIndex &&
          isPointInBox({ ...location.rect, rotationDeg: 0 }, point, margin),
      ),
      ({ location }) => (location ? location.rect.width * location.rect.height : 0),
    );
  return findSmallestField(0) ?? findSmallestField(TOUCH_MARGIN_PT);
}
