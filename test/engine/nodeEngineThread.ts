/** Runs the real Worker operations in a Node thread. Each port that it receives is one host mount. */
import { readFileSync } from 'node:fs';
import { parentPort, type MessagePort } from 'node:worker_threads';

import '../../engine/webview/polyfills';
import { configure } from '@zip.js/zip.js/index-native.js';
import { encode as encodePng } from 'fast-png';

import { workerHandlers } from '../../engine/operations/workerHandlers';
import { AppChannel } from '../../engine/runtime/AppChannel';
import type { EnginePlatform } from '../../engine/runtime/OperationContext';
import { OperationRunner } from '../../engine/runtime/OperationRunner';
import { parseAppMessage, serializeMessage } from '../../src/core/engine/messageFraming';
import type { EngineThread } from '../../src/core/engine/protocol';

// Here a terminated request only stalls, and it would keep its slot in zip.js's pool for good.
configure({ maxWorkers: Number.MAX_SAFE_INTEGER });

function rejectCanvasUse(): Promise<never> {
  return Promise.reject(new Error('Node has no canvas: test this operation in a *.spec.ts file'));
}

const nodePlatform: EnginePlatform = {
  async loadPdfiumBinary() {
    return new Uint8Array(readFileSync(require.resolve('@embedpdf/pdfium/pdfium.wasm'))).buffer;
  },
  imageCodec: {
    readImageSize: rejectCanvasUse,
    decodeImage: rejectCanvasUse,
    encodeCanvas: rejectCanvasUse,
    // Always PNG, because Node has no JPEG encoder.
    encodePixels: async (image) => new Uint8Array(encodePng(image, { zlib: { level: 1 } })),
  },
};

parentPort?.on('message', (port: MessagePort) => {
  const runningThreads = new Map<EngineThread, { channel: AppChannel; runner: OperationRunner }>();
  const postText = (text: string): void => port.postMessage(text);

  port.on('message', (text: string) => {
    const message = parseAppMessage(text);
    if (message.type === 'start') {
      postText(serializeMessage({ type: 'ready' }));
    } else if (message.type === 'terminate') {
      runningThreads.delete(message.thread);
    } else if (message.type === 'reply') {
      runningThreads.get(message.thread)?.channel.handleReply(message);
    } else {
      if (!runningThreads.has(message.thread)) {
        const channel = new AppChannel(postText);
        const runner = new OperationRunner(workerHandlers, nodePlatform, channel);
        runningThreads.set(message.thread, { channel, runner });
      }
      void runningThreads.get(message.thread)?.runner.runRequest(message);
    }
  });
});
