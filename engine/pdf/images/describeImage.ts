import { PDFBool, PDFDict, PDFName, PDFStream, type PDFObject } from '@cantoo/pdf-lib';

import type { Size } from '../../../src/core/geometry/shapes';
import { getFilterNames } from '../decodeStream';
import {
  lookupArray,
  lookupItems,
  lookupNumber,
  lookupNumbers,
  lookupStream,
  lookupValue,
} from '../lookups';

type ImageCodecName = 'jpeg' | 'jpx' | 'jbig2' | 'ccitt';

const CODECS_BY_FILTER = new Map<string | undefined, ImageCodecName>([
  ['DCTDecode', 'jpeg'],
  ['DCT', 'jpeg'],
  ['JPXDecode', 'jpx'],
  ['JBIG2Decode', 'jbig2'],
  ['CCITTFaxDecode', 'ccitt'],
  ['CCF', 'ccitt'],
]);
const CHANNEL_COUNTS_BY_FAMILY = new Map([
  ['DeviceGray', 1],
  ['CalGray', 1],
  ['DeviceRGB', 3],
  ['CalRGB', 3],
]);

// X of sRGB's red and Y of its green, between their values for the D50 and D65 white points.
const SRGB_CALIBRATION = { redX: 0.42, greenY: 0.72, gamma: 2.2 };
const MAX_CALIBRATION_DIFFERENCE = 0.05;

/** A colour space whose components are a grey level, or red, green and blue. */
export interface DisplayColorSpace {
  channelCount: 1 | 3;
  iccProfile: PDFStream | undefined;
}

interface ImageDescription extends Size {
  /** The size that keeps all detail of both the image and its mask. */
  fullSize: Size;
  bitsPerComponent: number;
  codec: ImageCodecName | undefined;
  isStencil: boolean;
  /** The soft mask or the explicit mask. */
  mask: PDFStream | undefined;
  hasColorKey: boolean;
  hasTransparency: boolean;
  /** Whether /Decode is absent or maps every component to the range 0 to 1. */
  hasDefaultDecode: boolean;
  /** Set when an image file could hold the samples as they are, which a /Decode array prevents. */
  displayColorSpace: DisplayColorSpace | undefined;
}

/** Reads the dictionary of an image XObject (ISO 32000-2, 8.9.5). It decodes nothing. */
export function describeImage(image: PDFStream): ImageDescription {
  const { dict } = image;
  const size = readSize(image);
  const mask = lookupStream(dict, 'SMask') ?? lookupStream(dict, 'Mask');
  const maskSize = mask ? readSize(mask) : size;
  const isStencil = lookupValue(dict, 'ImageMask') === PDFBool.True;
  const hasColorKey = lookupArray(dict, 'Mask') !== undefined;
  const hasAlphaChannel = (lookupNumber(dict, 'SMaskInData') ?? 0) > 0;
  const hasDefaultDecode = lookupNumbers(dict, 'Decode').every(
    (value, index) => value === index % 2,
  );
  return {
    ...size,
    fullSize: {
      width: Math.max(size.width, maskSize.width),
      height: Math.max(size.height, maskSize.height),
    },
    bitsPerComponent: isStencil ? 1 : (lookupNumber(dict, 'BitsPerComponent') ?? 8),
    codec: CODECS_BY_FILTER.get(getFilterNames(image).at(-1)),
    isStencil,
    mask,
    hasColorKey,
    hasDefaultDecode,
    hasTransparency: isStencil || hasColorKey || hasAlphaChannel || mask !== undefined,
    displayColorSpace:
      hasDefaultDecode && !isStencil
        ? toDisplayColorSpace(lookupItems(dict, 'ColorSpace'))
        : undefined,
  };
}

/** Takes the resolved items of a colour space array, or a name as an array of one. */
export function toDisplayColorSpace(
  items: (PDFObject | undefined)[],
): DisplayColorSpace | undefined {
  if (hasCustomCalibration(items)) {
    return undefined;
  }
  const [family, parameter] = items;
  const familyName = family instanceof PDFName ? family.decodeText() : '';
  const iccProfile =
    familyName === 'ICCBased' && parameter instanceof PDFStream ? parameter : undefined;
  const channelCount = iccProfile
    ? lookupNumber(iccProfile.dict, 'N')
    : CHANNEL_COUNTS_BY_FAMILY.get(familyName);
  return channelCount === 1 || channelCount === 3 ? { channelCount, iccProfile } : undefined;
}

/** Whether the items are those of a CalRGB colour space that visibly differs from sRGB. */
export function hasCustomCalibration([family, parameters]: (PDFObject | undefined)[]): boolean {
  if (family !== PDFName.of('CalRGB') || !(parameters instanceof PDFDict)) {
    return false;
  }
  const { redX, greenY, gamma } = SRGB_CALIBRATION;
  const matrix = lookupNumbers(parameters, 'Matrix');
  const differences = [
    matrix[0] - redX,
    matrix[4] - greenY,
    (lookupNumbers(parameters, 'Gamma').at(0) ?? 1) - gamma,
  ];
  // Producers that give no matrix mean the screen's RGB, not the standard's default of XYZ.
  return (
    matrix.length > 0 &&
    differences.some((difference) => Math.abs(difference) > MAX_CALIBRATION_DIFFERENCE)
  );
}

function readSize({ dict }: PDFStream): Size {
  const readLength = (key: string): number => Math.max(0, Math.trunc(lookupNumber(dict, key) ?? 0));
  return { width: readLength('Width'), height: readLength('Height') };
}
