import { createCanvas } from '@napi-rs/canvas';

import { findHiddenData } from '../../../src/core/operations/findHiddenData';
import { sanitizeDocument } from '../../../src/core/operations/sanitizeDocument';
import { hiddenDataKindSchema } from '../../../src/core/tools/hiddenData';
import { expect, test } from '../../../test/engine/engineTest';
import {
  createContentPdf,
  toFormSyntax,
  toTextSyntax,
} from '../../../test/fixtures/createContentPdf';
import { createRawPdf, MINIMAL_OBJECTS, toStreamSyntax } from '../../../test/fixtures/createRawPdf';
import { createProtectedPdf, createTextPdf } from '../../../test/fixtures/createTextPdf';
import { dumpObjects } from '../../../test/readers/dumpObjects';
import { countDarkPixels } from '../../../test/readers/images';
import { readPages, readPageTexts, renderWithPdfjs } from '../../../test/readers/pdfjs';

const SECRET_STREAM = { 5: toStreamSyntax('Secret') };
const SECRET_TEXT = toTextSyntax('Secret', 10, 100);
const SCRIPT = '<</S /JavaScript /JS (Secret)>>';
const ADDRESS = '<</S /URI /URI (https://example.com/Secret)>>';
const FILE = '<</Type /Filespec /F (Secret.txt) /EF <</F 5 0 R>>>>';
const JPEG = createCanvas(8, 8).toBuffer('image/jpeg').toString('latin1');
const EXIF_JPEG = `${JPEG.slice(0, 2)}\xff\xe1\x00\x0eExif\0\0Secret${JPEG.slice(2)}`;
const IMAGE = '/Subtype /Image /Width 8 /Height 8 /ColorSpace /DeviceRGB /BitsPerComponent 8';

function createPdfWithCatalog(catalog: string) {
  return createContentPdf('', { catalog, objects: SECRET_STREAM });
}

function createPdfWithAnnotation(entries: string) {
  const page = `/Annots [<</Type /Annot /Rect [0 0 50 50] ${entries}>>]`;
  return createContentPdf('', { page, objects: SECRET_STREAM });
}

function createPdfWithImage(data: string, entries = '/Filter /DCTDecode') {
  return createContentPdf('100 0 0 100 0 0 cm /X Do', {
    resources: '/XObject <</X 6 0 R>>',
    objects: { ...SECRET_STREAM, 6: toStreamSyntax(data, `${IMAGE} ${entries}`) },
  });
}

/** /On is a visible layer, /Off a hidden one, and /X a form with `formContent`. */
function createLayeredPdf(content: string, { formContent = '', formEntries = '', page = '' } = {}) {
  return createContentPdf(content, {
    catalog: '/OCProperties <</OCGs [5 0 R 6 0 R] /D <</OFF [6 0 R] /Order [[(Secret) 6 0 R]]>>>>',
    page,
    resources:
      '/Properties <</On 5 0 R /Off 6 0 R /NotOff 7 0 R /NotOn 8 0 R>> /XObject <</X 9 0 R>>',
    objects: {
      5: '<</Type /OCG /Name (Public)>>',
      6: '<</Type /OCG /Name (Secret layer)>>',
      7: '<</Type /OCMD /OCGs [6 0 R] /P /AllOff>>',
      8: '<</Type /OCMD /VE [/Not 5 0 R]>>',
      9: toFormSyntax(formContent, formEntries),
    },
  });
}

const FILES_BY_KIND = {
  metadata: {
    'the XMP of the document': createPdfWithCatalog('/Metadata 5 0 R'),
    'the XMP of an image': createPdfWithImage(JPEG, '/Filter /DCTDecode /Metadata 5 0 R'),
    'the Exif of a JPEG': createPdfWithImage(EXIF_JPEG),
    'data after the end of a JPEG': createPdfWithImage(`${JPEG}Secret`),
    'the XML box of a JPEG 2000': createPdfWithImage(
      '\0\0\0\x0exml Secret\0\0\0\0jp2c codestream',
      '/Filter /JPXDecode',
    ),
    'the Exif of an inline JPEG': createContentPdf(
      `BI /W 8 /H 8 /CS /RGB /BPC 8 /F /DCT ID ${EXIF_JPEG} EI`,
    ),
    'private application data': createPdfWithCatalog('/PieceInfo <</App <</Private 5 0 R>>>>'),
    'the properties of a placed figure': createContentPdf('', {
      resources: '/Properties <</MC0 <</Title (Secret) /Creator (Editor)>>>>',
    }),
    'an unknown entry of the catalog': createPdfWithCatalog('/Tracking (Secret)'),
    'the source path of a figure': createPdfWithImage('', '/PTEX.FileName (/home/Secret)'),
    'a page thumbnail': createContentPdf('', { page: '/Thumb 5 0 R', objects: SECRET_STREAM }),
    'the author of a comment': createPdfWithAnnotation('/Subtype /Text /T (Secret)'),
    'the name in a signature': createPdfWithCatalog(
      '/AcroForm <</Fields [<</FT /Sig /V <</ByteRange [0 1 2 3] /Name (Secret)>>>>]>>',
    ),
  },
  links: {
    'a link': createPdfWithAnnotation(`/Subtype /Link /A ${ADDRESS}`),
    'the tag of a link with a border': createContentPdf('', {
      catalog: '/StructTreeRoot <</K <</S /Link /K <</Type /OBJR /Obj 5 0 R>> /Alt (Secret)>>>>',
      page: '/Annots [5 0 R]',
      objects: { 5: '<</Subtype /Link /Rect [0 0 50 50] /Border [0 0 1]>>' },
    }),
    'the address of a bookmark': createPdfWithCatalog(`/Outlines <</First <</A ${ADDRESS}>>>>`),
  },
  scripts: {
    'a document script': createPdfWithCatalog(`/Names <</JavaScript <</Names [(a) ${SCRIPT}]>>>>`),
    'the action on opening': createPdfWithCatalog('/OpenAction <</S /Launch /F (Secret)>>'),
    'the script of a field': createPdfWithAnnotation(`/Subtype /Widget /AA <</K ${SCRIPT}>>`),
    'a script after a jump': createPdfWithCatalog(
      `/Outlines <</First <</A <</S /GoTo /D [3 0 R /Fit] /Next [${SCRIPT}]>>>>>>`,
    ),
  },
  attachments: {
    'an attachment': createPdfWithCatalog(`/Names <</EmbeddedFiles <</Names [(a) ${FILE}]>>>>`),
    'an associated file': createPdfWithImage('', `/AF [${FILE}]`),
    'a file on a page': createPdfWithAnnotation(`/Subtype /FileAttachment /FS ${FILE}`),
    'a sound': createPdfWithAnnotation('/Subtype /Sound /Sound 5 0 R'),
  },
  hiddenLayers: {
    'hidden text': createLayeredPdf(`/OC /Off BDC /OC /On BDC EMC ${SECRET_TEXT} EMC`),
    'text hidden by an expression': createLayeredPdf(`/OC /NotOn BDC ${SECRET_TEXT} EMC`),
    'hidden text in a form': createLayeredPdf('/X Do', {
      formContent: `/OC /Off BDC ${SECRET_TEXT} EMC`,
    }),
    'a form on a hidden layer': createLayeredPdf('/X Do', {
      formContent: SECRET_TEXT,
      formEntries: '/OC 6 0 R',
    }),
    'a hidden inline image': createLayeredPdf(
      '/OC /Off BDC BI /W 6 /H 1 /CS /G /BPC 8 ID Secret EI EMC',
    ),
    'a hidden note': createLayeredPdf('', {
      page: '/Annots [<</Subtype /Text /Rect [0 0 9 9] /Contents (Secret) /OC 6 0 R>>]',
    }),
  },
};

for (const kind of hiddenDataKindSchema.options) {
  for (const [description, file] of Object.entries(FILES_BY_KIND[kind])) {
    test(`removes ${description} as ${kind}`, async ({ engine }) => {
      const { outputFiles } = await engine.run(sanitizeDocument, [file], { kinds: [kind] });

      expect(await dumpObjects(outputFiles[0])).not.toContain('Secret');
    });

    test(`keeps ${description} when ${kind} is off`, async ({ engine }) => {
      const kinds = hiddenDataKindSchema.options.filter((otherKind) => otherKind !== kind);

      const { outputFiles } = await engine.run(sanitizeDocument, [file], { kinds });

      expect(await dumpObjects(outputFiles[0])).toContain('Secret');
    });
  }
}

const FILES_WITH_VISIBLE_CONTENT = {
  'text that follows hidden text': createLayeredPdf(
    'BT /F1 12 Tf 10 100 Td /OC /Off BDC (Secret) Tj EMC (Public) Tj ET',
  ),
  'content after a hidden change of state': createLayeredPdf(
    '/OC /Off BDC 2 0 0 2 0 0 cm 0 0 30 30 re W f EMC 20 20 50 50 re f',
  ),
  'content that shows because a layer is off': createLayeredPdf(
    '/OC /NotOff BDC 0 0 50 50 re f EMC',
  ),
  'a JPEG with Exif': createPdfWithImage(EXIF_JPEG),
  'a form that is named like a metadata entry': createContentPdf('/Thumb Do', {
    resources: '/XObject <</Thumb 5 0 R>>',
    objects: { 5: toFormSyntax('0 0 50 50 re f') },
  }),
};

for (const [description, file] of Object.entries(FILES_WITH_VISIBLE_CONTENT)) {
  test(`renders ${description} as before`, async ({ engine }) => {
    const { outputFiles } = await engine.run(sanitizeDocument, [file], {});

    const [expected, actual] = [await renderWithPdfjs(file), await renderWithPdfjs(outputFiles[0])];
    expect(countDarkPixels(expected)).toBeGreaterThan(0);
    expect(Buffer.compare(Buffer.from(actual.data), Buffer.from(expected.data))).toBe(0);
  });
}

test('removes the document properties', { tag: '@webkit' }, async ({ engine }) => {
  const file = await createTextPdf(['One'], { customize: (document) => document.setAuthor('Ada') });

  const { outputFiles } = await engine.run(sanitizeDocument, [file], {});

  expect(await dumpObjects(outputFiles[0])).not.toMatch(/Author|Producer|CreationDate/);
});

test('removes the outlines of hidden drawings and of their clipping paths', async ({ engine }) => {
  const file = createLayeredPdf('q 77 77 9 9 re W n /OC /Off BDC 88 88 m 99 99 l S EMC Q');

  const { outputFiles } = await engine.run(sanitizeDocument, [file], {});

  expect(await dumpObjects(outputFiles[0])).not.toMatch(/77 77|88 88/);
});

test.describe('with every kind off, an earlier revision', () => {
  const file = createRawPdf({ ...MINIMAL_OBJECTS, 4: SECRET_STREAM[5] }, { 4: MINIMAL_OBJECTS[4] });

  test('is reported', async ({ engine }) => {
    const { result } = await engine.run(sanitizeDocument, [file], { kinds: [] });

    expect(result.findings).toEqual([{ type: 'revision', count: 1, examples: [] }]);
  });

  test('is removed', async ({ engine }) => {
    const { outputFiles } = await engine.run(sanitizeDocument, [file], { kinds: [] });

    expect(Buffer.from(outputFiles[0].bytes).includes('Secret')).toBe(false);
  });
});

test('keeps the visible border of a removed link', async ({ engine }) => {
  const page = '/Annots [<</Subtype /Link /Rect [10 10 60 60] /Border [0 0 2]>>]';

  const { outputFiles } = await engine.run(sanitizeDocument, [createContentPdf('', { page })], {});

  expect(countDarkPixels(await renderWithPdfjs(outputFiles[0]))).toBe(400);
});

test('keeps a link working when only its script is removed', async ({ engine }) => {
  const file = createPdfWithAnnotation(`/Subtype /Link /A <</S /JavaScript /Next ${ADDRESS}>>`);

  const { outputFiles } = await engine.run(sanitizeDocument, [file], { kinds: ['scripts'] });

  const [page] = await readPages(outputFiles[0]);
  expect(await page.getAnnotations()).toMatchObject([{ url: 'https://example.com/Secret' }]);
});

test('refuses a layered page that it cannot read', async ({ engine }) => {
  const file = createLayeredPdf('/X Do', {
    formContent: '\xff\xff\xff\xff',
    formEntries: '/Filter /FlateDecode',
  });

  const response = engine.run(sanitizeDocument, [file], {});

  await expect(response).rejects.toMatchObject({ code: 'damagedPdf' });
});

test('keeps the password', async ({ engine }) => {
  const file = { ...(await createProtectedPdf(['One'])), password: 'user' };

  const { outputFiles } = await engine.run(sanitizeDocument, [file], {});

  await expect(readPageTexts(outputFiles[0])).rejects.toThrow('No password given');
  expect(await readPageTexts({ ...outputFiles[0], password: 'user' })).toEqual(['One']);
});

test('lists what it finds, with examples', { tag: '@webkit' }, async ({ engine }) => {
  const file = createLayeredPdf('', { page: `/Annots [<</Subtype /Link /A ${ADDRESS}>>]` });

  const { result } = await engine.run(findHiddenData, [file], {});

  expect(result.findings).toEqual([
    { type: 'link', count: 1, examples: ['https://example.com/Secret'] },
    { type: 'hiddenLayer', count: 1, examples: ['Secret layer'] },
  ]);
});
