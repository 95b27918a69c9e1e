import { PDFArray, PDFBool, PDFName, PDFStream, type PDFDict } from '@cantoo/pdf-lib';

import { lookupItems, lookupNumber, lookupValue } from '../lookups';

const COMPONENT_COUNTS = new Map([
  ['DeviceRGB', 3],
  ['CalRGB', 3],
  ['Lab', 3],
  ['DeviceCMYK', 4],
]);

/** Takes the dictionary of an image XObject in any colour space. */
export function getBitsPerPixel(dict: PDFDict): number {
  if (lookupValue(dict, 'ImageMask') === PDFBool.True) {
    return 1;
  }
  return (lookupNumber(dict, 'BitsPerComponent') ?? 1) * getComponentCount(dict);
}

function getComponentCount(dict: PDFDict): number {
  const [family, parameter] = lookupItems(dict, 'ColorSpace');
  const familyName = family instanceof PDFName ? family.decodeText() : '';
  if (familyName === 'ICCBased' && parameter instanceof PDFStream) {
    return lookupNumber(parameter.dict, 'N') ?? 1;
  }
  if (familyName === 'DeviceN' && parameter instanceof PDFArray) {
    return parameter.size();
  }
  return COMPONENT_COUNTS.get(familyName) ?? 1;
}
