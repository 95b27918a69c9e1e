import { range } from 'es-toolkit';

import { formatValue } from '../../package/numberFormats';
import {
  createXmlElement,
  getChild,
  getChildren,
  getDescendants,
  getString,
  isToggleEnabled,
  parseNumber,
} from '../../package/xml';
import { createPoints, readPoints } from './seriesData';

export interface ChartCell {
  value: number | undefined;
  text: string;
}

/** Returns the cells of a reference such as `Sheet1!$A$1:$A$9`. */
export type ReadChartCells = (formula: string) => ChartCell[];

/** Libraries that write workbooks leave out the values that Excel saves with a chart. */
function fillValueCaches(chart: Element, readChartCells: ReadChartCells): void {
  for (const reference of getDescendants(chart, 'numRef, strRef')) {
    if (reference.querySelector('pt')) {
      continue;
    }
    const cells = readChartCells(getChild(reference, 'f')?.textContent ?? '');
    const isText = reference.matches('strRef, cat > numRef');
    const values = cells.map(({ value, text }) => (isText ? text : value));
    reference.replaceWith(createPoints(isText ? 'str' : 'num', values));
  }
}

/** Turns numeric categories, which are usually dates, into their formatted text. */
function formatCategories(chart: Element): void {
  const axisFormat = chart.querySelector(':is(dateAx, catAx) > numFmt[sourceLinked="0"]');
  const usesEpoch1904 = isToggleEnabled(getChild(chart, 'date1904'));
  for (const reference of getDescendants(chart, 'cat > numRef')) {
    const formatCode =
      getString(axisFormat, 'formatCode') ??
      reference.querySelector('formatCode')?.textContent ??
      'General';
    const labels = readPoints(reference).map(
      (text) => text && formatValue(parseNumber(text) ?? text, formatCode, usesEpoch1904).text,
    );
    reference.replaceWith(createPoints('str', labels));
  }
}

/** The renderer reads one level of categories. A group's name goes before that of its first. */
function flattenCategoryLevels(chart: Element): void {
  for (const reference of getDescendants(chart, 'cat > multiLvlStrRef')) {
    const levels = getDescendants(reference, 'lvl').map(readPoints).reverse();
    const labels = range(Math.max(0, ...levels.map((level) => level.length))).map((index) =>
      levels.flatMap((level) => level[index] ?? []).join(' '),
    );
    reference.replaceWith(createPoints('str', labels));
  }
}

/** Office numbers the points of a series that has no categories, or text for its x values. */
function numberUnlabelledPoints(chart: Element): void {
  const hasCategories = chart.querySelector('cat') !== null;
  for (const values of getDescendants(chart, 'ser > :is(val, yVal)')) {
    const numbers = range(1, readPoints(values).length + 1);
    const xValues = getChild(values.parentElement, 'xVal');
    if (readPoints(xValues).some((text) => Number.isNaN(Number(text ?? 0)))) {
      xValues?.replaceChildren(createPoints('num', numbers));
    } else if (!hasCategories && values.localName === 'val') {
      const categories = createXmlElement('<cat/>');
      categories.append(createPoints('str', numbers));
      values.before(categories);
    }
  }
}

/** The renderer colours markers from their series, which has no colour when it has no line. */
function copyMarkerColors(chart: Element): void {
  for (const fill of getDescendants(chart, 'ser > marker > spPr > solidFill')) {
    const properties = getChild(fill.closest('ser'), 'spPr');
    if (getChild(properties, 'ln', 'noFill')) {
      properties?.prepend(fill);
    }
  }
}

/** Rewrites a chart part in place, to the markup that the renderer reads. */
export function normalizeChart(chart: Element, readChartCells: ReadChartCells | undefined): void {
  // Series that a chart filter hides are kept in an extension.
  for (const series of getDescendants(chart, 'ext ser')) {
    series.remove();
  }
  if (readChartCells) {
    fillValueCaches(chart, readChartCells);
  }
  formatCategories(chart);
  flattenCategoryLevels(chart);
  numberUnlabelledPoints(chart);
  copyMarkerColors(chart);
  // Office reads a missing `invertIfNegative` or `varyColors` as off, and the renderer as on.
  for (const series of getDescendants(chart, ':is(barChart, bar3DChart) > ser')) {
    series.append(createXmlElement('<invertIfNegative val="0"/>'));
  }
  for (const plot of getDescendants(chart, 'barChart, bar3DChart, lineChart, scatterChart')) {
    plot.append(createXmlElement('<varyColors val="0"/>'));
  }
  // Office lets each series decide on its line and markers, whatever the plot's style says.
  for (const style of getDescendants(chart, 'scatterStyle[val="marker"]')) {
    style.setAttribute('val', 'lineMarker');
  }
  // A pie-of-pie chart shows the same values as a plain one.
  for (const plot of getDescendants(chart, 'ofPieChart')) {
    const piePlot = createXmlElement('<pieChart/>');
    piePlot.append(...getChildren(plot));
    plot.replaceWith(piePlot);
  }
}
