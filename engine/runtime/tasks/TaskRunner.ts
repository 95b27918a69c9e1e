import type { EngineInputFile } from '../../../src/core/engine/protocol';
import type { AssetName } from '../../../src/core/ports/AssetStore';
import { FileCache } from '../FileCache';
import type { EnginePlatform, TaskContext } from '../OperationContext';
import { toEngineError } from '../toEngineError';
import type { Task } from './Task';
import type { TaskOutcome, TaskRequest } from './TaskWorkers';

/** The files of the thread that a task Worker works for. */
export interface FileSource {
  readInput(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  readAsset(assetName: AssetName): Promise<Uint8Array<ArrayBuffer>>;
}

/** Runs the tasks of one task Worker. */
export class TaskRunner {
  private readonly tasks: Task[];
  private readonly platform: EnginePlatform;
  private readonly fileSource: FileSource;
  private readonly fileCache = new FileCache();

  constructor(tasks: Task[], platform: EnginePlatform, fileSource: FileSource) {
    this.tasks = tasks;
    this.platform = platform;
    this.fileSource = fileSource;
  }

  async runTask({ taskName, input, inputFiles }: TaskRequest): Promise<TaskOutcome> {
    try {
      const task = this.tasks.find(({ name }) => name === taskName);
      if (!task) {
        throw new Error(`taskName "${taskName}" is not in workerTasks`);
      }
      return { result: await task.run(input, this.createContext(inputFiles)) };
    } catch (error) {
      const { code, message, details } = toEngineError(error);
      return { error: { code, message, details } };
    }
  }

  private createContext(inputFiles: EngineInputFile[]): TaskContext {
    const { fileCache, fileSource } = this;
    return {
      ...this.platform,
      getInputFile(index = 0) {
        const { uri, name, sizeBytes, password } = inputFiles[index];
        const readBytes = (): Promise<Uint8Array<ArrayBuffer>> =>
          fileCache.getBytes(uri, () => fileSource.readInput(uri));
        return { index, uri, name, sizeBytes, password, readBytes };
      },
      readAsset: (name) => fileCache.getBytes(name, () => fileSource.readAsset(name)),
    };
  }
}
