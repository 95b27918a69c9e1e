import { isPlainObject, noop, sumBy } from 'es-toolkit';

import { AppError, throwIfCancelled, toAppError } from '../../core/AppError';
import { rejectOnAbort } from '../../core/async/rejectOnAbort';
import type { ToolJob } from '../../core/entities/ToolJob';
import { MAX_JOB_INPUT_BYTES, toMegabytes } from '../../core/limits';
import { getToolRules, type ToolId } from '../../core/tools/tools';
import { runOnDocuments } from '../documents/runOnDocuments';
import type { JobControls } from '../JobControls';
import type { Runtime } from '../Runtime';
import { assertToolUnlocked } from './assertToolUnlocked';
import { commitToolOutputs } from './commitToolOutputs';
import { rollBackJob } from './rollBackJobs';
import type { Tool, ToolJobContext, ToolResult } from './Tool';

export interface ToolJobRequest<Options> extends JobControls {
  inputIds: string[];
  options: Options;
}

/**
 * The one runner of all tools. A job commits all of its outputs or, when it fails or is cancelled,
 * none. Rejects with an `AppError`.
 */
export async function runToolJob<Options, Details>(
  runtime: Runtime,
  tool: Tool<Options, Details>,
  request: ToolJobRequest<Options>,
): Promise<ToolResult<Details>> {
  const { storage } = runtime;
  assertToolUnlocked(runtime, tool.id);
  assertInputCount(tool.id, request.inputIds.length);

  const jobId = runtime.services.createId();
  try {
    await storage.toolJobs.addJob({
      id: jobId,
      tool: tool.id,
      inputIds: request.inputIds,
      options: pickStorableOptions(request.options),
      status: 'queued',
      progress: 0,
      outputIds: [],
      error: null,
    });
    await rejectOnAbort(runtime.jobQueue.waitForUnlock(), request.signal);
    return await runtime.jobQueue.runExclusive(() =>
      storage.files.withTempDirectory(async (tempDirectoryUri) => {
        throwIfCancelled(request.signal);
        await storage.toolJobs.updateJob(jobId, { status: 'running' });
        const job = createJobContext(runtime, tool.id, request, tempDirectoryUri);
        const result = await commitToolOutputs(jobId, job, await tool.execute(job));
        tool.afterCommit?.(job, result);
        return result;
      }),
    );
  } catch (cause) {
    const error = toAppError(cause);
    // If the rollback fails too, the job stays unfinished and the next launch rolls it back.
    await rollBackJob(storage, jobId, error.code).catch(noop);
    throw error;
  }
}

function createJobContext<Options>(
  runtime: Runtime,
  toolId: ToolId,
  { inputIds, options, signal, onProgress = noop }: ToolJobRequest<Options>,
  tempDirectoryUri: string,
): ToolJobContext<Options> {
  const documents = inputIds.map((inputId) => runtime.storage.documents.getDocument(inputId));
  const defaults = { documents, signal, onProgress, outputDirectoryUri: tempDirectoryUri };
  return {
    runtime,
    documents,
    options,
    signal,
    tempDirectoryUri,
    reportProgress: onProgress,
    async runOperation(operation, operationOptions, overrides) {
      const request = { ...defaults, ...overrides, options: operationOptions };
      if (!getToolRules(toolId).isReadOnly) {
        assertInputSize(request.documents);
      }
      return runOnDocuments(runtime, operation, request);
    },
  };
}

function assertInputCount(toolId: ToolId, inputCount: number): void {
  const { minInputCount, maxInputCount } = getToolRules(toolId);
  const message = `inputCount ${inputCount} is outside ${minInputCount}-${maxInputCount}`;
  if (inputCount < minInputCount) {
    throw new AppError('tooFewInputs', message, { limit: minInputCount });
  }
  if (inputCount > maxInputCount) {
    throw new AppError('tooManyInputs', message, { limit: maxInputCount });
  }
}

export function assertInputSize(files: { sizeBytes: number }[]): void {
  const inputBytes = sumBy(files, (file) => file.sizeBytes);
  if (inputBytes > MAX_JOB_INPUT_BYTES) {
    const message = `inputBytes ${inputBytes} exceeds ${MAX_JOB_INPUT_BYTES}`;
    throw new AppError('jobInputTooLarge', message, { limit: toMegabytes(MAX_JOB_INPUT_BYTES) });
  }
}

function pickStorableOptions(options: unknown): ToolJob['options'] {
  const entries = isPlainObject(options) ? Object.entries(options) : [];
  return Object.fromEntries(
    entries.filter(([, value]) => typeof value === 'number' || typeof value === 'boolean'),
  );
}
