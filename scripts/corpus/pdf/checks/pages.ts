/** Merges, splits and organizes each file, and holds the results against the file itself. */
import { isEqual, range } from 'es-toolkit';

import { hasErrorCode } from '../../../../src/core/AppError';
import { mergeDocuments } from '../../../../src/core/operations/mergeDocuments';
import { organizePages } from '../../../../src/core/operations/organizePages';
import { splitDocument } from '../../../../src/core/operations/splitDocument';
import type { TestFile } from '../../../../test/engine/EngineHarness';
import type { PdfCheck, PdfCheckInput } from '../PdfCheck';
import { writeToDisk, type PdfOnDisk } from '../PdfOnDisk';
import { findRenderProblems, renderWithPoppler, type PageImage } from '../poppler';
import { findProtectionProblems, findQpdfProblems, runQpdf } from '../qpdf';
import { findCountProblems, readPdfFeatures, type PdfFeatures } from '../readPdfFeatures';

const MAX_RENDERED_PAGE_COUNT = 2;
const LONG_EDGE_PIXELS = 200;

interface Source extends PdfCheckInput {
  pdf: PdfOnDisk;
  features: PdfFeatures;
  firstPages: PageImage[];
}

export const check: PdfCheck = {
  target: 1,
  countAssertions: () => 3,
  async findProblems(input) {
    const pdf = { filePath: input.filePath, password: input.file.password };
    const firstPages = renderPages(pdf, 0, MAX_RENDERED_PAGE_COUNT);
    const source = { ...input, pdf, firstPages, features: readPdfFeatures(pdf) };
    const problems: string[] = [];
    for (const checkOperation of [checkMerge, checkSplit, checkOrganize]) {
      const descriptions = await checkOperation(source).catch((error: unknown) =>
        hasErrorCode(error, 'ownerPasswordRequired') && forbidsAssembly(pdf) ? [] : [String(error)],
      );
      if (descriptions.length > 0) {
        problems.push(`${checkOperation.name}: ${descriptions.join('; ')}`);
      }
    }
    return problems;
  },
};

/** Merging a file with itself makes every field, destination and attachment name clash. */
async function checkMerge(source: Source): Promise<string[]> {
  const { engine, file, features, firstPages } = source;
  const { pageCount } = source.entry.expected;
  const [output] = writeOutputs(source, await engine.run(mergeDocuments, [file, file], {}));
  const outputFeatures = readPdfFeatures(output);
  const movedBookmarks = moveBookmarks(features, (pageNumber) => pageNumber + pageCount);
  return [
    ...findFileProblems(source, output),
    ...findRenderProblems(firstPages, renderPages(output, pageCount, firstPages.length)),
    ...findCountProblems([features, features], [outputFeatures]),
    ...(isEqual(outputFeatures.bookmarks, [...features.bookmarks, ...movedBookmarks])
      ? []
      : ['bookmarks changed']),
  ];
}

async function checkSplit(source: Source): Promise<string[]> {
  const { engine, file, features, firstPages } = source;
  const pageRanges = source.entry.expected.pageCount > 2 ? '1, 2-' : undefined;
  const outputs = writeOutputs(source, await engine.run(splitDocument, [file], { pageRanges }));
  const partFeatures = outputs.map(readPdfFeatures);
  // A heading without a page, or a field with widgets on several pages, is in several parts.
  const hasPage = ({ pageNumber }: PdfFeatures['bookmarks'][number]): boolean =>
    pageNumber !== null;
  const keepPageFeatures = (all: PdfFeatures): PdfFeatures => ({
    ...all,
    fields: [],
    bookmarks: all.bookmarks.filter(hasPage),
    attachmentCount: 0,
  });
  const fields = new Set(partFeatures.flatMap((part) => part.fields));
  return [
    ...outputs.flatMap((output) => findFileProblems(source, output)),
    ...findRenderProblems(
      firstPages,
      outputs.flatMap((output) => renderPages(output, 0, 1)),
    ),
    ...findCountProblems([keepPageFeatures(features)], partFeatures.map(keepPageFeatures)),
    ...(isEqual(fields, new Set(features.fields)) ? [] : ['fields changed']),
  ];
}

async function checkOrganize(source: Source): Promise<string[]> {
  const { engine, file, features, firstPages } = source;
  const { pageCount } = source.entry.expected;
  const pages = range(pageCount)
    .reverse()
    .map((pageIndex) => ({ pageIndex }));
  const [output] = writeOutputs(source, await engine.run(organizePages, [file], { pages }));
  const lastPages = renderPages(output, pageCount - firstPages.length, firstPages.length);
  const bookmarks = moveBookmarks(features, (pageNumber) => pageCount + 1 - pageNumber);
  return [
    ...findFileProblems(source, output),
    ...findRenderProblems(firstPages, lastPages.reverse()),
    ...(isEqual(readPdfFeatures(output), { ...features, bookmarks })
      ? []
      : ['fields, bookmarks, links or attachments changed']),
  ];
}

function writeOutputs(
  { tempDirectory, file }: Source,
  response: { outputFiles: TestFile[] },
): PdfOnDisk[] {
  return response.outputFiles.map((output) => writeToDisk(output, tempDirectory, file.password));
}

function renderPages(pdf: PdfOnDisk, firstPageIndex: number, pageCount: number): PageImage[] {
  return renderWithPoppler(pdf, { firstPageIndex, pageCount, longEdgePixels: LONG_EDGE_PIXELS });
}

function findFileProblems({ entry, pdf }: Source, output: PdfOnDisk): string[] {
  return [
    ...findQpdfProblems(output, entry.expected.qpdfCheckExitStatus),
    ...(entry.passwords?.user ? findProtectionProblems(pdf, output) : []),
  ];
}

function moveBookmarks(
  { bookmarks }: PdfFeatures,
  movePage: (pageNumber: number) => number,
): PdfFeatures['bookmarks'] {
  return bookmarks.map(({ title, pageNumber }) => ({
    title,
    pageNumber: pageNumber && movePage(pageNumber),
  }));
}

function forbidsAssembly(pdf: PdfOnDisk): boolean {
  const report = runQpdf(pdf, ['--show-encryption']).stdout.toString();
  return report.includes('document assembly: not allowed') && !report.includes('is owner password');
}
