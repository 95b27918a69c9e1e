import { expose, proxy, wrap, type ProxyMarked } from 'comlink';
import { noop } from 'es-toolkit';

import type { EngineThread } from '../../src/core/engine/protocol';
import type { AppChannel } from '../runtime/AppChannel';
import type { OperationRunner } from '../runtime/OperationRunner';
import { pageApi, type PageApi } from './pageApi';
import type * as PageThread from './pageThread';
import { readDataBlock } from './readDataBlock';

/** Defined by the script in the data block `pageThreadSource`. */
declare const pageThread: typeof PageThread;

/** What the page exposes to a Worker. */
export interface WorkerHost {
  pageApi: PageApi & ProxyMarked;
  channel: AppChannel & ProxyMarked;
}

export interface RunningThread {
  channel: AppChannel;
  runner: Pick<OperationRunner, 'runRequest'>;
  terminate(): void;
}

// A classic Worker from a Blob is the only kind that a `file://` page may start.
const workerUrl = URL.createObjectURL(
  new Blob([readDataBlock('workerSource')], { type: 'text/javascript' }),
);

export function startThread(thread: EngineThread, channel: AppChannel): RunningThread {
  return thread === 'page' ? startPageThread(channel) : startWorkerThread(thread, channel);
}

function startWorkerThread(thread: EngineThread, channel: AppChannel): RunningThread {
  const worker = new Worker(workerUrl, { name: thread });
  const host: WorkerHost = { pageApi: proxy(pageApi), channel: proxy(channel) };
  // Both directions use the Worker's own port: a separate MessageChannel would copy every bitmap.
  expose(host, worker);
  worker.addEventListener('error', ({ message }) => {
    void channel.postMessage({ type: 'crashed', thread, message: `Worker error: ${message}` });
  });
  return { channel, runner: wrap<OperationRunner>(worker), terminate: () => worker.terminate() };
}

function startPageThread(channel: AppChannel): RunningThread {
  const script = document.createElement('script');
  script.text = readDataBlock('pageThreadSource');
  document.head.append(script);
  // The app ends this thread by unmounting the WebView.
  return { channel, runner: pageThread.createRunner(pageApi, channel), terminate: noop };
}
