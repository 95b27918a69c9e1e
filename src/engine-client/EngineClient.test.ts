import { createFakeServices } from '../../test/fakes/createFakeServices';
import { parseAppMessage, serializeMessage } from '../core/engine/messageFraming';
import { createZip } from '../core/operations/createZip';
import { EngineClient } from './EngineClient';

const flushTasks = () => new Promise(setImmediate);

/** A client whose engine answers the handshake and otherwise does only what the test posts. */
function createClient() {
  const services = createFakeServices();
  const client = new EngineClient(services);
  const { hostMount } = client.connection;
  const appMessages = [];
  const postFromEngine = (message) => hostMount.getValue().onMessage(serializeMessage(message));
  hostMount.subscribe(() =>
    hostMount.getValue()?.onConnect((text) => {
      const message = parseAppMessage(text);
      return message.type === 'start'
        ? postFromEngine({ type: 'ready' })
        : appMessages.push(message);
    }),
  );
  return {
    services,
    hostMount,
    appMessages,
    postFromEngine,
    /** Resolves with "done" or with the error's code. */
    startRequest: (request) =>
      client.run(createZip, { inputFiles: [], options: {}, ...request }).then(
        () => 'done',
        (error) => error.code,
      ),
    async finishRequest(requestId) {
      await flushTasks();
      postFromEngine({ type: 'result', requestId, result: {}, outputs: [], durationMs: 0 });
      await flushTasks();
    },
  };
}

const APPEND_CALL = {
  type: 'call',
  requestId: 1,
  callId: 0,
  call: { method: 'appendOutput', outputIndex: 0 },
  data: 'AAAA',
};

it('does not mount the host before the first request', () => {
  expect(createClient().hostMount.getValue()).toBeNull();
});

it("runs a user's request before a background request that was queued earlier", async () => {
  const { startRequest, finishRequest, appMessages } = createClient();
  void startRequest();
  void startRequest({ isBackground: true });
  void startRequest();

  await finishRequest(1);

  expect(appMessages.map(({ requestId }) => requestId)).toEqual([1, 3]);
});

it('never sends a request that is cancelled in the queue', async () => {
  const { startRequest, finishRequest, appMessages } = createClient();
  const controller = new AbortController();
  void startRequest();
  void startRequest({ signal: controller.signal });

  controller.abort();
  await finishRequest(1);

  expect(appMessages.map(({ requestId }) => requestId)).toEqual([1]);
});

it('terminates the Worker of a cancelled request', async () => {
  const { startRequest, appMessages } = createClient();
  const controller = new AbortController();
  void startRequest({ signal: controller.signal });
  await flushTasks();

  controller.abort();

  expect(appMessages.at(-1)).toEqual({ type: 'terminate', thread: 'job' });
});

it('fails a running request when the WebView dies', async () => {
  const { startRequest, hostMount } = createClient();
  const outcome = startRequest();
  await flushTasks();

  hostMount.getValue().onTerminate();

  expect(await outcome).toBe('engineCrashed');
});

it('runs the next request in a new WebView after the old one died', async () => {
  const { startRequest, finishRequest, hostMount } = createClient();
  void startRequest();
  const nextOutcome = startRequest();
  await flushTasks();

  hostMount.getValue().onTerminate();
  await finishRequest(2);

  expect(await nextOutcome).toBe('done');
});

it('deletes the partial output of a failed request', async () => {
  const { startRequest, postFromEngine, services } = createClient();
  const outcome = startRequest({ outputDirectoryUri: 'file:///cache/job/' });
  await flushTasks();

  postFromEngine(APPEND_CALL);
  postFromEngine({ type: 'error', requestId: 1, code: 'damagedPdf', message: '', details: {} });
  await outcome;

  expect(services.fileStore.listUris()).toEqual([]);
});

it('reports a full disk while it writes an output', async () => {
  const { startRequest, postFromEngine, services } = createClient();
  services.fileStore.appendBase64 = () => Promise.reject(new Error('write failed: ENOSPC'));
  const outcome = startRequest({ outputDirectoryUri: 'file:///cache/job/' });
  await flushTasks();

  postFromEngine(APPEND_CALL);

  expect(await outcome).toBe('diskFull');
});
