import type { PDFObject } from '@cantoo/pdf-lib';

export interface TreeNode<Value> {
  value: Value;
  parent: TreeNode<Value> | undefined;
  /** The position in a depth-first walk of the tree. */
  order: number;
  childCount: number;
  pageIndex?: number;
}

/** The children of each selected node, in their original order. `undefined` has the roots. */
type Subtree<Value> = Map<TreeNode<Value> | undefined, TreeNode<Value>[]>;

interface TreeDefinition<Value> {
  roots: Value[];
  getChildren: (value: Value) => Value[];
  /** Called in depth-first order. */
  getPageIndex: (node: TreeNode<Value>) => number | undefined;
}

/**
 * A tree whose nodes can belong to a page: bookmarks, form fields or structure elements. Selecting
 * pages costs time in proportion to the result, which keeps splitting a long document linear.
 */
export class PageAnchoredTree<Value extends PDFObject> {
  readonly values = new Set<Value>();
  /** `undefined` has the leaves that belong to no page. */
  private readonly nodesByPageIndex = new Map<number | undefined, TreeNode<Value>[]>();

  constructor({ roots, getChildren, getPageIndex }: TreeDefinition<Value>) {
    const stack: Pick<TreeNode<Value>, 'value' | 'parent'>[] = roots
      .map((value) => ({ value, parent: undefined }))
      .reverse();
    for (let item = stack.pop(); item; item = stack.pop()) {
      const { value, parent } = item;
      if (this.values.has(value)) {
        continue;
      }
      const children = getChildren(value);
      const node: TreeNode<Value> = {
        value,
        parent,
        order: this.values.size,
        childCount: children.length,
      };
      this.values.add(value);
      node.pageIndex = getPageIndex(node);
      if (node.pageIndex !== undefined || children.length === 0) {
        appendToGroup(this.nodesByPageIndex, node.pageIndex, node);
      }
      for (let index = children.length - 1; index >= 0; index -= 1) {
        stack.push({ value: children[index], parent: node });
      }
    }
  }

  /** Returns the nodes of the given pages with their ancestors, in depth-first order. */
  selectNodes(pageIndexes: Iterable<number>, includesPageless: boolean): TreeNode<Value>[] {
    const selectedNodes = new Set<TreeNode<Value>>();
    for (const pageIndex of includesPageless ? [...pageIndexes, undefined] : pageIndexes) {
      for (const anchoredNode of this.nodesByPageIndex.get(pageIndex) ?? []) {
        let node: TreeNode<Value> | undefined = anchoredNode;
        for (; node && !selectedNodes.has(node); node = node.parent) {
          selectedNodes.add(node);
        }
      }
    }
    return [...selectedNodes].sort((first, second) => first.order - second.order);
  }
}

export function groupByParent<Value>(nodes: TreeNode<Value>[]): Subtree<Value> {
  const subtree: Subtree<Value> = new Map();
  for (const node of nodes) {
    appendToGroup(subtree, node.parent, node);
  }
  return subtree;
}

export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key) ?? [];
  group.push(item);
  groups.set(key, group);
}
