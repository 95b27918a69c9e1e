import {
  PDFArray,
  PDFDict,
  PDFRef,
  PDFStream,
  type PDFContext,
  type PDFObject,
} from '@cantoo/pdf-lib';

/** Returns the indirect objects that Root and Info lead to. A missing one is `undefined`. */
export function findReachableObjects(context: PDFContext): Map<PDFRef, PDFObject | undefined> {
  const objects = new Map<PDFRef, PDFObject | undefined>();
  const addObject = (value: PDFObject): void => {
    if (value instanceof PDFRef && !objects.has(value)) {
      objects.set(value, context.lookup(value));
    }
  };
  visitDirectValues(context.trailerInfo.Root, addObject);
  visitDirectValues(context.trailerInfo.Info, addObject);
  // `objects` grows as its items are visited.
  for (const object of objects.values()) {
    visitDirectValues(object, addObject);
  }
  return objects;
}

export function findReachableStreams(context: PDFContext): [PDFRef, PDFStream][] {
  return [...findReachableObjects(context)].filter(
    (entry): entry is [PDFRef, PDFStream] => entry[1] instanceof PDFStream,
  );
}

/** Visits `value` and everything nested in it, without following references. */
export function visitDirectValues(
  value: PDFObject | undefined,
  visitValue: (value: PDFObject) => void,
): void {
  if (!value) {
    return;
  }
  visitValue(value);
  if (value instanceof PDFStream) {
    visitDirectValues(value.dict, visitValue);
  } else if (value instanceof PDFDict || value instanceof PDFArray) {
    for (const child of value instanceof PDFDict ? value.values() : value.asArray()) {
      visitDirectValues(child, visitValue);
    }
  }
}
