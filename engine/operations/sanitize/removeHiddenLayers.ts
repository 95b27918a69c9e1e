import { PDFArray, PDFDict, PDFName, PDFStream, type PDFObject } from '@cantoo/pdf-lib';

import { deleteEntries } from '../../pdf/deleteEntries';
import {
  isString,
  lookupDict,
  lookupDicts,
  lookupName,
  lookupText,
  lookupValue,
  lookupValues,
} from '../../pdf/lookups';
import { removeAnnotations } from '../../pdf/removal/removeAnnotations';
import { HiddenContentRemover } from './HiddenContentRemover';
import { LayerVisibility } from './LayerVisibility';
import type { SanitizeJob } from './SanitizeJob';

/** Removes the layers that are off when the document opens, with all that is on them. */
export function removeHiddenLayers(job: SanitizeJob): void {
  const { document, dicts, log, addFinding } = job;
  const properties = lookupDict(document.catalog, 'OCProperties');
  if (!properties) {
    return;
  }
  const layers = new LayerVisibility(properties);
  const isHidden = (layer: PDFDict | undefined): boolean => !layers.isVisible(layer);
  const remover = new HiddenContentRemover(layers, log);
  for (const page of document.getPages()) {
    remover.filterContent(page.node);
    removeAnnotations(page, (annotation) => isHidden(lookupDict(annotation, 'OC')), log);
  }
  listContentStreams(job).forEach((stream) => remover.filterContent(stream));

  const hiddenGroups = new Set(lookupDicts(properties, 'OCGs').filter(isHidden));
  const memberships = dicts.filter((dict) => lookupName(dict, 'Type') === 'OCMD');
  if (hiddenGroups.size === 0 && memberships.some(isHidden)) {
    // The content that shows only while a visible layer is switched off.
    addFinding('hiddenLayer');
  }
  for (const membership of memberships) {
    // Content that is visible because a layer is off has to stay visible without that layer.
    if (listNestedObjects(membership).some((object) => isAmong(hiddenGroups, object))) {
      deleteEntries(membership, ['OCGs', 'VE', 'P']);
    }
  }
  unlistGroups(properties, hiddenGroups);
  if (lookupDicts(properties, 'OCGs').length === 0) {
    deleteEntries(document.catalog, ['OCProperties']);
  }
  for (const group of hiddenGroups) {
    addFinding('hiddenLayer', lookupText(group, 'Name'));
    // An action that the user keeps can still refer to the group.
    deleteEntries(group, ['Name', 'Usage']);
  }
}

/** Returns forms, appearances, patterns and the glyphs of Type 3 fonts. */
function listContentStreams({ dicts, streams }: SanitizeJob): PDFStream[] {
  const glyphs = dicts
    .flatMap((dict) => lookupValues(lookupDict(dict, 'CharProcs')))
    .filter((glyph) => glyph instanceof PDFStream);
  return [...streams.filter(({ dict }) => lookupValue(dict, 'BBox')), ...glyphs];
}

/** Returns `root` and all that its dictionaries and arrays hold, parents before children. */
function listNestedObjects(root: PDFDict): (PDFObject | undefined)[] {
  const objects = new Set<PDFObject | undefined>([root]);
  for (const object of objects) {
    if (object instanceof PDFArray) {
      object.asArray().forEach((item) => objects.add(root.context.lookup(item)));
    } else if (object instanceof PDFDict && object.get(PDFName.Type) !== PDFName.of('OCG')) {
      object.values().forEach((value) => objects.add(root.context.lookup(value)));
    }
  }
  return [...objects];
}

/** Takes the groups out of every list, and with them each heading that has no layer left. */
function unlistGroups(properties: PDFDict, groups: Set<PDFDict>): void {
  const arrays = listNestedObjects(properties).filter((object) => object instanceof PDFArray);
  for (const array of arrays.reverse()) {
    for (let index = array.size() - 1; index >= 0; index -= 1) {
      const item = array.lookup(index);
      if (isAmong(groups, item) || (item instanceof PDFArray && item.asArray().every(isString))) {
        array.remove(index);
      }
    }
  }
}

function isAmong(groups: Set<PDFDict>, object: PDFObject | undefined): boolean {
  return object instanceof PDFDict && groups.has(object);
}
