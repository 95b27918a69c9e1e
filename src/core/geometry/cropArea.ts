import { clamp } from 'es-toolkit';
import * as z from 'zod';

import { AppError } from '../AppError';
import { getRectCenter } from './rectOverlap';
import { pointSchema, type Rect, type Size } from './shapes';

export const MIN_CROP_LENGTH_POINTS = 1;
/** ISO 32000-1, annex C: readers need not support a longer page. */
export const MAX_CROP_LENGTH_POINTS = 14_400;

const marginSchema = z.number().nonnegative().default(0);
const pageLengthSchema = z.number().min(MIN_CROP_LENGTH_POINTS).max(MAX_CROP_LENGTH_POINTS);

/** What to keep of a displayed page of any size. Lengths are in points. */
export const cropAreaSchema = z.object({
  margins: z
    .object({ left: marginSchema, top: marginSchema, right: marginSchema, bottom: marginSchema })
    .prefault({}),
  /** Takes precedence over `margins`. Where it is larger than the page, the page is padded. */
  pageSize: z.object({ width: pageLengthSchema, height: pageLengthSchema }).optional(),
  /** The centre of `pageSize`, in fractions of the page's width and height. */
  center: pointSchema.default({ x: 0.5, y: 0.5 }),
});

export type CropArea = z.infer<typeof cropAreaSchema>;
export type Margins = CropArea['margins'];

/** Returns the new page in the view space of the old one, for both the preview and the PDF. */
export function getCropBox({ margins, pageSize, center }: CropArea, viewSize: Size): Rect {
  if (pageSize) {
    const x = getOffset(pageSize.width, viewSize.width, center.x);
    const y = getOffset(pageSize.height, viewSize.height, center.y);
    return { x, y, ...pageSize };
  }
  return {
    x: margins.left,
    y: margins.top,
    width: viewSize.width - margins.left - margins.right,
    height: viewSize.height - margins.top - margins.bottom,
  };
}

/** The inverse of `getCropBox`. It describes `box` both by its margins and by its size. */
export function toCropArea(box: Rect, viewSize: Size): Required<CropArea> {
  const { x, y } = getRectCenter(box);
  return {
    margins: {
      left: Math.max(0, box.x),
      top: Math.max(0, box.y),
      right: Math.max(0, viewSize.width - box.x - box.width),
      bottom: Math.max(0, viewSize.height - box.y - box.height),
    },
    pageSize: { width: box.width, height: box.height },
    center: { x: x / viewSize.width, y: y / viewSize.height },
  };
}

/** Returns the error for margins that leave nothing of the page at `pageIndex`. */
export function findCropError(
  area: CropArea,
  viewSize: Size,
  pageIndex: number,
): AppError | undefined {
  const { width, height } = getCropBox(area, viewSize);
  if (Math.min(width, height) >= MIN_CROP_LENGTH_POINTS) {
    return undefined;
  }
  const message = `margins leave ${width}x${height} points of pageIndex ${pageIndex}`;
  return new AppError('cropAreaTooSmall', message, { pageNumber: pageIndex + 1 });
}

function getOffset(length: number, pageLength: number, centerFraction: number): number {
  const freeLength = pageLength - length;
  return freeLength < 0
    ? freeLength / 2
    : clamp(centerFraction * pageLength - length / 2, 0, freeLength);
}
