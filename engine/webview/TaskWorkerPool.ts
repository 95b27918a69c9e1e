import type { TaskRunner } from '../runtime/tasks/TaskRunner';
import type { TaskOutcome, TaskRequest } from '../runtime/tasks/TaskWorkers';
import { IdleTimer } from './IdleTimer';
import type { RunningWorker } from './startWorker';

// Long enough for the next request of a job that the app sends in batches.
const IDLE_TIMEOUT_MS = 3000;

/** The task Workers of one thread. They start on demand, and end when idle to free their memory. */
export class TaskWorkerPool {
  private readonly startWorker: () => RunningWorker<TaskRunner>;
  private readonly workersByIndex = new Map<number, RunningWorker<TaskRunner>>();
  private readonly idleTimer = new IdleTimer(IDLE_TIMEOUT_MS, () => this.terminate());

  constructor(startWorker: () => RunningWorker<TaskRunner>) {
    this.startWorker = startWorker;
  }

  runTask(workerIndex: number, request: TaskRequest): Promise<TaskOutcome> {
    const worker = this.workersByIndex.get(workerIndex) ?? this.startWorker();
    this.workersByIndex.set(workerIndex, worker);
    return this.idleTimer.trackWork<TaskOutcome>(worker.api.runTask(request));
  }

  terminate(): void {
    this.idleTimer.reset();
    for (const worker of this.workersByIndex.values()) {
      worker.terminate();
    }
    this.workersByIndex.clear();
  }
}
