import { getMimeType } from '../../core/files/getMimeType';
import { createZip } from '../../core/operations/createZip';
import type { LocalFile } from '../../core/ports/FileStore';
import type { DocumentRuntime } from '../Runtime';

/** Shares one file under its `name`, or several as `<archiveTitle>.zip`. The files stay. */
export async function shareFiles(
  { engine, services, storage }: DocumentRuntime,
  files: LocalFile[],
  archiveTitle: string,
): Promise<void> {
  const fileName = files.length === 1 ? files[0].name : `${archiveTitle}.zip`;
  const exportUri = storage.files.createExportUri(fileName);
  if (files.length === 1) {
    await services.fileStore.copyFile(files[0].uri, exportUri);
  } else {
    await storage.files.withTempDirectory(async (outputDirectoryUri) => {
      const request = { inputFiles: files, options: {}, outputDirectoryUri };
      const { outputFiles } = await engine.run(createZip, request);
      await services.fileStore.moveFile(outputFiles[0].uri, exportUri);
    });
  }
  await services.fileSharer.shareFile(exportUri, getMimeType(fileName));
}
