import { PDFBool, type PDFDict, type PDFDocument } from '@cantoo/pdf-lib';

import { deleteEntries } from './deleteEntries';
import { lookupDict, lookupValue } from './lookups';

export function lookupForm(document: PDFDocument): PDFDict | undefined {
  return lookupDict(document.catalog, 'AcroForm');
}

/** Whether the file leaves it to the reader to draw every field. */
export function needsAppearances(document: PDFDocument): boolean {
  return lookupValue(lookupForm(document), 'NeedAppearances') === PDFBool.True;
}

/** Makes readers show the stored appearances, which then have to be up to date. */
export function deleteNeedAppearances(document: PDFDocument): void {
  deleteEntries(lookupForm(document), ['NeedAppearances']);
}

export function hasXfa(document: PDFDocument): boolean {
  return lookupValue(lookupForm(document), 'XFA') !== undefined;
}

export function deleteXfa(document: PDFDocument): void {
  deleteEntries(lookupForm(document), ['XFA']);
  deleteEntries(document.catalog, ['NeedsRendering']);
}
