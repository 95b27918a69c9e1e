/** Scores against the manifest. `--check recall` also compares every word with LibreOffice's PDF. */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { meanBy } from 'es-toolkit';

import { AppError, toAppError } from '../../../src/core/AppError';
import { convertOfficeToPdf } from '../../../test/engine/convertOfficeToPdf';
import { readTestFile, type TestFile } from '../../../test/engine/EngineHarness';
import { openWithPdfjs } from '../../../test/readers/pdfjs';
import { runProgram } from '../../runProgram';
import { withEngine, type EngineSession } from '../../withEngine';
import { withTempDirectory } from '../../withTempDirectory';
import type { CorpusRun, CorpusScorer } from '../CorpusScorer';
import {
  getLibreOfficeCommand,
  isConvertible,
  readOfficeManifest,
  type OfficeEntry,
} from '../office/officeCorpus';
import { getMetrics, toFileScore, type Outcome } from '../office/officeOutcomes';
import { readWords } from '../office/readWords';

/** Returns the share of `expectedWords`, with repetitions, that are among `words`. */
function getRecall(words: string[], expectedWords: string[]): number {
  const countsByWord = new Map<string, number>();
  for (const word of words) {
    countsByWord.set(word, (countsByWord.get(word) ?? 0) + 1);
  }
  return meanBy(expectedWords, (word) => {
    const remainingCount = countsByWord.get(word) ?? 0;
    countsByWord.set(word, remainingCount - 1);
    return Number(remainingCount > 0);
  });
}

async function scorePdf(
  entry: OfficeEntry,
  pdf: TestFile,
  run: CorpusRun,
  tempDirectory: string,
): Promise<Outcome> {
  const { sampleWords = [], pageCount = 0 } = entry.reference ?? {};
  const pdfPath = path.join(tempDirectory, `ownleaf-${pdf.name}`);
  await writeFile(pdfPath, pdf.bytes);
  const words = readWords(pdfPath);
  let recall;
  if (run.checkName === 'recall') {
    const [program, ...programArguments] = getLibreOfficeCommand(
      path.join(run.directory, entry.file),
      tempDirectory,
    );
    runProgram(program, programArguments);
    recall = getRecall(words, readWords(path.join(tempDirectory, pdf.name)));
  }
  return {
    fileName: entry.file,
    failure: isConvertible(entry) ? undefined : 'converted a file that has to be refused',
    sampleWordCount: sampleWords.length,
    missingWords: sampleWords.filter((word) => !words.includes(word)),
    pageCountDifference: Math.abs((await openWithPdfjs(pdf)).numPages - pageCount),
    recall,
  };
}

function scoreError(entry: OfficeEntry, error: AppError): Outcome {
  const refusalCode = entry.reference ? 'unsupportedOfficeFormat' : 'encryptedOfficeFile';
  const missingWords = isConvertible(entry) ? (entry.reference?.sampleWords ?? []) : [];
  const isExpected = !isConvertible(entry) && error.code === refusalCode;
  return {
    fileName: entry.file,
    failure: isExpected ? undefined : `${error.code}: ${error.message}`,
    sampleWordCount: missingWords.length,
    missingWords,
  };
}

async function scoreEntry(
  session: EngineSession,
  entry: OfficeEntry,
  run: CorpusRun,
): Promise<Outcome> {
  const file = await readTestFile(path.join(run.directory, entry.file));
  const response = await convertOfficeToPdf(session, file).catch(toAppError);
  if (response instanceof AppError) {
    return scoreError(entry, response);
  }
  return withTempDirectory((directory) => scorePdf(entry, response.outputFiles[0], run, directory));
}

export const scoreCorpus: CorpusScorer = (run) =>
  withEngine(async (session) => {
    const entries = readOfficeManifest(run.directory);
    const outcomes: Outcome[] = [];
    for (const entry of entries.filter(({ file }) => file.includes(run.fileNameFilter))) {
      const outcome = await scoreEntry(session, entry, run);
      run.reportFile(toFileScore(outcome));
      outcomes.push(outcome);
    }
    return getMetrics(outcomes);
  });
