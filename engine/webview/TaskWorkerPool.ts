import { debounce } from 'es-toolkit';

import type { TaskRunner } from '../runtime/tasks/TaskRunner';
import type { TaskOutcome, TaskRequest } from '../runtime/tasks/TaskWorkers';
import type { RunningWorker } from './startWorker';

// Long enough for the next request of a job that the app sends in batches.
const IDLE_TIMEOUT_MS = 3000;

/** The task Workers of one thread. They start on demand, and end when idle to free their memory. */
export class TaskWorkerPool {
  private readonly startWorker: () => RunningWorker<TaskRunner>;
  private readonly workersByIndex = new Map<number, RunningWorker<TaskRunner>>();
  private readonly scheduleTermination = debounce(() => this.terminate(), IDLE_TIMEOUT_MS);
  private pendingTaskCount = 0;

  constructor(startWorker: () => RunningWorker<TaskRunner>) {
    this.startWorker = startWorker;
  }

  async runTask(workerIndex: number, request: TaskRequest): Promise<TaskOutcome> {
    const worker = this.workersByIndex.get(workerIndex) ?? this.startWorker();
    this.workersByIndex.set(workerIndex, worker);
    this.scheduleTermination.cancel();
    this.pendingTaskCount += 1;
    try {
      return await worker.api.runTask(request);
    } finally {
      this.pendingTaskCount -= 1;
      if (this.pendingTaskCount === 0) {
        this.scheduleTermination();
      }
    }
  }

  terminate(): void {
    for (const worker of this.workersByIndex.values()) {
      worker.terminate();
    }
    this.workersByIndex.clear();
  }
}
