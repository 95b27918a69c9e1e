import { PDFName, PDFNumber, PDFRawStream, PDFStream, type PDFContext } from '@cantoo/pdf-lib';

import { hasErrorCode } from '../../../src/core/AppError';
import type { PdfProblem } from '../../../src/core/operations/diagnoseDocument';
import { splitJpeg } from '../../image/jpeg/jpegSegments';
import { decodeStream } from '../../pdf/decodeStream';
import { describeImage } from '../../pdf/images/describeImage';
import type { ParsedPdf } from '../../pdf/syntax/parsePdf';
import { Scanner } from '../../pdf/syntax/Scanner';
import type { FileStructure } from './checkFileStructure';
import { createProblem } from './createProblem';

/** Checks the length of every stream, and that its filters decode it. */
export function checkStreams(
  { bytes, objects }: FileStructure,
  { context, encryption }: ParsedPdf,
  reportProgress: (fraction: number) => void,
): PdfProblem[] {
  const problems: PdfProblem[] = [];
  for (const [index, { ref, value }] of objects.entries()) {
    if (!(value instanceof PDFStream)) {
      continue;
    }
    const offset = value.getContents().byteOffset - bytes.byteOffset;
    const location = { objectNumber: ref.objectNumber, offset };
    if (!hasCorrectLength(value, bytes.subarray(offset), context)) {
      problems.push(createProblem('wrongStreamLength', location));
    }
    const clearStream = encryption ? context.lookup(ref) : value;
    const kind =
      clearStream instanceof PDFStream ? findDecodingProblem(clearStream, context) : undefined;
    if (kind) {
      problems.push(createProblem(kind, location));
    }
    reportProgress(index / objects.length);
  }
  return problems;
}

function hasCorrectLength(
  stream: PDFStream,
  remainingBytes: Uint8Array,
  context: PDFContext,
): boolean {
  const length = context.lookup(stream.dict.get(PDFName.Length));
  if (!(length instanceof PDFNumber)) {
    return false;
  }
  const scanner = new Scanner(remainingBytes);
  scanner.setRange(length.asNumber());
  return scanner.skipKeyword('endstream');
}

function findDecodingProblem(
  source: PDFStream,
  context: PDFContext,
): PdfProblem['kind'] | undefined {
  // Indirect filters and parameters resolve only in the context that holds the file's objects.
  const stream = PDFRawStream.of(source.dict.clone(context), source.getContents());
  try {
    let problem: PdfProblem['kind'] | undefined;
    const bytes = decodeStream(stream, () => {
      problem = 'truncatedStream';
    });
    if (describeImage(stream).codec === 'jpeg' && !splitJpeg(bytes)) {
      return 'undecodableStream';
    }
    return problem;
  } catch (error) {
    if (!hasErrorCode(error, 'damagedPdf', 'streamTooLarge')) {
      throw error;
    }
    return error.code === 'damagedPdf' ? 'undecodableStream' : 'oversizedStream';
  }
}
