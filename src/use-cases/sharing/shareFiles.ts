import { createZip } from '../../core/operations/createZip';
import type { LocalFile } from '../../core/ports/FileStore';
import type { DocumentRuntime } from '../Runtime';
import { shareCopy } from './shareCopy';

/** Shares one file under its `name`, or several as `<archiveTitle>.zip`. The files stay. */
export function shareFiles(
  runtime: DocumentRuntime,
  files: LocalFile[],
  archiveTitle: string,
): Promise<void> {
  const { engine, services, storage } = runtime;
  if (files.length === 1) {
    const [file] = files;
    return shareCopy(runtime, file.name, (uri) => services.fileStore.copyFile(file.uri, uri));
  }
  return shareCopy(runtime, `${archiveTitle}.zip`, (uri) =>
    storage.files.withTempDirectory(async (outputDirectoryUri) => {
      const request = { inputFiles: files, options: {}, outputDirectoryUri };
      const { outputFiles } = await engine.run(createZip, request);
      await services.fileStore.moveFile(outputFiles[0].uri, uri);
    }),
  );
}
