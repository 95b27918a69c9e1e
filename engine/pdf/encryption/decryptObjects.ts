import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFRawStream,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib';

import { getFilterNames } from '../decodeStream';
import { isString, lookupItems } from '../lookups';
import type { IndirectObject } from '../syntax/parseIndirectObject';
import { isSignatureContents, type ObjectCipher } from './ObjectCipher';

export async function decryptObjects(
  objects: IndirectObject[],
  cipher: ObjectCipher,
): Promise<IndirectObject[]> {
  const decryptedObjects: IndirectObject[] = [];
  for (const { ref, value } of objects) {
    if (value instanceof PDFRawStream) {
      value.updateContents(await cipher.decryptStream(ref, value));
      decryptStrings(value.dict, ref, cipher);
      removeCryptFilter(value);
    }
    decryptedObjects.push({ ref, value: decryptStrings(value, ref, cipher) });
  }
  return decryptedObjects;
}

/** Modifies a container in place. */
function decryptStrings(value: PDFObject, ref: PDFRef, cipher: ObjectCipher): PDFObject {
  if (isString(value)) {
    return PDFHexString.fromBytes(cipher.decryptString(ref, value.asBytes()));
  }
  if (value instanceof PDFArray) {
    for (const [index, item] of value.asArray().entries()) {
      value.set(index, decryptStrings(item, ref, cipher));
    }
  } else if (value instanceof PDFDict) {
    for (const [key, item] of value.entries()) {
      value.set(key, isSignatureContents(value, key) ? item : decryptStrings(item, ref, cipher));
    }
  }
  return value;
}

function removeCryptFilter(stream: PDFRawStream): void {
  if (getFilterNames(stream)[0] !== 'Crypt') {
    return;
  }
  const { dict } = stream;
  for (const key of ['Filter', 'DecodeParms']) {
    const remainingItems = lookupItems(dict, key).slice(1);
    dict.set(PDFName.of(key), dict.context.obj(remainingItems));
    if (remainingItems.length === 0) {
      dict.delete(PDFName.of(key));
    }
  }
}
