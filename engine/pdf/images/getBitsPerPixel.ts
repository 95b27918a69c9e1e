import { PDFBool, type PDFDict } from '@cantoo/pdf-lib';

import { lookupItems, lookupNumber, lookupValue } from '../lookups';
import { countComponents } from './imageColorSpaces';

/** Takes the dictionary of an image XObject in any colour space. */
export function getBitsPerPixel(dict: PDFDict): number {
  if (lookupValue(dict, 'ImageMask') === PDFBool.True) {
    return 1;
  }
  return (
    (lookupNumber(dict, 'BitsPerComponent') ?? 1) * countComponents(lookupItems(dict, 'ColorSpace'))
  );
}
