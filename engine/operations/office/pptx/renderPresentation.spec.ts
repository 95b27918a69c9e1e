import { expect, findTextBox, test } from '../../../../test/engine/officeTest';
import { createPptx } from '../../../../test/fixtures/office/createPptx';
import {
  CACHED_SERIES,
  CHART_GRAPHIC,
  createChartPart,
  createRedPicturePart,
  createTextShape,
  PICTURE_FILL,
  SLIDE_POSITION,
} from '../../../../test/fixtures/office/graphics';
import { getPixel } from '../../../../test/readers/images';
import { readPages, renderWithPdfjs } from '../../../../test/readers/pdfjs';

const PICTURE = `<p:pic><p:blipFill>${PICTURE_FILL}</p:blipFill><p:spPr><a:xfrm>${SLIDE_POSITION}</a:xfrm></p:spPr></p:pic>`;

function createFrame(graphic: string) {
  return `<p:graphicFrame><p:xfrm>${SLIDE_POSITION}</p:xfrm>${graphic}</p:graphicFrame>`;
}

test('prints one page for each visible slide', async ({ convertFile }) => {
  const file = createPptx([
    { shapes: createTextShape('One') },
    { shapes: createTextShape('Two'), isHidden: true },
    { shapes: createTextShape('Three') },
  ]);

  expect((await convertFile(file)).pageTexts).toEqual(['One', 'Three']);
});

test('gives a page the size of its slide', async ({ convertFile }) => {
  const [page] = await readPages((await convertFile(createPptx([{ shapes: '' }]))).pdf);

  expect(page.view.map(Math.round)).toEqual([0, 0, 720, 405]);
});

test("draws the master's picture on every slide", { tag: '@webkit' }, async ({ convertFile }) => {
  const file = createPptx([{ shapes: '' }, { shapes: '' }], {
    shapes: PICTURE,
    parts: { picture: createRedPicturePart() },
  });

  const { pdf } = await convertFile(file);

  expect(getPixel(await renderWithPdfjs(pdf, 1), 100, 100)).toEqual([255, 0, 0, 255]);
});

test('does not repeat the bytes of a picture for every slide', async ({ convertFile }) => {
  const slides = Array.from({ length: 9 }, () => ({ shapes: '' }));

  const { html } = await convertFile(
    createPptx(slides, { shapes: PICTURE, parts: { picture: createRedPicturePart() } }),
  );

  expect(html.match(/data:image\/png/g)).toHaveLength(2);
});

test(
  'labels a chart in the number format of its data',
  { tag: '@webkit' },
  async ({ convertFile }) => {
    const file = createPptx([
      { shapes: createFrame(CHART_GRAPHIC), parts: { chart: createChartPart(CACHED_SERIES) } },
    ]);

    expect((await convertFile(file)).pageTexts[0]).toContain('€4,000');
  },
);

test('shrinks overflowing text to no less than half its size', async ({ convertFile }) => {
  const { pdf } = await convertFile(
    createPptx([{ shapes: createTextShape('word '.repeat(2000)) }]),
  );

  expect((await findTextBox(pdf, 'word')).fontSize).toBeCloseTo(10, 0);
});

test('counts up from the start of a numbered list', async ({ convertFile }) => {
  const item =
    '<a:p><a:pPr><a:buAutoNum type="arabicPeriod" startAt="3"/></a:pPr><a:r><a:t>Item</a:t></a:r></a:p>';
  const shapes = `<p:sp><p:spPr><a:xfrm>${SLIDE_POSITION}</a:xfrm></p:spPr><p:txBody><a:bodyPr/>${item.repeat(3)}</p:txBody></p:sp>`;

  const { pageTexts } = await convertFile(createPptx([{ shapes }]));

  expect(pageTexts[0].match(/\d\./g)).toEqual(['3.', '4.', '5.']);
});

test('outlines a shape that only its shadow sets apart', async ({ convertFile }) => {
  const shapes = `<p:sp><p:spPr><a:xfrm>${SLIDE_POSITION}</a:xfrm><a:prstGeom prst="rect"/>
    <a:solidFill><a:srgbClr val="FFFFFF"/></a:solidFill><a:effectLst><a:outerShdw/></a:effectLst></p:spPr></p:sp>`;

  const { pdf } = await convertFile(createPptx([{ shapes }]));

  const [redAtRightEdge] = getPixel(await renderWithPdfjs(pdf), 287, 100);
  expect(redAtRightEdge).toBeLessThan(250);
});

test('frames and reports an embedded object without a preview', async ({ convertFile }) => {
  const object = createFrame('<a:graphic><a:graphicData><p:oleObj/></a:graphicData></a:graphic>');

  const { pageTexts, omissions } = await convertFile(
    createPptx([{ shapes: '' }, { shapes: object }]),
  );

  expect(pageTexts).toEqual(['', 'Object not converted']);
  expect(omissions).toEqual([{ kind: 'object', pageIndex: 1 }]);
});
