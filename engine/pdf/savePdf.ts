import { PDFName, PDFStream, type PDFContext, type PDFDict } from '@cantoo/pdf-lib';
import { sumBy } from 'es-toolkit';

import type { PdfSummary } from '../../src/core/entities/Document';
import type { OperationContext } from '../runtime/OperationContext';
import type { EditablePdf } from './EditablePdf';
import { lookupDict, lookupDicts, lookupValue } from './lookups';
import { ByteWriter } from './syntax/ByteWriter';
import type { ChunkConsumer } from './syntax/ChunkWriter';
import { FileWriter } from './syntax/FileWriter';
import { readXmp } from './xmpEdits';

const FIRST_VERSION_WITH_OBJECT_STREAMS = 1.5;
const ESTIMATED_SYNTAX_BYTES_PER_OBJECT = 512;
const PDF_A_1_PATTERN = /pdfaid:part(>\s*|\s*=\s*["'])1/;

/**
 * Adds the document to the operation's output files, with one revision that holds only reachable
 * objects, encrypted with `pdf.encryption`. It updates no field appearance. The document stays
 * usable.
 */
export async function savePdf(
  pdf: EditablePdf,
  fileName: string,
  context: OperationContext,
): Promise<void> {
  let isFileCreated = false;
  await writePdf(pdf, async (chunk) => {
    await (isFileCreated
      ? context.appendToLastFile(chunk)
      : context.writeFile(fileName, chunk, summarizePdf(pdf)));
    isFileCreated = true;
  });
}

/** Returns the file that `savePdf` would write. */
export async function serializePdf(pdf: EditablePdf): Promise<Uint8Array<ArrayBuffer>> {
  const file = new ByteWriter(estimateFileSize(pdf.document.context));
  await writePdf(pdf, (chunk) => file.writeBytes(chunk));
  return file.takeBytes();
}

export function summarizePdf({ document, encryption }: EditablePdf): PdfSummary {
  return {
    pageCount: document.catalog.Pages().Count().asNumber(),
    encrypted: encryption?.needsPassword ?? false,
    hasDigitalSignature: hasSignedField(document.catalog),
  };
}

async function writePdf(
  { document, encryption }: EditablePdf,
  consumeChunk: ChunkConsumer,
): Promise<void> {
  await document.flush();
  removeUsageRights(document.catalog);
  const writer = new FileWriter(document.context, encryption, consumeChunk);
  await writer.writeFile(allowsObjectStreams(document.catalog));
}

/** Errs on the high side: untouched capacity takes no physical memory, but growing copies. */
function estimateFileSize(context: PDFContext): number {
  return sumBy(
    context.enumerateIndirectObjects(),
    ([, object]) =>
      ESTIMATED_SYNTAX_BYTES_PER_OBJECT +
      (object instanceof PDFStream ? object.getContentsSize() : 0),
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
