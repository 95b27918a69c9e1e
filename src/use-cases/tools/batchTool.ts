import { throwIfCancelled, toAppError, type AppError } from '../../core/AppError';
import type { Document } from '../../core/entities/Document';
import { compressTool, type CompressOptions } from './compressTool';
import type { Tool, ToolJobContext, ToolOutput } from './Tool';
import { watermarkTool, type WatermarkOptions } from './watermarkTool';

export type BatchOptions =
  | ({ toolId: 'compress' } & CompressOptions)
  | ({ toolId: 'watermark' } & WatermarkOptions);

/** With neither an output nor an error, the document was already optimized. */
export interface BatchOutcome {
  input: Document;
  outputSizeBytes?: number;
  error?: AppError;
}

/** Runs a tool on each document in turn. A document that fails stops no other. */
export const batchTool: Tool<BatchOptions, BatchOutcome[]> = {
  id: 'batch',
  async execute(job) {
    const outputs: ToolOutput[] = [];
    const outcomes: BatchOutcome[] = [];
    for (const [index, input] of job.documents.entries()) {
      try {
        const documentOutputs = await processDocument(job, index);
        const onCommitError = (error: AppError): void => {
          outcomes[index] = { input, error };
        };
        outputs.push(...documentOutputs.map((output) => ({ ...output, onCommitError })));
        outcomes.push({ input, outputSizeBytes: documentOutputs.at(0)?.file.sizeBytes });
      } catch (error) {
        throwIfCancelled(job.signal);
        outcomes.push({ input, error: toAppError(error) });
      }
      job.reportProgress((index + 1) / job.documents.length);
    }
    return { outputs, details: outcomes };
  },
};

async function processDocument(
  batchJob: ToolJobContext<BatchOptions>,
  index: number,
): Promise<ToolOutput[]> {
  const { options } = batchJob;
  const documents = [batchJob.documents[index]];
  const onProgress = (fraction: number): void =>
    batchJob.reportProgress((index + fraction) / batchJob.documents.length);
  const job: ToolJobContext<unknown> = {
    ...batchJob,
    documents,
    reportProgress: onProgress,
    runOperation: (operation, operationOptions, overrides) =>
      batchJob.runOperation(operation, operationOptions, { documents, onProgress, ...overrides }),
  };
  const execution =
    options.toolId === 'compress'
      ? await compressTool.execute({ ...job, options })
      : await watermarkTool.execute({ ...job, options });
  return execution.outputs;
}
