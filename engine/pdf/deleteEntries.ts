import { PDFName, type PDFDict, type PDFObject } from '@cantoo/pdf-lib';

import { decodeName, lookupArray } from './lookups';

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

/** Deletes every entry but those of `keys`, and returns how many it deleted. */
export function keepEntries(dict: PDFDict, keys: string[]): number {
  return dict.keys().filter((key) => !keys.includes(decodeName(key)) && dict.delete(key)).length;
}
