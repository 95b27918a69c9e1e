import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { meanBy } from 'es-toolkit';
import * as z from 'zod';

import { createChatPrompt } from '../../../src/core/ai/chatPrompts';
import { getMaxPromptTokens } from '../../../src/core/ai/getMaxPromptTokens';
import {
  loadDocumentChunks,
  type DocumentChunks,
} from '../../../src/storage/database/retrievalQueries';
import { retrieveExcerpts } from '../../../src/use-cases/ai/retrieveExcerpts';
import { startRuntime } from '../../../src/use-cases/startRuntime';
import { addIndexedDocument } from '../../../test/addIndexedDocument';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { readJsonFile } from '../../readJsonFile';
import type { CorpusScorer } from '../CorpusScorer';

const LOCAL_PROMPT_TOKENS = getMaxPromptTokens(
  { kind: 'ollama', baseUrl: 'http://localhost:11434/v1' },
  4096,
);

const questionSchema = z.object({
  question: z.string(),
  answer: z.string(),
  expectedPageIndex: z.int(),
});
const questionSetSchema = z.object({
  documents: z.array(z.object({ pages: z.array(z.string()), questions: z.array(questionSchema) })),
});

interface Outcome {
  /** 1 when one of the six chunks is from the expected page. */
  recall: number;
  /** 1 when the answer's text is still there after trimming the chunks for a 4,096-token model. */
  answerRecall: number;
}

/** Scores top-6 recall. All documents share one Library, as a user's do. */
export const scoreCorpus: CorpusScorer = async (run) => {
  const runtime = await startRuntime(createFakeServices());
  const fileNames = (await readdir(run.directory)).filter(
    (fileName) => fileName.endsWith('.json') && fileName.includes(run.fileNameFilter),
  );

  const fileOutcomes: Outcome[] = [];
  for (const fileName of fileNames) {
    const { documents } = readJsonFile(path.join(run.directory, fileName), questionSetSchema);
    const outcomes: Outcome[] = [];
    for (const { pages, questions } of documents) {
      const { id } = await addIndexedDocument(runtime, pages);
      const chunks = await loadDocumentChunks(runtime.storage.databases.persistent, id);
      for (const question of questions) {
        outcomes.push(await scoreQuestion(chunks, question));
      }
    }
    const fileOutcome = averageOutcomes(outcomes);
    run.reportFile({ fileName, score: fileOutcome.recall });
    fileOutcomes.push(fileOutcome);
  }

  const { recall, answerRecall } = averageOutcomes(fileOutcomes);
  const lowestRecall = Math.min(...fileOutcomes.map((outcome) => outcome.recall));
  return [
    { name: 'lowest top-6 recall', value: lowestRecall, target: 0.92 },
    { name: 'mean top-6 recall', value: recall, target: 0.98 },
    { name: 'mean answer recall in 4,096 tokens', value: answerRecall, target: 0.9 },
  ];
};

async function scoreQuestion(
  chunks: DocumentChunks,
  { question, answer, expectedPageIndex }: z.infer<typeof questionSchema>,
): Promise<Outcome> {
  const retrieval = await retrieveExcerpts(chunks, question);
  const { excerpts } = createChatPrompt(
    { question, earlierTurns: [], ...retrieval },
    LOCAL_PROMPT_TOKENS,
  );
  const retrievedPageIndexes = retrieval.rankedExcerpts.map(({ pageIndex }) => pageIndex);
  const hasAnswer = excerpts.some(
    ({ pageIndex, text }) => pageIndex === expectedPageIndex && text.includes(answer.trim()),
  );
  return {
    recall: Number(retrievedPageIndexes.includes(expectedPageIndex)),
    answerRecall: Number(hasAnswer),
  };
}

function averageOutcomes(outcomes: Outcome[]): Outcome {
  return {
    recall: meanBy(outcomes, (outcome) => outcome.recall),
    answerRecall: meanBy(outcomes, (outcome) => outcome.answerRecall),
  };
}
