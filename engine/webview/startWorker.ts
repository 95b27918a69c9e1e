import { expose, wrap, type Remote } from 'comlink';
import { memoize } from 'es-toolkit';

import { readDataBlock } from './readDataBlock';

type SourceId = 'workerSource' | 'taskWorkerSource';

export interface RunningWorker<Api> {
  api: Remote<Api>;
  terminate(): void;
}

// A classic Worker from a Blob is the only kind that a `file://` page may start.
const getWorkerUrl = memoize((sourceId: SourceId) =>
  URL.createObjectURL(new Blob([readDataBlock(sourceId)], { type: 'text/javascript' })),
);

/** Starts a Worker that exposes `Api` and can call the functions of `host`. */
export function startWorker<Api>(
  sourceId: SourceId,
  host: object,
  onError: (event: ErrorEvent) => void,
): RunningWorker<Api> {
  const worker = new Worker(getWorkerUrl(sourceId));
  // Both directions use the Worker's own port: a separate MessageChannel would copy every bitmap.
  expose(host, worker);
  worker.addEventListener('error', onError);
  return { api: wrap<Api>(worker), terminate: () => worker.terminate() };
}
