import {
  PDFArray,
  PDFCatalog,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFPageLeaf,
  PDFPageTree,
  PDFRef,
  type PDFContext,
  type PDFObject,
} from '@cantoo/pdf-lib';

import type { InputFile } from '../runtime/OperationContext';
import { assertPageCountWithinLimit } from './fileChecks';
import { DEFAULT_MEDIA_BOX, lookupRect } from './getPageGeometry';
import { lookupArray, lookupDict, lookupName, lookupNumber } from './lookups';

const INHERITABLE_KEYS = PDFPageLeaf.InheritableEntries.map((key) => PDFName.of(key));
const PAGE_ENTRY_TYPES = [
  [PDFName.Annots, PDFArray],
  [PDFName.CropBox, PDFArray],
  [PDFName.Rotate, PDFNumber],
] as const;

interface TreeNode {
  /** The node as its parent lists it. */
  kid: PDFObject | undefined;
  inheritedEntries: Map<PDFName, PDFObject>;
}

export interface PageTreeReport {
  pageCount: number;
  /** How many of the pages are listed but absent from the file. */
  missingPageCount: number;
}

/**
 * Replaces the page tree with a flat one whose pages hold their inherited attributes, and repairs
 * what would make pdf-lib throw. A missing page becomes blank, so that indexes match PDFium's.
 * Throws `tooManyPages` before it builds any page.
 */
export function normalizePageTree(context: PDFContext, file: InputFile): PageTreeReport {
  const catalog = installCatalog(context);
  if (!catalog) {
    return { pageCount: 0, missingPageCount: 0 };
  }
  const declaredCount = lookupNumber(lookupDict(catalog, 'Pages'), 'Count') ?? 0;
  const isPresent = ({ kid }: TreeNode): boolean => context.lookup(kid) instanceof PDFDict;
  const leaves = detachLeaves(catalog).filter(
    (leaf, index) => index < declaredCount || isPresent(leaf),
  );
  assertPageCountWithinLimit(file, leaves.length);
  const missingPageCount = leaves.filter((leaf) => !isPresent(leaf)).length;

  const tree = PDFPageTree.withContext(context);
  const treeRef = context.register(tree);
  for (const { kid, inheritedEntries } of leaves) {
    const node = context.lookup(kid);
    const entries = node instanceof PDFDict ? node.asMap() : new Map<PDFName, PDFObject>();
    const page = PDFPageLeaf.fromMapWithContext(entries, context);
    page.setParent(treeRef);
    repairPage(page, inheritedEntries);
    // A node that is already a PDFPageLeaf is listed twice, and needs an object of its own.
    const ref = kid instanceof PDFRef && !(node instanceof PDFPageLeaf) ? kid : context.nextRef();
    context.assign(ref, page);
    tree.Kids().push(ref);
  }
  tree.set(PDFName.of('Count'), PDFNumber.of(leaves.length));
  catalog.set(PDFName.of('Pages'), treeRef);
  // A page tree that lists the catalog as one of its nodes has replaced or deleted that object.
  if (context.lookup(context.trailerInfo.Root) !== catalog) {
    context.trailerInfo.Root = context.register(catalog);
  }
  return { pageCount: leaves.length, missingPageCount };
}

function installCatalog(context: PDFContext): PDFCatalog | undefined {
  const hasPages = (value: PDFObject | undefined): value is PDFDict =>
    value instanceof PDFDict && lookupDict(value, 'Pages') !== undefined;
  let root = context.trailerInfo.Root;
  if (!hasPages(context.lookup(root))) {
    root = context
      .enumerateIndirectObjects()
      .findLast(([, value]) => hasPages(value) && lookupName(value, 'Type') === 'Catalog')?.[0];
  }
  const dict = context.lookup(root);
  if (!hasPages(dict)) {
    return undefined;
  }
  const catalog = PDFCatalog.fromMapWithContext(dict.asMap(), context);
  catalog.set(PDFName.Type, PDFName.of('Catalog'));
  const ref = root instanceof PDFRef ? root : context.nextRef();
  context.assign(ref, catalog);
  context.trailerInfo.Root = ref;
  return catalog;
}

/** Returns the leaves in page order, and deletes the inner nodes. */
function detachLeaves(catalog: PDFCatalog): TreeNode[] {
  const { context } = catalog;
  const leaves: TreeNode[] = [];
  const innerNodes = new Set<PDFObject | undefined>();
  const stack: TreeNode[] = [
    { kid: catalog.get(PDFName.of('Pages')), inheritedEntries: new Map() },
  ];
  for (let item = stack.pop(); item; item = stack.pop()) {
    const node = context.lookup(item.kid);
    if (!isInnerNode(node)) {
      leaves.push(item);
    } else if (!innerNodes.has(item.kid)) {
      innerNodes.add(item.kid);
      const inheritedEntries = new Map(item.inheritedEntries);
      for (const key of INHERITABLE_KEYS) {
        const value = node.get(key);
        if (value) {
          // A direct resource dictionary would be written once per page.
          inheritedEntries.set(key, value instanceof PDFDict ? context.register(value) : value);
        }
      }
      for (const kid of lookupArray(node, 'Kids')?.asArray().reverse() ?? []) {
        stack.push({ kid, inheritedEntries });
      }
    }
  }
  for (const kid of innerNodes) {
    if (kid instanceof PDFRef) {
      context.delete(kid);
    }
  }
  return leaves;
}

function isInnerNode(node: PDFObject | undefined): node is PDFDict {
  if (!(node instanceof PDFDict)) {
    return false;
  }
  const isEmptyBranch = lookupName(node, 'Type') === 'Pages' && !node.has(PDFName.Contents);
  return lookupArray(node, 'Kids') !== undefined || isEmptyBranch;
}

function repairPage(page: PDFPageLeaf, inheritedEntries: Map<PDFName, PDFObject>): void {
  const { context } = page;
  page.set(PDFName.Type, PDFName.Page);
  for (const [key, value] of inheritedEntries) {
    if (!page.lookup(key)) {
      page.set(key, value);
    }
  }
  for (const [key, type] of PAGE_ENTRY_TYPES) {
    if (!(page.lookup(key) instanceof type)) {
      page.delete(key);
    }
  }
  if (!lookupRect(page, 'MediaBox')) {
    page.set(
      PDFName.MediaBox,
      context.obj([0, 0, DEFAULT_MEDIA_BOX.width, DEFAULT_MEDIA_BOX.height]),
    );
  }
  if (!lookupDict(page, 'Resources')) {
    page.set(PDFName.Resources, context.obj({}));
  }
  // Pages can share these arrays, and an addition to one page must not show on the others.
  for (const key of [PDFName.Contents, PDFName.Annots]) {
    const value = page.lookup(key);
    if (value instanceof PDFArray) {
      page.set(key, value.clone());
    }
  }
}
