import { isEqual } from 'es-toolkit';

import { findHiddenData } from '../../../../src/core/operations/findHiddenData';
import { renderPages } from '../../../../src/core/operations/renderPages';
import { sanitizeDocument } from '../../../../src/core/operations/sanitizeDocument';
import type { Finding } from '../../../../src/core/tools/hiddenData';
import { checkEditedFile } from '../checkEditedFile';
import type { PdfCheck, PdfCheckInput } from '../PdfCheck';
import { writeToDisk, type PdfOnDisk } from '../PdfOnDisk';
import { findRenderProblems, renderFirstPages, renderWithPoppler } from '../poppler';
import { dumpWithQpdf } from '../qpdf';
import { readPdfFeatures } from '../readPdfFeatures';

const RENDERED_PAGE_COUNT = 2;
/** A link's border, once it is an appearance, can differ by a pixel. */
const MAX_DIFFERENCE_RATIO = 0.001;
const DICTIONARY_PATTERNS = {
  metadata: /\/(Info \d+ 0 R|(Metadata|PieceInfo|Thumb|Author|Producer|CreationDate|ByteRange)\s)/,
  link: /\/Subtype \/Link\s|\/S \/(URI|GoToR|GoToE)\s/,
  script: /\/(JavaScript|JS|OpenAction|XFA|Launch|SubmitForm|AA <<)\s/,
  attachment: /\/(EmbeddedFiles?|FileAttachment|EF|AF)\s/,
};
const STREAM_PATTERN = /<\?xpacket|<x:xmpmeta|ns\.adobe\.com\/xap|Exif..(MM|II)|Photoshop 3\.0/;
const STREAM_DATA_PATTERN = /\nstream\n.*?endstream\n/gs;

export const check: PdfCheck = {
  target: 1,
  countAssertions: () => 1,
  findProblems: (input) =>
    checkEditedFile(input, sanitizeDocument, {}, async ({ source, output, outputFile, result }) => {
      const { engine, entry } = input;
      const { fieldCount, outlineItemCount } = entry.expected;
      const dump = dumpWithQpdf(output).toString('latin1');
      const { findings } = (await engine.run(findHiddenData, [outputFile], {})).result;
      const keepsFeatures =
        fieldCount + outlineItemCount === 0 ||
        isEqual(readKeptFeatures(output), readKeptFeatures(source));
      return [
        ...findRemainingData(dump),
        ...findings.map(({ type }) => `a second run finds ${type}`),
        ...(entry.file.startsWith('layers')
          ? await compareWithoutLayers(input)
          : comparePages(source, output, result.findings, input.tempDirectory)),
        ...(keepsFeatures ? [] : ['bookmarks or fields changed']),
      ];
    }),
};

function comparePages(
  source: PdfOnDisk,
  output: PdfOnDisk,
  findings: Finding[],
  directory: string,
): string[] {
  const hasIcons = findings.some(({ type }) => type === 'attachment');
  const options = { pageCount: RENDERED_PAGE_COUNT };
  const expectedPages = hasIcons
    ? renderWithPoppler(hideAttachmentIcons(source, directory), options)
    : renderFirstPages(source).slice(0, RENDERED_PAGE_COUNT);
  return findRenderProblems(
    expectedPages,
    renderWithPoppler(output, options),
    MAX_DIFFERENCE_RATIO,
  );
}

/**
 * Without /OCProperties a reader draws every layer, and so any hidden content that is left. This
 * uses PDFium, because poppler ignores a layer's intent and its view state.
 */
async function compareWithoutLayers({
  engine,
  file,
  tempDirectory,
}: PdfCheckInput): Promise<string[]> {
  const { outputFiles } = await engine.run(sanitizeDocument, [file], { kinds: ['hiddenLayers'] });
  const dump = dumpWithQpdf(writeToDisk(outputFiles[0], tempDirectory)).toString('latin1');
  const bytes = Buffer.from(dump.replace('/OCProperties', '/XXProperties'), 'latin1');
  const expected = await engine.run(renderPages, [file], { format: 'png' });
  const actual = await engine.run(renderPages, [{ name: file.name, bytes }], { format: 'png' });
  return isEqual(actual.outputFiles, expected.outputFiles) ? [] : ['the pages differ'];
}

function findRemainingData(dump: string): string[] {
  const dictionaries = dump.replace(STREAM_DATA_PATTERN, '\n');
  const matches = [
    ...Object.values(DICTIONARY_PATTERNS).map((pattern) => pattern.exec(dictionaries)),
    STREAM_PATTERN.exec(dump),
  ];
  return matches.filter((match) => match !== null).map(([text]) => `the dump holds ${text}`);
}

/** An attachment's icon goes with it. Equal lengths keep the offsets valid. */
function hideAttachmentIcons(source: PdfOnDisk, directory: string): PdfOnDisk {
  const objects = dumpWithQpdf(source).toString('latin1').split('endobj');
  const editedObjects = objects.map((text) =>
    text.includes('/FileAttachment') ? text.replace(/\/(F(?=ileAttachment)|A(?=P ))/g, '/X') : text,
  );
  const bytes = Buffer.from(editedObjects.join('endobj'), 'latin1');
  return writeToDisk({ name: 'source.pdf', bytes }, directory);
}

function readKeptFeatures(pdf: PdfOnDisk): unknown {
  const { bookmarks, fields } = readPdfFeatures(pdf);
  return { bookmarks, fields };
}
