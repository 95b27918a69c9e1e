import { PDFName, type PDFDict } from '@cantoo/pdf-lib';

import type { PdfSummary } from '../../src/core/entities/Document';
import type { OperationContext } from '../runtime/OperationContext';
import type { EditablePdf } from './EditablePdf';
import { lookupDict, lookupDicts, lookupValue } from './lookups';
import { FileWriter } from './syntax/FileWriter';
import { readXmp } from './xmpEdits';

const FIRST_VERSION_WITH_OBJECT_STREAMS = 1.5;
const PDF_A_1_PATTERN = /pdfaid:part(>\s*|\s*=\s*["'])1/;

/** Adds the document to the operation's output files. */
export async function savePdf(
  pdf: EditablePdf,
  fileName: string,
  context: OperationContext,
): Promise<void> {
  await context.writeFile(fileName, await serializePdf(pdf), summarizePdf(pdf));
}

export function summarizePdf({ document, encryption }: EditablePdf): PdfSummary {
  return {
    pageCount: document.catalog.Pages().Count().asNumber(),
    encrypted: encryption?.needsPassword ?? false,
    hasDigitalSignature: hasSignedField(document.catalog),
  };
}

/**
 * Returns a file with one revision that holds only reachable objects, encrypted with
 * `pdf.encryption`. It updates no field appearance. The document stays usable.
 */
export async function serializePdf({
  document,
  encryption,
}: EditablePdf): Promise<Uint8Array<ArrayBuffer>> {
  await document.flush();
  removeUsageRights(document.catalog);
  return new FileWriter(document.context, encryption).writeFile(
    allowsObjectStreams(document.catalog),
  );
}

/** Usage rights sign the original bytes, and Acrobat reports an error when they no longer match. */
function removeUsageRights(catalog: PDFDict): void {
  const permissions = lookupDict(catalog, 'Perms');
  permissions?.delete(PDFName.of('UR'));
  permissions?.delete(PDFName.of('UR3'));
  if (permissions?.keys().length === 0) {
    catalog.delete(PDFName.of('Perms'));
  }
}

function allowsObjectStreams(catalog: PDFDict): boolean {
  if (Number(catalog.context.header.getVersionString()) < FIRST_VERSION_WITH_OBJECT_STREAMS) {
    return false;
  }
  return !PDF_A_1_PATTERN.test(readXmp(catalog));
}

function hasSignedField(catalog: PDFDict): boolean {
  const fields = new Set(lookupDicts(lookupDict(catalog, 'AcroForm'), 'Fields'));
  for (const field of fields) {
    if (lookupValue(lookupDict(field, 'V'), 'ByteRange')) {
      return true;
    }
    for (const kid of lookupDicts(field, 'Kids')) {
      fields.add(kid);
    }
  }
  return false;
}
