import { isEqual } from 'es-toolkit';

import { compressDocument } from '../../../../src/core/operations/compressDocument';
import { isExpectedRefusal } from '../checkEditedFile';
import type { PdfCheck, PdfCheckInput } from '../PdfCheck';
import { writeToDisk } from '../PdfOnDisk';
import {
  findRenderProblems,
  FIRST_PAGE_COUNT,
  readTextWithPoppler,
  renderFirstPages,
} from '../poppler';
import { findProtectionProblems, findQpdfProblems } from '../qpdf';
import { readPdfFeatures } from '../readPdfFeatures';

// JPEG halves the resolution of colour, which shows in the corpus's synthetic test patterns.
const MAX_DIFFERENCE_RATIO = 0.05;

export const check: PdfCheck = {
  target: 1,
  countAssertions: () => 1,
  async findProblems(input) {
    try {
      return await checkCompression(input);
    } catch (error) {
      if (isExpectedRefusal(error, input.entry)) {
        return [];
      }
      throw error;
    }
  },
};

async function checkCompression({
  engine,
  entry,
  file,
  source,
  tempDirectory,
}: PdfCheckInput): Promise<string[]> {
  const outputFile = (await engine.run(compressDocument, [file], {})).outputFiles.at(0);
  if (!outputFile) {
    return [];
  }
  const output = writeToDisk(outputFile, tempDirectory, file.password);
  const [expected, actual] = [source, output].map((pdf) => ({
    texts: readTextWithPoppler(pdf, ['-l', String(FIRST_PAGE_COUNT)]),
    pages: renderFirstPages(pdf),
    features: readPdfFeatures(pdf),
  }));
  return [
    ...(outputFile.bytes.length < file.bytes.length ? [] : ['the output is not smaller']),
    ...(isEqual(actual.texts, expected.texts) ? [] : ['text changed']),
    ...(isEqual(actual.features, expected.features) ? [] : ['features changed']),
    ...findRenderProblems(expected.pages, actual.pages, MAX_DIFFERENCE_RATIO),
    ...findQpdfProblems(output, entry.expected.qpdfCheckExitStatus),
    ...(entry.passwords ? findProtectionProblems(source, output) : []),
  ];
}
