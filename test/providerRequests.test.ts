/** The AI use cases on the axios adapter, against the fake provider on loopback. */
import { inspect } from 'node:util';

import { FAKE_API_KEY, isOverflowing } from '../dev/fake-provider/fakeModels';
import { startFakeProvider } from '../dev/fakeProvider';
import { axiosChatProvider } from '../src/adapters/chat-provider/axiosChatProvider';
import { toProviderDraft } from '../src/core/ai/providerDraft';
import { listProviderModels, testProvider } from '../src/use-cases/ai/providers';
import { summarizeDocument } from '../src/use-cases/ai/summarizeDocument';
import { createFakeServices } from './fakes/createFakeServices';
import { findFreePort } from './findFreePort';
import { createFillerPages } from './fixtures/createFillerPages';
import { readStoredText } from './readStoredText';
import { askQuestion, startAiRuntime } from './startAiRuntime';

const CHAT_PATH = '/v1/chat/completions';

let server;
beforeEach(async () => {
  server = await startFakeProvider();
});
afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await server.close();
});

async function connectToServer(providerFields = {}, pages = ['The rent is 950 euros.']) {
  const services = { ...createFakeServices(), chatProvider: axiosChatProvider };
  const fields = { address: server.baseUrl, ...providerFields };
  const context = await startAiRuntime(pages, fields, services);
  const provider = context.runtime.storage.aiProviders.findRecord(context.providerId);
  return { ...context, draft: toProviderDraft(provider) };
}

function createConnection(kind, model = 'fake-chat') {
  return { kind, baseUrl: server.baseUrl, model, apiKey: null, allowsDataCollection: false };
}

function listChatRequests() {
  return server.requests.filter(({ path }) => path === CHAT_PATH);
}

describe('a request', () => {
  it('holds only the model and the messages, and no Authorization without a key', async () => {
    await askQuestion(await connectToServer(), 'Rent?');

    const [{ body, authorization }] = listChatRequests();
    expect(Object.keys(body)).toEqual(['model', 'messages']);
    expect(authorization).toBeUndefined();
  });

  it('carries the key as a bearer token', async () => {
    await askQuestion(await connectToServer({ kind: 'gemini', typedKey: 'sk-123' }), 'Rent?');

    expect(listChatRequests()[0].authorization).toBe('Bearer sk-123');
  });

  it('forbids OpenRouter to train on the prompt or to shorten it', async () => {
    await askQuestion(await connectToServer({ kind: 'gateway', typedKey: 'sk-123' }), 'Rent?');

    expect(listChatRequests()[0].body).toMatchObject({
      provider: { data_collection: 'deny' },
      plugins: [{ id: 'context-compression', enabled: false }],
    });
  });

  it.each(['gateway', 'gemini', 'ollama', 'lmstudio', 'openaiCompatible'])(
    'of kind %s goes only to the configured host',
    async (kind) => {
      const fetchSpy = jest.spyOn(globalThis, 'fetch');

      await askQuestion(await connectToServer({ kind, typedKey: 'sk-123' }), 'Rent?');

      const origins = fetchSpy.mock.calls.map(([request]) => new URL(request.url).origin);
      expect([...new Set(origins)]).toEqual([new URL(server.baseUrl).origin]);
    },
  );

  it.each([302, 307, 308])('does not follow a %i redirect', async (status) => {
    const otherServer = await startFakeProvider();
    const headers = { Location: `${otherServer.baseUrl}/chat/completions` };
    server.responsesByPath.set(CHAT_PATH, { status, headers, body: '' });

    const error = await askQuestion(await connectToServer(), 'Rent?').catch((cause) => cause);

    await otherServer.close();
    expect(error.code).toBe('providerRedirected');
    expect(otherServer.requests).toEqual([]);
  });
});

describe('a key', () => {
  it('reaches neither the records, the database, a file nor the console', async () => {
    const consoleSpies = ['log', 'info', 'warn', 'error', 'debug'].map((name) =>
      jest.spyOn(console, name),
    );
    const context = await connectToServer({ model: 'fake-needs-key', typedKey: FAKE_API_KEY });

    await askQuestion(context, 'What is the rent?');

    const storedText = await readStoredText(context.runtime.services);
    expect(storedText).toContain('What is the rent?');
    expect(storedText).not.toContain(FAKE_API_KEY);
    expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  it('is removed from an error that quotes it', async () => {
    const context = await connectToServer({ model: 'fake-needs-key', typedKey: 'sk-wrong' });

    const error = await askQuestion(context, 'Rent?').catch((cause) => cause);

    expect(error.details).toMatchObject({ status: 401, reason: 'Incorrect API key provided: •••' });
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain('sk-wrong');
  });

  it('is absent from the error of a failed connection', async () => {
    const address = `127.0.0.1:${await findFreePort()}`;
    const { runtime, draft } = await connectToServer({ address, typedKey: 'sk-secret' });

    const error = await testProvider(runtime, draft).catch((cause) => cause);

    expect(error.code).toBe('serverUnreachable');
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain('sk-secret');
  });

  it('is not sent when Test runs on a changed address', async () => {
    const { runtime, draft } = await connectToServer({ address: '127.0.0.1:9', typedKey: 'sk-1' });

    await testProvider(runtime, { ...draft, address: server.baseUrl });

    expect(server.requests.filter(({ authorization }) => authorization)).toEqual([]);
  });
});

describe('a failure', () => {
  it.each([
    ['ollama', 'serverUnreachable'],
    ['openaiCompatible', 'serverUnreachable'],
    ['gateway', 'noConnection'],
  ])('to connect to %s is %s', async (kind, code) => {
    const address = `127.0.0.1:${await findFreePort()}`;
    const context = await connectToServer({ kind, address, typedKey: 'sk-123' });

    await expect(askQuestion(context, 'Rent?')).rejects.toMatchObject({ code });
  });

  it.each([
    ['fake-error-in-200', 'providerRefused'],
    ['fake-gemini-bad-key', 'providerRefused'],
    ['fake-proxy-error', 'providerRefused'],
    ['fake-data-policy', 'providerDataPolicy'],
    ['fake-filtered', 'replyBlocked'],
    ['fake-empty', 'replyEmpty'],
  ])('of %s is %s', async (model, code) => {
    const context = await connectToServer({ model });

    await expect(askQuestion(context, 'Rent?')).rejects.toMatchObject({ code });
  });

  it('is a timeout after 60 seconds without a reply', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    const onError = jest.fn();
    const completion = axiosChatProvider
      .requestCompletion(createConnection('ollama', 'fake-timeout'), [])
      .catch(onError);

    await jest.advanceTimersByTimeAsync(59_999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    await completion;

    expect(onError.mock.calls[0][0].code).toBe('providerTimeout');
  });
});

describe('a 4,096-token server that truncates silently', () => {
  it('gets no overflowing request for the summary of 200 pages', async () => {
    const pages = createFillerPages(200, { pageLength: 3000 });
    const { runtime, documentId, providerId } = await connectToServer({}, pages);

    await summarizeDocument(runtime, documentId, {
      providerId,
      length: 'long',
      languageCode: null,
    });

    const contents = listChatRequests().map((request) => request.contents);
    expect(contents.filter(isOverflowing)).toEqual([]);
    expect(new Set(contents.join().match(/Marker-\d+-end/g)).size).toBe(200);
  });

  it('gets no overflowing request for a chat on a Chinese document', async () => {
    const pages = createFillerPages(40, { sentence: '委员会再次开会并详细审查了一般程序。' });
    pages[22] += '租房押金是三千元。';
    const context = await connectToServer({}, pages);

    const answer = await askQuestion(context, '押金是多少？');

    expect(listChatRequests().map(({ contents }) => isOverflowing(contents))).toEqual([false]);
    expect(answer.pages).toEqual([23]);
  });

  it('is asked again with less text when it claimed a larger context', async () => {
    const models = [{ name: 'fake-chat', context_length: 32_768 }];
    server.responsesByPath.set('/api/ps', { body: { models } });
    const pages = createFillerPages(40, { sentence: '委员会再次开会并详细审查了一般程序。' });
    pages[2] += '租房押金是三千元。';

    const answer = await askQuestion(await connectToServer({}, pages), '押金是多少？');

    expect(listChatRequests().map(({ contents }) => isOverflowing(contents))).toEqual([
      true,
      false,
    ]);
    expect(answer.pages).toEqual([3]);
  });
});

describe('model metadata', () => {
  const instance = { id: 'fake-chat', config: { context_length: 8192 } };

  it.each([
    ['gateway', '/v1/models', { data: [{ id: 'fake-chat', context_length: 8192 }] }],
    ['ollama', '/api/ps', { models: [{ name: 'fake-chat:latest', context_length: 8192 }] }],
    ['ollama', '/api/show', { serving_context_length: 8192 }],
    ['lmstudio', '/api/v1/models', { models: [{ loaded_instances: [instance] }] }],
    ['openaiCompatible', '/props', { default_generation_settings: { n_ctx: 8192 } }],
    ['openaiCompatible', '/v1/models', { data: [{ id: 'fake-chat', max_model_len: 8192 }] }],
  ])('gives the context length of %s at %s', async (kind, path, body) => {
    server.responsesByPath.set(path, { body });

    expect(await axiosChatProvider.getContextLength(createConnection(kind))).toBe(8192);
  });

  it("lists Gemini's chat models without their prefix", async () => {
    const data = [{ id: 'models/gemini-pro' }, { id: 'models/text-embedding' }];
    server.responsesByPath.set('/v1/models', { body: { data } });
    const { runtime, draft } = await connectToServer({ kind: 'gemini', typedKey: 'sk-123' });

    expect(await listProviderModels(runtime, draft)).toEqual(['gemini-pro']);
  });
});

it('passes Test when reasoning used up the reply', async () => {
  const choices = [{ message: { content: '' }, finish_reason: 'length' }];
  server.responsesByPath.set(CHAT_PATH, { body: { choices } });
  const { runtime, draft } = await connectToServer();

  await expect(testProvider(runtime, draft)).resolves.toBeUndefined();
});
