import { PDFStream } from '@cantoo/pdf-lib';

import type { PdfSummary } from '../../../src/core/entities/Document';
import type { ImageQuality } from '../../../src/core/images/compressionLevels';
import type { CompressionSizes } from '../../../src/core/operations/compressDocument';
import { FileResultCache } from '../../pdf/FileResultCache';
import { loadPdf } from '../../pdf/loadPdf';
import { serializePdf, summarizePdf } from '../../pdf/savePdf';
import type { OperationContext } from '../../runtime/OperationContext';
import { deflateStream } from './deflateStream';
import { mergeDuplicateStreams } from './mergeDuplicateStreams';
import { recompressImages } from './recompressImages';

interface Compression {
  sizes: CompressionSizes;
  /** Undefined when the result is not smaller than the input. */
  output: { bytes: Uint8Array<ArrayBuffer>; pdfSummary: PdfSummary } | undefined;
}

// The preview has done all the work by the time that the user runs the tool.
const compressionCache = new FileResultCache<Compression>();

/** Compresses the request's input file. */
export function compressPdf(
  imageQuality: ImageQuality,
  context: OperationContext,
): Promise<Compression> {
  const file = context.getInputFile();
  return compressionCache.getOrCompute(file, imageQuality, async () => {
    const pdf = await loadPdf(file, 'modify');
    // Merging comes first, so that each distinct image is decoded once.
    const streams = mergeDuplicateStreams(pdf.document);
    await recompressImages(streams, imageQuality, context);
    const pdfContext = pdf.document.context;
    for (const [ref] of streams) {
      pdfContext.assign(ref, deflateStream(pdfContext.lookup(ref, PDFStream)));
    }
    const bytes = await serializePdf(pdf);
    return {
      sizes: {
        originalSizeBytes: file.sizeBytes,
        compressedSizeBytes: Math.min(bytes.length, file.sizeBytes),
      },
      output: bytes.length < file.sizeBytes ? { bytes, pdfSummary: summarizePdf(pdf) } : undefined,
    };
  });
}
