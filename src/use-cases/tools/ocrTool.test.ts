import { createProtectedPdf, createTextPdf } from '../../../test/fixtures/createTextPdf';
import { decodeImage, getPixel } from '../../../test/readers/images';
import { startOcrRuntime } from '../../../test/startOcrRuntime';
import { ocrTool } from './ocrTool';
import { runToolJob } from './runToolJob';

const runOcr = (runtime, id) => runToolJob(runtime, ocrTool, { inputIds: [id], options: {} });

it('recognizes a page whose only text is a stamped number', async () => {
  const { runtime, id } = await startOcrRuntime(await createTextPdf(['17']));

  await runOcr(runtime, id);

  expect(await runtime.indexer.getPageTexts(id)).toMatchObject([{ text: 'Invoice\n17' }]);
});

it('leaves the file alone on a second run', async () => {
  const { runtime, id } = await startOcrRuntime(
    await createTextPdf(['A stamp longer than the scan']),
  );
  const { documents } = await runOcr(runtime, id);

  await runOcr(runtime, id);

  expect(runtime.storage.documents.getDocument(id).revisionId).toBe(documents[0].revisionId);
});

it('keeps a protected document protected', async () => {
  const { runtime, id } = await startOcrRuntime(await createProtectedPdf(['1']));
  runtime.passwords.setPassword(id, 'user');

  const { documents } = await runOcr(runtime, id);

  expect(documents).toMatchObject([{ id, encrypted: true }]);
});

it('hides field values from recognition', async () => {
  const form = await createTextPdf(['1'], {
    customize(document) {
      const field = document.getForm().createTextField('name');
      field.setText('Ada Lovelace');
      field.addToPage(document.getPage(0), { x: 72, y: 600 });
    },
  });
  const { runtime, id, recognizeText } = await startOcrRuntime(form);
  let image;
  recognizeText.mockImplementation(async ({ uri }) => {
    image = await decodeImage(runtime.services.fileStore.readBytes(uri));
    return [];
  });

  await runOcr(runtime, id);

  expect(getPixel(image, (72.2 / 612) * image.width, (170 / 792) * image.height)).toEqual([
    255, 255, 255, 255,
  ]);
});
