import { uniq } from 'es-toolkit';

import { AppError, hasErrorCode } from '../../core/AppError';
import { pdfSummarySchema, type Document } from '../../core/entities/Document';
import { inspectDocument, type DocumentInspection } from '../../core/operations/inspectDocument';
import { getRemainingLockoutMs } from '../../core/protection/passwordLockout';
import { toEngineInput } from '../documents/runOnDocuments';
import type { DocumentRuntime } from '../Runtime';
import type { PasswordKind } from './PasswordVault';

/** Checks a typed password and keeps it in memory. Throws `wrongPassword` or `passwordLockout`. */
export async function unlockDocument(
  runtime: DocumentRuntime,
  documentId: string,
  typedPassword: string,
  kind: PasswordKind = 'user',
): Promise<void> {
  const { documents, passwordAttempts } = runtime.storage;
  const document = documents.getDocument(documentId);
  const attempts = passwordAttempts.findRecord(documentId);
  const lockoutMs = getRemainingLockoutMs(attempts, Date.now());
  if (lockoutMs > 0) {
    throw new AppError('passwordLockout', `lockoutMs is ${lockoutMs}`, {
      seconds: Math.ceil(lockoutMs / 1000),
    });
  }

  for (const password of listPasswordForms(typedPassword)) {
    const inspection = await inspectWithPassword(runtime, document, password);
    if (inspection && (kind === 'user' || inspection.hasOwnerAccess)) {
      // A full disk must not keep a document locked. The indexer repeats a missing summary.
      await Promise.allSettled([
        documents.updateDocument(
          documentId,
          pdfSummarySchema.parse(inspection),
          document.revisionId,
        ),
        passwordAttempts.deleteRecord(documentId),
      ]);
      // Throws when Protect has changed the password meanwhile.
      documents.assertNotErased(documentId, document.revisionId);
      runtime.passwords.setPassword(documentId, password);
      return;
    }
  }

  const failureCount = (attempts?.failureCount ?? 0) + 1;
  await passwordAttempts.putRecord({ id: documentId, failureCount, lastFailureMs: Date.now() });
  throw new AppError('wrongPassword', `the password is not the ${kind} password`);
}

/**
 * AES-256 writers should apply SASLprep, which includes NFKC, but not all of them do. A password
 * that is pasted from a message can bring whitespace along.
 */
function listPasswordForms(typedPassword: string): string[] {
  const passwords = [typedPassword, typedPassword.trim()];
  return uniq(passwords.flatMap((password) => [password, password.normalize('NFKC')]));
}

/** Returns undefined when `password` does not open the document. */
async function inspectWithPassword(
  runtime: DocumentRuntime,
  document: Document,
  password: string,
): Promise<DocumentInspection | undefined> {
  try {
    const inputFiles = [{ ...toEngineInput(runtime, document), password }];
    const { result } = await runtime.engine.run(inspectDocument, { inputFiles, options: {} });
    return result;
  } catch (error) {
    if (hasErrorCode(error, 'wrongPassword', 'passwordRequired')) {
      return undefined;
    }
    throw error;
  }
}
