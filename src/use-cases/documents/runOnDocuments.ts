import type { z } from 'zod';

import { AppError, hasErrorCode } from '../../core/AppError';
import type { Operation } from '../../core/engine/defineOperation';
import type { EngineInputFile } from '../../core/engine/protocol';
import type { Document } from '../../core/entities/Document';
import type { EngineRequest, EngineResponse } from '../../engine-client/EngineClient';
import type { DocumentRuntime } from '../Runtime';

export interface DocumentRequest<Options> extends Omit<EngineRequest<Options>, 'inputFiles'> {
  documents: Document[];
  /** Further input files, such as fonts or images. They follow the documents. */
  extraFiles?: EngineInputFile[];
}

export function toEngineInput(runtime: DocumentRuntime, document: Document): EngineInputFile {
  return {
    uri: runtime.storage.files.getRevisionUri(document),
    name: `${document.title}.pdf`,
    sizeBytes: document.sizeBytes,
    password: runtime.passwords.getPassword(document.id),
  };
}

/** Asks for the password of a locked document. Throws `passwordRequired` when the user declines. */
export async function ensureUnlocked(runtime: DocumentRuntime, document: Document): Promise<void> {
  const { passwords } = runtime;
  if (passwords.isLocked(document) && !(await passwords.requestPassword(document, 'user'))) {
    throw new AppError('passwordRequired', `documentId ${document.id} is locked`, {
      fileName: document.title,
    });
  }
}

/**
 * Runs an engine operation on Library documents. Asks for the password of each locked document,
 * and for the owner password where permissions forbid the operation.
 */
export async function runOnDocuments<
  OptionsSchema extends z.ZodType,
  ResultSchema extends z.ZodType,
>(
  runtime: DocumentRuntime,
  operation: Operation<OptionsSchema, ResultSchema>,
  request: DocumentRequest<z.input<OptionsSchema>>,
): Promise<EngineResponse<z.output<ResultSchema>>> {
  const { documents, extraFiles = [], ...engineRequest } = request;
  for (const document of documents) {
    await ensureUnlocked(runtime, document);
  }
  const inputFiles = [
    ...documents.map((document) => toEngineInput(runtime, document)),
    ...extraFiles,
  ];
  try {
    return await runtime.engine.run(operation, { ...engineRequest, inputFiles });
  } catch (error) {
    if (!hasErrorCode(error, 'ownerPasswordRequired') || request.isBackground) {
      throw error;
    }
    const document = documents.at(Number(error.details.inputIndex));
    if (!document || !(await runtime.passwords.requestPassword(document, 'owner'))) {
      throw error;
    }
    return runOnDocuments(runtime, operation, request);
  }
}
