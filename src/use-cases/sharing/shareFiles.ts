import { createZip } from '../../core/operations/createZip';
import type { LocalFile } from '../../core/ports/FileStore';
import type { DocumentRuntime } from '../Runtime';
import { shareCopy } from './shareCopy';

export interface ShareableFile extends LocalFile {
  /** Whether the file holds a protected document's content in the clear. */
  isConfidential?: boolean;
}

/** Shares one file under its `name`, or several as `<archiveTitle>.zip`. The files stay. */
export function shareFiles(
  runtime: DocumentRuntime,
  files: ShareableFile[],
  archiveTitle: string,
): Promise<void> {
  const { engine, services, storage } = runtime;
  const isConfidential = files.some((file) => file.isConfidential);
  if (files.length === 1) {
    const [file] = files;
    return shareCopy(runtime, { fileName: file.name, isConfidential }, (uri) =>
      services.fileStore.copyFile(file.uri, uri),
    );
  }
  return shareCopy(runtime, { fileName: `${archiveTitle}.zip`, isConfidential }, (uri) =>
    storage.files.withTempDirectory(async (outputDirectoryUri) => {
      const request = { inputFiles: files, options: {}, outputDirectoryUri };
      const { outputFiles } = await engine.run(createZip, request);
      await services.fileStore.moveFile(outputFiles[0].uri, uri);
    }),
  );
}
