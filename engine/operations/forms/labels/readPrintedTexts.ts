import type { PDFDict, PDFDocument } from '@cantoo/pdf-lib';
import { groupBy } from 'es-toolkit';

import type { FieldLocation } from '../../../../src/core/entities/FormField';
import { humanizeFieldName } from '../../../../src/core/forms/fieldNames';
import { getPageGeometry } from '../../../pdf/getPageGeometry';
import { openWithPdfium } from '../../../pdf/pdfium/openWithPdfium';
import { readPageWords } from '../../../pdf/pdfium/readPageWords';
import type { OperationContext } from '../../../runtime/OperationContext';
import { isToggle, type Field } from '../Field';
import { findPrintedTexts, type PrintedText } from './findPrintedTexts';

/** Returns the text that is printed around each visible widget. */
export async function readPrintedTexts(
  document: PDFDocument,
  fields: Field[],
  locations: Map<PDFDict, FieldLocation>,
  context: OperationContext,
): Promise<Map<PDFDict, PrintedText>> {
  const targets = fields.flatMap((field) => {
    const traits = {
      isToggle: isToggle(field),
      hasReadableName: humanizeFieldName(field.name) !== '',
    };
    return field.widgets.flatMap((widget) => {
      const location = locations.get(widget);
      return location ? { ...location, ...traits, widget } : [];
    });
  });
  const printedTexts = new Map<PDFDict, PrintedText>();
  for (const pageTargets of Object.values(groupBy(targets, ({ pageIndex }) => pageIndex))) {
    const [{ pageIndex }] = pageTargets;
    const { userUnit } = getPageGeometry(document.getPage(pageIndex));
    const pdfiumDocument = await openWithPdfium(context.getInputFile(), context);
    const words = pdfiumDocument.withPage(pageIndex, (page) => readPageWords(page, userUnit)) ?? [];
    for (const [index, printedText] of findPrintedTexts(words, pageTargets).entries()) {
      printedTexts.set(pageTargets[index].widget, printedText);
    }
  }
  return printedTexts;
}
