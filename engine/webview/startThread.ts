import { proxy, type ProxyMarked } from 'comlink';
import { noop } from 'es-toolkit';

import type { EngineThread } from '../../src/core/engine/protocol';
import type { AppChannel } from '../runtime/AppChannel';
import type { OperationRunner } from '../runtime/OperationRunner';
import type { FileSource } from '../runtime/tasks/TaskRunner';
import type { TaskWorkers } from '../runtime/tasks/TaskWorkers';
import { pageApi, type PageApi } from './pageApi';
import type * as PageThread from './pageThread';
import { readDataBlock } from './readDataBlock';
import { RecyclingRunner, type RequestRunner } from './RecyclingRunner';
import { startWorker } from './startWorker';
import { TaskWorkerPool } from './TaskWorkerPool';

/** Defined by the script in the data block `pageThreadSource`. */
declare const pageThread: typeof PageThread;

/** What the page exposes to a thread's Worker. */
export interface WorkerHost extends Pick<TaskWorkers, 'runTask'> {
  pageApi: PageApi & ProxyMarked;
  channel: AppChannel & ProxyMarked;
}

/** What the page exposes to a task Worker. */
export interface TaskWorkerHost extends FileSource {
  pageApi: PageApi & ProxyMarked;
}

export function startThread(thread: EngineThread, channel: AppChannel): RequestRunner {
  return thread === 'page'
    ? startPageThread(channel)
    : new RecyclingRunner(() => startWorkerThread(thread, channel));
}

/** The page relays tasks from the thread's Worker to its task Workers, and files to them. */
function startWorkerThread(thread: EngineThread, channel: AppChannel): RequestRunner {
  const reportCrash = ({ message }: ErrorEvent): void => {
    void channel.postMessage({ type: 'crashed', thread, message: `Worker error: ${message}` });
  };
  const workerHost: WorkerHost = {
    pageApi: proxy(pageApi),
    channel: proxy(channel),
    runTask: (workerIndex, request) => taskWorkers.runTask(workerIndex, request),
  };
  const taskWorkerHost: TaskWorkerHost = {
    pageApi: proxy(pageApi),
    readInput: (uri) => worker.api.readInput(uri),
    readAsset: (assetName) => worker.api.readAsset(assetName),
  };
  const worker = startWorker<OperationRunner>('workerSource', workerHost, reportCrash);
  const taskWorkers = new TaskWorkerPool(() =>
    startWorker('taskWorkerSource', taskWorkerHost, reportCrash),
  );
  return {
    runRequest: worker.api.runRequest,
    terminate() {
      worker.terminate();
      taskWorkers.terminate();
    },
  };
}

function startPageThread(channel: AppChannel): RequestRunner {
  const script = document.createElement('script');
  script.text = readDataBlock('pageThreadSource');
  document.head.append(script);
  const runner = pageThread.createRunner(pageApi, channel);
  // The app ends this thread by unmounting the WebView.
  return { runRequest: (request) => runner.runRequest(request), terminate: noop };
}
