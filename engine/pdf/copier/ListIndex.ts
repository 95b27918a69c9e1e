import { PDFArray, PDFDict, type PDFContext, type PDFObject } from '@cantoo/pdf-lib';

import { lookupArray } from '../lookups';
import { appendToGroup } from './PageAnchoredTree';

/**
 * Finds the items of document-wide lists, such as the order of layers, that hold given objects.
 * Scanning a list for each part would make splitting quadratic.
 */
export class ListIndex {
  private readonly indexesByList = new Map<PDFArray, Map<PDFObject | undefined, number[]>>();

  /** Returns the unresolved items of the array at `key` that are or hold one of `objects`. */
  selectItems(dict: PDFDict | undefined, key: string, objects: PDFObject[]): PDFObject[] {
    const list = lookupArray(dict, key);
    if (!dict || !list) {
      return [];
    }
    const indexesByObject = this.indexesByList.get(list) ?? indexList(list, dict.context);
    this.indexesByList.set(list, indexesByObject);
    const indexes = new Set(objects.flatMap((object) => indexesByObject.get(object) ?? []));
    return [...indexes].sort((first, second) => first - second).map((index) => list.get(index));
  }
}

function indexList(list: PDFArray, context: PDFContext): Map<PDFObject | undefined, number[]> {
  const indexesByObject = new Map<PDFObject | undefined, number[]>();
  for (let index = 0; index < list.size(); index += 1) {
    const objects = new Set([list.lookup(index)]);
    for (const object of objects) {
      appendToGroup(indexesByObject, object, index);
      // Layers are grouped in nested arrays, and in the /OCGs of usage application dictionaries.
      const group = object instanceof PDFDict ? lookupArray(object, 'OCGs') : object;
      if (group instanceof PDFArray) {
        group.asArray().forEach((item) => objects.add(context.lookup(item)));
      }
    }
  }
  return indexesByObject;
}
