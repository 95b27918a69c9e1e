import { PDFDict, PDFName } from '@cantoo/pdf-lib';
import { memoize, range } from 'es-toolkit';

import type { Finding } from '../../../src/core/tools/hiddenData';
import { lookupForm } from '../../pdf/acroForm';
import { isWidget } from '../../pdf/annotations/annotationLookups';
import { PRIVATE_DATA_KEY } from '../../pdf/annotations/pageAnnotations';
import { deleteEntries, keepEntries } from '../../pdf/deleteEntries';
import {
  decodeName,
  decodeTextString,
  lookupDicts,
  lookupText,
  lookupValue,
} from '../../pdf/lookups';
import { removeImageMetadata } from './removeImageMetadata';
import { removeXfa } from './removeXfa';
import type { SanitizeJob } from './SanitizeJob';

const TYPES_BY_KEY = new Map<string, Finding['type']>([
  ['Metadata', 'xmp'],
  ['Thumb', 'thumbnail'],
  ['Alternates', 'thumbnail'],
  ['PieceInfo', 'privateData'],
  ['LastModified', 'privateData'],
  ['CreatorInfo', 'privateData'],
  ['SpiderInfo', 'privateData'],
  ['OPI', 'privateData'],
  [PRIVATE_DATA_KEY, 'privateData'],
]);
// ISO 32000-2, annex E: a vendor's key has a prefix, as in PTEX.FileName and AAPL:AKExtras.
const VENDOR_KEY_PATTERN = /^[A-Za-z]{3,}[.:_]/;

// ISO 32000-2, tables 29 and 31. Any other key of the catalog or of a page is private data.
const CATALOG_KEYS = `Type Version Extensions Pages PageLabels Names Dests ViewerPreferences
  PageLayout PageMode Outlines Threads OpenAction AA URI AcroForm StructTreeRoot MarkInfo Lang
  OutputIntents OCProperties Requirements Collection NeedsRendering AF`.split(/\s+/);
const PAGE_KEYS = `Type Parent Resources MediaBox CropBox BleedBox TrimBox ArtBox BoxColorInfo
  Contents Rotate Group B Dur Trans Annots AA StructParents PZ SeparationInfo Tabs
  TemplateInstantiated PresSteps UserUnit VP AF OutputIntents`.split(/\s+/);

const INFO_KEYS = ['Author', 'Creator', 'Producer', 'Keywords', 'CreationDate', 'ModDate'].map(
  (key) => PDFName.of(key),
);
const INFO = PDFName.of('Info');
/** An annotation has a creation date too, and its texts are content. */
const RECT = PDFName.of('Rect');
const FIELD_VALUE = PDFName.of('V');
const DATE_PATTERN = /^D:\d/;

export function removeMetadata(job: SanitizeJob): void {
  const { document, dicts, addFinding } = job;
  removeDocumentInfo(job);
  removeSignatures(job);
  // XFA has an XMP packet of its own.
  removeXfa(job);
  removeImageMetadata(job);

  const getKeyType = memoize(findKeyType);
  for (const dict of dicts) {
    for (const key of dict.keys()) {
      const type = getKeyType(key);
      if (type) {
        dict.delete(key);
        addFinding(type);
      }
    }
  }
  removeOtherKeys(document.catalog, CATALOG_KEYS, job);
  for (const { node } of document.getPages()) {
    removeOtherKeys(node, PAGE_KEYS, job);
    lookupDicts(node, 'Annots').forEach((annotation) => removeAuthorship(annotation, job));
  }
}

function findKeyType(key: PDFName): Finding['type'] | undefined {
  const text = decodeName(key);
  return VENDOR_KEY_PATTERN.test(text) ? 'privateData' : TYPES_BY_KEY.get(text);
}

/** Placed figures, merged parts and articles can each have a copy of their source's properties. */
function removeDocumentInfo({ document: { context }, dicts, addFinding }: SanitizeJob): void {
  const copies = dicts.filter((dict) => INFO_KEYS.some((key) => dict.has(key)) && !dict.has(RECT));
  const infos = [context.lookup(context.trailerInfo.Info), ...copies];
  for (const info of infos.filter((item) => item instanceof PDFDict)) {
    for (const key of info.keys()) {
      const text = decodeTextString(info.lookup(key));
      if (text !== undefined) {
        info.delete(key);
      }
      if (text) {
        addFinding('property', DATE_PATTERN.test(text) ? undefined : text);
      }
    }
  }
  for (const dict of dicts.filter((item) => item.lookup(INFO) instanceof PDFDict)) {
    dict.delete(INFO);
  }
  context.trailerInfo.Info = undefined;
  // The identifier ties a file to its other versions. Saving creates a new one.
  context.trailerInfo.ID = undefined;
}

/** Rewriting the file invalidates a signature, which still names its signer. */
function removeSignatures({ document, dicts, addFinding }: SanitizeJob): void {
  for (const dict of dicts) {
    const value = dict.lookup(FIELD_VALUE);
    if (value instanceof PDFDict && lookupValue(value, 'ByteRange')) {
      addFinding('signature', lookupText(value, 'Name'));
      dict.delete(FIELD_VALUE);
    }
  }
  deleteEntries(document.catalog, ['Perms', 'DSS']);
  deleteEntries(lookupForm(document), ['SigFlags']);
}

function removeOtherKeys(dict: PDFDict, keys: string[], { addFinding }: SanitizeJob): void {
  range(keepEntries(dict, keys)).forEach(() => addFinding('privateData'));
}

function removeAuthorship(annotation: PDFDict, { addFinding }: SanitizeJob): void {
  // The /T of a widget is the name of its field.
  const authorKeys = isWidget(annotation) ? [] : ['T'];
  const author = authorKeys.length > 0 ? lookupText(annotation, 'T') : undefined;
  if (deleteEntries(annotation, [...authorKeys, 'M', 'CreationDate']) > 0) {
    addFinding('commentAuthor', author);
  }
}
