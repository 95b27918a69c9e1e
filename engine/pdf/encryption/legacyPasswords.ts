/** Revisions 2 to 4 of the standard security handler: RC4 and AES-128. */
import {
  arrayAsString,
  CipherTransformFactory,
  PDFName,
  PDFNumber,
  typedArrayFor,
  type PDFDict,
} from '@cantoo/pdf-lib';

import { AppError } from '../../../src/core/AppError';
import { lookupBytes, lookupNumber } from '../lookups';
import type { FileAccess } from './FileAccess';

const PASSWORD_ERROR_PATTERN = /NEEDS PASSWORD|Password incorrect/;
const PASSWORD_ENTRY_BYTES = 32;

/** Returns `undefined` for a wrong password. */
export function unlockLegacy(
  dictionary: PDFDict,
  password: string,
  fileId: Uint8Array,
): FileAccess | undefined {
  // The standard has one byte per character, but some producers hash UTF-8.
  for (const byteString of new Set([password, arrayAsString(new TextEncoder().encode(password))])) {
    const factory = deriveKey(dictionary, byteString, fileId);
    if (factory) {
      return {
        fileKey: factory.encryptionKey,
        isOwner: isOwnerPassword(factory, byteString, fileId),
      };
    }
  }
  return undefined;
}

function deriveKey(
  dictionary: PDFDict,
  password: string,
  fileId: Uint8Array,
): CipherTransformFactory | undefined {
  // Versions 1 and 4 have a fixed key length, but pdf-lib would follow a contrary /Length.
  const parameters = dictionary.clone();
  const version = lookupNumber(dictionary, 'V');
  if (version === 1 || version === 4) {
    parameters.set(PDFName.Length, PDFNumber.of(version === 1 ? 40 : 128));
  }
  try {
    return new CipherTransformFactory(parameters, fileId, password);
  } catch (error) {
    if (PASSWORD_ERROR_PATTERN.test(String(error))) {
      return undefined;
    }
    throw new AppError('unsupportedEncryption', String(error));
  }
}

/** ISO 32000-2, 7.6.4.4.6: the owner password decrypts the O entry to the user password. */
function isOwnerPassword(
  factory: CipherTransformFactory,
  password: string,
  fileId: Uint8Array,
): boolean {
  const { dict, encryptionKey, encryptMetadata } = factory;
  const revision = lookupNumber(dict, 'R') ?? 0;
  const ownerEntry = lookupBytes(dict, 'O').subarray(0, PASSWORD_ENTRY_BYTES);
  const keyBits = encryptionKey.length * 8;
  const key = factory.prepareKeyData(
    fileId,
    factory.decodeUserPassword(typedArrayFor(password), ownerEntry, revision, keyBits),
    ownerEntry,
    lookupBytes(dict, 'U').subarray(0, PASSWORD_ENTRY_BYTES),
    lookupNumber(dict, 'P') ?? 0,
    revision,
    keyBits,
    encryptMetadata,
  );
  return key !== null;
}
