import type { PDFDict } from '@cantoo/pdf-lib';

import type { IndirectObject } from './parseIndirectObject';

/** A file's top-level objects, before decryption and before object streams are unpacked. */
export interface FileBody {
  /** In file order. A later definition replaces an earlier one. */
  objects: IndirectObject[];
  /** Oldest first. */
  trailers: PDFDict[];
  /** Whether an object stream's copy of an object is in use. */
  isCurrentMember(objectNumber: number, objectStreamNumber: number): boolean;
}
