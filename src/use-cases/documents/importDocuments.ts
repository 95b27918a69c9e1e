import { toAppError, type AppError } from '../../core/AppError';
import { isEngineUnavailable } from '../../core/engine/isEngineUnavailable';
import {
  toTitle,
  UNINSPECTED_PDF,
  type Document,
  type PdfSummary,
} from '../../core/entities/Document';
import type { LocalFile } from '../../core/ports/FileStore';
import type { PendingDocument } from '../../storage/DocumentRepository';
import { deleteFiles } from '../deleteFiles';
import type { DocumentRuntime } from '../Runtime';
import { summarizePdf } from './summarizePdf';

/** Each commit redraws the Library, so the files that are read within this time share one. */
const COMMIT_INTERVAL_MS = 500;

interface PendingImport extends PendingDocument {
  file: LocalFile;
}

export interface ImportFailure {
  fileName: string;
  error: AppError;
}

export interface ImportResult {
  documents: Document[];
  failures: ImportFailure[];
}

/** Moves temp files into the Library. A file that fails is deleted and stops no other. */
export async function importDocuments(
  runtime: DocumentRuntime,
  files: LocalFile[],
  folderId: string | null = null,
): Promise<ImportResult> {
  const result: ImportResult = { documents: [], failures: [] };
  const pendingImports: PendingImport[] = [];
  let lastCommitMs = Date.now();

  async function rejectFile(file: LocalFile, error: unknown): Promise<void> {
    result.failures.push({ fileName: file.name, error: toAppError(error) });
    await deleteFiles(runtime, [file]);
  }

  async function commitPendingImports(): Promise<void> {
    const batch = pendingImports.splice(0);
    try {
      result.documents.push(...(await runtime.storage.documents.createDocuments(batch)));
    } catch (error) {
      await Promise.all(batch.map(({ file }) => rejectFile(file, error)));
    }
    lastCommitMs = Date.now();
  }

  for (const file of files) {
    try {
      pendingImports.push(await prepareImport(runtime, file, folderId));
    } catch (error) {
      await rejectFile(file, error);
    }
    if (Date.now() - lastCommitMs >= COMMIT_INTERVAL_MS) {
      await commitPendingImports();
    }
  }
  await commitPendingImports();
  return result;
}

async function prepareImport(
  runtime: DocumentRuntime,
  file: LocalFile,
  folderId: string | null,
): Promise<PendingImport> {
  const title = toTitle(file.name.replace(/\.pdf$/i, '')) || file.name;
  return {
    file,
    fields: { id: runtime.services.createId(), title, source: 'import', folderId },
    pdf: { ...file, pdfSummary: await summarizeIfEngineRuns(runtime, file) },
  };
}

/** The Viewer is native, so a phone whose WebView cannot run the engine still reads PDFs. */
async function summarizeIfEngineRuns(
  runtime: DocumentRuntime,
  file: LocalFile,
): Promise<PdfSummary> {
  try {
    return await summarizePdf(runtime, file);
  } catch (error) {
    if (isEngineUnavailable(error)) {
      return UNINSPECTED_PDF;
    }
    throw error;
  }
}
