/** Annotates each file, and holds poppler's rendering against the editors' preview. */
import type { Annotation } from '../../../../src/core/entities/Annotation';
import type { Size } from '../../../../src/core/geometry/shapes';
import { flattenDocument } from '../../../../src/core/operations/flattenDocument';
import { listAnnotations } from '../../../../src/core/operations/listAnnotations';
import { mergeDocuments } from '../../../../src/core/operations/mergeDocuments';
import { organizePages } from '../../../../src/core/operations/organizePages';
import { splitDocument } from '../../../../src/core/operations/splitDocument';
import { writeAnnotations } from '../../../../src/core/operations/writeAnnotations';
import type { TestFile } from '../../../../test/engine/EngineHarness';
import { createPlacement, createStroke, createText } from '../../../../test/fixtures/annotations';
import { countMisplacedPixels, type Raster } from '../../../../test/readers/annotationPreview';
import { decodeImage } from '../../../../test/readers/images';
import type { PdfCheck, PdfCheckInput } from '../PdfCheck';
import { writeToDisk, type PdfOnDisk } from '../PdfOnDisk';
import { findRenderProblems, renderWithPoppler, runPoppler, type PageImage } from '../poppler';
import { findQpdfProblems } from '../qpdf';

const CHECKED_FILE_PATTERN = /^(geometry|annotations)-|^form-(irs-w-4|all-field-types|libreoffice)/;
const MAX_ANNOTATED_PAGE_COUNT = 4;
const PIXELS_PER_POINT = 2;
const CORNER_SIZE_PX = 400;
const SAVE_COUNT = 20;
const MAX_GROWTH_RATIO = 1.01;
// poppler draws a highlight annotation with rounded ends, and its flattened appearance as it is.
const MAX_FLATTENED_DIFFERENCE_RATIO = 0.002;

export const check: PdfCheck = {
  target: 1,
  countAssertions: ({ file }) => (CHECKED_FILE_PATTERN.test(file) ? 5 : 0),
  async findProblems(input) {
    const { engine, file, entry } = input;
    const { pageSizes } = (await engine.run(listAnnotations, [file], {})).result;
    const annotations = pageSizes.slice(0, MAX_ANNOTATED_PAGE_COUNT).flatMap(createAnnotations);
    const [output] = (await engine.run(writeAnnotations, [file], { annotations })).outputFiles;
    return [
      ...findQpdfProblems(savePdf(input, output), entry.expected.qpdfCheckExitStatus),
      ...(await findPositionProblems(input, output, annotations, pageSizes)),
      ...(await findPageToolProblems(input, output)),
      ...(await findFlatteningProblems(input, output)),
      ...(await findGrowthProblems(input, output)),
    ];
  },
};

function createAnnotations(_pageSize: Size, pageIndex: number): Annotation[] {
  const points = createStroke().points.map(([x, y]): [number, number] => [x / 2, y / 2 - 90]);
  const textBox = { x: 10, y: 50, fontSize: 14, rotationDeg: 350 };
  return [
    createStroke({ id: `ink-${pageIndex}`, pageIndex, points }),
    createText({ id: `text-${pageIndex}`, pageIndex, color: '#ff00ff', ...textBox }),
    createPlacement({
      id: `sign-${pageIndex}`,
      pageIndex,
      x: 20,
      y: 90,
      width: 100,
      rotationDeg: 20,
    }),
  ];
}

async function findPositionProblems(
  input: PdfCheckInput,
  output: TestFile,
  allAnnotations: Annotation[],
  pageSizes: Size[],
): Promise<string[]> {
  for (const pageIndex of new Set(allAnnotations.map((annotation) => annotation.pageIndex))) {
    const background = await renderCorner(input.source, pageIndex, pageSizes[pageIndex]);
    const rendering = await renderCorner(savePdf(input, output), pageIndex, pageSizes[pageIndex]);
    const pixelCount = await countMisplacedPixels(rendering, {
      engine: input.engine,
      inputFiles: [output],
      annotations: allAnnotations.filter((annotation) => annotation.pageIndex === pageIndex),
      background,
      pixelsPerPoint: PIXELS_PER_POINT,
    });
    if (pixelCount > 0) {
      return [`${pixelCount} pixels of pageIndex ${pageIndex} are over 1 pt from the preview`];
    }
  }
  return [];
}

/** Sends the first page through Merge, Organize and Split. */
async function findPageToolProblems(input: PdfCheckInput, file: TestFile): Promise<string[]> {
  const { engine, entry } = input;
  const merged = await engine.run(mergeDocuments, [input.file, file], {});
  const pages = [{ pageIndex: 0 }, { pageIndex: entry.expected.pageCount }];
  const organized = await engine.run(organizePages, merged.outputFiles, { pages });
  const [, output] = (await engine.run(splitDocument, organized.outputFiles, {})).outputFiles;
  const { annotations } = (await engine.run(listAnnotations, [output], {})).result;
  return annotations.length === 3
    ? findRenderProblems([renderPage(input, file)], [renderPage(input, output)])
    : [`${annotations.length} annotations remain editable after the page tools, expected 3`];
}

async function findFlatteningProblems(input: PdfCheckInput, file: TestFile): Promise<string[]> {
  const [output] = (await input.engine.run(flattenDocument, [file], {})).outputFiles;
  const [expected, actual] = [file, output].map((pdf) => renderPage(input, pdf, 0, 800));
  return [
    ...findQpdfProblems(savePdf(input, output), input.entry.expected.qpdfCheckExitStatus),
    ...findRenderProblems([expected], [actual], MAX_FLATTENED_DIFFERENCE_RATIO),
  ]
    .slice(0, 1)
    .map((problem) => `flattened: ${problem}`);
}

async function findGrowthProblems({ engine }: PdfCheckInput, file: TestFile): Promise<string[]> {
  let output = file;
  for (let saveCount = 0; saveCount < SAVE_COUNT; saveCount += 1) {
    const { annotations } = (await engine.run(listAnnotations, [output], {})).result;
    [output] = (await engine.run(writeAnnotations, [output], { annotations })).outputFiles;
  }
  const ratio = output.bytes.length / file.bytes.length;
  return ratio > MAX_GROWTH_RATIO ? [`${SAVE_COUNT} saves grow the file by ratio ${ratio}`] : [];
}

function savePdf({ tempDirectory }: PdfCheckInput, file: TestFile): PdfOnDisk {
  return writeToDisk(file, tempDirectory);
}

function renderPage(
  input: PdfCheckInput,
  file: TestFile,
  firstPageIndex = 0,
  longEdgePixels?: number,
): PageImage {
  const options = { firstPageIndex, pageCount: 1, longEdgePixels };
  return renderWithPoppler(savePdf(input, file), options)[0];
}

/** Renders only the annotated corner, because a poster has billions of pixels at this scale. */
function renderCorner(pdf: PdfOnDisk, pageIndex: number, pageSize: Size): Promise<Raster> {
  const longEdgePixels = Math.round(Math.max(pageSize.width, pageSize.height) * PIXELS_PER_POINT);
  const pageOptions = ['-f', pageIndex + 1, '-singlefile', '-cropbox', '-scale-to', longEdgePixels];
  const options = [...pageOptions, '-W', CORNER_SIZE_PX, '-H', CORNER_SIZE_PX, '-png'];
  return decodeImage(runPoppler('pdftoppm', pdf, options.map(String)));
}
