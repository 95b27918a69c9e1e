import { throwIfCancelled, toAppError } from '../../core/AppError';
import { toTitle, toUniqueTitle, type Document } from '../../core/entities/Document';
import type { PendingDocument } from '../../storage/DocumentRepository';
import { deleteFiles } from '../deleteFiles';
import { toPendingPdf } from '../documents/summarizePdf';
import { createFolder } from '../folders';
import type { Runtime } from '../Runtime';
import type { ShareableFile } from '../sharing/shareFiles';
import type {
  NewDocumentOutput,
  RevisionOutput,
  ToolExecution,
  ToolJobContext,
  ToolOutput,
  ToolResult,
} from './Tool';

/** Moves a job's temp files into the Library and marks the job as done. */
export async function commitToolOutputs<Details>(
  jobId: string,
  job: ToolJobContext<unknown>,
  execution: ToolExecution<Details>,
): Promise<ToolResult<Details>> {
  const { runtime, signal } = job;
  const outputs = execution.outputs.map(convertSignedRevisionToCopy);
  const newOutputs = outputs.filter((output) => output.kind === 'newDocument');
  throwIfCancelled(signal);
  const newDocuments = await commitNewDocuments(jobId, job, newOutputs, execution.outputFolderName);

  // A revision is not rolled back, so Cancel comes too late after this.
  throwIfCancelled(signal);
  const documents: Document[] = [];
  for (const output of outputs) {
    if (output.kind === 'revision') {
      documents.push(...(await commitRevisionOutput(runtime, output)));
    } else if (output.kind === 'newDocument') {
      documents.push(...newDocuments.splice(0, 1));
    }
  }
  const exportedFiles = await moveToExports(job, outputs);

  try {
    const outputIds = documents.map(({ id }) => id);
    await runtime.storage.toolJobs.updateJob(jobId, { status: 'done', progress: 1, outputIds });
  } catch (error) {
    // A revision is not rolled back. Reporting a failure would invite applying the edit twice.
    if (outputs.some((output) => output.kind !== 'revision')) {
      throw error;
    }
  }
  const isSignedCopy = execution.outputs.some(isSignedRevision);
  return { documents, exportedFiles, isSignedCopy, details: execution.details };
}

async function commitNewDocuments(
  jobId: string,
  { runtime, documents: inputs }: ToolJobContext<unknown>,
  outputs: NewDocumentOutput[],
  outputFolderName: string | undefined,
): Promise<Document[]> {
  if (outputs.length === 0) {
    return [];
  }
  const { storage, services } = runtime;
  const documentIds = outputs.map(() => services.createId());
  const outputFolderId = services.createId();
  // The ids are recorded first, so that a rollback finds everything that the job created.
  await storage.toolJobs.updateJob(jobId, { outputIds: [...documentIds, outputFolderId] });

  let defaultFolderId = inputs.at(0)?.folderId ?? null;
  if (outputFolderName !== undefined) {
    await createFolder(storage, outputFolderId, outputFolderName);
    defaultFolderId = outputFolderId;
  }

  const usedTitles = new Set(storage.documents.listDocuments().map(({ title }) => title));
  // The copy of a scan whose OCR has not finished lacks its text layer too.
  const defaultOcrStatus = inputs.some((input) => input.ocrStatus === 'pending')
    ? 'pending'
    : 'none';
  const pendingDocuments: PendingDocument[] = [];
  for (const [index, output] of outputs.entries()) {
    const { file, source, ocrStatus = defaultOcrStatus, folderId = defaultFolderId } = output;
    const title = toUniqueTitle(toTitle(output.title), usedTitles);
    usedTitles.add(title);
    pendingDocuments.push({
      fields: { id: documentIds[index], title, source, ocrStatus, folderId },
      pdf: await toPendingPdf(runtime, file),
    });
  }
  return storage.documents.createDocuments(pendingDocuments);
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

/** Moves all `export` outputs, or none. */
async function moveToExports(
  { runtime, documents: inputs, signal }: ToolJobContext<unknown>,
  outputs: ToolOutput[],
): Promise<ShareableFile[]> {
  const { services, storage } = runtime;
  const isConfidential = inputs.some(({ encrypted }) => encrypted);
  const exportedFiles: ShareableFile[] = [];
  try {
    for (const { file } of outputs.filter(({ kind }) => kind === 'export')) {
      throwIfCancelled(signal);
      const uri = storage.files.createExportUri(file.name);
      await services.fileStore.moveFile(file.uri, uri);
      exportedFiles.push({ uri, name: file.name, sizeBytes: file.sizeBytes, isConfidential });
      // An erasure that began before the move may have cleared the exports already.
      for (const { id, revisionId } of inputs) {
        storage.documents.assertNotErased(id, revisionId);
      }
    }
    return exportedFiles;
  } catch (error) {
    await deleteFiles(runtime, exportedFiles);
    throw error;
  }
}
