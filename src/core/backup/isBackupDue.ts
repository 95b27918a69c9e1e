import type { Document } from '../entities/Document';
import type { Settings } from '../entities/Settings';

const REMINDER_INTERVAL_MS = 30 * 24 * 60 * 60 * 1000;

/** Whether a document is in no backup, and the last backup or dismissal is at least 30 days old. */
export function isBackupDue(
  documents: readonly Pick<Document, 'updatedAt'>[],
  settings: Pick<Settings, 'lastBackupAt' | 'backupReminderDismissedAt'>,
  nowMs: number,
): boolean {
  const backupMs = parseOptionalDate(settings.lastBackupAt);
  const dismissalMs = parseOptionalDate(settings.backupReminderDismissedAt);
  return (
    nowMs - Math.max(backupMs, dismissalMs) >= REMINDER_INTERVAL_MS &&
    documents.some(({ updatedAt }) => Date.parse(updatedAt) > backupMs)
  );
}

function parseOptionalDate(isoDate: string | null): number {
  return isoDate === null ? -Infinity : Date.parse(isoDate);
}
