import { parseDate, PDFDict, PDFName, type PDFDocument, type PDFStream } from '@cantoo/pdf-lib';
import { attempt, compact } from 'es-toolkit';
import mime from 'mime';

import { splitFileName, toUniqueFileNames } from '../../../src/core/files/fileNames';
import { getMimeType } from '../../../src/core/files/getMimeType';
import type { Attachment } from '../../../src/core/operations/listEmbeddedResources';
import { toSingleLine } from '../../../src/core/text/toSingleLine';
import { readNameTreeEntries } from '../../pdf/copier/keyedTrees';
import { findReachableObjects, visitDirectValues } from '../../pdf/findReachableObjects';
import {
  isString,
  lookupDict,
  lookupDicts,
  lookupName,
  lookupNumber,
  lookupStream,
  lookupText,
  lookupValue,
} from '../../pdf/lookups';

// ISO 32000-2, table 43. The last three keys are deprecated.
const FILE_KEYS = ['UF', 'F', 'Unix', 'Mac', 'DOS'];
const EMBEDDED_FILES_KEY = PDFName.of('EF');
const MAX_DESCRIPTION_LENGTH = 1000;

export interface EmbeddedFile {
  stream: PDFStream;
  attachment: Attachment;
}

interface FileUse {
  specification: PDFDict | undefined;
  annotation?: PDFDict;
  pageIndex?: number;
}

/** Returns each embedded file once, under a safe and unique name. */
export function findAttachments(document: PDFDocument): EmbeddedFile[] {
  const files: EmbeddedFile[] = [];
  // Optimizers merge equal streams, so one stream under two names is two files.
  const attachmentsByStream = new Map<PDFStream, Map<string, Attachment>>();
  for (const { specification, annotation, pageIndex } of findFileUses(document)) {
    const streams = lookupDict(specification, 'EF');
    const [stream] = compact(FILE_KEYS.map((key) => lookupStream(streams, key)));
    if (!stream) {
      continue;
    }
    const path = readPath(specification);
    const attachmentsByPath = attachmentsByStream.get(stream) ?? new Map<string, Attachment>();
    let attachment = attachmentsByPath.get(path);
    if (!attachment) {
      attachment = describeFile(stream, path);
      attachmentsByStream.set(stream, attachmentsByPath.set(path, attachment));
      files.push({ stream, attachment });
    }
    const description = lookupText(specification, 'Desc') || lookupText(annotation, 'Contents');
    attachment.description ??= toSingleLine(description ?? '', MAX_DESCRIPTION_LENGTH) || undefined;
    if (pageIndex !== undefined && attachment.pageIndexes.at(-1) !== pageIndex) {
      attachment.pageIndexes.push(pageIndex);
    }
  }
  const fileNames = toUniqueFileNames(files.map(({ attachment }) => attachment.fileName));
  return files.map(({ stream, attachment }, index) => ({
    stream,
    attachment: { ...attachment, fileName: fileNames[index] },
  }));
}

function findFileUses(document: PDFDocument): FileUse[] {
  const { context, catalog } = document;
  const uses: FileUse[] = [];
  const nameTree = lookupDict(lookupDict(catalog, 'Names'), 'EmbeddedFiles');
  for (const [, value] of readNameTreeEntries(nameTree)) {
    const specification = context.lookup(value);
    if (specification instanceof PDFDict) {
      uses.push({ specification });
    }
  }
  for (const [pageIndex, { node }] of document.getPages().entries()) {
    for (const annotation of lookupDicts(node, 'Annots')) {
      uses.push({ specification: lookupDict(annotation, 'FS'), annotation, pageIndex });
    }
  }
  // Almost any object can have associated files (/AF), and media annotations embed files too.
  for (const object of findReachableObjects(context).values()) {
    visitDirectValues(object, (value) => {
      if (value instanceof PDFDict && value.has(EMBEDDED_FILES_KEY)) {
        uses.push({ specification: value });
      }
    });
  }
  return uses;
}

function readPath(specification: PDFDict | undefined): string {
  const path = FILE_KEYS.map((key) => lookupValue(specification, key))
    .filter(isString)
    .find((value) => value.decodeText() !== '');
  if (!path) {
    return '';
  }
  // Many producers write the file system's UTF-8 without the byte order mark that PDF requires.
  const [, utf8Path] = attempt(() =>
    new TextDecoder('utf-8', { fatal: true }).decode(path.asBytes()),
  );
  return utf8Path ?? path.decodeText();
}

function describeFile(stream: PDFStream, path: string): Attachment {
  const parameters = lookupDict(stream.dict, 'Params');
  const declaredType = lookupName(stream.dict, 'Subtype');
  const fileName = addMissingExtension(path.split(/[/\\]/).at(-1) || 'attachment', declaredType);
  const declaredSize = lookupNumber(parameters, 'Size') ?? lookupNumber(stream.dict, 'DL') ?? 0;
  const date = parseDate(
    lookupText(parameters, 'ModDate') ?? lookupText(parameters, 'CreationDate') ?? '',
  );
  return {
    fileName,
    mimeType: mime.getType(fileName) ?? declaredType ?? getMimeType(fileName),
    sizeBytes: declaredSize > 0 ? declaredSize : stream.getContentsSize(),
    modifiedAt: date && !Number.isNaN(date.getTime()) ? date.toISOString() : undefined,
    pageIndexes: [],
  };
}

/** A phone chooses the app for a file by its extension. */
function addMissingExtension(fileName: string, mimeType = ''): string {
  const extension = mimeType === 'application/octet-stream' ? null : mime.getExtension(mimeType);
  return extension && splitFileName(fileName).extension === ''
    ? `${fileName}.${extension}`
    : fileName;
}
