import { decodePDFRawStream, PDFDocument, PDFName, PDFRawStream } from '@cantoo/pdf-lib';

import type { TestFile } from '../engine/EngineHarness';

/**
 * Returns every object of a file as text, with streams and hexadecimal strings decoded. It uses
 * pdf-lib's parser, which the engine does not, and which also finds unreferenced objects.
 */
export async function dumpObjects({ bytes }: TestFile): Promise<string> {
  const { context } = await PDFDocument.load(bytes, { updateMetadata: false });
  const texts = context.enumerateIndirectObjects().map(([, object]) => {
    if (!(object instanceof PDFRawStream)) {
      return object.toString();
    }
    const isDeflated = object.dict.get(PDFName.of('Filter')) === PDFName.FlateDecode;
    const data = isDeflated ? decodePDFRawStream(object).decode() : object.contents;
    return object.dict.toString() + Buffer.from(data).toString('latin1');
  });
  return texts
    .join('\n')
    .replace(/<([\da-f]+)>/gi, (_match, digits) => Buffer.from(digits, 'hex').toString('latin1'));
}
