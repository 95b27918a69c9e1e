import { PDFBool, type PDFStream } from '@cantoo/pdf-lib';

import type { Size } from '../../../src/core/geometry/shapes';
import type { RasterLayout } from '../../image/Raster';
import { getFilterNames } from '../decodeStream';
import {
  lookupArray,
  lookupItems,
  lookupNumber,
  lookupNumbers,
  lookupStream,
  lookupValue,
} from '../lookups';
import { countComponents, toDisplayColorSpace, type DisplayColorSpace } from './imageColorSpaces';

type ImageCodecName = 'jpeg' | 'jpx' | 'jbig2' | 'ccitt';

const CODECS_BY_FILTER = new Map<string | undefined, ImageCodecName>([
  ['DCTDecode', 'jpeg'],
  ['DCT', 'jpeg'],
  ['JPXDecode', 'jpx'],
  ['JBIG2Decode', 'jbig2'],
  ['CCITTFaxDecode', 'ccitt'],
  ['CCF', 'ccitt'],
]);

interface ImageDescription extends RasterLayout {
  /** The size that keeps all detail of both the image and its mask. */
  fullSize: Size;
  bitsPerComponent: number;
  codec: ImageCodecName | undefined;
  isStencil: boolean;
  /** The soft mask or the explicit mask. */
  mask: PDFStream | undefined;
  hasColorKey: boolean;
  /** Whether the samples are preblended with the /Matte colour of the soft mask. */
  hasMatte: boolean;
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
  const colorSpace = lookupItems(dict, 'ColorSpace');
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
    channelCount: isStencil ? 1 : countComponents(colorSpace),
    bitsPerComponent: isStencil ? 1 : (lookupNumber(dict, 'BitsPerComponent') ?? 8),
    codec: CODECS_BY_FILTER.get(getFilterNames(image).at(-1)),
    isStencil,
    mask,
    hasColorKey,
    hasMatte: lookupNumbers(mask?.dict, 'Matte').length > 0,
    hasDefaultDecode,
    hasTransparency: isStencil || hasColorKey || hasAlphaChannel || mask !== undefined,
    displayColorSpace: hasDefaultDecode && !isStencil ? toDisplayColorSpace(colorSpace) : undefined,
  };
}

function readSize({ dict }: PDFStream): Size {
  const readLength = (key: string): number => Math.max(0, Math.trunc(lookupNumber(dict, key) ?? 0));
  return { width: readLength('Width'), height: readLength('Height') };
}
