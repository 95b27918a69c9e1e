import {
  arrayAsString,
  CipherTransformFactory,
  PDF17,
  PDF20,
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  typedArrayFor,
  type PDFContext,
} from '@cantoo/pdf-lib';
import { once } from 'es-toolkit';

import { AppError } from '../../../src/core/AppError';
import { isString, lookupNumber, lookupValue } from '../lookups';
import { ObjectCipher } from './ObjectCipher';

// ISO 32000-2, 7.6.4.3.3.
const MAX_PASSWORD_BYTES = 127;
// The encryption dictionary, its CF dictionary and a crypt filter.
const MAX_DICT_DEPTH = 3;
const PASSWORD_ERROR_PATTERN = /NEEDS PASSWORD|Password incorrect/;

/** An unlocked standard security handler. Any document can be written with it. */
export interface Encryption {
  /** Holds no references, so it is valid in any document. */
  dictionary: PDFDict;
  /** Up to revision 4 the key derives from it, so it has to be written along. */
  fileId: Uint8Array;
  cipher: ObjectCipher;
  // These two are functions because a revision 6 password check is slow by design.
  needsPassword(): boolean;
  hasOwnerAccess(): boolean;
}

/** Returns `undefined` for an unencrypted file. */
export function readEncryption(context: PDFContext, password: string): Encryption | undefined {
  const sourceDictionary = context.lookup(context.trailerInfo.Encrypt);
  if (!(sourceDictionary instanceof PDFDict)) {
    return undefined;
  }
  const dictionary = inlineReferences(sourceDictionary, MAX_DICT_DEPTH);
  const fileId = readFileId(context) ?? new Uint8Array();
  for (const candidate of new Set([...encodePassword(password, dictionary), ''])) {
    const factory = deriveKey(dictionary, fileId, candidate);
    if (factory) {
      return {
        dictionary,
        fileId,
        cipher: new ObjectCipher(factory),
        needsPassword: once(() => candidate !== '' && !deriveKey(dictionary, fileId, '')),
        hasOwnerAccess: once(() => isOwnerPassword(factory, fileId, candidate)),
      };
    }
  }
  const code = password === '' ? 'passwordRequired' : 'wrongPassword';
  throw new AppError(code, 'password is neither the user nor the owner password');
}

export function readFileId(context: PDFContext): Uint8Array | undefined {
  const ids = context.lookup(context.trailerInfo.ID);
  const firstId = ids instanceof PDFArray ? ids.lookup(0) : undefined;
  return isString(firstId) ? firstId.asBytes() : undefined;
}

function inlineReferences(dict: PDFDict, depth: number): PDFDict {
  const copy = PDFDict.withContext(dict.context);
  for (const key of depth > 0 ? dict.keys() : []) {
    const value = dict.lookup(key);
    if (value) {
      copy.set(key, value instanceof PDFDict ? inlineReferences(value, depth - 1) : value);
    }
  }
  return copy;
}

/**
 * Returns the forms in which a producer may have hashed `password`. pdf-lib encodes it as UTF-8
 * for revision 6, and takes one byte per character for the others.
 */
function encodePassword(password: string, dictionary: PDFDict): string[] {
  if (lookupNumber(dictionary, 'R') === 6) {
    return [password];
  }
  return [password, arrayAsString(new TextEncoder().encode(password))];
}

/** Returns `undefined` for a wrong password. */
function deriveKey(
  dictionary: PDFDict,
  fileId: Uint8Array,
  password: string,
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

/** ISO 32000-2, 7.6.4.4: algorithm 7 up to revision 4, and algorithm 12 from revision 5. */
function isOwnerPassword(
  factory: CipherTransformFactory,
  fileId: Uint8Array,
  password: string,
): boolean {
  const { dict, encryptionKey, encryptMetadata } = factory;
  const revision = lookupNumber(dict, 'R') ?? 0;
  const [ownerEntry, userEntry] = ['O', 'U'].map((key) => {
    const value = lookupValue(dict, key);
    return isString(value) ? value.asBytes() : new Uint8Array();
  });
  const ownerHash = ownerEntry.subarray(0, 32);
  const bytes = revision === 6 ? new TextEncoder().encode(password) : typedArrayFor(password);
  if (revision >= 5) {
    return (revision === 6 ? new PDF20() : new PDF17()).checkOwnerPassword(
      bytes.subarray(0, MAX_PASSWORD_BYTES),
      ownerEntry.subarray(32, 40),
      userEntry.subarray(0, 48),
      ownerHash,
    );
  }
  const keyBits = encryptionKey.length * 8;
  const key = factory.prepareKeyData(
    fileId,
    factory.decodeUserPassword(bytes, ownerHash, revision, keyBits),
    ownerHash,
    userEntry.subarray(0, 32),
    lookupNumber(dict, 'P') ?? 0,
    revision,
    keyBits,
    encryptMetadata,
  );
  return key !== null;
}
