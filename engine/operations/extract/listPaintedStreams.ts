import {
  PDFName,
  PDFNumber,
  PDFStream,
  type PDFContext,
  PDFDict,
  type PDFObject,
} from '@cantoo/pdf-lib';

import { parseContent, type ContentOperation } from '../../pdf/content/parseContent';
import type { FillColor } from '../../pdf/images/withImagePage';
import { lookupDict, lookupStream, lookupValues } from '../../pdf/lookups';
import { isRegular, Scanner } from '../../pdf/syntax/Scanner';

const COLOR_SPACES_BY_OPERATOR = new Map([
  ['g', PDFName.of('DeviceGray')],
  ['rg', PDFName.of('DeviceRGB')],
  ['k', PDFName.of('DeviceCMYK')],
]);

/**
 * Maps each image, form, tiling pattern and soft mask group to the fill colour at its first use,
 * or to `undefined` where the content inherits that colour.
 */
export type PaintedStreams = Map<PDFStream, FillColor | undefined>;

/** Lists what `content` paints itself, without looking into the forms among it. */
export function listPaintedStreams(
  content: Uint8Array,
  resources: PDFDict | undefined,
  context: PDFContext,
): PaintedStreams {
  const streams: PaintedStreams = new Map();
  if (!canPaintImages(content, resources)) {
    return streams;
  }
  const savedColors: (FillColor | undefined)[] = [];
  let fillColor: FillColor | undefined;
  for (const operation of parseContent(content, context, resources)) {
    if (operation.operator === 'q') {
      savedColors.push(fillColor);
    } else if (operation.operator === 'Q') {
      fillColor = savedColors.pop();
    } else {
      fillColor = updateFillColor(fillColor, operation, resources);
      const stream = findPaintedStream(operation, resources);
      if (stream && !streams.has(stream)) {
        streams.set(stream, fillColor);
      }
    }
  }
  return streams;
}

/** Spares parsing a page that has only text and paths. */
function canPaintImages(content: Uint8Array, resources: PDFDict | undefined): boolean {
  const hasSoftMask = lookupValues(lookupDict(resources, 'ExtGState')).some(
    (state) => state instanceof PDFDict && lookupDict(state, 'SMask'),
  );
  const hasPatterns = lookupValues(lookupDict(resources, 'Pattern')).length > 0;
  return (
    hasSoftMask || hasPatterns || mayHaveOperator(content, 'Do') || mayHaveOperator(content, 'BI')
  );
}

function mayHaveOperator(content: Uint8Array, operator: string): boolean {
  const scanner = new Scanner(content);
  let offset = scanner.findText(operator, 0);
  while (offset !== -1 && isRegular(content[offset + operator.length])) {
    offset = scanner.findText(operator, offset + 1);
  }
  return offset !== -1;
}

function updateFillColor(
  fillColor: FillColor | undefined,
  { operator, operands }: ContentOperation,
  resources: PDFDict | undefined,
): FillColor | undefined {
  const [name] = operands;
  if (operator === 'cs' && name instanceof PDFName) {
    return { colorSpace: lookupDict(resources, 'ColorSpace')?.get(name) ?? name, components: [] };
  }
  const colorSpace =
    operator === 'sc' || operator === 'scn'
      ? fillColor?.colorSpace
      : COLOR_SPACES_BY_OPERATOR.get(operator);
  if (!colorSpace) {
    return fillColor;
  }
  // A pattern has no single colour.
  const isPattern = operands.at(-1) instanceof PDFName;
  return isPattern ? undefined : { colorSpace, components: toNumbers(operands) };
}

function toNumbers(operands: PDFObject[]): number[] {
  return operands
    .filter((operand) => operand instanceof PDFNumber)
    .map((operand) => operand.asNumber());
}

function findPaintedStream(
  { operator, operands }: ContentOperation,
  resources: PDFDict | undefined,
): PDFStream | undefined {
  const operand = operands.at(-1);
  if (!(operand instanceof PDFName)) {
    // Only an inline image has a stream as its operand.
    return operand instanceof PDFStream ? operand : undefined;
  }
  const name = operand.asString().slice('/'.length);
  switch (operator) {
    case 'Do':
      return lookupStream(lookupDict(resources, 'XObject'), name);
    case 'scn':
    case 'SCN':
      return lookupStream(lookupDict(resources, 'Pattern'), name);
    case 'gs': {
      const graphicsState = lookupDict(lookupDict(resources, 'ExtGState'), name);
      return lookupStream(lookupDict(graphicsState, 'SMask'), 'G');
    }
    default:
      return undefined;
  }
}
