import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { grantPro, importTestFile, startTestRuntime } from '../../../test/testRuntime';
import { addWatermark } from '../../core/operations/addWatermark';
import { batchTool, type BatchOptions } from './batchTool';
import { runToolJob } from './runToolJob';

const OPTIONS: BatchOptions = {
  toolId: 'watermark',
  ...addWatermark.optionsSchema.parse({ text: 'COPY' }),
  replacesOriginal: false,
  copySuffix: 'watermarked',
};

/** Imports "1", "2" and "3", which have that many pages. */
async function setUpBatch() {
  const runtime = await startTestRuntime();
  await grantPro(runtime);
  const inputIds: string[] = [];
  for (const pageCount of [1, 2, 3]) {
    const file = await createTextPdf(Array(pageCount).fill('Page'), { name: `${pageCount}.pdf` });
    inputIds.push((await importTestFile(runtime, file)).id);
  }
  return { runtime, inputIds };
}

it('continues after a document whose file is gone', async () => {
  const { runtime, inputIds } = await setUpBatch();
  const { documents, files } = runtime.storage;
  await runtime.services.fileStore.deleteEntry(
    files.getRevisionUri(documents.getDocument(inputIds[0])),
  );

  const result = await runToolJob(runtime, batchTool, { inputIds, options: OPTIONS });

  expect(result.documents.map(({ title }) => title)).toEqual([
    '2 (watermarked)',
    '3 (watermarked)',
  ]);
});

it('fails only the document that has no page of the range', async () => {
  const { runtime, inputIds } = await setUpBatch();

  const options = { ...OPTIONS, pageIndexes: [1, 2] };
  const { details } = await runToolJob(runtime, batchTool, { inputIds, options });

  expect(details.map(({ error }) => error?.code)).toEqual(['pageOutOfRange', undefined, undefined]);
});

it('saves nothing when it is cancelled after the first document', async () => {
  const { runtime, inputIds } = await setUpBatch();
  const controller = new AbortController();

  const job = runToolJob(runtime, batchTool, {
    inputIds,
    options: OPTIONS,
    signal: controller.signal,
    onProgress: (fraction) => fraction > 0.5 && controller.abort(),
  });

  await expect(job).rejects.toMatchObject({ code: 'cancelled' });
  expect(runtime.storage.documents.listDocuments()).toHaveLength(3);
});

it('fails only the document that is deleted before its original is replaced', async () => {
  const { runtime, inputIds } = await setUpBatch();

  const { details } = await runToolJob(runtime, batchTool, {
    inputIds,
    options: { ...OPTIONS, replacesOriginal: true },
    onProgress: (fraction) =>
      fraction === 1 && void runtime.storage.documents.deleteDocuments([inputIds[1]]),
  });

  expect(details.map(({ error }) => error?.code)).toEqual([
    undefined,
    'documentNotFound',
    undefined,
  ]);
});

it('ignores Cancel once the first original is replaced', async () => {
  const { runtime, inputIds } = await setUpBatch();
  const controller = new AbortController();
  runtime.storage.documents.records.subscribe(() => controller.abort());

  const { documents } = await runToolJob(runtime, batchTool, {
    inputIds,
    options: { ...OPTIONS, replacesOriginal: true },
    signal: controller.signal,
  });

  expect(documents).toHaveLength(3);
});
