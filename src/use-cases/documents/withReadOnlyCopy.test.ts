import { createApplicationPdf } from '../../../test/fixtures/createFormPdf';
import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { importTestFile, startTestRuntime } from '../../../test/testRuntime';
import { withReadOnlyCopy } from './withReadOnlyCopy';

it('deletes the copy when the callback ends', async () => {
  const runtime = await startTestRuntime();
  const { fileStore } = runtime.services;
  const document = await importTestFile(runtime, await createApplicationPdf());
  const readCopy = jest.fn(async (uri) => fileStore.readBytes(uri));

  await withReadOnlyCopy(runtime, document, new AbortController().signal, readCopy);

  const [[copyUri]] = readCopy.mock.calls;
  expect(() => fileStore.readBytes(copyUri)).toThrow(copyUri);
});

it('makes no copy of a document without a form', async () => {
  const runtime = await startTestRuntime();
  const document = await importTestFile(runtime, await createTextPdf(['Text']));
  const callback = jest.fn();

  await withReadOnlyCopy(runtime, document, new AbortController().signal, callback);

  expect(callback).not.toHaveBeenCalled();
});
