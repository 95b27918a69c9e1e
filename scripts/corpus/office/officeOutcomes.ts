import { meanBy, medianBy, sumBy } from 'es-toolkit';

import type { CorpusMetric, FileScore } from '../CorpusScorer';

export interface Outcome {
  fileName: string;
  /** Set when a file failed to convert, or was not refused for the right reason. */
  failure?: string;
  sampleWordCount: number;
  missingWords: string[];
  pageCountDifference?: number;
  recall?: number;
}

const RECALL_TARGETS = { docx: 0.98, xlsx: 0.92, pptx: 0.94 };

export function toFileScore({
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
  return { fileName, score, problems };
}

export function getMetrics(outcomes: Outcome[]): CorpusMetric[] {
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
