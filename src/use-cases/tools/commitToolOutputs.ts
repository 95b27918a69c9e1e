import { throwIfCancelled } from '../../core/AppError';
import { toTitle, toUniqueTitle, type Document } from '../../core/entities/Document';
import type { LocalFile } from '../../core/ports/FileStore';
import type { OutputFile } from '../../engine-client/EngineClient';
import type { PendingPdf } from '../../storage/DocumentRepository';
import { summarizePdf } from '../documents/summarizePdf';
import { createFolder } from '../folders';
import type { Runtime } from '../Runtime';
import type { ToolExecution, ToolJobContext, ToolOutput, ToolResult } from './Tool';

/** Moves a job's temp files into the Library and marks the job as done. */
export async function commitToolOutputs<Details>(
  jobId: string,
  { runtime, documents: inputs, signal }: ToolJobContext<unknown>,
  execution: ToolExecution<Details>,
): Promise<ToolResult<Details>> {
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
  const exportedFiles: LocalFile[] = [];
  for (const [index, output] of outputs.entries()) {
    throwIfCancelled(signal);
    if (output.kind === 'export') {
      exportedFiles.push(await moveToExports(runtime, output.file));
    } else if (output.kind === 'revision') {
      const { document, historyMode = 'save' } = output;
      const pdf = await toPendingPdf(runtime, output.file);
      const conditions = { expectedRevisionId: document.revisionId, historyMode };
      documents.push(await storage.documents.commitRevision(document.id, pdf, conditions));
    } else {
      const { source, ocrStatus, folderId = defaultFolderId } = output;
      const title = toUniqueTitle(toTitle(output.title), usedTitles);
      usedTitles.add(title);
      const fields = { id: documentIds[index], title, source, ocrStatus, folderId };
      const pdf = await toPendingPdf(runtime, output.file);
      documents.push(await storage.documents.createDocument(fields, pdf));
    }
  }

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

async function moveToExports(
  { services, storage }: Runtime,
  { uri, name, sizeBytes }: OutputFile,
): Promise<LocalFile> {
  const exportUri = storage.files.createExportUri(name);
  await services.fileStore.moveFile(uri, exportUri);
  return { uri: exportUri, name, sizeBytes };
}
