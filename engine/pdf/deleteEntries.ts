import { PDFName, type PDFDict, type PDFObject } from '@cantoo/pdf-lib';

import { lookupArray } from './lookups';

/** Returns how many of `keys` existed. */
export function deleteEntries(dict: PDFDict | undefined, keys: string[]): number {
  return keys.filter((key) => dict?.delete(PDFName.of(key))).length;
}

/** Replaces the array at `key`, which others may share, with one that lacks the matching items. */
export function deleteItems(
  dict: PDFDict | undefined,
  key: string,
  isMatch: (resolvedItem: PDFObject | undefined) => boolean,
): void {
  const array = lookupArray(dict, key);
  if (dict && array) {
    const keptItems = array.asArray().filter((_item, index) => !isMatch(array.lookup(index)));
    dict.set(PDFName.of(key), dict.context.obj(keptItems));
  }
}
