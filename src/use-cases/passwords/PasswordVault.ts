import { Mutex } from 'async-mutex';

import { Observable } from '../../core/async/Observable';
import type { Document } from '../../core/entities/Document';

export type PasswordKind = 'user' | 'owner';

export interface PasswordRequest {
  document: Document;
  kind: PasswordKind;
  /** The prompt calls this with true once `unlockDocument` has succeeded, or false on cancel. */
  settle: (isUnlocked: boolean) => void;
}

/** The passwords of unlocked documents. They live in memory only. */
export class PasswordVault {
  readonly passwordsByDocumentId = new Observable<ReadonlyMap<string, string>>(new Map());
  /** The passwords that Protect has set. They serve Share and leave the document locked. */
  readonly newPasswordsByRevisionId = new Map<string, string>();
  /** The request that the app's password prompt shows. */
  readonly pendingRequest = new Observable<PasswordRequest | null>(null);
  private readonly promptMutex = new Mutex();

  getPassword(documentId: string): string | undefined {
    return this.passwordsByDocumentId.getValue().get(documentId);
  }

  isLocked(document: Document): boolean {
    return document.encrypted && this.getPassword(document.id) === undefined;
  }

  setPassword(documentId: string, password: string): void {
    const passwords = new Map(this.passwordsByDocumentId.getValue());
    this.passwordsByDocumentId.setValue(passwords.set(documentId, password));
  }

  deletePassword(documentId: string): void {
    const passwords = new Map(this.passwordsByDocumentId.getValue());
    if (passwords.delete(documentId)) {
      this.passwordsByDocumentId.setValue(passwords);
    }
  }

  /** Asks the user for a password, and resolves with whether they gave the right one. */
  requestPassword(document: Document, kind: PasswordKind): Promise<boolean> {
    return this.promptMutex.runExclusive(async () => {
      if (kind === 'user' && !this.isLocked(document)) {
        return true;
      }
      const isUnlocked = await new Promise<boolean>((settle) => {
        this.pendingRequest.setValue({ document, kind, settle });
      });
      this.pendingRequest.setValue(null);
      return isUnlocked;
    });
  }
}
