const BYTES_PER_MEGABYTE = 1_000_000;

export const MAX_PDF_BYTES = 300 * BYTES_PER_MEGABYTE;
export const MAX_PAGE_COUNT = 10_000;
export const MAX_JOB_INPUT_BYTES = 150 * BYTES_PER_MEGABYTE;
export const MAX_OFFICE_FILE_BYTES = 100 * BYTES_PER_MEGABYTE;
export const MAX_DECODED_STREAM_BYTES = 256 * BYTES_PER_MEGABYTE;
export const MAX_DECODED_IMAGE_PIXELS = 40_000_000;

/** WebKit on iOS refuses to draw on a larger canvas. */
export const MAX_CANVAS_PIXELS = 16_777_216;

export function toMegabytes(byteCount: number): number {
  return byteCount / BYTES_PER_MEGABYTE;
}
