import { ZipWriter } from '@zip.js/zip.js/index-native.js';
import { sumBy } from 'es-toolkit';

import { toUniqueFileNames } from '../../../src/core/files/fileNames';
import { createZip } from '../../../src/core/operations/createZip';
import { implementOperation } from '../../runtime/implementOperation';
import { InputFileReader } from './InputFileReader';
import { createByteProgress, openOutputStream } from './openOutputStream';

export const createZipHandler = implementOperation(createZip, async (options, context) => {
  const { inputFiles } = context;
  const entryPaths = options.entryPaths ?? toUniqueFileNames(inputFiles.map(({ name }) => name));
  const totalBytes = sumBy(inputFiles, (file) => file.sizeBytes);
  const addProgress = createByteProgress(context, totalBytes);
  const output = await openOutputStream(context, 'archive.zip', addProgress);
  // Entries are stored, because PDFs and images are compressed already.
  const zip = new ZipWriter(output, { level: 0 });
  for (const file of inputFiles) {
    await zip.add(entryPaths[file.index], new InputFileReader(file));
  }
  await zip.close();
  return {};
});
