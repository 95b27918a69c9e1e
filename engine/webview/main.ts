import './polyfills';
import { parseAppMessage, serializeMessage } from '../../src/core/engine/messageFraming';
import type { AppMessage, EngineThread } from '../../src/core/engine/protocol';
import { AppChannel } from '../runtime/AppChannel';
import type { RequestRunner } from './RecyclingRunner';
import { startThread } from './startThread';

declare const ReactNativeWebView: { postMessage(message: string): void };

// `structuredClone` stands for the language level that the build targets (Chromium 98).
const REQUIRED_FEATURES = [
  'WebAssembly',
  'OffscreenCanvas',
  'CompressionStream',
  'structuredClone',
];

const runningThreads = new Map<EngineThread, { channel: AppChannel; runner: RequestRunner }>();

function postText(text: string): void {
  ReactNativeWebView.postMessage(text);
}

function handleMessage(message: AppMessage): void {
  if (message.type === 'start') {
    const missingFeature = REQUIRED_FEATURES.find((feature) => !(feature in window));
    postText(
      serializeMessage(
        missingFeature ? { type: 'unsupported', missingFeature } : { type: 'ready' },
      ),
    );
    return;
  }
  let thread = runningThreads.get(message.thread);
  if (message.type === 'run') {
    if (!thread) {
      const channel = new AppChannel(postText);
      thread = { channel, runner: startThread(message.thread, channel) };
      runningThreads.set(message.thread, thread);
    }
    void thread.runner.runRequest(message);
  } else if (message.type === 'reply') {
    thread?.channel.handleReply(message);
  } else {
    thread?.runner.terminate();
    runningThreads.delete(message.thread);
  }
}

// Android dispatches the app's messages on `document` and iOS on `window`. A capturing listener
// on `window` receives both.
window.addEventListener(
  'message',
  ({ data, source }: MessageEvent<string>) => {
    // Libraries schedule tasks by posting to their own window.
    if (source !== window) {
      handleMessage(parseAppMessage(data));
    }
  },
  { capture: true },
);
