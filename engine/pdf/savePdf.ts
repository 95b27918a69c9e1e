import { arrayAsString, PDFName, type PDFDict } from '@cantoo/pdf-lib';

import type { OperationContext } from '../runtime/OperationContext';
import { decodeStreamIfIntact } from './decodeStream';
import type { EditablePdf } from './EditablePdf';
import { lookupDict, lookupDicts, lookupStream, lookupValue } from './lookups';
import { FileWriter } from './syntax/FileWriter';

const FIRST_VERSION_WITH_OBJECT_STREAMS = 1.5;
const PDF_A_1_PATTERN = /pdfaid:part(>\s*|\s*=\s*["'])1/;

/** Adds the document to the operation's output files. */
export async function savePdf(
  pdf: EditablePdf,
  fileName: string,
  context: OperationContext,
): Promise<void> {
  const { catalog } = pdf.document;
  await context.writeFile(fileName, await serializePdf(pdf), {
    pageCount: catalog.Pages().Count().asNumber(),
    encrypted: pdf.encryption?.needsPassword() ?? false,
    hasDigitalSignature: hasSignedField(catalog),
  });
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
  const metadata = lookupStream(catalog, 'Metadata');
  const xmp = metadata && decodeStreamIfIntact(metadata);
  return !xmp || !PDF_A_1_PATTERN.test(arrayAsString(xmp));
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
