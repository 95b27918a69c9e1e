import { PDFArray, PDFHeader, PDFName, type PDFDict, type PDFObject } from '@cantoo/pdf-lib';

import { findUnusedName } from '../findUnusedName';
import { lookupDict, lookupValue } from '../lookups';
import { readVersion } from '../readVersion';
import { removeConformanceClaims, removePageThumbnails } from '../xmpEdits';
import { copyExplicitDestination } from './copyDestinations';
import { readNameTreeEntries, writeNameTree } from './keyedTrees';
import type { EntryOverrides, ObjectCopier } from './ObjectCopier';

/** What describes the pages of a document wherever they go. */
const PORTABLE_KEYS = [
  'Extensions',
  'Lang',
  'MarkInfo',
  'Metadata',
  'OutputIntents',
  'PageLayout',
  'ViewerPreferences',
];

/** What the copier rebuilds, or what holds only for the source's own pages and bytes. */
const REBUILT_KEYS = new Set([
  'AcroForm',
  'AF',
  'Dests',
  'DPartRoot',
  'DSS',
  'Names',
  'NeedsRendering',
  'OCProperties',
  'OpenAction',
  'Outlines',
  'PageLabels',
  'Pages',
  'Perms',
  'StructTreeRoot',
  'Threads',
  'Type',
  'Version',
]);

/** Copies the metadata and viewer settings of the first source. An edit keeps all its entries. */
export function copyCatalogEntries(catalog: PDFDict, copiers: ObjectCopier[]): void {
  const [copier] = copiers;
  const sourceCatalog = copier.source.catalog;
  const { trailerInfo } = catalog.context;
  trailerInfo.Info = copier.copyValue(sourceCatalog.context.trailerInfo.Info);
  setHighestVersion(catalog, copiers);
  if (copier.role !== 'edited') {
    setEntries(catalog, copier.copyEntries(sourceCatalog, PORTABLE_KEYS));
    return;
  }
  trailerInfo.ID = copier.copyValue(sourceCatalog.context.trailerInfo.ID);
  // Private application data, such as Acrobat's search index, can repeat the text of any page.
  const keys = sourceCatalog
    .keys()
    .map((key) => key.decodeText())
    .filter((key) => !REBUILT_KEYS.has(key) && (copier.hasAllPages || key !== 'PieceInfo'));
  const openAction = lookupValue(sourceCatalog, 'OpenAction');
  setEntries(catalog, {
    ...copier.copyEntries(sourceCatalog, keys),
    OpenAction:
      openAction instanceof PDFArray
        ? copyExplicitDestination(copier, openAction)
        : copier.copyValue(openAction),
  });
}

/** Joins what belongs to whole documents: attachments, scripts, articles and other named objects. */
export function copyDocumentObjects(
  catalog: PDFDict,
  copiers: ObjectCopier[],
  destinationsByName: Map<string, PDFObject>,
): void {
  const { context } = catalog;
  const trees = new Map([['Dests', destinationsByName]]);
  for (const copier of copiers) {
    const sourceTrees = lookupDict(copier.source.catalog, 'Names');
    for (const treeKey of getTreeKeys(copier, sourceTrees)) {
      const entries = trees.get(treeKey) ?? new Map<string, PDFObject>();
      trees.set(treeKey, entries);
      for (const [name, value] of readNameTreeEntries(lookupDict(sourceTrees, treeKey))) {
        const copy = copier.copyValue(value);
        if (copy) {
          entries.set(
            findUnusedName(name, (candidate) => entries.has(candidate)),
            copy,
          );
        }
      }
    }
  }
  const roots = [...trees]
    .filter(([, entries]) => entries.size > 0)
    .map(([treeKey, entries]) => [treeKey, writeNameTree(context, entries)] as const);
  const joinArrays = (key: string, selectedCopiers: ObjectCopier[]): PDFObject | undefined => {
    const items = selectedCopiers.flatMap((copier) => copier.copyItems(copier.source.catalog, key));
    return items.length > 0 ? context.register(context.obj(items)) : undefined;
  };
  setEntries(catalog, {
    Names: roots.length > 0 ? context.obj(Object.fromEntries(roots)) : undefined,
    AF: joinArrays(
      'AF',
      copiers.filter(({ role }) => role !== 'excerpted'),
    ),
    Threads: joinArrays(
      'Threads',
      copiers.filter(({ hasAllPages }) => hasAllPages),
    ),
  });
}

/** Removes what the copied XMP says that is no longer true. Call it after the last flush. */
export function updateCopiedMetadata(catalog: PDFDict, copiers: ObjectCopier[]): void {
  if (copiers.some(({ source }) => source !== copiers[0].source)) {
    removeConformanceClaims(catalog);
  }
  if (!copiers[0].hasAllPages) {
    removePageThumbnails(catalog);
  }
}

function getTreeKeys(copier: ObjectCopier, sourceTrees: PDFDict | undefined): string[] {
  if (copier.role === 'excerpted') {
    // The scripts of fields call functions that document-level scripts define.
    return copier.selectNodes(copier.source.fields).length > 0 ? ['JavaScript'] : [];
  }
  return (sourceTrees?.keys() ?? [])
    .map((key) => key.decodeText())
    .filter((key) => key !== 'Dests');
}

function setHighestVersion({ context }: PDFDict, copiers: ObjectCopier[]): void {
  const [highestVersion] = copiers
    .map(({ source }) => readVersion(source.catalog))
    .sort()
    .reverse();
  const [major, minor] = highestVersion.split('.').map(Number);
  context.header = PDFHeader.forVersion(major, minor);
}

function setEntries(dict: PDFDict, entries: EntryOverrides): void {
  for (const [key, value] of Object.entries(entries)) {
    if (value) {
      dict.set(PDFName.of(key), value);
    }
  }
}
