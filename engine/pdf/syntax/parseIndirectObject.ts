import { PDFDict, PDFName, PDFNumber, PDFRawStream, PDFRef, type PDFObject } from '@cantoo/pdf-lib';

import { MAX_OBJECT_NUMBER, type ObjectParser } from './ObjectParser';
import { CARRIAGE_RETURN, LINE_FEED, SPACE } from './Scanner';

// Bounds the look at a position that the file only claims to be right.
const MAX_LOOKAHEAD_BYTES = 64;

export interface IndirectObject {
  ref: PDFRef;
  value: PDFObject;
}

interface StreamHints {
  /** Returns the file offset of an object, to resolve an indirect /Length. */
  findOffset?: (objectNumber: number) => number | undefined;
  /** How far stream data may reach. Defaults to the end of the parser's range. */
  dataLimit?: number;
}

/** Consumes "12 0 obj" if it is next. */
export function parseObjectHeader(parser: ObjectParser): PDFRef | undefined {
  const objectNumber = parser.readInteger();
  const generationNumber = parser.readInteger();
  const isValid =
    generationNumber !== -1 && objectNumber <= MAX_OBJECT_NUMBER && parser.skipKeyword('obj');
  return isValid ? PDFRef.of(objectNumber, generationNumber) : undefined;
}

/** Returns `undefined` unless an object header is next. Stream data is a view, not a copy. */
export function parseIndirectObject(
  parser: ObjectParser,
  { findOffset, dataLimit = parser.end }: StreamHints = {},
): IndirectObject | undefined {
  const ref = parseObjectHeader(parser);
  if (!ref) {
    return undefined;
  }
  const value = parser.parseObject();
  if (!(value instanceof PDFDict) || !parser.skipKeyword('stream')) {
    return { ref, value };
  }
  const start = findDataStart(parser);
  const length = resolveLength(parser, value.get(PDFName.Length), findOffset);
  parser.setRange(start + length, Math.min(start + length + MAX_LOOKAHEAD_BYTES, dataLimit));
  const isLengthCorrect = length >= 0 && parser.skipKeyword('endstream');
  parser.setRange(start, dataLimit);
  parser.position = isLengthCorrect ? start + length : findDataEnd(parser);
  return { ref, value: PDFRawStream.of(value, parser.bytes.subarray(start, parser.position)) };
}

function findDataStart({ bytes, position }: ObjectParser): number {
  let lineEnd = position;
  while (bytes[lineEnd] === SPACE) {
    lineEnd += 1;
  }
  if (bytes[lineEnd] === CARRIAGE_RETURN) {
    return bytes[lineEnd + 1] === LINE_FEED ? lineEnd + 2 : lineEnd + 1;
  }
  return bytes[lineEnd] === LINE_FEED ? lineEnd + 1 : position;
}

/** Returns -1 for an unknown length. */
function resolveLength(
  parser: ObjectParser,
  length: PDFObject | undefined,
  findOffset: StreamHints['findOffset'],
): number {
  if (length instanceof PDFNumber) {
    return Math.trunc(length.asNumber());
  }
  const offset = length instanceof PDFRef ? findOffset?.(length.objectNumber) : undefined;
  if (offset === undefined) {
    return -1;
  }
  parser.setRange(offset, offset + MAX_LOOKAHEAD_BYTES);
  return parseObjectHeader(parser) ? parser.readInteger() : -1;
}

function findDataEnd(parser: ObjectParser): number {
  const { bytes, position: start } = parser;
  let end = parser.findText('end', start);
  while (end !== -1 && !parser.hasTextAt(end, 'endstream') && !parser.hasTextAt(end, 'endobj')) {
    end = parser.findText('end', end + 1);
  }
  if (end === -1) {
    return parser.end;
  }
  end -= bytes[end - 1] === LINE_FEED ? 1 : 0;
  end -= bytes[end - 1] === CARRIAGE_RETURN ? 1 : 0;
  return Math.max(start, end);
}
