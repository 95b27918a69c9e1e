import {
  PDFArray,
  PDFBool,
  PDFHexString,
  PDFName,
  type PDFDict,
  type PDFObject,
} from '@cantoo/pdf-lib';

import { findUnusedName } from '../findUnusedName';
import { decodeTextString, lookupDict, lookupName, lookupText, lookupValue } from '../lookups';
import { fromByteString, toByteString } from './keyedTrees';
import type { EntryOverrides, ObjectCopier } from './ObjectCopier';
import { groupByParent, type TreeNode } from './PageAnchoredTree';

const INHERITED_FORM_KEYS = ['DA', 'Q'];
const NAME_TOKEN_PATTERN = /\/[^\s/[\]<>()]+/g;

type FieldNode = TreeNode<PDFDict>;

/** Joins the fields of the copied pages into one form in which every source keeps its values. */
export function copyForms(catalog: PDFDict, copiers: ObjectCopier[]): void {
  const { context } = catalog;
  const fields = context.obj([]);
  const fonts = context.obj({});
  const form = context.obj({ Fields: fields, DR: { Font: fonts } });
  const baseFontsByName = new Map<string, string | undefined>();
  const usedNames = new Set<string>();
  const calculationOrder: PDFObject[][] = [];

  for (const copier of copiers) {
    const nodes = copier.selectNodes(copier.source.fields);
    if (nodes.length === 0) {
      continue;
    }
    const sourceForm = lookupDict(copier.source.catalog, 'AcroForm');
    mergeFonts(copier, lookupDict(lookupDict(sourceForm, 'DR'), 'Font'), fonts, baseFontsByName);
    const defaults = copier.copyEntries(sourceForm, INHERITED_FORM_KEYS);
    const rootNodes = copyFields(copier, nodes, renameFields(copier, nodes, usedNames), defaults);
    for (const { value } of sourceForm ? rootNodes : []) {
      fields.push(copier.reserveRef(value));
    }
    const copiedFields = nodes.map(({ value }) => value);
    calculationOrder.push(copier.copyItemsWith(sourceForm, 'CO', copiedFields));
    if (defaults.DA && !lookupValue(form, 'DA')) {
      form.set(PDFName.of('DA'), defaults.DA);
    }
    if (lookupValue(sourceForm, 'NeedAppearances') === PDFBool.True) {
      form.set(PDFName.of('NeedAppearances'), PDFBool.True);
    }
  }

  if (calculationOrder.flat().length > 0) {
    form.set(PDFName.of('CO'), context.obj(calculationOrder.flat()));
  }
  if (fields.size() > 0) {
    catalog.set(PDFName.of('AcroForm'), context.register(form));
  }
}

/** Returns the root nodes. They take over `defaults`, which differ between the sources' forms. */
function copyFields(
  copier: ObjectCopier,
  nodes: FieldNode[],
  newNames: Map<FieldNode, string>,
  defaults: EntryOverrides,
): FieldNode[] {
  const kidsByParent = groupByParent(nodes);
  for (const node of nodes) {
    const { value: field, parent } = node;
    const kidRefs = kidsByParent.get(node)?.map((kid) => copier.reserveRef(kid.value));
    const overrides: EntryOverrides = {
      Parent: parent && copier.reserveRef(parent.value),
      Kids: kidRefs && copier.target.obj(kidRefs),
    };
    for (const key of INHERITED_FORM_KEYS.filter((name) => !parent && !lookupValue(field, name))) {
      overrides[key] = defaults[key];
    }
    const newName = newNames.get(node);
    if (newName !== undefined) {
      overrides.T = PDFHexString.fromText(newName);
    }
    // A digital signature covers the bytes of its own file, so a copy could only be invalid.
    if (lookupValue(lookupDict(field, 'V'), 'ByteRange')) {
      overrides.V = undefined;
    }
    copier.scheduleCopy(field, overrides);
  }
  return kidsByParent.get(undefined) ?? [];
}

/** Fields with one name share one value, so a top-level name that is in use has to change. */
function renameFields(
  copier: ObjectCopier,
  nodes: FieldNode[],
  usedNames: Set<string>,
): Map<FieldNode, string> {
  const topLevelNames = new Map<FieldNode, string>();
  const namelessNodes = new Set<FieldNode | undefined>([undefined]);
  for (const node of nodes) {
    if (namelessNodes.has(node.parent)) {
      const name = lookupText(node.value, 'T');
      if (name === undefined) {
        namelessNodes.add(node);
      } else {
        topLevelNames.set(node, name);
      }
    }
  }

  // Some producers put a whole dotted name into one field, so only its first part is compared.
  const getFirstPart = (name: string): string => name.split('.')[0];
  const ownParts = new Set([...topLevelNames.values()].map(getFirstPart));
  const newParts = new Map<string, string>();
  for (const part of ownParts) {
    const isUsed = (name: string): boolean =>
      usedNames.has(name) || (name !== part && ownParts.has(name));
    const newPart = findUnusedName(part, isUsed);
    usedNames.add(newPart);
    newParts.set(part, newPart);
  }
  const rename = (name: string): string =>
    name.replace(/^[^.]*/, (part) => newParts.get(part) ?? part);
  renameFieldsInActions(copier, rename);
  const changedNames = [...topLevelNames].filter(([, name]) => rename(name) !== name);
  return new Map(changedNames.map(([node, name]) => [node, rename(name)]));
}

/** Submit and reset actions can list their fields by name. */
function renameFieldsInActions(copier: ObjectCopier, rename: (name: string) => string): void {
  const copyField = (field: PDFObject): PDFObject[] => {
    const name = decodeTextString(field);
    const copy = name === undefined ? copier.copyValue(field) : PDFHexString.fromText(rename(name));
    return copy ? [copy] : [];
  };
  copier.setRewriter('Fields', (value) =>
    value instanceof PDFArray ? copier.target.obj(value.asArray().flatMap(copyField)) : undefined,
  );
}

/** Adds a form's fonts to `fonts`, under a new name where another font has its name. */
function mergeFonts(
  copier: ObjectCopier,
  sourceFonts: PDFDict | undefined,
  fonts: PDFDict,
  baseFontsByName: Map<string, string | undefined>,
): void {
  const newTokens = new Map<string, string>();
  for (const key of sourceFonts?.keys() ?? []) {
    const name = key.decodeText();
    const baseFont = lookupName(lookupDict(sourceFonts, name), 'BaseFont');
    const newName = findUnusedName(
      name,
      (candidate) => baseFontsByName.has(candidate) && baseFontsByName.get(candidate) !== baseFont,
    );
    const font = baseFontsByName.has(newName) ? undefined : copier.copyEntry(sourceFonts, name);
    if (font) {
      fonts.set(PDFName.of(newName), font);
      baseFontsByName.set(newName, baseFont);
    }
    newTokens.set(key.asString(), PDFName.of(newName).asString());
  }
  copier.setRewriter('DA', (value) => {
    const operators = toByteString(value) ?? '';
    return fromByteString(
      operators.replace(NAME_TOKEN_PATTERN, (token) => newTokens.get(token) ?? token),
    );
  });
}
