import {
  mergeUint8Arrays,
  PDFName,
  type CipherTransformFactory,
  type PDFDict,
  type PDFStream,
} from '@cantoo/pdf-lib';

import { getFilterNames } from '../decodeStream';
import { lookupDict, lookupDicts, lookupName } from '../lookups';

const AES_BLOCK_BYTES = 16;
const IDENTITY_FILTER = PDFName.of('Identity');
const BYTE_RANGE = PDFName.of('ByteRange');
// Versions 1 and 2 have no crypt filters: they apply RC4 to everything.
const RC4_FILTER = PDFName.of('RC4');

interface ObjectId {
  objectNumber: number;
  generationNumber: number;
}

type Cipher = ReturnType<ReturnType<CipherTransformFactory['buildCipherConstructor']>>;

/** ISO 32000-2, 7.6.2: the Contents string of a signature dictionary is never encrypted. */
export function isSignatureContents(dict: PDFDict, key: PDFName): boolean {
  return key === PDFName.Contents && dict.has(BYTE_RANGE);
}

/**
 * Encrypts and decrypts the strings and streams of one file. AES streams go through Web Crypto,
 * since pdf-lib's AES handles only a few megabytes per second.
 */
export class ObjectCipher {
  private readonly factory: CipherTransformFactory;
  private readonly cryptFilters: PDFDict;
  private fileKey: Promise<CryptoKey> | undefined;

  constructor(factory: CipherTransformFactory) {
    this.factory = factory;
    this.cryptFilters = factory.cf ?? factory.dict.context.obj({ RC4: { CFM: 'V2' } });
  }

  decryptString(id: ObjectId, bytes: Uint8Array): Uint8Array {
    return this.createCipher(id, this.factory.strf ?? RC4_FILTER).decryptBlock(bytes, true);
  }

  encryptString(id: ObjectId, bytes: Uint8Array): Uint8Array {
    const filter = this.factory.strf ?? RC4_FILTER;
    const cipher = this.createCipher(id, filter);
    const iv = crypto.getRandomValues(new Uint8Array(AES_BLOCK_BYTES));
    if (!this.usesAes(filter)) {
      return cipher.encrypt(bytes, iv);
    }
    const paddingLength = AES_BLOCK_BYTES - (bytes.length % AES_BLOCK_BYTES);
    const padding = new Uint8Array(paddingLength).fill(paddingLength);
    return mergeUint8Arrays([iv, cipher.encrypt(mergeUint8Arrays([bytes, padding]), iv)]);
  }

  async decryptStream(id: ObjectId, stream: PDFStream): Promise<Uint8Array> {
    const filter = this.getStreamFilter(stream);
    const bytes = stream.getContents();
    if (!this.usesAes(filter)) {
      return this.createCipher(id, filter).decryptBlock(bytes, true);
    }
    const key = await this.getAesKey(id);
    const algorithm = { name: 'AES-CBC', iv: bytes.slice(0, AES_BLOCK_BYTES) };
    try {
      return new Uint8Array(
        await crypto.subtle.decrypt(algorithm, key, bytes.slice(AES_BLOCK_BYTES)),
      );
    } catch {
      // Web Crypto rejects the invalid padding that some producers write and viewers accept.
      return this.createCipher(id, filter).decryptBlock(bytes, true);
    }
  }

  async encryptStream(id: ObjectId, stream: PDFStream): Promise<Uint8Array> {
    const filter = this.getStreamFilter(stream);
    const bytes = stream.getContents();
    const iv = crypto.getRandomValues(new Uint8Array(AES_BLOCK_BYTES));
    if (!this.usesAes(filter)) {
      return this.createCipher(id, filter).encrypt(bytes, iv);
    }
    const key = await this.getAesKey(id);
    const ciphertext = await crypto.subtle.encrypt({ name: 'AES-CBC', iv }, key, bytes.slice());
    return mergeUint8Arrays([iv, new Uint8Array(ciphertext)]);
  }

  private getStreamFilter(stream: PDFStream): PDFName {
    const { algorithm, encryptMetadata, eff, stmf } = this.factory;
    const type = lookupName(stream.dict, 'Type');
    if (type === 'XRef' || (type === 'Metadata' && algorithm >= 4 && !encryptMetadata)) {
      return IDENTITY_FILTER;
    }
    if (getFilterNames(stream)[0] === 'Crypt') {
      const parameters = lookupDicts(stream.dict, 'DecodeParms').at(0);
      return PDFName.of(lookupName(parameters, 'Name') ?? 'Identity');
    }
    return (type === 'EmbeddedFile' ? eff : stmf) ?? RC4_FILTER;
  }

  private usesAes(filter: PDFName): boolean {
    const method = lookupName(lookupDict(this.cryptFilters, filter.decodeText()), 'CFM');
    return method === 'AESV2' || method === 'AESV3';
  }

  private createCipher({ objectNumber, generationNumber }: ObjectId, filter: PDFName): Cipher {
    const { factory, cryptFilters } = this;
    const key = factory.encryptionKey;
    return factory.buildCipherConstructor(
      cryptFilters,
      filter,
      objectNumber,
      generationNumber,
      key,
    )();
  }

  private getAesKey({ objectNumber, generationNumber }: ObjectId): Promise<CryptoKey> {
    const { algorithm, encryptionKey } = this.factory;
    if (algorithm === 5) {
      this.fileKey ??= importAesKey(encryptionKey);
      return this.fileKey;
    }
    return importAesKey(
      this.factory.buildObjectKey(objectNumber, generationNumber, encryptionKey, true),
    );
  }
}

function importAesKey(bytes: Uint8Array): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', bytes.slice(), 'AES-CBC', false, ['encrypt', 'decrypt']);
}
