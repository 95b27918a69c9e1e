/**
 * Revisions 5 and 6 of the standard security handler (ISO 32000-2, 7.6.4.3.3 and 7.6.4.4.7 to
 * 7.6.4.4.9). The password hash runs on Web Crypto, which is many times faster than pdf-lib's.
 */
import {
  AES256Cipher,
  mergeUint8Arrays,
  typedArrayFor,
  type PDFContext,
  type PDFDict,
} from '@cantoo/pdf-lib';
import { sum } from 'es-toolkit';

import { MAX_PASSWORD_BYTES } from '../../../src/core/protection/toPdfPassword';
import { lookupBytes, lookupNumber } from '../lookups';
import type { FileAccess } from './FileAccess';
import { AES_BLOCK_BYTES, importAesKey, toBufferSource } from './ObjectCipher';

const HASH_BYTES = 32;
const SALT_BYTES = 8;
// The O and U entries hold a hash, the salt that it was made with, and the salt of the key.
const KEY_SALT_OFFSET = HASH_BYTES + SALT_BYTES;
const PASSWORD_ENTRY_BYTES = KEY_SALT_OFFSET + SALT_BYTES;
const MIN_ROUND_COUNT = 64;
const REPEATS_PER_ROUND = 64;
const ROUND_DIGESTS = ['SHA-256', 'SHA-384', 'SHA-512'];
const ZERO_IV = new Uint8Array(AES_BLOCK_BYTES);

interface HashInput {
  revision: number;
  password: string;
  /** The U entry for the owner password, and empty for the user password. */
  userEntry: Uint8Array;
}

interface NewProtection {
  userPassword: string;
  ownerPassword: string;
  permissionFlags: number;
}

/** Returns `undefined` for a wrong password. */
export async function unlockAes256(
  dictionary: PDFDict,
  password: string,
): Promise<FileAccess | undefined> {
  const revision = lookupNumber(dictionary, 'R') ?? 0;
  const readEntry = (key: string): Uint8Array =>
    lookupBytes(dictionary, key).subarray(0, PASSWORD_ENTRY_BYTES);
  for (const key of ['O', 'U']) {
    const isOwner = key === 'O';
    const input = { revision, password, userEntry: isOwner ? readEntry('U') : new Uint8Array() };
    const entry = readEntry(key);
    const hash = await hashPassword(input, entry.subarray(HASH_BYTES, KEY_SALT_OFFSET));
    if (hash.every((byte, index) => byte === entry[index])) {
      const cipher = new AES256Cipher(await hashPassword(input, entry.subarray(KEY_SALT_OFFSET)));
      const encryptedKey = readEntry(`${key}E`).subarray(0, HASH_BYTES);
      return { fileKey: cipher.decryptBlock(encryptedKey, false, ZERO_IV), isOwner };
    }
  }
  return undefined;
}

/** Returns a new random key and the revision 6 encryption dictionary that guards it. */
export async function createAes256Dictionary(
  context: PDFContext,
  { userPassword, ownerPassword, permissionFlags }: NewProtection,
): Promise<{ dictionary: PDFDict; fileKey: Uint8Array }> {
  const fileKey = getRandomBytes(HASH_BYTES);
  const user = await createPasswordEntries(userPassword, new Uint8Array(), fileKey);
  const owner = await createPasswordEntries(ownerPassword, user.entry, fileKey);
  // The flags as 64 bits, "T" for encrypted metadata, the constant "adb" and random padding.
  const permissions = getRandomBytes(AES_BLOCK_BYTES);
  new DataView(permissions.buffer).setBigInt64(0, BigInt(permissionFlags), true);
  permissions.set(typedArrayFor('Tadb'), BigInt64Array.BYTES_PER_ELEMENT);
  const dictionary = context.obj({
    Filter: 'Standard',
    V: 5,
    R: 6,
    Length: fileKey.length * 8,
    CF: { StdCF: { AuthEvent: 'DocOpen', CFM: 'AESV3', Length: fileKey.length } },
    StmF: 'StdCF',
    StrF: 'StdCF',
    U: user.entry,
    UE: user.encryptedKey,
    O: owner.entry,
    OE: owner.encryptedKey,
    P: permissionFlags,
    Perms: new AES256Cipher(fileKey).encrypt(permissions, ZERO_IV),
  });
  return { dictionary, fileKey };
}

async function createPasswordEntries(
  password: string,
  userEntry: Uint8Array,
  fileKey: Uint8Array,
): Promise<{ entry: Uint8Array; encryptedKey: Uint8Array }> {
  const salts = [getRandomBytes(SALT_BYTES), getRandomBytes(SALT_BYTES)];
  const [hash, passwordKey] = await Promise.all(
    salts.map((salt) => hashPassword({ revision: 6, password, userEntry }, salt)),
  );
  return {
    entry: mergeUint8Arrays([hash, ...salts]),
    encryptedKey: new AES256Cipher(passwordKey).encrypt(fileKey, ZERO_IV),
  };
}

/** Algorithm 2.B. Revision 5 has only its first step. */
async function hashPassword(
  { revision, password, userEntry }: HashInput,
  salt: Uint8Array,
): Promise<Uint8Array> {
  const passwordBytes = new TextEncoder().encode(password).subarray(0, MAX_PASSWORD_BYTES);
  let hash = await computeDigest('SHA-256', mergeUint8Arrays([passwordBytes, salt, userEntry]));
  let isFinished = revision < 6;
  for (let roundCount = 1; !isFinished; roundCount += 1) {
    const sequence = mergeUint8Arrays([passwordBytes, hash, userEntry]);
    const plaintext = new Uint8Array(sequence.length * REPEATS_PER_ROUND);
    for (let offset = 0; offset < plaintext.length; offset += sequence.length) {
      plaintext.set(sequence, offset);
    }
    const key = await importAesKey(hash.subarray(0, AES_BLOCK_BYTES));
    const iv = hash.slice(AES_BLOCK_BYTES, 2 * AES_BLOCK_BYTES);
    const paddedCiphertext = await crypto.subtle.encrypt({ name: 'AES-CBC', iv }, key, plaintext);
    const ciphertext = new Uint8Array(paddedCiphertext, 0, plaintext.length);
    const digestIndex = sum([...ciphertext.subarray(0, AES_BLOCK_BYTES)]) % ROUND_DIGESTS.length;
    hash = await computeDigest(ROUND_DIGESTS[digestIndex], ciphertext);
    isFinished =
      roundCount >= MIN_ROUND_COUNT && ciphertext[ciphertext.length - 1] <= roundCount - 32;
  }
  return hash.subarray(0, HASH_BYTES);
}

async function computeDigest(algorithm: string, bytes: Uint8Array): Promise<Uint8Array> {
  return new Uint8Array(await crypto.subtle.digest(algorithm, toBufferSource(bytes)));
}

function getRandomBytes(byteCount: number): Uint8Array {
  return crypto.getRandomValues(new Uint8Array(byteCount));
}
