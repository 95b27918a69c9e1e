import { getMimeType } from '../../core/files/getMimeType';
import type { DocumentRuntime } from '../Runtime';

/** Shares `text` as a file named `fileName`. */
export async function shareText(
  { services, storage }: DocumentRuntime,
  fileName: string,
  text: string,
): Promise<void> {
  const exportUri = storage.files.createExportUri(fileName);
  await services.fileStore.writeText(exportUri, text);
  await services.fileSharer.shareFile(exportUri, getMimeType(fileName));
}
