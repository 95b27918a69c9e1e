import type { PDFDict, PDFDocument } from '@cantoo/pdf-lib';

import { lookupForm } from '../../pdf/acroForm';
import { isWidget } from '../../pdf/annotations/annotationLookups';
import { lookupDict, lookupDicts, lookupName, lookupText } from '../../pdf/lookups';
import { lookupInherited, type Field } from './Field';

const MAX_TREE_DEPTH = 64;

export function lookupWidgets(page: PDFDict): PDFDict[] {
  return lookupDicts(page, 'Annots').filter(isWidget);
}

/** Returns the terminal fields, including those that only a page's /Annots refers to. */
export function readFields(document: PDFDocument): Field[] {
  const form = lookupForm(document);
  const fieldsByName = new Map<string, Field>();
  const visitedNodes = new Set<PDFDict>();

  function visitNode(node: PDFDict, ancestors: PDFDict[]): void {
    if (visitedNodes.has(node) || ancestors.length > MAX_TREE_DEPTH) {
      return;
    }
    visitedNodes.add(node);
    const path = [node, ...ancestors];
    const kids = lookupDicts(node, 'Kids');
    for (const kid of kids) {
      visitNode(kid, path);
    }
    if (kids.length === 0) {
      addLeaf(fieldsByName, path, form);
    }
  }

  for (const root of lookupDicts(form, 'Fields')) {
    visitNode(root, []);
  }
  for (const widget of document.getPages().flatMap((page) => lookupWidgets(page.node))) {
    visitNode(widget, listAncestors(widget));
  }
  return [...fieldsByName.values()].filter((field) => lookupInherited(field, 'FT', lookupName));
}

/** `path` runs from a leaf of the field tree to its root. The leaf belongs to the nearest name. */
function addLeaf(fieldsByName: Map<string, Field>, path: PDFDict[], form?: PDFDict): void {
  const partialNames = path.map((node) => lookupText(node, 'T'));
  const fieldIndex = partialNames.findIndex((partialName) => partialName !== undefined);
  if (fieldIndex === -1) {
    return;
  }
  const name = partialNames
    .filter((partialName) => partialName !== undefined)
    .reverse()
    .join('.');
  const inheritanceChain = path.slice(fieldIndex).concat(form ?? []);
  const field = fieldsByName.get(name) ?? { name, dicts: [], inheritanceChain, widgets: [] };
  fieldsByName.set(name, field);
  if (field.dicts.at(-1) !== path[fieldIndex]) {
    field.dicts.push(path[fieldIndex]);
  }
  if (isWidget(path[0])) {
    field.widgets.push(path[0]);
  }
}

function listAncestors(node: PDFDict): PDFDict[] {
  const ancestors: PDFDict[] = [];
  let parent = lookupDict(node, 'Parent');
  while (parent && ancestors.length <= MAX_TREE_DEPTH) {
    ancestors.push(parent);
    parent = lookupDict(parent, 'Parent');
  }
  return ancestors;
}
