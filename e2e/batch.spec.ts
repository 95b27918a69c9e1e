import { unzipSync } from 'fflate';

import { createContentPdf } from '../test/fixtures/createContentPdf';
import { toStreamSyntax } from '../test/fixtures/createRawPdf';
import { createTextPdf } from '../test/fixtures/createTextPdf';
import { expect, test } from './support/appTest';
import { buyPro } from './support/buyPro';

test('watermarks the files before and after a broken one', async ({ app }) => {
  const corruptContent = toStreamSyntax('\xff\xff\xff\xff', '/Filter /FlateDecode');
  await buyPro(app);
  await app.importFiles([
    await createTextPdf(['One'], { name: 'First.pdf' }),
    { ...createContentPdf('', { objects: { 4: corruptContent } }), name: 'Broken.pdf' },
    await createTextPdf(['Two'], { name: 'Last.pdf' }),
  ]);
  await app.openTool('Batch', ['First', 'Broken', 'Last']);

  await app.getByRole('radio', 'Watermark').tap();
  await app.tapButton('Run');

  await expect(app.getByText('1 of 3 files could not be processed')).toBeVisible();
  const archive = await app.receiveSharedFile();
  expect(Object.keys(unzipSync(archive.bytes))).toEqual([
    'First (watermarked).pdf',
    'Last (watermarked).pdf',
  ]);
});
