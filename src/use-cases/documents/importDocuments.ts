import { noop } from 'es-toolkit';

import { toAppError, type AppError } from '../../core/AppError';
import { isEngineUnavailable } from '../../core/engine/isEngineUnavailable';
import {
  toTitle,
  UNINSPECTED_PDF,
  type Document,
  type PdfSummary,
} from '../../core/entities/Document';
import type { LocalFile } from '../../core/ports/FileStore';
import type { DocumentRuntime } from '../Runtime';
import { summarizePdf } from './summarizePdf';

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
  const { services, storage } = runtime;
  const result: ImportResult = { documents: [], failures: [] };
  for (const file of files) {
    try {
      const pdfSummary = await summarizeIfEngineRuns(runtime, file);
      const title = toTitle(file.name.replace(/\.pdf$/i, '')) || file.name;
      const fields = { id: services.createId(), title, source: 'import', folderId } as const;
      result.documents.push(
        await storage.documents.createDocument(fields, { ...file, pdfSummary }),
      );
    } catch (error) {
      result.failures.push({ fileName: file.name, error: toAppError(error) });
      await services.fileStore.deleteEntry(file.uri).catch(noop);
    }
  }
  return result;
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
