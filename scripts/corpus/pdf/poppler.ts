import { runProgram, type Program } from '../../runProgram';
import { memoizeByPdf, type PdfOnDisk } from './PdfOnDisk';

const PPM_HEADER_PATTERN = /^P6\s(\d+)\s(\d+)\s255\s/;
const MAX_PPM_HEADER_BYTES = 32;
const WORD_PATTERN = /<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)</g;
const MAX_EQUAL_CHANNEL_DIFFERENCE = 16;

export const FIRST_PAGE_COUNT = 12;

export interface PageImage {
  width: number;
  height: number;
  /** Red, green and blue, row by row. */
  pixels: Buffer;
}

/** In points from the top left corner of the page. */
export interface WordBox {
  text: string;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface RenderOptions {
  firstPageIndex?: number;
  /** Defaults to all remaining pages. */
  pageCount?: number;
  longEdgePixels?: number;
}

export function runPoppler(
  program: Program,
  pdf: PdfOnDisk,
  options: string[],
  output: string[] = [],
): Buffer {
  const passwordOptions = pdf.password ? ['-upw', pdf.password, '-opw', pdf.password] : [];
  return runProgram(program, [...passwordOptions, ...options, pdf.filePath, ...output]).stdout;
}

/** Returns the text of each page. `options` are those of pdftotext. */
export function readTextWithPoppler(pdf: PdfOnDisk, options: string[] = []): string[] {
  return runPoppler('pdftotext', pdf, options, ['-']).toString().split('\f').slice(0, -1);
}

export function readWordBoxes(pdf: PdfOnDisk): WordBox[] {
  const html = runPoppler('pdftotext', pdf, ['-bbox'], ['-']).toString();
  return Array.from(html.matchAll(WORD_PATTERN), (match) => {
    const [left, top, right, bottom] = match.slice(1, 5).map(Number);
    return { text: match[5], left, top, right, bottom };
  });
}

/** Renders pages as a reader shows them: cropped, rotated and with annotations. */
export function renderWithPoppler(
  pdf: PdfOnDisk,
  { firstPageIndex = 0, pageCount, longEdgePixels = 300 }: RenderOptions = {},
): PageImage[] {
  const lastPageOptions = pageCount === undefined ? [] : ['-l', firstPageIndex + pageCount];
  const options = ['-cropbox', '-scale-to', longEdgePixels, '-f', firstPageIndex + 1];
  const output = runPoppler('pdftoppm', pdf, [...options, ...lastPageOptions].map(String));
  const images: PageImage[] = [];
  let offset = 0;
  while (offset < output.length) {
    const header = PPM_HEADER_PATTERN.exec(
      output.toString('latin1', offset, offset + MAX_PPM_HEADER_BYTES),
    );
    if (!header) {
      throw new Error(`pdftoppm wrote no PPM header at offset ${offset}`);
    }
    const [width, height] = [Number(header[1]), Number(header[2])];
    const start = offset + header[0].length;
    offset = start + width * height * 3;
    images.push({ width, height, pixels: output.subarray(start, offset) });
  }
  return images;
}

export const renderFirstPages = memoizeByPdf((pdf) =>
  renderWithPoppler(pdf, { pageCount: FIRST_PAGE_COUNT }),
);

/** Returns the share of colour samples that visibly differ, and 1 for images of different sizes. */
function getDifferenceRatio(expected: PageImage, actual: PageImage): number {
  if (expected.width !== actual.width || expected.height !== actual.height) {
    return 1;
  }
  let differenceCount = 0;
  for (let offset = 0; offset < expected.pixels.length; offset += 1) {
    if (Math.abs(expected.pixels[offset] - actual.pixels[offset]) > MAX_EQUAL_CHANNEL_DIFFERENCE) {
      differenceCount += 1;
    }
  }
  return differenceCount / expected.pixels.length;
}

/** Reports the first page that differs from the expected one by more than `maxDifferenceRatio`. */
export function findRenderProblems(
  expectedPages: PageImage[],
  actualPages: PageImage[],
  maxDifferenceRatio = 0,
): string[] {
  if (actualPages.length === 0 || actualPages.length !== expectedPages.length) {
    return [`poppler renders ${actualPages.length} pages, expected ${expectedPages.length}`];
  }
  const ratios = expectedPages.map((page, index) => getDifferenceRatio(page, actualPages[index]));
  const index = ratios.findIndex((ratio) => ratio > maxDifferenceRatio);
  return index === -1
    ? []
    : [`page at index ${index} differs by ratio ${ratios[index].toFixed(4)}`];
}
