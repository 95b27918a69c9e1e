import { noop } from 'es-toolkit';

import { loadPdf } from '../../../pdf/loadPdf';
import { lookupDict } from '../../../pdf/lookups';
import { serializePdf } from '../../../pdf/savePdf';
import type { OperationContext, SeekableFile } from '../../../runtime/OperationContext';
import { removeHiddenData } from '../../sanitize/removeHiddenData';

/**
 * Returns `file` or, if it has layers, a copy without the hidden ones, whose text PDFium would
 * report. Throws `ownerPasswordRequired` when the file withholds the permission to copy.
 */
export async function readVisibleContent(
  file: SeekableFile,
  context: OperationContext,
): Promise<SeekableFile> {
  const { document } = await loadPdf(file, 'copy');
  if (!lookupDict(document.catalog, 'OCProperties')) {
    return file;
  }
  await removeHiddenData(document, ['hiddenLayers'], { ...context, reportProgress: noop });
  const bytes = await serializePdf({ document, encryption: undefined });
  return { ...file, password: undefined, readBytes: async () => bytes };
}
