import type { z } from 'zod';

import { AppError, hasErrorCode } from '../../core/AppError';
import type { Operation } from '../../core/engine/defineOperation';
import type { EngineInputFile } from '../../core/engine/protocol';
import type { Document } from '../../core/entities/Document';
import type { EngineRequest, EngineResponse } from '../../engine-client/EngineClient';
import type { DocumentRuntime } from '../Runtime';

export interface DocumentRequest<Options> extends Omit<
  EngineRequest<Options>,
  'inputFiles' | 'isBackground'
> {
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
 * Runs `task` once each locked document is unlocked. Where permissions forbid it, asks for the owner
 * password and runs it again. `documents` are the first inputs of its engine request.
 */
export async function withPasswords<Result>(
  runtime: DocumentRuntime,
  documents: Document[],
  task: () => Promise<Result>,
): Promise<Result> {
  for (const document of documents) {
    await ensureUnlocked(runtime, document);
  }
  try {
    return await task();
  } catch (error) {
    if (!hasErrorCode(error, 'ownerPasswordRequired')) {
      throw error;
    }
    const document = documents.at(Number(error.details.inputIndex));
    if (!document || !(await runtime.passwords.requestPassword(document, 'owner'))) {
      throw error;
    }
    return withPasswords(runtime, documents, task);
  }
}

/** Runs an engine operation on Library documents, and asks for the passwords that it needs. */
export function runOnDocuments<OptionsSchema extends z.ZodType, ResultSchema extends z.ZodType>(
  runtime: DocumentRuntime,
  operation: Operation<OptionsSchema, ResultSchema>,
  { documents, extraFiles = [], ...request }: DocumentRequest<z.input<OptionsSchema>>,
): Promise<EngineResponse<z.output<ResultSchema>>> {
  return withPasswords(runtime, documents, () => {
    const documentFiles = documents.map((document) => toEngineInput(runtime, document));
    const inputFiles = [...documentFiles, ...extraFiles];
    return runtime.engine.run(operation, { ...request, inputFiles });
  });
}
