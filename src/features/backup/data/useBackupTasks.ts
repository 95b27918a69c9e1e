import { playSuccessHaptic } from '../../../components/haptics';
import { usePickers } from '../../../components/usePickers';
import type { LocalFile } from '../../../core/ports/FileStore';
import { useAction } from '../../../hooks/useAction';
import { useCancellableTask, type CancellableTask } from '../../../hooks/useCancellableTask';
import { useRuntime } from '../../../hooks/useRuntime';
import {
  confirmBackupSaved,
  createBackup,
  shareBackup,
  type BackupFile,
} from '../../../use-cases/backup/createBackup';
import { restoreBackup, type RestoreResult } from '../../../use-cases/backup/restoreBackup';

// Android's file providers disagree on the type of a ZIP.
const ZIP_MIME_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

interface BackupTasks {
  backup: CancellableTask<void, BackupFile>;
  restore: CancellableTask<LocalFile, RestoreResult>;
  /** Opens the share sheet when the archive is complete. */
  startBackup: () => void;
  /** Opens the file picker first. */
  startRestore: () => void;
  shareFile: (file: LocalFile) => void;
  /** Records the date of the backup, and clears its outcome. */
  confirmSaved: (file: BackupFile) => void;
}

/** Starting one task clears the outcome of the other. */
export function useBackupTasks(): BackupTasks {
  const runtime = useRuntime();
  const pickers = usePickers();
  const { mutate: shareFile } = useAction(shareBackup);
  const backup = useCancellableTask<void, BackupFile>(async (_variables, controls) => {
    const file = await createBackup(runtime, controls);
    shareFile(file);
    return file;
  });
  const restore = useCancellableTask((file: LocalFile, controls) =>
    restoreBackup(runtime, file, controls),
  );
  const { mutate: startRestore } = useAction(async () => {
    const files = await pickers.pickFiles({ mimeTypes: ZIP_MIME_TYPES, allowsMultiple: false });
    if (files.length > 0) {
      backup.reset();
      restore.start(files[0]);
    }
  });
  const { mutate: confirmSaved } = useAction(async (_runtime, file: BackupFile) => {
    await confirmBackupSaved(runtime, file);
    playSuccessHaptic();
    backup.reset();
  });

  function startBackup(): void {
    restore.reset();
    backup.start();
  }

  return { backup, restore, startBackup, startRestore, shareFile, confirmSaved };
}
