import { listEmbeddedResources } from '../../../src/core/operations/listEmbeddedResources';
import type { EngineHarness } from '../../../test/engine/EngineHarness';
import { expect, test } from '../../../test/engine/engineTest';
import { GRAY_ENTRIES, toImageSyntax, toPageSyntax } from '../../../test/fixtures/createImagePdf';
import { createRawPdf, MINIMAL_OBJECTS, toStreamSyntax } from '../../../test/fixtures/createRawPdf';

const IMAGE = toImageSyntax(3, 1, GRAY_ENTRIES, [0, 0, 0]);
const IMAGE_RESOURCES = '/XObject <</Image 9 0 R>>';
const TWO_PAGE_TREE = '<</Type /Pages /Kids [3 0 R 5 0 R] /Count 2>>';

function toFormSyntax(content: string, resources: string, entries = '/Subtype /Form') {
  return toStreamSyntax(content, `${entries} /BBox [0 0 9 9] /Resources <<${resources}>>`);
}

/** Returns the pages of each listed image. Object 9 is an image. */
async function listImagePages(engine: EngineHarness, objects: Record<number, string>) {
  const file = createRawPdf({ ...MINIMAL_OBJECTS, 9: IMAGE, ...objects });
  const { result } = await engine.run(listEmbeddedResources, [file], {});
  return result.images.map(({ pageIndexes }) => pageIndexes);
}

test('lists an image of two pages once', { tag: '@webkit' }, async ({ engine }) => {
  const page = toPageSyntax(IMAGE_RESOURCES);
  const objects = { 2: TWO_PAGE_TREE, 3: page, 4: toStreamSyntax('/Image Do /Image Do'), 5: page };

  expect(await listImagePages(engine, objects)).toEqual([[0, 1]]);
});

test('ignores a page that has an image among its resources but does not paint it', async ({
  engine,
}) => {
  const objects = {
    2: TWO_PAGE_TREE,
    3: toPageSyntax(IMAGE_RESOURCES),
    4: toStreamSyntax('BT (/Image Do) Tj ET'),
    5: toPageSyntax(IMAGE_RESOURCES, '', 6),
    6: toStreamSyntax('/Image Do'),
  };

  expect(await listImagePages(engine, objects)).toEqual([[1]]);
});

test('finds an image in forms that paint each other', async ({ engine }) => {
  const objects = {
    3: toPageSyntax('/XObject <</Outer 5 0 R>>'),
    4: toStreamSyntax('/Outer Do'),
    5: toFormSyntax('/Inner Do', '/XObject <</Inner 6 0 R>>'),
    6: toFormSyntax('/Outer Do /Image Do', '/XObject <</Outer 5 0 R /Image 9 0 R>>'),
  };

  expect(await listImagePages(engine, objects)).toEqual([[0]]);
});

test('finds an image in a tiling pattern', async ({ engine }) => {
  const objects = {
    3: toPageSyntax('/Pattern <</Tile 5 0 R>>'),
    4: toStreamSyntax('/Pattern cs /Tile scn 0 0 9 9 re f'),
    5: toFormSyntax('/Image Do', IMAGE_RESOURCES, '/PatternType 1'),
  };

  expect(await listImagePages(engine, objects)).toEqual([[0]]);
});

test('finds an image in the appearance of an annotation', async ({ engine }) => {
  const objects = {
    3: toPageSyntax('', '/Annots [<</Subtype /Stamp /AP <</N <</On 5 0 R>>>>>>]'),
    5: toFormSyntax('/Image Do', IMAGE_RESOURCES),
  };

  expect(await listImagePages(engine, objects)).toEqual([[0]]);
});

test('lists each distinct inline image once', async ({ engine }) => {
  const content = ['a', 'b', 'a'].map((sample) => `BI /W 1 /H 1 /BPC 8 /CS /G ID ${sample} EI`);

  expect(await listImagePages(engine, { 4: toStreamSyntax(content.join(' ')) })).toEqual([
    [0],
    [0],
  ]);
});

test('does not list a mask', async ({ engine }) => {
  const objects = {
    3: toPageSyntax('/XObject <</Masked 5 0 R /Mask 9 0 R>>'),
    4: toStreamSyntax('/Masked Do'),
    5: toImageSyntax(1, 1, `${GRAY_ENTRIES} /SMask 9 0 R`, [0]),
  };

  expect(await listImagePages(engine, objects)).toEqual([[0]]);
});

test('lists the images of a page whose content is corrupt', async ({ engine }) => {
  const objects = {
    3: toPageSyntax(IMAGE_RESOURCES),
    4: toStreamSyntax('xx\xFF\xFF\xFF\xFF', '/Filter /FlateDecode'),
  };

  expect(await listImagePages(engine, objects)).toEqual([[0]]);
});
