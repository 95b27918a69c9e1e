import { getMimeType } from '../../core/files/getMimeType';
import { deleteFiles } from '../deleteFiles';
import type { DocumentRuntime } from '../Runtime';

interface CopyOptions {
  fileName: string;
  /** Whether the copy holds a protected document's content in the clear. */
  isConfidential?: boolean;
}

/**
 * Shares the file that `writeCopy` writes to `uri`. A confidential one is deleted when the system
 * releases it. Any other lasts until the next launch, for a recipient that reads it late.
 */
export async function shareCopy(
  runtime: DocumentRuntime,
  { fileName, isConfidential }: CopyOptions,
  writeCopy: (uri: string) => Promise<void>,
): Promise<void> {
  const uri = runtime.storage.files.createExportUri(fileName);
  const deleteCopy = (): void => void deleteFiles(runtime, [{ uri }]);
  try {
    await writeCopy(uri);
    const onRelease = isConfidential ? deleteCopy : undefined;
    await runtime.services.fileSharer.shareFile(uri, getMimeType(fileName), onRelease);
  } catch (error) {
    deleteCopy();
    throw error;
  }
}
