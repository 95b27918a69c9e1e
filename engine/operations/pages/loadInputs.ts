import { AppError } from '../../../src/core/AppError';
import { MAX_PAGE_COUNT } from '../../../src/core/limits';
import type { EditablePdf } from '../../pdf/EditablePdf';
import { loadPdf } from '../../pdf/loadPdf';
import type { OperationContext } from '../../runtime/OperationContext';

// Transferring and parsing the inputs takes about this share of a job's time.
const LOADING_PROGRESS_SHARE = 0.6;

/** Opens every input file for copying its pages. */
export async function loadInputs(context: OperationContext): Promise<EditablePdf[]> {
  const inputs: EditablePdf[] = [];
  for (const file of context.inputFiles) {
    inputs.push(await loadPdf(file, 'assemble'));
    context.reportProgress((inputs.length / context.inputFiles.length) * LOADING_PROGRESS_SHARE);
  }
  return inputs;
}

/** The app could not open a longer result. */
export function assertOutputPageCount(pageCount: number): void {
  if (pageCount > MAX_PAGE_COUNT) {
    const message = `output pageCount ${pageCount} exceeds ${MAX_PAGE_COUNT}`;
    throw new AppError('tooManyOutputPages', message, { limit: MAX_PAGE_COUNT });
  }
}
