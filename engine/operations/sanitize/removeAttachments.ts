import { PDFName, type PDFDict } from '@cantoo/pdf-lib';

import { deleteEntries } from '../../pdf/deleteEntries';
import { lookupDict, lookupDicts, lookupName, lookupText } from '../../pdf/lookups';
import { convertToStamp, removeAnnotations } from '../../pdf/removal/removeAnnotations';
import type { SanitizeJob } from './SanitizeJob';

const ICON_SUBTYPES = ['FileAttachment', 'Sound'];
/** These show a poster, which is part of the page. */
const MEDIA_SUBTYPES = ['Movie', 'Screen', 'RichMedia', '3D'];
const EMBEDDED_FILE_KEY = PDFName.of('EF');
/** A sound and a 3D model are streams without a file specification. */
const MEDIA_KEYS = ['Sound', '3DD'].map((key) => PDFName.of(key));
const REFERENCE_KEYS = ['AF', 'RF'].map((key) => PDFName.of(key));

/** Removes embedded files and media, whatever refers to them. */
export function removeAttachments({ document, dicts, log, addFinding }: SanitizeJob): void {
  for (const dict of dicts) {
    if (dict.delete(EMBEDDED_FILE_KEY)) {
      addFinding('attachment', lookupText(dict, 'UF') ?? lookupText(dict, 'F'));
    }
    if (MEDIA_KEYS.some((key) => dict.delete(key))) {
      addFinding('attachment');
    }
    REFERENCE_KEYS.forEach((key) => dict.delete(key));
  }

  const { catalog } = document;
  deleteEntries(lookupDict(catalog, 'Names'), ['EmbeddedFiles', 'Renditions']);
  deleteEntries(catalog, ['Collection']);
  if (lookupName(catalog, 'PageMode') === 'UseAttachments') {
    deleteEntries(catalog, ['PageMode']);
  }
  for (const page of document.getPages()) {
    for (const annotation of lookupDicts(page.node, 'Annots')) {
      if (hasSubtype(annotation, MEDIA_SUBTYPES) && lookupDict(annotation, 'AP')) {
        convertToStamp(annotation, log);
      }
    }
    const subtypes = [...ICON_SUBTYPES, ...MEDIA_SUBTYPES];
    removeAnnotations(page, (annotation) => hasSubtype(annotation, subtypes), log);
  }
}

function hasSubtype(annotation: PDFDict, subtypes: string[]): boolean {
  return subtypes.includes(lookupName(annotation, 'Subtype') ?? '');
}
