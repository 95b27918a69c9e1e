import { hasErrorCode } from '../../core/AppError';
import type { EngineInputFile } from '../../core/engine/protocol';
import { pdfSummarySchema, UNINSPECTED_PDF, type PdfSummary } from '../../core/entities/Document';
import { inspectDocument } from '../../core/operations/inspectDocument';
import type { OutputFile } from '../../engine-client/EngineClient';
import type { PendingPdf } from '../../storage/DocumentRepository';
import type { DocumentRuntime } from '../Runtime';

/** Throws for a file that is not a readable PDF. The pages of a locked one are counted on unlock. */
export async function summarizePdf(
  { engine }: DocumentRuntime,
  file: EngineInputFile,
): Promise<PdfSummary> {
  try {
    const { result } = await engine.run(inspectDocument, { inputFiles: [file], options: {} });
    return pdfSummarySchema.parse(result);
  } catch (error) {
    if (hasErrorCode(error, 'passwordRequired')) {
      return { ...UNINSPECTED_PDF, encrypted: true };
    }
    throw error;
  }
}

/** A PDF that the engine did not write, such as printed HTML, comes without a summary. */
export async function toPendingPdf(
  runtime: DocumentRuntime,
  file: OutputFile,
): Promise<PendingPdf> {
  return { ...file, pdfSummary: file.pdfSummary ?? (await summarizePdf(runtime, file)) };
}
