import type { PDFDict } from '@cantoo/pdf-lib';

import { deleteEntries } from '../../pdf/deleteEntries';
import { lookupDict, lookupDicts, lookupName, lookupText } from '../../pdf/lookups';
import { convertToStamp, removeAnnotations } from '../../pdf/removal/removeAnnotations';
import { drawLinkBorder } from './drawLinkBorder';
import { EXTERNAL_LINK_TYPES, filterActions } from './filterActions';
import type { SanitizeJob } from './SanitizeJob';

/** Removes link annotations, and the addresses behind bookmarks and buttons. */
export function removeLinks(job: SanitizeJob): void {
  const { document, dicts, log, addFinding } = job;
  deleteEntries(document.catalog, ['URI']);
  const dictsWithAddress = new Set<PDFDict>();
  for (const dict of dicts) {
    for (const action of filterActions(dict, (type) => !EXTERNAL_LINK_TYPES.has(type))) {
      addFinding('link', lookupText(action, 'URI'));
      dictsWithAddress.add(dict);
    }
  }
  for (const page of document.getPages()) {
    for (const link of lookupDicts(page.node, 'Annots').filter(isLink)) {
      if (!dictsWithAddress.has(link)) {
        addFinding('link');
      }
      if (!lookupDict(link, 'AP')) {
        drawLinkBorder(link);
      }
      // What a link shows is visible content, and stays.
      if (lookupDict(link, 'AP')) {
        convertToStamp(link, log);
      }
    }
    removeAnnotations(page, isLink, log);
  }
}

function isLink(annotation: PDFDict): boolean {
  return lookupName(annotation, 'Subtype') === 'Link';
}
