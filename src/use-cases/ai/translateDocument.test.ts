import { createFillerPages } from '../../../test/fixtures/createFillerPages';
import { startAiRuntime } from '../../../test/startAiRuntime';
import { startTestRuntime } from '../../../test/testRuntime';
import { AppError } from '../../core/AppError';
import { loadTranslation, translateDocument } from './translateDocument';

const PAGES = ['One', 'Two', 'Three', 'Four'];

function runTranslation({ runtime, documentId, providerId }, options = {}) {
  return translateDocument(runtime, { documentId, providerId, languageCode: 'es', ...options });
}

async function listStoredTexts({ runtime, documentId }) {
  const pages = await loadTranslation(runtime, { documentId, languageCode: 'es' });
  return pages.map(({ state }) => state.text ?? state.status);
}

function failSecondRequest({ chatProvider }, error) {
  chatProvider.createReply = jest
    .fn(() => 'Hecho')
    .mockReturnValueOnce('Hecho')
    .mockRejectedValueOnce(error);
}

it('sends one request for each page that has text', async () => {
  const context = await startAiRuntime(['One', '', 'Three']);

  await runTranslation(context);

  expect(context.chatProvider.requests).toHaveLength(2);
  expect(await listStoredTexts(context)).toEqual(['(Spanish) One', 'noText', '(Spanish) Three']);
});

it.each([
  ['ollama', 1],
  ['gateway', 3],
])('keeps the requests in flight for %s at %i', async (kind, expectedCount) => {
  const context = await startAiRuntime(PAGES, { kind, typedKey: 'key' });
  const statuses = [];

  await runTranslation(context, { onStateChange: (_text, { status }) => statuses.push(status) });

  expect(statuses.indexOf('done')).toBe(expectedCount);
});

it('continues after a page fails', async () => {
  const context = await startAiRuntime(PAGES);
  failSecondRequest(context, new AppError('providerTimeout', 'timeout'));

  await runTranslation(context);

  expect(await listStoredTexts(context)).toEqual(['Hecho', 'waiting', 'Hecho', 'Hecho']);
});

it('translates one page on its own', async () => {
  const context = await startAiRuntime(['One', 'Two']);

  await runTranslation(context, { pageIndex: 1 });

  expect(await listStoredTexts(context)).toEqual(['waiting', '(Spanish) Two']);
});

it('resumes after a quota error and a relaunch without repeating a finished page', async () => {
  const context = await startAiRuntime(PAGES);
  failSecondRequest(context, new AppError('providerRefused', 'quota', { status: 429 }));
  await expect(runTranslation(context)).rejects.toThrow('quota');

  await runTranslation({ ...context, runtime: await startTestRuntime(context.runtime.services) });

  const sentPages = context.chatProvider.listPrompts().map((prompt) => prompt.split('\n')[1]);
  expect(sentPages).toEqual(['One', 'Two', 'Two', 'Three', 'Four']);
});

it('waits as long as a rate limit asks, then continues', async () => {
  const context = await startAiRuntime(['One', 'Two']);
  const details = { status: 429, retryDelayMs: 5 };
  failSecondRequest(context, new AppError('providerRefused', 'rate limit', details));
  const onRateLimit = jest.fn();

  await runTranslation(context, { onRateLimit });

  expect(onRateLimit.mock.calls).toEqual([[5]]);
  expect(await listStoredTexts(context)).toEqual(['Hecho', 'Hecho']);
});

it('stops after three pages fail in a row', async () => {
  const context = await startAiRuntime(PAGES);
  context.chatProvider.createReply = () =>
    Promise.reject(new AppError('providerTimeout', 'timeout'));

  await expect(runTranslation(context)).rejects.toThrow('timeout');

  expect(context.chatProvider.requests).toHaveLength(3);
});

it('stores no reply that was cut off', async () => {
  const context = await startAiRuntime(['One']);
  context.chatProvider.createReply = () => ({ text: 'Un', isCutOff: true });

  await runTranslation(context);

  expect(await listStoredTexts(context)).toEqual(['waiting']);
});

it('translates a page in parts after its reply was cut off', async () => {
  const context = await startAiRuntime(createFillerPages(1, { pageLength: 3000 }));
  context.chatProvider.createReply = jest
    .fn(context.chatProvider.createReply)
    .mockReturnValueOnce({ text: 'Partial', isCutOff: true });

  await runTranslation(context);

  expect(await listStoredTexts(context)).toEqual([
    expect.stringMatching(/^\(Spanish\) Marker-1-start.*\(Spanish\).*Marker-1-end\.$/s),
  ]);
});
