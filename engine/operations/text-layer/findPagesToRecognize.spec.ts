import { addTextLayer } from '../../../src/core/operations/addTextLayer';
import { findPagesToRecognize } from '../../../src/core/operations/findPagesToRecognize';
import { expect, test } from '../../../test/engine/engineTest';
import { createQuadrantImage } from '../../../test/fixtures/createQuadrantImage';
import { createRecognizedLine } from '../../../test/fixtures/createRecognizedLine';
import { createTextPdf } from '../../../test/fixtures/createTextPdf';

const BODY_TEXT = 'This paragraph was typed and not scanned. '.repeat(8);

function createScanWithText(text) {
  return createTextPdf([text], {
    async customize(document) {
      const { bytes } = createQuadrantImage({ width: 612, height: 792 });
      document.getPage(0).drawImage(await document.embedJpg(Uint8Array.from(bytes)));
    },
  });
}

test('lists a scan with a stamped page number', { tag: '@webkit' }, async ({ engine }) => {
  const { result } = await engine.run(findPagesToRecognize, [await createScanWithText('17')], {});

  expect(result.pages).toEqual([{ pageIndex: 0, aspectRatio: 612 / 792 }]);
});

test('lists a scan under a long typed notice', async ({ engine }) => {
  const { result } = await engine.run(
    findPagesToRecognize,
    [await createScanWithText(BODY_TEXT)],
    {},
  );

  expect(result.pages).toHaveLength(1);
});

test('skips a typed page', async ({ engine }) => {
  const { result } = await engine.run(findPagesToRecognize, [await createTextPdf([BODY_TEXT])], {});

  expect(result.pages).toEqual([]);
});

test('skips a scan that has a text layer', async ({ engine }) => {
  const pages = [{ pageIndex: 0, lines: [createRecognizedLine(['Invoice'])] }];
  const { outputFiles } = await engine.run(addTextLayer, [await createScanWithText('')], { pages });

  const { result } = await engine.run(findPagesToRecognize, outputFiles, {});

  expect(result.pages).toEqual([]);
});

test('refuses a document whose permissions forbid changes', async ({ engine }) => {
  const file = await createTextPdf([''], {
    customize: (document) => document.encrypt({ ownerPassword: 'owner' }),
  });

  await expect(engine.run(findPagesToRecognize, [file], {})).rejects.toMatchObject({
    code: 'ownerPasswordRequired',
  });
});
