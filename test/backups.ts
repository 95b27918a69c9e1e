import JSZip from 'jszip';

import { createBackup } from '../src/use-cases/backup/createBackup';
import { restoreBackup, type RestoreResult } from '../src/use-cases/backup/restoreBackup';
import type { JobControls } from '../src/use-cases/JobControls';
import type { TestFile } from './engine/EngineHarness';
import type { TestRuntime } from './testRuntime';

/** Backs up the Library and takes the archive out of the app's storage. */
export async function createBackupFile(runtime: TestRuntime): Promise<TestFile> {
  const { uri, name } = await createBackup(runtime);
  const bytes = runtime.services.fileStore.readBytes(uri);
  await runtime.services.fileStore.deleteEntry(uri);
  return { name, bytes };
}

export function restoreBackupFile(
  runtime: TestRuntime,
  file: TestFile,
  controls?: JobControls,
): Promise<RestoreResult> {
  return restoreBackup(runtime, runtime.services.filePicker.copyToCache(file), controls);
}

/** Returns a well-formed ZIP with the changes that `edit` makes. */
export async function editArchive(
  { name, bytes }: TestFile,
  edit: (archive: JSZip) => unknown,
): Promise<TestFile> {
  const archive = await JSZip.loadAsync(bytes);
  await edit(archive);
  return { name, bytes: await archive.generateAsync({ type: 'nodebuffer' }) };
}
