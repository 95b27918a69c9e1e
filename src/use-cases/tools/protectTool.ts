import type { z } from 'zod';

import { decryptDocument } from '../../core/operations/decryptDocument';
import { encryptDocument } from '../../core/operations/encryptDocument';
import { createCopyOrRevision, type CopyOptions } from './createCopyOrRevision';
import type { Tool } from './Tool';

export type Protection = z.output<typeof encryptDocument.optionsSchema>;

export interface ProtectOptions extends CopyOptions {
  /** Null removes the document's protection. */
  protection: Protection | null;
}

export const protectTool: Tool<ProtectOptions> = {
  id: 'protect',
  async execute({ documents: [document], options, runOperation }) {
    const { outputFiles } = options.protection
      ? await runOperation(encryptDocument, options.protection)
      : await runOperation(decryptDocument, {});
    return {
      outputs: [createCopyOrRevision(document, outputFiles[0], options, 'purge')],
      details: undefined,
    };
  },
  afterCommit({ runtime: { passwords }, options: { protection } }, { documents: [document] }) {
    passwords.deletePassword(document.id);
    if (protection) {
      passwords.newPasswordsByRevisionId.set(document.revisionId, protection.userPassword);
    }
  },
};
