import { clamp, noop, pick, sumBy } from 'es-toolkit';

import { AppError } from '../../../src/core/AppError';
import type { OperationContext } from '../OperationContext';
import type { Task } from './Task';
import type { TaskOutcome } from './TaskWorkers';

const MAX_THREAD_COUNT = 3;
// Each task Worker holds a copy of the input files that its tasks read.
const MAX_COPIED_BYTES = 32_000_000;
// The next task is already queued when a Worker finishes one.
const PENDING_TASKS_PER_WORKER = 4;

/**
 * Runs `task` on each of `inputs` and yields the results in order. It uses this thread and task
 * Workers, at most `maxThreadCount` in all. A Worker takes about 0.2 s to start, so allow one for
 * each 0.1 s of work.
 */
export async function* runTasks<Input, Result>(
  task: Task<Input, Result>,
  inputs: Input[],
  context: OperationContext,
  maxThreadCount: number,
): AsyncGenerator<Result> {
  const { taskWorkers } = context;
  const threadCount = getThreadCount(context, maxThreadCount);
  const inputFiles = context.inputFiles.map((file) =>
    pick(file, ['uri', 'name', 'sizeBytes', 'password']),
  );
  const pendingResults: Promise<Result>[] = [];
  for (const [index, input] of inputs.entries()) {
    // This thread's turn comes last, so that the Workers have their tasks before it is busy.
    const threadIndex = index % threadCount;
    const result =
      taskWorkers && threadIndex < threadCount - 1
        ? unwrapOutcome<Result>(
            taskWorkers.runTask(threadIndex, { taskName: task.name, input, inputFiles }),
          )
        : task.run(input, context);
    // A failure is thrown when its result is due.
    result.catch(noop);
    pendingResults.push(result);
    if (pendingResults.length > (threadCount - 1) * PENDING_TASKS_PER_WORKER) {
      yield* pendingResults.splice(0, 1);
    }
  }
  yield* pendingResults;
}

function getThreadCount(
  { inputFiles, taskWorkers }: OperationContext,
  maxThreadCount: number,
): number {
  const inputBytes = sumBy(inputFiles, ({ sizeBytes }) => sizeBytes);
  const workerCount = Math.min(taskWorkers?.maxCount ?? 0, MAX_COPIED_BYTES / inputBytes);
  return Math.floor(clamp(Math.min(maxThreadCount, 1 + workerCount), 1, MAX_THREAD_COUNT));
}

async function unwrapOutcome<Result>(pendingOutcome: Promise<TaskOutcome>): Promise<Result> {
  const outcome = await pendingOutcome;
  if ('error' in outcome) {
    throw new AppError(outcome.error.code, outcome.error.message, outcome.error.details);
  }
  // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- the Worker ran the same task
  return outcome.result as Result;
}
