import {
  PDFArray,
  PDFName,
  PDFNumber,
  type PDFDict,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib';

import { findUnusedName } from '../findUnusedName';
import { lookupDict, lookupValue } from '../lookups';
import { fromByteString, toByteString, writeNameTree } from './keyedTrees';
import type { EntryOverrides, ObjectCopier } from './ObjectCopier';
import { groupByParent } from './PageAnchoredTree';
import { isStructureElement } from './SourceDocument';

/** Joins the tags that screen readers use (ISO 32000-2, 14.7). Call it before any flush. */
export function copyStructure(catalog: PDFDict, copiers: ObjectCopier[]): void {
  const { context } = catalog;
  const rootRef = context.nextRef();
  const parentEntries = context.obj([]);
  const elementsById = new Map<string, PDFObject>();
  const kids = copiers.flatMap((copier, sourceIndex) => {
    renumberStructureParents(copier, parentEntries);
    return copyElements(copier, sourceIndex, rootRef, elementsById);
  });
  if (kids.length === 0) {
    return;
  }
  const root = context.obj({
    Type: 'StructTreeRoot',
    K: kids,
    ParentTree: context.register(context.obj({ Nums: parentEntries })),
    IDTree: elementsById.size > 0 ? writeNameTree(context, elementsById) : undefined,
    RoleMap: joinMaps(copiers, 'RoleMap'),
    ClassMap: joinMaps(copiers, 'ClassMap'),
  });
  context.assign(rootRef, root);
  catalog.set(PDFName.of('StructTreeRoot'), rootRef);
}

/** Returns the copies of the top-level elements. */
function copyElements(
  copier: ObjectCopier,
  sourceIndex: number,
  rootRef: PDFRef,
  elementsById: Map<string, PDFObject>,
): PDFObject[] {
  const nodes = copier.selectNodes(copier.source.structure);
  const kidsByParent = groupByParent(nodes);
  const copyKid = ({ value }: { value: PDFObject }): PDFObject | [] =>
    isStructureElement(value) ? copier.reserveRef(value) : (copier.copyValue(value) ?? []);

  for (const node of nodes) {
    const { value: element, parent, childCount } = node;
    if (!isStructureElement(element)) {
      continue;
    }
    const kids = kidsByParent.get(node) ?? [];
    const overrides: EntryOverrides = {
      P: parent ? copier.reserveRef(parent.value) : rootRef,
      K: kids.length > 0 ? copier.target.obj(kids.flatMap(copyKid)) : undefined,
    };
    // It would repeat the text of the children that were left out.
    if (kids.length < childCount) {
      overrides.ActualText = undefined;
    }
    const id = toByteString(lookupValue(element, 'ID'));
    if (id !== undefined) {
      const newId = findUnusedName(id, (candidate) => elementsById.has(candidate), sourceIndex);
      elementsById.set(newId, copier.reserveRef(element));
      overrides.ID = fromByteString(newId);
    }
    copier.scheduleCopy(element, overrides);
  }
  return kidsByParent.get(undefined)?.flatMap(copyKid) ?? [];
}

/** Gives each copied page, annotation and form an entry of its own in the parent tree. */
function renumberStructureParents(copier: ObjectCopier, parentEntries: PDFArray): void {
  const { source, target } = copier;
  const renumber = (key: PDFObject | undefined): PDFObject | undefined => {
    const entry =
      key instanceof PDFNumber ? source.structureParents.get(key.asNumber()) : undefined;
    const parents = source.catalog.context.lookup(entry);
    // An array is indexed by marked-content id, so a missing element has to stay as null.
    const copy =
      parents instanceof PDFArray
        ? target.register(target.obj(parents.asArray().map((parent) => copier.copyValue(parent))))
        : copier.copyValue(entry);
    if (!copy) {
      return undefined;
    }
    const newKey = PDFNumber.of(parentEntries.size() / 2);
    parentEntries.push(newKey);
    parentEntries.push(copy);
    return newKey;
  };
  copier.setRewriter('StructParent', renumber);
  copier.setRewriter('StructParents', renumber);
}

/** Where sources define the same key, the first one wins. */
function joinMaps(copiers: ObjectCopier[], mapKey: string): EntryOverrides {
  const joinedMap: EntryOverrides = {};
  for (const copier of copiers) {
    const map = lookupDict(lookupDict(copier.source.catalog, 'StructTreeRoot'), mapKey);
    for (const key of map?.keys() ?? []) {
      joinedMap[key.decodeText()] ??= copier.copyValue(map?.get(key));
    }
  }
  return joinedMap;
}
