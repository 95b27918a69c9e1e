import path from 'node:path';

import { meanBy } from 'es-toolkit';
import { createWorker, OEM, type Worker } from 'tesseract.js';

import { detectDocumentEdges } from '../../../src/core/operations/detectDocumentEdges';
import { extractText } from '../../../src/core/operations/extractText';
import type { Corners } from '../../../src/core/scan/corners';
import {
  readTestFile,
  type EngineHarness,
  type TestFile,
} from '../../../test/engine/EngineHarness';
import { measureOverlap } from '../../../test/measureOverlap';
import { PROJECT_DIRECTORY } from '../../paths';
import { withEngine } from '../../withEngine';
import { withTempDirectory } from '../../withTempDirectory';
import type { CorpusMetric, CorpusRun, CorpusScorer } from '../CorpusScorer';
import { writeToDisk } from '../pdf/PdfOnDisk';
import { findQpdfProblems } from '../pdf/qpdf';
import { containsWord, findMisplacedWords } from '../photos/findMisplacedWords';
import { readPhotoManifest } from '../photos/photoManifest';
import { scanPhoto } from '../photos/scanPhoto';

const MAX_PAGE_BYTES = 400_000;
const LANGUAGE_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/@tesseract.js-data/eng/4.0.0_best_int',
);

const TARGET_BY_METRIC = {
  meanIoU: 0.9,
  shareWithIoUOfAtLeast90Percent: 0.85,
  shareOfEmptyScenesWithoutDetection: 1,
  shareOfScansWithoutProblems: 1,
};

interface Sample {
  metric: keyof typeof TARGET_BY_METRIC;
  value: number;
}

export const scoreCorpus: CorpusScorer = (run) =>
  withEngine(({ engine }) => scorePhotos(run, engine));

async function scorePhotos(run: CorpusRun, engine: EngineHarness): Promise<CorpusMetric[]> {
  const entries = readPhotoManifest(run.directory);
  const workerOptions = { langPath: LANGUAGE_DIRECTORY, cacheMethod: 'none' };
  const tesseract = await createWorker('eng', OEM.LSTM_ONLY, workerOptions);

  const allSamples: Sample[] = [];
  for (const entry of entries.filter(({ file }) => file.includes(run.fileNameFilter))) {
    const photo = await readTestFile(path.join(run.directory, entry.file));
    const { result } = await engine.run(detectDocumentEdges, [photo], {});
    const samples = scoreDetection(result.corners, entry.corners);
    const problems: string[] = [];
    if (entry.printedWords.length > 0) {
      problems.push(...(await findScanProblems(photo, entry.printedWords, engine, tesseract)));
      samples.push({ metric: 'shareOfScansWithoutProblems', value: Number(problems.length === 0) });
    }
    run.reportFile({
      fileName: entry.file,
      score: samples[0].value,
      problems,
    });
    allSamples.push(...samples);
  }
  await tesseract.terminate();

  return Object.entries(TARGET_BY_METRIC).flatMap(([name, target]) => {
    const samples = allSamples.filter(({ metric }) => metric === name);
    return samples.length > 0 ? { name, target, value: meanBy(samples, ({ value }) => value) } : [];
  });
}

/** The first sample is the file's score. */
function scoreDetection(actual: Corners | null, expected: Corners | null): Sample[] {
  if (!expected) {
    return [{ metric: 'shareOfEmptyScenesWithoutDetection', value: Number(actual === null) }];
  }
  const overlap = actual ? measureOverlap(actual, expected) : 0;
  return [
    { metric: 'meanIoU', value: overlap },
    { metric: 'shareWithIoUOfAtLeast90Percent', value: Number(overlap >= 0.9) },
  ];
}

async function findScanProblems(
  photo: TestFile,
  printedWords: string[],
  engine: EngineHarness,
  tesseract: Worker,
): Promise<string[]> {
  const scan = await scanPhoto(photo, engine, tesseract);
  const { result } = await engine.run(extractText, [scan], {});
  const missingWords = printedWords.filter((word) => !containsWord(result.pages[0].text, word));
  return withTempDirectory(async (directory) => {
    const pdf = writeToDisk(scan, directory);
    const misplacedWords = await findMisplacedWords(pdf, printedWords, tesseract);
    return [
      ...missingWords.map((word) => `"${word}" is not in the extracted text`),
      ...misplacedWords.map((word) => `"${word}" is not printed where pdftotext locates it`),
      ...(scan.bytes.length < MAX_PAGE_BYTES ? [] : [`sizeBytes is ${scan.bytes.length}`]),
      ...findQpdfProblems(pdf, 0),
    ];
  });
}
