import { PDFArray, PDFName, type PDFDict } from '@cantoo/pdf-lib';

import { formatNumbers } from '../../pdf/formatNumbers';
import { lookupRect } from '../../pdf/getPageGeometry';
import {
  lookupArray,
  lookupDict,
  lookupItems,
  lookupName,
  lookupNumber,
  lookupNumbers,
} from '../../pdf/lookups';

const COLOR_OPERATORS_BY_COMPONENT_COUNT = new Map([
  [1, 'G'],
  [3, 'RG'],
  [4, 'K'],
]);

/** Turns the border that readers draw around a link, if any, into an appearance of its own. */
export function drawLinkBorder(link: PDFDict): void {
  const { lineWidth, dashPattern, isUnderline } = readBorder(link);
  const rect = lookupRect(link, 'Rect');
  // An empty array stands for transparent.
  const color = lookupArray(link, 'C') ? lookupNumbers(link, 'C') : [0];
  const colorOperator = COLOR_OPERATORS_BY_COMPONENT_COUNT.get(color.length);
  if (lineWidth <= 0 || !rect || !colorOperator) {
    return;
  }
  const { x, y, width, height } = rect;
  const path = isUnderline
    ? `${formatNumbers(x, y)} m ${formatNumbers(x + width, y)} l`
    : `${formatNumbers(x, y, width, height)} re`;
  const style = `${formatNumbers(...color)} ${colorOperator} ${formatNumbers(lineWidth)} w`;
  const bounds = [x - lineWidth, y - lineWidth, x + width + lineWidth, y + height + lineWidth];
  const { context } = link;
  const appearance = context.stream(`${style} ${dashPattern} 0 d ${path} S`, {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: bounds,
    Resources: {},
  });
  link.set(PDFName.of('Rect'), context.obj(bounds));
  link.set(PDFName.of('AP'), context.obj({ N: context.register(appearance) }));
}

/** ISO 32000-2, 12.5.4: a border style dictionary overrides the /Border array. */
function readBorder(link: PDFDict): {
  lineWidth: number;
  dashPattern: string;
  isUnderline: boolean;
} {
  const style = lookupDict(link, 'BS');
  if (!style) {
    const dashes = lookupItems(link, 'Border').find((item) => item instanceof PDFArray);
    const lineWidth = lookupNumbers(link, 'Border').at(2) ?? 0;
    return { lineWidth, dashPattern: dashes?.toString() ?? '[]', isUnderline: false };
  }
  const isDashed = lookupName(style, 'S') === 'D';
  return {
    lineWidth: lookupNumber(style, 'W') ?? 1,
    dashPattern: isDashed ? (lookupArray(style, 'D')?.toString() ?? '[3]') : '[]',
    isUnderline: lookupName(style, 'S') === 'U',
  };
}
