import './polyfills';
import { wrap } from 'comlink';

import type { ReplyMessage, RunMessage } from '../../src/core/engine/protocol';
import { workerHandlers } from '../operations/workerHandlers';
import { OperationRunner } from '../runtime/OperationRunner';
import { createPlatform } from './createPlatform';
import type { PageApi } from './pageApi';
import type { WorkerEnvelope } from './WorkerEnvelope';

// The DOM library types `self` as a Window; a Worker's scope has the messaging methods of a port.
declare const self: MessagePort;

const platform = createPlatform(wrap<PageApi>(self));
const runner = new OperationRunner(workerHandlers, platform, (message) => {
  self.postMessage({ payload: JSON.stringify(message) });
});

self.addEventListener(
  'message',
  ({ data }: MessageEvent<WorkerEnvelope<RunMessage | ReplyMessage>>) => {
    if (data.payload) {
      runner.handleMessage(data.payload);
    }
  },
);
