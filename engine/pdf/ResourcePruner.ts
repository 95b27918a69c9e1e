import { PDFDict, PDFName, PDFStream, type PDFObject, type PDFPage } from '@cantoo/pdf-lib';

import { decodeStreamIfIntact } from './decodeStream';
import { visitDirectValues } from './findReachableObjects';
import { listAppearanceStreams } from './listAppearanceStreams';
import { lookupDict, lookupItems, lookupStream, lookupValue, lookupValues } from './lookups';
import { ObjectParser } from './syntax/ObjectParser';
import { SLASH } from './syntax/Scanner';

const GRAPHICS_CATEGORIES = ['XObject', 'Pattern', 'Shading', 'ExtGState', 'Properties'];
const PRUNED_CATEGORIES = [...GRAPHICS_CATEGORIES, 'Font', 'ColorSpace'];
// ISO 32000-2, 8.6.5.6: these apply although no content names them.
const DEFAULT_COLOR_SPACE_NAMES = ['DefaultGray', 'DefaultRGB', 'DefaultCMYK'].map((name) =>
  PDFName.of(name),
);

/** What has content and may have resources: a page, a form, a tiling pattern or a Type 3 font. */
export type ContentOwner = PDFDict | PDFStream;

/**
 * Reduces a resource dictionary to the entries that its owner's content names. Many producers list
 * the images of all pages in one dictionary, which would carry them into every copy.
 */
export class ResourcePruner {
  private readonly sharedFontDicts = new Set<PDFDict | undefined>();
  private readonly namesByStream = new Map<PDFStream, Set<PDFName> | undefined>();

  constructor(pages: PDFPage[]) {
    const fontDicts = new Set<PDFDict>();
    for (const { node } of pages) {
      const fonts = lookupDict(lookupResources(node), 'Font');
      if (fonts) {
        (fontDicts.has(fonts) ? this.sharedFontDicts : fontDicts).add(fonts);
      }
    }
  }

  pruneResources(owner: ContentOwner): PDFDict | undefined {
    const resources = lookupResources(owner);
    const usedNames =
      resources && this.canHoldOtherPages(resources) && this.findUsedNames(owner, resources);
    if (!usedNames) {
      return resources;
    }
    const prunedResources = resources.clone();
    for (const category of PRUNED_CATEGORIES) {
      const entries = lookupDict(resources, category);
      if (entries) {
        prunedResources.set(PDFName.of(category), pickEntries(entries, usedNames));
      }
    }
    return prunedResources;
  }

  /** A page's own list of fonts is the common case, and not worth decompressing its content. */
  private canHoldOtherPages(resources: PDFDict): boolean {
    return (
      this.sharedFontDicts.has(lookupDict(resources, 'Font')) ||
      GRAPHICS_CATEGORIES.some((category) => lookupDict(resources, category) !== undefined)
    );
  }

  /** Returns `undefined` when content cannot be decoded, so that nothing it may show is lost. */
  private findUsedNames(owner: ContentOwner, resources: PDFDict): Set<PDFName> | undefined {
    const categories = getCategoryDicts(resources);
    const usedNames = new Set(DEFAULT_COLOR_SPACE_NAMES);
    // Viewers look up in `resources` what nested content names but does not define.
    const owners = new Set([
      owner,
      ...(owner instanceof PDFDict ? listAppearanceStreams(owner) : []),
    ]);
    for (const currentOwner of owners) {
      const ownResources = lookupResources(currentOwner);
      const ownCategories = currentOwner === owner ? [] : getCategoryDicts(ownResources);
      const nameSets = getContentStreams(currentOwner).map((stream) => this.readNames(stream));
      if (nameSets.includes(undefined)) {
        return undefined;
      }
      const names = new Set(nameSets.flatMap((nameSet) => Array.from(nameSet ?? [])));
      for (const name of names) {
        for (const entries of [...ownCategories, ...categories]) {
          addColorSpaceNames(entries.lookup(name), names);
        }
        if (!ownCategories.some((entries) => entries.has(name))) {
          usedNames.add(name);
          const nestedOwners = categories.flatMap(
            (entries) => toContentOwner(entries.lookup(name)) ?? [],
          );
          nestedOwners.forEach((nestedOwner) => owners.add(nestedOwner));
        }
      }
    }
    return usedNames;
  }

  /** Also finds text in strings and inline images that looks like a name, which is harmless. */
  private readNames(stream: PDFStream): Set<PDFName> | undefined {
    if (this.namesByStream.has(stream)) {
      return this.namesByStream.get(stream);
    }
    const bytes = decodeStreamIfIntact(stream);
    const names = bytes && new Set<PDFName>();
    if (bytes && names) {
      const parser = new ObjectParser(bytes, stream.dict.context);
      for (
        let offset = bytes.indexOf(SLASH);
        offset !== -1;
        offset = bytes.indexOf(SLASH, offset + 1)
      ) {
        parser.position = offset;
        names.add(parser.parseName());
      }
    }
    this.namesByStream.set(stream, names);
    return names;
  }
}

export function lookupResources(owner: ContentOwner): PDFDict | undefined {
  return lookupDict(owner instanceof PDFStream ? owner.dict : owner, 'Resources');
}

function getCategoryDicts(resources: PDFDict | undefined): PDFDict[] {
  return PRUNED_CATEGORIES.flatMap((category) => lookupDict(resources, category) ?? []);
}

/** Viewers accept the name of a resource where an image or a colour space needs a colour space. */
function addColorSpaceNames(resource: PDFObject | undefined, names: Set<PDFName>): void {
  const object = resource instanceof PDFStream ? resource.dict : resource;
  const colorSpace = object instanceof PDFDict ? lookupValue(object, 'ColorSpace') : object;
  visitDirectValues(colorSpace, (value) => {
    if (value instanceof PDFName) {
      names.add(value);
    }
  });
}

function toContentOwner(resource: PDFObject | undefined): ContentOwner | undefined {
  if (!(resource instanceof PDFDict)) {
    return resource instanceof PDFStream && lookupValue(resource.dict, 'BBox')
      ? resource
      : undefined;
  }
  return lookupDict(resource, 'CharProcs')
    ? resource
    : lookupStream(lookupDict(resource, 'SMask'), 'G');
}

function getContentStreams(owner: ContentOwner): PDFStream[] {
  if (owner instanceof PDFStream) {
    return [owner];
  }
  const contents = [
    ...lookupItems(owner, 'Contents'),
    ...lookupValues(lookupDict(owner, 'CharProcs')),
  ];
  return contents.filter((content) => content instanceof PDFStream);
}

function pickEntries(dict: PDFDict, keys: Set<PDFName>): PDFDict {
  const pickedDict = PDFDict.withContext(dict.context);
  for (const key of keys) {
    const value = dict.get(key);
    if (value) {
      pickedDict.set(key, value);
    }
  }
  return pickedDict;
}
