import { range } from 'es-toolkit';

import { UNINSPECTED_PDF } from '../../src/core/entities/Document';
import { addWatermark } from '../../src/core/operations/addWatermark';
import { startRuntime } from '../../src/use-cases/startRuntime';
import { batchTool, type BatchOptions } from '../../src/use-cases/tools/batchTool';
import { runToolJob } from '../../src/use-cases/tools/runToolJob';
import { expect, test } from '../../test/engine/engineTest';
import { hostEngineInChromium } from '../../test/engine/hostEngineInChromium';
import { createFakeServices, type FakeServices } from '../../test/fakes/createFakeServices';
import { createContentPdf } from '../../test/fixtures/createContentPdf';
import { toPhotoSyntax } from '../../test/fixtures/createImagePdf';
import { getPixel } from '../../test/readers/images';
import { renderWithPdfjs } from '../../test/readers/pdfjs';

const COPY_OPTIONS = { replacesOriginal: false, copySuffix: 'copy' };
const ALL_OPTIONS: BatchOptions[] = [
  { toolId: 'compress', imageQuality: 60, ...COPY_OPTIONS },
  { toolId: 'watermark', ...addWatermark.optionsSchema.parse({ text: 'COPY' }), ...COPY_OPTIONS },
];
const SCAN = createContentPdf('200 0 0 200 0 0 cm /Scan Do', {
  resources: '/XObject <</Scan 5 0 R>>',
  objects: { 5: toPhotoSyntax(240, 240) },
});

/** Stores the files directly, because an import would refuse the broken one. */
async function startProRuntime(services: FakeServices, documentIds: string[], brokenId: string) {
  const runtime = await startRuntime(services);
  await runtime.storage.entitlement.updateValue(() => ({
    proUnlocked: true,
    productId: 'pro',
    transactionId: 'test',
    verifiedAt: new Date().toISOString(),
  }));
  for (const id of documentIds) {
    const bytes = id === brokenId ? SCAN.bytes.subarray(0, 40) : SCAN.bytes;
    const file = services.filePicker.copyToCache({ name: `${id}.pdf`, bytes });
    const fields = { id, title: id, source: 'scan', folderId: null } as const;
    await runtime.storage.documents.createDocument(fields, {
      ...file,
      pdfSummary: UNINSPECTED_PDF,
    });
  }
  return runtime;
}

for (const options of ALL_OPTIONS) {
  test(`a ${options.toolId} batch of 50 scans, one broken, gives 49 that render`, async ({
    browser,
  }) => {
    const services = createFakeServices();
    const inputIds = range(50).map((index) => `scan-${index}`);
    const runtime = await startProRuntime(services, inputIds, 'scan-20');
    const stopEngine = hostEngineInChromium(browser, runtime.engine.connection);

    const { documents } = await runToolJob(runtime, batchTool, { inputIds, options });
    await stopEngine();

    expect(documents).toHaveLength(49);
    for (const document of documents) {
      const bytes = services.fileStore.readBytes(runtime.storage.files.getRevisionUri(document));
      const image = await renderWithPdfjs({ name: document.title, bytes });
      expect(getPixel(image, 5, 5)).not.toEqual([255, 255, 255, 255]);
    }
  });
}
