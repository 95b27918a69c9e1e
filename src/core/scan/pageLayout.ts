import * as z from 'zod';

import { POINTS_PER_MILLIMETER } from '../geometry/lengthUnits';
import { fitSize, type Rect, type Size } from '../geometry/shapes';

export const pageSizeSchema = z.enum(['a4', 'letter', 'legal', 'fit']);
export const idFormatSchema = z.enum(['card', 'passport']);

export type PageSize = z.infer<typeof pageSizeSchema>;
export type IdFormat = z.infer<typeof idFormatSchema>;

/** ISO 32000-1, annex C: readers need not support a longer page. */
const MAX_PAGE_LENGTH_POINTS = 14_400;
const ID_MARGIN_POINTS = 10 * POINTS_PER_MILLIMETER;

export const PAPER_SIZES = {
  a4: { width: 595.28, height: 841.89 },
  letter: { width: 612, height: 792 },
  legal: { width: 612, height: 1008 },
};

/** ISO/IEC 7810 ID-1 and ID-3. */
const ID_SIZES_MILLIMETERS: Record<IdFormat, Size> = {
  card: { width: 85.6, height: 54 },
  passport: { width: 125, height: 88 },
};

/** The regions whose paper size is US Letter in the Unicode CLDR. */
const LETTER_REGION_CODES = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

/** In points, from the page's top-left corner. */
export interface PageLayout {
  size: Size;
  /** Where the next images go, in order. */
  imageRects: Rect[];
}

export function getRegionalPageSize(regionCode: string | null): 'a4' | 'letter' {
  return regionCode !== null && LETTER_REGION_CODES.has(regionCode) ? 'letter' : 'a4';
}

/** Returns the long side over the short one. */
export function getIdElongation(idFormat: IdFormat): number {
  const { width, height } = ID_SIZES_MILLIMETERS[idFormat];
  return width / height;
}

/** Fits an image on its own page, centred. With `fit`, one pixel is one point. */
export function layOutImagePage(imageSize: Size, pageSize: PageSize): PageLayout {
  const size =
    pageSize === 'fit' ? limitPageLength(imageSize) : orientLike(PAPER_SIZES[pageSize], imageSize);
  const { width, height } = fitSize(imageSize, size);
  const rect = { x: (size.width - width) / 2, y: (size.height - height) / 2, width, height };
  return { size, imageRects: [rect] };
}

/**
 * Gives each image a page, except that two consecutive sides of a card share one. An image with an
 * entry in `idFormats` is printed at that ID's true size.
 */
export function layOutPages(
  imageSizes: Size[],
  pageSize: PageSize,
  idFormats: (IdFormat | null)[],
): PageLayout[] {
  const layouts: PageLayout[] = [];
  let index = 0;
  while (index < imageSizes.length) {
    const idFormat = idFormats.at(index);
    const imageCount = idFormat === 'card' && idFormats.at(index + 1) === 'card' ? 2 : 1;
    const sizes = imageSizes.slice(index, index + imageCount);
    if (idFormat) {
      const trueSizes = sizes.map((size) => orientLike(getTrueSize(idFormat), size));
      layouts.push(stackOnPage(trueSizes, pageSize));
    } else {
      layouts.push(layOutImagePage(sizes[0], pageSize));
    }
    index += imageCount;
  }
  return layouts;
}

function getTrueSize(idFormat: IdFormat): Size {
  const { width, height } = ID_SIZES_MILLIMETERS[idFormat];
  return { width: width * POINTS_PER_MILLIMETER, height: height * POINTS_PER_MILLIMETER };
}

function stackOnPage(sizes: Size[], pageSize: PageSize): PageLayout {
  const slotWidth = Math.max(...sizes.map(({ width }) => width)) + 2 * ID_MARGIN_POINTS;
  const slotHeight = Math.max(...sizes.map(({ height }) => height)) + 2 * ID_MARGIN_POINTS;
  const stackSize = { width: slotWidth, height: slotHeight * sizes.length };
  const size = pageSize === 'fit' ? stackSize : PAPER_SIZES[pageSize];
  const stackTop = (size.height - stackSize.height) / 2;
  const imageRects = sizes.map(({ width, height }, index) => ({
    x: (size.width - width) / 2,
    y: stackTop + index * slotHeight + (slotHeight - height) / 2,
    width,
    height,
  }));
  return { size, imageRects };
}

export function isLandscape({ width, height }: Size): boolean {
  return width > height;
}

/** Returns `size`, turned where `reference` has the other orientation. */
export function orientLike(size: Size, reference: Size): Size {
  return isLandscape(size) === isLandscape(reference)
    ? size
    : { width: size.height, height: size.width };
}

function limitPageLength({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PAGE_LENGTH_POINTS / Math.max(width, height));
  return { width: width * scale, height: height * scale };
}
