import { fitSize } from '../../../../src/core/geometry/shapes';
import { MAX_DECODED_IMAGE_PIXELS } from '../../../../src/core/limits';
import { loadImageElement } from '../../../image/loadImageElement';
import { createCanvasContext } from '../../../runtime/canvas';
import type { ImageCodec } from '../../../runtime/ImageCodec';
import type { OfficePackage } from '../package/OfficePackage';
import { getOmissionUrl } from './omissions';
import { readDataUrl } from './readDataUrl';

const METAFILE_PATTERN = /\.[ew]m[fz]$/i;
const METAFILE_TIMEOUT_MS = 10_000;
const SVG_TYPE = 'image/svg+xml';
const JPEG_TYPE = 'image/jpeg';
const JPEG_QUALITY = 0.88;
// The printer takes the HTML as one string, so large photos are reduced to 220 dpi on A4.
const MAX_UNSCALED_BYTES = 1_000_000;
const MAX_PICTURE_SIZE = { width: 2560, height: 2560 };

async function convertMetafile(bytes: Uint8Array): Promise<Blob> {
  const { convertMetafileToSvg } = await import('emf-converter');
  const svg = await convertMetafileToSvg(bytes, { timeoutMs: METAFILE_TIMEOUT_MS });
  if (svg === null) {
    throw new Error('bytes are not a valid metafile');
  }
  // Office stretches a picture to its frame.
  return new Blob([svg.replace('<svg ', '<svg preserveAspectRatio="none" ')], { type: SVG_TYPE });
}

/** Browsers recognise raster formats by content, so "image/png" serves for GIF and BMP too. */
function getImageType(partPath: string, bytes: Uint8Array): string {
  if (/\.svg$/i.test(partPath)) {
    return SVG_TYPE;
  }
  return bytes[0] === 0xff && bytes[1] === 0xd8 ? JPEG_TYPE : 'image/png';
}

/** Gives each picture of a package one `blob:` URL that the WebView can draw. */
export class PictureStore {
  private readonly officePackage: OfficePackage;
  private readonly imageCodec: ImageCodec;
  private readonly urlsByPath = new Map<string, string>();
  private readonly objectUrls: string[] = [];

  constructor(officePackage: OfficePackage, imageCodec: ImageCodec) {
    this.officePackage = officePackage;
    this.imageCodec = imageCodec;
  }

  /** Returns an omission URL for a picture that is linked, missing or in an unknown format. */
  async getUrl(partPath: string, relationshipId: string | undefined): Promise<string> {
    const picturePath = this.officePackage.findTargetPath(partPath, relationshipId) ?? '';
    const bytes = this.officePackage.findBytes(picturePath);
    if (!bytes) {
      return getOmissionUrl('picture');
    }
    const url =
      this.urlsByPath.get(picturePath) ??
      (await this.loadPicture(picturePath, bytes).catch(() => getOmissionUrl('picture')));
    this.urlsByPath.set(picturePath, url);
    return url;
  }

  /** Returns a picture without a size of its own, which repeats the one at `url` to fill its box. */
  async createTiledUrl(url: string, scale: number): Promise<string> {
    if (url === getOmissionUrl('picture')) {
      return url;
    }
    const { width, height } = await loadImageElement(url);
    const size = `width="${width * scale}" height="${height * scale}"`;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg">
      <pattern id="tile" patternUnits="userSpaceOnUse" ${size}><image ${size} href="${await readDataUrl(url)}"/></pattern>
      <rect width="100%" height="100%" fill="url(#tile)"/></svg>`;
    return this.createUrl(new Blob([svg], { type: SVG_TYPE }));
  }

  revokeUrls(): void {
    for (const url of this.objectUrls) {
      URL.revokeObjectURL(url);
    }
  }

  private async loadPicture(picturePath: string, bytes: Uint8Array<ArrayBuffer>): Promise<string> {
    const blob = METAFILE_PATTERN.test(picturePath)
      ? await convertMetafile(bytes)
      : new Blob([bytes], { type: getImageType(picturePath, bytes) });
    const image = await loadImageElement(this.createUrl(blob));
    if (blob.type === SVG_TYPE) {
      return image.src;
    }
    if (image.width * image.height > MAX_DECODED_IMAGE_PIXELS) {
      // A JPEG is copied into the PDF without being decoded.
      return blob.type === JPEG_TYPE ? image.src : getOmissionUrl('picture');
    }
    const { width, height } = fitSize(image, MAX_PICTURE_SIZE);
    if (blob.size <= MAX_UNSCALED_BYTES || width >= image.width) {
      return image.src;
    }
    const context = createCanvasContext(Math.ceil(width), Math.ceil(height));
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, context.canvas.width, context.canvas.height);
    const format = blob.type === JPEG_TYPE ? 'jpeg' : 'png';
    const scaledBytes = await this.imageCodec.encodeCanvas(context.canvas, {
      format,
      quality: JPEG_QUALITY,
    });
    return this.createUrl(new Blob([scaledBytes], { type: blob.type }));
  }

  private createUrl(blob: Blob): string {
    const url = URL.createObjectURL(blob);
    this.objectUrls.push(url);
    return url;
  }
}
