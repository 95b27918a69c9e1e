import {
  PDFDict,
  PDFName,
  PDFNumber,
  PDFStream,
  type PDFDocument,
  type PDFObject,
} from '@cantoo/pdf-lib';

import { ALTERNATE_TEXT_KEYS } from '../content/ContentEditor';
import { deleteEntries, deleteItems } from '../deleteEntries';
import { lookupDict, lookupItems, lookupValue } from '../lookups';
import { ResourcePruner } from '../ResourcePruner';
import { detachWidgets } from './detachWidgets';
import { listReachableObjects } from './listReachableObjects';

/** Records what was taken off the pages, so that no other part of the file keeps it. */
export class RemovalLog {
  private readonly objects = new Set<PDFObject | undefined>();
  private readonly contentIdsByPage = new Map<PDFDict | undefined, Set<number>>();
  private readonly parentsByWidget = new Map<PDFDict, PDFDict | undefined>();

  /** Records an XObject or annotation that was removed or changed, or a page that lost all content. */
  addObject(object: PDFObject): void {
    this.objects.add(object);
  }

  /** Records a page whose content changed, with the affected marked-content identifiers. */
  addPage(pageNode: PDFDict, contentIds: number[]): void {
    this.contentIdsByPage.set(pageNode, new Set(contentIds));
  }

  /** Records a widget that leaves the form. Call this while it still has its /Parent. */
  addWidget(widget: PDFDict): void {
    this.parentsByWidget.set(widget, lookupDict(widget, 'Parent'));
  }

  /** Call this after the last removal. */
  purgeReferences(document: PDFDocument): void {
    if (this.parentsByWidget.size > 0) {
      detachWidgets(document, this.parentsByWidget);
    }
    if (this.objects.size > 0 || this.contentIdsByPage.size > 0) {
      this.purgeStructureTree(lookupDict(document.catalog, 'StructTreeRoot'));
      pruneResources(document);
    }
  }

  /** Tags refer to objects, and repeat their text as a title, a description or a replacement. */
  private purgeStructureTree(root: PDFDict | undefined): void {
    const ancestry = new Map<PDFDict, { parent?: PDFDict; page?: PDFDict }>(
      root ? [[root, {}]] : [],
    );
    const changedElements = new Set<PDFDict | undefined>();
    for (const [element, { page }] of ancestry) {
      for (const kid of lookupItems(element, 'K')) {
        if (kid instanceof PDFDict && lookupValue(kid, 'S') && !ancestry.has(kid)) {
          ancestry.set(kid, { parent: element, page: lookupDict(kid, 'Pg') ?? page });
        } else if (this.isChangedContent(kid, page) || this.refersToRemovedObject(kid)) {
          changedElements.add(element);
        }
      }
    }
    for (const element of changedElements) {
      const isOnlyKidRemoved = this.refersToRemovedObject(lookupValue(element, 'K'));
      deleteEntries(element, [...ALTERNATE_TEXT_KEYS, 'T', ...(isOnlyKidRemoved ? ['K'] : [])]);
      deleteItems(element, 'K', (kid) => this.refersToRemovedObject(kid));
      changedElements.add(element && ancestry.get(element)?.parent);
    }
  }

  private isChangedContent(kid: PDFObject | undefined, parentPage: PDFDict | undefined): boolean {
    const reference = kid instanceof PDFDict ? kid : undefined;
    const contentId = lookupValue(reference, 'MCID') ?? kid;
    const page = lookupDict(reference, 'Pg') ?? parentPage;
    if (!(contentId instanceof PDFNumber)) {
      return false;
    }
    return this.objects.has(page) || !!this.contentIdsByPage.get(page)?.has(contentId.asNumber());
  }

  private refersToRemovedObject(kid: PDFObject | undefined): boolean {
    return (
      kid instanceof PDFDict &&
      ['Obj', 'Stm', 'StmOwn'].some((key) => this.objects.has(lookupValue(kid, key)))
    );
  }
}

/** Pages and forms often share one resource dictionary, so any of them can list a removed image. */
function pruneResources(document: PDFDocument): void {
  const pages = document.getPages();
  const pruner = new ResourcePruner(pages);
  const { dicts, streams } = listReachableObjects(document.catalog);
  const type3Fonts = dicts.filter((dict) => dict.has(PDFName.of('CharProcs')));
  for (const owner of [...pages.map(({ node }) => node), ...streams, ...type3Fonts]) {
    const dict = owner instanceof PDFStream ? owner.dict : owner;
    const resources = pruner.pruneResources(owner);
    if (resources && resources !== lookupDict(dict, 'Resources')) {
      dict.set(PDFName.Resources, resources);
    }
  }
}
