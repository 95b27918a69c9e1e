/** Reads the app's outputs with pdf.js, a reader that the engine does not use. */
import path from 'node:path';

import { createCanvas, type ImageData } from '@napi-rs/canvas';
import { range } from 'es-toolkit';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';

import type { TestFile } from '../engine/EngineHarness';

const PDFJS_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));

export async function openWithPdfjs({ bytes, password }: TestFile): Promise<PDFDocumentProxy> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  return getDocument({
    // pdf.js detaches the buffer that it is given.
    data: new Uint8Array(bytes),
    password,
    verbosity: 0,
    cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
    standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
    wasmUrl: `${PDFJS_DIRECTORY}/wasm/`,
  }).promise;
}

export async function readPages(file: TestFile): Promise<PDFPageProxy[]> {
  const document = await openWithPdfjs(file);
  return Promise.all(range(document.numPages).map((pageIndex) => document.getPage(pageIndex + 1)));
}

/** Returns each page's text with its whitespace collapsed. */
export async function readPageTexts(file: TestFile): Promise<string[]> {
  const pages = await readPages(file);
  return Promise.all(
    pages.map(async (page) => {
      const { items } = await page.getTextContent();
      const text = items.map((item) => ('str' in item ? item.str : '')).join(' ');
      return text.replace(/\s+/g, ' ').trim();
    }),
  );
}

/** Renders a page with its annotations. At `scale` 1, one pixel is one point of view space. */
export async function renderWithPdfjs(
  file: TestFile,
  pageIndex = 0,
  scale = 1,
): Promise<ImageData> {
  const document = await openWithPdfjs(file);
  const page = await document.getPage(pageIndex + 1);
  const viewport = page.getViewport({ scale });
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  // @ts-expect-error pdf.js draws on @napi-rs/canvas in Node, but its types name the DOM canvas.
  await page.render({ canvas, viewport }).promise;
  await document.destroy();
  return canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
}
