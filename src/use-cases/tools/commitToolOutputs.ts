import { noop } from 'es-toolkit';

import { throwIfCancelled, toAppError } from '../../core/AppError';
import { toTitle, toUniqueTitle, type Document } from '../../core/entities/Document';
import type { LocalFile } from '../../core/ports/FileStore';
import type { OutputFile } from '../../engine-client/EngineClient';
import type { PendingPdf } from '../../storage/DocumentRepository';
import { summarizePdf } from '../documents/summarizePdf';
import { createFolder } from '../folders';
import type { Runtime } from '../Runtime';
import type { RevisionOutput, ToolExecution, ToolJobContext, ToolOutput, ToolResult } from './Tool';

/** Moves a job's temp files into the Library and marks the job as done. */
export async function commitToolOutputs<Details>(
  jobId: string,
  job: ToolJobContext<unknown>,
  execution: ToolExecution<Details>,
): Promise<ToolResult<Details>> {
  const { runtime, documents: inputs, signal } = job;
  const { storage, services } = runtime;
  const outputs = execution.outputs.map(convertSignedRevisionToCopy);
  const documentIds = outputs.map(() => services.createId());
  const outputFolderId = services.createId();
  // The ids are recorded first, so that a rollback finds everything that the job created.
  await storage.toolJobs.updateJob(jobId, { outputIds: [...documentIds, outputFolderId] });

  let defaultFolderId = inputs.at(0)?.folderId ?? null;
  if (execution.outputFolderName !== undefined) {
    await createFolder(storage, outputFolderId, execution.outputFolderName);
    defaultFolderId = outputFolderId;
  }

  const usedTitles = new Set(storage.documents.listDocuments().map(({ title }) => title));
  const documents: Document[] = [];
  let hasRevision = false;
  for (const [index, output] of outputs.entries()) {
    // A revision is not rolled back, so Cancel comes too late after the first one.
    if (!hasRevision) {
      throwIfCancelled(signal);
    }
    if (output.kind === 'revision') {
      hasRevision = true;
      documents.push(...(await commitRevisionOutput(runtime, output)));
    } else if (output.kind === 'newDocument') {
      const { source, ocrStatus, folderId = defaultFolderId } = output;
      const title = toUniqueTitle(toTitle(output.title), usedTitles);
      usedTitles.add(title);
      const fields = { id: documentIds[index], title, source, ocrStatus, folderId };
      const pdf = await toPendingPdf(runtime, output.file);
      documents.push(await storage.documents.createDocument(fields, pdf));
    }
  }
  const exportedFiles = await moveToExports(job, outputs);

  try {
    const outputIds = documents.map(({ id }) => id);
    await storage.toolJobs.updateJob(jobId, { status: 'done', progress: 1, outputIds });
  } catch (error) {
    // A revision is not rolled back. Reporting a failure would invite applying the edit twice.
    if (outputs.some((output) => output.kind !== 'revision')) {
      throw error;
    }
  }
  const isSignedCopy = execution.outputs.some(isSignedRevision);
  return { documents, exportedFiles, isSignedCopy, details: execution.details };
}

/** Returns the changed document, or none when `onCommitError` took the failure. */
async function commitRevisionOutput(
  runtime: Runtime,
  { document, file, historyMode = 'save', onCommitError }: RevisionOutput,
): Promise<Document[]> {
  try {
    const pdf = await toPendingPdf(runtime, file);
    const conditions = { expectedRevisionId: document.revisionId, historyMode };
    return [await runtime.storage.documents.commitRevision(document.id, pdf, conditions)];
  } catch (error) {
    if (!onCommitError) {
      throw error;
    }
    onCommitError(toAppError(error));
    return [];
  }
}

function isSignedRevision(output: ToolOutput): boolean {
  return output.kind === 'revision' && output.document.hasDigitalSignature;
}

/** Any change invalidates a digital signature, so the signed file stays as it is. */
function convertSignedRevisionToCopy(output: ToolOutput): ToolOutput {
  if (output.kind !== 'revision' || !output.document.hasDigitalSignature) {
    return output;
  }
  const { title, folderId } = output.document;
  return { kind: 'newDocument', file: output.file, title, folderId, source: 'tool' };
}

/** A PDF that the engine did not write, such as printed HTML, comes without a summary. */
async function toPendingPdf(runtime: Runtime, file: OutputFile): Promise<PendingPdf> {
  return { ...file, pdfSummary: file.pdfSummary ?? (await summarizePdf(runtime, file)) };
}

/** Moves all `export` outputs, or none. */
async function moveToExports(
  { runtime: { services, storage }, documents: inputs, signal }: ToolJobContext<unknown>,
  outputs: ToolOutput[],
): Promise<LocalFile[]> {
  const exportedFiles: LocalFile[] = [];
  try {
    for (const { file } of outputs.filter(({ kind }) => kind === 'export')) {
      throwIfCancelled(signal);
      const uri = storage.files.createExportUri(file.name);
      await services.fileStore.moveFile(file.uri, uri);
      exportedFiles.push({ uri, name: file.name, sizeBytes: file.sizeBytes });
      // An erasure that began before the move may have cleared the exports already.
      for (const { id, revisionId } of inputs) {
        storage.documents.assertNotErased(id, revisionId);
      }
    }
    return exportedFiles;
  } catch (error) {
    for (const { uri } of exportedFiles) {
      await services.fileStore.deleteEntry(uri).catch(noop);
    }
    throw error;
  }
}
