/** An A4 page at about 230 dots per inch, where 8-point text has the 24 pixels that ML Kit uses. */
const OCR_IMAGE_PIXEL_COUNT = 5_000_000;

/** Returns the width at which to render a page for text recognition. */
export function getOcrImageWidthPx(aspectRatio: number): number {
  return Math.ceil(Math.sqrt(OCR_IMAGE_PIXEL_COUNT * aspectRatio));
}
