import { arrayAsString, PDFName, type PDFDict } from '@cantoo/pdf-lib';

import { decodeStreamIfIntact } from './decodeStream';
import { lookupStream } from './lookups';

const CONFORMANCE_PROPERTIES = ['pdfaid:part', 'pdfaid:conformance', 'pdfaid:amd', 'pdfaid:rev'];
const THUMBNAIL_PROPERTIES = ['xmp:Thumbnails', 'xap:Thumbnails', 'xmp:PageInfo'];

/** Returns the document's XMP packet with one character per byte, or "" if it has none. */
export function readXmp(catalog: PDFDict): string {
  const stream = lookupStream(catalog, 'Metadata');
  const bytes = stream && decodeStreamIfIntact(stream);
  return bytes ? arrayAsString(bytes) : '';
}

/** For a document that is no longer PDF/A, because it is encrypted or has pages of another file. */
export function removeConformanceClaims(catalog: PDFDict): void {
  removeProperties(catalog, CONFORMANCE_PROPERTIES);
}

/** InDesign and Illustrator store pictures of the first pages, which may have been deleted. */
export function removePageThumbnails(catalog: PDFDict): void {
  removeProperties(catalog, THUMBNAIL_PROPERTIES);
}

/** A property is written as an element or as an attribute. */
function removeProperties(catalog: PDFDict, propertyNames: string[]): void {
  const originalXmp = readXmp(catalog);
  let xmp = originalXmp;
  for (const name of propertyNames) {
    const start = xmp.indexOf(`<${name}`);
    const endTag = `</${name}>`;
    const end = xmp.indexOf(endTag, start);
    if (start !== -1 && end !== -1) {
      xmp = xmp.slice(0, start) + xmp.slice(end + endTag.length);
    }
    xmp = xmp.replace(new RegExp(`\\s${name}\\s*=\\s*["']\\w*["']`), '');
  }
  if (xmp !== originalXmp) {
    const stream = catalog.context.stream(xmp, { Type: 'Metadata', Subtype: 'XML' });
    catalog.set(PDFName.of('Metadata'), catalog.context.register(stream));
  }
}
