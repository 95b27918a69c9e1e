/** pdf-lib's lookups throw on a value of the wrong type. Like PDF readers, these ignore it. */
import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNumber,
  PDFStream,
  PDFString,
  type PDFObject,
} from '@cantoo/pdf-lib';

export function lookupValue(dict: PDFDict | undefined, key: string): PDFObject | undefined {
  return dict?.lookup(PDFName.of(key));
}

export function lookupDict(dict: PDFDict | undefined, key: string): PDFDict | undefined {
  const value = lookupValue(dict, key);
  return value instanceof PDFDict ? value : undefined;
}

export function lookupArray(dict: PDFDict | undefined, key: string): PDFArray | undefined {
  const value = lookupValue(dict, key);
  return value instanceof PDFArray ? value : undefined;
}

export function lookupStream(dict: PDFDict | undefined, key: string): PDFStream | undefined {
  const value = lookupValue(dict, key);
  return value instanceof PDFStream ? value : undefined;
}

export function lookupNumber(dict: PDFDict | undefined, key: string): number | undefined {
  const value = lookupValue(dict, key);
  return value instanceof PDFNumber ? value.asNumber() : undefined;
}

/** Returns the name without its slash. */
export function lookupName(dict: PDFDict | undefined, key: string): string | undefined {
  const value = lookupValue(dict, key);
  return value instanceof PDFName ? decodeName(value) : undefined;
}

/** Equals `name.decodeText()`, which builds the text byte by byte even if it has no escape. */
export function decodeName(name: PDFName): string {
  const text = name.asString();
  return text.includes('#') ? name.decodeText() : text.slice(1);
}

export function lookupText(dict: PDFDict | undefined, key: string): string | undefined {
  return decodeTextString(lookupValue(dict, key));
}

/** Returns the bytes of a string, and no bytes for any other value. */
export function lookupBytes(dict: PDFDict | undefined, key: string): Uint8Array {
  const value = lookupValue(dict, key);
  return isString(value) ? value.asBytes() : new Uint8Array();
}

/** Returns the resolved items of an array. Any other value counts as an array of one. */
export function lookupItems(dict: PDFDict | undefined, key: string): (PDFObject | undefined)[] {
  const value = lookupValue(dict, key);
  if (value instanceof PDFArray) {
    return value.asArray().map((_item, index) => value.lookup(index));
  }
  return value ? [value] : [];
}

/** Returns the resolved value of every entry. */
export function lookupValues(dict: PDFDict | undefined): (PDFObject | undefined)[] {
  return dict?.keys().map((key) => dict.lookup(key)) ?? [];
}

export function lookupDicts(dict: PDFDict | undefined, key: string): PDFDict[] {
  return lookupItems(dict, key).filter((item) => item instanceof PDFDict);
}

export function lookupNumbers(dict: PDFDict | undefined, key: string): number[] {
  return lookupItems(dict, key)
    .filter((item) => item instanceof PDFNumber)
    .map((item) => item.asNumber());
}

export function isString(value: PDFObject | undefined): value is PDFString | PDFHexString {
  return value instanceof PDFString || value instanceof PDFHexString;
}

/** Decodes a string in PDFDocEncoding, UTF-16 or UTF-8. Any other value gives `undefined`. */
export function decodeTextString(value: PDFObject | undefined): string | undefined {
  return isString(value) ? value.decodeText() : undefined;
}
