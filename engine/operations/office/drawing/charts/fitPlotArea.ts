import type { EChartsType } from 'echarts/core';

import { getDescendants } from '../../package/xml';
import { findValueAxisName } from './findValueAxisName';

const RADAR_LAYOUT = { center: ['50%', '50%'], radius: '60%' };

/** The renderer sizes the axis to each stack's net sum, which cuts off bars of mixed signs. */
function hasClippedStacks(chartXml: Element): boolean {
  return (
    chartXml.querySelector('grouping[val="stacked"]') !== null &&
    chartXml.querySelector('valAx > scaling > :is(min, max)') === null &&
    getDescendants(chartXml, 'val v').some(({ textContent }) => textContent.startsWith('-'))
  );
}

/** Keeps every value and label of a plot inside the chart. */
export function fitPlotArea(chart: EChartsType, chartXml: Element): void {
  if (chartXml.querySelector('radarChart')) {
    chart.setOption({ radar: RADAR_LAYOUT });
  }
  const axisName = hasClippedStacks(chartXml) && findValueAxisName(chart);
  if (axisName) {
    chart.setOption({ [axisName]: { min: null, max: null, interval: null } });
  }
}
