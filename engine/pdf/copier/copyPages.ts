import {
  PDFName,
  PDFNumber,
  PDFString,
  type PDFDict,
  type PDFDocument,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib';

import { getViewSize, normalizeRotation } from '../../../src/core/geometry/pageGeometry';
import { assertPageIndex } from '../../../src/core/pages/pageRanges';
import { getPageGeometry } from '../getPageGeometry';
import { lookupDict, lookupNumber } from '../lookups';
import {
  copyCatalogEntries,
  copyDocumentObjects,
  updateCopiedMetadata,
} from './copyCatalogEntries';
import { copyDestinations } from './copyDestinations';
import { copyForms } from './copyForms';
import { copyLayers } from './copyLayers';
import { copyOutlines } from './copyOutlines';
import { copyStructure } from './copyStructure';
import { ObjectCopier, type EntryOverrides, type SourceRole } from './ObjectCopier';
import { writePageLabels } from './pageLabels';
import type { SourceDocument } from './SourceDocument';

const ANNOTATION_ID = PDFName.of('NM');

export interface PageRequest {
  source: SourceDocument;
  pageIndex: number;
  /** Clockwise degrees, added to the page's own rotation. */
  rotation?: number;
  /** Requests an empty page with the displayed size of the source page. */
  isBlank?: boolean;
}

/**
 * Fills an empty `document` with pages and with what belongs to them: annotations, links,
 * bookmarks, form fields, layers, tags and page labels. Nothing that belongs only to other pages
 * is copied. The first entry of `roles` provides the metadata. The result is meant to be saved:
 * its pages are plain dictionaries, which `document.getPages` does not list.
 */
export function copyPages(
  document: PDFDocument,
  requests: PageRequest[],
  roles: Map<SourceDocument, SourceRole>,
): void {
  const { catalog } = document;
  const { copiers, copiersByRequest } = createCopiers(document, requests, roles);
  const tree = catalog.Pages();
  const treeRef = catalog.get(PDFName.of('Pages'));
  for (const [index, request] of requests.entries()) {
    const addPage = request.isBlank ? addBlankPage : copyPage;
    tree.Kids().push(addPage(copiersByRequest[index], request, treeRef));
  }
  tree.set(PDFName.of('Count'), PDFNumber.of(requests.length));

  const destinationsByName = copyDestinations(copiers);
  copyForms(catalog, copiers);
  copyXfaIfUnaffected(catalog, copiers[0], requests);
  copyStructure(catalog, copiers);
  copyOutlines(catalog, copiers);
  copyDocumentObjects(catalog, copiers, destinationsByName);
  copyCatalogEntries(catalog, copiers);
  copiers.forEach((copier) => copier.flush());
  copyLayers(catalog, copiers);
  copiers.forEach((copier) => copier.flush());

  updateCopiedMetadata(catalog, copiers);
  writePageLabels(
    catalog,
    requests.map(({ source, pageIndex, isBlank }) =>
      isBlank ? undefined : source.pageLabels[pageIndex],
    ),
  );
}

/** A repeat of a page goes to a further copier, which gives it annotations and fields of its own. */
function createCopiers(
  { context }: PDFDocument,
  requests: PageRequest[],
  roles: Map<SourceDocument, SourceRole>,
): { copiers: ObjectCopier[]; copiersByRequest: ObjectCopier[] } {
  const copiers = [...roles].map(([source, role]) => new ObjectCopier(source, role, context));
  const copiersByRequest = requests.map(({ source, pageIndex, isBlank }) => {
    assertPageIndex(pageIndex, source.pages.length);
    if (isBlank) {
      return copiers[0];
    }
    let copier = copiers.find(
      (candidate) => candidate.source === source && !candidate.pageIndexes.has(pageIndex),
    );
    if (!copier) {
      copier = new ObjectCopier(source, 'excerpted', context);
      copiers.push(copier);
    }
    copier.pageIndexes.add(pageIndex);
    return copier;
  });
  return { copiers, copiersByRequest };
}

function copyPage(
  copier: ObjectCopier,
  { source, pageIndex, rotation = 0 }: PageRequest,
  treeRef: PDFObject | undefined,
): PDFRef {
  const { node } = source.pages[pageIndex];
  const annotationRefs = source.annotationsByPage[pageIndex].map((annotation) => {
    const needsNewId = copier.role !== 'edited' && annotation.has(ANNOTATION_ID);
    return copier.scheduleCopy(
      annotation,
      needsNewId ? { NM: PDFString.of(crypto.randomUUID()) } : undefined,
    );
  });
  const overrides: EntryOverrides = {
    Parent: treeRef,
    Annots: annotationRefs.length > 0 ? copier.target.obj(annotationRefs) : undefined,
    DPart: undefined,
  };
  if (rotation !== 0) {
    const ownRotation = normalizeRotation(lookupNumber(node, 'Rotate') ?? 0);
    overrides.Rotate = PDFNumber.of(normalizeRotation(ownRotation + rotation));
  }
  if (!copier.hasAllPages) {
    // Article beads form a ring through other pages, and Illustrator's private data holds them all.
    overrides.B = undefined;
    overrides.PieceInfo = undefined;
  }
  return copier.scheduleCopy(node, overrides);
}

function addBlankPage(
  { target }: ObjectCopier,
  { source, pageIndex, rotation = 0 }: PageRequest,
  treeRef: PDFObject | undefined,
): PDFRef {
  const geometry = getPageGeometry(source.pages[pageIndex]);
  const { width, height } = getViewSize({
    ...geometry,
    rotation: normalizeRotation(geometry.rotation + rotation),
  });
  return target.register(
    target.obj({ Type: 'Page', Parent: treeRef, MediaBox: [0, 0, width, height], Resources: {} }),
  );
}

/**
 * An XFA form describes every page and value a second time, and Acrobat prefers that description.
 * It stays only while each page keeps its position. The ordinary fields stay in any case.
 */
function copyXfaIfUnaffected(
  catalog: PDFDict,
  copier: ObjectCopier,
  requests: PageRequest[],
): void {
  const { source, target, role } = copier;
  const keepsPositions = source.pages.every((_page, index) => {
    const request = requests.at(index);
    return request?.source === source && request.pageIndex === index && !request.isBlank;
  });
  const xfa =
    role === 'edited' &&
    keepsPositions &&
    copier.copyEntry(lookupDict(source.catalog, 'AcroForm'), 'XFA');
  if (!xfa) {
    return;
  }
  const form = lookupDict(catalog, 'AcroForm') ?? target.obj({ Fields: [] });
  form.set(PDFName.of('XFA'), xfa);
  catalog.set(PDFName.of('AcroForm'), target.register(form));
  const needsRendering = copier.copyEntry(source.catalog, 'NeedsRendering');
  if (needsRendering) {
    catalog.set(PDFName.of('NeedsRendering'), needsRendering);
  }
}
