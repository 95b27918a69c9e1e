import { range } from 'es-toolkit';

import { ANNOTATION_FLAGS } from '../annotations/annotationFlags';
import { readUtf16String } from './memory';
import type { PdfiumPage } from './PdfiumDocument';

/** Hides the annotations whose /NM is in `annotationIds` for the duration of `callback`. */
export function withAnnotationsHidden<Result>(
  { pdfium, handle }: PdfiumPage,
  annotationIds: string[],
  callback: () => Result,
): Result {
  const hiddenIds = new Set(annotationIds);
  const annotationCount = hiddenIds.size > 0 ? pdfium.FPDFPage_GetAnnotCount(handle) : 0;
  const annotations = range(annotationCount).map((index) =>
    pdfium.FPDFPage_GetAnnot(handle, index),
  );
  const flagsByAnnotation = new Map<number, number>();
  for (const annotation of annotations) {
    const id = readUtf16String(pdfium, (pointer, byteCount) =>
      pdfium.FPDFAnnot_GetStringValue(annotation, 'NM', pointer, byteCount),
    );
    if (hiddenIds.has(id)) {
      flagsByAnnotation.set(annotation, pdfium.FPDFAnnot_GetFlags(annotation));
      pdfium.FPDFAnnot_SetFlags(annotation, ANNOTATION_FLAGS.hidden);
    }
  }
  try {
    return callback();
  } finally {
    // The document stays open for later requests.
    for (const [annotation, flags] of flagsByAnnotation) {
      pdfium.FPDFAnnot_SetFlags(annotation, flags);
    }
    for (const annotation of annotations) {
      pdfium.FPDFPage_CloseAnnot(annotation);
    }
  }
}
