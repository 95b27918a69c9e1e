import { PDFSecurity } from '@cantoo/pdf-lib';

import { AppError } from '../../../src/core/AppError';
import { encryptDocument } from '../../../src/core/operations/encryptDocument';
import { toPdfPassword } from '../../../src/core/toPdfPassword';
import { readEncryption } from '../../pdf/encryption/Encryption';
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
    const { document } = await loadForProtectionChange(file, context);

    removeConformanceClaims(document.catalog);
    // This only adds the encryption dictionary. Strings and streams are encrypted as they are written.
    PDFSecurity.create(document.context, {
      algorithm: 'AES-256',
      userPassword,
      ownerPassword,
      permissions: {
        printing: permissions.print && 'highResolution',
        copying: permissions.copy,
        modifying: permissions.modify,
        annotating: permissions.annotate,
        fillingForms: permissions.fillForms,
        documentAssembly: permissions.assemble,
        contentAccessibility: true,
      },
    }).encrypt();
    const pdf = { document, encryption: readEncryption(document.context, userPassword) };

    const bytes = await serializePdf(pdf);
    const summary = summarizePdf(pdf);
    for (const password of new Set([userPassword, ownerPassword])) {
      await assertOpensWithPassword(bytes, password, summary.pageCount, context);
    }
    await context.writeFile(file.name, bytes, summary);
    return {};
  },
);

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
