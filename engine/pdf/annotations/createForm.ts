import type { PDFContext, PDFDict, PDFRef } from '@cantoo/pdf-lib';

import { parseSvgPath } from '../../../src/core/annotations/strokePath';
import { parseHexColor } from '../../../src/core/colors';
import type { Rect, Size } from '../../../src/core/geometry/shapes';
import { createStream } from '../createStream';
import { formatNumbers } from '../formatNumbers';

/** A form XObject whose box starts at the origin. */
export interface ContentForm extends Size {
  ref: PDFRef;
}

export function toPdfRect({ x, y, width, height }: Rect): number[] {
  return [x, y, x + width, y + height];
}

export function createForm(
  context: PDFContext,
  operators: string,
  box: Rect,
  resources: PDFDict = context.obj({}),
): PDFRef {
  const entries = { Type: 'XObject', Subtype: 'Form', BBox: toPdfRect(box), Resources: resources };
  return context.register(createStream(context, operators, entries));
}

/** Returns the operators that stroke an SVG path with round joins. */
export function strokeSvgPath(
  svgPath: string,
  color: string,
  width: number,
  lineCap: 'butt' | 'round',
): string {
  const segments = parseSvgPath(svgPath).map(
    ({ name, points }) => `${formatNumbers(...points.flat())} ${name.toLowerCase()}`,
  );
  const pen = `${formatNumbers(...parseHexColor(color))} RG ${formatNumbers(width)} w`;
  return [`${pen} ${lineCap === 'round' ? 1 : 0} J 1 j`, ...segments, 'S'].join('\n');
}
