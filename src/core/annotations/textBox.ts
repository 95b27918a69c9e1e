import type { TextAnnotation } from '../entities/Annotation';
import { getRectCenter } from '../geometry/rectOverlap';
import { placeBox, rotatePoint, type RotatedBox } from '../geometry/rotatedBox';
import type { Point, Size } from '../geometry/shapes';
import { shiftOntoPage } from './boxEdits';

/** Room for the swashes of script fonts, which reach past their advance widths. */
export const SIDE_PADDING_EM = 0.4;
export const TOP_PADDING_EM = 0.15;
export const MIN_LINE_HEIGHT_EM = 1.3;
const MIN_WRAP_WIDTH_EM = 14;

/** Returns the box of a text whose first line starts at `point`, before the text is measured. */
export function createTextBox({ x, y }: Point, fontSize: number): RotatedBox {
  const height = (MIN_LINE_HEIGHT_EM + 2 * TOP_PADDING_EM) * fontSize;
  const left = x - SIDE_PADDING_EM * fontSize;
  return { x: left, y: y - height / 2, width: fontSize, height, rotationDeg: 0 };
}

/** A text wraps at the right edge of the page. One that starts close to it moves left instead. */
export function getWrapWidthEm(annotation: TextAnnotation, pageSize: Size): number {
  const { x, fontSize, rotationDeg } = annotation;
  const availableWidth = rotationDeg === 0 ? pageSize.width - x - fontSize : pageSize.width;
  return Math.min(
    Math.max(availableWidth / fontSize, MIN_WRAP_WIDTH_EM),
    pageSize.width / fontSize,
  );
}

/** Gives a text its measured size, and keeps the corner at which it starts. */
export function resizeTextBox(
  annotation: TextAnnotation,
  { widthEm, heightEm }: { widthEm: number; heightEm: number },
  pageSize: Size,
): TextAnnotation {
  const width = widthEm * annotation.fontSize;
  const height = heightEm * annotation.fontSize;
  const growth = { x: (width - annotation.width) / 2, y: (height - annotation.height) / 2 };
  const offset = rotatePoint(growth, annotation.rotationDeg);
  const { x, y } = getRectCenter(annotation);
  const box = placeBox({ ...annotation, width, height }, { x: x + offset.x, y: y + offset.y }, 1);
  return { ...annotation, ...(box.rotationDeg === 0 ? shiftOntoPage(box, pageSize) : box) };
}
