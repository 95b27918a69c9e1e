import { unzipSync, type Unzipped, type UnzipFileFilter } from 'fflate';

import {
  MAX_DECODED_STREAM_BYTES,
  MAX_OFFICE_FILE_BYTES,
  toMegabytes,
} from '../../../../src/core/limits';
import { createFileError } from '../../../runtime/createFileError';
import type { InputFile } from '../../../runtime/OperationContext';
import { OfficePackage } from './OfficePackage';
import { createNonZipError, createUnsupportedZipError } from './unsupportedFormats';

// Recordings, macros, embedded files and pivot caches are never drawn, so they stay compressed.
const UNUSED_ENTRY_PATTERN =
  /\/(embeddings|pivotCache|externalLinks|model)\/|calcChain\.xml$|\.(mp[34]|m4[av]|mov|avi|wm[av]|wav)$/i;
const MAX_TOTAL_DECODED_BYTES = 2 * MAX_DECODED_STREAM_BYTES;

function unzipEntries(file: InputFile, bytes: Uint8Array, filter: UnzipFileFilter): Unzipped {
  try {
    return unzipSync(bytes, { filter });
  } catch (error) {
    throw createFileError('damagedOfficeFile', file, `cannot unzip: ${String(error)}`);
  }
}

/** Reads only the central directory. fflate never decodes more than an entry's declared size. */
function assertDecodedSizeWithinLimit(file: InputFile, bytes: Uint8Array): void {
  let largestBytes = 0;
  let totalBytes = 0;
  unzipEntries(file, bytes, ({ name, size, originalSize }) => {
    const decodedBytes = Math.max(size, originalSize);
    largestBytes = Math.max(largestBytes, decodedBytes);
    totalBytes += UNUSED_ENTRY_PATTERN.test(name) ? 0 : decodedBytes;
    return false;
  });
  if (largestBytes > MAX_DECODED_STREAM_BYTES || totalBytes > MAX_TOTAL_DECODED_BYTES) {
    const message = `entries decode to ${totalBytes} bytes, the largest to ${largestBytes}`;
    throw createFileError('officeContentTooLarge', file, message, {
      limit: toMegabytes(MAX_DECODED_STREAM_BYTES),
    });
  }
}

/** Opens an Office Open XML file, or throws the error that names what the file is instead. */
export async function openOfficePackage(
  file: InputFile,
): Promise<{ officePackage: OfficePackage; mainPartPath: string }> {
  if (file.sizeBytes === 0) {
    throw createFileError('emptyFile', file, 'sizeBytes is 0');
  }
  if (file.sizeBytes > MAX_OFFICE_FILE_BYTES) {
    const message = `sizeBytes ${file.sizeBytes} exceeds ${MAX_OFFICE_FILE_BYTES}`;
    throw createFileError('fileTooLarge', file, message, {
      limit: toMegabytes(MAX_OFFICE_FILE_BYTES),
    });
  }
  const bytes = await file.readBytes();
  if (String.fromCharCode(bytes[0], bytes[1]) !== 'PK') {
    throw createNonZipError(file, bytes);
  }

  assertDecodedSizeWithinLimit(file, bytes);
  const entries = unzipEntries(file, bytes, ({ name }) => !UNUSED_ENTRY_PATTERN.test(name));
  const officePackage = new OfficePackage(file, entries);
  const mainPartPath = officePackage.findRelatedPaths('', 'officeDocument').at(0);
  if (!mainPartPath?.endsWith('.xml')) {
    throw createUnsupportedZipError(file, officePackage);
  }
  return { officePackage, mainPartPath };
}
