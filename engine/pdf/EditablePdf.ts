import type { PDFDocument } from '@cantoo/pdf-lib';

import type { Encryption } from './encryption/Encryption';

export interface EditablePdf {
  /** Decrypted. Write it with `savePdf` or `serializePdf`, never with its own `save`. */
  document: PDFDocument;
  /** Applied when the document is written. */
  encryption?: Encryption;
}
