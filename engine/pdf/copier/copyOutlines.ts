import { PDFName, PDFNumber, type PDFDict, type PDFRef } from '@cantoo/pdf-lib';

import { lookupNumber } from '../lookups';
import type { EntryOverrides, ObjectCopier } from './ObjectCopier';
import type { TreeNode } from './PageAnchoredTree';

interface OutlineParent {
  ref: PDFRef;
  children: OutlineItem[];
  /** How many descendants show while it is open. */
  visibleCount: number;
}

interface OutlineItem extends OutlineParent {
  copier: ObjectCopier;
  dict: PDFDict;
  parent: OutlineParent;
  siblingIndex: number;
}

/** Joins the sources' bookmarks. One that leads to an unselected page yields to its children. */
export function copyOutlines(catalog: PDFDict, copiers: ObjectCopier[]): void {
  const { context } = catalog;
  const root: OutlineParent = { ref: context.nextRef(), children: [], visibleCount: 0 };
  const items = copiers.flatMap((copier) => selectItems(copier, root));
  if (items.length === 0) {
    return;
  }
  // In reverse depth-first order, every item is counted before its parent.
  for (const item of items.reverse()) {
    const { copier, dict, parent, siblingIndex, visibleCount } = item;
    const isOpen = (lookupNumber(dict, 'Count') ?? 0) > 0;
    parent.visibleCount += 1 + (isOpen ? visibleCount : 0);
    copier.scheduleCopy(dict, {
      Parent: parent.ref,
      Prev: parent.children[siblingIndex - 1]?.ref,
      Next: parent.children[siblingIndex + 1]?.ref,
      ...getChildLinks(item, isOpen),
    });
  }
  context.assign(root.ref, context.obj({ Type: 'Outlines', ...getChildLinks(root, true) }));
  catalog.set(PDFName.of('Outlines'), root.ref);
}

function selectItems(copier: ObjectCopier, root: OutlineParent): OutlineItem[] {
  const items: OutlineItem[] = [];
  const parentsByNode = new Map<TreeNode<PDFDict> | undefined, OutlineParent>();
  for (const node of copier.selectNodes(copier.source.outline)) {
    const parent = parentsByNode.get(node.parent) ?? root;
    if (node.pageIndex !== undefined && !copier.pageIndexes.has(node.pageIndex)) {
      parentsByNode.set(node, parent);
      continue;
    }
    const item: OutlineItem = {
      ref: copier.reserveRef(node.value),
      children: [],
      visibleCount: 0,
      copier,
      dict: node.value,
      parent,
      siblingIndex: parent.children.length,
    };
    parent.children.push(item);
    parentsByNode.set(node, item);
    items.push(item);
  }
  return items;
}

function getChildLinks({ children, visibleCount }: OutlineParent, isOpen: boolean): EntryOverrides {
  const count = isOpen ? visibleCount : -visibleCount;
  return {
    First: children.at(0)?.ref,
    Last: children.at(-1)?.ref,
    Count: children.length > 0 ? PDFNumber.of(count) : undefined,
  };
}
