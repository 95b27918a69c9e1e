/** Reads and writes name trees and number trees (ISO 32000-2, 7.9.6 and 7.9.7). */
import {
  arrayAsString,
  PDFHexString,
  PDFName,
  PDFNumber,
  PDFString,
  type PDFContext,
  type PDFDict,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { chunk } from 'es-toolkit';

import { lookupArray, lookupDicts } from '../lookups';

// Readers search a leaf linearly.
const ENTRIES_PER_LEAF = 128;

/** Returns the bytes of a string or name as one character each, which is how keys compare. */
export function toByteString(value: PDFObject | undefined): string | undefined {
  if (value instanceof PDFString && !value.asString().includes('\\')) {
    return value.asString();
  }
  const hasBytes =
    value instanceof PDFString || value instanceof PDFHexString || value instanceof PDFName;
  return hasBytes ? arrayAsString(value.asBytes()) : undefined;
}

export function fromByteString(text: string): PDFString {
  return PDFString.of(
    text.replace(/[\\()\r]/g, (match) => (match === '\r' ? '\\r' : `\\${match}`)),
  );
}

/** Keys are byte strings, and some producers repeat them. Values are not resolved. */
export function readNameTreeEntries(root: PDFDict | undefined): [string, PDFObject][] {
  return readTree(root, 'Names', toByteString);
}

export function readNumberTree(root: PDFDict | undefined): Map<number, PDFObject> {
  return new Map(
    readTree(root, 'Nums', (key) => (key instanceof PDFNumber ? key.asNumber() : undefined)),
  );
}

function readTree<Key>(
  root: PDFDict | undefined,
  entriesKey: string,
  parseKey: (key: PDFObject | undefined) => Key | undefined,
): [Key, PDFObject][] {
  const entries: [Key, PDFObject][] = [];
  const nodes = new Set(root ? [root] : []);
  for (const node of nodes) {
    const items = lookupArray(node, entriesKey)?.asArray() ?? [];
    for (let index = 0; index + 1 < items.length; index += 2) {
      const key = parseKey(node.context.lookup(items[index]));
      if (key !== undefined) {
        entries.push([key, items[index + 1]]);
      }
    }
    for (const kid of lookupDicts(node, 'Kids')) {
      nodes.add(kid);
    }
  }
  return entries;
}

export function writeNameTree(context: PDFContext, entries: Map<string, PDFObject>): PDFRef {
  const leaves = chunk([...entries.keys()].sort(), ENTRIES_PER_LEAF).map((keys) => ({
    Names: keys.flatMap((key) => [fromByteString(key), entries.get(key)]),
    Limits: [keys[0], keys[keys.length - 1]].map(fromByteString),
  }));
  const root =
    leaves.length === 1
      ? { Names: leaves[0].Names }
      : { Kids: leaves.map((leaf) => context.register(context.obj(leaf))) };
  return context.register(context.obj(root));
}
