/** Merges, splits and organizes each file, and holds the results against the file itself. */
import { isEqual, range } from 'es-toolkit';

import { hasErrorCode } from '../../../../src/core/AppError';
import { mergeDocuments } from '../../../../src/core/operations/mergeDocuments';
import { organizePages } from '../../../../src/core/operations/organizePages';
import { splitDocument } from '../../../../src/core/operations/splitDocument';
import type { TestFile } from '../../../../test/engine/EngineHarness';
import type { PdfCheck, PdfCheckInput } from '../PdfCheck';
import { writeToDisk, type PdfOnDisk } from '../PdfOnDisk';
import {
  findRenderProblems,
  renderFirstPages,
  renderWithPoppler,
  type PageImage,
} from '../poppler';
import { findProtectionProblems, findQpdfProblems, readEncryptionReport } from '../qpdf';
import { findCountProblems, readPdfFeatures, type PdfFeatures } from '../readPdfFeatures';

const MAX_RENDERED_PAGE_COUNT = 2;

interface PagesInput extends PdfCheckInput {
  features: PdfFeatures;
  firstPages: PageImage[];
}

export const check: PdfCheck = {
  target: 1,
  countAssertions: () => 3,
  async findProblems(checkInput) {
    const { source } = checkInput;
    const firstPages = renderFirstPages(source).slice(0, MAX_RENDERED_PAGE_COUNT);
    const input = { ...checkInput, firstPages, features: readPdfFeatures(source) };
    const problems: string[] = [];
    for (const checkOperation of [checkMerge, checkSplit, checkOrganize]) {
      const descriptions = await checkOperation(input).catch((error: unknown) =>
        hasErrorCode(error, 'ownerPasswordRequired') && forbidsAssembly(source)
          ? []
          : [String(error)],
      );
      if (descriptions.length > 0) {
        problems.push(`${checkOperation.name}: ${descriptions.join('; ')}`);
      }
    }
    return problems;
  },
};

/** Merging a file with itself makes every field, destination and attachment name clash. */
async function checkMerge(input: PagesInput): Promise<string[]> {
  const { engine, file, features, firstPages } = input;
  const { pageCount } = input.entry.expected;
  const [output] = writeOutputs(input, await engine.run(mergeDocuments, [file, file], {}));
  const outputFeatures = readPdfFeatures(output);
  const movedBookmarks = moveBookmarks(features, (pageNumber) => pageNumber + pageCount);
  return [
    ...findFileProblems(input, output),
    ...findRenderProblems(firstPages, renderPages(output, pageCount, firstPages.length)),
    ...findCountProblems([features, features], [outputFeatures]),
    ...(isEqual(outputFeatures.bookmarks, [...features.bookmarks, ...movedBookmarks])
      ? []
      : ['bookmarks changed']),
  ];
}

async function checkSplit(input: PagesInput): Promise<string[]> {
  const { engine, file, features, firstPages } = input;
  const pageRanges = input.entry.expected.pageCount > 2 ? '1, 2-' : undefined;
  const outputs = writeOutputs(input, await engine.run(splitDocument, [file], { pageRanges }));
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
    ...outputs.flatMap((output) => findFileProblems(input, output)),
    ...findRenderProblems(
      firstPages,
      outputs.flatMap((output) => renderPages(output, 0, 1)),
    ),
    ...findCountProblems([keepPageFeatures(features)], partFeatures.map(keepPageFeatures)),
    ...(isEqual(fields, new Set(features.fields)) ? [] : ['fields changed']),
  ];
}

async function checkOrganize(input: PagesInput): Promise<string[]> {
  const { engine, file, features, firstPages } = input;
  const { pageCount } = input.entry.expected;
  const pages = range(pageCount)
    .reverse()
    .map((pageIndex) => ({ pageIndex }));
  const [output] = writeOutputs(input, await engine.run(organizePages, [file], { pages }));
  const lastPages = renderPages(output, pageCount - firstPages.length, firstPages.length);
  const bookmarks = moveBookmarks(features, (pageNumber) => pageCount + 1 - pageNumber);
  return [
    ...findFileProblems(input, output),
    ...findRenderProblems(firstPages, lastPages.reverse()),
    ...(isEqual(readPdfFeatures(output), { ...features, bookmarks })
      ? []
      : ['fields, bookmarks, links or attachments changed']),
  ];
}

function writeOutputs(
  { tempDirectory, file }: PagesInput,
  response: { outputFiles: TestFile[] },
): PdfOnDisk[] {
  return response.outputFiles.map((output) => writeToDisk(output, tempDirectory, file.password));
}

function renderPages(pdf: PdfOnDisk, firstPageIndex: number, pageCount: number): PageImage[] {
  return renderWithPoppler(pdf, { firstPageIndex, pageCount });
}

function findFileProblems({ entry, source }: PagesInput, output: PdfOnDisk): string[] {
  return [
    ...findQpdfProblems(output, entry.expected.qpdfCheckExitStatus),
    ...(entry.passwords?.user ? findProtectionProblems(source, output) : []),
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
  const report = readEncryptionReport(pdf);
  return report.includes('document assembly: not allowed') && !report.includes('is owner password');
}
