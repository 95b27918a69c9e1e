import { escape } from 'es-toolkit';

import { formatValue } from '../package/numberFormats';
import {
  createXmlElement,
  getChild,
  getChildren,
  getDescendants,
  getString,
  isToggleEnabled,
  parseNumber,
} from '../package/xml';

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
    const points = cells.map(({ value, text }, index) => {
      const content = isText ? escape(text) : value;
      return content === undefined ? '' : `<pt idx="${index}"><v>${content}</v></pt>`;
    });
    const type = isText ? 'str' : 'num';
    const cache = `<${type}Cache><ptCount val="${cells.length}"/>${points.join('')}</${type}Cache>`;
    reference.replaceWith(createXmlElement(`<${type}Ref>${cache}</${type}Ref>`));
  }
}

/** Turns numeric categories, which are usually dates, into their formatted text. */
function formatCategories(chart: Element): void {
  const axisFormat = chart.querySelector(':is(dateAx, catAx) > numFmt[sourceLinked="0"]');
  for (const cache of getDescendants(chart, 'cat > numRef > numCache')) {
    const formatCode =
      getString(axisFormat, 'formatCode') ??
      getChild(cache, 'formatCode')?.textContent ??
      'General';
    for (const value of getDescendants(cache, 'v')) {
      value.textContent = formatValue(
        parseNumber(value.textContent) ?? value.textContent,
        formatCode,
        isToggleEnabled(getChild(chart, 'date1904')),
      ).text;
    }
    const reference = createXmlElement('<strRef><strCache/></strRef>');
    for (const point of getDescendants(cache, 'ptCount, pt')) {
      reference.firstElementChild?.append(point);
    }
    cache.parentElement?.replaceWith(reference);
  }
}

/** Rewrites a chart part in place, and returns whether the renderer can draw it. */
export function normalizeChart(
  chart: Element,
  readChartCells: ReadChartCells | undefined,
): boolean {
  if (readChartCells) {
    fillValueCaches(chart, readChartCells);
  }
  formatCategories(chart);
  // Office reads a missing `varyColors` as off, and the renderer as on.
  for (const plot of getDescendants(chart, 'barChart, bar3DChart, lineChart, scatterChart')) {
    plot.append(createXmlElement('<varyColors val="0"/>'));
  }
  // A pie-of-pie chart shows the same values as a plain one.
  for (const plot of getDescendants(chart, 'ofPieChart')) {
    const piePlot = createXmlElement('<pieChart/>');
    piePlot.append(...getChildren(plot));
    plot.replaceWith(piePlot);
  }
  return chart.querySelector('plotArea > :not(surfaceChart) > ser > :is(val, yVal) pt') !== null;
}
