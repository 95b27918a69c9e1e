import { PDFHeader, PDFName, type PDFDocument } from '@cantoo/pdf-lib';

import { AppError } from '../../../src/core/AppError';
import { encryptDocument } from '../../../src/core/operations/encryptDocument';
import { toPdfPassword } from '../../../src/core/protection/toPdfPassword';
import { createEncryption } from '../../pdf/encryption/createEncryption';
import { lookupDict } from '../../pdf/lookups';
import { loadPdfium } from '../../pdf/pdfium/loadPdfium';
import { PdfiumDocument } from '../../pdf/pdfium/PdfiumDocument';
import { serializePdf, summarizePdf } from '../../pdf/savePdf';
import { removeConformanceClaims } from '../../pdf/xmpEdits';
import { implementOperation } from '../../runtime/implementOperation';
import type { OperationContext } from '../../runtime/OperationContext';
import { loadForProtectionChange } from './loadForProtectionChange';

export const encryptDocumentHandler = implementOperation(
  encryptDocument,
  async (options, context) => {
    const { userPassword, permissions } = options;
    const ownerPassword = options.ownerPassword || userPassword;
    const file = context.getInputFile();
    const { document } = await loadForProtectionChange(file);

    removeConformanceClaims(document.catalog);
    declareAes256Support(document);
    const encryption = await createEncryption(
      document.context,
      { userPassword, ownerPassword },
      permissions,
    );
    const pdf = { document, encryption };

    const bytes = await serializePdf(pdf);
    const summary = summarizePdf(pdf);
    for (const password of new Set([userPassword, ownerPassword])) {
      await assertOpensWithPassword(bytes, password, summary.pageCount, context);
    }
    await context.writeFile(file.name, bytes, summary);
    return {};
  },
);

/** Before PDF 2.0, revision 6 of the security handler is Adobe's extension level 8 to PDF 1.7. */
function declareAes256Support({ context, catalog }: PDFDocument): void {
  if (Number(context.header.getVersionString()) >= 2) {
    return;
  }
  context.header = PDFHeader.forVersion(1, 7);
  const extensions = lookupDict(catalog, 'Extensions') ?? context.obj({});
  extensions.set(PDFName.of('ADBE'), context.obj({ BaseVersion: '1.7', ExtensionLevel: 8 }));
  catalog.set(PDFName.of('Extensions'), extensions);
}

/** Uses PDFium, which shares no code with the writer. */
async function assertOpensWithPassword(
  bytes: Uint8Array,
  password: string,
  expectedPageCount: number,
  context: OperationContext,
): Promise<void> {
  const document = new PdfiumDocument(await loadPdfium(context), bytes, toPdfPassword(password));
  const { pageCount } = document;
  document.close();
  if (pageCount !== expectedPageCount) {
    throw new AppError(
      'unexpected',
      `encrypted output opens with pageCount ${pageCount}, expected ${expectedPageCount}`,
    );
  }
}
