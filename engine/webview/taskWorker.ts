import './polyfills';
import { expose, wrap } from 'comlink';

import { workerTasks } from '../operations/workerTasks';
import { TaskRunner } from '../runtime/tasks/TaskRunner';
import { createPlatform } from './createPlatform';
import type { TaskWorkerHost } from './startThread';
import { workerPort } from './workerPort';

const host = wrap<TaskWorkerHost>(workerPort);

expose(new TaskRunner(workerTasks, createPlatform(host.pageApi), host));
