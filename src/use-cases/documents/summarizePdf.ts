import { hasErrorCode } from '../../core/AppError';
import type { EngineInputFile } from '../../core/engine/protocol';
import { pdfSummarySchema, UNINSPECTED_PDF, type PdfSummary } from '../../core/entities/Document';
import { inspectDocument } from '../../core/operations/inspectDocument';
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
