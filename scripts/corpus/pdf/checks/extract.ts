import { createHash } from 'node:crypto';

import { PDFDocument, PDFName, PDFObjectCopier, PDFRef } from '@cantoo/pdf-lib';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { mean, minBy } from 'es-toolkit';
import * as z from 'zod';

import { extractEmbeddedResources } from '../../../../src/core/operations/extractEmbeddedResources';
import type { TestFile } from '../../../../test/engine/EngineHarness';
import type { PdfCheck, PdfCheckInput } from '../PdfCheck';
import { writeToDisk } from '../PdfOnDisk';
import { renderWithPoppler, type PageImage } from '../poppler';

// Neither black nor white, so that lost transparency shows.
const BACKGROUND = { css: '#00ff00', operator: '0 1 0 rg' };
const REFERENCE_SIZE_PX = 480;
const GRID_SIZE = 6;
// Out of 255. Poppler and PDFium convert CMYK with different tables.
const MAX_MEAN_DIFFERENCE = 8;
// Decoders disagree by this much among themselves on Lab colours that sRGB cannot show.
const MAX_MEAN_LAB_DIFFERENCE = 16;

const manifestImageSchema = z.object({
  objectNumber: z.int(),
  pageIndex: z.int(),
  type: z.string(),
  width: z.int(),
  height: z.int(),
  colorSpace: z.string().nullish(),
  hasMask: z.boolean(),
});

type ManifestImage = z.infer<typeof manifestImageSchema>;
type ExtractedImage = TestFile &
  z.infer<typeof extractEmbeddedResources.resultSchema>['images'][number];

export const check: PdfCheck = {
  target: 1,
  countAssertions: ({ expected }) =>
    expected.images.length + expected.attachments.length + Math.min(expected.inlineImageCount, 1),

  async findProblems(input) {
    const { expected } = input.entry;
    const { result, outputFiles } = await input.engine.run(
      extractEmbeddedResources,
      [input.file],
      {},
    );
    const images = result.images.map((image, index) => ({ ...image, ...outputFiles[index] }));
    // The manifest counts each repeat of an inline image.
    const minImageCount = expected.uniqueImageCount + Math.min(expected.inlineImageCount, 1);
    return [
      ...(images.length < minImageCount
        ? [`${images.length} images, expected ${minImageCount}`]
        : []),
      ...(await findImageProblems(input, images)),
      ...findAttachmentProblems(input, outputFiles.slice(images.length)),
    ];
  },
};

function findAttachmentProblems({ entry }: PdfCheckInput, files: TestFile[]): string[] {
  const unmatchedHashes = files.map(({ bytes }) =>
    createHash('sha256').update(bytes).digest('hex'),
  );
  const problems: string[] = [];
  for (const { name, sha256 } of entry.expected.attachments) {
    const index = unmatchedHashes.indexOf(sha256);
    if (index === -1) {
      problems.push(`no file has the sha256 of "${name}"`);
    } else {
      unmatchedHashes.splice(index, 1);
    }
  }
  return problems;
}

async function findImageProblems(
  input: PdfCheckInput,
  images: ExtractedImage[],
): Promise<string[]> {
  const manifestImages = z.array(manifestImageSchema).parse(input.entry.expected.images);
  if (manifestImages.length === 0) {
    return [];
  }
  const references = await renderReferences(input, manifestImages);
  const unmatchedImages = new Set(images);
  const problems: string[] = [];
  for (const [index, expected] of manifestImages.entries()) {
    const expectedColors = averageCells(references[index]);
    const candidates = [...unmatchedImages].filter((image) => isCandidate(image, expected));
    const comparisons = await Promise.all(
      candidates.map(async (image) => {
        const colors = averageCells(await drawOnBackground(image, expected));
        const differences = colors.map((color, offset) => Math.abs(color - expectedColors[offset]));
        return { image, difference: mean(differences) };
      }),
    );
    const closest = minBy(comparisons, ({ difference }) => difference);
    const maxDifference =
      expected.colorSpace === 'Lab' ? MAX_MEAN_LAB_DIFFERENCE : MAX_MEAN_DIFFERENCE;
    if (!closest) {
      problems.push(`object ${expected.objectNumber} is missing or has another size`);
    } else if (closest.difference > maxDifference) {
      problems.push(`object ${expected.objectNumber} differs by ${closest.difference.toFixed(1)}`);
    } else {
      unmatchedImages.delete(closest.image);
    }
  }
  return problems;
}

function isCandidate(
  { width, height, pageIndexes }: ExtractedImage,
  expected: ManifestImage,
): boolean {
  const hasExpectedSize = expected.hasMask
    ? width >= expected.width && height >= expected.height
    : width === expected.width && height === expected.height;
  return hasExpectedSize && pageIndexes.includes(expected.pageIndex);
}

/** Has poppler render each image stretched over a square page of its own. */
async function renderReferences(
  { file, tempDirectory }: PdfCheckInput,
  images: ManifestImage[],
): Promise<PageImage[]> {
  const source = await PDFDocument.load(file.bytes, { password: file.password });
  const document = await PDFDocument.create();
  const { context } = document;
  const copier = PDFObjectCopier.for(source.context, context);
  const size = REFERENCE_SIZE_PX;
  const content = `${size} 0 0 ${size} 0 0 cm ${BACKGROUND.operator} 0 0 1 1 re f 0 g /Image Do`;
  for (const { objectNumber } of images) {
    const { node } = document.addPage([size, size]);
    node.setXObject(PDFName.of('Image'), copier.copy(PDFRef.of(objectNumber)));
    node.set(PDFName.Contents, context.register(context.stream(content)));
  }
  const pdf = writeToDisk({ name: 'reference.pdf', bytes: await document.save() }, tempDirectory);
  return renderWithPoppler(pdf, { longEdgePixels: size });
}

async function drawOnBackground({ bytes }: TestFile, { type }: ManifestImage): Promise<PageImage> {
  const image = await loadImage(bytes);
  // A whole multiple keeps every pixel's weight, and gives a tiny image a pixel in every cell.
  const [width, height] = [image.width, image.height].map(
    (length) => length * Math.ceil(REFERENCE_SIZE_PX / length),
  );
  const context = createCanvas(width, height).getContext('2d');
  context.imageSmoothingEnabled = false;
  context.drawImage(image, 0, 0, width, height);
  if (type === 'stencil') {
    // The reference paints a stencil black, whatever its colour on the page.
    context.globalCompositeOperation = 'source-in';
    context.fillRect(0, 0, width, height);
  }
  context.globalCompositeOperation = 'destination-over';
  context.fillStyle = BACKGROUND.css;
  context.fillRect(0, 0, width, height);
  return {
    width,
    height,
    pixels: Buffer.from(context.getImageData(0, 0, width, height).data.buffer),
  };
}

/** Returns the mean red, green and blue of each grid cell. Takes RGB or RGBA pixels. */
function averageCells({ width, height, pixels }: PageImage): number[] {
  const bytesPerPixel = pixels.length / (width * height);
  const sums = new Float64Array(GRID_SIZE * GRID_SIZE * 3);
  const pixelCounts = new Float64Array(GRID_SIZE * GRID_SIZE);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const cellIndex =
        Math.floor((y * GRID_SIZE) / height) * GRID_SIZE + Math.floor((x * GRID_SIZE) / width);
      pixelCounts[cellIndex] += 1;
      for (let channel = 0; channel < 3; channel += 1) {
        sums[cellIndex * 3 + channel] += pixels[(y * width + x) * bytesPerPixel + channel];
      }
    }
  }
  return Array.from(sums, (total, offset) => total / pixelCounts[Math.floor(offset / 3)]);
}
