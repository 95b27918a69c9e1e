import { usePickers } from '../../../components/usePickers';
import type { LocalFile } from '../../../core/ports/FileStore';
import { useAction } from '../../../hooks/useAction';
import { useCancellableTask, type CancellableTask } from '../../../hooks/useCancellableTask';
import { useRuntime } from '../../../hooks/useRuntime';
import { createBackup, shareBackup } from '../../../use-cases/backup/createBackup';
import { restoreBackup, type RestoreResult } from '../../../use-cases/backup/restoreBackup';

// Android's file providers disagree on the type of a ZIP.
const ZIP_MIME_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

interface BackupTasks {
  backup: CancellableTask<void, LocalFile>;
  restore: CancellableTask<LocalFile, RestoreResult>;
  /** Opens the share sheet when the archive is complete. */
  startBackup: () => void;
  /** Opens the file picker first. */
  startRestore: () => void;
  shareFile: (file: LocalFile) => void;
}

/** Starting one task clears the outcome of the other. */
export function useBackupTasks(): BackupTasks {
  const runtime = useRuntime();
  const pickers = usePickers();
  const { mutate: shareFile } = useAction(shareBackup);
  const backup = useCancellableTask<void, LocalFile>(async (_variables, controls) => {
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

  function startBackup(): void {
    restore.reset();
    backup.start();
  }

  return { backup, restore, startBackup, startRestore, shareFile };
}
