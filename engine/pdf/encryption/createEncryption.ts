import type { PDFContext } from '@cantoo/pdf-lib';

import type { Permissions } from '../../../src/core/protection/protection';
import { createAes256Dictionary } from './aes256Passwords';
import type { Encryption } from './Encryption';
import { encodePermissions } from './isPermitted';
import { ObjectCipher } from './ObjectCipher';

/** Returns new AES-256 protection. */
export async function createEncryption(
  context: PDFContext,
  passwords: { userPassword: string; ownerPassword: string },
  permissions: Permissions,
): Promise<Encryption> {
  const permissionFlags = encodePermissions(permissions);
  const { dictionary, fileKey } = await createAes256Dictionary(context, {
    ...passwords,
    permissionFlags,
  });
  return {
    dictionary,
    cipher: new ObjectCipher(dictionary, fileKey),
    needsPassword: true,
    hasOwnerAccess: true,
  };
}
