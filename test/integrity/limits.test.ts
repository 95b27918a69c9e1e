import { constants, deflateRawSync } from 'node:zlib';

import { range } from 'es-toolkit';
import { zipSync } from 'fflate';

import { openOfficePackage } from '../../engine/operations/office/package/openOfficePackage';
import { extractEmbeddedResources } from '../../src/core/operations/extractEmbeddedResources';
import { inspectDocument } from '../../src/core/operations/inspectDocument';
import { mergeDocuments } from '../../src/core/operations/mergeDocuments';
import { renderPages } from '../../src/core/operations/renderPages';
import { splitDocument } from '../../src/core/operations/splitDocument';
import { mergeTool } from '../../src/use-cases/tools/mergeTool';
import { runToolJob } from '../../src/use-cases/tools/runToolJob';
import { createRawPdf, MINIMAL_OBJECTS, toStreamSyntax } from '../fixtures/createRawPdf';
import { importTestFile, startTestRuntime } from '../testRuntime';

// Both caps are generous. Most inputs would need gigabytes if their limit were checked late.
const MAX_MEMORY_GROWTH_BYTES = 1_000_000_000;
jest.setTimeout(60_000);

const HUGE_SIZE_BYTES = 4_000_000_000;

let runtime;
let initialMemoryBytes;
let memorySamples;
let samplingTimer;

beforeAll(async () => {
  runtime = await startTestRuntime();
  await runOperation(inspectDocument, [createRawPdf(MINIMAL_OBJECTS)]);
});

// The engine runs in another thread of this process, so the timer fires while it works.
beforeEach(() => {
  initialMemoryBytes = process.memoryUsage.rss();
  memorySamples = [];
  samplingTimer = setInterval(() => memorySamples.push(process.memoryUsage.rss()), 10);
});

afterEach(() => {
  clearInterval(samplingTimer);
  const peakMemoryBytes = Math.max(...memorySamples, process.memoryUsage.rss());
  expect(peakMemoryBytes - initialMemoryBytes).toBeLessThan(MAX_MEMORY_GROWTH_BYTES);
});

function runOperation(operation, files, options = {}) {
  const inputFiles = files.map((file) => runtime.services.filePicker.copyToCache(file));
  return runtime.engine.run(operation, { inputFiles, options });
}

/** Each level of the page tree lists the next one ten times. */
function createPdfWithPageTreeDepth(depth) {
  const nodes = range(depth).map((level) => {
    const kidRef = level === depth - 1 ? '3 0 R ' : `${11 + level} 0 R `;
    return [
      10 + level,
      `<</Type /Pages /Kids [${kidRef.repeat(10)}] /Count ${10 ** (depth - level)}>>`,
    ];
  });
  return createRawPdf({
    ...MINIMAL_OBJECTS,
    ...Object.fromEntries(nodes),
    1: '<</Type /Catalog /Pages 10 0 R>>',
  });
}

function createPdfWithPageCount(pageCount) {
  const pageTree = `<</Type /Pages /Kids [${'3 0 R '.repeat(pageCount)}] /Count ${pageCount}>>`;
  return createRawPdf({ ...MINIMAL_OBJECTS, 2: pageTree });
}

/** Returns a stream that inflates to 4 GB of spaces. Flushed deflate blocks can be repeated. */
function createHugeStream(entries = '') {
  const block = deflateRawSync(Buffer.alloc(HUGE_SIZE_BYTES / 1000, ' '), {
    finishFlush: constants.Z_FULL_FLUSH,
  });
  const data = `x\x9C${block.toString('latin1').repeat(1000)}`;
  return toStreamSyntax(data, `${entries} /Filter /FlateDecode`);
}

it('refuses a PDF above 300 MB without reading it', async () => {
  const inputFiles = [{ uri: 'file:///missing', name: 'Huge.pdf', sizeBytes: HUGE_SIZE_BYTES }];

  const request = runtime.engine.run(inspectDocument, { inputFiles, options: {} });

  await expect(request).rejects.toMatchObject({ code: 'fileTooLarge', details: { limit: 300 } });
});

it('refuses to import a small file that expands to a million pages', async () => {
  const file = createPdfWithPageTreeDepth(6);

  await expect(importTestFile(runtime, file)).rejects.toMatchObject({
    code: 'tooManyPages',
    details: { limit: 10_000 },
  });
});

it('refuses to edit more than 10,000 pages', async () => {
  const request = runOperation(splitDocument, [createPdfWithPageCount(2_000_000)]);

  await expect(request).rejects.toMatchObject({ code: 'tooManyPages' });
});

it('refuses to merge into more than 10,000 pages', async () => {
  const files = [createPdfWithPageCount(5000), createPdfWithPageCount(5001)];

  await expect(runOperation(mergeDocuments, files)).rejects.toMatchObject({
    code: 'tooManyOutputPages',
  });
});

it('refuses a job whose inputs add up to more than 150 MB', async () => {
  const { id } = await importTestFile(runtime, createRawPdf(MINIMAL_OBJECTS));
  await runtime.storage.documents.updateDocument(id, { sizeBytes: 100_000_000 });

  const job = runToolJob(runtime, mergeTool, { inputIds: Array(40).fill(id), options: {} });

  await expect(job).rejects.toMatchObject({ code: 'jobInputTooLarge', details: { limit: 150 } });
});

it('refuses an Office file above 100 MB without reading it', async () => {
  const file = { name: 'Huge.docx', sizeBytes: HUGE_SIZE_BYTES };

  await expect(openOfficePackage(file)).rejects.toMatchObject({
    code: 'fileTooLarge',
    details: { limit: 100 },
  });
});

it('refuses an archive entry above 256 MB', async () => {
  const bytes = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(100) }, { level: 0 }));
  const uncompressedSizeOffset = bytes.indexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(HUGE_SIZE_BYTES, uncompressedSizeOffset);
  const file = { name: 'Huge.xlsx', sizeBytes: bytes.length, readBytes: async () => bytes };

  await expect(openOfficePackage(file)).rejects.toMatchObject({ code: 'officeContentTooLarge' });
});

it('stops decoding a stream at 256 MB', async () => {
  const file = createRawPdf({
    ...MINIMAL_OBJECTS,
    1: `<</Type /Catalog /Pages 2 0 R
      /Names <</EmbeddedFiles <</Names [(a) <</F (huge.txt) /EF <</F 5 0 R>>>>]>>>>>>`,
    5: createHugeStream('/Type /EmbeddedFile'),
  });

  const { result } = await runOperation(extractEmbeddedResources, [file]);

  expect(result.failures).toMatchObject([
    { error: { code: 'streamTooLarge', details: { limit: 256 } } },
  ]);
});

it('refuses to decode an image above 40 megapixels', async () => {
  const file = createRawPdf({
    ...MINIMAL_OBJECTS,
    3: '<</Type /Page /Parent 2 0 R /Contents 4 0 R /Resources <</XObject <</Photo 5 0 R>>>>>>',
    4: toStreamSyntax('/Photo Do'),
    5: createHugeStream(
      '/Subtype /Image /Width 50000 /Height 80000 /ColorSpace /DeviceGray /BitsPerComponent 8',
    ),
  });

  const { result } = await runOperation(extractEmbeddedResources, [file]);

  expect(result.failures).toMatchObject([
    { error: { code: 'embeddedImageTooLarge', details: { limit: 40 } } },
  ]);
});

it('reduces a page image to the largest canvas that iOS draws on', async () => {
  const options = { pageIndexes: [0], widthPx: 100_000 };

  const { result } = await runOperation(renderPages, [createRawPdf(MINIMAL_OBJECTS)], options);

  expect(result.pages).toMatchObject([{ widthPx: 5792, heightPx: 2896 }]);
});
