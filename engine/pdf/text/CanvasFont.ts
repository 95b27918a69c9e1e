import type { PDFContext, PDFDict, PDFRef } from '@cantoo/pdf-lib';
import { clamp } from 'es-toolkit';

import type { RgbColor } from '../../../src/core/colors';
import { createCanvasContext, releaseCanvas } from '../../runtime/canvas';
import { addResource } from '../addResource';
import { formatNumbers } from '../formatNumbers';

/** The font set of a Worker, which the DOM typings do not declare. */
declare const fonts: FontFaceSet;

const MEASURING_SIZE_PX = 100;
const PIXELS_PER_POINT = 8;
const MIN_FONT_SIZE_PX = 64;
const MAX_FONT_SIZE_PX = 320;
const MAX_LINE_WIDTH_PX = 12_000;
// Keeps antialiasing and the overhang of fallback glyphs inside the image.
const MARGIN_EM = 0.15;
// UAX #9, P2: the first letter decides the direction of a line.
const RIGHT_TO_LEFT_PATTERN = /^\P{L}*(?=\p{L})[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u;

const familiesByBytes = new WeakMap<Uint8Array, string>();
let familyCount = 0;

export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(text);
}

/** Draws text as an image with the browser's shaping, bidirectional layout and font fallback. */
export class CanvasFont {
  private readonly family: string;

  private constructor(family: string) {
    this.family = family;
  }

  /** The system's fonts draw what `bytes` lacks, or everything if the browser rejects the font. */
  static async load(bytes: Uint8Array<ArrayBuffer>): Promise<CanvasFont> {
    let family = familiesByBytes.get(bytes);
    if (!family) {
      familyCount += 1;
      family = `CanvasFont${familyCount}`;
      const fontFace = new FontFace(family, bytes);
      await Promise.allSettled([fontFace.load()]);
      fonts.add(fontFace);
      familiesByBytes.set(bytes, family);
    }
    return new CanvasFont(family);
  }

  /** Returns the width in em. */
  measureText(line: string): number {
    return this.getMetrics(line).width / MEASURING_SIZE_PX;
  }

  /** Returns the operators that paint `line` with the left end of its baseline at the origin. */
  drawText(line: string, fontSize: number, color: RgbColor, resources: PDFDict): string {
    const metrics = this.getMetrics(line);
    const sizePx = Math.min(
      clamp(fontSize * PIXELS_PER_POINT, MIN_FONT_SIZE_PX, MAX_FONT_SIZE_PX),
      (MAX_LINE_WIDTH_PX * MEASURING_SIZE_PX) / metrics.width,
    );
    const [left, right, ascent, descent] = [
      metrics.actualBoundingBoxLeft,
      Math.max(metrics.actualBoundingBoxRight, metrics.width),
      metrics.actualBoundingBoxAscent,
      metrics.actualBoundingBoxDescent,
    ].map((extent) => Math.ceil((Math.max(0, extent) / MEASURING_SIZE_PX + MARGIN_EM) * sizePx));
    const [width, height] = [left + right, ascent + descent];

    const canvasContext = this.createContext(line, sizePx, width, height);
    canvasContext.fillStyle = `rgb(${color.map((component) => component * 255).join(',')})`;
    canvasContext.fillText(line, left, ascent);
    const pixels = canvasContext.getImageData(0, 0, width, height);
    releaseCanvas(canvasContext.canvas);

    const name = addResource(resources, 'XObject', embedPixels(resources.context, pixels, color));
    const matrix = [width, 0, 0, height, -left, -descent].map((px) => (px * fontSize) / sizePx);
    return `q ${formatNumbers(...matrix)} cm ${name} Do Q`;
  }

  private getMetrics(line: string): TextMetrics {
    return this.createContext(line, MEASURING_SIZE_PX, 1, 1).measureText(line);
  }

  private createContext(
    line: string,
    sizePx: number,
    width: number,
    height: number,
  ): OffscreenCanvasRenderingContext2D {
    const canvasContext = createCanvasContext(width, height);
    canvasContext.font = `${sizePx}px ${this.family}, sans-serif`;
    canvasContext.direction = isRightToLeft(line) ? 'rtl' : 'ltr';
    canvasContext.textAlign = 'left';
    return canvasContext;
  }
}

function embedPixels(context: PDFContext, pixels: ImageData, color: RgbColor): PDFRef {
  const { data, width, height } = pixels;
  const colors = new Uint8Array(width * height * 3);
  const alphas = new Uint8Array(width * height);
  for (let index = 0; index < alphas.length; index += 1) {
    alphas[index] = data[index * 4 + 3];
    for (let channel = 0; channel < 3; channel += 1) {
      // Transparent pixels are black on a canvas, which would darken the edges when resampled.
      colors[index * 3 + channel] =
        alphas[index] === 255 ? data[index * 4 + channel] : Math.round(color[channel] * 255);
    }
  }
  const entries = { Subtype: 'Image', Width: width, Height: height, BitsPerComponent: 8 };
  const mask = context.flateStream(alphas, { ...entries, ColorSpace: 'DeviceGray' });
  const colorEntries = { ...entries, ColorSpace: 'DeviceRGB', SMask: context.register(mask) };
  return context.register(context.flateStream(colors, colorEntries));
}
