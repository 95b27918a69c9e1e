import type { OperationHandler } from '../runtime/OperationContext';
import { extractTextHandler } from './extract-text/extractTextHandler';
import { inspectDocumentHandler } from './inspect/inspectDocumentHandler';
import { readOutlineHandler } from './inspect/readOutlineHandler';
import { renderPagesHandler } from './render/renderPagesHandler';

/** The operations that run in a Worker. */
export const workerHandlers: OperationHandler[] = [
  extractTextHandler,
  inspectDocumentHandler,
  readOutlineHandler,
  renderPagesHandler,
];
