import { expect, findTextBox, test } from '../../../../../test/engine/officeTest';
import { createPptx } from '../../../../../test/fixtures/office/createPptx';
import {
  CACHED_SERIES,
  CHART_GRAPHIC,
  createChartPart,
  SLIDE_POSITION,
  type ChartOptions,
} from '../../../../../test/fixtures/office/graphics';

const FRAME = `<p:graphicFrame><p:xfrm>${SLIDE_POSITION}</p:xfrm>${CHART_GRAPHIC}</p:graphicFrame>`;
const GREEN_FILL = '<a:solidFill><a:srgbClr val="008800"/></a:solidFill>';

function createChartSlide(series: string, options?: ChartOptions) {
  return createPptx([{ shapes: FRAME, parts: { chart: createChartPart(series, options) } }]);
}

function writePoints(values: (string | number)[]) {
  const points = values.map((value, index) => `<c:pt idx="${index}"><c:v>${value}</c:v></c:pt>`);
  return `<c:ptCount val="${values.length}"/>${points.join('')}`;
}

function writeNumbers(name: string, values: number[]) {
  return `<c:${name}><c:numRef><c:numCache>${writePoints(values)}</c:numCache></c:numRef></c:${name}>`;
}

test('draws a trendline in its own line style', async ({ convertFile }) => {
  const trendline = `<c:trendline><c:spPr><a:ln>${GREEN_FILL}<a:prstDash val="dash"/></a:ln></c:spPr></c:trendline>`;

  const { html } = await convertFile(createChartSlide(trendline + writeNumbers('val', [1, 3, 2])));

  expect(html).toMatch(/<path [^>]*stroke="#008800"[^>]*stroke-dasharray/);
});

test('prints the equation of a trendline', async ({ convertFile }) => {
  const series = `<c:trendline><c:dispEq val="1"/></c:trendline>${writeNumbers('xVal', [10, 20])}${writeNumbers('yVal', [25, 45])}`;

  const { pageTexts } = await convertFile(createChartSlide(series, { plotName: 'scatterChart' }));

  expect(pageTexts[0]).toContain('y = 2x + 5');
});

test('reports a chart that is drawn without its error bars', async ({ convertFile }) => {
  const { pageTexts, omissions } = await convertFile(
    createChartSlide(`<c:errBars/>${CACHED_SERIES}`),
  );

  expect(pageTexts[0]).toMatch(/Apples.*Chart details not converted/);
  expect(omissions).toEqual([{ kind: 'chartDetail', pageIndex: 0 }]);
});

test('labels categories that have two levels', async ({ convertFile }) => {
  const categories = `<c:cat><c:multiLvlStrRef><c:multiLvlStrCache>
    <c:lvl>${writePoints(['Q1', 'Q2'])}</c:lvl><c:lvl>${writePoints([2024])}</c:lvl>
    </c:multiLvlStrCache></c:multiLvlStrRef></c:cat>`;

  const { pageTexts } = await convertFile(
    createChartSlide(categories + writeNumbers('val', [1, 2])),
  );

  expect(pageTexts[0]).toContain('2024 Q1 Q2');
});

test("gives a legend entry its slice's own colour", async ({ convertFile }) => {
  const slice = `<c:dPt><c:idx val="0"/><c:spPr>${GREEN_FILL}</c:spPr></c:dPt>`;

  const { html } = await convertFile(
    createChartSlide(slice + CACHED_SERIES, { plotName: 'pieChart', chartMarkup: '<c:legend/>' }),
  );

  expect(html).toMatch(/custom-legend.*fill="#008800"/s);
});

test('draws a negative bar in the colour of its series', async ({ convertFile }) => {
  const { html } = await convertFile(
    createChartSlide(`<c:spPr>${GREEN_FILL}</c:spPr>${writeNumbers('val', [-4])}`),
  );

  expect(html).toContain('fill="#008800"');
});

test('draws markers without a line in their own colour', async ({ convertFile }) => {
  const format = `<c:spPr><a:ln><a:noFill/></a:ln></c:spPr><c:marker><c:spPr>${GREEN_FILL}</c:spPr></c:marker>`;

  const { html } = await convertFile(
    createChartSlide(format + writeNumbers('xVal', [1]) + writeNumbers('yVal', [4]), {
      plotName: 'scatterChart',
    }),
  );

  expect(html).toContain('fill="#008800"');
});

test('wraps a title whose large text is wider than the chart', async ({ convertFile }) => {
  const title = `<c:title><c:tx><c:rich><a:p><a:r><a:rPr sz="3000"/>
    <a:t>Sales of apples and pears by region</a:t></a:r></a:p></c:rich></c:tx></c:title>`;

  const { html } = await convertFile(createChartSlide(CACHED_SERIES, { chartMarkup: title }));

  expect(html).toMatch(/Sales of[^<]*<\/text><text[^>]*>[^<]*region/);
});

test('extends the axis below zero for a stack of mixed signs', async ({ convertFile }) => {
  const plotMarkup = `<c:ser>${writeNumbers('val', [-40])}</c:ser><c:grouping val="stacked"/>`;

  const { pageTexts } = await convertFile(
    createChartSlide(writeNumbers('val', [60]), { plotMarkup }),
  );

  expect(pageTexts[0]).toContain('-40');
});

test('wraps a legend that is wider than its chart', async ({ convertFile }) => {
  const names = ['North', 'East', 'South', 'West', 'Last'].map(
    (name) => `${name} regional sales office`,
  );
  const categories = `<c:cat><c:strRef><c:strCache>${writePoints(names)}</c:strCache></c:strRef></c:cat>`;
  const chartMarkup = '<c:legend><c:legendPos val="b"/></c:legend>';

  const { pdf } = await convertFile(
    createChartSlide(categories + writeNumbers('val', [1, 2, 3, 4, 5]), {
      plotName: 'pieChart',
      chartMarkup,
    }),
  );

  expect((await findTextBox(pdf, 'Last regional sales office')).right).toBeLessThan(288);
});
