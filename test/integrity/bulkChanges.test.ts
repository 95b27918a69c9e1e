import { deleteDocuments } from '../../src/use-cases/documents/deleteDocuments';
import { moveDocuments } from '../../src/use-cases/folders';
import { runToolJob } from '../../src/use-cases/tools/runToolJob';
import { splitTool } from '../../src/use-cases/tools/splitTool';
import { createBackupFile, restoreBackupFile } from '../backups';
import { createTextPdf } from '../fixtures/createTextPdf';
import { importTestFile } from '../testRuntime';
import { TestDevice } from './support/TestDevice';

async function countStoreCalls(pageCount) {
  const device = new TestDevice();
  const runtime = await device.launchApp();
  const source = await importTestFile(runtime, await createTextPdf(Array(pageCount).fill('Page')));
  let callCount = 0;
  device.onStorageCall = ({ description }) => {
    callCount += /^(setValues|deleteValues|persistent)/.test(description) ? 1 : 0;
  };

  const { documents } = await runToolJob(runtime, splitTool, {
    inputIds: [source.id],
    options: {},
  });
  const documentIds = documents.map(({ id }) => id);
  await moveDocuments(runtime.storage, documentIds, null);
  const backup = await createBackupFile(runtime);
  await deleteDocuments(runtime, documentIds);
  await restoreBackupFile(runtime, backup);
  return callCount;
}

it('splits, moves, backs up, deletes and restores 20 documents with the store calls of 2', async () => {
  expect(await countStoreCalls(20)).toBe(await countStoreCalls(2));
});
