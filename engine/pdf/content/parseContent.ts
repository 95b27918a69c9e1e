import type { PDFContext, PDFDict, PDFObject } from '@cantoo/pdf-lib';

import { ContentParser } from './ContentParser';
import { readInlineImage } from './readInlineImage';

export interface ContentOperation {
  operator: string;
  /** The one operand of `BI` is the inline image, as the stream of an equivalent image XObject. */
  operands: PDFObject[];
  /** The offset of the first operand. */
  start: number;
  /** The offset after the operator or, for an inline image, after its `EI`. */
  end: number;
}

/**
 * Splits decoded content into operations (ISO 32000-2, 7.8.2). Like a viewer, it skips what it
 * cannot read and never throws. `resources` resolves the named colour spaces of inline images.
 */
export function* parseContent(
  bytes: Uint8Array,
  context: PDFContext,
  resources: PDFDict | undefined,
): Generator<ContentOperation> {
  const parser = new ContentParser(bytes, context);
  while (parser.peekByte() !== -1) {
    const start = parser.position;
    const operands: PDFObject[] = [];
    const operator = parser.readOperation(operands);
    if (operator === 'BI') {
      const image = readInlineImage(parser, context, resources);
      yield { operator, operands: [image], start, end: parser.position };
    } else if (operator !== undefined) {
      yield { operator, operands, start, end: parser.position };
    }
  }
}

/** Returns the operators that `parseContent` finds, without the cost of building their operands. */
export function listOperators(
  bytes: Uint8Array,
  context: PDFContext,
  resources: PDFDict | undefined,
): string[] {
  const parser = new ContentParser(bytes, context);
  const operators: string[] = [];
  for (let operator = parser.readOperator(); operator; operator = parser.readOperator()) {
    operators.push(operator);
    if (operator === 'BI') {
      readInlineImage(parser, context, resources);
    }
  }
  return operators;
}
