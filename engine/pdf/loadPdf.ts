import { PDFDocument, type PDFContext } from '@cantoo/pdf-lib';

import { AppError, hasErrorCode, toAppError } from '../../src/core/AppError';
import { createFileError } from '../runtime/createFileError';
import type { InputFile } from '../runtime/OperationContext';
import type { EditablePdf } from './EditablePdf';
import { isPermitted, type Permission } from './encryption/isPermitted';
import { hasEndOfFileMarker, readPdfBytes } from './fileChecks';
import { normalizePageTree } from './normalizePageTree';
import { parsePdf, type ParsedPdf } from './syntax/parsePdf';
import { readFileBody } from './syntax/readFileBody';
import { recoverFileBody } from './syntax/recoverFileBody';

/**
 * Opens an input file for reading its structure or for editing. Throws `ownerPasswordRequired`
 * when the file withholds `permission` from the given password. Stream contents are views of the
 * cached input: replace them, but never modify them in place.
 */
export async function loadPdf(file: InputFile, permission: Permission): Promise<EditablePdf> {
  const bytes = await readPdfBytes(file);
  const { context, encryption } = await parseOrRecover(bytes, file);
  if (!isPermitted(encryption, permission)) {
    throw createFileError('ownerPasswordRequired', file, `permission "${permission}" is withheld`);
  }
  return { document: createDocument(context), encryption };
}

/** Wraps parsed objects without changing any. Call `normalizePageTree` first. */
export function createDocument(context: PDFContext): PDFDocument {
  const [ignoreEncryption, updateMetadata, preserveXfa] = [false, false, true];
  return new PDFDocument(context, ignoreEncryption, updateMetadata, preserveXfa);
}

async function parseOrRecover(bytes: Uint8Array, file: InputFile): Promise<ParsedPdf> {
  try {
    return (await parseIntactPdf(bytes, file)) ?? (await recoverPdf(bytes, file));
  } catch (error) {
    const { code, message, details } = toAppError(error);
    throw createFileError(code, file, message, details);
  }
}

/** Returns `undefined` when the cross-reference does not lead to every page. */
async function parseIntactPdf(bytes: Uint8Array, file: InputFile): Promise<ParsedPdf | undefined> {
  try {
    const parsedPdf = await parsePdf(bytes, file.password ?? '', readFileBody);
    const { pageCount, missingPageCount } = normalizePageTree(parsedPdf.context, file);
    return pageCount > 0 && missingPageCount === 0 ? parsedPdf : undefined;
  } catch (error) {
    if (hasErrorCode(error, 'damagedPdf')) {
      return undefined;
    }
    throw error;
  }
}

async function recoverPdf(bytes: Uint8Array, file: InputFile): Promise<ParsedPdf> {
  const parsedPdf = await parsePdf(bytes, file.password ?? '', recoverFileBody);
  const { pageCount, missingPageCount } = normalizePageTree(parsedPdf.context, file);
  const isTruncated = !hasEndOfFileMarker(bytes);
  if (pageCount === missingPageCount || (isTruncated && missingPageCount > 0)) {
    const message = `pageCount is ${pageCount} and missingPageCount is ${missingPageCount}`;
    throw new AppError(isTruncated ? 'truncatedPdf' : 'damagedPdf', message);
  }
  return parsedPdf;
}
