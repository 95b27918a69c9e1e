import { chunk, delay, partition, sumBy } from 'es-toolkit';

import {
  batchPassages,
  createSummaryPrompt,
  fitsOnePrompt,
  getNoteInstructions,
  getSummaryInstructions,
  type Passage,
} from '../../core/ai/summaryPrompts';
import { estimateTokens } from '../../core/ai/tokenEstimates';
import { AppError } from '../../core/AppError';
import { mapConcurrently } from '../../core/async/mapConcurrently';
import type { Summary, SummaryOptions } from '../../core/entities/Summary';
import type { Runtime } from '../Runtime';
import { connectToModel, type ModelOptions } from './connectToModel';
import { loadReadablePages } from './documentText';
import type { ModelClient } from './ModelClient';

/** Each level takes this share of the progress that is left. */
const LEVEL_PROGRESS_SHARE = 0.85;
/** Notes longer than this share of their text would take too many paid levels to converge. */
const MAX_NOTE_LENGTH_RATIO = 0.8;
const PASSAGES_PER_STEP = 50;

interface SummaryRequest extends SummaryOptions, ModelOptions {
  onProgress?: (fraction: number) => void;
  /** Receives each finished note. Pass it to a retry, which then requests only the others. */
  notesByPrompt?: Map<string, string>;
}

/** Summarizes every page that has text, over as many levels of notes as the context requires. */
export async function summarizeDocument(
  runtime: Runtime,
  documentId: string,
  request: SummaryRequest,
): Promise<Summary> {
  const { length, languageCode } = request;
  const [pages, emptyPages] = partition(
    await loadReadablePages(runtime, documentId),
    ({ text }) => text !== '',
  );
  const { revisionId } = runtime.storage.documents.getDocument(documentId);
  const passages = pages.map(({ pageIndex, text }) => ({
    firstPageIndex: pageIndex,
    lastPageIndex: pageIndex,
    text,
  }));

  const text = await summarizePassages(await connectToModel(runtime, request), passages, request);
  const omittedPageIndexes = emptyPages.map(({ pageIndex }) => pageIndex);
  const summary = { documentId, revisionId, length, languageCode, text, omittedPageIndexes };
  await runtime.storage.aiResults.saveSummary(summary);
  return summary;
}

function summarizePassages(
  model: ModelClient,
  pagePassages: Passage[],
  request: SummaryRequest,
): Promise<string> {
  const { onProgress, notesByPrompt = new Map<string, string>() } = request;
  const instructions = getSummaryInstructions(request);
  // These outlast an attempt, so that a smaller prompt continues from the current level.
  let passages = pagePassages;
  let progress = 0;

  async function reducePassages(maxPromptTokens: number): Promise<Passage[]> {
    const batches = await batchInSteps(passages, maxPromptTokens);
    const progressPerBatch = ((1 - progress) * LEVEL_PROGRESS_SHARE) / batches.length;
    const notes = await mapConcurrently(batches, model.concurrency, async (batch) => {
      const batchNotes = await writeNotes(model, batch, notesByPrompt);
      progress += progressPerBatch;
      onProgress?.(progress);
      return batchNotes;
    });
    if (
      estimatePassageTokens(notes.flat()) >
      estimatePassageTokens(passages) * MAX_NOTE_LENGTH_RATIO
    ) {
      // A retry with these notes would fail in the same way.
      notesByPrompt.clear();
      throw new AppError('replyTooLong', `the notes exceed ${MAX_NOTE_LENGTH_RATIO} of their text`);
    }
    return notes.flat();
  }

  return model.fitToContext(async (maxPromptTokens) => {
    while (!fitsOnePrompt(passages, instructions, maxPromptTokens)) {
      passages = await reducePassages(maxPromptTokens);
    }
    return model.requestText(createSummaryPrompt(passages, instructions));
  });
}

/** Equals `batchPassages`, which would block the app's JS thread on a long document. */
async function batchInSteps(passages: Passage[], maxPromptTokens: number): Promise<Passage[][]> {
  const instructions = getNoteInstructions(maxPromptTokens);
  const batches: Passage[][] = [];
  for (const nextPassages of chunk(passages, PASSAGES_PER_STEP)) {
    if (batches.length > 0) {
      await delay(0);
    }
    const unfilledBatch = batches.pop() ?? [];
    batches.push(
      ...batchPassages([...unfilledBatch, ...nextPassages], instructions, maxPromptTokens),
    );
  }
  return batches;
}

/** Returns one note, or several when the batch proves too long for the model. */
function writeNotes(
  model: ModelClient,
  batch: Passage[],
  notesByPrompt: Map<string, string>,
): Promise<Passage[]> {
  return model.fitToContext(async (maxPromptTokens) => {
    const instructions = getNoteInstructions(maxPromptTokens);
    const notes: Passage[] = [];
    for (const passages of batchPassages(batch, instructions, maxPromptTokens)) {
      const prompt = createSummaryPrompt(passages, instructions);
      const text = notesByPrompt.get(prompt) ?? (await model.requestText(prompt));
      notesByPrompt.set(prompt, text);
      notes.push({
        firstPageIndex: passages[0].firstPageIndex,
        lastPageIndex: passages[passages.length - 1].lastPageIndex,
        text,
      });
    }
    return notes;
  });
}

function estimatePassageTokens(passages: Passage[]): number {
  return sumBy(passages, ({ text }) => estimateTokens(text));
}
