import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNull,
  PDFNumber,
  PDFRawStream,
  PDFRef,
  PDFStream,
  type PDFContext,
  type PDFObject,
} from '@cantoo/pdf-lib';

import type { PageAnchoredTree, TreeNode } from './PageAnchoredTree';
import { isGoToAction, type SourceDocument } from './SourceDocument';

/**
 * How much of a source goes along with its pages. An `edited` source continues as the result and
 * keeps everything, a `merged` one brings its attachments, and an `excerpted` one only the pages.
 */
export type SourceRole = 'edited' | 'merged' | 'excerpted';

/** Values in the target's context that replace copied entries. `undefined` removes an entry. */
export type EntryOverrides = Record<string, PDFObject | undefined>;

/** Returns the copy of the resolved `value` of one entry of `dict`, or `undefined` to drop it. */
type EntryRewriter = (value: PDFObject | undefined, dict: PDFDict) => PDFObject | undefined;

interface PendingCopy {
  object: PDFObject;
  ref: PDFRef;
  overrides?: EntryOverrides;
}

/**
 * Copies the objects of some pages of `source` into `target`. It follows references up to the
 * source's boundary objects, and drops every reference to one that `reserveRef` was not called
 * for. Stream data is shared, not duplicated.
 */
export class ObjectCopier {
  readonly source: SourceDocument;
  readonly target: PDFContext;
  readonly role: SourceRole;
  /** Complete it before the first copy. */
  readonly pageIndexes = new Set<number>();
  private readonly refsBySourceObject = new Map<PDFObject, PDFRef>();
  private readonly rewritersByKey = new Map<PDFName, EntryRewriter>();
  private excludedObjects: ReadonlySet<PDFObject> = new Set();
  private readonly pendingCopies: PendingCopy[] = [];

  constructor(source: SourceDocument, role: SourceRole, target: PDFContext) {
    this.source = source;
    this.target = target;
    this.role = role;
  }

  get hasAllPages(): boolean {
    return this.pageIndexes.size === this.source.pages.length;
  }

  /** What belongs to no page, such as a bookmark for a website, goes with the whole document. */
  selectNodes<Value extends PDFObject>(tree: PageAnchoredTree<Value>): TreeNode<Value>[] {
    return tree.selectNodes(this.pageIndexes, this.role !== 'excerpted' || this.hasAllPages);
  }

  /** Returns the reference that the copy of `object` has in the target. */
  reserveRef(object: PDFObject): PDFRef {
    let ref = this.refsBySourceObject.get(object);
    if (!ref) {
      ref = this.target.nextRef();
      this.refsBySourceObject.set(object, ref);
    }
    return ref;
  }

  /** Copies `object` during the next `flush`. Of several calls for one object, the last counts. */
  scheduleCopy(object: PDFObject, overrides?: EntryOverrides): PDFRef {
    const ref = this.reserveRef(object);
    this.pendingCopies.push({ object, ref, overrides });
    return ref;
  }

  /** From now on, drops references to those of `objects` that have not been copied yet. */
  setExcludedObjects(objects: ReadonlySet<PDFObject>): void {
    this.excludedObjects = objects;
  }

  /** Returns those of `objects` that have been copied. */
  findCopiedObjects(objects: ReadonlySet<PDFObject>): PDFObject[] {
    return [...this.refsBySourceObject.keys()].filter((object) => objects.has(object));
  }

  /** Applies `rewriter` to the entry `key` of every dictionary that is copied from now on. */
  setRewriter(key: string, rewriter: EntryRewriter): void {
    this.rewritersByKey.set(PDFName.of(key), rewriter);
  }

  /** Returns `undefined` for a value that belongs to an unselected page. */
  copyValue(value: PDFObject | undefined): PDFObject | undefined {
    if (value instanceof PDFRef) {
      const object = this.source.catalog.context.lookup(value) ?? PDFNull;
      if (object === PDFNull) {
        return PDFNull;
      }
      return (
        this.refsBySourceObject.get(object) ??
        (this.isExcluded(object) ? undefined : this.scheduleCopy(object))
      );
    }
    if (value instanceof PDFDict) {
      return (
        this.refsBySourceObject.get(value) ??
        (this.isExcluded(value) ? undefined : this.copyDict(value, value))
      );
    }
    if (value instanceof PDFStream) {
      return this.refsBySourceObject.get(value) ?? this.scheduleCopy(value);
    }
    // Most arrays are rectangles and colours, which mean the same in any document.
    return value instanceof PDFArray && !holdsOnlyNumbers(value) ? this.copyArray(value) : value;
  }

  copyEntry(dict: PDFDict | undefined, key: string): PDFObject | undefined {
    return this.copyValue(dict?.get(PDFName.of(key)));
  }

  /** Unlike `copyEntry`, it applies the rewriters. */
  copyEntries(dict: PDFDict | undefined, keys: string[]): EntryOverrides {
    const copyIfPresent = (key: PDFName): PDFObject | undefined =>
      dict?.has(key) ? this.copyDictValue(dict, key, dict) : undefined;
    return Object.fromEntries(keys.map((key) => [key, copyIfPresent(PDFName.of(key))]));
  }

  /** Returns the copied items of the array `key`. */
  copyItems(dict: PDFDict | undefined, key: string): PDFObject[] {
    const array = dict?.lookup(PDFName.of(key));
    return array instanceof PDFArray ? this.copyArray(array).asArray() : [];
  }

  /** Like `copyItems`, for only the items that are or hold one of `objects`. */
  copyItemsWith(dict: PDFDict | undefined, key: string, objects: PDFObject[]): PDFObject[] {
    const items = this.source.listIndex.selectItems(dict, key, objects);
    return items.flatMap((item) => this.copyValue(item) ?? []);
  }

  flush(): void {
    for (let copy = this.pendingCopies.pop(); copy; copy = this.pendingCopies.pop()) {
      const { object, ref, overrides } = copy;
      if (this.target.lookup(ref)) {
        continue;
      }
      if (object instanceof PDFDict) {
        this.target.assign(ref, this.copyDict(object, object, overrides));
      } else if (object instanceof PDFStream) {
        this.target.assign(
          ref,
          PDFRawStream.of(this.copyDict(object.dict, object), object.getContents()),
        );
      } else {
        this.target.assign(ref, this.copyValue(object) ?? PDFNull);
      }
    }
  }

  private isExcluded(object: PDFObject): boolean {
    if (!(object instanceof PDFDict)) {
      return false;
    }
    if (isGoToAction(object)) {
      return !this.pageIndexes.has(this.source.getActionPageIndex(object) ?? -1);
    }
    // An editor may have removed a page from the tree, but not from the file.
    const isPage = object.get(PDFName.Type) === PDFName.Page;
    return isPage || this.source.boundaryObjects.has(object) || this.excludedObjects.has(object);
  }

  private copyArray(array: PDFArray): PDFArray {
    const copy = PDFArray.withContext(this.target);
    for (let index = 0; index < array.size(); index += 1) {
      const item = this.copyValue(array.get(index));
      if (item) {
        copy.push(item);
      }
    }
    return copy;
  }

  private copyDict(dict: PDFDict, owner: PDFDict | PDFStream, overrides?: EntryOverrides): PDFDict {
    const entries = new Map<PDFName, PDFObject>();
    const overriddenKeys = overrides && Object.keys(overrides).map((key) => PDFName.of(key));
    for (const key of dict.keys()) {
      const value = overriddenKeys?.includes(key)
        ? undefined
        : this.copyDictValue(dict, key, owner);
      if (value) {
        entries.set(key, value);
      }
    }
    for (const [key, value] of overrides ? Object.entries(overrides) : []) {
      if (value) {
        entries.set(PDFName.of(key), value);
      }
    }
    return PDFDict.fromMapWithContext(entries, this.target);
  }

  private copyDictValue(
    dict: PDFDict,
    key: PDFName,
    owner: PDFDict | PDFStream,
  ): PDFObject | undefined {
    if (key === PDFName.Resources && !this.hasAllPages) {
      return this.copyValue(this.source.resourcePruner.pruneResources(owner));
    }
    const rewriter = this.rewritersByKey.get(key);
    return rewriter ? rewriter(dict.lookup(key), dict) : this.copyValue(dict.get(key));
  }
}

function holdsOnlyNumbers(array: PDFArray): boolean {
  let index = 0;
  while (index < array.size() && array.get(index) instanceof PDFNumber) {
    index += 1;
  }
  return index === array.size();
}
