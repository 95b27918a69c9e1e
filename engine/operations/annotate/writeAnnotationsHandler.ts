import { PDFHexString, PDFString, type PDFDict, type PDFPage } from '@cantoo/pdf-lib';
import { sortBy } from 'es-toolkit';

import { getTextContent } from '../../../src/core/annotations/textContent';
import { isStroke, type Annotation } from '../../../src/core/entities/Annotation';
import { writeAnnotations } from '../../../src/core/operations/writeAnnotations';
import { assertPageIndex } from '../../../src/core/pages/pageRanges';
import { ANNOTATION_FLAGS } from '../../pdf/annotations/annotationFlags';
import { lookupOwnKind } from '../../pdf/annotations/annotationLookups';
import { createSignatureEntries, createTextEntries } from '../../pdf/annotations/createBoxEntries';
import { createStrokeEntries } from '../../pdf/annotations/createStrokeEntries';
import {
  createTextForm,
  findFontSource,
  findSavedTextForm,
} from '../../pdf/annotations/createTextForm';
import {
  deleteAnnotations,
  listAnnotationEntries,
  setAnnotationEntries,
  type AnnotationEntry,
} from '../../pdf/annotations/pageAnnotations';
import { readOwnAnnotations, type OwnAnnotation } from '../../pdf/annotations/readOwnAnnotations';
import { deleteEntries } from '../../pdf/deleteEntries';
import { getPageGeometry } from '../../pdf/getPageGeometry';
import { loadPdf } from '../../pdf/loadPdf';
import { savePdf } from '../../pdf/savePdf';
import { FontEmbedder } from '../../pdf/text/FontEmbedder';
import { implementOperation } from '../../runtime/implementOperation';
import type { OperationContext } from '../../runtime/OperationContext';

// The order in which the editors draw, above the annotations of other programs.
const LAYER_INDEX_BY_KIND = new Map<string | undefined, number>([
  ['highlight', 1],
  ['ink', 2],
  ['text', 3],
  ['signature', 3],
]);

interface WriteContext {
  operationContext: OperationContext;
  fonts: FontEmbedder;
  savedAnnotations: Map<string, OwnAnnotation>;
}

export const writeAnnotationsHandler = implementOperation(
  writeAnnotations,
  async ({ annotations, removedIds }, operationContext) => {
    const file = operationContext.getInputFile();
    const pdf = await loadPdf(file, 'annotate');
    const pages = pdf.document.getPages();
    const savedAnnotations = readOwnAnnotations(pdf.document);
    const fonts = new FontEmbedder(pdf.document, operationContext);

    const relocatedIds = annotations
      .filter(({ id, pageIndex }) => savedAnnotations.get(id)?.annotation.pageIndex !== pageIndex)
      .map(({ id }) => id);
    for (const id of [...removedIds, ...relocatedIds]) {
      const saved = savedAnnotations.get(id);
      if (saved) {
        deleteAnnotations(pages[saved.annotation.pageIndex], new Set([saved.dict]));
        savedAnnotations.delete(id);
      }
    }

    const context = { operationContext, fonts, savedAnnotations };
    for (const pageIndex of new Set(annotations.map((annotation) => annotation.pageIndex))) {
      assertPageIndex(pageIndex, pages.length);
      const pageAnnotations = annotations.filter(
        (annotation) => annotation.pageIndex === pageIndex,
      );
      await writePageAnnotations(pages[pageIndex], pageAnnotations, context);
    }
    await savePdf(pdf, file.name, operationContext);
    return {};
  },
);

async function writePageAnnotations(
  page: PDFPage,
  annotations: Annotation[],
  context: WriteContext,
): Promise<void> {
  const pdfContext = page.node.context;
  const entries = listAnnotationEntries(page);
  for (const annotation of annotations) {
    const saved = context.savedAnnotations.get(annotation.id);
    // Updating the saved dictionary keeps what other programs attached to it, such as replies.
    const dict = saved?.dict ?? pdfContext.obj({ Type: 'Annot' });
    // Readers prefer the rich text of /RC, which holds the earlier text, to /Contents.
    if (annotation.kind === 'text') {
      deleteEntries(dict, ['RC']);
    }
    const commonEntries = pdfContext.obj({
      NM: PDFHexString.fromText(annotation.id),
      F: ANNOTATION_FLAGS.print,
      M: PDFString.fromDate(new Date()),
      P: page.ref,
    });
    const kindEntries = await createKindEntries(page, annotation, context);
    for (const [key, value] of [...commonEntries.entries(), ...kindEntries.entries()]) {
      dict.set(key, value);
    }
    if (!saved) {
      entries.push({ item: pdfContext.register(dict), dict });
    }
  }
  setAnnotationEntries(page, sortBy(entries, [getLayerIndex]));
}

async function createKindEntries(
  page: PDFPage,
  annotation: Annotation,
  { operationContext, fonts, savedAnnotations }: WriteContext,
): Promise<PDFDict> {
  const pdfContext = page.node.context;
  const geometry = getPageGeometry(page);
  if (isStroke(annotation)) {
    return createStrokeEntries(pdfContext, annotation, geometry);
  }
  if (annotation.kind === 'signature') {
    return createSignatureEntries(pdfContext, annotation, geometry);
  }
  const content = getTextContent(annotation);
  let form = findSavedTextForm(savedAnnotations.get(annotation.id), content);
  if (!form) {
    const fontSource = await findFontSource(content.fontId, operationContext);
    const typeface = await fonts.loadTypeface(content.text, fontSource);
    form = await createTextForm(pdfContext, typeface, content);
  }
  return createTextEntries(pdfContext, annotation, form, geometry);
}

function getLayerIndex({ dict }: AnnotationEntry): number {
  return LAYER_INDEX_BY_KIND.get(lookupOwnKind(dict)) ?? 0;
}
