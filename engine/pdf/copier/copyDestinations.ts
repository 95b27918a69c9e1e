import { PDFArray, type PDFObject } from '@cantoo/pdf-lib';

import { findUnusedName } from '../findUnusedName';
import { fromByteString, toByteString } from './keyedTrees';
import type { ObjectCopier } from './ObjectCopier';
import { isGoToAction } from './SourceDocument';

/**
 * Makes links, bookmarks and actions lead to the copies of their pages, and returns the named
 * destinations of those pages. A name that an earlier source uses is replaced.
 */
export function copyDestinations(copiers: ObjectCopier[]): Map<string, PDFObject> {
  const destinationsByName = new Map<string, PDFObject>();
  for (const [sourceIndex, copier] of copiers.entries()) {
    const { source } = copier;
    const newNames = new Map<string | undefined, PDFObject>();
    for (const name of [...copier.pageIndexes].flatMap(
      (index) => source.destinationNamesByPage[index],
    )) {
      const destination = copyExplicitDestination(copier, source.getNamedDestination(name));
      if (destination) {
        const newName = findUnusedName(
          name,
          (candidate) => destinationsByName.has(candidate),
          sourceIndex,
        );
        destinationsByName.set(newName, destination);
        newNames.set(name, fromByteString(newName));
      }
    }

    const copyDestination = (value: PDFObject | undefined): PDFObject | undefined =>
      value instanceof PDFArray
        ? copyExplicitDestination(copier, value)
        : newNames.get(toByteString(value));
    copier.setRewriter('Dest', copyDestination);
    copier.setRewriter('D', (value, dict) =>
      isGoToAction(dict) ? copyDestination(value) : copier.copyEntry(dict, 'D'),
    );
  }
  return destinationsByName;
}

/** Returns `undefined` for a destination on a page that is not copied. */
export function copyExplicitDestination(
  copier: ObjectCopier,
  destination: PDFArray | undefined,
): PDFArray | undefined {
  const pageIndex = copier.source.getDestinationPageIndex(destination);
  if (!destination || pageIndex === undefined || !copier.pageIndexes.has(pageIndex)) {
    return undefined;
  }
  const items: (PDFObject | undefined)[] = [copier.reserveRef(copier.source.pages[pageIndex].node)];
  for (let index = 1; index < destination.size(); index += 1) {
    items.push(copier.copyValue(destination.lookup(index)));
  }
  return copier.target.obj(items);
}
