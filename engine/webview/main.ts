import './polyfills';
import { expose } from 'comlink';

import {
  appMessageSchema,
  type AppMessage,
  type EngineMessage,
  type EngineThread,
} from '../../src/core/engine/protocol';
import type { OperationRunner } from '../runtime/OperationRunner';
import { pageApi } from './pageApi';
import type * as PageThread from './pageThread';
import { readDataBlock } from './readDataBlock';
import type { WorkerEnvelope } from './WorkerEnvelope';

declare const ReactNativeWebView: { postMessage(message: string): void };
/** Defined by the script in the data block `pageThreadSource`. */
declare const pageThread: typeof PageThread;

// `structuredClone` stands for the language level that the build targets (Chromium 98).
const REQUIRED_FEATURES = [
  'WebAssembly',
  'OffscreenCanvas',
  'CompressionStream',
  'structuredClone',
];

const workersByThread = new Map<EngineThread, Worker>();
// A classic Worker from a Blob is the only kind that a `file://` page may start.
const workerUrl = URL.createObjectURL(
  new Blob([readDataBlock('workerSource')], { type: 'text/javascript' }),
);
let pageRunner: OperationRunner | undefined;

function postToApp(message: EngineMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

function startWorker(thread: EngineThread): Worker {
  const worker = new Worker(workerUrl, { name: thread });
  expose(pageApi, worker);
  worker.addEventListener('message', ({ data }: MessageEvent<WorkerEnvelope<string>>) => {
    if (data.payload !== undefined) {
      ReactNativeWebView.postMessage(data.payload);
    }
  });
  worker.addEventListener('error', ({ message }) => {
    postToApp({ type: 'crashed', thread, message: `Worker error: ${message}` });
  });
  workersByThread.set(thread, worker);
  return worker;
}

function startPageRunner(): OperationRunner {
  const script = document.createElement('script');
  script.text = readDataBlock('pageThreadSource');
  document.head.append(script);
  return pageThread.createRunner(postToApp);
}

function handleMessage(message: AppMessage): void {
  if (message.type === 'start') {
    const missingFeature = REQUIRED_FEATURES.find((feature) => !(feature in window));
    postToApp(missingFeature ? { type: 'unsupported', missingFeature } : { type: 'ready' });
  } else if (message.type === 'terminate') {
    workersByThread.get(message.thread)?.terminate();
    workersByThread.delete(message.thread);
  } else if (message.thread === 'page') {
    pageRunner ??= startPageRunner();
    pageRunner.handleMessage(message);
  } else {
    const worker = workersByThread.get(message.thread) ?? startWorker(message.thread);
    worker.postMessage({ payload: message });
  }
}

// Android dispatches the app's messages on `document` and iOS on `window`. A capturing listener
// on `window` receives both.
window.addEventListener(
  'message',
  ({ data, source }: MessageEvent<string>) => {
    // Libraries schedule tasks by posting to their own window.
    if (source !== window) {
      handleMessage(appMessageSchema.parse(JSON.parse(data)));
    }
  },
  { capture: true },
);
