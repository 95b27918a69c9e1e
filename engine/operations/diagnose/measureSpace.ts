import { PDFDict, PDFStream, type PDFObject } from '@cantoo/pdf-lib';

import type { PdfStructure, SpaceCategory } from '../../../src/core/operations/diagnoseDocument';
import { visitDirectValues } from '../../pdf/findReachableObjects';
import { lookupItems, lookupName, lookupValues } from '../../pdf/lookups';

// Most streams do not say what they are, so the key that refers to them has to.
const CATEGORIES_BY_KEY = new Map<string, SpaceCategory>([
  ['/Thumb', 'images'],
  ['/FontFile', 'fonts'],
  ['/FontFile2', 'fonts'],
  ['/FontFile3', 'fonts'],
  ['/CharProcs', 'fonts'],
  ['/CIDToGIDMap', 'fonts'],
  ['/ToUnicode', 'fonts'],
  ['/Contents', 'content'],
  ['/EF', 'attachments'],
  ['/Metadata', 'metadata'],
]);
const CATEGORIES_BY_SUBTYPE = new Map<string | undefined, SpaceCategory>([
  ['Image', 'images'],
  ['Form', 'content'],
]);

/** Divides `fileSizeBytes` among the kinds of stream. `other` is all that remains. */
export function measureSpace(
  objects: (PDFObject | undefined)[],
  fileSizeBytes: number,
): PdfStructure['bytesByCategory'] {
  const categoriesByStream = new Map<PDFObject | undefined, SpaceCategory>();
  for (const object of objects) {
    visitDirectValues(object, (value) => {
      if (value instanceof PDFDict) {
        categorizeEntries(value, categoriesByStream);
      }
    });
  }
  const bytesByCategory = {
    images: 0,
    fonts: 0,
    content: 0,
    attachments: 0,
    metadata: 0,
    other: fileSizeBytes,
  };
  for (const stream of objects.filter((object) => object instanceof PDFStream)) {
    const category =
      categoriesByStream.get(stream) ??
      CATEGORIES_BY_SUBTYPE.get(lookupName(stream.dict, 'Subtype'));
    if (category) {
      bytesByCategory[category] += stream.getContentsSize();
      bytesByCategory.other -= stream.getContentsSize();
    }
  }
  return bytesByCategory;
}

function categorizeEntries(
  dict: PDFDict,
  categoriesByStream: Map<PDFObject | undefined, SpaceCategory>,
): void {
  for (const key of dict.keys()) {
    const category = CATEGORIES_BY_KEY.get(key.asString());
    if (category) {
      const items = lookupItems(dict, key.decodeText());
      for (const item of items.flatMap((value) =>
        value instanceof PDFDict ? lookupValues(value) : [value],
      )) {
        categoriesByStream.set(item, category);
      }
    }
  }
}
