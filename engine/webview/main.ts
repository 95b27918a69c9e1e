import './polyfills';
import { expose } from 'comlink';

import {
  appMessageSchema,
  type AppMessage,
  type EngineMessage,
  type EngineThread,
} from '../../src/core/engine/protocol';
import { pageHandlers } from '../operations/pageHandlers';
import { OperationRunner } from '../runtime/OperationRunner';
import { createPlatform } from './createPlatform';
import { pageApi } from './pageApi';

declare const ReactNativeWebView: { postMessage(message: string): void };

// `structuredClone` stands for the language level that the build targets (Chromium 98).
const REQUIRED_FEATURES = [
  'WebAssembly',
  'OffscreenCanvas',
  'CompressionStream',
  'structuredClone',
];

const workersByThread = new Map<EngineThread, Worker>();
const pageRunner = new OperationRunner(pageHandlers, createPlatform(pageApi), postToApp);
// A classic Worker from a Blob is the only kind that a `file://` page may start.
const workerUrl = URL.createObjectURL(new Blob([WORKER_SOURCE], { type: 'text/javascript' }));

function postToApp(message: EngineMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

function startWorker(thread: EngineThread): Worker {
  const worker = new Worker(workerUrl, { name: thread });
  worker.addEventListener('message', ({ data }: MessageEvent<string | MessagePort>) => {
    if (typeof data === 'string') {
      ReactNativeWebView.postMessage(data);
    } else {
      expose(pageApi, data);
    }
  });
  worker.addEventListener('error', ({ message }) => {
    postToApp({ type: 'crashed', thread, message: `Worker error: ${message}` });
  });
  workersByThread.set(thread, worker);
  return worker;
}

function handleMessage(message: AppMessage): void {
  if (message.type === 'start') {
    const missingFeature = REQUIRED_FEATURES.find((feature) => !(feature in window));
    postToApp(missingFeature ? { type: 'unsupported', missingFeature } : { type: 'ready' });
  } else if (message.type === 'terminate') {
    workersByThread.get(message.thread)?.terminate();
    workersByThread.delete(message.thread);
  } else if (message.thread === 'page') {
    pageRunner.handleMessage(message);
  } else {
    const worker = workersByThread.get(message.thread) ?? startWorker(message.thread);
    worker.postMessage(message);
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
