import { PDFArray, PDFDict, type PDFContext } from '@cantoo/pdf-lib';

import { AppError } from '../../../src/core/AppError';
import { isString, lookupName, lookupNumber } from '../lookups';
import { unlockAes256 } from './aes256Passwords';
import { unlockLegacy } from './legacyPasswords';
import { ObjectCipher } from './ObjectCipher';

const AES_256_VERSION = 5;
// The encryption dictionary, its CF dictionary and a crypt filter.
const MAX_DICT_DEPTH = 3;

/** An unlocked standard security handler. Any document can be written with it. */
export interface Encryption {
  /** Holds no references, so it is valid in any document. */
  dictionary: PDFDict;
  /** Up to revision 4 the key derives from it, so it has to be written along. */
  fileId?: Uint8Array;
  cipher: ObjectCipher;
  /** False for a file with an empty user password. */
  needsPassword: boolean;
  hasOwnerAccess: boolean;
}

/** Returns `undefined` for an unencrypted file. */
export async function readEncryption(
  context: PDFContext,
  password: string,
): Promise<Encryption | undefined> {
  const sourceDictionary = context.lookup(context.trailerInfo.Encrypt);
  if (!(sourceDictionary instanceof PDFDict)) {
    return undefined;
  }
  const dictionary = inlineReferences(sourceDictionary, MAX_DICT_DEPTH);
  const filterName = lookupName(dictionary, 'Filter');
  if (filterName !== 'Standard') {
    throw new AppError('unsupportedEncryption', `security handler "${filterName}" is not Standard`);
  }
  const fileId = readFileId(context) ?? new Uint8Array();
  const unlock = lookupNumber(dictionary, 'V') === AES_256_VERSION ? unlockAes256 : unlockLegacy;
  const publicAccess = await unlock(dictionary, '', fileId);
  const access = (password !== '' && (await unlock(dictionary, password, fileId))) || publicAccess;
  if (!access) {
    const code = password === '' ? 'passwordRequired' : 'wrongPassword';
    throw new AppError(code, 'password is neither the user nor the owner password');
  }
  return {
    dictionary,
    fileId,
    cipher: new ObjectCipher(dictionary, access.fileKey),
    needsPassword: !publicAccess,
    hasOwnerAccess: access.isOwner,
  };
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
