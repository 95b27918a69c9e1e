import { PDFArray, PDFDict, PDFName, PDFRef, PDFStream, type PDFObject } from '@cantoo/pdf-lib';

/** The producer chooses the keys of these dictionaries: in one, /A is a glyph and not an action. */
const NAME_MAP_KEYS = new Set(
  [
    ['ColorSpace', 'ExtGState', 'Font', 'Pattern', 'Properties', 'Shading', 'XObject'],
    ['CharProcs', 'CI', 'ClassMap', 'Colorants', 'Dests', 'RoleMap', 'RoleMapNS', 'Schema'],
  ]
    .flat()
    .map((key) => PDFName.of(key)),
);
/** The dictionaries in an appearance dictionary map state names, such as a check box's value. */
const APPEARANCE_KEY = PDFName.of('AP');

export interface ReachableObjects {
  /** The dictionaries whose keys have a fixed meaning, those of streams included. */
  dicts: PDFDict[];
  streams: PDFStream[];
}

/** Lists the direct and indirect objects that `catalog` leads to. */
export function listReachableObjects(catalog: PDFDict): ReachableObjects {
  const containers = new Set<PDFObject>([catalog]);
  const nameMaps = new Set<PDFObject>();
  const appearances = new Set<PDFObject>();
  const reachable: ReachableObjects = { dicts: [], streams: [] };

  function visitValue(value: PDFObject | undefined, parent: PDFObject, key?: PDFName): void {
    const object = value instanceof PDFRef ? catalog.context.lookup(value) : value;
    if (object instanceof PDFDict || object instanceof PDFArray || object instanceof PDFStream) {
      containers.add(object);
      if (key === APPEARANCE_KEY) {
        appearances.add(object);
      } else if (key && (NAME_MAP_KEYS.has(key) || appearances.has(parent))) {
        nameMaps.add(object);
      }
    }
  }

  for (const container of containers) {
    if (container instanceof PDFStream) {
      reachable.streams.push(container);
      containers.add(container.dict);
    } else if (container instanceof PDFArray) {
      for (let index = 0; index < container.size(); index += 1) {
        visitValue(container.get(index), container);
      }
    } else if (container instanceof PDFDict) {
      for (const key of container.keys()) {
        visitValue(container.get(key), container, key);
      }
      if (!nameMaps.has(container)) {
        reachable.dicts.push(container);
      }
    }
  }
  return reachable;
}
