import type { OperationHandler } from '../runtime/OperationContext';
import { extractTextHandler } from './extract-text/extractTextHandler';
import { inspectDocumentHandler } from './inspect/inspectDocumentHandler';
import { readOutlineHandler } from './inspect/readOutlineHandler';
import { mergeDocumentsHandler } from './pages/mergeDocumentsHandler';
import { organizePagesHandler } from './pages/organizePagesHandler';
import { splitDocumentHandler } from './pages/splitDocumentHandler';
import { createPrintCopyHandler } from './protect/createPrintCopyHandler';
import { decryptDocumentHandler } from './protect/decryptDocumentHandler';
import { encryptDocumentHandler } from './protect/encryptDocumentHandler';
import { renderPagesHandler } from './render/renderPagesHandler';
import { createZipHandler } from './zip/createZipHandler';

/** The operations that run in a Worker. */
export const workerHandlers: OperationHandler[] = [
  createZipHandler,
  extractTextHandler,
  inspectDocumentHandler,
  mergeDocumentsHandler,
  organizePagesHandler,
  splitDocumentHandler,
  createPrintCopyHandler,
  decryptDocumentHandler,
  encryptDocumentHandler,
  readOutlineHandler,
  renderPagesHandler,
];
