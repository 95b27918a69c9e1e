import { range, uniq } from 'es-toolkit';

import { createFillerPages } from '../../../test/fixtures/createFillerPages';
import { startAiRuntime } from '../../../test/startAiRuntime';
import { AppError } from '../../core/AppError';
import { summarizeDocument } from './summarizeDocument';

function runSummary({ runtime, documentId, providerId }, options = {}) {
  const request = { providerId, length: 'medium', languageCode: null, ...options };
  return summarizeDocument(runtime, documentId, request);
}

it('summarizes a short document in one request, at the chosen length and language', async () => {
  const context = await startAiRuntime(['Rent', 'Deposit']);

  await runSummary(context, { length: 'short', languageCode: 'de' });

  expect(context.chatProvider.listPrompts()).toEqual([expect.stringMatching(/80 words.*German/s)]);
});

it('carries every page through several levels of notes', async () => {
  const context = await startAiRuntime(createFillerPages(60, { pageLength: 3000 }));
  context.chatProvider.createReply = (prompt) =>
    `${prompt.match(/Marker-\d+-end/g).join(' ')} ${'padding '.repeat(150)}`;

  const { text } = await runSummary(context);

  expect(text.match(/\d+/g).map(Number)).toEqual(range(1, 61));
  const notePrompts = context.chatProvider.listPrompts().filter((prompt) => /padding/.test(prompt));
  expect(notePrompts.length).toBeGreaterThan(2);
});

it('records the pages that had no text', async () => {
  const context = await startAiRuntime(['Rent', '', 'Deposit']);

  await runSummary(context);

  const summary = await context.runtime.storage.aiResults.findSummary(context.documentId);
  expect(summary.omittedPageIndexes).toEqual([1]);
});

it('repeats only the failed request on a retry', async () => {
  const context = await startAiRuntime(createFillerPages(20));
  const notesByPrompt = new Map();
  context.chatProvider.createReply = jest
    .fn(() => 'Note')
    .mockReturnValueOnce('Note')
    .mockRejectedValueOnce(new AppError('providerTimeout', 'timeout'));
  await expect(runSummary(context, { notesByPrompt })).rejects.toThrow('timeout');

  await runSummary(context, { notesByPrompt });

  const prompts = context.chatProvider.listPrompts();
  expect(prompts.length - uniq(prompts).length).toBe(1);
});

it('sends no further request after Cancel', async () => {
  const context = await startAiRuntime(createFillerPages(20));
  const controller = new AbortController();

  await expect(
    runSummary(context, { signal: controller.signal, onProgress: () => controller.abort() }),
  ).rejects.toMatchObject({ code: 'cancelled' });

  expect(context.chatProvider.requests).toHaveLength(1);
});

it('stores no summary that was cut off', async () => {
  const context = await startAiRuntime(['Rent']);
  context.chatProvider.createReply = () => ({ text: 'The', isCutOff: true });

  await expect(runSummary(context)).rejects.toMatchObject({ code: 'replyCutOff' });

  expect(await context.runtime.storage.aiResults.findSummary(context.documentId)).toBeNull();
});

it('stops when the model does not shorten the text', async () => {
  const context = await startAiRuntime(createFillerPages(20));
  context.chatProvider.createReply = (prompt) => prompt;

  await expect(runSummary(context)).rejects.toMatchObject({ code: 'replyTooLong' });
});
