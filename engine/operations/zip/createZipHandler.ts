import { Zip, ZipPassThrough } from 'fflate';

import { toUniqueFileNames } from '../../../src/core/fileNames';
import { createZip } from '../../../src/core/operations/createZip';
import { implementOperation } from '../../runtime/implementOperation';

export const createZipHandler = implementOperation(createZip, async (_options, context) => {
  const { inputFiles } = context;
  const entryNames = toUniqueFileNames(inputFiles.map((file) => file.name));
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      await context.appendToLastFile(chunk);
    }
  }

  await context.writeFile('archive.zip', new Uint8Array());
  for (const file of inputFiles) {
    // Entries are stored, because PDFs and images are compressed already.
    const entry = new ZipPassThrough(entryNames[file.index]);
    zip.add(entry);
    entry.push(await file.readBytes(), true);
    await flushChunks();
    context.reportProgress((file.index + 1) / inputFiles.length);
  }
  zip.end();
  await flushChunks();
  return {};
});
