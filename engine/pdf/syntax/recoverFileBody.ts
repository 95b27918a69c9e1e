import { PDFDict, PDFRawStream } from '@cantoo/pdf-lib';

import { lookupName } from '../lookups';
import type { FileBody } from './FileBody';
import type { ObjectParser } from './ObjectParser';
import { parseIndirectObject, parseObjectHeader, type IndirectObject } from './parseIndirectObject';
import { isDigit, isWhitespace } from './Scanner';

interface ObjectHeader {
  objectNumber: number;
  offset: number;
}

/** Finds the objects of a file with an unusable cross-reference by scanning all of it. */
export function recoverFileBody(parser: ObjectParser): FileBody {
  parser.setRange(0);
  const headers = findObjectHeaders(parser);
  const offsets = new Map(headers.map(({ objectNumber, offset }) => [objectNumber, offset]));
  const streamHints = {
    findOffset: (objectNumber: number) => offsets.get(objectNumber),
    dataLimit: parser.bytes.length,
  };
  const objects: IndirectObject[] = [];
  const trailers: PDFDict[] = [];
  let previousObjectEnd = 0;
  for (const [index, { offset }] of headers.entries()) {
    // A header inside stream data belongs to an embedded file.
    if (offset < previousObjectEnd) {
      continue;
    }
    trailers.push(...findTrailers(parser, previousObjectEnd, offset));
    parser.setRange(offset, headers.at(index + 1)?.offset);
    const object = parseIndirectObject(parser, streamHints);
    previousObjectEnd = Math.min(parser.position, parser.end);
    if (object?.value instanceof PDFRawStream && lookupName(object.value.dict, 'Type') === 'XRef') {
      trailers.push(object.value.dict);
    } else if (object) {
      objects.push(object);
    }
  }
  trailers.push(...findTrailers(parser, previousObjectEnd, parser.bytes.length));
  return { objects, trailers, isCurrentMember: () => true };
}

function findObjectHeaders(parser: ObjectParser): ObjectHeader[] {
  const headers: ObjectHeader[] = [];
  let keywordOffset = parser.findText('obj', 0);
  while (keywordOffset !== -1) {
    let offset = keywordOffset;
    for (const isExpectedByte of [isWhitespace, isDigit, isWhitespace, isDigit]) {
      while (offset > 0 && isExpectedByte(parser.bytes[offset - 1])) {
        offset -= 1;
      }
    }
    parser.setRange(offset);
    const ref = parseObjectHeader(parser);
    if (ref) {
      headers.push({ objectNumber: ref.objectNumber, offset });
    }
    keywordOffset = parser.findText('obj', keywordOffset + 1);
  }
  return headers;
}

function findTrailers(parser: ObjectParser, start: number, end: number): PDFDict[] {
  const trailers: PDFDict[] = [];
  parser.setRange(start, end);
  let offset = parser.findText('trailer', start);
  while (offset !== -1) {
    parser.position = offset + 'trailer'.length;
    const trailer = parser.parseObject();
    if (trailer instanceof PDFDict) {
      trailers.push(trailer);
    }
    offset = parser.findText('trailer', parser.position);
  }
  return trailers;
}
