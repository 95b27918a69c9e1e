import type { AppError } from '../../../src/core/AppError';
import type { EngineInputFile } from '../../../src/core/engine/protocol';

export interface TaskRequest {
  taskName: string;
  input: unknown;
  inputFiles: EngineInputFile[];
}

/** An error is returned, because a thrown one would lose its code between threads. */
export type TaskOutcome =
  | { result: unknown }
  | { error: Pick<AppError, 'code' | 'message' | 'details'> };

/** The further Workers that share a thread's work. */
export interface TaskWorkers {
  maxCount: number;
  runTask: (workerIndex: number, request: TaskRequest) => Promise<TaskOutcome>;
}
