import { PDFDict, PDFStream, type PDFObject, type PDFPage } from '@cantoo/pdf-lib';
import { memoize } from 'es-toolkit';

import type { FontUsage } from '../../../src/core/operations/diagnoseDocument';
import { toSingleLine } from '../../../src/core/text/toSingleLine';
import { lookupAppearance } from '../../pdf/annotations/annotationLookups';
import { lookupDict, lookupDicts, lookupName, lookupStream, lookupValues } from '../../pdf/lookups';
import { lookupResources, ResourcePruner, type ContentOwner } from '../../pdf/ResourcePruner';

// ISO 32000-2, 9.9.2.
const SUBSET_TAG_PATTERN = /^[A-Z]{6}\+/;
const FONT_FILE_KEYS = ['FontFile', 'FontFile2', 'FontFile3'];
const MAX_NAME_LENGTH = 127;

/** Lists the fonts among the resources of the pages, their forms and their annotations. */
export function listFonts(pages: PDFPage[]): FontUsage[] {
  const ownersByPage = pages.map(({ node }) => [node, ...listShownAppearances(node)]);
  const fonts = findFonts(ownersByPage.flat(), lookupResources);
  const usagesByFont = new Map(Array.from(fonts, (font) => [font, describeFont(font)]));

  // Pages often share one list of all fonts, so only their content tells which of them each uses.
  const pruner = new ResourcePruner(pages);
  const getUsedResources = memoize((owner: ContentOwner) => pruner.pruneResources(owner));
  for (const [pageIndex, owners] of ownersByPage.entries()) {
    for (const font of findFonts(owners, getUsedResources)) {
      usagesByFont.get(font)?.pageIndexes.push(pageIndex);
    }
  }
  return [...usagesByFont.values()];
}

function listShownAppearances(pageNode: PDFDict): PDFStream[] {
  return lookupDicts(pageNode, 'Annots').flatMap(
    (annotation) => lookupAppearance(annotation) ?? [],
  );
}

function findFonts(
  firstOwners: ContentOwner[],
  getResources: (owner: ContentOwner) => PDFDict | undefined,
): Set<PDFDict> {
  const fonts = new Set<PDFDict>();
  const owners = new Set(firstOwners);
  const visitedDicts = new Set<PDFDict | undefined>();
  // Thousands of pages can share one dictionary that lists the images of them all.
  const listNewValues = (dict: PDFDict | undefined): (PDFObject | undefined)[] => {
    const isVisited = visitedDicts.has(dict);
    visitedDicts.add(dict);
    return isVisited ? [] : lookupValues(dict);
  };
  for (const owner of owners) {
    const resources = getResources(owner);
    for (const font of listNewValues(lookupDict(resources, 'Font'))) {
      if (font instanceof PDFDict) {
        fonts.add(font);
      }
    }
    for (const resource of ['XObject', 'Pattern'].flatMap((key) =>
      listNewValues(lookupDict(resources, key)),
    )) {
      if (resource instanceof PDFStream) {
        owners.add(resource);
      }
    }
  }
  return fonts;
}

function describeFont(font: PDFDict): FontUsage {
  // A composite font keeps its program in its descendant.
  const programFont = lookupDicts(font, 'DescendantFonts').at(0) ?? font;
  const descriptor = lookupDict(programFont, 'FontDescriptor');
  const name = lookupName(font, 'BaseFont') ?? lookupName(font, 'Name') ?? '';
  const fontFileKey = FONT_FILE_KEYS.find((key) => lookupStream(descriptor, key));
  const type = getFontType(lookupName(programFont, 'Subtype'), fontFileKey);
  return {
    name: toSingleLine(name, MAX_NAME_LENGTH),
    type,
    isEmbedded: type === 'Type 3' || fontFileKey !== undefined,
    isSubset: SUBSET_TAG_PATTERN.test(name),
    pageIndexes: [],
  };
}

/** ISO 32000-2, table 124. "C" stands for the compact font format. */
function getFontType(
  subtype: string | undefined,
  fontFileKey: string | undefined,
): FontUsage['type'] {
  const isCompact = fontFileKey === 'FontFile3';
  switch (subtype) {
    case 'Type3':
      return 'Type 3';
    case 'TrueType':
      return 'TrueType';
    case 'CIDFontType2':
      return 'CID TrueType';
    case 'CIDFontType0':
      return isCompact ? 'CID Type 0C' : 'CID Type 0';
    default:
      return isCompact ? 'Type 1C' : 'Type 1';
  }
}
