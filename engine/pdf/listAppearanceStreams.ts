import { PDFDict, PDFStream } from '@cantoo/pdf-lib';

import { lookupDict, lookupDicts, lookupValues } from './lookups';

/** Returns the appearances of a page's annotations, in all of their states. */
export function listAppearanceStreams(pageNode: PDFDict): PDFStream[] {
  return lookupDicts(pageNode, 'Annots')
    .flatMap((annotation) => lookupValues(lookupDict(annotation, 'AP')))
    .flatMap((appearance) =>
      appearance instanceof PDFDict ? lookupValues(appearance) : [appearance],
    )
    .filter((appearance) => appearance instanceof PDFStream);
}
