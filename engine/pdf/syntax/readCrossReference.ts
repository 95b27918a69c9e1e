import { PDFDict, PDFRawStream } from '@cantoo/pdf-lib';
import { chunk, sum } from 'es-toolkit';

import { AppError } from '../../../src/core/AppError';
import { decodeStream } from '../decodeStream';
import { lookupNumber, lookupNumbers } from '../lookups';
import { MAX_OBJECT_NUMBER, type ObjectParser } from './ObjectParser';
import { parseIndirectObject } from './parseIndirectObject';

/** ISO 32000-2, table 18. */
export const ENTRY_TYPE = { uncompressed: 1, compressed: 2 };

/** A free object has neither property. */
interface CrossReferenceEntry {
  offset?: number;
  objectStreamNumber?: number;
}

type EntriesByObjectNumber = Map<number, CrossReferenceEntry>;

interface CrossReference {
  entries: EntriesByObjectNumber;
  /** Oldest first. */
  trailers: PDFDict[];
}

/** Reads the cross-reference sections of all revisions. Throws `damagedPdf` for a broken one. */
export function readCrossReference(parser: ObjectParser): CrossReference {
  const entries: EntriesByObjectNumber = new Map();
  const trailersByOffset = new Map<number, PDFDict>();
  parser.setRange(0);
  parser.setRange(parser.findLastText('startxref'));
  let offset = parser.skipKeyword('startxref') ? parser.readInteger() : undefined;
  while (offset !== undefined && offset > 0 && !trailersByOffset.has(offset)) {
    parser.setRange(offset);
    const trailer = parser.skipKeyword('xref')
      ? readTable(parser, entries)
      : readStream(parser, entries);
    trailersByOffset.set(offset, trailer);
    offset = lookupNumber(trailer, 'Prev');
  }
  return { entries, trailers: [...trailersByOffset.values()].reverse() };
}

/** Adds the entries that no newer section defines, and returns the trailer. */
function readTable(parser: ObjectParser, entries: EntriesByObjectNumber): PDFDict {
  const freeObjectNumbers: number[] = [];
  let objectNumber = 0;
  while (!parser.skipKeyword('trailer')) {
    const firstField = parser.readInteger();
    if (parser.readInteger() === -1) {
      throw createSectionError(parser);
    }
    const isInUse = parser.skipKeyword('n');
    if (!isInUse && !parser.skipKeyword('f')) {
      objectNumber = firstField;
      continue;
    }
    // Quartz marks unused objects as in use at offset 0.
    if (!isInUse || firstField === 0) {
      freeObjectNumbers.push(objectNumber);
    } else if (!entries.has(objectNumber)) {
      entries.set(objectNumber, { offset: firstField });
    }
    objectNumber += 1;
  }
  const trailer = parser.parseObject();
  if (!(trailer instanceof PDFDict)) {
    throw createSectionError(parser);
  }
  // ISO 32000-2, 7.5.8.4: a hybrid file's table lists its compressed objects as free.
  const hybridOffset = lookupNumber(trailer, 'XRefStm');
  if (hybridOffset !== undefined) {
    parser.setRange(hybridOffset);
    readStream(parser, entries);
  }
  for (const freeObjectNumber of freeObjectNumbers) {
    entries.set(freeObjectNumber, entries.get(freeObjectNumber) ?? {});
  }
  return trailer;
}

function readStream(parser: ObjectParser, entries: EntriesByObjectNumber): PDFDict {
  const stream = parseIndirectObject(parser)?.value;
  if (!(stream instanceof PDFRawStream)) {
    throw createSectionError(parser);
  }
  const widths = lookupNumbers(stream.dict, 'W').filter((width) => width >= 0);
  const ranges = lookupNumbers(stream.dict, 'Index');
  const subsections = chunk(
    ranges.length > 0 ? ranges : [0, lookupNumber(stream.dict, 'Size') ?? 0],
    2,
  );
  const bytes = decodeStream(stream);
  const entrySize = sum(widths);
  let position = 0;
  const readField = (width: number): number => {
    let value = 0;
    for (const end = position + width; position < end; position += 1) {
      value = value * 256 + bytes[position];
    }
    return value;
  };

  for (const [first, count = 0] of subsections) {
    const isInBounds = position + count * entrySize <= bytes.length && count <= MAX_OBJECT_NUMBER;
    if (
      widths.length !== 3 ||
      entrySize < 1 ||
      Math.abs(first) > MAX_OBJECT_NUMBER ||
      !isInBounds
    ) {
      throw createSectionError(parser);
    }
    for (let objectNumber = first; objectNumber < first + count; objectNumber += 1) {
      const type = widths[0] === 0 ? ENTRY_TYPE.uncompressed : readField(widths[0]);
      const location = readField(widths[1]);
      position += widths[2];
      if (!entries.has(objectNumber)) {
        entries.set(objectNumber, {
          offset: type === ENTRY_TYPE.uncompressed && location > 0 ? location : undefined,
          objectStreamNumber: type === ENTRY_TYPE.compressed ? location : undefined,
        });
      }
    }
  }
  return stream.dict;
}

function createSectionError({ position }: ObjectParser): AppError {
  return new AppError('damagedPdf', `invalid cross-reference section at offset ${position}`);
}
