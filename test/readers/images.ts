import { createCanvas, loadImage, type ImageData } from '@napi-rs/canvas';

export async function decodeImage(bytes: Uint8Array): Promise<ImageData> {
  const image = await loadImage(bytes);
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  return context.getImageData(0, 0, image.width, image.height);
}

/** Returns `[red, green, blue, alpha]`. */
export function getPixel({ data, width }: ImageData, x: number, y: number): number[] {
  const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
  return [...data.subarray(offset, offset + 4)];
}

export function countDarkPixels({ data }: ImageData): number {
  let darkPixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    if (Math.max(data[offset], data[offset + 1], data[offset + 2]) < 128) {
      darkPixelCount += 1;
    }
  }
  return darkPixelCount;
}
