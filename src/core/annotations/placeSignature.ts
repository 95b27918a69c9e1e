import { minBy } from 'es-toolkit';

import type { SignaturePlacement } from '../entities/Annotation';
import { getRectCenter } from '../geometry/rectOverlap';
import { getBoundingRect } from '../geometry/rotatedBox';
import { fitSize, type Point, type Rect, type Size } from '../geometry/shapes';
import type { TextLine } from '../operations/listTextLines';
import { getPageScale, shiftOntoPage } from './boxEdits';
import { getSignatureSize } from './signaturePath';

// In points: about the space above the signature line of a form.
const SIGNATURE_BOUNDS = { width: 170, height: 48 };
const DATE_GAP = 12;
const DATE_WIDTH = 80;
const DATE_HEIGHT = 20;
const MAX_LABEL_DISTANCE = 50;
const DATE_LABEL_PATTERN = /^(Dated?|DATED?|Fecha|FECHA):?$/;

/** Returns the rectangle of a new placement of a signature. */
export function placeSignature(svgPath: string, center: Point, pageSize: Size): Rect {
  const scale = getPageScale(pageSize);
  const bounds = { width: SIGNATURE_BOUNDS.width * scale, height: SIGNATURE_BOUNDS.height * scale };
  const { width, height } = fitSize(getSignatureSize(svgPath), bounds);
  const rect = { x: center.x - width / 2, y: center.y - height / 2, width, height };
  return shiftOntoPage(rect, pageSize);
}

/** Returns where a date starts: at a nearby label, or else beside or below the signature. */
export function getDatePosition(
  placement: SignaturePlacement,
  lines: TextLine[],
  pageSize: Size,
): Point {
  const scale = getPageScale(pageSize);
  const gap = DATE_GAP * scale;
  const { x, y, width, height } = getBoundingRect(placement);
  const getOffset = ({ box }: TextLine[number]): number => y + height / 2 - getRectCenter(box).y;
  const labels = lines.flat().filter(({ text }) => DATE_LABEL_PATTERN.test(text));
  const label = minBy(labels, (word) => Math.abs(getOffset(word)));

  if (!label || Math.abs(getOffset(label)) > MAX_LABEL_DISTANCE * scale) {
    const hasRoom = x + width + gap + DATE_WIDTH * scale <= pageSize.width;
    return hasRoom ? { x: x + width + gap, y: y + height / 2 } : { x, y: y + height + gap };
  }
  const { box } = label;
  if (label.text.endsWith(':')) {
    return { x: box.x + box.width + gap, y: getRectCenter(box).y };
  }
  // The blank is on the same side of its caption as the signature is.
  const distance = (box.height + DATE_HEIGHT * scale) / 2;
  return { x: box.x, y: getRectCenter(box).y + (getOffset(label) > 0 ? distance : -distance) };
}
