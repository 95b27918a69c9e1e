import type { OperationHandler } from '../runtime/OperationContext';
import { inspectFontHandler } from './annotate/inspectFontHandler';
import { listAnnotationsHandler } from './annotate/listAnnotationsHandler';
import { listTextLinesHandler } from './annotate/listTextLinesHandler';
import { renderTextPreviewHandler } from './annotate/renderTextPreviewHandler';
import { writeAnnotationsHandler } from './annotate/writeAnnotationsHandler';
import { compareDocumentsHandler } from './compare/compareDocumentsHandler';
import { compressDocumentHandler } from './compress/compressDocumentHandler';
import { previewCompressionHandler } from './compress/previewCompressionHandler';
import { copyProtectionHandler } from './copy-protection/copyProtectionHandler';
import { cropPagesHandler } from './crop/cropPagesHandler';
import { detectDocumentEdgesHandler } from './detect-edges/detectDocumentEdgesHandler';
import { diagnoseDocumentHandler } from './diagnose/diagnoseDocumentHandler';
import { exportDocumentHandler } from './export/exportDocumentHandler';
import { exportPageImagesHandler } from './export/exportPageImagesHandler';
import { previewExportHandler } from './export/previewExportHandler';
import { extractTextHandler } from './extract-text/extractTextHandler';
import { extractEmbeddedResourcesHandler } from './extract/extractEmbeddedResourcesHandler';
import { listEmbeddedResourcesHandler } from './extract/listEmbeddedResourcesHandler';
import { renderEmbeddedImageHandler } from './extract/renderEmbeddedImageHandler';
import { flattenDocumentHandler } from './flatten/flattenDocumentHandler';
import { createReadOnlyCopyHandler } from './forms/createReadOnlyCopyHandler';
import { fillFormHandler } from './forms/fillFormHandler';
import { listFormFieldsHandler } from './forms/listFormFieldsHandler';
import { createPdfFromImagesHandler } from './images-to-pdf/createPdfFromImagesHandler';
import { inspectDocumentHandler } from './inspect/inspectDocumentHandler';
import { readOutlineHandler } from './inspect/readOutlineHandler';
import { readPageSizesHandler } from './inspect/readPageSizesHandler';
import { mergeDocumentsHandler } from './pages/mergeDocumentsHandler';
import { organizePagesHandler } from './pages/organizePagesHandler';
import { splitDocumentHandler } from './pages/splitDocumentHandler';
import { createPrintCopyHandler } from './protect/createPrintCopyHandler';
import { decryptDocumentHandler } from './protect/decryptDocumentHandler';
import { encryptDocumentHandler } from './protect/encryptDocumentHandler';
import { rectifyImageHandler } from './rectify/rectifyImageHandler';
import { renderPagesHandler } from './render/renderPagesHandler';
import { findHiddenDataHandler, sanitizeDocumentHandler } from './sanitize/sanitizeHandlers';
import { addTextLayerHandler } from './text-layer/addTextLayerHandler';
import { findPagesToRecognizeHandler } from './text-layer/findPagesToRecognizeHandler';
import { addWatermarkHandler } from './watermark/addWatermarkHandler';
import { renderWatermarkHandler } from './watermark/renderWatermarkHandler';
import { computeChecksumsHandler } from './zip/computeChecksumsHandler';
import { createZipHandler } from './zip/createZipHandler';
import { extractBackupEntriesHandler } from './zip/extractBackupEntriesHandler';
import { readBackupHandler } from './zip/readBackupHandler';

/** The operations that run in a Worker. */
export const workerHandlers: OperationHandler[] = [
  compareDocumentsHandler,
  // ZIP and backup
  computeChecksumsHandler,
  createZipHandler,
  extractBackupEntriesHandler,
  readBackupHandler,

  extractTextHandler,
  createReadOnlyCopyHandler,
  fillFormHandler,
  listFormFieldsHandler,
  inspectDocumentHandler,
  mergeDocumentsHandler,
  organizePagesHandler,
  splitDocumentHandler,
  copyProtectionHandler,
  createPrintCopyHandler,
  decryptDocumentHandler,
  encryptDocumentHandler,
  readOutlineHandler,
  renderPagesHandler,

  // Watermark, Crop and Sanitize
  addWatermarkHandler,
  cropPagesHandler,
  findHiddenDataHandler,
  readPageSizesHandler,
  renderWatermarkHandler,
  // Extract, Compress and Diagnostics
  compressDocumentHandler,
  diagnoseDocumentHandler,
  extractEmbeddedResourcesHandler,
  listEmbeddedResourcesHandler,
  previewCompressionHandler,
  renderEmbeddedImageHandler,
  sanitizeDocumentHandler,
  // Annotations, signatures and fonts
  flattenDocumentHandler,
  inspectFontHandler,
  listAnnotationsHandler,
  listTextLinesHandler,
  renderTextPreviewHandler,
  writeAnnotationsHandler,

  // Export
  exportDocumentHandler,
  exportPageImagesHandler,
  previewExportHandler,

  // Scanning and OCR
  addTextLayerHandler,
  createPdfFromImagesHandler,
  detectDocumentEdgesHandler,
  findPagesToRecognizeHandler,
  rectifyImageHandler,
];
