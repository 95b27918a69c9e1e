import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  type PDFDocument,
  type PDFObject,
  type PDFPage,
} from '@cantoo/pdf-lib';

import { lookupDict, lookupDicts, lookupItems, lookupValue } from '../lookups';
import { ResourcePruner } from '../ResourcePruner';
import { readNameTreeEntries, readNumberTree, toByteString } from './keyedTrees';
import { ListIndex } from './ListIndex';
import { appendToGroup, PageAnchoredTree } from './PageAnchoredTree';
import { readPageLabels, type PageLabel } from './pageLabels';

const ACTION_TYPE = PDFName.of('S');
const GO_TO = PDFName.of('GoTo');
const DESTINATION = PDFName.of('D');

export function isGoToAction(dict: PDFDict): boolean {
  return dict.get(ACTION_TYPE) === GO_TO;
}

/** Other children of a structure element refer to marked content or to an annotation. */
export function isStructureElement(value: PDFObject): value is PDFDict {
  return value instanceof PDFDict && !lookupValue(value, 'MCID') && !value.has(PDFName.of('Obj'));
}

/** A document that pages are copied from, indexed by what belongs to each page. */
export class SourceDocument {
  readonly catalog: PDFDict;
  readonly pages: PDFPage[];
  readonly annotationsByPage: PDFDict[][];
  readonly destinationNamesByPage: string[][];
  readonly outline: PageAnchoredTree<PDFDict>;
  readonly fields: PageAnchoredTree<PDFDict>;
  readonly structure: PageAnchoredTree<PDFObject>;
  readonly structureParents: Map<number, PDFObject>;
  readonly pageLabels: (PageLabel | undefined)[];
  readonly layers: Set<PDFObject>;
  readonly listIndex = new ListIndex();
  readonly resourcePruner: ResourcePruner;
  /** Objects that lead to other pages, and are therefore copied only on request. */
  readonly boundaryObjects: Set<PDFObject | undefined>;
  /** Of pages and of annotations. */
  private readonly pageIndexesByObject = new Map<PDFObject | undefined, number>();
  private readonly destinationsByName = new Map<string | undefined, PDFArray>();

  constructor(document: PDFDocument) {
    const { catalog } = document;
    this.catalog = catalog;
    this.pages = document.getPages();
    this.annotationsByPage = this.pages.map(({ node }) => lookupDicts(node, 'Annots'));
    for (const [pageIndex, { node }] of this.pages.entries()) {
      for (const object of [node, ...this.annotationsByPage[pageIndex]]) {
        this.pageIndexesByObject.set(object, pageIndex);
      }
    }
    const outlineRoot = lookupDict(catalog, 'Outlines');
    const structureRoot = lookupDict(catalog, 'StructTreeRoot');
    const form = lookupDict(catalog, 'AcroForm');
    this.destinationNamesByPage = this.indexDestinations();
    this.outline = this.indexOutline(outlineRoot);
    this.fields = this.indexFields(form);
    this.structure = this.indexStructure(structureRoot);
    this.structureParents = readNumberTree(lookupDict(structureRoot, 'ParentTree'));
    this.pageLabels = readPageLabels(catalog, this.pages.length);
    this.layers = new Set(lookupDicts(lookupDict(catalog, 'OCProperties'), 'OCGs'));
    this.resourcePruner = new ResourcePruner(this.pages);
    this.boundaryObjects = new Set([
      catalog,
      lookupDict(catalog, 'Pages'),
      outlineRoot,
      structureRoot,
      form,
      ...this.pageIndexesByObject.keys(),
      ...this.outline.values,
      ...this.fields.values,
      ...this.structure.values,
    ]);
  }

  getNamedDestination(name: string | undefined): PDFArray | undefined {
    return this.destinationsByName.get(name);
  }

  /** `destination` is resolved, and is an array or the name of one. */
  getDestinationPageIndex(destination: PDFObject | undefined): number | undefined {
    const array =
      destination instanceof PDFArray
        ? destination
        : this.getNamedDestination(toByteString(destination));
    const page = array?.lookup(0);
    // Only a link to another file should give a page index, but viewers accept it in any link.
    if (page instanceof PDFNumber) {
      return page.asNumber() in this.pages ? page.asNumber() : undefined;
    }
    return this.pageIndexesByObject.get(page);
  }

  getActionPageIndex(goToAction: PDFDict): number | undefined {
    return this.getDestinationPageIndex(goToAction.lookup(DESTINATION));
  }

  private indexDestinations(): string[][] {
    const { catalog } = this;
    const entries = readNameTreeEntries(lookupDict(lookupDict(catalog, 'Names'), 'Dests'));
    for (const [name, value] of lookupDict(catalog, 'Dests')?.entries() ?? []) {
      entries.push([name.decodeText(), value]);
    }
    const namesByPage = this.pages.map((): string[] => []);
    for (const [name, value] of entries) {
      const target = catalog.context.lookup(value);
      const destination = target instanceof PDFDict ? target.lookup(DESTINATION) : target;
      const pageIndex = this.getDestinationPageIndex(destination);
      if (
        destination instanceof PDFArray &&
        pageIndex !== undefined &&
        !this.destinationsByName.has(name)
      ) {
        this.destinationsByName.set(name, destination);
        namesByPage[pageIndex].push(name);
      }
    }
    return namesByPage;
  }

  private indexOutline(root: PDFDict | undefined): PageAnchoredTree<PDFDict> {
    const getChildren = (item: PDFDict | undefined): PDFDict[] =>
      followLinks(lookupDict(item, 'First'), 'Next');
    return new PageAnchoredTree({
      roots: getChildren(root),
      getChildren,
      getPageIndex: ({ value }) => {
        const action = lookupDict(value, 'A');
        return action && isGoToAction(action)
          ? this.getActionPageIndex(action)
          : this.getDestinationPageIndex(lookupValue(value, 'Dest'));
      },
    });
  }

  private indexFields(form: PDFDict | undefined): PageAnchoredTree<PDFDict> {
    const [subtypeKey, widgetSubtype] = [PDFName.of('Subtype'), PDFName.of('Widget')];
    const fields = new Set(
      this.annotationsByPage
        .flat()
        .filter((annotation) => annotation.get(subtypeKey) === widgetSubtype),
    );
    // Viewers follow a widget's Parent, even when that field does not list it among its Kids.
    const kidsByParent = new Map<PDFDict | undefined, PDFDict[]>();
    for (const field of fields) {
      const parent = lookupDict(field, 'Parent');
      appendToGroup(kidsByParent, parent, field);
      fields.add(parent ?? field);
    }
    return new PageAnchoredTree({
      roots: [
        ...lookupDicts(form, 'Fields').flatMap((field) => followLinks(field, 'Parent').slice(-1)),
        ...(kidsByParent.get(undefined) ?? []),
      ],
      getChildren: (field) => [...lookupDicts(field, 'Kids'), ...(kidsByParent.get(field) ?? [])],
      getPageIndex: ({ value, childCount }) =>
        this.pageIndexesByObject.get(value) ??
        (childCount === 0 ? this.pageIndexesByObject.get(lookupValue(value, 'P')) : undefined),
    });
  }

  private indexStructure(root: PDFDict | undefined): PageAnchoredTree<PDFObject> {
    const getKids = (element: PDFDict | undefined): PDFObject[] =>
      lookupItems(element, 'K').filter((kid) => kid instanceof PDFDict || kid instanceof PDFNumber);
    const findPageIndex = (value: PDFObject | undefined, key: string): number | undefined =>
      value instanceof PDFDict ? this.pageIndexesByObject.get(lookupValue(value, key)) : undefined;
    // An element that names no page, such as an empty table cell, stays with its predecessor.
    let currentPageIndex = 0;
    return new PageAnchoredTree({
      roots: getKids(root),
      getChildren: (value) => (isStructureElement(value) ? getKids(value) : []),
      getPageIndex: ({ value, parent, childCount }) => {
        currentPageIndex =
          findPageIndex(value, 'Obj') ??
          findPageIndex(value, 'Pg') ??
          findPageIndex(parent?.value, 'Pg') ??
          currentPageIndex;
        return childCount === 0 ? currentPageIndex : undefined;
      },
    });
  }
}

/** Returns `first` and every dictionary that `key` leads to from it, up to the first repeat. */
function followLinks(first: PDFDict | undefined, key: string): PDFDict[] {
  const dicts = new Set<PDFDict>();
  for (let dict = first; dict && !dicts.has(dict); dict = lookupDict(dict, key)) {
    dicts.add(dict);
  }
  return [...dicts];
}
