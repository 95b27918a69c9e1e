import { clamp, maxBy, meanBy, minBy, range } from 'es-toolkit';

import type { Point } from '../../../../../src/core/geometry/shapes';
import {
  createXmlElement,
  getChild,
  getChildren,
  getDescendants,
  getNumber,
  getString,
  isToggleEnabled,
  parseNumber,
} from '../../package/xml';
import { fitTrend } from './fitTrend';
import { createPoints, readPoints } from './seriesData';

interface Curve {
  points: Point[];
  /** The equation and R², where the chart shows them. */
  captions: string[];
}

const CURVE_SEGMENT_COUNT = 60;
const MAX_FORECAST_CATEGORY_COUNT = 1000;
const NAMES_BY_TYPE: Partial<Record<string, string>> = {
  linear: 'Linear',
  poly: 'Poly.',
  log: 'Log.',
  exp: 'Expon.',
  power: 'Power',
  movingAvg: 'Mov. Avg.',
};
const DEFAULT_LINE =
  '<spPr><ln w="12700"><solidFill><srgbClr val="000000"/></solidFill></ln></spPr>';
// The renderer sorts a plot's series by `order`.
const LAST_ORDER = 9999;

function readOption(trendline: Element, name: string): number | undefined {
  return getNumber(getChild(trendline, name), 'val');
}

function readType(trendline: Element): string {
  return getString(getChild(trendline, 'trendlineType'), 'val') ?? 'linear';
}

/** Categories count from 1. */
function readSeriesPoints(series: Element): Point[] {
  const xValues = readPoints(getChild(series, 'xVal'));
  return readPoints(getChild(series, 'val') ?? getChild(series, 'yVal')).flatMap((text, index) => {
    const x = xValues.length > 0 ? parseNumber(xValues[index]) : index + 1;
    const y = parseNumber(text);
    return x === undefined || y === undefined ? [] : { x, y };
  });
}

function listSampleXValues(trendline: Element, points: Point[], isScatter: boolean): number[] {
  const forecastLength = readOption(trendline, 'forward') ?? 0;
  const firstX = minBy(points, ({ x }) => x)?.x ?? 0;
  const lastX = maxBy(points, ({ x }) => x)?.x ?? 0;
  if (!isScatter) {
    return range(
      firstX,
      lastX + 1 + Math.floor(clamp(forecastLength, MAX_FORECAST_CATEGORY_COUNT)),
    );
  }
  const startX = firstX - (readOption(trendline, 'backward') ?? 0);
  const step = (lastX + forecastLength - startX) / CURVE_SEGMENT_COUNT;
  return range(CURVE_SEGMENT_COUNT + 1).map((index) => startX + index * step);
}

function calculateCurve(
  trendline: Element,
  points: Point[],
  isScatter: boolean,
): Curve | undefined {
  const type = readType(trendline);
  if (type === 'movingAvg') {
    const period = Math.max(1, readOption(trendline, 'period') ?? 2);
    const averages = points.slice(period - 1).map(({ x }, index) => ({
      x,
      y: meanBy(points.slice(index, index + period), ({ y }) => y),
    }));
    return { points: averages, captions: [] };
  }
  const degree = readOption(trendline, 'order') ?? 2;
  const trend = fitTrend(points, { type, degree, intercept: readOption(trendline, 'intercept') });
  return (
    trend && {
      points: listSampleXValues(trendline, points, isScatter)
        .map((x) => ({ x, y: trend.predict(x) }))
        .filter(({ y }) => Number.isFinite(y)),
      captions: [
        isToggleEnabled(getChild(trendline, 'dispEq')) ? trend.equation : '',
        isToggleEnabled(getChild(trendline, 'dispRSqr')) ? `R² = ${trend.rSquared.toFixed(4)}` : '',
      ].filter(Boolean),
    }
  );
}

function createSeries(trendline: Element, series: Element, data: Record<string, Element>): Element {
  const seriesName = getChild(series, 'tx')?.querySelector('v')?.textContent ?? '';
  const name =
    getChild(trendline, 'name')?.textContent ||
    `${NAMES_BY_TYPE[readType(trendline)]} (${seriesName})`;
  const element = createXmlElement(
    `<ser><order val="${LAST_ORDER}"/><marker><symbol val="none"/></marker><smooth val="0"/></ser>`,
  );
  element.append(getChild(trendline, 'spPr') ?? createXmlElement(DEFAULT_LINE));
  for (const [localName, points] of Object.entries({ tx: createPoints('str', [name]), ...data })) {
    element.appendChild(createXmlElement(`<${localName}/>`)).append(points);
  }
  return element;
}

function addScatterSeries(trendline: Element, series: Element, points: Point[]): void {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const data = { xVal: createPoints('num', xValues), yVal: createPoints('num', yValues) };
  series.parentElement?.append(createSeries(trendline, series, data));
}

/** A plot of its own keeps the line out of the series' stack and data labels. */
function addLinePlot(trendline: Element, series: Element, points: Point[]): void {
  const valuesByX = new Map(points.map(({ x, y }) => [x, y]));
  const values = range(points.at(-1)?.x ?? 0).map((index) => valuesByX.get(index + 1));
  // A forecast continues past the last category.
  for (const categories of getDescendants(series.closest('plotArea'), 'cat')) {
    const labels = readPoints(categories);
    labels.length = Math.max(labels.length, values.length);
    categories.replaceChildren(createPoints('str', labels));
  }
  const plot = createXmlElement('<lineChart/>');
  plot.append(
    createSeries(trendline, series, { val: createPoints('num', values) }),
    ...getChildren(series.parentElement, 'axId').map((axisId) => axisId.cloneNode()),
  );
  series.closest('plotArea')?.append(plot);
}

/**
 * Replaces each trendline, which the renderer ignores, by a line series of its values. Returns the
 * equations to show on the chart. A trendline that cannot be calculated stays in `chart`.
 */
export function expandTrendlines(chart: Element): string[] {
  const captions = [];
  for (const series of getDescendants(chart, ':not(bubbleChart) > ser')) {
    const isScatter = series.matches('scatterChart > ser');
    for (const trendline of getChildren(series, 'trendline')) {
      const curve = calculateCurve(trendline, readSeriesPoints(series), isScatter);
      if (curve) {
        const addCurve = isScatter ? addScatterSeries : addLinePlot;
        addCurve(trendline, series, curve.points);
        captions.push(...curve.captions);
        trendline.remove();
      }
    }
  }
  return captions;
}
