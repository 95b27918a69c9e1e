import { getMimeType } from '../../core/files/getMimeType';
import { deleteFiles } from '../deleteFiles';
import type { DocumentRuntime } from '../Runtime';

/**
 * Shares the file that `writeCopy` writes to `uri`. It is deleted as soon as the system allows,
 * because it can hold the content of a protected document in the clear.
 */
export async function shareCopy(
  runtime: DocumentRuntime,
  fileName: string,
  writeCopy: (uri: string) => Promise<void>,
): Promise<void> {
  const uri = runtime.storage.files.createExportUri(fileName);
  const deleteCopy = (): void => void deleteFiles(runtime, [{ uri }]);
  try {
    await writeCopy(uri);
    await runtime.services.fileSharer.shareFile(uri, getMimeType(fileName), deleteCopy);
  } catch (error) {
    deleteCopy();
    throw error;
  }
}
