import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { grantPro, importTestFile, startTestRuntime } from '../../../test/testRuntime';
import { runToolJob } from './runToolJob';
import { sanitizeTool } from './sanitizeTool';

it('erases the original file when it replaces a document', async () => {
  const runtime = await startTestRuntime();
  await grantPro(runtime);
  const original = await importTestFile(runtime, await createTextPdf(['One']));

  await runToolJob(runtime, sanitizeTool, {
    inputIds: [original.id],
    options: { kinds: ['metadata'], replacesOriginal: true, copySuffix: '' },
  });

  const originalUri = runtime.storage.files.getRevisionUri(original);
  expect(await runtime.services.fileStore.getFileSize(originalUri)).toBeNull();
});
