import type { PDFDict, PDFDocument, PDFPage } from '@cantoo/pdf-lib';

import { getOverlap } from '../../../src/core/geometry/rectOverlap';
import type { Rect } from '../../../src/core/geometry/shapes';
import { needsAppearances } from '../../pdf/acroForm';
import { lookupAppearance } from '../../pdf/annotations/annotationLookups';
import { lookupRect } from '../../pdf/getPageGeometry';
import { lookupDicts } from '../../pdf/lookups';
import { FontEmbedder } from '../../pdf/text/FontEmbedder';
import type { OperationContext } from '../../runtime/OperationContext';
import { writeTextAppearances } from '../forms/appearance/writeTextAppearances';
import { isToggle, takesValue } from '../forms/Field';
import { readFields } from '../forms/readFields';

/**
 * Draws the fields that an edge cuts where the file leaves that to the reader. Only an appearance
 * tells whether the value is inside.
 */
export async function drawCutFields(
  document: PDFDocument,
  boxesByPage: Map<PDFPage, Rect>,
  context: OperationContext,
): Promise<void> {
  const areAllStale = needsAppearances(document);
  const undrawnAnnotations = new Set<PDFDict>();
  for (const [{ node }, box] of boxesByPage) {
    for (const annotation of lookupDicts(node, 'Annots')) {
      const isCut = getOverlap(lookupRect(annotation, 'Rect') ?? box, box) === 'crossing';
      if (isCut && (areAllStale || !lookupAppearance(annotation))) {
        undrawnAnnotations.add(annotation);
      }
    }
  }
  const fonts = new FontEmbedder(document, context);
  for (const field of readFields(document).filter(takesValue)) {
    if (!isToggle(field) && field.widgets.some((widget) => undrawnAnnotations.has(widget))) {
      await writeTextAppearances(field, fonts);
    }
  }
  // The new fonts get their dictionaries, and so their widths, only now.
  await document.flush();
}
