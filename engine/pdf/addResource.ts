import { PDFName, type PDFDict, type PDFRef } from '@cantoo/pdf-lib';

import { findUnusedName } from './copier/findUnusedName';
import { lookupDict } from './lookups';

export type ResourceCategory = 'ExtGState' | 'Font' | 'Pattern' | 'Properties' | 'XObject';

/** Lists `ref` in a resource dictionary, once, and returns its name with the slash. */
export function addResource(resources: PDFDict, category: ResourceCategory, ref: PDFRef): string {
  // Other resource dictionaries can share the category's dictionary.
  const entries = lookupDict(resources, category)?.clone() ?? resources.context.obj({});
  const name = findUnusedName(
    `${category}${ref.objectNumber}`,
    (candidate) => (entries.get(PDFName.of(candidate)) ?? ref) !== ref,
  );
  entries.set(PDFName.of(name), ref);
  resources.set(PDFName.of(category), entries);
  return `/${name}`;
}
