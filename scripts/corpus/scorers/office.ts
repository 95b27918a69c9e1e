/** Scores against the manifest. `--check recall` also compares every word with LibreOffice's PDF. */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { meanBy, medianBy, sumBy } from 'es-toolkit';

import { AppError, toAppError } from '../../../src/core/AppError';
import { convertOfficeToPdf } from '../../../test/engine/convertOfficeToPdf';
import { readTestFile, type TestFile } from '../../../test/engine/EngineHarness';
import { openWithPdfjs } from '../../../test/readers/pdfjs';
import { runProgram } from '../../runProgram';
import { withEngine, type EngineSession } from '../../withEngine';
import { withTempDirectory } from '../../withTempDirectory';
import type { CorpusMetric, CorpusRun, CorpusScorer, FileScore } from '../CorpusScorer';
import {
  getLibreOfficeCommand,
  isConvertible,
  readOfficeManifest,
  type OfficeEntry,
} from '../office/officeCorpus';
import { readWords } from '../office/readWords';

interface Outcome {
  fileName: string;
  /** Set when a file failed to convert, or was not refused for the right reason. */
  failure?: string;
  sampleWordCount: number;
  missingWords: string[];
  pageCountDifference?: number;
  recall?: number;
}

const RECALL_TARGETS = { docx: 0.98, xlsx: 0.92, pptx: 0.94 };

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

function toFileScore({
  fileName,
  failure,
  sampleWordCount,
  missingWords,
  pageCountDifference,
  recall,
}: Outcome): FileScore {
  const problems = [
    ...(failure ? [failure] : missingWords.map((word) => `missing word "${word}"`)),
    ...(pageCountDifference && !fileName.endsWith('xlsx')
      ? [`page count differs by ${pageCountDifference}`]
      : []),
  ];
  const score = failure ? 0 : (recall ?? 1 - missingWords.length / (sampleWordCount || 1));
  return { fileName, score, problems: problems.length > 0 ? problems : undefined };
}

function getMetrics(outcomes: Outcome[]): CorpusMetric[] {
  const getOutcomes = (extension: string): Outcome[] =>
    outcomes.filter(
      ({ fileName, sampleWordCount }) => fileName.endsWith(extension) && sampleWordCount > 0,
    );
  const getPageCountShare = (extension: string, maxDifference: number): number =>
    meanBy(getOutcomes(extension), ({ pageCountDifference = Infinity }) =>
      Number(pageCountDifference <= maxDifference),
    );
  const missingShare =
    sumBy(outcomes, ({ missingWords }) => missingWords.length) /
    sumBy(outcomes, ({ sampleWordCount }) => sampleWordCount);
  const metrics = [
    {
      name: 'converted or refused as expected',
      target: 1,
      value: meanBy(outcomes, ({ failure }) => Number(!failure)),
    },
    { name: 'sample words', target: 0.95, value: 1 - missingShare },
    { name: 'docx page counts within one', target: 0.9, value: getPageCountShare('docx', 1) },
    { name: 'exact slide counts', target: 1, value: getPageCountShare('pptx', 0) },
    ...Object.entries(RECALL_TARGETS).map(([extension, target]) => ({
      name: `median ${extension} recall`,
      target,
      value: medianBy(
        getOutcomes(extension).filter(({ recall }) => recall !== undefined),
        ({ recall = 0 }) => recall,
      ),
    })),
  ];
  // A metric is NaN when this run measured no file for it.
  return metrics.filter(({ value }) => !Number.isNaN(value));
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
    const entries = await readOfficeManifest(run.directory);
    const outcomes: Outcome[] = [];
    for (const entry of entries.filter(({ file }) => file.includes(run.fileNameFilter))) {
      const outcome = await scoreEntry(session, entry, run);
      run.reportFile(toFileScore(outcome));
      outcomes.push(outcome);
    }
    return getMetrics(outcomes);
  });
