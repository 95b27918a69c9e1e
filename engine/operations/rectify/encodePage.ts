import type { ScanFilter } from '../../../src/core/operations/rectifyImage';
import { encodePng } from '../../image/createPngFile';
import { packColors } from '../../image/packPixels';
import type { ImageCodec, RgbaImage } from '../../runtime/ImageCodec';

const ORIGINAL_QUALITY = 0.85;
const BEST_QUALITY = 0.75;
const REDUCED_QUALITIES = [0.55, 0.4, 0.3, 0.2];
/** With its text layer, the page then stays under 400 KB. */
const MAX_PAGE_BYTES = 370_000;

/** Encodes a filtered page at the best quality that fits the byte budget. */
export async function encodePage(
  page: RgbaImage,
  filter: ScanFilter,
  codec: ImageCodec,
): Promise<{ name: string; bytes: Uint8Array }> {
  if (filter === 'blackAndWhite') {
    return { name: 'page.png', bytes: encodePng(packColors(page)) };
  }
  const encodeJpeg = (quality: number): Promise<Uint8Array> =>
    codec.encodePixels(page, { format: 'jpeg', quality });
  if (filter === 'original') {
    return { name: 'page.jpg', bytes: await encodeJpeg(ORIGINAL_QUALITY) };
  }
  let bytes = await encodeJpeg(BEST_QUALITY);
  for (const quality of REDUCED_QUALITIES) {
    if (bytes.length > MAX_PAGE_BYTES) {
      bytes = await encodeJpeg(quality);
    }
  }
  return { name: 'page.jpg', bytes };
}
