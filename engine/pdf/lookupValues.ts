import type { PDFDict, PDFObject } from '@cantoo/pdf-lib';

/** Returns the resolved value of every entry. */
export function lookupValues(dict: PDFDict | undefined): (PDFObject | undefined)[] {
  return dict?.keys().map((key) => dict.lookup(key)) ?? [];
}
