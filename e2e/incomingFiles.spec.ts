import type { Page } from '@playwright/test';
import { encode as encodePng } from 'fast-png';

import type { TestFile } from '../test/engine/EngineHarness';
import { createDocx } from '../test/fixtures/office/createDocx';
import { readPageTexts } from '../test/readers/pdfjs';
import { expect, test } from './support/appTest';

/** In the preview, a drop stands in for another app's share sheet. */
async function shareToApp(page: Page, files: TestFile[]) {
  await page.evaluate(
    (serializedFiles) => {
      const dataTransfer = new DataTransfer();
      for (const { name, bytes } of serializedFiles) {
        dataTransfer.items.add(new File([new Uint8Array(bytes)], name));
      }
      window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    files.map(({ name, bytes }) => ({ name, bytes: [...bytes] })),
  );
}

test('turns shared images into one PDF', async ({ app, page }) => {
  const bytes = encodePng({ width: 8, height: 8, data: new Uint8Array(256).fill(200) });

  await shareToApp(page, [
    { name: '100% año.png', bytes },
    { name: 'b.png', bytes },
  ]);
  await app.tapButton('Run');

  expect(await readPageTexts(await app.receiveSharedFile())).toHaveLength(2);
});

test('converts a shared Word file', async ({ app, page }) => {
  await shareToApp(page, [createDocx('<w:p><w:r><w:t>Minutes</w:t></w:r></w:p>')]);
  await app.tapButton('Run');

  expect(await readPageTexts(await app.receiveSharedFile())).toEqual(['Minutes']);
});
