import './polyfills';
import { wrap } from 'comlink';

import type { ReplyMessage, RunMessage } from '../../src/core/engine/protocol';
import { workerHandlers } from '../operations/workerHandlers';
import { OperationRunner } from '../runtime/OperationRunner';
import { createPlatform } from './createPlatform';
import type { PageApi } from './pageApi';

const { port1: workerPort, port2: pagePort } = new MessageChannel();
self.postMessage(pagePort, { transfer: [pagePort] });

const platform = createPlatform(wrap<PageApi>(workerPort));
const runner = new OperationRunner(workerHandlers, platform, (message) => {
  self.postMessage(JSON.stringify(message));
});

self.addEventListener('message', (event: MessageEvent<RunMessage | ReplyMessage>) => {
  runner.handleMessage(event.data);
});
