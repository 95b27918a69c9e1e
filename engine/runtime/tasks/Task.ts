import type { TaskContext } from '../OperationContext';

/**
 * A step of an operation that can run on a task Worker. Its input and result are cloned. List it in
 * engine/operations/workerTasks.ts.
 */
export interface Task<Input = unknown, Result = unknown> {
  name: string;
  run(input: Input, context: TaskContext): Promise<Result>;
}
