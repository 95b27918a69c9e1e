import { PDFName, type PDFDict } from '@cantoo/pdf-lib';

import { flattenDocument } from '../../../src/core/operations/flattenDocument';
import { isWidget } from '../../pdf/annotations/annotationLookups';
import { deleteAnnotations } from '../../pdf/annotations/pageAnnotations';
import { loadPdf } from '../../pdf/loadPdf';
import { lookupDict, lookupDicts, lookupNumbers } from '../../pdf/lookups';
import { appendPageContent } from '../../pdf/pageContent';
import { ResourcePruner } from '../../pdf/ResourcePruner';
import { savePdf } from '../../pdf/savePdf';
import { implementOperation } from '../../runtime/implementOperation';
import { drawStaleFields } from '../forms/appearance/drawStaleFields';
import { drawAppearance } from './drawAppearance';
import { removeFields } from './removeFields';
import { canFlatten, selectSignatures } from './selectAnnotations';

export const flattenDocumentHandler = implementOperation(
  flattenDocument,
  async ({ scope }, context) => {
    const file = context.getInputFile();
    // Placing a signature needed the permission already, and flattening it adds nothing.
    const pdf = await loadPdf(file, scope === 'all' ? 'modify' : 'read');
    const pages = pdf.document.getPages();
    const annotationsByPage = pages.map(({ node }) => lookupDicts(node, 'Annots'));
    const selections = annotationsByPage.map((annotations) =>
      scope === 'all' ? annotations.filter(canFlatten) : selectSignatures(annotations),
    );
    const flattenedCount = selections.flat().length;
    if (scope === 'signatures') {
      const bytes = await file.readBytes();
      const isSigned = annotationsByPage.flat().some((widget) => signsBytes(widget, bytes));
      if (flattenedCount === 0 || isSigned) {
        return { flattenedCount: 0 };
      }
    }

    const widgets = selections.flat().filter(isWidget);
    await drawStaleFields(pdf.document, widgets, context);
    const pruner = new ResourcePruner(pages);
    for (const [pageIndex, page] of pages.entries()) {
      const selection = selections[pageIndex];
      if (selection.length > 0) {
        // Other pages that share the resources must not carry this page's signature or values.
        const resources = pruner.pruneResources(page.node)?.clone();
        page.node.set(PDFName.Resources, resources ?? page.node.context.obj({}));
        const operators = selection.map((annotation) => drawAppearance(page, annotation));
        appendPageContent(page, operators.join(''));
        deleteAnnotations(page, new Set(selection));
      }
    }
    if (widgets.length > 0) {
      removeFields(pdf.document);
    }
    if (scope === 'all') {
      // A certification would refer to a signature field that is gone.
      pdf.document.catalog.delete(PDFName.of('Perms'));
    }
    await savePdf(pdf, file.name, context);
    return { flattenedCount };
  },
);

/** A digital signature of this very file leaves out exactly its own hexadecimal string. */
function signsBytes(widget: PDFDict, bytes: Uint8Array): boolean {
  const signature = lookupDict(widget, 'V') ?? lookupDict(lookupDict(widget, 'Parent'), 'V');
  const [, gapStart, gapEnd] = lookupNumbers(signature, 'ByteRange');
  return String.fromCharCode(bytes[gapStart], bytes[gapEnd - 1]) === '<>';
}
