import { PDFName, type PDFDict, type PDFPage, type PDFRef } from '@cantoo/pdf-lib';

import { findUnusedName } from './findUnusedName';
import { lookupDict } from './lookups';

export type ResourceCategory = 'ExtGState' | 'Font' | 'Pattern' | 'Properties' | 'XObject';

/**
 * Lists `ref` in a resource dictionary, once, and returns its name with the slash. Whatever shares
 * the dictionary then lists it too, until `ResourcePruner` gives each its own.
 */
export function addResource(resources: PDFDict, category: ResourceCategory, ref: PDFRef): string {
  const entries = getOrCreateDict(resources, category);
  const name = findUnusedName(
    `${category}${ref.objectNumber}`,
    (candidate) => (entries.get(PDFName.of(candidate)) ?? ref) !== ref,
  );
  entries.set(PDFName.of(name), ref);
  return `/${name}`;
}

export function addPageResource(page: PDFPage, category: ResourceCategory, ref: PDFRef): string {
  return addResource(getOrCreateDict(page.node, 'Resources'), category, ref);
}

function getOrCreateDict(parent: PDFDict, key: string): PDFDict {
  let dict = lookupDict(parent, key);
  if (!dict) {
    dict = parent.context.obj({});
    parent.set(PDFName.of(key), dict);
  }
  return dict;
}
