import { PDFDocument } from '@cantoo/pdf-lib';

import type { EditablePdf } from './EditablePdf';

/** Returns an empty document with the protection of the first source that needs a password. */
export async function createPdf(sources: EditablePdf[] = []): Promise<EditablePdf> {
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setProducer('Ownleaf');
  const protectedSource = sources.find(({ encryption }) => encryption?.needsPassword);
  return { document, encryption: protectedSource?.encryption };
}
