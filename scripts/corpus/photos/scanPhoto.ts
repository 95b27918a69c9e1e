import type { Worker } from 'tesseract.js';

import { toRecognizedLines } from '../../../dev/toRecognizedLines';
import { getOcrImageWidthPx } from '../../../src/core/ocr/getOcrImageWidthPx';
import { addTextLayer } from '../../../src/core/operations/addTextLayer';
import { createPdfFromImages } from '../../../src/core/operations/createPdfFromImages';
import { detectDocumentEdges } from '../../../src/core/operations/detectDocumentEdges';
import { findPagesToRecognize } from '../../../src/core/operations/findPagesToRecognize';
import { rectifyImage } from '../../../src/core/operations/rectifyImage';
import { renderPages } from '../../../src/core/operations/renderPages';
import type { EngineHarness, TestFile } from '../../../test/engine/EngineHarness';

/** Makes a searchable PDF of `photo` with the scanner's operations and default options. */
export async function scanPhoto(
  photo: TestFile,
  engine: EngineHarness,
  tesseract: Worker,
): Promise<TestFile> {
  const detection = await engine.run(detectDocumentEdges, [photo], { extrapolatesCorners: true });
  const page = await engine.run(rectifyImage, [photo], detection.result);
  const { outputFiles: scan } = await engine.run(createPdfFromImages, page.outputFiles, {});

  const { result } = await engine.run(findPagesToRecognize, scan, {});
  const [{ pageIndex, aspectRatio }] = result.pages;
  const image = await engine.run(renderPages, scan, { widthPx: getOcrImageWidthPx(aspectRatio) });
  const [{ widthPx, heightPx }] = image.result.pages;
  const imageBytes = Buffer.from(image.outputFiles[0].bytes);
  const { data } = await tesseract.recognize(imageBytes, {}, { blocks: true });
  const lines = toRecognizedLines(data, { width: widthPx, height: heightPx });

  const { outputFiles } = await engine.run(addTextLayer, scan, { pages: [{ pageIndex, lines }] });
  return outputFiles[0];
}
