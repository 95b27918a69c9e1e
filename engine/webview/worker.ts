import './polyfills';
import { expose, wrap } from 'comlink';

import { workerHandlers } from '../operations/workerHandlers';
import { OperationRunner } from '../runtime/OperationRunner';
import { createPlatform } from './createPlatform';
import type { WorkerHost } from './startThread';
import { workerPort } from './workerPort';

const { pageApi, channel, runTask } = wrap<WorkerHost>(workerPort);
const taskWorkers = { maxCount: navigator.hardwareConcurrency - 1, runTask };

expose(new OperationRunner(workerHandlers, { ...createPlatform(pageApi), taskWorkers }, channel));
