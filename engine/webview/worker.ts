import './polyfills';
import { expose, wrap } from 'comlink';

import { workerHandlers } from '../operations/workerHandlers';
import { OperationRunner } from '../runtime/OperationRunner';
import { createPlatform } from './createPlatform';
import type { WorkerHost } from './startThread';

// The DOM library types `self` as a Window; a Worker's scope has the messaging methods of a port.
declare const self: MessagePort;

const { pageApi, channel } = wrap<WorkerHost>(self);

expose(new OperationRunner(workerHandlers, createPlatform(pageApi), channel));
