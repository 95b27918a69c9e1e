import { maxBy } from 'es-toolkit';

import { createChatPrompt, createKeywordPrompt, listTurns } from '../../core/ai/chatPrompts';
import { findCitedPages } from '../../core/ai/findCitedPages';
import { getHost } from '../../core/ai/hostnames';
import { isInOtherScript } from '../../core/ai/scripts';
import { splitByTokens } from '../../core/ai/textSplitting';
import { throwIfCancelled } from '../../core/AppError';
import type { Excerpt } from '../../core/entities/ChatThread';
import type { DocumentChunks } from '../../storage/database/retrievalQueries';
import type { Runtime } from '../Runtime';
import { connectToModel, type ModelOptions } from './connectToModel';
import { loadReadableChunks } from './documentText';
import type { ModelClient } from './ModelClient';
import { readSpreadExcerpts, retrieveExcerpts } from './retrieveExcerpts';

const LANGUAGE_SAMPLE_TOKENS = 150;

/** Stores a question before anything is sent, so that no failure loses it. */
export async function addQuestion(
  { services, storage }: Runtime,
  documentId: string,
  { providerId, text }: { providerId: string; text: string },
): Promise<void> {
  const thread = await storage.chats.findThread(documentId);
  await storage.chats.addMessage(
    { id: thread?.id ?? services.createId(), documentId, providerId },
    { role: 'user', text, pages: [], isCutOff: false, sentContent: null },
  );
}

/** Answers the thread's last message, unless that is an answer already. */
export async function answerLastQuestion(
  runtime: Runtime,
  documentId: string,
  options: ModelOptions,
): Promise<void> {
  const thread = await runtime.storage.chats.findThread(documentId);
  const lastMessage = thread?.messages.at(-1);
  if (!thread || lastMessage?.role !== 'user') {
    return;
  }
  const question = lastMessage.text;
  const earlierTurns = listTurns(thread.messages);
  const { revisionId } = runtime.storage.documents.getDocument(documentId);

  const model = await connectToModel(runtime, options);
  const { query, languageSample } = await createSearchQuery(
    model,
    await loadReadableChunks(runtime, documentId),
    question,
  );
  // The chunks are loaded again, because OCR can replace them while the model writes keywords.
  const chunks = await loadReadableChunks(runtime, documentId);
  const retrieval = await retrieveExcerpts(chunks, query, earlierTurns.at(-1));

  const { text, isCutOff, messages, excerpts } = await model.fitToContext(async (maxTokens) => {
    const prompt = createChatPrompt({ question, earlierTurns, ...retrieval }, maxTokens);
    return { ...prompt, ...(await model.requestCompletion(prompt.messages)) };
  });
  throwIfCancelled(options.signal);
  const sentContent = {
    host: getHost(model.provider.baseUrl),
    excerpts,
    earlierMessageCount: messages.length - 1,
    languageSample,
  };
  await runtime.storage.chats.addMessage(
    { ...thread, providerId: options.providerId },
    { role: 'assistant', text, pages: findCitedPages(text, excerpts), isCutOff, sentContent },
    revisionId,
  );
}

/** A question in another script matches nothing, so the model adds keywords in the document's. */
async function createSearchQuery(
  model: ModelClient,
  chunks: DocumentChunks,
  question: string,
): Promise<{ query: string; languageSample?: Excerpt }> {
  const excerpts = await readSpreadExcerpts(chunks);
  const longestExcerpt = maxBy(excerpts, ({ text }) => text.length);
  if (!longestExcerpt || !isInOtherScript(question, excerpts.map(({ text }) => text).join(' '))) {
    return { query: question };
  }
  const [sampleText] = splitByTokens(longestExcerpt.text, LANGUAGE_SAMPLE_TOKENS);
  const { text: keywords } = await model.requestCompletion([
    { role: 'user', content: createKeywordPrompt(question, sampleText) },
  ]);
  return {
    // Commas keep the keywords apart: normalization removes spaces between Han characters.
    query: `${keywords.replace(/\s+/g, ', ')}, ${question}`,
    languageSample: { ...longestExcerpt, text: sampleText },
  };
}
