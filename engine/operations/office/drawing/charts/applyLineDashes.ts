import type { EChartsType } from 'echarts/core';

import { getChild, getDescendants, getString } from '../../package/xml';
import { listDrawnSeries } from './listDrawnSeries';

/** The renderer draws every line solid, although dashes often set a forecast or a target apart. */
export function applyLineDashes(chart: EChartsType, chartXml: Element): void {
  const lineTypesByName = new Map<string | undefined, string>();
  for (const dash of getDescendants(chartXml, 'ser > spPr > ln > prstDash:not([val="solid"])')) {
    const name = getChild(dash.closest('ser'), 'tx')?.querySelector('v')?.textContent;
    lineTypesByName.set(name, /dash/i.test(getString(dash, 'val') ?? '') ? 'dashed' : 'dotted');
  }
  if (lineTypesByName.size > 0) {
    chart.setOption({
      series: listDrawnSeries(chart).map(({ name }) => ({
        lineStyle: {
          type: lineTypesByName.get(name) ?? 'solid',
          cap: 'butt',
        },
      })),
    });
  }
}
