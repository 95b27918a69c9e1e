import { AppError } from '../../../src/core/AppError';
import type { FileBody } from './FileBody';
import type { ObjectParser } from './ObjectParser';
import { parseIndirectObject } from './parseIndirectObject';
import { readCrossReference } from './readCrossReference';

/** Reads the objects that the cross-reference lists. Throws `damagedPdf` if it is wrong. */
export function readFileBody(parser: ObjectParser): FileBody {
  const { entries, trailers } = readCrossReference(parser);
  const locations: { objectNumber: number; offset: number }[] = [];
  entries.forEach(({ offset }, objectNumber) => {
    if (offset !== undefined) {
      locations.push({ objectNumber, offset });
    }
  });
  locations.sort((first, second) => first.offset - second.offset);

  const findOffset = (objectNumber: number): number | undefined =>
    entries.get(objectNumber)?.offset;
  const objects = locations.map(({ objectNumber, offset }, index) => {
    parser.setRange(offset, locations.at(index + 1)?.offset);
    const object = parseIndirectObject(parser, { findOffset });
    if (object?.ref.objectNumber !== objectNumber) {
      throw new AppError('damagedPdf', `object ${objectNumber} is not at offset ${offset}`);
    }
    return object;
  });
  return {
    objects,
    trailers,
    isCurrentMember: (objectNumber, objectStreamNumber) =>
      entries.get(objectNumber)?.objectStreamNumber === objectStreamNumber,
  };
}
