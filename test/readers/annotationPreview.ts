/** Draws annotations as the editors do, to compare other readers' renderings with. */
import { createCanvas, loadImage, Path2D, type SKRSContext2D } from '@napi-rs/canvas';

import { getSignatureSize, SIGNATURE_STROKE_WIDTH } from '../../src/core/annotations/signaturePath';
import { createStrokePath } from '../../src/core/annotations/strokePath';
import { getTextContent } from '../../src/core/annotations/textContent';
import { getLineCap, isStroke, type Annotation } from '../../src/core/entities/Annotation';
import type { RotatedBox } from '../../src/core/geometry/rotatedBox';
import type { Size } from '../../src/core/geometry/shapes';
import { renderTextPreview } from '../../src/core/operations/renderTextPreview';
import type { EngineHarness, TestFile } from '../engine/EngineHarness';

// A pixel counts as a mark from the first difference, and as a trace of one from the second.
const MARK_DIFFERENCE = 128;
const TRACE_DIFFERENCE = 24;

/** RGB or RGBA, row by row. */
export interface Raster extends Size {
  data: Uint8Array | Uint8ClampedArray;
}

export interface PreviewRequest {
  engine: EngineHarness;
  /** The document and its imported fonts. */
  inputFiles: TestFile[];
  annotations: Annotation[];
  /** The page without the annotations. */
  background: Raster;
  pixelsPerPoint: number;
}

/**
 * Returns how many marked pixels of the preview or of `rendering` lie more than 1 pt from any mark
 * of the other. Throws when the preview has no marks.
 */
export async function countMisplacedPixels(
  rendering: Raster,
  request: PreviewRequest,
): Promise<number> {
  const { background, pixelsPerPoint } = request;
  const expected = getDifferences(await drawPreview(request), background);
  const actual = getDifferences(rendering, background);
  if (!expected.some((difference) => difference >= MARK_DIFFERENCE)) {
    throw new Error('the preview of annotations is blank');
  }
  const offsets = getNeighborOffsets(pixelsPerPoint, background.width);
  const countUnmatched = (marks: Uint8Array, traces: Uint8Array): number =>
    marks.filter(
      (difference, index) =>
        difference >= MARK_DIFFERENCE &&
        !offsets.some((offset) => traces[index + offset] >= TRACE_DIFFERENCE),
    ).length;
  return countUnmatched(expected, actual) + countUnmatched(actual, expected);
}

async function drawPreview(request: PreviewRequest): Promise<Raster> {
  const { engine, inputFiles, background, pixelsPerPoint } = request;
  const context = createCanvas(background.width, background.height).getContext('2d');
  const pixels = context.createImageData(background.width, background.height);
  for (let offset = 0; offset < pixels.data.length; offset += 1) {
    pixels.data[offset] = offset % 4 === 3 ? 255 : getSample(background, offset >> 2, offset % 4);
  }
  context.putImageData(pixels, 0, 0);

  for (const annotation of request.annotations) {
    context.setTransform(pixelsPerPoint, 0, 0, pixelsPerPoint, 0, 0);
    Object.assign(context, { strokeStyle: annotation.color, lineCap: 'round', lineJoin: 'round' });
    if (isStroke(annotation)) {
      Object.assign(context, { lineWidth: annotation.width, lineCap: getLineCap(annotation) });
      context.stroke(new Path2D(createStrokePath(annotation.points)));
    } else if (annotation.kind === 'signature') {
      const scale = annotation.width / getSignatureSize(annotation.svgPath).width;
      transformToBox(context, annotation);
      context.scale(scale, scale);
      context.lineWidth = SIGNATURE_STROKE_WIDTH;
      context.stroke(new Path2D(annotation.svgPath));
    } else {
      const options = { annotationId: annotation.id, content: getTextContent(annotation) };
      const { result, outputFiles } = await engine.run(renderTextPreview, inputFiles, options);
      const width = result.widthEm * annotation.fontSize;
      const height = result.heightEm * annotation.fontSize;
      transformToBox(context, { ...annotation, width, height });
      context.imageSmoothingQuality = 'medium';
      context.drawImage(await loadImage(outputFiles[0].bytes), 0, 0, width, height);
    }
  }
  const { data } = context.getImageData(0, 0, background.width, background.height);
  return { data, width: background.width, height: background.height };
}

function transformToBox(context: SKRSContext2D, box: RotatedBox): void {
  context.translate(box.x + box.width / 2, box.y + box.height / 2);
  context.rotate((box.rotationDeg * Math.PI) / 180);
  context.translate(-box.width / 2, -box.height / 2);
}

function getSample({ data, width, height }: Raster, pixelIndex: number, channel: number): number {
  return data[pixelIndex * (data.length / (width * height)) + channel];
}

function getDifferences(image: Raster, background: Raster): Uint8Array {
  const differences = new Uint8Array(background.width * background.height);
  for (let index = 0; index < differences.length; index += 1) {
    for (let channel = 0; channel < 3; channel += 1) {
      const difference = getSample(image, index, channel) - getSample(background, index, channel);
      differences[index] = Math.max(differences[index], Math.abs(difference));
    }
  }
  return differences;
}

function getNeighborOffsets(radius: number, rowLength: number): number[] {
  const offsets = [0];
  for (let y = -Math.floor(radius); y <= radius; y += 1) {
    for (let x = -Math.floor(radius); x <= radius; x += 1) {
      if (Math.hypot(x, y) <= radius) {
        offsets.push(y * rowLength + x);
      }
    }
  }
  return offsets;
}
